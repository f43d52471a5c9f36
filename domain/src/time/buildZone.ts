import { z } from 'zod';
import { DAY, MINUTE, type Instant } from './calendar';
import type { Zone } from './zone';

// No zone changes its offset and changes back within this span.
const PROBE_STEP = 14 * DAY;

function offsetReader(timeZone: string): (at: Instant) => number {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (at) => {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(format.format(at))!;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
}

/** An IANA zone name. Like `buildZone`, this needs a full `Intl`, so phones leave it to the server. */
export const zoneNameSchema = z
  .string()
  .max(64)
  .refine((name) => {
    try {
      return Boolean(offsetReader(name));
    } catch {
      return false;
    }
  }, 'errors.zone');

/** Tabulates an IANA zone from the start of one year to the start of another. */
export function buildZone(name: string, fromYear = 2015, toYear = 2045): Zone {
  const read = offsetReader(name);
  const start = Date.UTC(fromYear, 0);
  const offsets = [{ since: start, minutes: read(start) }];
  for (let probe = start + PROBE_STEP; probe < Date.UTC(toYear, 0); probe += PROBE_STEP) {
    const minutes = read(probe);
    if (minutes === offsets.at(-1)!.minutes) continue;
    let [early, late] = [probe - PROBE_STEP, probe];
    while (late - early > MINUTE) {
      const middle = early + Math.floor((late - early) / 2 / MINUTE) * MINUTE;
      if (read(middle) === minutes) late = middle;
      else early = middle;
    }
    offsets.push({ since: late, minutes });
  }
  return { name, offsets };
}
