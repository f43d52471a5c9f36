import { z } from 'zod';

export const permissionsSchema = z.strictObject({
  viewMeds: z.boolean(),
  viewMeals: z.boolean(),
  viewVitals: z.boolean(),
  viewAppointments: z.boolean(),
  viewActivity: z.boolean(),
  logCare: z.boolean(),
  receiveAlerts: z.boolean(),
});
export type Permissions = z.infer<typeof permissionsSchema>;
export type Permission = keyof Permissions;

export const PERMISSIONS: Permission[] = permissionsSchema.keyof().options;

/** Exactly the named permissions, with every other off. */
export const only = (...granted: Permission[]): Permissions =>
  Object.fromEntries(PERMISSIONS.map((name) => [name, granted.includes(name)])) as Permissions;
