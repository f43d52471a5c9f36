import { difference, sortBy } from 'lodash-es';
import {
  addDays,
  DAY,
  daysBetween,
  HOUR,
  instantOf,
  localDateOf,
  weekdayOf,
  type ClockTime,
  type Instant,
  type LocalDate,
} from '../time';
import { isOver, phaseOn, regimenAt, versionIndexAt, type Schedule, type Version } from './medicine';
import type { Regimen } from './schemas';

export const MISSED_AFTER = HOUR;

/** Far enough to reach the next dose of the rarest schedule. */
const LOOK_AHEAD_DAYS = 370;

/** A place in one day's schedule. */
export type Slot = {
  date: LocalDate;
  /** The time first planned. It names the dose, and stays the same when an edit moves it. */
  slot: ClockTime;
  scheduledAt: Instant;
  regimen: Regimen;
  /** When a stop, a pause or an edit took it off the schedule. */
  withdrawnAt?: Instant;
};

function fallsOn({ frequency, startDate }: Regimen, date: LocalDate): boolean {
  switch (frequency.type) {
    case 'daily':
      return true;
    case 'weekdays':
      return frequency.days.includes(weekdayOf(date));
    case 'interval':
      return daysBetween(startDate, date) % frequency.days === 0;
    case 'asNeeded':
      return false;
  }
}

const timesOn = (regimen: Regimen, date: LocalDate): ClockTime[] =>
  phaseOn(regimen, date) === 'active' && fallsOn(regimen, date) ? [...regimen.times].sort() : [];

export const minutesOf = (time: ClockTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const minutesApart = (a: ClockTime, b: ClockTime): number => Math.abs(minutesOf(a) - minutesOf(b));

/** As many of `times` as there are `others`, keeping those that lie closest to one. */
const closest = (times: ClockTime[], others: ClockTime[]): ClockTime[] =>
  sortBy(times, (time) => Math.min(...others.map((other) => minutesApart(time, other))))
    .slice(0, others.length)
    .sort();

/** Which new time each old one became. A time that went and one that came are taken as one dose, moved. */
function pairTimes(before: ClockTime[], after: ClockTime[]): Map<ClockTime, ClockTime> {
  const [gone, come] = [difference(before, after), difference(after, before)];
  const movedTo = closest(come, gone);
  const pairs = new Map(closest(gone, come).map((time, index) => [time, movedTo[index]!]));
  for (const time of difference(before, gone)) pairs.set(time, time);
  return pairs;
}

/** A new version leaves alone the slots that were over when it came, and adds none in the past. */
function revise(slots: Slot[], { since, regimen }: Version, { zone }: Schedule, date: LocalDate): Slot[] {
  const times = timesOn(regimen, date);
  const pairs = pairTimes(
    slots.map(({ slot }) => slot),
    times,
  );
  const kept = slots.map((held): Slot => {
    const time = pairs.get(held.slot);
    if (held.withdrawnAt === undefined && held.scheduledAt + MISSED_AFTER <= since) return held;
    if (!time) return { ...held, withdrawnAt: held.withdrawnAt ?? since };
    const scheduledAt = instantOf(zone, date, time);
    return scheduledAt >= since ? { date, slot: held.slot, scheduledAt, regimen } : { ...held, regimen };
  });
  const added = difference(times, [...pairs.values()])
    .map((slot) => ({ date, slot, scheduledAt: instantOf(zone, date, slot), regimen }))
    .filter(({ scheduledAt }) => scheduledAt >= since);
  return sortBy([...kept, ...added], 'scheduledAt');
}

/** The day's slots, withdrawn ones included: the regimen at midnight, revised by each edit made during the day. */
export function slotsOn(schedule: Schedule, date: LocalDate): Slot[] {
  const start = instantOf(schedule.zone, date);
  return schedule.versions
    .slice(Math.max(0, versionIndexAt(schedule, start)), versionIndexAt(schedule, start + 2 * DAY) + 1)
    .filter(({ from }) => !from || from <= date)
    .reduce<Slot[]>((slots, version) => revise(slots, version, schedule, date), []);
}

/** Every slot later than `after`, soonest first, for about a year. */
export function* slotsAfter(schedule: Schedule, after: Instant): Generator<Slot, undefined> {
  const first = addDays(localDateOf(schedule.zone, after), -1);
  const last = schedule.versions.at(-1)!;
  for (let days = 0; days < LOOK_AHEAD_DAYS; days++) {
    const date = addDays(first, days);
    yield* slotsOn(schedule, date).filter((slot) => slot.withdrawnAt === undefined && slot.scheduledAt > after);
    const settled = regimenAt(schedule, instantOf(schedule.zone, date)) === last.regimen;
    if (settled && (last.regimen.frequency.type === 'asNeeded' || isOver(phaseOn(last.regimen, date)))) return;
  }
}

/** The next dates on which a dose falls, for reading a schedule back. */
export function nextDates(schedule: Schedule, now: Instant, count: number): LocalDate[] {
  const dates = new Set<LocalDate>();
  for (const { date } of slotsAfter(schedule, now - 1)) if (dates.add(date).size === count) break;
  return [...dates];
}
