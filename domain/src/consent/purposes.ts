import { z } from 'zod';

/** What a person can agree to. Each is off until granted. Sharing is granted per member, on the membership. */
export const purposeSchema = z.enum([
  'healthData',
  'healthStore',
  'watch',
  'location',
  'mealPhotos',
  'insights',
  'recordImport',
  'crashReports',
]);
export type Purpose = z.infer<typeof purposeSchema>;
