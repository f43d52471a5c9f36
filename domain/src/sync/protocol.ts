import { z } from 'zod';
import type { AlertEvent } from '../alerts/events';
import { accountSchema } from '../people/account';
import { operationSchema, storedRecordSchema } from '../records';
import { memberSchema, teamSchema } from '../teams';
import { SECOND } from '../time';

export const MAX_OPERATIONS = 100;

/** Every refusal by the API has this shape, which tells it apart from a proxy's. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** For `invalid`: a translation key by field path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const syncRequestSchema = z.object({
  operations: z.array(operationSchema).max(MAX_OPERATIONS).default([]),
  /** By owner id, as last returned. */
  cursors: z.record(z.string().max(36), z.string().max(100)).default({}),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const feedSchema = z.object({
  ownerId: z.string(),
  records: z.array(storedRecordSchema),
  cursor: z.string(),
  /** The device must drop its copy of this owner first, as after a change of permissions. */
  reset: z.boolean(),
  more: z.boolean(),
});
export type Feed = z.infer<typeof feedSchema>;

/** The people around one account. */
export const circleSchema = z.object({
  account: accountSchema,
  members: z.array(memberSchema),
  teams: z.array(teamSchema),
});
export type Circle = z.infer<typeof circleSchema>;

export const syncReplySchema = circleSchema.extend({
  now: z.number(),
  /** One for each operation that was settled. The rest stay queued. */
  results: z.array(z.object({ id: z.string(), refusal: refusalSchema.optional() })),
  /** One for each owner whom the caller may still see. */
  feeds: z.array(feedSchema),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const SOCKET_PING_INTERVAL = 25 * SECOND;

/** What `/ws` carries, once the client has sent `{ token }`. `ready` also means that events may have been missed. */
export type ServerEvent = { type: 'ready' | 'ping' | 'membershipChanged' | 'changed' } | AlertEvent;
