import { round } from 'lodash-es';
import { toKeptUnit } from '../../samples';
import type { Moment } from '../clock';
import { cell, type Row } from '../csv/table';
import { keyword, parseQuantity, type Quantity } from '../csv/values';
import { badValue } from '../problems';
import type { Reading } from '../reader';

/** A glucose unit in a column's title, but not a rate of change. */
export const GLUCOSE_TITLE = /(mg.?d ?l|mmol.?l|мг.дл|ммоль.л)(?!\/|.?min)/;

const IN_MGDL: Quantity = { name: 'glucose in mg/dL', min: 20, max: 720 };
const IN_MMOL: Quantity = { name: 'glucose in mmol/L', min: 1, max: 40 };

const LIMIT_MGDL = { low: 40, high: 400 };
const LIMIT_WORDS = {
  low: /^(low?|niedrig|tief|bas(se)?|faible|ba(j|ix|ss)[oa]|laag|lågt?|lavt?|matala|nisk[ia]|nízk[áý]|alacsony|низкий|低値?|낮음)$/,
  high: /^(hi(gh)?|hoch|haute?|élevée?|alt[oa]|hoog|högt?|hø[yj]t?|korkea|wysok[ia]|vysok[áý]|magas|высокий|高値?|높음)$/,
};

export function glucoseReader(header: string[], column: number): (row: Row, moment: Moment) => Reading {
  const isMmol = /mmol|ммоль/.test(header[column]!);
  return (row, { at, offsetMin }) => {
    const text = cell(row, column);
    if (!/\d/.test(text)) {
      const limit = (['low', 'high'] as const).find((side) => LIMIT_WORDS[side].test(keyword(text)));
      if (limit) return { type: 'glucose', value: LIMIT_MGDL[limit], at, offsetMin, limit };
    }
    if (row.cells.length > header.length && /^\d+$/.test(text) && /^\d$/.test(cell(row, column + 1))) {
      throw badValue(row.number, `${text},${cell(row, column + 1)}`, 'a decimal comma in quotes');
    }
    const value = parseQuantity(row, text, isMmol ? IN_MMOL : IN_MGDL);
    return { type: 'glucose', value: isMmol ? round(toKeptUnit(value, 'mmol/L'), 2) : value, at, offsetMin };
  };
}
