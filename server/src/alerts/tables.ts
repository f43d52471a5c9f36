import type { Instant } from '@hct/domain/time';
import { migration } from '../platform/schema';

declare module '../platform/database/tables' {
  interface Tables {
    alerts: { id: string; owner_id: string; at: Instant; received_at: Instant; body: Buffer };
    alert_recipients: { alert_id: string; user_id: string; reached: boolean; acknowledged_at: Instant | null };
  }
}

export const migrations = {
  '050_alerts': migration(
    `create table alerts (
      id uuid primary key, owner_id uuid not null references users on delete cascade,
      at bigint not null, received_at bigint not null, body bytea not null)`,
    'create index on alerts (owner_id, at)',
    `create table alert_recipients (
      alert_id uuid not null references alerts on delete cascade,
      user_id uuid not null references users on delete cascade,
      reached boolean not null, acknowledged_at bigint, primary key (alert_id, user_id))`,
    'create index on alert_recipients (user_id)',
  ),
};
