import type { Instant } from '@hct/domain/time';
import { migration } from '../platform/schema';

declare module '../platform/database/tables' {
  interface Tables {
    session_devices: {
      session_id: string;
      name: string | null;
      /** The newest refresh token's number, and that of the token which was traded for it. */
      generation: number;
      parent: number;
      refreshed_at: Instant;
    };
    /** Keys here are digests, so neither table holds an address. */
    codes: { key: string; seed: string; expires_at: Instant };
    attempts: { key: string; count: number; expires_at: Instant };
  }
}

export const migrations = {
  '002_accounts': migration(
    `create table session_devices (
      session_id uuid primary key references sessions on delete cascade, name text,
      generation integer not null, parent integer not null, refreshed_at bigint not null)`,
    'create table codes (key text primary key, seed uuid not null, expires_at bigint not null)',
    'create table attempts (key text primary key, count integer not null, expires_at bigint not null)',
    'create unique index on users (email) where not email_verified',
  ),
};
