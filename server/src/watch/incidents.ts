import {
  absorb,
  deadlineOf,
  idOfIncident,
  incidentSchema,
  MOST_REPORTS,
  unanswered,
  withFix,
  type Fix,
  type Incident,
  type Signal,
} from '@hct/domain/watch';
import { findRecord, listRecords, putRecord, removeRecord, type Store } from '../gate';
import { callOff, relocate, tellOfIncident } from './telling';

export const CHECK_IN_TIMER = 'watchCheckIn';

/** Newest first, and enough of them to know every report of a resent batch. */
export async function recentIncidents(store: Store, limit = 2 * MOST_REPORTS): Promise<Incident[]> {
  return (await listRecords(store, 'incident', { limit })).map((record) => incidentSchema.parse(record)).reverse();
}

/** The alert is raised in the transaction that records it, so it goes out exactly once. */
async function save(store: Store, changed: Incident, before?: Incident): Promise<void> {
  const id = idOfIncident(changed);
  const incident = { ...changed, location: store.consents('location') ? changed.location : null };
  if (incident.state !== before?.state) {
    if (incident.state === 'checking') await store.schedule(CHECK_IN_TIMER, id, deadlineOf(incident));
    if (before?.state === 'checking') await store.unschedule(CHECK_IN_TIMER, id);
    if (incident.state === 'alerted') incident.alertId = await tellOfIncident(store, incident);
    if (incident.state === 'falseAlarm') await callOff(store, incident);
  } else if (incident.state === 'alerted' && incident.location) {
    await relocate(store, incident, incident.location);
  }
  if (incident.state !== 'checking') incident.location = null;
  await putRecord(store, 'incident', id, incident);
  if (incident.alertId) await putRecord(store, 'raisedIncident', id, incident);
}

export async function takeSignal(store: Store, signal: Signal, origin: Incident['origin']): Promise<void> {
  const recent = await recentIncidents(store);
  const incident = absorb(recent, signal, origin, store.now);
  if (!incident) return;
  const before = recent.find((each) => idOfIncident(each) === idOfIncident(incident));
  await save(store, incident, before);
}

/** A fix belongs to the incident in progress. With none, it is not kept. */
export async function takeFix(store: Store, fix: Fix): Promise<void> {
  const [latest] = await recentIncidents(store, 1);
  if (latest?.state === 'checking' || latest?.state === 'alerted') await save(store, withFix(latest, fix), latest);
}

export async function endCheckIn(store: Store, id: string): Promise<void> {
  const record = await findRecord(store, 'incident', id);
  if (!record) return;
  const incident = incidentSchema.parse(record);
  await save(store, unanswered(incident, store.now), incident);
}

/** For when consent is withdrawn, after which an incident can no longer be written. */
export async function dropCheckIns(store: Store): Promise<void> {
  await store.unschedule(CHECK_IN_TIMER);
  for (const incident of await recentIncidents(store)) {
    if (incident.state === 'checking') await removeRecord(store, 'incident', idOfIncident(incident));
  }
}
