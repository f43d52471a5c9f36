import { z } from 'zod';
import { defineKind } from '../records';
import { instantSchema } from '../time';

/** Each person has one preferences record, under this id. */
export const PREFERENCES_ID = 'mine';

const preferencesSchema = z.object({
  mode: z.enum(['wellness', 'care']).optional(),
  biometricOn: z.boolean().optional(),
  weightUnit: z.enum(['kg', 'lb']).optional(),
  glucoseUnit: z.enum(['mg/dL', 'mmol/L']).optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const careNoteSchema = z.object({
  text: z.string().trim().min(1, 'errors.required').max(2000, 'errors.tooLong'),
  at: instantSchema,
});

export const peopleKinds = {
  preferences: defineKind({
    route: 'preferences',
    schema: preferencesSchema,
    purpose: 'account',
    read: 'owner',
    write: 'owner',
  }),
  careNote: defineKind({
    route: 'care-notes',
    schema: careNoteSchema,
    purpose: 'healthData',
    read: ['logCare'],
    write: ['logCare'],
    datedAt: ({ at }) => at,
    live: true,
  }),
};
