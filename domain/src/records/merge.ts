import { z } from 'zod';
import type { Instant } from '../time';
import { compareStamps, stampSchema, type Stamp } from './stamp';

export const recordIdSchema = z.string().regex(/^[\w:.-]{1,100}$/);

/** One write, made on a device and safe to send any number of times. */
export const operationSchema = z.strictObject({
  id: z.uuid(),
  ownerId: z.uuid(),
  kind: z.string().max(40),
  recordId: recordIdSchema,
  /** Only the fields that changed. A field is cleared with `null`. */
  fields: z.record(z.string().max(40), z.unknown()),
  removed: z.boolean().optional(),
  stamp: stampSchema,
});
export type Operation = z.infer<typeof operationSchema>;

/** A record as screens and rules see it: its fields beside who logged it. */
export type Logged<Fields> = Fields & {
  id: string;
  ownerId: string;
  /** Null when the server wrote it. */
  loggedBy: string | null;
  /** When the server first received it; on a device, until then, when it was made. */
  receivedAt: Instant;
  /** True on a device while a change to it waits in the queue. */
  pending?: boolean;
};

/** What merges: the fields, the removal mark, and the stamp of the write that set each. */
export const mergeStateSchema = z.object({
  fields: z.record(z.string(), z.unknown()),
  removed: z.boolean(),
  stamps: z.record(z.string(), stampSchema),
});
export type MergeState = z.infer<typeof mergeStateSchema>;

export const storedRecordSchema = mergeStateSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  kind: z.string(),
  loggedBy: z.string().nullable(),
  receivedAt: z.number(),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export const EMPTY_STATE: MergeState = { fields: {}, removed: false, stamps: {} };

const REMOVED = '$removed';

/** Equal stamps fall back on the values, so that every copy picks the same winner. */
function wins(stamp: Stamp, value: unknown, heldStamp: Stamp | undefined, held: unknown): boolean {
  if (!heldStamp) return true;
  const order = compareStamps(stamp, heldStamp);
  return order === 0 ? JSON.stringify(value) > JSON.stringify(held) : order > 0;
}

/** Last write wins, field by field. The order and repetition of changes never affect the result. */
export function merge(state: MergeState, change: Pick<Operation, 'fields' | 'removed' | 'stamp'>): MergeState {
  const next = { fields: { ...state.fields }, removed: state.removed, stamps: { ...state.stamps } };
  for (const [name, value] of Object.entries(change.fields)) {
    if (value === undefined || !wins(change.stamp, value, state.stamps[name], state.fields[name])) continue;
    next.fields[name] = value;
    next.stamps[name] = change.stamp;
  }
  if (change.removed !== undefined && wins(change.stamp, change.removed, state.stamps[REMOVED], state.removed)) {
    next.removed = change.removed;
    next.stamps[REMOVED] = change.stamp;
  }
  return next;
}

export const flatten = <Fields>({ fields, id, ownerId, loggedBy, receivedAt }: StoredRecord): Logged<Fields> => ({
  ...(fields as Fields),
  id,
  ownerId,
  loggedBy,
  receivedAt,
});
