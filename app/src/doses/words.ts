import { formatQuantity, MISSED_AFTER, type Dose, type Regimen, type Report, type Unit } from '@hct/domain/doses';
import { addDays, localDateOf, type Instant } from '@hct/domain/time';
import type { IconName } from '../components';
import type { ColorName } from '../constants/theme';
import { t } from '../i18n';
import { formatClock, formatDate, formatDateTime, formatTime } from '../i18n/format';
import type { Chart } from './chart';

export const UNIT_ICONS: Record<Unit, IconName> = {
  tablet: 'pill',
  capsule: 'pill',
  ml: 'bottle-tonic-outline',
  drop: 'eyedropper',
  puff: 'spray',
  unit: 'needle',
  patch: 'bandage',
  dose: 'medical-bag',
};

export const STATUS_LOOKS: Record<Dose['status'], { color: ColorName; icon: IconName }> = {
  upcoming: { color: 'hint', icon: 'clock-outline' },
  due: { color: 'middling', icon: 'bell-ring-outline' },
  taken: { color: 'good', icon: 'check-circle' },
  skipped: { color: 'secondary', icon: 'minus-circle-outline' },
  missed: { color: 'poor', icon: 'alert-circle-outline' },
};

const SOLID: Unit[] = ['tablet', 'capsule', 'patch'];

/** "1½ tablets" or "2.5 mL". */
export const amountText = (unit: Unit, quantity: number): string =>
  t(`doses.amounts.${unit}`, {
    count: quantity > 0 && quantity <= 1 ? 1 : 2,
    quantity: SOLID.includes(unit) ? formatQuantity(quantity) : quantity,
  });

export const servingText = (unit: Unit, { dose, quantity }: Pick<Regimen, 'dose' | 'quantity'>): string =>
  t('doses.serving', { amount: amountText(unit, quantity), dose });

const A_SUNDAY = '2023-01-01';

export const weekdayName = (weekday: number, style: 'weekday' | 'weekdayLong'): string =>
  formatDate(addDays(A_SUNDAY, weekday), style);

export function scheduleText({ frequency, times }: Pick<Regimen, 'frequency' | 'times'>): string {
  if (frequency.type === 'asNeeded') return t('doses.frequency.asNeeded');
  const days =
    frequency.type === 'daily'
      ? t('doses.frequency.daily')
      : frequency.type === 'interval'
        ? t('doses.schedule.interval', { days: frequency.days })
        : t('doses.schedule.weekdays', {
            days: frequency.days.map((day) => weekdayName(day, 'weekdayLong')).join(', '),
          });
  return t('doses.schedule.withTimes', { days, times: times.map(formatClock).join(', ') });
}

export const regimenText = (unit: Unit, regimen: Regimen): string =>
  `${servingText(unit, regimen)}\n${scheduleText(regimen)}`;

/** "Los Angeles" for America/Los_Angeles. */
export const placeOf = (zoneName: string): string => zoneName.split('/').at(-1)!.replaceAll('_', ' ');

export const personText = ({ readerId, names }: Chart, id: string | null): string =>
  id === readerId ? t('doses.you') : (names[id ?? ''] ?? t('doses.formerMember'));

/** The time alone on the dose's own day, and with its date on any other. */
const momentText = ({ zone, now }: Chart, { date }: Pick<Dose, 'date'>, at: Instant): string =>
  localDateOf(zone, at) === date ? formatTime(zone, at) : formatDateTime(zone, at, now);

export function reportText(chart: Chart, report: Report): string {
  const time = momentText(chart, report, report.at);
  const what = report.action === 'taken' ? t('doses.status.taken', { time }) : t('doses.status.skipped');
  return t('doses.status.by', { what, name: personText(chart, report.loggedBy) });
}

export function statusText(chart: Chart, dose: Dose): string {
  const report = dose.taken[0] ?? dose.reports[0];
  if (report) {
    const time = momentText(chart, dose, report.at);
    const what = t(`doses.status.${dose.late ? 'late' : report.action}`, { time });
    const isOwn = report.loggedBy === chart.readerId && chart.isOwn;
    return isOwn ? what : t('doses.status.by', { what, name: personText(chart, report.loggedBy) });
  }
  if (dose.status === 'missed') return t('doses.status.missed');
  if (dose.status === 'upcoming') {
    const isToday = localDateOf(chart.zone, dose.opensAt) === chart.today;
    return isToday
      ? t('doses.status.upcoming', { time: formatTime(chart.zone, dose.opensAt) })
      : t('doses.status.later');
  }
  return t('doses.status.due', { time: formatTime(chart.zone, dose.scheduledAt + MISSED_AFTER) });
}
