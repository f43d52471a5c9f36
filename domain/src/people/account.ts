import { z } from 'zod';
import { purposeSchema } from '../consent/purposes';
import { zoneSchema } from '../time';

export const personNameSchema = z.string().trim().min(1, 'errors.required').max(80, 'errors.tooLong');

/** What a device needs to show one owner's records. */
export const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  zone: zoneSchema,
  /** Names for `loggedBy`. Someone who has deleted their account is absent. */
  carers: z.record(z.string(), z.string()),
});
export type Person = z.infer<typeof personSchema>;

export const accountSchema = personSchema.extend({
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  phone: z.string().nullable(),
  phoneVerified: z.boolean(),
  purposes: z.array(purposeSchema),
  createdAt: z.number(),
});
export type Account = z.infer<typeof accountSchema>;
