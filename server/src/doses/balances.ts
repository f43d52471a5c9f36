import { balanceAt, type DoseRecords, type Medicine } from '@hct/domain/doses';
import { DAY } from '@hct/domain/time';
import { putRecord, type Store } from '../gate';
import { countedSince, loadRegimens, withHistory } from './medicines';

/** How far a balance stays behind the present, so that late reports seldom fall before it. */
export const BALANCE_LAG = 14 * DAY;
export const CARRY_EVERY = 7 * DAY;
export const RECOUNT_TIMER = 'doses.recount';

const RECOUNT_STEP = 60 * DAY;

/** Moves the balances forward about weekly, long before devices drop the history behind them. */
export async function carryForward(store: Store, medicines: Medicine[]): Promise<void> {
  const asOf = store.now - BALANCE_LAG;
  for (const medicine of medicines.filter(({ balance }) => balance.asOf <= asOf - CARRY_EVERY)) {
    await putRecord(store, 'supplyBalance', medicine.id, balanceAt(medicine, asOf));
  }
}

/**
 * Counts from the start again, after a report that falls before the balances. Each step is a timer of its own that
 * hands on its counts, so years of history never hold the database. Resolves to whether it has finished.
 */
export async function recountStep(store: Store, soFar: DoseRecords['supplyBalance']): Promise<boolean> {
  const regimens = { ...(await loadRegimens(store)), supplyBalance: soFar };
  const from = countedSince(store, regimens);
  const goal = store.now - BALANCE_LAG;
  const asOf = Math.min(from + RECOUNT_STEP, goal);
  const medicines = await withHistory(store, regimens, from, asOf);
  const balances = medicines.map((medicine) => ({ id: medicine.id, ...balanceAt(medicine, asOf) }));
  if (asOf < goal) await store.schedule(RECOUNT_TIMER, '', store.now, balances);
  else for (const { id, ...balance } of balances) await putRecord(store, 'supplyBalance', id, balance);
  return asOf === goal;
}
