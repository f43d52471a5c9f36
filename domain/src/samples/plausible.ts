import type { Sample, SampleType } from './sample';

/** What a living person can measure. Devices write 0 or 255 for "not worn", and those must stay missing. */
export const PLAUSIBLE: Record<SampleType, readonly [least: number, most: number]> = {
  hr: [20, 250],
  restingHr: [20, 200],
  hrv: [0.1, 500],
  spo2: [50, 100],
  glucose: [10, 1000],
  weight: [2, 500],
  bodyFat: [1, 80],
  bp: [40, 300],
  steps: [0.1, 200_000],
  sleepStage: [0, 5],
  cpapAhi: [0, 200],
  cpapEvent: [0, 4],
  ecg: [0, 350],
  vo2: [5, 100],
  walkingSpeed: [0.05, 4],
  walkingSteadiness: [0, 100],
};

export const isReading = ({ type, value }: Pick<Sample, 'type' | 'value'>): boolean =>
  value >= PLAUSIBLE[type][0] && value <= PLAUSIBLE[type][1];
