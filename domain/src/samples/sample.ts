import { z } from 'zod';
import type { Permission } from '../access';
import { DAY, instantSchema } from '../time';

export const sampleTypeSchema = z.enum(
  [
    'hr',
    'restingHr',
    'hrv',
    'spo2',
    'glucose',
    'weight',
    'bodyFat',
    'bp',
    'steps',
    'sleepStage',
    'cpapAhi',
    'cpapEvent',
    'ecg',
    'vo2',
    'walkingSpeed',
    'walkingSteadiness',
  ],
  'samples.errors.type',
);
export type SampleType = z.infer<typeof sampleTypeSchema>;
export const SAMPLE_TYPES: SampleType[] = sampleTypeSchema.options;

/** What a member needs in order to see samples of a type. */
export const permissionFor = (type: SampleType): Permission =>
  type === 'steps' || type === 'sleepStage' ? 'viewActivity' : 'viewVitals';

/** The values of a `sleepStage` sample. */
export const STAGE = { inBed: 0, asleep: 1, awake: 2, light: 3, deep: 4, rem: 5 } as const;
export type StageName = keyof typeof STAGE;

/** The source of readings that a person typed in. */
export const MANUAL_SOURCE = 'manual';

export const LONGEST_SAMPLE = 2 * DAY;

const amountSchema = z.number('samples.errors.value').min(0, 'samples.errors.value').max(1e6, 'samples.errors.value');

const ecgSchema = z.object({
  /** The device's own verdict: a name from `ECG_CLASSES`, or its words when we do not know them. */
  classification: z.string().max(200),
  rateHz: z.number().positive(),
  microvolts: z.array(z.number()).max(200_000),
});
export type Ecg = z.infer<typeof ecgSchema>;

export const ECG_CLASSES = [
  'sinusRhythm',
  'atrialFibrillation',
  'inconclusiveLowHeartRate',
  'inconclusiveHighHeartRate',
  'inconclusivePoorReading',
  'inconclusiveOther',
] as const;

const fieldsSchema = z.object({
  type: sampleTypeSchema,
  /** In the type's unit: see `UNIT_OF`. An ECG's is its mean heart rate, or 0 when unknown. */
  value: amountSchema,
  /** Diastolic pressure for `bp`; minutes used for `cpapAhi`. */
  value2: amountSchema.optional(),
  at: instantSchema,
  endAt: instantSchema.optional(),
  /** The device or app that measured it. Baselines are kept per source. */
  source: z.string('samples.errors.source').min(1, 'samples.errors.source').max(100, 'samples.errors.source'),
  /** The source's own id, by which it can later replace or delete the sample. */
  sourceId: z.string().min(1).max(100).optional(),
  /** Minutes east of UTC where it was measured, so that a night abroad is dated by local waking. */
  offsetMin: z.int().min(-840).max(840).optional(),
  /** The true value lies at or beyond the sensor's limit, which `value` holds. */
  limit: z.enum(['low', 'high']).optional(),
  /** The file import that brought it, which can be undone as a whole. */
  importId: z.string().min(1).max(100).optional(),
  ecg: ecgSchema.optional(),
});
export type Sample = z.infer<typeof fieldsSchema>;

function checkSample({ type, value, value2, at, endAt }: Sample, context: z.RefinementCtx): void {
  const refuse = (field: keyof Sample, problem: string): void =>
    context.addIssue({ code: 'custom', path: [field], message: `samples.errors.${problem}` });
  if (endAt !== undefined && endAt < at) refuse('endAt', 'endsBeforeStart');
  if (endAt !== undefined && endAt - at > LONGEST_SAMPLE) refuse('endAt', 'tooLong');
  if (type === 'bp' && value2 === undefined) refuse('value2', 'diastolic');
  if (type === 'sleepStage' && endAt === undefined) refuse('endAt', 'sleepEnd');
  if (type === 'sleepStage' && !(Number.isInteger(value) && value <= STAGE.rem)) refuse('value', 'stage');
}

/** A sample in memory and in storage, with instants in milliseconds. */
export const sampleSchema = fieldsSchema.superRefine(checkSample);

// Databases and Python write a space for the T, and leave the colon out of the offset or the seconds off the time.
const toStrictIso = (text: string): string =>
  text
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

const isoInstantSchema = z
  .string('samples.errors.instant')
  .transform(toStrictIso)
  .pipe(z.iso.datetime({ offset: true, error: 'samples.errors.instant' }))
  .transform((text) => Date.parse(text))
  .pipe(instantSchema);

/** Reads a sample as files, the watch and the batch route write it, with ISO instants. */
export const sampleJsonSchema = fieldsSchema
  .extend({
    at: isoInstantSchema,
    // Many JSON writers put null where a field does not apply.
    endAt: isoInstantSchema.nullish().transform((at) => at ?? undefined),
    value2: amountSchema.nullish().transform((value) => value ?? undefined),
  })
  .superRefine(checkSample);
export type SampleJson = Omit<Sample, 'at' | 'endAt'> & { at: string; endAt?: string };

export const toSampleJson = ({ at, endAt, ...rest }: Sample): SampleJson => ({
  ...rest,
  at: new Date(at).toISOString(),
  ...(endAt !== undefined && { endAt: new Date(endAt).toISOString() }),
});
