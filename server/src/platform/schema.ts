import type { Permissions } from '@hct/domain/access';
import type { KindName } from '@hct/domain/catalog';
import type { Purpose } from '@hct/domain/consent';
import type { MembershipStatus, Role } from '@hct/domain/teams';
import type { Instant } from '@hct/domain/time';
import { sql, type ColumnType, type Generated, type Migration } from 'kysely';

/** A jsonb column: written as JSON text, read parsed. */
export type Json<Value> = ColumnType<Value, string, string>;

/** The zones that an owner has lived by, oldest first. */
export type ZoneHistory = { name: string; since: Instant }[];

declare module './database/tables' {
  interface Tables {
    users: {
      id: string;
      name: string;
      email: string | null;
      email_verified: Generated<boolean>;
      phone: string | null;
      phone_verified: Generated<boolean>;
      password_hash: string | null;
      zones: Json<ZoneHistory>;
      purposes: Generated<Purpose[]>;
      /** Counts the owner's record changes; sync cursors point into it. */
      seq: Generated<number>;
      created_at: Instant;
      last_sync_at: Instant | null;
    };
    data_keys: { owner_id: string; wrapped: Buffer };
    sessions: { id: string; user_id: string; created_at: Instant; authenticated_at: Instant };
    memberships: {
      id: string;
      owner_id: string;
      member_id: string | null;
      invite_contact: string;
      role: Role;
      status: MembershipStatus;
      permissions: Json<Permissions>;
      is_emergency_contact: boolean;
      invited_at: Instant;
      accepted_at: Instant | null;
      confirmed_at: Instant | null;
      ends_at: Instant | null;
    };
    records: {
      owner_id: string;
      kind: KindName;
      id: string;
      seq: number;
      at: Instant | null;
      logged_by: string | null;
      received_at: Instant;
      removed: boolean;
      body: Buffer;
    };
    clamped_operations: { owner_id: string; id: string };
    access_log: {
      owner_id: string;
      actor_id: string;
      action: 'viewed' | 'logged';
      subject: string;
      hour: Instant;
      times: number;
      last_at: Instant;
    };
    timers: { owner_id: string; name: string; key: string; due_at: Instant; attempts: number; payload: Buffer };
  }
}

/** A migration from SQL statements. Its name, which starts with a number, fixes its order for good. */
export const migration = (...statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

const OWNER = 'owner_id uuid not null references users on delete cascade';

export const coreMigrations = {
  '001_core': migration(
    `create table users (
      id uuid primary key, name text not null, password_hash text,
      email text, email_verified boolean not null default false,
      phone text, phone_verified boolean not null default false,
      zones jsonb not null, purposes text[] not null default '{}', seq bigint not null default 0,
      created_at bigint not null, last_sync_at bigint)`,
    'create unique index on users (email) where email_verified',
    'create unique index on users (phone) where phone_verified',
    `create table data_keys (${OWNER} primary key, wrapped bytea not null)`,
    `create table sessions (
      id uuid primary key, user_id uuid not null references users on delete cascade,
      created_at bigint not null, authenticated_at bigint not null)`,
    'create index on sessions (user_id)',
    `create table memberships (
      id uuid primary key, ${OWNER}, member_id uuid references users on delete cascade,
      invite_contact text not null, role text not null, status text not null,
      permissions jsonb not null, is_emergency_contact boolean not null,
      invited_at bigint not null, accepted_at bigint, confirmed_at bigint, ends_at bigint)`,
    'create index on memberships (owner_id)',
    'create index on memberships (member_id)',
    `create index on memberships (invite_contact) where status = 'invited'`,
    `create unique index on memberships (owner_id, member_id) where status <> 'revoked'`,
    `create table records (
      ${OWNER}, kind text not null, id text not null, seq bigint not null, at bigint, logged_by uuid,
      received_at bigint not null, removed boolean not null, body bytea not null,
      primary key (owner_id, kind, id))`,
    'create index on records (owner_id, seq)',
    'create index on records (owner_id, kind, at)',
    `create table clamped_operations (${OWNER}, id uuid not null, primary key (owner_id, id))`,
    `create table access_log (
      ${OWNER}, actor_id uuid not null, action text not null, subject text not null,
      hour bigint not null, times integer not null, last_at bigint not null,
      primary key (owner_id, hour, actor_id, action, subject))`,
    `create table timers (
      ${OWNER}, name text not null, key text not null, due_at bigint not null,
      attempts integer not null, payload bytea not null, primary key (owner_id, name, key))`,
    'create index on timers (name, due_at)',
  ),
};
