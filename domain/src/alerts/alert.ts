import { z } from 'zod';
import { instantSchema, type Instant } from '../time';

export type AlertKind = 'sos' | 'fall' | 'gait' | 'missedDose' | 'lowSupply' | 'watchFault';

export const alertLocationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** In metres. */
  accuracy: z.number().nullable(),
  at: z.number(),
});
export type AlertLocation = z.infer<typeof alertLocationSchema>;

/** A location that cannot be read is dropped: it must never cost the SOS. */
export const sosSchema = z.object({
  id: z.uuid(),
  at: instantSchema,
  location: alertLocationSchema.nullable().catch(null),
  isTest: z.boolean().default(false),
  cancelled: z.boolean().default(false),
});
export type Sos = z.input<typeof sosSchema>;

export type AlertRecipient = { userId: string; name: string; reached: boolean; acknowledgedAt: Instant | null };

/** An alert as one reader sees it. */
export type Alert = {
  id: string;
  ownerId: string;
  ownerName: string;
  kind: AlertKind;
  at: Instant;
  receivedAt: Instant;
  state: 'sent' | 'acknowledged' | 'cancelled';
  isTest: boolean;
  resolved: boolean;
  location: AlertLocation | null;
  /** The user id of the first member to acknowledge. */
  ackBy: string | null;
  text: string;
  recipients: AlertRecipient[];
};

export const isEmergency = (kind: AlertKind): boolean => kind === 'sos' || kind === 'fall';
