import { readMoments } from '../csv/moments';
import { cell, columnsMatching, findColumn, refuseIfCutOff, type CsvFormat, type Row } from '../csv/table';
import { isBlank, keyword } from '../csv/values';
import { GLUCOSE_TITLE, glucoseReader } from './glucose';

// Every language spells out the stamp's pattern, as in `Zeitstempel (JJJJ-MM-TTThh:mm:ss)`.
const TIME_TITLE = /^time.?stamp|\((\S)\1{3}[- ]\S\S[- ]/;

export const dexcom: CsvFormat = {
  source: 'Dexcom',
  recognise(header) {
    const time = findColumn(header, TIME_TITLE);
    const [glucose, ...otherGlucose] = columnsMatching(header, GLUCOSE_TITLE);
    const event = findColumn(header, /^(event.?type|ereignisart)/, glucose === time + 6 ? time + 1 : -1);
    if (time < 0 || event < 0 || glucose === undefined || otherGlucose.length > 0) return undefined;
    const transmitterTime = findColumn(header, /^transmitter.?(time|zeit)/, glucose + 5);
    const eventOf = (row: Row): string => keyword(cell(row, event));
    const sequence = (row: Row): number => Number(cell(row, transmitterTime));

    return (table, context) => {
      refuseIfCutOff(table);
      // Alerts and calibrations hold glucose too. Where EGV is translated, only it has a transmitter time.
      const model = table.rows.find((row) => eventOf(row) === 'egv') ?? table.rows.find((row) => sequence(row) > 0);
      const readingEvent = model && eventOf(model);
      const rows = table.rows.filter((row) => eventOf(row) === readingEvent && !isBlank(cell(row, glucose)));
      const moments = readMoments(rows, { text: (row) => cell(row, time), sequence }, context);
      const read = glucoseReader(header, glucose);
      return rows.map((row, index) => read(row, moments[index]!));
    };
  },
};
