import { z } from 'zod';
import { recordIdSchema } from '../records';
import { clockTimeSchema, instantSchema, localDateSchema } from '../time';

export const MAX_EARLY_WINDOW_MIN = 120;
export const MAX_TIMES_A_DAY = 24;

const intervalDaysSchema = z
  .int('doses.errors.interval')
  .min(2, 'doses.errors.interval')
  .max(366, 'doses.errors.interval');

export const frequencySchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('daily') }),
    z.object({
      type: z.literal('weekdays'),
      /** 1 for Monday to 7 for Sunday. */
      days: z.array(z.int().min(1).max(7)).min(1, 'doses.errors.weekdays').max(7),
    }),
    z.object({
      type: z.literal('interval'),
      /** Counted from `startDate`, whatever was missed since. */
      days: intervalDaysSchema,
    }),
    z.object({ type: z.literal('asNeeded') }),
  ],
  'doses.errors.frequency',
);
export type Frequency = z.infer<typeof frequencySchema>;

/** What a quantity and the supply are counted in. */
export const unitSchema = z.enum(['tablet', 'capsule', 'ml', 'drop', 'puff', 'unit', 'patch', 'dose']);
export type Unit = z.infer<typeof unitSchema>;

export const quantitySchema = z
  .number('doses.errors.quantity')
  .positive('doses.errors.quantity')
  .max(1000, 'doses.errors.quantity');
export const amountSchema = z
  .number('doses.errors.amount')
  .min(0, 'doses.errors.amount')
  .max(100_000, 'doses.errors.amount');

const timesSchema = z
  .array(clockTimeSchema)
  .max(MAX_TIMES_A_DAY, 'doses.errors.tooManyTimes')
  .refine((times) => new Set(times).size === times.length, 'doses.errors.repeatedTime');

const strengthSchema = z.string('errors.required').trim().min(1, 'errors.required').max(60, 'errors.tooLong');

/** Both dates are included. With no end, it lasts until the owner resumes. */
export const pauseSchema = z
  .object({ from: localDateSchema, to: localDateSchema.nullable() })
  .refine(({ from, to }) => !to || to >= from, { path: ['to'], message: 'doses.errors.endBeforeStart' });

/** How a medicine is taken: everything that an edit must not change in the past. */
export const regimenSchema = z.object({
  /** The strength, as on the label. */
  dose: strengthSchema,
  quantity: quantitySchema,
  instructions: z.string().trim().max(200, 'errors.tooLong').nullish(),
  frequency: frequencySchema,
  times: timesSchema,
  earlyWindowMin: z
    .int('doses.errors.window')
    .min(0, 'doses.errors.window')
    .max(MAX_EARLY_WINDOW_MIN, 'doses.errors.window'),
  startDate: localDateSchema,
  endDate: localDateSchema.nullish(),
  pause: pauseSchema.nullish(),
  stopped: z.boolean().optional(),
});
export type Regimen = z.infer<typeof regimenSchema>;

/** A medicine with the regimen and supply that it was added with. Later regimens are `MedicationChange`s. */
export const medicationSchema = regimenSchema
  .extend({
    name: z.string('errors.required').trim().min(1, 'errors.required').max(120, 'errors.tooLong'),
    labelId: z.string().max(60).nullish(),
    unit: unitSchema,
    /** Null when the supply is not counted. */
    supply: amountSchema.nullable(),
    refillAt: amountSchema,
    addedAt: instantSchema,
  })
  .refine(({ frequency, times }) => frequency.type === 'asNeeded' || times.length > 0, {
    path: ['times'],
    message: 'doses.errors.noTimes',
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: 'doses.errors.endBeforeStart',
  });
export type MedicationFields = z.infer<typeof medicationSchema>;

/** Holds only what changed, so that edits made apart on two devices both survive. */
export const medicationChangeSchema = z.object({
  medicationId: recordIdSchema,
  at: instantSchema,
  /** The first day that it governs. Null means at once. */
  from: localDateSchema.nullable(),
  set: regimenSchema.extend({ times: timesSchema.min(1, 'doses.errors.noTimes') }).partial(),
});
export type MedicationChange = z.infer<typeof medicationChangeSchema>;

const aboutDose = z.object({
  medicationId: recordIdSchema,
  date: localDateSchema,
  /** The time first planned for the dose on that date. Null for a dose taken as needed. */
  slot: clockTimeSchema.nullable(),
  /** When the dose was taken, or else when the event was logged. */
  at: instantSchema,
});
const eventIds = z.array(recordIdSchema).min(1).max(50);

export const doseEventSchema = z.discriminatedUnion('action', [
  aboutDose.extend({ action: z.literal('taken'), dose: strengthSchema, quantity: quantitySchema }),
  aboutDose.extend({ action: z.literal('skipped') }),
  aboutDose.extend({ action: z.literal('undo'), about: eventIds }),
  /** Says whether several reports of Taken were one dose or separate ones. */
  aboutDose.extend({ action: z.literal('answer'), about: eventIds, separate: z.boolean() }),
]);
export type DoseEvent = z.infer<typeof doseEventSchema>;

export const stockChangeSchema = z.object({
  medicationId: recordIdSchema,
  /** A refill adds to the supply; a recount replaces it. */
  action: z.enum(['refill', 'recount']),
  amount: amountSchema,
  at: instantSchema,
});
export type StockChange = z.infer<typeof stockChangeSchema>;

/** The supply just before `asOf`, kept under the medicine's id, so that nobody needs older history to count it. */
export const supplyBalanceSchema = z.object({
  asOf: instantSchema,
  left: z.number().nullable(),
  needsRecount: z.boolean(),
});
export type SupplyBalance = z.infer<typeof supplyBalanceSchema>;

/** The alerts that the server has raised about medicines and not yet taken back. */
export const openDoseAlertsSchema = z.object({
  missed: z.array(z.object({ alertId: z.string(), scheduledAt: instantSchema })),
  low: z.array(z.object({ alertId: z.string(), medicationId: recordIdSchema })),
});
export type OpenDoseAlerts = z.infer<typeof openDoseAlertsSchema>;
