import { compact } from 'lodash-es';
import { DAYS_FOR_USUAL, zoneOfSample, type Day, type Night } from '../samples';
import { addDays, clockTimeOf, instantOf, type Instant, type LocalDate, type Zone } from '../time';
import { compare, unusualOn, type Series } from './compare';
import { briefedMetricSchema, type BriefedMetric, type Comparison, type Fact } from './facts';
import { seriesOf, SHORTEST_NIGHT_MIN } from './series';
import { trendsOn } from './trends';

export type Morning = { date: LocalDate; now: Instant; zone: Zone };

type Comparer = (metric: BriefedMetric) => Comparison | undefined;

/** After this many days without a kind of data, its absence is no longer news. */
const DAYS_MISSED = 3;

function nightFact(night: Night, zone: Zone, comparisonOf: Comparer): Fact {
  const clock = zoneOfSample(night, zone);
  const span = { from: clockTimeOf(clock, night.from), to: clockTimeOf(clock, night.to) };
  if (night.asleepMin === undefined) return { topic: 'inBed', value: night.inBedMin, ...span };
  if (night.asleepMin < SHORTEST_NIGHT_MIN) return { topic: 'briefSleep', value: night.asleepMin, ...span };
  return { topic: 'sleep', value: night.asleepMin, ...span, comparison: comparisonOf('sleepMin') };
}

function vitalFacts({ overnight = {} }: Day, comparisonOf: Comparer): Fact[] {
  const figures = [
    ['nightHr', overnight.hr],
    ['nightHrv', overnight.hrv],
    ['nightSpo2', overnight.spo2],
  ] as const;
  return figures.flatMap(([metric, figure]) =>
    figure
      ? {
          topic: 'vital',
          metric,
          value: Math.round(figure.value),
          comparison: comparisonOf(metric),
          ...(figure.type === 'restingHr' && { resting: true }),
        }
      : [],
  );
}

function stepsFact(yesterday: Day, today: Day, series: Series, zone: Zone, comparisonOf: Comparer): Fact | undefined {
  if (!yesterday.steps) return undefined;
  const fact = { topic: 'steps', value: yesterday.steps.count } as const;
  const heardSince = today.steps ?? today.sleep;
  if (!heardSince && yesterday.steps.until < instantOf(zone, yesterday.date, '18:00')) {
    return { ...fact, asOf: clockTimeOf(zone, yesterday.steps.until) };
  }
  if (series.steps.at(-1)?.date !== yesterday.date) return { ...fact, sparse: true };
  return { ...fact, comparison: comparisonOf('steps') };
}

function missingFacts(days: readonly Day[], yesterday: Day, today: Day, { date, now, zone }: Morning): Fact[] {
  const since = addDays(date, -DAYS_MISSED);
  const recent = days.filter((day) => day.date >= since && day.date < date);
  const gaps = compact([
    !today.sleep?.night && recent.some((day) => day.sleep?.night) && ('sleepMin' as const),
    !today.overnight?.hr && !today.overnight?.hrv && recent.some((day) => day.overnight?.hr) && ('nightHr' as const),
    !yesterday.steps && recent.some((day) => day.steps) && ('steps' as const),
  ]);
  // With no night at all, its missing heart rate goes without saying.
  const worthSaying = gaps.filter((metric) => metric !== 'nightHr' || !gaps.includes('sleepMin'));
  return worthSaying.map((metric) => ({ topic: 'missing', metric, asOf: clockTimeOf(zone, now) }));
}

function learningFact(series: Series, date: LocalDate): Fact | undefined {
  const tonight = [series.sleepMin, series.nightHr].filter((values) => values.at(-1)?.date === date);
  const nightsLeft = DAYS_FOR_USUAL + 1 - Math.max(...tonight.map((values) => values.length));
  return tonight.length > 0 && nightsLeft > 0 ? { topic: 'learning', nightsLeft } : undefined;
}

/** What sleep, vitals and steps have to say. Without `compares`, plain values only. */
export function bodyFacts(days: readonly Day[], morning: Morning, compares: boolean): Fact[] {
  const { date, zone } = morning;
  const dayOn = (wanted: LocalDate): Day => days.find((day) => day.date === wanted) ?? { date: wanted };
  const [yesterday, today] = [dayOn(addDays(date, -1)), dayOn(date)];
  const series = Object.fromEntries(
    briefedMetricSchema.options.map((metric) => [metric, seriesOf(days, metric, date)]),
  ) as Series;
  const unusual = compares ? unusualOn(series, date) : undefined;
  const comparisonOf: Comparer = (metric) =>
    compares
      ? compare(
          series,
          metric,
          date,
          unusual?.metrics.some((flagged) => flagged === metric),
        )
      : undefined;
  const napMin = yesterday.sleep?.napMin ?? 0;
  return compact<Fact>([
    today.sleep?.night && nightFact(today.sleep.night, zone, comparisonOf),
    ...vitalFacts(today, comparisonOf),
    unusual,
    stepsFact(yesterday, today, series, zone, comparisonOf),
    napMin > 0 && { topic: 'nap' as const, value: napMin },
    ...(compares ? trendsOn(series, date) : []),
    ...missingFacts(days, yesterday, today, morning),
    compares && learningFact(series, date),
  ]);
}
