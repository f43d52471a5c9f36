import { sumBy, uniqBy } from 'lodash-es';
import { DAY } from '../../time';
import { dateOfWall } from '../clock';
import { AmbiguousDates, badValue, DATE_ORDERS, type DateOrder } from '../problems';
import type { FileContext } from '../reader';
import type { DayByOrder } from './stamps';

/** One of a file's distinct dates, with the row where it first stands. */
export type WrittenDate = { text: string; row: number; days: DayByOrder; readings: number };

// Two readings a day apart could as well be two readings a month apart.
const FEWEST_IN_A_RUN = 3;

function possibleOrders(dates: WrittenDate[]): DateOrder[] {
  let orders = [...DATE_ORDERS];
  for (const { text, row, days } of dates) {
    orders = orders.filter((order) => days[order] !== undefined);
    if (orders.length === 0) throw badValue(row, text, "a date written like the file's others");
  }
  return orders;
}

function isContiguous(dates: WrittenDate[], order: DateOrder): boolean {
  const all = new Set(dates.map(({ days }) => days[order]!));
  const inRuns = sumBy(dates, ({ days, readings }) =>
    all.has(days[order]! - DAY) || all.has(days[order]! + DAY) ? readings : 0,
  );
  return inRuns >= FEWEST_IN_A_RUN && inRuns > sumBy(dates, 'readings') / 2;
}

function fitsName(dates: WrittenDate[], order: DateOrder, name: string): boolean {
  const digits = name.replaceAll('-', '');
  return dates.some(({ days }) => digits.includes(dateOfWall(days[order]!).replaceAll('-', '')));
}

/** The order of day and month belongs to the whole file. Where nothing settles it, the owner is asked. */
export function settleDateOrder(dates: WrittenDate[], { name, dateOrder }: FileContext): DateOrder {
  const possible = possibleOrders(dates);
  if (dateOrder && possible.includes(dateOrder)) return dateOrder;
  const orders = uniqBy(possible, (order) => dates.map(({ days }) => days[order]).join());
  if (orders.length === 1) return orders[0]!;
  const settled = [
    orders.filter((order) => isContiguous(dates, order)),
    orders.filter((order) => fitsName(dates, order, name)),
  ].find((fitting) => fitting.length === 1);
  if (settled) return settled[0]!;
  const { text, days } = dates.find((date) => date.days[orders[0]!] !== date.days[orders[1]!])!;
  throw new AmbiguousDates({
    example: text,
    choices: orders.map((order) => ({ order, date: dateOfWall(days[order]!) })),
  });
}
