import { isEmergency, sosSchema, type Alert } from '@hct/domain/alerts';
import { z } from 'zod';
import type { Store } from '../gate';
import type { Services } from '../platform/feature';
import { noAccess } from '../platform/refusal';
import { publish } from './delivery';
import { alertsAsSeenBy, inboxOf } from './inbox';
import { resolveAlert } from './raise';
import { receiveSos } from './sos';
import { findAlert, updateAlert, type StoredAlert } from './stored';

const params = z.object({ id: z.uuid() });

type Action = (store: Store, alert: StoredAlert, userId: string) => Promise<void>;

async function seenBy(store: Store, readerId: string, id: string): Promise<Alert> {
  const alert = await findAlert(store, id);
  const [seen] = alert ? await alertsAsSeenBy(store, readerId, [alert]) : [];
  if (!seen) throw noAccess();
  return seen;
}

const recipientRow = (store: Store, alertId: string, userId: string) =>
  store.db.updateTable('alert_recipients').where('alert_id', '=', alertId).where('user_id', '=', userId);

const receipt: Action = async (store, alert, userId) => {
  const first = await recipientRow(store, alert.id, userId)
    .set({ reached: true })
    .where('reached', '=', false)
    .executeTakeFirst();
  if (first.numUpdatedRows > 0) await store.publish([store.owner.id], { type: 'alertAck', alertId: alert.id });
};

const ack: Action = async (store, alert, userId) => {
  if (userId === store.owner.id) throw noAccess();
  await recipientRow(store, alert.id, userId)
    .set({ reached: true, acknowledged_at: store.now })
    .where('acknowledged_at', 'is', null)
    .execute();
  await updateAlert(store, { ...alert, ackBy: alert.ackBy ?? userId });
  await publish(store, alert, 'alertAck');
};

const resolve: Action = async (store, alert, userId) => {
  if (userId !== store.owner.id || !isEmergency(alert.cause.kind)) throw noAccess();
  await resolveAlert(store, alert.id, { outcome: 'ok' });
};

export function mountAlertRoutes(services: Services): void {
  const { api, db, gate } = services;

  api.get('/alerts', ({ bearer }) => inboxOf(services, bearer.userId));

  api.post('/alerts', { schema: { body: sosSchema }, config: { auth: 'sos' } }, ({ bearer, body }) =>
    gate.write(bearer, bearer.userId, async (store) => {
      const seen = await seenBy(store, bearer.userId, await receiveSos(store, body));
      // A token that works on the lock screen must not read other alerts by their ids.
      if (seen.kind !== 'sos') throw noAccess();
      return seen;
    }),
  );

  for (const [name, act] of Object.entries({ receipt, ack, resolve })) {
    api.post(`/alerts/:id/${name}`, { schema: { params } }, async ({ bearer, params: { id } }) => {
      const row = await db
        .selectFrom('alerts')
        .select('owner_id')
        .where('id', '=', id)
        .executeTakeFirstOrThrow(noAccess);
      return gate.write(bearer, row.owner_id, async (store) => {
        await seenBy(store, bearer.userId, id);
        await act(store, (await findAlert(store, id))!, bearer.userId);
        return seenBy(store, bearer.userId, id);
      });
    });
  }
}
