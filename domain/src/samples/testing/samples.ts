import { addDays, HOUR, MINUTE, type LocalDate } from '../../time';
import { STAGE, type Sample, type SampleType } from '../sample';

/** `1 23:00` is 23:00 UTC on 1 March 2027. */
export function march(dayAndTime: string): number {
  const [day, time] = dayAndTime.split(' ');
  return Date.parse(`2027-03-${day!.padStart(2, '0')}T${time}:00Z`);
}

export const slept = (from: string, to: string, value: number = STAGE.asleep, source = 'watch'): Sample => ({
  type: 'sleepStage',
  value,
  at: march(from),
  endAt: march(to),
  source,
});

export const walked = (from: string, to: string, value: number, source = 'watch'): Sample => ({
  ...slept(from, to, value, source),
  type: 'steps',
});

export const measured = (type: SampleType, at: string, value: number, source = 'watch'): Sample => ({
  type,
  value,
  at: march(at),
  source,
});

export type MadeUpDay = {
  sleepMin?: number;
  hr?: number;
  hrv?: number;
  spo2?: number;
  steps?: number;
  source?: string;
};

/** A night that ends at 07:00 UTC on the date, and that day's steps. */
export function samplesOfDay(
  date: LocalDate,
  { sleepMin, hr, hrv, spo2, steps, source = 'watch' }: MadeUpDay,
): Sample[] {
  const woke = Date.parse(date) + 7 * HOUR;
  const samples: (Omit<Sample, 'value' | 'source'> & { value?: number })[] = [
    { type: 'sleepStage', value: sleepMin && STAGE.asleep, at: woke - (sleepMin ?? 0) * MINUTE, endAt: woke },
    { type: 'restingHr', value: hr, at: woke - HOUR },
    { type: 'hrv', value: hrv, at: woke - HOUR },
    { type: 'spo2', value: spo2, at: woke - HOUR },
    { type: 'steps', value: steps, at: woke, endAt: woke + 14 * HOUR },
  ];
  return samples.flatMap(({ value, ...sample }) => (value === undefined ? [] : { ...sample, value, source }));
}

/** Days in a row, the last of which is `last`. */
export const historyOf = (last: LocalDate, days: MadeUpDay[]): Sample[] =>
  days.flatMap((day, index) => samplesOfDay(addDays(last, index + 1 - days.length), day));

/** Ordinary days, which wobble a little around 7 hours, 60 bpm, 40 ms, 96% and 6,000 steps. */
export const ordinaryDays = (count: number): MadeUpDay[] =>
  Array.from({ length: count }, (_, index) => {
    const wobble = [0, 1, -1, 0.5, -0.5][index % 5]!;
    return {
      sleepMin: 420 + 20 * wobble,
      hr: 60 + 2 * wobble,
      hrv: 40 + 4 * wobble,
      spo2: 96,
      steps: 6000 + 800 * wobble,
    };
  });
