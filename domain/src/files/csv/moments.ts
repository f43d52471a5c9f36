import { groupBy, sortBy } from 'lodash-es';
import { DAY, MINUTE, offsetAt, type Zone } from '../../time';
import { createZoneFinder, momentOfWall, momentWithOffset, type Moment } from '../clock';
import { badValue } from '../problems';
import type { FileContext } from '../reader';
import { settleDateOrder, type WrittenDate } from './dateOrder';
import { parseDate, splitStamp } from './stamps';
import type { Row } from './table';

export type TimeSource = {
  text(row: Row): string;
  /** The row's own IANA zone, where the export has one. */
  zone?(row: Row): string | undefined;
  /** The order of measuring, where it is not the order of the rows. */
  sequence?(row: Row): number;
};

/** A reading in the hour that clocks repeat, and what it means the second time round. */
type Repeat = { index: number; sequence: number; wall: number; later: Moment };

function laterOccurrence(zone: Zone, wall: number, first: Moment): Moment | undefined {
  const offsetMin = offsetAt(zone, first.at + DAY);
  const isRepeated = offsetMin < first.offsetMin && offsetAt(zone, wall - offsetMin * MINUTE) === offsetMin;
  return isRepeated ? momentWithOffset(wall, offsetMin) : undefined;
}

/** The readings after the one place where a series steps back. Newest-first lists step back everywhere. */
function afterClocksWentBack(repeats: Repeat[]): Repeat[] {
  return Object.values(groupBy(repeats, ({ wall }) => Math.floor(wall / DAY))).flatMap((night) => {
    const series = sortBy(night, 'sequence');
    const steps = series.flatMap(({ wall }, index) => (index > 0 && wall < series[index - 1]!.wall ? [index] : []));
    return steps.length === 1 && series.length > 2 ? series.slice(steps[0]) : [];
  });
}

/** When each row was measured. */
export function readMoments(rows: Row[], source: TimeSource, context: FileContext): Moment[] {
  const dates = new Map<string, WrittenDate>();
  const stamps = rows.map((row) => {
    const text = source.text(row);
    const stamp = splitStamp(text);
    if (!stamp) throw badValue(row.number, text, 'a date with its time');
    let date = dates.get(stamp.date);
    if (!date) {
      date = { text, row: row.number, days: parseDate(stamp.date), readings: 0 };
      if (Object.values(date.days).every((day) => day === undefined)) throw badValue(row.number, text, 'a date');
      dates.set(stamp.date, date);
    }
    date.readings++;
    return { row, days: date.days, sinceMidnight: stamp.sinceMidnight, offsetMin: stamp.offsetMin };
  });
  const order = settleDateOrder([...dates.values()], context);

  const findZone = createZoneFinder();
  const repeats: Repeat[] = [];
  const moments = stamps.map(({ row, days, sinceMidnight, offsetMin }, index) => {
    const wall = days[order]! + sinceMidnight;
    if (offsetMin !== undefined) return momentWithOffset(wall, offsetMin);
    const zone = findZone(source.zone?.(row) ?? context.zone, wall);
    const moment = momentOfWall(zone, wall);
    const later = laterOccurrence(zone, wall, moment);
    if (later) repeats.push({ index, sequence: source.sequence?.(row) ?? index, wall, later });
    return moment;
  });
  for (const { index, later } of afterClocksWentBack(repeats)) moments[index] = later;
  return moments;
}
