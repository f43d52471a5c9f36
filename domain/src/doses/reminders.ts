import { countBy, sortBy } from 'lodash-es';
import type { Instant } from '../time';
import { unrecordedAfter } from './doses';
import type { Medicine } from './medicine';

export type DoseReminder = {
  at: Instant;
  /** How many medicines fall at that moment. */
  count: number;
  /** More follow that did not fit, so this one asks the person to open the app. */
  lastOfPlan: boolean;
};

function soonest(medicine: Medicine, now: Instant, count: number): Instant[] {
  const instants: Instant[] = [];
  for (const { scheduledAt } of unrecordedAfter(medicine, now)) if (instants.push(scheduledAt) === count) break;
  return instants;
}

/** One reminder per moment at which doses fall, for the soonest `limit` of them. */
export function planReminders(medicines: readonly Medicine[], now: Instant, limit: number): DoseReminder[] {
  const counts = countBy(medicines.flatMap((medicine) => soonest(medicine, now, limit + 1)));
  const instants = sortBy(Object.keys(counts).map(Number));
  return instants.slice(0, limit).map((at, index) => ({
    at,
    count: counts[at]!,
    lastOfPlan: index === limit - 1 && instants.length > limit,
  }));
}
