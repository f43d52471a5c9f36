import { z } from 'zod';
import { DAY, instantSchema, MINUTE, type Instant } from '../time';
import { platformSchema, type Heartbeat } from './protocol';

/** Three missed heartbeats of the slowest watch. */
export const SILENT_AFTER = 50 * MINUTE;
/** A heartbeat that changes nothing is saved only this often, so "last heard" may be this much too old. */
const SAVE_EVERY = 14 * MINUTE;
export const LOW_BATTERY = 15;

/** What a watch is doing, best first. */
const watchStateSchema = z.enum(['covered', 'permission', 'offWrist', 'charging', 'battery', 'silent', 'noWatch']);
export type WatchState = z.infer<typeof watchStateSchema>;

const watchSchema = z.object({
  id: z.string(),
  name: z.string(),
  platform: platformSchema,
  pairedAt: instantSchema,
  /** Absent until its first heartbeat. */
  heard: z
    .object({ at: instantSchema, state: watchStateSchema, battery: z.number().optional(), locating: z.boolean() })
    .optional(),
});
export type Watch = z.infer<typeof watchSchema>;

const stretchSchema = z.object({ from: instantSchema, to: instantSchema, state: watchStateSchema });
export type Stretch = z.infer<typeof stretchSchema>;

export const coverageSchema = z.object({
  watches: z.array(watchSchema),
  /** The day up to the last change. What came after follows from the watches. */
  past: z.array(stretchSchema),
  /** The last sign of cover, or of the pause that stands in for it. Faults are timed from here. */
  coveredAt: instantSchema,
  pausedUntil: instantSchema.nullish(),
  /** The episode without cover, once someone has been told of it. */
  fault: z
    .object({ told: z.enum(['wearer', 'team']), alertId: z.string().optional(), backAt: instantSchema.optional() })
    .nullish(),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const newCoverage = (now: Instant): Coverage => ({ watches: [], past: [], coveredAt: now });

function stateOfHeartbeat({ charging, worn, permissions }: Heartbeat): WatchState {
  if (charging) return 'charging';
  if (worn === false) return 'offWrist';
  return permissions.falls ? 'covered' : 'permission';
}

export function stateOfWatch({ heard }: Watch, at: Instant): WatchState {
  if (!heard) return 'silent';
  if (at < heard.at + SILENT_AFTER) return heard.state;
  return heard.state !== 'charging' && (heard.battery ?? 100) <= LOW_BATTERY ? 'battery' : 'silent';
}

/** The watch that speaks for the person. A simulator never hides the failure of a real watch. */
export function leadingWatch({ watches }: Coverage, at: Instant): Watch | undefined {
  const real = watches.filter(({ platform }) => platform !== 'simulator');
  const rank = (watch: Watch): number => watchStateSchema.options.indexOf(stateOfWatch(watch, at));
  return [...(real.length > 0 ? real : watches)].sort(
    (a, b) => rank(a) - rank(b) || (b.heard?.at ?? 0) - (a.heard?.at ?? 0),
  )[0];
}

export function stateAt(coverage: Coverage, at: Instant): WatchState {
  const watch = leadingWatch(coverage, at);
  return watch ? stateOfWatch(watch, at) : 'noWatch';
}

/** The 24 hours up to `now`, as unbroken stretches of one state. */
export function lastDay(coverage: Coverage, now: Instant): Stretch[] {
  const start = now - DAY;
  const known = coverage.past.at(-1)?.to ?? start;
  const silences = coverage.watches.map(({ heard }) => (heard?.at ?? 0) + SILENT_AFTER);
  const edges = [known, ...silences.filter((at) => at > known && at < now).sort((a, b) => a - b), now];
  const since = edges
    .slice(1)
    .map((to, index) => ({ from: edges[index]!, to, state: stateAt(coverage, edges[index]!) }));

  const stretches: Stretch[] = [];
  for (const stretch of [...coverage.past, ...since]) {
    const [from, to] = [Math.max(stretch.from, start), Math.min(stretch.to, now)];
    if (to <= from) continue;
    const last = stretches.at(-1);
    if (last?.state === stretch.state) last.to = to;
    else stretches.push({ from, to, state: stretch.state });
  }
  return stretches;
}

export const timeCovered = (stretches: readonly Stretch[]): number =>
  stretches.reduce((total, { from, to, state }) => total + (state === 'covered' ? to - from : 0), 0);

const withWatches = (coverage: Coverage, watches: Watch[], now: Instant): Coverage => ({
  ...coverage,
  watches,
  past: lastDay(coverage, now),
});

export const withWatch = (coverage: Coverage, watch: Watch): Coverage => ({
  ...withWatches(coverage, [...coverage.watches, watch], watch.pairedAt),
  coveredAt: watch.pairedAt,
});

export const withoutWatch = (coverage: Coverage, watchId: string, now: Instant): Coverage =>
  withWatches(
    coverage,
    coverage.watches.filter(({ id }) => id !== watchId),
    now,
  );

/** Returns the same object when the heartbeat is not worth saving: stale, resent, or the same news too soon. */
export function withHeartbeat(coverage: Coverage, watchId: string, heartbeat: Heartbeat, now: Instant): Coverage {
  const { at, battery, permissions } = heartbeat;
  const heard = { at, state: stateOfHeartbeat(heartbeat), battery, locating: permissions.location };
  const last = coverage.watches.find(({ id }) => id === watchId)?.heard;
  if (last) {
    const isLow = (level = 100): boolean => level <= LOW_BATTERY;
    const same =
      last.state === heard.state && last.locating === heard.locating && isLow(last.battery) === isLow(battery);
    if (at < last.at + (same ? SAVE_EVERY : 0)) return coverage;
  }
  const watches = coverage.watches.map((watch) => (watch.id === watchId ? { ...watch, heard } : watch));
  const next = withWatches(coverage, watches, now);
  const leader = leadingWatch(next, now)?.heard;
  return leader?.state === 'covered' ? { ...next, coveredAt: Math.max(next.coveredAt, leader.at) } : next;
}

export const isPaused = ({ pausedUntil }: Coverage, now: Instant): boolean => (pausedUntil ?? 0) > now;

export type Cover = { state: WatchState | 'noRecipient'; watch?: Watch };

/** Covered takes both a live watch and someone whom an alert would reach. */
export function coverAt(coverage: Coverage | undefined, now: Instant, hasRecipient: boolean): Cover {
  if (!coverage) return { state: 'noWatch' };
  const state = stateAt(coverage, now);
  return { state: state === 'covered' && !hasRecipient ? 'noRecipient' : state, watch: leadingWatch(coverage, now) };
}
