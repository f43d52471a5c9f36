import {
  BALANCE_OVERLAP,
  dosesOf,
  medicinesOf,
  MISSED_AFTER,
  nextSlotAfter,
  type DoseEvent,
  type DoseRecords,
  type Medicine,
} from '@hct/domain/doses';
import { DAY, MINUTE, SECOND, type Instant } from '@hct/domain/time';
import type { Store } from '../gate';
import type { Services } from '../platform/feature';
import { alertIfMissed, reviewAlerts } from './alerts';
import { BALANCE_LAG, CARRY_EVERY, carryForward, RECOUNT_TIMER, recountStep } from './balances';
import { loadMedicines, loadRegimens, withHistory } from './medicines';

const REVIEW_TIMER = 'doses.review';
const SLOT_TIMER = 'doses.slot';

/** Lets the rest of a device's queue arrive first, so that it is judged whole. */
const SETTLING_TIME = SECOND;
/** Time to log a dose again after undoing it. */
const UNDO_GRACE = 5 * MINUTE;
/** After an outage, older doses are history and no longer news. */
const NEWS_LIFETIME = DAY;

// Slot timers are only ever added. One that an edit made needless finds nothing missed, so no edit can lose an alert.
const watchSlot = (store: Store, scheduledAt: Instant, notBefore = 0): Promise<void> =>
  store.schedule(SLOT_TIMER, String(scheduledAt), Math.max(scheduledAt + MISSED_AFTER, notBefore));

async function watchNextSlot(store: Store, medicines: Medicine[], after: Instant): Promise<void> {
  const next = nextSlotAfter(medicines, after);
  if (next !== undefined) await watchSlot(store, next);
}

async function checkSlot(store: Store, scheduledAt: Instant): Promise<void> {
  const oldest = store.now - NEWS_LIFETIME;
  const medicines = await withHistory(store, await loadRegimens(store), oldest);
  if (scheduledAt >= oldest) await alertIfMissed(store, medicines, scheduledAt);
  await watchNextSlot(store, medicines, Math.max(scheduledAt, oldest));
}

async function review(store: Store): Promise<void> {
  const medicines = await loadMedicines(store);
  await reviewAlerts(store, medicines);
  await carryForward(store, medicines);
  await watchNextSlot(store, medicines, store.now - MISSED_AFTER);
  if (medicines.length > 0) await store.schedule(REVIEW_TIMER, '', store.now + CARRY_EVERY);
}

const reviewSoon = (store: Store): Promise<void> => store.schedule(REVIEW_TIMER, '', store.now + SETTLING_TIME);

/** `earliest` is the earliest moment whose count the report can change. */
async function afterReport(store: Store, earliest: Instant): Promise<void> {
  const mayPrecedeBalance = earliest < store.now - BALANCE_LAG + BALANCE_OVERLAP;
  if (mayPrecedeBalance) await store.schedule(RECOUNT_TIMER, '', store.now + SETTLING_TIME, []);
  else await reviewSoon(store);
}

/** An undo can reopen a slot whose timer has already fired. */
async function afterUndo(store: Store, { medicationId, date }: DoseEvent): Promise<void> {
  const medicine = medicinesOf(await loadRegimens(store), store.owner.zone).find(({ id }) => id === medicationId);
  const over = medicine ? dosesOf(medicine, date, store.now).filter(({ status }) => status === 'missed') : [];
  for (const { scheduledAt } of over) await watchSlot(store, scheduledAt, store.now + UNDO_GRACE);
}

export function mountDoseTimers({ gate, timers }: Services): void {
  // Without consent nothing can be logged, so nothing counts as missed.
  const handle = <Payload>(name: string, fire: (store: Store, key: string, payload: Payload) => Promise<void>): void =>
    timers.handle<Payload>(name, {
      fire: async (store, { key, payload }) => (store.consents('healthData') ? fire(store, key, payload) : undefined),
    });
  handle(SLOT_TIMER, (store, key) => checkSlot(store, Number(key)));
  handle(REVIEW_TIMER, review);
  handle<DoseRecords['supplyBalance']>(RECOUNT_TIMER, async (store, _, soFar) => {
    if (await recountStep(store, soFar)) await review(store);
  });

  for (const name of ['medication', 'medicationChange', 'zoneChanged'] as const) gate.on(name, reviewSoon);
  gate.on('consentChanged', async (store, { purpose }) => purpose === 'healthData' && reviewSoon(store));
  gate.on('stockChange', async (store, { after }) => after && afterReport(store, after.at));
  gate.on('doseEvent', async (store, { after }) => {
    if (after) await afterReport(store, Math.min(after.at, Date.parse(after.date)));
    if (after?.action === 'undo') await afterUndo(store, after);
  });
}
