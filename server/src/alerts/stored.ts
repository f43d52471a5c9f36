import {
  isEmergency,
  type AlertCause,
  type AlertKind,
  type AlertLocation,
  type AlertRecipient,
  type Resolution,
} from '@hct/domain/alerts';
import { getsSafetyAlerts, type Member } from '@hct/domain/teams';
import type { Instant } from '@hct/domain/time';
import type { Selectable } from 'kysely';
import type { Store } from '../gate';
import type { Tables } from '../platform/database/tables';

export type StoredAlert = {
  id: string;
  at: Instant;
  receivedAt: Instant;
  cause: AlertCause;
  isTest: boolean;
  cancelled: boolean;
  location: AlertLocation | null;
  lastSyncAt: Instant | null;
  /** The ids of later SOS presses that joined this incident. */
  presses: string[];
  ackBy: string | null;
  resolution?: Resolution;
};

export const openAlert = (store: Store, row: Selectable<Tables['alerts']>): StoredAlert =>
  store.cipher.openJson(row.body, `alert/${row.id}`);

export async function findAlert(store: Store, id: string): Promise<StoredAlert | undefined> {
  const owned = store.db.selectFrom('alerts').selectAll().where('owner_id', '=', store.owner.id);
  const row = await owned.where('id', '=', id).executeTakeFirst();
  return row && openAlert(store, row);
}

const seal = (store: Store, alert: StoredAlert): Buffer => store.cipher.sealJson(alert, `alert/${alert.id}`);

export async function insertAlert(store: Store, alert: StoredAlert): Promise<void> {
  const row = { id: alert.id, owner_id: store.owner.id, at: alert.at, received_at: alert.receivedAt };
  await store.db
    .insertInto('alerts')
    .values({ ...row, body: seal(store, alert) })
    .execute();
}

export async function updateAlert(store: Store, alert: StoredAlert): Promise<void> {
  await store.db
    .updateTable('alerts')
    .set({ body: seal(store, alert) })
    .where('id', '=', alert.id)
    .execute();
}

export const recipientsOf = (store: Store, alertIds: string[]): Promise<(AlertRecipient & { alertId: string })[]> =>
  store.db
    .selectFrom('alert_recipients')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['alert_id as alertId', 'user_id as userId', 'name', 'reached', 'acknowledged_at as acknowledgedAt'])
    .where('alert_id', 'in', alertIds)
    .orderBy('name')
    .execute();

export const mayHear = (member: Member, kind: AlertKind, now: Instant): boolean =>
  isEmergency(kind) ? getsSafetyAlerts(member, now) : member.permissions.receiveAlerts;

export async function eligibleFor(store: Store, kind: AlertKind): Promise<string[]> {
  const members = await store.activeMembers();
  return members.filter((member) => mayHear(member, kind, store.now)).map(({ userId }) => userId);
}

/** The recipients who may still hear of it. */
export async function audienceOf(store: Store, { id, cause }: StoredAlert): Promise<AlertRecipient[]> {
  const eligible = await eligibleFor(store, cause.kind);
  return (await recipientsOf(store, [id])).filter(({ userId }) => eligible.includes(userId));
}
