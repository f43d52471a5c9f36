import type { Kysely } from 'kysely';

/** Every table by name. Each feature adds its own with `declare module`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** The root handle or a transaction. */
export type Db = Kysely<Tables>;

export type Database = {
  db: Db;
  /** Hears `pg_notify` on a channel. `onGap` is called when notifications may have been missed. */
  listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  close(): Promise<void>;
};
