import { readMoments } from '../csv/moments';
import { cell, findColumn, refuseIfCutOff, type CsvFormat } from '../csv/table';
import { isBlank, PULSE, PULSE_TITLE, readQuantity, type Quantity } from '../csv/values';
import type { Reading } from '../reader';

const OXYGEN: Quantity = { name: 'an oxygen level', min: 30, max: 100 };
const OXYGEN_TITLE = /^(?!.*remind).*(sp.?o2|ox[yií]g|ossigeno|sauerstoff|zuurstof|血氧|酸素)/;
// A spreadsheet may group the thousands of 65535, which must not become a pulse of 65.535.
const NO_READING = /^(0|255|65\D?535)([.,]0+)?$/;

export const o2ring: CsvFormat = {
  source: 'O2Ring',
  recognise(header) {
    const oxygen = findColumn(header, OXYGEN_TITLE);
    const pulse = findColumn(header, PULSE_TITLE, oxygen === 1 && header.length > 3 ? 2 : -1);
    if (oxygen < 0 || pulse < 0 || Math.abs(oxygen - pulse) !== 1) return undefined;
    const time = findColumn(header, /^time$/, 0);
    const series = [
      { type: 'spo2', column: oxygen, quantity: OXYGEN },
      { type: 'hr', column: pulse, quantity: PULSE },
    ] as const;

    return (table, context) => {
      refuseIfCutOff(table);
      const moments = readMoments(table.rows, { text: (row) => cell(row, time) }, context);
      return table.rows.flatMap((row, index) =>
        series.flatMap(({ type, column, quantity }): Reading[] => {
          const text = cell(row, column);
          if (isBlank(text) || NO_READING.test(text)) return [];
          return [{ type, value: readQuantity(row, column, quantity), ...moments[index]! }];
        }),
      );
    };
  },
};
