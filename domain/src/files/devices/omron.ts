import { memoize, takeWhile } from 'lodash-es';
import { zoneNameSchema } from '../../time';
import { readMoments, type TimeSource } from '../csv/moments';
import { cell, columnsMatching, findColumn, refuseIfCutOff, type CsvFormat, type Row } from '../csv/table';
import { isBlank, keyword, PULSE, PULSE_TITLE, readQuantity, type Quantity } from '../csv/values';
import { badValue } from '../problems';
import type { Reading } from '../reader';

const SYSTOLIC: Quantity = { name: 'a systolic pressure', min: 40, max: 300 };
const AVERAGE = /average|avg|gemiddeld|durchschnitt|mittel|moyenne|m[eé]di[ao]|snitt|平均/;

/** The column after the date holds either the time or, where the date has its time, a zone. */
function timeSourceOf(header: string[], date: number): TimeSource {
  const second = findColumn(header, /^(time|tijd|zeit|uhrzeit|heure|hora|ora$|タイムゾーン)/, date + 1);
  const hasOwnTime = (row: Row): boolean => /\d:\d/.test(cell(row, date)) && !/^\d/.test(cell(row, second));
  const isZone = memoize((name: string) => zoneNameSchema.safeParse(name).success);
  return {
    text: (row) => (hasOwnTime(row) ? cell(row, date) : `${cell(row, date)} ${cell(row, second)}`),
    zone(row) {
      const name = cell(row, second);
      if (!hasOwnTime(row) || isBlank(name)) return undefined;
      if (!isZone(name)) throw badValue(row.number, name, 'a time zone');
      return name;
    },
  };
}

/** In any language, an average is the other label that shares its time with a single TruRead reading. */
function withoutAverages(rows: Row[], truRead: number, { text }: TimeSource): Row[] {
  const labelOf = (row: Row): string => keyword(cell(row, truRead));
  const singles = new Set(rows.filter((row) => labelOf(row) === 'truread').map(text));
  return rows.filter((row) => {
    const label = labelOf(row);
    return label === '' || label === 'truread' || !(AVERAGE.test(label) || singles.has(text(row)));
  });
}

export const omron: CsvFormat = {
  source: 'Omron',
  recognise(header) {
    const pressures = columnsMatching(header, /mm.?hg|мм рт/);
    const inUsualPlaces = pressures[0] === 2 && pressures[1] === 3;
    const systolic = findColumn(header, /^(s[yi]stol|sys\b|最高)/, inUsualPlaces ? 2 : -1);
    const diastolic = findColumn(header, /^(diast|dia\b|最低)/, inUsualPlaces ? 3 : -1);
    if (systolic < 0 || diastolic < 0 || pressures.length < 2) return undefined;
    // The irregular-heartbeat column is named like the pulse, but stands further from the pressures.
    const nextToPressures = columnsMatching(header, PULSE_TITLE).find((column) => Math.abs(column - diastolic) === 1);
    const pulse = nextToPressures ?? (inUsualPlaces ? 4 : findColumn(header, PULSE_TITLE));
    const date = findColumn(header, /\b(dat(e|um|a|o)|fecha)\b|測定日/, 0);

    return (table, context) => {
      refuseIfCutOff(table);
      // A report goes on with tables of activity and weight, each under a header of its own.
      const section = takeWhile(table.rows, (row) => cell(row, date).toLowerCase() !== header[date]);
      const measured = section.filter((row) => !isBlank(cell(row, systolic)) || !isBlank(cell(row, diastolic)));
      const times = timeSourceOf(header, date);
      const rows = withoutAverages(measured, findColumn(header, /tru.?read/), times);
      const moments = readMoments(rows, times, context);
      return rows.flatMap((row, index): Reading[] => {
        const value = readQuantity(row, systolic, SYSTOLIC);
        const value2 = readQuantity(row, diastolic, { name: 'a diastolic pressure', min: 20, max: value - 1 });
        const pressure: Reading = { type: 'bp', value, value2, ...moments[index]! };
        if (isBlank(cell(row, pulse))) return [pressure];
        return [pressure, { type: 'hr', value: readQuantity(row, pulse, PULSE), ...moments[index]! }];
      });
    };
  },
};
