import { dailyValues, fromLatestSource, median, type DailyValue, type Day } from '../samples';
import { addDays, type LocalDate } from '../time';
import type { BriefedMetric } from './facts';

/** A briefing looks this far back and no further, so it costs the same on years of history as on weeks. */
export const HISTORY_DAYS = 42;

export const SHORTEST_NIGHT_MIN = 180;
const SPARSE_SHARE = 0.1;

/** `step` is what a usual value is rounded to. `leastSd` keeps a very steady person's range from being razor thin. */
export const SCALE: Record<BriefedMetric, { step: number; leastSd: number }> = {
  nightHr: { step: 1, leastSd: 1 },
  nightHrv: { step: 1, leastSd: 2 },
  nightSpo2: { step: 1, leastSd: 0.75 },
  sleepMin: { step: 5, leastSd: 30 },
  steps: { step: 100, leastSd: 300 },
};

export const roundFor = (metric: BriefedMetric, value: number): number =>
  Math.round(value / SCALE[metric].step) * SCALE[metric].step;

/** The date whose value a morning reports: yesterday for steps, and today for the night that has just ended. */
export const reportedDate = (metric: BriefedMetric, morning: LocalDate): LocalDate =>
  metric === 'steps' ? addDays(morning, -1) : morning;

/** The values that a morning's briefing may compare: recent, from the current device, and of whole days and nights. */
export function seriesOf(days: readonly Day[], metric: BriefedMetric, morning: LocalDate): DailyValue[] {
  const [from, to] = [addDays(morning, -HISTORY_DAYS), reportedDate(metric, morning)];
  const values = fromLatestSource(dailyValues(days, metric).filter(({ date }) => date >= from && date <= to));
  if (metric === 'sleepMin') return values.filter(({ value }) => value >= SHORTEST_NIGHT_MIN);
  if (metric !== 'steps') return values;
  const least = SPARSE_SHARE * median(values.map(({ value }) => value));
  return values.filter(({ value }) => value >= least);
}
