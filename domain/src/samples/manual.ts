import { z } from 'zod';
import { clockTimeSchema, instantOf, instantSchema, localDateSchema, MINUTE, type Instant, type Zone } from '../time';
import { isReading } from './plausible';
import { MANUAL_SOURCE, type Sample } from './sample';
import { toKeptUnit, UNIT_CHOICES } from './units';

export const manualTypeSchema = z.enum(['bp', 'glucose', 'weight', 'hr', 'spo2', 'bodyFat']);
export type ManualType = z.infer<typeof manualTypeSchema>;

const LOWEST_DIASTOLIC = 20;
/** Typed under this, a glucose is a mmol/L figure with the wrong unit chosen. */
const LOWEST_GLUCOSE = 20;

/** A reading that the owner typed in. It is a record, so it is kept offline and queued like any other. */
export const manualReadingSchema = z
  .object({
    type: manualTypeSchema,
    value: z.number('errors.number'),
    value2: z.number('errors.number').optional(),
    at: instantSchema,
  })
  .refine((reading) => isReading(reading) && (reading.type !== 'glucose' || reading.value >= LOWEST_GLUCOSE), {
    path: ['value'],
    message: 'samples.errors.implausible',
  })
  .refine(({ type, value, value2 = 0 }) => type !== 'bp' || (value2 >= LOWEST_DIASTOLIC && value2 < value), {
    path: ['value2'],
    message: 'samples.errors.diastolic',
  });
export type ManualReading = z.infer<typeof manualReadingSchema>;

const typedSchema = z.object({
  type: manualTypeSchema,
  value: z.number('errors.number'),
  // Left as it is typed, since the field is hidden again when another type is chosen.
  value2: z.union([z.number(), z.nan()]).optional(),
  weightUnit: z.enum(UNIT_CHOICES.weight),
  glucoseUnit: z.enum(UNIT_CHOICES.glucose),
  date: localDateSchema,
  time: z.string('errors.time').pipe(clockTimeSchema),
});

/** Turns the form, in the person's units and on their clock, into a reading. */
export const typedReadingSchema = (zone: Zone, now: Instant): z.ZodType<ManualReading, z.input<typeof typedSchema>> =>
  typedSchema
    .transform(({ type, value, value2, weightUnit, glucoseUnit, date, time }): ManualReading => {
      const unit = type === 'weight' ? weightUnit : type === 'glucose' ? glucoseUnit : undefined;
      const at = instantOf(zone, date, time);
      return { type, value: unit ? toKeptUnit(value, unit) : value, at, ...(type === 'bp' && { value2 }) };
    })
    .refine(({ at }) => at <= now + 5 * MINUTE, { path: ['time'], message: 'samples.errors.future' })
    .pipe(manualReadingSchema);

export const manualSampleOf = ({ id, type, value, value2, at }: ManualReading & { id: string }): Sample => ({
  type,
  value,
  value2,
  at,
  source: MANUAL_SOURCE,
  sourceId: id,
});
