import { z } from 'zod';
import { defineKind } from '../records';
import { instantSchema, type Instant } from '../time';

const FOUR_WEEKS_MIN = 28 * 24 * 60;
const shortText = z.string().trim().max(200, 'errors.tooLong');

export const appointmentSchema = z.object({
  title: shortText.min(1, 'errors.required'),
  provider: shortText.default(''),
  startsAt: instantSchema,
  location: shortText.default(''),
  /** Minutes before the start. */
  reminderMin: z.array(z.int().min(0).max(FOUR_WEEKS_MIN)).max(10).default([]),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const ENTRY_KINDS = ['condition', 'lab', 'medication', 'encounter', 'immunization'] as const;

/** `2015`, `2015-03` or `2015-03-21`: as precise as the provider's record, and no more. */
export const partialDateSchema = z.union([z.iso.date(), z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)]);

export const recordEntrySchema = z.object({
  kind: z.enum(ENTRY_KINDS),
  title: z.string().min(1),
  /** Null where the provider gives none. */
  date: partialDateSchema.nullable(),
  /** A lab's result or a medicine's directions. */
  detail: z.string().optional(),
  /** The provider's own `Type/id`, by which a second import adds nothing. */
  sourceId: z.string(),
  raw: z.record(z.string(), z.unknown()),
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

/** Where an entry sorts: at the start of its year, month or day in UTC. Undated entries sort at the epoch. */
export const entryInstant = ({ date }: Pick<RecordEntry, 'date'>): Instant => (date ? Date.parse(date) : 0);

export const timelineKinds = {
  appointment: defineKind({
    route: 'appointments',
    schema: appointmentSchema,
    purpose: 'healthData',
    read: ['viewAppointments'],
    write: 'owner',
    datedAt: ({ startsAt }) => startsAt,
    live: true,
  }),
  recordEntry: defineKind({
    route: 'records',
    schema: recordEntrySchema,
    purpose: 'recordImport',
    read: 'owner',
    write: 'server',
    datedAt: entryInstant,
    serverOnly: true,
  }),
};
