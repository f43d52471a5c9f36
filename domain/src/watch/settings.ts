import { z } from 'zod';
import { clockTimeSchema, DAY, HOUR, MINUTE } from '../time';

export const LONGEST_PAUSE = 14 * DAY;
const LONGEST_SLEEP = 14 * HOUR;

const sinceMidnight = (time: string): number => Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;

/** With no waking hours left, a dead watch would never be reported. */
export const sleepHoursSchema = z
  .object({ from: clockTimeSchema, until: clockTimeSchema })
  .refine(({ from, until }) => (sinceMidnight(until) - sinceMidnight(from) + DAY) % DAY <= LONGEST_SLEEP, {
    path: ['until'],
    error: 'watch.errors.sleepTooLong',
  });
export type SleepHours = z.infer<typeof sleepHoursSchema>;

export const USUAL_SLEEP: SleepHours = { from: '22:00', until: '08:00' };

export const watchSettingsSchema = z.object({
  sleep: sleepHoursSchema.optional(),
  /** Whether a change in walking also goes to the team. */
  shareGait: z.boolean().optional(),
});
export type WatchSettings = z.infer<typeof watchSettingsSchema>;
