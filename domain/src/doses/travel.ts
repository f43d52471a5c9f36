import { maxBy } from 'lodash-es';
import { switchZone, type Instant, type Zone } from '../time';
import { dosesAround, type Dose } from './doses';
import type { Medicine } from './medicine';

export type GapChange = { medicine: Medicine; usualGap: number; gap: number; endsAt: Instant };

const WEEK = 7;

const plannedAround = (medicine: Medicine, now: Instant): Dose[] =>
  dosesAround([medicine], now, WEEK, WEEK).filter(({ slot, offSchedule }) => slot !== null && !offSchedule);

/** For each medicine, the gap between doses that would change most if the schedule moved to `next` now. */
export function previewMove(medicines: readonly Medicine[], next: Zone, now: Instant): GapChange[] {
  return medicines.flatMap((medicine) => {
    const home = new Map(plannedAround(medicine, now).map(({ key, scheduledAt }) => [key, scheduledAt]));
    const moved = plannedAround({ ...medicine, zone: switchZone(medicine.zone, next, now) }, now).filter(({ key }) =>
      home.has(key),
    );
    const gaps = moved.slice(1).map(({ key, scheduledAt }, index) => ({
      medicine,
      usualGap: home.get(key)! - home.get(moved[index]!.key)!,
      gap: scheduledAt - moved[index]!.scheduledAt,
      endsAt: scheduledAt,
    }));
    const changed = gaps.filter(({ gap, usualGap }) => gap !== usualGap);
    return maxBy(changed, ({ gap, usualGap }) => Math.abs(gap - usualGap)) ?? [];
  });
}
