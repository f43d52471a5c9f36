import { z } from 'zod';
import { addDays, DAY, MINUTE, type ClockTime, type Instant, type LocalDate } from './calendar';

/**
 * A time zone as a table of offset changes, oldest first, because Hermes' own zone support is unreliable.
 * The first offset also holds before its start, and the last one for ever.
 */
export const zoneSchema = z.object({
  name: z.string(),
  offsets: z.array(z.object({ since: z.number(), minutes: z.number() })),
});
export type Zone = z.infer<typeof zoneSchema>;

export const UTC: Zone = { name: 'UTC', offsets: [{ since: 0, minutes: 0 }] };

/** Minutes east of UTC. */
export function offsetAt({ offsets }: Zone, at: Instant): number {
  let index = offsets.length - 1;
  while (index > 0 && offsets[index]!.since > at) index--;
  return offsets[index]!.minutes;
}

const wallClockOf = (zone: Zone, at: Instant): string => new Date(at + offsetAt(zone, at) * MINUTE).toISOString();

export const localDateOf = (zone: Zone, at: Instant): LocalDate => wallClockOf(zone, at).slice(0, 10);

export const clockTimeOf = (zone: Zone, at: Instant): ClockTime => wallClockOf(zone, at).slice(11, 16);

/**
 * The instant at which the zone's clocks show `wall`, a reading written as if it were UTC.
 * A repeated reading means its first occurrence; a skipped one moves forward by the length of the gap.
 */
export function fromWallClock(zone: Zone, wall: number): Instant {
  const before = offsetAt(zone, wall - DAY);
  const offset = [before, offsetAt(zone, wall + DAY)].find(
    (minutes) => offsetAt(zone, wall - minutes * MINUTE) === minutes,
  );
  return wall - (offset ?? before) * MINUTE;
}

export const instantOf = (zone: Zone, date: LocalDate, time: ClockTime = '00:00'): Instant =>
  fromWallClock(zone, Date.parse(`${date}T${time}:00Z`));

/** From the date's first instant up to, but not including, the next date's. */
export const spanOfDay = (zone: Zone, date: LocalDate): { from: Instant; to: Instant } => ({
  from: instantOf(zone, date),
  to: instantOf(zone, addDays(date, 1)),
});

/** Keeps `zone` until `since` and follows `next` from then, so that a move never shifts past doses. */
export const switchZone = (zone: Zone, next: Zone, since: Instant): Zone => ({
  name: next.name,
  offsets: [
    ...zone.offsets.filter((offset, index) => index === 0 || offset.since < since),
    { since, minutes: offsetAt(next, since) },
    ...next.offsets.filter((offset) => offset.since > since),
  ],
});
