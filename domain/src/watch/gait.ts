import { z } from 'zod';
import { median, standardDeviation, type DailyValue, type VitalsDay } from '../samples';
import { addDays, localDateSchema, type LocalDate } from '../time';

/** Enough history for the longest comparison. */
export const GAIT_HISTORY_DAYS = 100;

const WEEK = { days: 7, fewest: 4 };
/** The month before the week, and the three months before it, against which a slow decline shows. */
const REFERENCES = [
  { days: 28, fewest: 14 },
  { days: 90, fewest: 45 },
];
/** In m/s: a substantial change (Perera et al., 2006). */
const SPEED_DROP = 0.1;
/** How many standard errors of a week's median the drop must also exceed. */
const OWN_VARIATION = 2.5;
const MEDIAN_ERROR = Math.sqrt(Math.PI / 2);
const DAYS_HELD = 3;
/** In percentage points. Steadiness comes about weekly, already averaged by the phone. */
const STEADINESS = { drop: 15, days: 90, fewest: 3 };

const gaitMetricSchema = z.enum(['walkingSpeed', 'walkingSteadiness']);
export type GaitMetric = z.infer<typeof gaitMetricSchema>;
export const GAIT_METRICS: GaitMetric[] = gaitMetricSchema.options;

export const gaitChangeSchema = z.object({
  date: localDateSchema,
  metric: gaitMetricSchema,
  source: z.string(),
  usual: z.number(),
  recent: z.number(),
});
export type GaitChange = z.infer<typeof gaitChangeSchema>;

export type GaitSeries = { metric: GaitMetric; source: string; values: DailyValue[] };
export type Comparison = { usual: number; recent: number; dropped: boolean };

/** Daily medians, oldest first, kept apart by source because devices measure differently. The latest heard comes first. */
export function gaitSeries(days: readonly VitalsDay[], metric: GaitMetric): GaitSeries[] {
  const bySource = new Map<string, DailyValue[]>();
  for (const { date, vitals } of [...days].sort((a, b) => b.date.localeCompare(a.date))) {
    for (const { source, median: value } of vitals[metric]?.sources ?? []) {
      bySource.set(source, [{ date, value }, ...(bySource.get(source) ?? [])]);
    }
  }
  return [...bySource].map(([source, values]) => ({ metric, source, values }));
}

function within(values: readonly DailyValue[], last: LocalDate, days: number): number[] {
  const before = addDays(last, -days);
  return values.filter(({ date }) => date > before && date <= last).map(({ value }) => value);
}

/** The week up to `date` beside the time before it, or nothing while there are too few days. */
export function compareSpeed(values: readonly DailyValue[], date: LocalDate): Comparison | undefined {
  const week = within(values, date, WEEK.days);
  if (week.length < WEEK.fewest) return undefined;
  const recent = median(week);
  const comparisons = REFERENCES.flatMap(({ days, fewest }) => {
    const reference = within(values, addDays(date, -WEEK.days), days);
    if (reference.length < fewest) return [];
    const usual = median(reference);
    const noise = (OWN_VARIATION * MEDIAN_ERROR * standardDeviation(reference)) / Math.sqrt(week.length);
    return [{ usual, recent, dropped: usual - recent >= Math.max(SPEED_DROP, noise) - 1e-9 }];
  });
  return comparisons.find(({ dropped }) => dropped) ?? comparisons[0];
}

export function compareSteadiness(values: readonly DailyValue[], date: LocalDate): Comparison | undefined {
  const recent = within(values, date, WEEK.days).at(-1);
  const reference = within(values, addDays(date, -WEEK.days), STEADINESS.days);
  if (recent === undefined || reference.length < STEADINESS.fewest) return undefined;
  const usual = median(reference);
  return { usual, recent, dropped: usual - recent >= STEADINESS.drop };
}

/** A change to tell of on `date`. After one, the new level is the usual one, so that a single drop is told once. */
export function findGaitChange(
  { metric, source, values }: GaitSeries,
  date: LocalDate,
  earlier: readonly GaitChange[],
): GaitChange | undefined {
  const told = earlier.filter((change) => change.metric === metric).map((change) => addDays(change.date, -WEEK.days));
  const current = values.filter((value) => told.every((start) => value.date > start));
  const compare = metric === 'walkingSpeed' ? compareSpeed : compareSteadiness;
  const today = compare(current, date);
  if (!today?.dropped) return undefined;
  for (let back = 1; metric === 'walkingSpeed' && back < DAYS_HELD; back++) {
    if (!compare(current, addDays(date, -back))?.dropped) return undefined;
  }
  return { date, metric, source, usual: today.usual, recent: today.recent };
}
