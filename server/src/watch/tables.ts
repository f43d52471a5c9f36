import type { Instant } from '@hct/domain/time';
import { migration } from '../platform/schema';

declare module '../platform/database/tables' {
  interface Tables {
    watch_codes: { owner_id: string; digest: string; expires_at: Instant };
    watch_tokens: { digest: string; owner_id: string; watch_id: string };
  }
}

export const migrations = {
  '060_watch': migration(
    `create table watch_codes (
      owner_id uuid primary key references users on delete cascade,
      digest text not null unique, expires_at bigint not null)`,
    `create table watch_tokens (
      digest text primary key, owner_id uuid not null references users on delete cascade, watch_id uuid not null)`,
    'create index on watch_tokens (owner_id)',
  ),
};
