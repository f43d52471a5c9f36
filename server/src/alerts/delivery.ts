import { describeAlert, describePlace, isEmergency, type AlertEvent } from '@hct/domain/alerts';
import { getsSafetyAlerts } from '@hct/domain/teams';
import { HOUR, MINUTE, SECOND } from '@hct/domain/time';
import type { Store } from '../gate';
import type { Services } from '../platform/feature';
import { audienceOf, eligibleFor, findAlert, type StoredAlert } from './stored';

const MESSAGE_TIMER = 'alerts.message';
/** Apart, so that a morning's missed doses never queue ahead of an SOS. */
const EMERGENCY_MESSAGE_TIMER = 'alerts.emergencyMessage';
const REPEAT_TIMER = 'alerts.repeat';
const NO_CONTACTS_TIMER = 'alerts.noContacts';
const RECEIPT_WAIT = 10 * SECOND;

type Reason = 'first' | 'repeat' | 'correction';
type Errand = { alertId: string; userId: string; reason: Reason };

/** Tells the open apps of the owner and the recipients, and returns those recipients. */
export async function publish(store: Store, alert: StoredAlert, type: AlertEvent['type']): Promise<string[]> {
  const userIds = (await audienceOf(store, alert)).map(({ userId }) => userId);
  await store.publish([store.owner.id, ...userIds], { type, alertId: alert.id });
  return userIds;
}

export async function deliver(store: Store, alert: StoredAlert, reason: Reason): Promise<void> {
  const { kind } = alert.cause;
  const timer = isEmergency(kind) ? EMERGENCY_MESSAGE_TIMER : MESSAGE_TIMER;
  const dueAt = store.now + (reason === 'first' ? RECEIPT_WAIT : 0);
  for (const userId of await publish(store, alert, kind === 'missedDose' ? 'doseMissed' : 'alert')) {
    await store.schedule(timer, `${alert.id}/${userId}`, dueAt, { alertId: alert.id, userId, reason });
  }
}

export async function address(store: Store, { id, cause }: StoredAlert): Promise<void> {
  const rows = (await eligibleFor(store, cause.kind)).map((user_id) => ({ alert_id: id, user_id, reached: false }));
  if (rows.length === 0) return;
  await store.db
    .insertInto('alert_recipients')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const repeatLater = (store: Store, alertId: string, wait = MINUTE): Promise<void> =>
  store.schedule(REPEAT_TIMER, alertId, store.now + wait, wait);

async function repeat(store: Store, alertId: string, waited: number): Promise<void> {
  const alert = await findAlert(store, alertId);
  if (!alert || alert.ackBy || alert.resolution) return;
  await address(store, alert);
  await deliver(store, alert, 'repeat');
  await repeatLater(store, alertId, Math.min(2 * waited, 6 * HOUR));
}

/** By text, or by email when that cannot be done. An unverified address may be a stranger's, so it gets nothing. */
async function message({ db, messenger }: Services, userId: string, subject: string, text: string): Promise<void> {
  const contacts = db.selectFrom('users').select(['phone', 'phone_verified', 'email', 'email_verified']);
  const user = await contacts.where('id', '=', userId).executeTakeFirstOrThrow();
  const phone = messenger.routes.text && user.phone_verified && user.phone;
  const email = user.email_verified && user.email;
  const send = (to: string): Promise<void> => messenger.send({ to, subject, text });
  if (phone) await send(phone).catch((error) => (email ? send(email) : Promise.reject(error)));
  else if (email) await send(email);
}

async function runErrand(services: Services, ownerId: string, { alertId, userId, reason }: Errand): Promise<void> {
  const store = await services.gate.read('server', ownerId);
  const alert = await findAlert(store, alertId);
  const recipient = alert && (await audienceOf(store, alert)).find((each) => each.userId === userId);
  if (!alert || !recipient || (reason === 'first' && recipient.reached)) return;
  const { name, zone } = store.owner;
  const lines = [describeAlert(alert, store.owner, false)];
  if (isEmergency(alert.cause.kind) && !alert.resolution) {
    const minutes = Math.floor((store.now - alert.at) / MINUTE);
    if (minutes > 0) lines.push(`That was ${minutes} min ago.`);
    lines.push(describePlace(store.consents('location') ? alert.location : null, zone), 'Open the app to respond.');
  }
  await message(services, userId, `${alert.isTest ? 'Test alert' : 'Alert'} about ${name}`, lines.join(' '));
}

export function mountDelivery(services: Services): void {
  const { gate, timers } = services;
  for (const name of [MESSAGE_TIMER, EMERGENCY_MESSAGE_TIMER]) {
    timers.handle<Errand>(name, { concurrency: 4, work: (due) => runErrand(services, due.ownerId, due.payload) });
  }
  timers.handle<number>(REPEAT_TIMER, { fire: (store, { key, payload }) => repeat(store, key, payload) });

  gate.on('sharingChanged', async (store, { before }) => {
    // Without its end date, so that a grant which has just run out counts as a lost contact.
    const wasContact = getsSafetyAlerts({ ...before, endsAt: null }, store.now);
    if (wasContact && (await eligibleFor(store, 'sos')).length === 0)
      await store.schedule(NO_CONTACTS_TIMER, '', store.now);
  });
  const warning = 'Nobody on your care team can receive your SOS now. Open the app to add an emergency contact.';
  timers.handle(NO_CONTACTS_TIMER, {
    work: ({ ownerId }) => message(services, ownerId, 'Your SOS has no contact', warning),
  });
}
