import type { AlertLocation } from '@hct/domain/alerts';
import { leadingWatch, stateAt, type Coverage, type Face, type Fix, type Incident } from '@hct/domain/watch';
import { randomUUID } from 'node:crypto';
import { alertProgress, locateAlert, raiseAlert, resolveAlert } from '../alerts';
import type { Store } from '../gate';

type Audience = 'wearer' | 'team';

const locationOf = ({ accuracyM, ...fix }: Fix): AlertLocation => ({ ...fix, accuracy: accuracyM ?? null });

/** Returns the alert's id, or nothing when there was nobody to tell. */
export async function tellOfIncident(
  store: Store,
  { kind, at, origin, location }: Incident,
): Promise<string | undefined> {
  const id = randomUUID();
  const { recipients } = await raiseAlert(store, {
    id,
    kind,
    at,
    isTest: origin !== 'watch',
    location: location && locationOf(location),
  });
  return recipients > 0 ? id : undefined;
}

export async function callOff(store: Store, { alertId }: Incident): Promise<void> {
  if (alertId) await resolveAlert(store, alertId, { outcome: 'falseAlarm' });
}

export async function relocate(store: Store, { alertId }: Incident, fix: Fix): Promise<void> {
  if (alertId) await locateAlert(store, alertId, locationOf(fix));
}

/** Nothing once the alert has been ended, by whatever route. */
export async function progressOf(
  store: Store,
  { alertId }: Incident,
): Promise<Pick<NonNullable<Face['alert']>, 'state' | 'acknowledgedBy'> | undefined> {
  if (!alertId) return { state: 'noContacts', acknowledgedBy: null };
  const { isResolved, acknowledgedBy } = await alertProgress(store, alertId);
  return isResolved ? undefined : { state: acknowledgedBy ? 'acknowledged' : 'sent', acknowledgedBy };
}

export async function tellOfFault(store: Store, coverage: Coverage, audience: Audience): Promise<string> {
  const { now } = store;
  const id = randomUUID();
  const lastHeardAt = leadingWatch(coverage, now)?.heard?.at;
  await raiseAlert(store, {
    id,
    kind: 'watchFault',
    at: now,
    ownerOnly: audience === 'wearer',
    cause: stateAt(coverage, now),
    lastHeardAt,
  });
  return id;
}

export async function endFault(store: Store, { fault, watches }: Coverage): Promise<void> {
  if (!fault?.alertId) return;
  const isMonitored = watches.length > 0 && store.consents('watch');
  await resolveAlert(store, fault.alertId, { outcome: isMonitored ? 'recovered' : 'withdrawn' });
}

export async function tellOfGait(store: Store, audience: Audience): Promise<void> {
  await raiseAlert(store, { id: randomUUID(), kind: 'gait', at: store.now, ownerOnly: audience === 'wearer' });
}
