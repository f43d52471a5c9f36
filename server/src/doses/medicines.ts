import { BALANCE_OVERLAP, medicinesOf, type DoseRecords, type Medicine } from '@hct/domain/doses';
import type { Instant } from '@hct/domain/time';
import { listRecords, type Store } from '../gate';

/** Everything but the dated records, which are many. */
export const loadRegimens = async (store: Store): Promise<DoseRecords> => ({
  medication: await listRecords(store, 'medication'),
  medicationChange: await listRecords(store, 'medicationChange'),
  supplyBalance: await listRecords(store, 'supplyBalance'),
  doseEvent: [],
  stockChange: [],
});

/** The medicines with enough of their history to judge every dose from `from` to `to`. */
export async function withHistory(
  store: Store,
  regimens: DoseRecords,
  from: Instant,
  to = Infinity,
): Promise<Medicine[]> {
  const range = { from: from - BALANCE_OVERLAP, to: to < Infinity ? to + BALANCE_OVERLAP : undefined };
  const doseEvent = await listRecords(store, 'doseEvent', range);
  const stockChange = await listRecords(store, 'stockChange', range);
  return medicinesOf({ ...regimens, doseEvent, stockChange }, store.owner.zone);
}

export const countedSince = (store: Store, regimens: DoseRecords): Instant =>
  Math.min(store.now, ...medicinesOf(regimens, store.owner.zone).map(({ balance }) => balance.asOf));

/** The owner's medicines, with their supply and at least the last two weeks' doses. */
export async function loadMedicines(store: Store): Promise<Medicine[]> {
  const regimens = await loadRegimens(store);
  return withHistory(store, regimens, countedSince(store, regimens));
}
