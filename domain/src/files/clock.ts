import { buildZone, fromWallClock, MINUTE, offsetAt, type Instant, type Zone } from '../time';
import { FileRefusal } from './problems';

export type Moment = { at: Instant; offsetMin: number };

/** Finds the zone table that covers a wall-clock time, which is written as if it were UTC. */
export type ZoneFinder = (name: string, wall: number) => Zone;

const MAX_ZONE_YEARS = 300;

/** Files come from any year, so each year's table is built when first needed. */
export function createZoneFinder(): ZoneFinder {
  const zones = new Map<string, Zone>();
  return (name, wall) => {
    const year = new Date(wall).getUTCFullYear();
    const key = `${year} ${name}`;
    if (!zones.has(key)) zones.set(key, buildZone(name, year - 1, year + 2));
    if (zones.size > MAX_ZONE_YEARS) throw new FileRefusal('tooLarge', 'The file spans too many years and time zones.');
    return zones.get(key)!;
  };
}

export const momentAt = (zone: Zone, at: Instant): Moment => ({ at, offsetMin: offsetAt(zone, at) });

export const momentOfWall = (zone: Zone, wall: number): Moment => momentAt(zone, fromWallClock(zone, wall));

export const momentWithOffset = (wall: number, offsetMin: number): Moment => ({
  at: wall - offsetMin * MINUTE,
  offsetMin,
});

/** Midnight of a day as if in UTC, or undefined where no such day exists or no device could have recorded it. */
export function wallDay(year: number, month: number, day: number): number | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 1950 && year < 2100 ? date.getTime() : undefined;
}

export const fullYear = (twoDigits: number): number => twoDigits + (twoDigits < 60 ? 2000 : 1900);

export const dateOfWall = (wall: number): string => new Date(wall).toISOString().slice(0, 10);
