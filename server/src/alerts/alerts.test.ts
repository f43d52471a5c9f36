import { HOUR, MINUTE, SECOND } from '@hct/domain/time';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { raiseAlert } from '.';
import { World } from '../testing/world';

let world, rose, dan, membership;
beforeEach(async () => {
  world = await World.start();
  rose = await world.person('Rose', { purposes: ['location'] });
  dan = await world.person('Dan');
  membership = await rose.addMember(dan, [], true);
  world.outbox.length = 0;
});
afterEach(() => world.close());

const fix = (lat = 40.7) => ({ lat, lng: -74, accuracy: 9, at: world.now() });
const sos = (more = {}) => rose.post('/alerts', { id: randomUUID(), at: world.now(), location: fix(), ...more });
const inbox = async (person) => (await person.get('/alerts')).body;
const sentTo = (person) => world.outbox.filter(({ to }) => to === person.email).map(({ text }) => text);

it('reaches only the contact, once for five presses, and never when cancelled', async () => {
  const viewer = await world.person('Vi');
  await rose.addMember(viewer, ['viewMeds']);
  const events = await dan.listen();
  const { body: cancelled } = await sos({ cancelled: true });
  const { body: alert } = await sos();
  for (let press = 0; press < 4; press++) expect((await sos()).body.id).toBe(alert.id);
  await vi.waitFor(() => expect(events).toEqual([{ type: 'alert', alertId: alert.id }]), 10_000);
  expect(await inbox(dan)).toMatchObject([{ id: alert.id, location: { lat: 40.7 } }]);
  expect([await inbox(viewer), cancelled.state]).toEqual([[], 'cancelled']);
  expect((await viewer.post(`/alerts/${alert.id}/ack`)).status).toBe(403);
  expect((await dan.post(`/alerts/${cancelled.id}/receipt`)).status).toBe(403);
});

it('keeps both times, takes a later fix, and drops 0,0 or a fix without consent', async () => {
  const press = { id: randomUUID(), at: world.now() - 4 * HOUR };
  const { body } = await sos({ ...press, location: { ...fix(0), lng: 0 } });
  expect(body).toMatchObject({ ...press, receivedAt: world.now(), location: null });
  expect((await sos(press)).body.location).toEqual(fix());
  await rose.consent('location', false);
  expect((await sos()).body.location).toBeNull();
});

it('sends a message after 10 s and repeats, across a restart, until someone acknowledges', async () => {
  const { body: alert } = await sos();
  await world.advance(9 * SECOND);
  expect(sentTo(dan)).toEqual([]);
  await world.restart();
  await world.advance(7 * MINUTE);
  expect(sentTo(dan)).toHaveLength(4);
  expect((await dan.post(`/alerts/${alert.id}/ack`)).body).toMatchObject({ state: 'acknowledged', ackBy: dan.id });
  await world.advance(HOUR);
  expect((await dan.post(`/alerts/${alert.id}/resolve`)).status).toBe(403);
  await rose.post(`/alerts/${alert.id}/resolve`);
  await world.advance(HOUR);
  expect(sentTo(dan).slice(4)).toEqual([expect.stringContaining("I'm OK")]);
});

it('sends no message after a receipt, and never repeats a test', async () => {
  const { body: alert } = await sos({ isTest: true });
  await dan.post(`/alerts/${alert.id}/receipt`);
  await world.advance(HOUR);
  expect(sentTo(dan)).toEqual([]);
});

it('tells a removed contact nothing, warns the owner, and refuses the next SOS', async () => {
  await sos();
  await rose.post(`/memberships/${membership}/restrict`, { status: 'revoked' });
  await world.advance(5 * MINUTE);
  expect([sentTo(dan), await inbox(dan)]).toEqual([[], []]);
  expect(sentTo(rose)).toEqual([expect.stringContaining('Nobody')]);
  expect((await sos()).body.code).toBe('noRecipients');
});

it('names a medicine only in the app, and only with viewMeds', async () => {
  const [nurse, friend] = [await world.person('Nia'), await world.person('Fay')];
  await rose.addMember(nurse, ['receiveAlerts', 'viewMeds']);
  await rose.addMember(friend, ['receiveAlerts']);
  const missed = { id: randomUUID(), kind: 'missedDose', scheduledAt: world.now(), medicines: ['Warfarin'] };
  await world.server.gate.write('server', rose.id, (store) => raiseAlert(store, missed));
  await world.advance(MINUTE);
  expect((await inbox(nurse))[0].text).toContain('Warfarin');
  expect([(await inbox(friend))[0].text, sentTo(nurse).at(-1)]).toEqual(
    Array(2).fill("Rose's 06:00 dose was not recorded."),
  );
  expect(await inbox(dan)).toEqual([]);
});
