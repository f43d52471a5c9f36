import { omitBy } from 'lodash-es';
import { z } from 'zod';

export type Env = Record<string, string | undefined>;

/** Each feature reads its own settings while the server starts, so that a bad one stops the start. */
export function readSettings<Shape extends z.ZodRawShape>(env: Env, shape: Shape): z.output<z.ZodObject<Shape>> {
  const { data, error } = z.object(shape).safeParse(omitBy(env, (value) => value === ''));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
  return data;
}

export type Settings = {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** The address that people open, used in the links that we send. */
  publicUrl: string;
  /** Whether other machines can reach the server, which rules out the shortcuts of a local trial. */
  isPublic: boolean;
  trustedProxies: number;
  logLevel: string;
};

const LOOPBACK = ['127.0.0.1', 'localhost', '::1', '[::1]'];

export function serverSettings(env: Env): Settings {
  const read = readSettings(env, {
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
  });
  const publicUrl = new URL(read.PUBLIC_URL ?? `http://localhost:${read.PORT}`);
  return {
    host: read.HOST,
    port: read.PORT,
    dataDir: read.DATA_DIR,
    databaseUrl: read.DATABASE_URL,
    publicUrl: publicUrl.origin,
    isPublic: !LOOPBACK.includes(read.HOST) || !LOOPBACK.includes(publicUrl.hostname),
    trustedProxies: read.TRUSTED_PROXIES,
    logLevel: read.LOG_LEVEL,
  };
}
