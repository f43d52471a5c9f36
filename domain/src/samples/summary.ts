import { z } from 'zod';
import { instantSchema, localDateSchema } from '../time';
import { sampleTypeSchema } from './sample';

const nightSchema = z.object({
  from: instantSchema,
  to: instantSchema,
  source: z.string(),
  offsetMin: z.number().optional(),
  /** Absent when only time in bed is known. */
  asleepMin: z.number().optional(),
  inBedMin: z.number(),
  /** Runs of one stage, in order: its value in `STAGE`, minutes since `from`, and length in minutes. */
  stages: z.array(z.tuple([z.number(), z.number(), z.number()])),
});
export type Night = z.infer<typeof nightSchema>;

const sleepSchema = z.object({
  /** All sleep that ended on the date, naps included. Absent when only time in bed is known. */
  totalMin: z.number().optional(),
  napMin: z.number(),
  /** The main sleep, at whatever hour it was taken. */
  night: nightSchema.optional(),
});
export type Sleep = z.infer<typeof sleepSchema>;

export const activityDaySchema = z.object({
  date: localDateSchema,
  /** `until` is the end of the last count, so a total can be shown "as of" then. */
  steps: z.object({ count: z.number(), until: instantSchema }).nullish(),
  sleep: sleepSchema.nullish(),
});
export type ActivityDay = z.infer<typeof activityDaySchema>;

export const vitalTypeSchema = sampleTypeSchema.exclude(['steps', 'sleepStage', 'cpapEvent']);
export type VitalType = z.infer<typeof vitalTypeSchema>;

const readingSchema = z.object({
  value: z.number(),
  value2: z.number().optional(),
  at: instantSchema,
  source: z.string(),
  limit: z.enum(['low', 'high']).optional(),
});
export type Reading = z.infer<typeof readingSchema>;

const vitalSummarySchema = z.object({
  count: z.number(),
  min: z.number(),
  max: z.number(),
  mean: z.number(),
  latest: readingSchema,
  /** The source with most readings comes first. */
  sources: z.array(z.object({ source: z.string(), count: z.number(), median: z.number() })),
});
export type VitalSummary = z.infer<typeof vitalSummarySchema>;

const overnightValueSchema = z.object({ value: z.number(), source: z.string(), type: vitalTypeSchema });
export type OvernightValue = z.infer<typeof overnightValueSchema>;

const overnightSchema = z.object({
  hr: overnightValueSchema.optional(),
  hrv: overnightValueSchema.optional(),
  spo2: overnightValueSchema.optional(),
});
export type Overnight = z.infer<typeof overnightSchema>;

export const vitalsDaySchema = z.object({
  date: localDateSchema,
  /** Medians over the night that ended on the date. */
  overnight: overnightSchema,
  vitals: z.partialRecord(vitalTypeSchema, vitalSummarySchema),
});
export type VitalsDay = z.infer<typeof vitalsDaySchema>;

/** One date, from whichever of its two summaries the reader may see. */
export type Day = ActivityDay & Partial<VitalsDay>;
