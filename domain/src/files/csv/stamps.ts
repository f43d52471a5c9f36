import { HOUR, MINUTE, SECOND } from '../../time';
import { fullYear, wallDay } from '../clock';
import type { DateOrder } from '../problems';
import { monthNamed } from './monthNames';

/** The day that a written date means in each order. A date that is plain means the same in all. */
export type DayByOrder = Partial<Record<DateOrder, number>>;
export type Stamp = { date: string; sinceMidnight: number; offsetMin?: number };

const LONGEST_STAMP = 64;
const TIME = new RegExp(
  String.raw`(?:(午前|上午|오전)|(午後|下午|오후))? ?(?<!\d)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?!\d)` +
    String.raw`(?: ?([ap])\.? ?m\b\.?)?(?: ?(z\b|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?)`,
  'i',
);
// Finnish and Danish spreadsheets write 21.58 for 21:58.
const DOTTED_TIME = / (\d\d?)\.(\d\d)(?:\.(\d\d))?$/;

/** Takes the time out of a date and time, on whichever side it stands. */
export function splitStamp(written: string): Stamp | undefined {
  if (written.length > LONGEST_STAMP) return undefined;
  const text = written.includes(':')
    ? written
    : written.replace(DOTTED_TIME, (_, hour, minute, second = '00') => ` ${hour}:${minute}:${second}`);
  const match = TIME.exec(text);
  if (!match) return undefined;
  const [whole, morning, afternoon, hours, minutes, seconds = 0, letter, utc, sign, eastHours, eastMinutes = 0] = match;
  const half = morning ? 'a' : afternoon ? 'p' : letter?.toLowerCase();
  const east = sign ? Number(eastHours) * 60 + Number(eastMinutes) : 0;
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59 || east > 14 * 60) {
    return undefined;
  }
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return {
    date: `${text.slice(0, match.index)} ${text.slice(match.index + whole.length)}`.trim(),
    sinceMidnight: hour * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND,
    offsetMin: sign || utc ? (sign === '-' ? 0 - east : east) : undefined,
  };
}

const dayOf = (year: string, month: string | number, day: string): number | undefined =>
  wallDay(year.length === 2 ? fullYear(Number(year)) : Number(year), Number(month), Number(day));

const inAnyOrder = (day: number | undefined): DayByOrder => ({ DMY: day, MDY: day, YMD: day });

export function parseDate(date: string): DayByOrder {
  const [first, second, third, ...more] = date.match(/\d+/g) ?? [];
  // An unknown zone's abbreviation would otherwise be dropped, and shift every reading.
  if (!first || !second || more.length > 0 || /\b[A-Z]{1,3}[SDE]T\b/.test(date)) return {};
  if (!third) {
    const words = date.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
    const month = words.flatMap((word) => monthNamed(word) ?? []).at(-1);
    if (!month) return {};
    return inAnyOrder(first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first));
  }
  if (first.length === 4) return inAnyOrder(dayOf(first, second, third));
  return {
    DMY: dayOf(third, second, first),
    MDY: dayOf(third, first, second),
    YMD: /^\d\d-\d\d-\d\d$/.test(date) ? dayOf(first, second, third) : undefined,
  };
}
