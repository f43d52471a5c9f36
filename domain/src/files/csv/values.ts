import { badValue } from '../problems';
import { cell, type Row } from './table';

/** What a cell should hold. Outside its range, a value is in another unit or column. */
export type Quantity = { name: string; min: number; max: number };

const DECIMAL = /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/i;

/** Reads a decimal point or comma, and gives NaN for anything else. No reading is large enough to group thousands. */
function parseNumber(text: string): number {
  const plain = text.replace(',', '.').replace('−', '-');
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}

export const isBlank = (text: string): boolean => /^[-–—]*$/.test(text);

/** A word without its case and punctuation. */
export const keyword = (text: string): string => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

export function parseQuantity(row: Row, text: string, { name, min, max }: Quantity): number {
  const value = parseNumber(text);
  if (value >= min && value <= max) return value;
  throw badValue(row.number, text, `${name} (${min} to ${max})`);
}

export const readQuantity = (row: Row, column: number, quantity: Quantity): number =>
  parseQuantity(row, cell(row, column), quantity);

export const PULSE: Quantity = { name: 'a pulse', min: 15, max: 300 };
export const PULSE_TITLE = /^(?!.*remind).*(puls|pouls|bpm|heart.?rate|hartslag|脈拍|脉|пульс)/;
