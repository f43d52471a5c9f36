import { flatten, groupBy, mapValues, pick, sortBy, uniq } from 'lodash-es';
import type { LocalDate, Zone } from '../time';
import { isReading } from './plausible';
import type { Sample, SampleType } from './sample';
import { sleepByDate } from './sleep';
import { stepsByDate } from './steps';
import { vitalTypeSchema, type ActivityDay, type Day, type Reading, type VitalsDay, type VitalType } from './summary';
import { dateOfReading, overnightOf, summariseVital } from './vitals';

/** These types together decide a date's sleep and overnight figures, so they are summarised together. */
export const NIGHT_TYPES: SampleType[] = ['sleepStage', 'hr', 'restingHr', 'hrv', 'spo2'];

const inOrder = (a: Sample, b: Sample): number =>
  a.at - b.at ||
  a.value - b.value ||
  (a.value2 ?? 0) - (b.value2 ?? 0) ||
  Number(a.source > b.source) - Number(a.source < b.source);

const distinctInOrder = (readings: Sample[]): Sample[] =>
  [...readings].sort(inOrder).filter((reading, index, sorted) => index === 0 || inOrder(sorted[index - 1]!, reading));

/** The one place where samples become days: every date with something recorded, oldest first. */
export function summariseDays(samples: readonly Sample[], zone: Zone): (ActivityDay & VitalsDay)[] {
  const byType = groupBy(samples.filter(isReading), 'type');
  const steps = stepsByDate(byType.steps ?? [], zone);
  const sleep = sleepByDate(byType.sleepStage ?? [], zone);
  const readings = mapValues(pick(byType, vitalTypeSchema.options), distinctInOrder);
  const byDate = groupBy(flatten(Object.values(readings)), (reading) => dateOfReading(reading, zone));
  return uniq([...steps.keys(), ...sleep.keys(), ...Object.keys(byDate)])
    .sort()
    .map((date) => ({
      date,
      steps: steps.get(date),
      sleep: sleep.get(date),
      overnight: overnightOf(readings, { date, night: sleep.get(date)?.night, zone }),
      vitals: mapValues(groupBy(byDate[date], 'type'), summariseVital),
    }));
}

/** Puts the two stored summaries of each date together, oldest first. */
export function joinDays(activity: readonly ActivityDay[], vitals: readonly VitalsDay[]): Day[] {
  const days = new Map<LocalDate, Day>(activity.map((day) => [day.date, day]));
  for (const day of vitals) days.set(day.date, { ...days.get(day.date), ...day });
  return sortBy([...days.values()], 'date');
}

/** The newest reading of a type in these days. */
export const latestReading = (days: readonly Partial<VitalsDay>[], type: VitalType): Reading | undefined =>
  sortBy(
    days.flatMap((day) => day.vitals?.[type]?.latest ?? []),
    'at',
  ).at(-1);
