import { z } from 'zod';
import { IMPACT_GATE } from '../falls/gate';
import { sampleJsonSchema } from '../samples';
import { instantSchema } from '../time';

export const PAIRING_CODE_DIGITS = 8;
export const MOST_REPORTS = 50;
const MOST_SAMPLES = 500;
const MOST_READINGS = 1300;

const isoSchema = z.iso.datetime({ offset: true });
const timeSchema = isoSchema.transform((text) => Date.parse(text)).pipe(instantSchema);
/** Swift writes a UUID in capitals and Kotlin in small letters. */
const idSchema = z.guid().transform((id) => id.toLowerCase());

export const platformSchema = z.enum(['watchos', 'wearos', 'simulator', 'other']);

export const pairRequestSchema = z.object({
  code: z
    .string()
    .max(40)
    .transform((typed) => typed.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${PAIRING_CODE_DIGITS}}$`), 'watch.errors.code')),
  platform: platformSchema,
  name: z.string().trim().min(1).max(60),
});
export type PairRequest = z.infer<typeof pairRequestSchema>;

export const fixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).optional(),
  at: instantSchema,
});
export type Fix = z.infer<typeof fixSchema>;

const wireFixSchema = fixSchema.extend({ at: timeSchema });
/** A call for help is never refused for the sake of its location. */
const location = wireFixSchema.optional().catch(undefined);

const axisSchema = z.number().min(-1000).max(1000);
const readingsSchema = z
  .array(
    z.tuple([
      z
        .number()
        .min(-IMPACT_GATE.before - 1)
        .max(IMPACT_GATE.after + 1),
      axisSchema,
      axisSchema,
      axisSchema,
    ]),
  )
  .min(3)
  .max(MOST_READINGS)
  .transform((readings) => readings.sort(([a], [b]) => a - b))
  .refine((readings) => readings[0]![0] <= 0 && readings.at(-1)![0] >= 0, 'Time the readings from the impact');

/** What the wearer told the watch's own fall prompt. `detected` means that there was no prompt. */
const resolutionSchema = z.enum(['detected', 'confirmed', 'unresponsive', 'dismissed', 'rejected']);
export type Resolution = z.infer<typeof resolutionSchema>;

const baseSchema = z.object({ id: idSchema, at: timeSchema });

export const reportSchema = z.discriminatedUnion('type', [
  baseSchema.extend({
    type: z.literal('heartbeat'),
    battery: z.number().min(0).max(100).optional(),
    charging: z.boolean(),
    worn: z.boolean().optional(),
    permissions: z.object({ falls: z.boolean(), location: z.boolean() }),
  }),
  baseSchema.extend({ type: z.literal('samples'), samples: z.array(sampleJsonSchema).max(MOST_SAMPLES) }),
  baseSchema.extend({ type: z.literal('impact'), readings: readingsSchema, location }),
  baseSchema.extend({ type: z.literal('fall'), resolution: resolutionSchema, location }),
  baseSchema.extend({ type: z.literal('ok'), incidentId: idSchema }),
  baseSchema.extend({ type: z.literal('help'), incidentId: idSchema, location }),
  baseSchema.extend({ type: z.literal('sos'), location }),
  baseSchema.extend({ type: z.literal('location'), location: wireFixSchema }),
]);
export type Report = z.output<typeof reportSchema>;
export type ReportJson = z.input<typeof reportSchema>;
export type Heartbeat = Extract<Report, { type: 'heartbeat' }>;

/** Reports are judged one by one, so that a faulty one never holds back an SOS beside it. */
export const reportsRequestSchema = z.object({
  sentAt: timeSchema,
  reports: z.array(z.looseObject({ id: z.string().max(100) })).max(MOST_REPORTS),
});

export const faceSchema = z.object({
  now: isoSchema,
  /** Seconds until the watch should next be in touch. */
  nextContactSec: z.number(),
  checkIn: z
    .object({ incidentId: z.string(), deadline: isoSchema, secondsLeft: z.number(), drill: z.boolean() })
    .nullable(),
  alert: z
    .object({
      incidentId: z.string(),
      kind: z.enum(['fall', 'sos']),
      state: z.enum(['sent', 'acknowledged', 'noContacts']),
      acknowledgedBy: z.string().nullable(),
      drill: z.boolean(),
    })
    .nullable(),
  glucose: z
    .object({ text: z.string(), unit: z.enum(['mg/dL', 'mmol/L']), at: isoSchema, ageSec: z.number() })
    .nullable(),
  hasContacts: z.boolean(),
  sendLocation: z.boolean(),
});
export type Face = z.infer<typeof faceSchema>;

export const pairReplySchema = z.object({ watchId: z.string(), token: z.string(), face: faceSchema });
export type PairReply = z.infer<typeof pairReplySchema>;

export const reportsReplySchema = z.object({
  results: z.array(
    z.object({ id: z.string(), status: z.enum(['accepted', 'refused']), reason: z.string().optional() }),
  ),
  face: faceSchema,
});
export type ReportsReply = z.infer<typeof reportsReplySchema>;

/** Moves a report from the watch's clock to the server's. Samples keep their times, by which a resend is known. */
export function onServerClock(report: Report, sentAt: number, now: number): Report {
  const shift = (at: number): number => Math.min(now, at + now - sentAt);
  const moved = { ...report, at: shift(report.at) };
  if ('location' in moved && moved.location) moved.location = { ...moved.location, at: shift(moved.location.at) };
  return moved;
}
