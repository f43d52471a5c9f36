import { max, min } from 'lodash-es';
import type { Instant } from '../time';
import { dosesAround, type Dose } from './doses';
import type { Medicine } from './medicine';
import { MISSED_AFTER, slotsAfter } from './schedule';

/** The soonest moment after `after` at which any medicine has a slot. */
export const nextSlotAfter = (medicines: readonly Medicine[], after: Instant): Instant | undefined =>
  min(medicines.map((medicine) => slotsAfter(medicine, after).next().value?.scheduledAt));

export type SlotOutcome =
  { outcome: 'missed'; missed: Dose[] } | { outcome: 'taken' | 'skipped'; at: Instant } | { outcome: 'withdrawn' };

/** What became of all the doses planned for one moment, once their hour is over. One missed dose makes it missed. */
export function outcomeOfSlot(medicines: readonly Medicine[], scheduledAt: Instant): SlotOutcome {
  const doses = dosesAround(medicines, scheduledAt + MISSED_AFTER, 1, 0).filter(
    (dose) => dose.slot !== null && dose.scheduledAt === scheduledAt,
  );
  const missed = doses.filter(({ status }) => status === 'missed');
  if (missed.length > 0) return { outcome: 'missed', missed };
  if (doses.length === 0) return { outcome: 'withdrawn' };
  // "Taken" is said only when it is true of every medicine.
  const outcome = doses.every(({ status }) => status === 'taken') ? 'taken' : 'skipped';
  return { outcome, at: max(doses.map(({ taken, reports }) => (taken[0] ?? reports[0]!).at))! };
}
