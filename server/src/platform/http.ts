import fastifyStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { SECOND } from '@hct/domain/time';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  hasZodFastifySchemaValidationErrors,
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { fileURLToPath } from 'node:url';
import { invalid, noAccess, notFound, Refused, signedOut } from './refusal';
import type { Settings } from './settings';
import type { Bearer, Tokens } from './tokens';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Routes need a full token unless they say otherwise. */
    auth?: 'none' | 'sos';
  }
  interface FastifyRequest {
    bearer: Bearer;
  }
}

const APP_FOLDER = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const DISK_FULL = ['53100', 'ENOSPC'];

const SAFE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "frame-ancestors 'none'; object-src 'none'; base-uri 'self'; script-src 'self'; img-src 'self' data: blob:",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

/** Addresses, and the messages of database errors, can hold health values; logs keep only routes and stack frames. */
const serializers = {
  req: (request: { method: string; routeOptions: { url?: string } }) => ({
    method: request.method,
    url: request.routeOptions.url,
  }),
  err: ({ name, code, stack = '' }: FastifyError) => ({
    type: name,
    message: code ?? name,
    stack: stack.match(/^\s+at .*$/gm)?.join('\n') ?? '',
  }),
};

function asRefusal(error: FastifyError): Refused {
  if (error instanceof Refused) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const field = (path: string): string => path.slice(1).replaceAll('/', '.');
    return invalid(Object.fromEntries(error.validation.map((issue) => [field(issue.instancePath), issue.message!])));
  }
  if (error.statusCode === 413) return new Refused(413, 'tooLarge', 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500) return new Refused(error.statusCode, 'badRequest', error.message);
  if (DISK_FULL.includes(error.code)) return new Refused(507, 'diskFull', 'The server is out of space.');
  return new Refused(500, 'unexpected', 'Something went wrong on the server. Please try again.');
}

export async function createApi(settings: Settings, tokens: Tokens): Promise<Api> {
  const api = Fastify({
    logger: { level: settings.logLevel, serializers },
    trustProxy: (_, hop) => hop < settings.trustedProxies,
    requestTimeout: 120 * SECOND,
    forceCloseConnections: 'idle',
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and feed OpenAPI; checking each reply again would only slow it.
  api.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  api.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = asRefusal(error);
    if (refusal.status >= 500) request.log.error({ err: error, req: request }, 'request failed');
    return reply.status(refusal.status).send(refusal.body);
  });

  api.decorateRequest('bearer');
  api.addHook('onRequest', async (request, reply) => {
    reply.headers(SAFE_HEADERS);
    const { auth } = request.routeOptions.config;
    if (request.is404) throw notFound();
    if (auth === 'none') return;
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    if (!token) throw signedOut();
    request.bearer = await tokens.verify(token);
    if (request.bearer.scope === 'sos' && auth !== 'sos') throw noAccess();
  });

  await api.register(websocket, { options: { maxPayload: 4096 } });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Health Care Tracking', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
  });
  await serveApp(api);
  api.get('/openapi.json', { config: { auth: 'none' } }, () => api.swagger());
  return api;
}

async function serveApp(api: Api): Promise<void> {
  await api.register(fastifyStatic, { root: APP_FOLDER, serve: false, preCompressed: true });
  const page = { config: { auth: 'none' }, schema: { hide: true } } as const;
  api.get('/*', page, (request, reply) => {
    const path = (request.params as { '*': string })['*'];
    if (path === '' || path === 'app' || path.startsWith('app/')) return reply.sendFile('index.html');
    // Built assets carry a hash in their names.
    return reply.sendFile(path, path.startsWith('assets/') ? { immutable: true, maxAge: '1y' } : {});
  });
  api.setNotFoundHandler((_, reply) => reply.status(404).send(notFound().body));
}
