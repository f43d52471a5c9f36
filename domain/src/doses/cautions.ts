import { maxBy, sumBy } from 'lodash-es';
import { DAY, MINUTE, type Instant } from '../time';
import { dosesAround, unrecordedAfter, type Dose } from './doses';
import { phaseAt, regimenAt, type Medicine } from './medicine';
import type { EventOf } from './reports';
import { minutesOf, MISSED_AFTER, slotsAfter } from './schedule';
import type { Regimen } from './schemas';

/** The least distance between neighbours on a circle, such as the minutes of a day. */
function leastStep(points: number[], circle: number): number {
  const sorted = [...new Set(points)].sort((a, b) => a - b);
  return Math.min(...sorted.map((point, index) => (sorted[index + 1] ?? sorted[0]! + circle) - point));
}

function shortestGap({ frequency, times }: Regimen): number {
  if (frequency.type === 'asNeeded') return 0;
  if (times.length > 1) return leastStep(times.map(minutesOf), DAY / MINUTE) * MINUTE;
  if (frequency.type === 'daily') return DAY;
  return (frequency.type === 'interval' ? frequency.days : leastStep(frequency.days, 7)) * DAY;
}

export type Cautions = {
  /** Another dose of this medicine was taken less than half the usual gap ago. */
  takenRecently?: EventOf<'taken'>;
  /** The next dose is due in less than half the usual gap. */
  nextAt?: Instant;
};

/** What someone should know before taking `dose` now, whether a late dose, an edit or a journey closed the gap. */
export function cautionsFor({ medicine, key, scheduledAt }: Dose, now: Instant): Cautions {
  const close = shortestGap(regimenAt(medicine, now)) / 2;
  const others = dosesAround([medicine], now, Math.ceil(close / DAY) + 1, 1).filter((other) => other.key !== key);
  const recent = others.flatMap(({ taken }) => taken).filter(({ at }) => now - at < close);
  const next = unrecordedAfter(medicine, Math.max(scheduledAt, now - MISSED_AFTER)).next().value;
  return {
    takenRecently: maxBy(recent, 'at'),
    nextAt: next && next.scheduledAt - now < close ? next.scheduledAt : undefined,
  };
}

/** Whether one tap may record it. Anything else is asked about first, and is left out of "Take all". */
export const isRoutine = (dose: Dose, now: Instant): boolean =>
  dose.status === 'due' && !cautionsFor(dose, now).takenRecently;

/** A missed dose stops being offered once the medicine is paused or stopped, or the next dose's hour has passed. */
export function mayTakeLate({ medicine, scheduledAt }: Dose, now: Instant): boolean {
  if (phaseAt(medicine, now) !== 'active') return false;
  const next = slotsAfter(medicine, scheduledAt).next().value;
  return now < (next ? next.scheduledAt + MISSED_AFTER : scheduledAt + DAY);
}

export type RecentUse = { last?: EventOf<'taken'>; doses: number; quantity: number };

/** The latest dose of the past week, and how much was taken in the last 24 hours. */
export function recentUse(medicine: Medicine, now: Instant): RecentUse {
  const taken = dosesAround([medicine], now, 7, 1).flatMap((dose) => dose.taken);
  const lastDay = taken.filter(({ at }) => now - at < DAY);
  return { last: maxBy(taken, 'at'), doses: lastDay.length, quantity: sumBy(lastDay, 'quantity') };
}

/** The past week's doses that were logged twice and not explained, and those found in the last day to be double. */
export const doubledDoses = (medicines: readonly Medicine[], now: Instant): Dose[] =>
  dosesAround(medicines, now, 7, 1).filter(
    ({ doubling, answers }) =>
      doubling === 'unanswered' || (doubling === 'separate' && answers.some(({ at }) => now - at < DAY)),
  );
