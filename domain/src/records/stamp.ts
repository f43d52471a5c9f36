import { z } from 'zod';
import { instantSchema, type Instant } from '../time';

/** A hybrid logical clock reading: the counter orders edits that the clock cannot tell apart. */
export const stampSchema = z.object({ at: instantSchema, count: z.int().min(0).max(1e9) });
export type Stamp = z.infer<typeof stampSchema>;

export const compareStamps = (a: Stamp, b: Stamp): number => a.at - b.at || a.count - b.count;

/** Later than every stamp seen, so an edit beats what it was made on even when the clock runs slow. */
export function nextStamp(now: Instant, seen: readonly Stamp[]): Stamp {
  return seen.reduce<Stamp>(
    (next, stamp) => (compareStamps(stamp, next) >= 0 ? { at: stamp.at, count: stamp.count + 1 } : next),
    { at: now, count: 0 },
  );
}

/** A device with a fast clock must not win every later conflict. */
export const clampStamp = (stamp: Stamp, receivedAt: Instant): Stamp =>
  stamp.at > receivedAt ? { at: receivedAt, count: stamp.count } : stamp;
