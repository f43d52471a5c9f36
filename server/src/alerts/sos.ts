import type { sosSchema } from '@hct/domain/alerts';
import { MINUTE } from '@hct/domain/time';
import type { z } from 'zod';
import type { Store } from '../gate';
import { Refused } from '../platform/refusal';
import { locateAlert, raiseAlert } from './raise';
import { eligibleFor, findAlert, openAlert, updateAlert, type StoredAlert } from './stored';

const RECENT_ALERTS = 50;

type Press = z.output<typeof sosSchema>;

async function incidentOf(store: Store, press: Press): Promise<StoredAlert | undefined> {
  const known = await findAlert(store, press.id);
  if (known || press.cancelled) return known;
  const owned = store.db.selectFrom('alerts').selectAll().where('owner_id', '=', store.owner.id);
  const rows = await owned.orderBy('at', 'desc').limit(RECENT_ALERTS).execute();
  const recent = rows.map((row) => openAlert(store, row));
  const joined = recent.find(({ presses }) => presses.includes(press.id));
  if (joined) return joined;
  const open = recent.find(
    ({ cause, cancelled, resolution, isTest }) =>
      cause.kind === 'sos' &&
      Math.abs(cause.at - press.at) <= MINUTE &&
      !cancelled &&
      !resolution &&
      isTest === press.isTest,
  );
  if (open) await updateAlert(store, { ...open, presses: [...open.presses, press.id] });
  return open;
}

/** Returns the id of the incident that the press starts or belongs to. */
export async function receiveSos(store: Store, press: Press): Promise<string> {
  const incident = await incidentOf(store, press);
  if (incident) {
    await locateAlert(store, incident.id, press.location);
    return incident.id;
  }
  if (!press.cancelled && (await eligibleFor(store, 'sos')).length === 0) {
    throw new Refused(409, 'noRecipients', 'Nobody can receive your SOS. Add an emergency contact.');
  }
  await raiseAlert(store, { ...press, kind: 'sos' });
  return press.id;
}
