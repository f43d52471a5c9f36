import { isEmergency, type AlertCause, type AlertLocation, type Resolution } from '@hct/domain/alerts';
import type { Store } from '../gate';
import { address, deliver, publish, repeatLater } from './delivery';
import { audienceOf, findAlert, insertAlert, recipientsOf, updateAlert } from './stored';

export type NewAlert = AlertCause & {
  id: string;
  location?: AlertLocation | null;
  isTest?: boolean;
  cancelled?: boolean;
  ownerOnly?: boolean;
};

/** 0,0 is what a device reports when it has no fix. */
const keepable = (store: Store, location?: AlertLocation | null): AlertLocation | null =>
  location && (location.lat !== 0 || location.lng !== 0) && store.consents('location') ? location : null;

/** Raising an id again does nothing. Resolves to how many members are told. */
export async function raiseAlert(store: Store, raised: NewAlert): Promise<{ recipients: number }> {
  const { id, location, isTest = false, cancelled = false, ownerOnly, ...cause } = raised;
  let alert = await findAlert(store, id);
  if (!alert) {
    const { now, owner } = store;
    alert = {
      id,
      cause,
      isTest,
      cancelled,
      at: Math.min('at' in cause ? cause.at : now, now),
      receivedAt: now,
      location: cancelled ? null : keepable(store, location),
      lastSyncAt: owner.lastSyncAt,
      presses: [],
      ackBy: null,
    };
    await insertAlert(store, alert);
    if (cancelled) return { recipients: 0 };
    if (!ownerOnly) await address(store, alert);
    await deliver(store, alert, 'first');
    if (isEmergency(cause.kind) && !isTest) await repeatLater(store, id);
  }
  return { recipients: (await audienceOf(store, alert)).length };
}

/** Tells the same people. Does nothing to an alert that is unknown or already over. */
export async function resolveAlert(store: Store, id: string, resolution: Resolution): Promise<void> {
  const alert = await findAlert(store, id);
  if (!alert || alert.resolution || alert.cancelled) return;
  await updateAlert(store, { ...alert, resolution });
  const { kind } = alert.cause;
  if (isEmergency(kind) || kind === 'missedDose') await deliver(store, alert, 'correction');
  else await publish(store, alert, 'alert');
}

export async function locateAlert(store: Store, id: string, fix: AlertLocation | null): Promise<void> {
  const alert = await findAlert(store, id);
  const location = keepable(store, fix);
  if (!alert || alert.cancelled || alert.resolution || !location) return;
  if (alert.location && location.at <= alert.location.at) return;
  await updateAlert(store, { ...alert, location });
  await publish(store, alert, 'alertAck');
}

/** `acknowledgedBy` is the name of the first member to acknowledge. */
export async function alertProgress(
  store: Store,
  id: string,
): Promise<{ isResolved: boolean; acknowledgedBy: string | null }> {
  const alert = await findAlert(store, id);
  const first = (await recipientsOf(store, [id])).find(({ userId }) => userId === alert?.ackBy);
  return { isResolved: !alert || Boolean(alert.resolution), acknowledgedBy: first?.name ?? null };
}
