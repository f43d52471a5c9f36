import { mean } from 'lodash-es';
import type { LocalDate } from '../time';
import { standardDeviation } from './statistics';
import type { Day, OvernightValue, VitalType } from './summary';

/** One date's figure. Values with different `source`s were measured differently and must not be compared. */
export type DailyValue = { date: LocalDate; value: number; source?: string };

type Figure = { value?: number; source?: string } | undefined;

const overnight = (figure?: OvernightValue): Figure =>
  figure && { value: figure.value, source: `${figure.source} ${figure.type}` };

function ofMainSource(day: Day, type: VitalType): Figure {
  const main = day.vitals?.[type]?.sources[0];
  return main && { value: main.median, source: `${main.source} ${type}` };
}

const READERS = {
  steps: (day) => ({ value: day.steps?.count }),
  /** The main sleep, without naps or time that was only spent in bed. */
  sleepMin: (day) => ({ value: day.sleep?.night?.asleepMin }),
  nightHr: (day) => overnight(day.overnight?.hr),
  nightHrv: (day) => overnight(day.overnight?.hrv),
  nightSpo2: (day) => overnight(day.overnight?.spo2),
  restingHr: (day) => ofMainSource(day, 'restingHr') ?? overnight(day.overnight?.hr),
  hrv: (day) => ofMainSource(day, 'hrv'),
  walkingSpeed: (day) => ofMainSource(day, 'walkingSpeed'),
  glucoseAvg: (day) => ({ value: day.vitals?.glucose?.mean }),
  weight: (day) => ({ value: day.vitals?.weight?.mean }),
  bodyFat: (day) => ({ value: day.vitals?.bodyFat?.mean }),
  vo2: (day) => ({ value: day.vitals?.vo2?.mean }),
} satisfies Record<string, (day: Day) => Figure>;
export type DailyMetric = keyof typeof READERS;

/** A metric's value on each of these days that has one. Missing days are left out, never counted as zero. */
export const dailyValues = (days: readonly Day[], metric: DailyMetric): DailyValue[] =>
  days.flatMap((day) => {
    const figure: Figure = READERS[metric](day);
    return figure?.value === undefined ? [] : [{ date: day.date, value: figure.value, source: figure.source }];
  });

/** The values from the same source as the last, since a new device starts a new baseline. */
export const fromLatestSource = (values: readonly DailyValue[]): DailyValue[] =>
  values.filter(({ source }) => source === values.at(-1)!.source);

export type Baseline = { mean: number; sd: number; days: number };

/** Nothing is called usual on fewer days than this. */
export const DAYS_FOR_USUAL = 7;

export function baselineOf(values: readonly DailyValue[]): Baseline | undefined {
  if (values.length < DAYS_FOR_USUAL) return undefined;
  const numbers = values.map(({ value }) => value);
  return { mean: mean(numbers), sd: standardDeviation(numbers), days: values.length };
}
