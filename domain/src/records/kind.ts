import type { z } from 'zod';
import type { Requirement } from '../access';
import type { Purpose } from '../consent/purposes';
import { DAY, type Instant } from '../time';

/** How far back a device keeps dated records. Older ones are fetched when a screen asks. */
export const LOCAL_HISTORY = 100 * DAY;

/** One row of the table from which routes, sync, the gate and export are all made. */
export type RecordKind<Schema extends z.ZodType = z.ZodType> = {
  /** `GET` and `POST /<route>`. */
  route: string;
  /** The rules for the whole record, shared by forms and the server. Messages are translation keys. */
  schema: Schema;
  /** The consent without which nothing of this kind is written, or shown to members. */
  purpose: Purpose | 'account';
  read: Requirement;
  /** Members may change only the records that they logged themselves. */
  write: Requirement;
  /** Where a dated record falls in time. Undated kinds are always on the device. */
  datedAt?(fields: z.output<Schema>): Instant;
  /** Fields that hold the id of another record, which must be the same owner's, by that record's kind. */
  references?: Record<string, string>;
  /** A report is never edited or removed, only answered by a later one. */
  appendOnly?: boolean;
  /** Whether open apps hear of a change at once, instead of at their next sync. */
  live?: boolean;
  /** Bulk data stays on the server and is fetched by range. */
  serverOnly?: boolean;
};

export const defineKind = <Schema extends z.ZodType>(kind: RecordKind<Schema>): RecordKind<Schema> => kind;
