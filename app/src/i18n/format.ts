import {
  clockTimeOf,
  DAY,
  daysBetween,
  HOUR,
  localDateOf,
  MINUTE,
  type ClockTime,
  type Instant,
  type LocalDate,
  type Zone,
} from '@hct/domain/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from '.';

const deviceUses24Hours = new Date(2000, 0, 1, 13).toLocaleTimeString().includes('13');

const DATE_PATTERNS = {
  short: 'd MMM',
  medium: 'EEE d MMM',
  long: 'EEEE d MMMM',
  withYear: 'd MMM yyyy',
  month: 'MMMM yyyy',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  weekdayLetter: 'EEEEE',
  day: 'd',
} as const;

const NEARBY_DAYS = new Map([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
] as const) as ReadonlyMap<number, 'common.yesterday' | 'common.today' | 'common.tomorrow'>;

/** "8:00 AM" or "08:00", as the device writes times. */
export const formatClock = (time: ClockTime): string =>
  format(parseISO(`2000-01-01T${time}`), deviceUses24Hours ? 'HH:mm' : 'h:mm a');

export const formatTime = (zone: Zone, at: Instant): string => formatClock(clockTimeOf(zone, at));

/** Months are always named, since 03/04 is a different day on each side of the Atlantic. */
export const formatDate = (date: LocalDate, style: keyof typeof DATE_PATTERNS = 'medium'): string =>
  format(parseISO(date), DATE_PATTERNS[style]);

/** "Today", "Yesterday", "Tomorrow" or the date, with its year when that is not this year. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  const nearby = NEARBY_DAYS.get(daysBetween(today, date));
  if (nearby) return t(nearby);
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
}

/** "Today, 8:00 AM". */
export const formatDateTime = (zone: Zone, at: Instant, now: Instant): string =>
  t('common.dateAndTime', {
    date: formatDay(localDateOf(zone, at), localDateOf(zone, now)),
    time: formatTime(zone, at),
  });

/** "45 min", "7 h 5 min", or whole days from two days up. */
export function formatDuration(milliseconds: number): string {
  if (milliseconds >= 2 * DAY) return t('common.days', { count: Math.floor(milliseconds / DAY) });
  const total = Math.round(milliseconds / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('common.minutes', { count: minutes });
  return minutes === 0 ? t('common.hours', { count: hours }) : t('common.hoursAndMinutes', { hours, minutes });
}

/** "just now", "3 min ago", "5 h ago", "2 days ago". */
export function formatAge(at: Instant, now: Instant): string {
  const age = now - at;
  if (age < MINUTE) return t('common.justNow');
  const unit = age < 3 * HOUR ? MINUTE : HOUR;
  return t('common.ago', { span: formatDuration(age - (age % unit)) });
}

/** "1,250" or "0.5": at most `decimals` places, without trailing zeros. */
export const formatAmount = (value: number, decimals = 0): string =>
  value.toLocaleString('en', { maximumFractionDigits: decimals });
