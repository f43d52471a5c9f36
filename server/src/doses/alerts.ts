import { randomUUID } from 'node:crypto';
import { outcomeOfSlot, supplyOf, type Medicine, type OpenDoseAlerts } from '@hct/domain/doses';
import type { Instant } from '@hct/domain/time';
import { raiseAlert, resolveAlert } from '../alerts';
import { findRecord, putRecord, type Store } from '../gate';
import { BALANCE_LAG } from './balances';

const RECORD_ID = 'open';

const openAlerts = async (store: Store): Promise<OpenDoseAlerts> =>
  (await findRecord(store, 'openDoseAlerts', RECORD_ID)) ?? { missed: [], low: [] };

export async function alertIfMissed(store: Store, medicines: Medicine[], scheduledAt: Instant): Promise<void> {
  const slot = outcomeOfSlot(medicines, scheduledAt);
  const { missed, low } = await openAlerts(store);
  if (slot.outcome !== 'missed' || missed.some((open) => open.scheduledAt === scheduledAt)) return;
  const alertId = randomUUID();
  const names = slot.missed.map(({ medicine }) => medicine.name);
  await raiseAlert(store, { id: alertId, kind: 'missedDose', scheduledAt, medicines: names });
  await putRecord(store, 'openDoseAlerts', RECORD_ID, { low, missed: [...missed, { alertId, scheduledAt }] });
}

async function correctMissed(
  store: Store,
  medicines: Medicine[],
  alerts: OpenDoseAlerts['missed'],
): Promise<OpenDoseAlerts['missed']> {
  const stillOpen: OpenDoseAlerts['missed'] = [];
  for (const open of alerts.filter(({ scheduledAt }) => store.now - scheduledAt < BALANCE_LAG)) {
    const slot = outcomeOfSlot(medicines, open.scheduledAt);
    if (slot.outcome === 'missed') stillOpen.push(open);
    else await resolveAlert(store, open.alertId, slot);
  }
  return stillOpen;
}

async function reviewSupply(
  store: Store,
  medicines: Medicine[],
  alerts: OpenDoseAlerts['low'],
): Promise<OpenDoseAlerts['low']> {
  const low = medicines.filter((medicine) => supplyOf(medicine, store.now)?.low);
  const stillOpen: OpenDoseAlerts['low'] = [];
  for (const open of alerts) {
    if (low.some(({ id }) => id === open.medicationId)) stillOpen.push(open);
    else await resolveAlert(store, open.alertId, { outcome: 'noLongerLow' });
  }
  for (const { id, name } of low.filter(
    (medicine) => !alerts.some(({ medicationId }) => medicationId === medicine.id),
  )) {
    const alertId = randomUUID();
    await raiseAlert(store, { id: alertId, kind: 'lowSupply', medicationId: id, medicines: [name] });
    stillOpen.push({ alertId, medicationId: id });
  }
  return stillOpen;
}

/** Takes back the alerts that no longer hold, and raises one for each medicine that has newly run low. */
export async function reviewAlerts(store: Store, medicines: Medicine[]): Promise<void> {
  const { missed, low } = await openAlerts(store);
  await putRecord(store, 'openDoseAlerts', RECORD_ID, {
    missed: await correctMissed(store, medicines, missed),
    low: await reviewSupply(store, medicines, low),
  });
}
