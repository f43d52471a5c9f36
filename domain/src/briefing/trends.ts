import { mean, orderBy } from 'lodash-es';
import { standardDeviation } from '../samples';
import { addDays, type LocalDate } from '../time';
import type { Series } from './compare';
import type { BriefedMetric, FactOf } from './facts';
import { reportedDate, roundFor } from './series';

const MOST_TRENDS = 2;
const FEWEST_DAYS = 5;
const STANDARD_ERRORS = 2;

/** The smallest change worth mentioning, given the earlier week's mean. */
const SMALLEST = {
  steps: (before) => Math.max(500, before / 10),
  sleepMin: () => 30,
  nightHr: () => 3,
  nightHrv: (before) => Math.max(4, before / 10),
} satisfies Partial<Record<BriefedMetric, (before: number) => number>>;
type TrendMetric = keyof typeof SMALLEST;

function changeOver(
  series: Series,
  metric: TrendMetric,
  last: LocalDate,
): { value: number; before: number; size: number } | undefined {
  const weekTo = (to: LocalDate): number[] => {
    const from = addDays(to, -6);
    return series[metric].filter(({ date }) => date >= from && date <= to).map(({ value }) => value);
  };
  const weeks = [weekTo(last), weekTo(addDays(last, -7))] as const;
  if (weeks.some((week) => week.length < FEWEST_DAYS)) return undefined;
  const [value, before] = [mean(weeks[0]), mean(weeks[1])];
  const standardError = Math.hypot(...weeks.map((week) => standardDeviation(week) / Math.sqrt(week.length)));
  const size = Math.abs(value - before) / Math.max(SMALLEST[metric](before), STANDARD_ERRORS * standardError);
  return size > 1 ? { value: roundFor(metric, value), before: roundFor(metric, before), size } : undefined;
}

/** The clearest changes between the last seven days and the seven before. */
export function trendsOn(series: Series, morning: LocalDate): FactOf<'trend'>[] {
  const changes = (Object.keys(SMALLEST) as TrendMetric[]).flatMap((metric) => {
    const last = reportedDate(metric, morning);
    const change = changeOver(series, metric, last);
    return change ? [{ ...change, metric, isNew: !changeOver(series, metric, addDays(last, -1)) }] : [];
  });
  return orderBy(changes, 'size', 'desc')
    .slice(0, MOST_TRENDS)
    .map(({ size, ...trend }) => ({ topic: 'trend', ...trend }));
}
