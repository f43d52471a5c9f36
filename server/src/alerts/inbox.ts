import { describeAlert, type Alert } from '@hct/domain/alerts';
import type { Store } from '../gate';
import type { Services } from '../platform/feature';
import { mayHear, openAlert, recipientsOf, type StoredAlert } from './stored';

const INBOX_SIZE = 200;

/** Leaves out whatever this reader may not see. */
export async function alertsAsSeenBy(store: Store, readerId: string, alerts: StoredAlert[]): Promise<Alert[]> {
  const { owner, now } = store;
  const isOwner = readerId === owner.id;
  const member = (await store.activeMembers()).find(({ userId }) => userId === readerId);
  const addressed = await recipientsOf(
    store,
    alerts.map(({ id }) => id),
  );
  return alerts.flatMap((alert): Alert[] => {
    const { id, at, receivedAt, isTest, ackBy, cause } = alert;
    const recipients = addressed
      .filter(({ alertId }) => alertId === id)
      .map(({ userId, name, reached, acknowledgedAt }) => ({ userId, name, reached, acknowledgedAt }));
    const isRecipient =
      member && mayHear(member, cause.kind, now) && recipients.some(({ userId }) => userId === readerId);
    if (!isOwner && !isRecipient) return [];
    return [
      {
        id,
        at,
        receivedAt,
        isTest,
        ackBy,
        recipients,
        ownerId: owner.id,
        ownerName: owner.name,
        kind: cause.kind,
        state: alert.cancelled ? 'cancelled' : ackBy ? 'acknowledged' : 'sent',
        resolved: Boolean(alert.resolution),
        location: store.consents('location') ? alert.location : null,
        text: describeAlert(alert, owner, isOwner || Boolean(member?.permissions.viewMeds)),
      },
    ];
  });
}

export async function inboxOf({ db, gate }: Services, readerId: string): Promise<Alert[]> {
  const own = db.selectFrom('alerts').selectAll().where('owner_id', '=', readerId);
  const received = db
    .selectFrom('alerts')
    .innerJoin('alert_recipients', 'alert_id', 'id')
    .selectAll('alerts')
    .where('user_id', '=', readerId);
  const rows = await own.unionAll(received).orderBy('received_at', 'desc').limit(INBOX_SIZE).execute();
  const inbox: Alert[] = [];
  for (const ownerId of new Set(rows.map((row) => row.owner_id))) {
    const store = await gate.read('server', ownerId);
    const alerts = rows.filter((row) => row.owner_id === ownerId).map((row) => openAlert(store, row));
    inbox.push(...(await alertsAsSeenBy(store, readerId, alerts)));
  }
  return inbox.sort((a, b) => b.receivedAt - a.receivedAt);
}
