import { z } from 'zod';
import { defineKind } from '../records';
import { addDays, clockTimeSchema, instantOf, localDateOf, type Instant, type Zone } from '../time';
import { briefingSchema } from './facts';

/** Each owner has one record of briefing settings, under this id. */
export const BRIEFING_SETTINGS_ID = 'mine';

const settingsSchema = z.object({ time: clockTimeSchema.optional(), notify: z.boolean().optional() });
export type BriefingSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_BRIEFING_TIME = '07:30';

/** The next time after `now` at which the briefing is due, on the owner's clock. */
export function nextBriefingAt(settings: BriefingSettings | undefined, zone: Zone, now: Instant): Instant {
  const time = settings?.time ?? DEFAULT_BRIEFING_TIME;
  const today = localDateOf(zone, now);
  const at = instantOf(zone, today, time);
  return at > now ? at : instantOf(zone, addDays(today, 1), time);
}

export const briefingKinds = {
  /** The owner's history, under the date as id. A member's briefing is built for them when they ask. */
  briefing: defineKind({
    route: 'briefings',
    schema: briefingSchema.extend({ text: z.string() }),
    purpose: 'insights',
    read: 'owner',
    write: 'server',
    datedAt: ({ date }) => Date.parse(date),
  }),
  briefingSettings: defineKind({
    route: 'briefing-settings',
    schema: settingsSchema,
    purpose: 'account',
    read: 'owner',
    write: 'owner',
  }),
};
