import { pick, round, sortBy } from 'lodash-es';
import { DAY, localDateOf, type Instant, type LocalDate } from '../time';
import { dosesOf, unrecordedAfter } from './doses';
import { isOver, phaseAt, type Medicine } from './medicine';
import { MISSED_AFTER } from './schedule';
import type { SupplyBalance } from './schemas';

/** Events this much older than a balance are still read, since one dose's reports can lie on both sides of it. */
export const BALANCE_OVERLAP = 3 * DAY;

type Movement = { action: 'taken' | 'refill' | 'recount'; amount: number; at: Instant };
type Count = Omit<SupplyBalance, 'asOf'>;

const ORDER_AT_ONE_INSTANT: Movement['action'][] = ['taken', 'refill', 'recount'];

function move({ left, needsRecount }: Count, { action, amount }: Movement): Count {
  if (action === 'recount') return { left: amount, needsRecount: false };
  if (action === 'refill') return { left: round((left ?? 0) + amount, 3), needsRecount: false };
  if (left === null) return { left, needsRecount };
  return { left: Math.max(0, round(left - amount, 3)), needsRecount: needsRecount || amount > left };
}

/** Replays what happened in the order that it happened, not the order in which it was synced. */
function countBefore(medicine: Medicine, until: Instant): Count {
  const { asOf, left, needsRecount } = medicine.balance;
  const firstDate = localDateOf(medicine.zone, asOf - BALANCE_OVERLAP);
  const taken = Object.keys(medicine.events)
    .filter((date) => date >= firstDate)
    .flatMap((date) => dosesOf(medicine, date, until))
    .flatMap((dose) => dose.taken.map(({ at, quantity }): Movement => ({ action: 'taken', amount: quantity, at })));
  const movements = [...taken, ...medicine.stockChanges].filter(({ at }) => at >= asOf && at < until);
  return sortBy(movements, 'at', ({ action }) => ORDER_AT_ONE_INSTANT.indexOf(action)).reduce(move, {
    left,
    needsRecount,
  });
}

/** Moves the medicine's balance forward to `asOf`. */
export const balanceAt = (medicine: Medicine, asOf: Instant): SupplyBalance =>
  asOf <= medicine.balance.asOf
    ? pick(medicine.balance, 'asOf', 'left', 'needsRecount')
    : { asOf, ...countBefore(medicine, asOf) };

export type Supply = {
  left: number;
  /** More was recorded as taken than there was, so the count is wrong. */
  needsRecount: boolean;
  /** At or under `refillAt`, for a medicine that is still in use. */
  low: boolean;
};

/** Undefined when the supply is not counted. */
export function supplyOf(medicine: Medicine, now: Instant): Supply | undefined {
  const { left, needsRecount } = countBefore(medicine, Infinity);
  if (left === null) return undefined;
  return { left, needsRecount, low: left <= medicine.refillAt && !isOver(phaseAt(medicine, now)) };
}

/** The date of the first dose that `left` will not cover, if the schedule has one within a year. */
export function runsOutOn(medicine: Medicine, left: number, now: Instant): LocalDate | undefined {
  let needed = 0;
  for (const { date, regimen } of unrecordedAfter(medicine, now - MISSED_AFTER)) {
    needed = round(needed + regimen.quantity, 3);
    if (needed > left) return date;
  }
  return undefined;
}

export type RefillDue = { medicine: Medicine; left: number; runsOutOn?: LocalDate };

/** The medicines that are running low, soonest to run out first. */
export function refillsDue(medicines: readonly Medicine[], now: Instant): RefillDue[] {
  const due = medicines.flatMap((medicine) => {
    const supply = supplyOf(medicine, now);
    return supply?.low ? [{ medicine, left: supply.left, runsOutOn: runsOutOn(medicine, supply.left, now) }] : [];
  });
  return sortBy(due, 'runsOutOn');
}
