import { addDays, datesBetween, HOUR, instantOf, localDateOf, MINUTE, type Instant, type Zone } from '../time';
import { stateAt, type Coverage } from './coverage';
import type { SleepHours } from './settings';

/** Waking time without cover. */
const NUDGE_AFTER = 2 * HOUR;
const TELL_TEAM_AFTER = 4 * HOUR;
/** Cover must last this long to end an episode, or a watch that comes and goes would start a storm. */
const STEADY = 10 * MINUTE;
const SOONEST_REVIEW = 5 * MINUTE;

export type Schedule = { zone: Zone; sleep: SleepHours };

export function wakingTime(from: Instant, to: Instant, { zone, sleep }: Schedule): number {
  let waking = Math.max(0, to - from);
  for (const date of datesBetween(addDays(localDateOf(zone, from), -1), localDateOf(zone, to))) {
    const asleep = instantOf(zone, date, sleep.from);
    const awake = instantOf(zone, sleep.until < sleep.from ? addDays(date, 1) : date, sleep.until);
    waking -= Math.max(0, Math.min(to, awake) - Math.max(from, asleep));
  }
  return waking;
}

export type FaultReview = {
  fault: Coverage['fault'];
  action?: 'nudgeWearer' | 'tellTeam' | 'end';
  /** The soonest that time alone could change the verdict, whatever the sleep hours become. */
  reviewAt?: Instant;
};

function reviewRecovery(coverage: Coverage, fault: NonNullable<Coverage['fault']>, now: Instant): FaultReview {
  if (stateAt(coverage, now) !== 'covered') return { fault: { ...fault, backAt: undefined } };
  const { backAt = Infinity } = fault;
  const lasted = coverage.coveredAt - backAt;
  if (lasted >= STEADY && lasted <= NUDGE_AFTER) return { fault: null, action: 'end', reviewAt: now + NUDGE_AFTER };
  return { fault: { ...fault, backAt: lasted >= 0 && lasted < STEADY ? backAt : coverage.coveredAt } };
}

/** Decides who should now hear that the watch is not protecting its wearer. Run it on each change and at `reviewAt`. */
export function reviewFault(coverage: Coverage, now: Instant, schedule: Schedule): FaultReview {
  const { fault = null } = coverage;
  const end = fault ? 'end' : undefined;
  if (coverage.watches.length === 0) return { fault: null, action: end };
  if (fault?.told === 'team') return reviewRecovery(coverage, fault, now);

  const since = Math.max(coverage.coveredAt, coverage.pausedUntil ?? 0);
  const uncovered = wakingTime(since, now, schedule);
  const reviewAt = (limit: number): Instant => Math.max(now, since) + Math.max(SOONEST_REVIEW, limit - uncovered);
  if (uncovered >= TELL_TEAM_AFTER) return { fault: { ...fault, told: 'team' }, action: 'tellTeam' };
  if (uncovered < NUDGE_AFTER) return { fault: null, action: end, reviewAt: reviewAt(NUDGE_AFTER) };
  return {
    fault: fault ?? { told: 'wearer' },
    action: fault ? undefined : 'nudgeWearer',
    reviewAt: reviewAt(TELL_TEAM_AFTER),
  };
}
