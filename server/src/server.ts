import { Migrator, sql } from 'kysely';
import { features } from './features';
import { Gate } from './gate';
import type { Database } from './platform/database';
import type { Db } from './platform/database/tables';
import type { Parts, Services } from './platform/feature';
import { createApi } from './platform/http';
import { checkMasterKey } from './platform/masterKey';
import { coreMigrations } from './platform/schema';
import { serverSettings, type Env } from './platform/settings';
import { Sockets } from './platform/sockets';
import { Timers } from './platform/timers';
import { Tokens } from './platform/tokens';

export type Server = Services & { address: string; close(): Promise<void> };

export async function migrate(db: Db): Promise<void> {
  const migrations = Object.assign({}, coreMigrations, ...features.map((feature) => feature.migrations));
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}

/** Builds the server from its parts and listens. The database stays the caller's to close. */
export async function startServer(env: Env, database: Database, masterKey: Buffer, parts: Parts): Promise<Server> {
  const settings = serverSettings(env);
  const { db } = database;
  const { now, messenger } = parts;
  if (settings.isPublic && !messenger.routes.email && !messenger.routes.text) {
    throw new Error('A public server must be able to reach people: set SMTP_URL or TEXT_GATEWAY_URL.');
  }
  await migrate(db);
  await checkMasterKey(db, masterKey);

  const tokens = new Tokens(masterKey, db, now);
  const sockets = new Sockets(masterKey);
  const gate = new Gate(masterKey, db, sockets, now);
  const api = await createApi(settings, tokens);
  const timers = new Timers(db, gate, now, api.log);
  const services = { ...parts, env, settings, masterKey, db, api, gate, timers, sockets, tokens };

  api.get('/health', { config: { auth: 'none' } }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
  for (const feature of features) await feature.mount(services);

  await sockets.listen(database);
  const address = await api.listen({ host: settings.host, port: settings.port });
  if (settings.port === 0 && !settings.isPublic) settings.publicUrl = address;
  timers.start();

  const close = async (): Promise<void> => {
    sockets.close();
    await Promise.all([timers.stop(), api.close()]);
  };
  return { ...services, address, close };
}
