import { only } from '@hct/domain/access';
import { DAY, HOUR } from '@hct/domain/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { World } from '../testing/world';

let world;
beforeAll(async () => (world = await World.start()) && undefined);
afterAll(() => world.close());

const grant = { permissions: only('logCare'), isEmergencyContact: false };
const pair = () => Promise.all([world.person('Rose'), world.person('Sam')]);
const invite = async (owner, contact) => (await owner.post('/memberships', { ...grant, contact, role: 'family' })).body;
const readNotes = async (member, owner) => (await member.get(`/care-notes?ownerId=${owner.id}`)).status;

test('an invite gives access only once it is accepted and confirmed', async () => {
  const [rose, sam] = await pair();
  const { id } = await invite(rose, ` ${sam.email.toUpperCase()} `);
  expect(world.outbox.at(-1)).toMatchObject({ to: sam.email, text: expect.stringContaining('Rose') });
  expect((await rose.post(`/memberships/${id}/grant`, { ...grant, signature: 'Rose' })).status).toBe(409);

  await sam.post(`/teams/${id}/accept`);
  expect((await sam.get('/teams')).body).toMatchObject([{ status: 'accepted', permissions: only() }]);
  expect(await readNotes(sam, rose)).toBe(403);

  await rose.post(`/memberships/${id}/grant`, { ...grant, signature: 'Rose' });
  expect(await readNotes(sam, rose)).toBe(200);
});

test('a forwarded invite is no use without the verified address', async () => {
  const [rose, sam] = await pair();
  const stranger = await world.person('Stranger');
  const { id } = await invite(rose, sam.email);
  await world.server.db
    .updateTable('users')
    .set({ email: sam.email, email_verified: false })
    .where('id', '=', stranger.id)
    .execute();
  expect((await stranger.get('/teams')).body).toEqual([]);
  expect((await stranger.post(`/teams/${id}/accept`)).status).toBe(403);
});

test('an invite is accepted up to its last second, expires at seven days, and works once', async () => {
  const [rose, sam] = await pair();
  const late = await world.person('Late');
  const [first, second] = [await invite(rose, sam.email), await invite(rose, late.email)];
  world.setClock(world.now() + 7 * DAY - 1000);
  expect((await sam.post(`/teams/${first.id}/accept`)).status).toBe(200);
  expect((await sam.post(`/teams/${first.id}/accept`)).body.code).toBe('inviteUsed');
  world.setClock(world.now() + 1000);
  expect((await late.post(`/teams/${second.id}/accept`)).body.code).toBe('inviteExpired');
});

test('revoking tells the open socket, then nothing; other teams still work', async () => {
  const [rose, sam] = await pair();
  const walter = await world.person('Walter');
  const id = await rose.addMember(sam, ['logCare']);
  await walter.addMember(sam, ['logCare']);
  const events = await sam.listen();

  await rose.post(`/memberships/${id}/restrict`, { status: 'revoked' });
  await rose.post('/care-notes', { text: 'Private', at: world.now() });
  await walter.post('/care-notes', { text: 'Shared', at: world.now() });

  await vi.waitFor(() => expect(events).toEqual([{ type: 'membershipChanged' }, { type: 'changed' }]));
  expect([await readNotes(sam, rose), await readNotes(sam, walter)]).toEqual([403, 200]);
  expect((await sam.sync()).feeds.map(({ ownerId }) => ownerId)).toEqual([sam.id, walter.id]);
});

test('an old permission edit cannot undo a removal', async () => {
  const [rose, sam] = await pair();
  const id = await rose.addMember(sam, ['logCare', 'viewMeals']);
  await rose.post(`/memberships/${id}/restrict`, { status: 'revoked' });
  await rose.post(`/memberships/${id}/restrict`, { permissions: ['viewMeals'], status: 'paused' });
  expect((await rose.post(`/memberships/${id}/grant`, { ...grant, signature: 'Rose' })).status).toBe(409);
  expect(await readNotes(sam, rose)).toBe(403);
});

test('a member cannot change their own permissions', async () => {
  const [rose, sam] = await pair();
  const id = await rose.addMember(sam, ['viewMeals']);
  expect((await sam.post(`/memberships/${id}/grant`, { ...grant, signature: 'Rose' })).status).toBe(404);
  expect(await readNotes(sam, rose)).toBe(403);
});

test('adding access asks who is there; taking it away does not', async () => {
  const [rose, sam] = await pair();
  const id = await rose.addMember(sam, ['logCare']);
  await world.advance(HOUR);
  expect((await rose.post(`/memberships/${id}/restrict`, { status: 'paused' })).status).toBe(200);
  expect((await sam.get('/teams')).body).toEqual([]);
  expect((await rose.post(`/memberships/${id}/grant`, { ...grant, signature: 'Rose' })).body.code).toBe(
    'confirmIdentity',
  );
});

test('a grant with an end date stops by itself, and a member can leave', async () => {
  const [rose, sam] = await pair();
  const ada = await world.person('Ada');
  const [ending, leaving] = [await rose.addMember(sam, ['logCare']), await rose.addMember(ada, ['logCare'])];
  await rose.post(`/memberships/${ending}/grant`, { ...grant, signature: 'Rose', endsAt: world.now() + HOUR });
  expect((await sam.post(`/teams/${leaving}/leave`)).status).toBe(403);
  await ada.post(`/teams/${leaving}/leave`);
  await world.advance(HOUR);
  expect([await readNotes(sam, rose), await readNotes(ada, rose)]).toEqual([403, 403]);
  expect((await rose.get('/memberships')).body).toEqual([]);
});
