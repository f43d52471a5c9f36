import { z } from 'zod';
import { instantSchema, MINUTE, SECOND, type Instant } from '../time';
import { fixSchema, type Fix, type Resolution } from './protocol';

export const CHECK_IN_LENGTH = 60 * SECOND;
/** Reports this close together describe one fall. */
const SAME_FALL = MINUTE;
/** A report that took longer than this to arrive is shown with its age. */
const LATE = 2 * MINUTE;

const stepSchema = z.object({
  what: z.enum(['asked', 'alsoReported', 'ok', 'help', 'unanswered', 'falseAlarm']),
  at: instantSchema,
});
export type IncidentStep = z.infer<typeof stepSchema>;

export const incidentSchema = z.object({
  kind: z.enum(['fall', 'sos']),
  origin: z.enum(['watch', 'simulator', 'drill']),
  /** When it happened, which may be long before it was reported. */
  at: instantSchema,
  reportedAt: instantSchema,
  /** Every report that it has absorbed, so that a resent one changes nothing. */
  reportIds: z.array(z.string()),
  state: z.enum(['checking', 'ok', 'alerted', 'falseAlarm']),
  steps: z.array(stepSchema),
  /** Held only during the check-in. After it, the alert has it or nobody needs it. */
  location: fixSchema.nullish(),
  /** Absent when there was nobody to tell. */
  alertId: z.string().optional(),
});
export type Incident = z.infer<typeof incidentSchema>;

export type Signal = { id: string; at: Instant; location?: Fix } & (
  { type: 'fall'; resolution: Resolution } | { type: 'sos' } | { type: 'ok' | 'help'; incidentId: string }
);

/** The phone's answer to a check-in. */
export const answerSchema = z.object({ id: z.uuid(), type: z.enum(['ok', 'help']), incidentId: z.guid() });
export type Answer = z.infer<typeof answerSchema>;

export const deadlineOf = ({ reportedAt }: Incident): Instant => reportedAt + CHECK_IN_LENGTH;

export const wasLate = ({ at, reportedAt }: Incident): boolean => reportedAt - at > LATE;

export const withFix = (incident: Incident, fix: Fix | undefined): Incident =>
  fix && fix.at >= (incident.location?.at ?? 0) ? { ...incident, location: fix } : incident;

const step = (incident: Incident, what: IncidentStep['what'], at: Instant, state = incident.state): Incident => ({
  ...incident,
  state,
  steps: [...incident.steps, { what, at }],
});

export const unanswered = (incident: Incident, at: Instant): Incident =>
  incident.state === 'checking' ? step(incident, 'unanswered', at, 'alerted') : incident;

/** What the wearer has already said, or failed to say, by the time a signal arrives. */
function withAnswer(incident: Incident, signal: Signal, now: Instant): Incident | undefined {
  const said = signal.type === 'fall' ? signal.resolution : signal.type;
  const { state } = incident;
  if (said === 'ok' && state === 'alerted') return step(incident, 'falseAlarm', now, 'falseAlarm');
  if (said === 'confirmed' && state === 'ok') return step(incident, 'help', now, 'alerted');
  if (state !== 'checking' || said === 'detected' || said === 'dismissed') return undefined;
  if (said === 'ok' || said === 'rejected') return step(incident, 'ok', now, 'ok');
  return step(incident, said === 'unresponsive' ? 'unanswered' : 'help', now, 'alerted');
}

function belongsTo(incident: Incident, signal: Signal): boolean {
  const { state, steps } = incident;
  if (signal.type === 'ok') return incident.reportIds.includes(signal.incidentId);
  if (signal.type === 'help' && incident.reportIds.includes(signal.incidentId)) {
    return state === 'checking' || state === 'alerted' || incident.origin === 'drill';
  }
  // Nothing real may end up marked as a test.
  if (incident.origin === 'drill') return false;
  if (signal.type !== 'fall') return state === 'checking';
  const close = incident.kind === 'fall' && Math.abs(signal.at - incident.at) <= SAME_FALL;
  if (state === 'checking') return close || signal.resolution !== 'rejected';
  // "I'm OK" cannot speak for a fall that came after it.
  return close && (state === 'alerted' || signal.at <= steps.at(-1)!.at);
}

/**
 * The incident that a signal starts or changes, among the owner's recent ones. Its id is its first report's.
 * Nothing is returned for a signal that was already absorbed, or an "I'm OK" that answers nothing.
 */
export function absorb(
  recent: readonly Incident[],
  signal: Signal,
  origin: Incident['origin'],
  now: Instant,
): Incident | undefined {
  if (recent.some(({ reportIds }) => reportIds.includes(signal.id))) return undefined;
  const known = recent.find((incident) => {
    const sameWorld = 'incidentId' in signal || (incident.origin === origin && origin !== 'drill');
    return sameWorld && belongsTo(incident, signal);
  });
  if (!known && signal.type === 'ok') return undefined;

  const incident = withFix(
    known
      ? { ...known, reportIds: [...known.reportIds, signal.id] }
      : {
          kind: signal.type === 'fall' ? 'fall' : 'sos',
          origin,
          at: signal.at,
          reportedAt: now,
          reportIds: [signal.id],
          state: 'checking',
          steps: [],
        },
    signal.location,
  );
  const answered = withAnswer(incident, signal, now);
  if (answered || signal.type !== 'fall') return answered ?? incident;
  return step(incident, known ? 'alsoReported' : 'asked', now);
}

export const idOfIncident = ({ reportIds }: Incident): string => reportIds[0]!;

/** The check-in to show. A real one comes before a drill. */
export const openCheckIn = <Each extends Incident>(incidents: readonly Each[]): Each | undefined => {
  const open = incidents.filter(({ state }) => state === 'checking');
  return open.find(({ origin }) => origin !== 'drill') ?? open[0];
};
