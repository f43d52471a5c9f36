import type { Instant } from '@hct/domain/time';
import type { Migration } from 'kysely';
import type { Gate } from '../gate';
import type { Db } from './database/tables';
import type { Api } from './http';
import type { Messenger } from './messenger';
import type { Env, Settings } from './settings';
import type { Sockets } from './sockets';
import type { Timers } from './timers';
import type { Tokens } from './tokens';

/** Parts that a caller may swap for its own. A feature adds its own by `declare module`. */
export interface Parts {
  now: () => Instant;
  messenger: Messenger;
}

export type Services = Parts & {
  env: Env;
  settings: Settings;
  masterKey: Buffer;
  /** For accounts and teams. An owner's data is reached through the gate. */
  db: Db;
  api: Api;
  gate: Gate;
  timers: Timers;
  sockets: Sockets;
  tokens: Tokens;
};

export type Feature = {
  migrations?: Record<string, Migration>;
  /** Adds the feature's routes, reactions and timer handlers. */
  mount(services: Services): void | Promise<void>;
};
