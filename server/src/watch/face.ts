import { PREFERENCES_ID } from '@hct/domain/people';
import { fromKeptUnit, latestReading } from '@hct/domain/samples';
import { getsSafetyAlerts } from '@hct/domain/teams';
import { DAY, HOUR, SECOND, type Instant } from '@hct/domain/time';
import { CHECK_IN_LENGTH, deadlineOf, idOfIncident, openCheckIn, type Face, type Incident } from '@hct/domain/watch';
import { clamp } from 'lodash-es';
import { findRecord, listRecords, type Store } from '../gate';
import { recentIncidents } from './incidents';
import { progressOf } from './telling';

const CONTACT_SECONDS = { checkIn: 2, sent: 5, noContacts: 30, acknowledged: 30, idle: 300 };
/** How long the wrist goes on showing an alert that nobody has ended. */
const ALERT_SHOWN = 2 * HOUR;
const INCIDENTS_CONSIDERED = 5;

const iso = (at: Instant): string => new Date(at).toISOString();

function checkInOf(incidents: Incident[], now: Instant): Face['checkIn'] {
  const open = openCheckIn(incidents);
  if (!open) return null;
  const deadline = deadlineOf(open);
  const secondsLeft = Math.ceil(clamp(deadline - now, 0, CHECK_IN_LENGTH) / SECOND);
  return { incidentId: idOfIncident(open), deadline: iso(deadline), secondsLeft, drill: open.origin === 'drill' };
}

async function alertOf(store: Store, incidents: Incident[]): Promise<Face['alert']> {
  const raised = incidents.filter(
    ({ state, steps }) => state === 'alerted' && steps.at(-1)!.at > store.now - ALERT_SHOWN,
  );
  for (const incident of raised) {
    const progress = await progressOf(store, incident);
    if (!progress) continue;
    return { incidentId: idOfIncident(incident), kind: incident.kind, drill: incident.origin === 'drill', ...progress };
  }
  return null;
}

async function glucoseOf(store: Store): Promise<Face['glucose']> {
  const reading = latestReading(await listRecords(store, 'vitalsDay', { from: store.now - 3 * DAY }), 'glucose');
  if (!reading || reading.at < store.now - DAY) return null;
  const { glucoseUnit: unit = 'mg/dL' } = (await findRecord(store, 'preferences', PREFERENCES_ID)) ?? {};
  const text = reading.limit?.toUpperCase() ?? fromKeptUnit(reading.value, unit).toFixed(unit === 'mmol/L' ? 1 : 0);
  return { text, unit, at: iso(reading.at), ageSec: Math.max(0, Math.round((store.now - reading.at) / SECOND)) };
}

export async function faceOf(store: Store): Promise<Face> {
  const { now } = store;
  const incidents = await recentIncidents(store, INCIDENTS_CONSIDERED);
  const checkIn = checkInOf(incidents, now);
  const alert = await alertOf(store, incidents);
  return {
    now: iso(now),
    nextContactSec: CONTACT_SECONDS[checkIn ? 'checkIn' : (alert?.state ?? 'idle')],
    checkIn,
    alert,
    glucose: await glucoseOf(store),
    hasContacts: (await store.activeMembers()).some((member) => getsSafetyAlerts(member, now)),
    sendLocation: store.consents('location'),
  };
}
