import { baselineOf, type Baseline, type DailyValue } from '../samples';
import { addDays, type LocalDate } from '../time';
import { nightMetricSchema, type BriefedMetric, type Comparison, type FactOf, type NightMetric } from './facts';
import { reportedDate, roundFor, SCALE } from './series';

export type Series = Record<BriefedMetric, DailyValue[]>;

const NIGHTS_FOR_FLAGS = 14;
const RANGE_SD = 2;
const FLAG_SD = 2.5;
/** Heart rate up with its variability down, on both nights, is four signs that agree, so each needs less. */
const AGREEING_SD = 1.1;

/** The direction in which each metric is worth a word. */
const STRAIN: Record<NightMetric, 1 | -1> = { nightHr: 1, nightHrv: -1, nightSpo2: -1, sleepMin: -1 };

const valueOn = (values: DailyValue[], date: LocalDate): number | undefined =>
  values.find((each) => each.date === date)?.value;

/** Once there is enough to flag on, the night before is left out too, so that one odd night cannot excuse the next. */
function baselineBefore(
  series: Series,
  metric: BriefedMetric,
  date: LocalDate,
): (Baseline & { flags: boolean }) | undefined {
  const earlier = series[metric].filter((each) => each.date < date);
  const flags = earlier.length >= NIGHTS_FOR_FLAGS;
  const nightBefore = addDays(date, -1);
  const baseline = baselineOf(flags ? earlier.filter((each) => each.date < nightBefore) : earlier);
  return baseline && { ...baseline, sd: Math.max(baseline.sd, SCALE[metric].leastSd), flags };
}

/** Sleep and steps vary so much that a change is worth mentioning well inside the range. */
function isNotable(metric: BriefedMetric, value: number, { mean, sd }: Baseline): boolean {
  const change = Math.abs(value - mean);
  if (metric === 'sleepMin') return change >= Math.min(sd, 45);
  return metric === 'steps' && change >= Math.max(Math.min(sd, mean / 2), mean / 5);
}

/** How the morning's value stands against the person's own, once there is enough history to say. */
export function compare(
  series: Series,
  metric: BriefedMetric,
  morning: LocalDate,
  flagged = false,
): Comparison | undefined {
  const date = reportedDate(metric, morning);
  const value = valueOn(series[metric], date);
  const baseline = baselineBefore(series, metric, date);
  if (value === undefined || !baseline) return undefined;
  const { mean, sd, days } = baseline;
  const usual = roundFor(metric, mean);
  const low = roundFor(metric, Math.max(0, mean - RANGE_SD * sd));
  const high = roundFor(metric, Math.min(metric === 'nightSpo2' ? 100 : Infinity, mean + RANGE_SD * sd));
  const shown = Math.round(value);
  const differs = shown !== usual && (flagged || shown < low || shown > high || isNotable(metric, value, baseline));
  const side = shown > usual ? 'above' : 'below';
  const best = baseline.flags && series[metric].every((each) => each.date === date || each.value < value);
  return { usual, low, high, days, verdict: differs ? side : 'usual', ...(best && { best }) };
}

/** Speaks up for two metrics on one night or one metric on two, since one odd value alone comes every fifth day. */
export function unusualOn(series: Series, morning: LocalDate): FactOf<'unusual'> | undefined {
  const strains = nightMetricSchema.options.flatMap((metric) => {
    const baseline = baselineBefore(series, metric, morning);
    if (!baseline?.flags) return [];
    const strainOn = (date: LocalDate): number =>
      (STRAIN[metric] * ((valueOn(series[metric], date) ?? baseline.mean) - baseline.mean)) / baseline.sd;
    return [{ metric, tonight: strainOn(morning), both: Math.min(strainOn(morning), strainOn(addDays(morning, -1))) }];
  });
  const heart = strains.filter(
    ({ metric, both }) => (metric === 'nightHr' || metric === 'nightHrv') && both > AGREEING_SD,
  );
  const lasting = strains.filter((strain) => strain.both > FLAG_SD || (heart.length === 2 && heart.includes(strain)));
  const far = strains.filter((strain) => strain.tonight > FLAG_SD || lasting.includes(strain));
  if (lasting.length === 0 && far.length < 2) return undefined;
  return { topic: 'unusual', metrics: far.map(({ metric }) => metric), twoNights: lasting.length === far.length };
}
