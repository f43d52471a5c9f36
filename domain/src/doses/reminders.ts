import { countBy, sortBy } from 'lodash-es';
import type { Instant } from '../time';
import { unrecordedAfter } from './doses';
import type { Medicine } from './medicine';

/** `count` is how many medicines fall at that moment. */
export type DoseReminder = { at: Instant; count: number };

function soonest(medicine: Medicine, now: Instant, count: number): Instant[] {
  const instants: Instant[] = [];
  for (const { scheduledAt } of unrecordedAfter(medicine, now)) if (instants.push(scheduledAt) === count) break;
  return instants;
}

/** One reminder per moment at which unrecorded doses fall, for the soonest `limit` of them. */
export function planReminders(medicines: readonly Medicine[], now: Instant, limit: number): DoseReminder[] {
  const counts = countBy(medicines.flatMap((medicine) => soonest(medicine, now, limit)));
  return sortBy(Object.keys(counts).map(Number))
    .slice(0, limit)
    .map((at) => ({ at, count: counts[at]! }));
}
