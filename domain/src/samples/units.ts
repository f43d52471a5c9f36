import type { SampleType } from './sample';

/** The one unit in which each type is kept. Others are converted on the way in and for display. */
export const UNIT_OF = {
  hr: 'bpm',
  restingHr: 'bpm',
  hrv: 'ms',
  spo2: '%',
  glucose: 'mg/dL',
  weight: 'kg',
  bodyFat: '%',
  bp: 'mmHg',
  steps: 'steps',
  sleepStage: 'stage',
  cpapAhi: '/h',
  cpapEvent: 'kind',
  ecg: 'bpm',
  vo2: 'mL/kg/min',
  walkingSpeed: 'm/s',
  walkingSteadiness: '%',
} as const satisfies Record<SampleType, string>;

/** How many of the kept unit make one of each of these. */
const SIZE_OF = { kg: 1, lb: 0.45359237, 'mg/dL': 1, 'mmol/L': 18.0156, kPa: 7.50062, fraction: 100 } as const;
export type ConvertibleUnit = keyof typeof SIZE_OF;

/** The units that people can choose to type and read in. */
export const UNIT_CHOICES = { weight: ['kg', 'lb'], glucose: ['mg/dL', 'mmol/L'] } as const;

export const toKeptUnit = (value: number, from: ConvertibleUnit): number => value * SIZE_OF[from];

export const fromKeptUnit = (value: number, to: ConvertibleUnit): number => value / SIZE_OF[to];
