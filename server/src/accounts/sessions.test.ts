import { DAY, MINUTE } from '@hct/domain/time';
import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { World } from '../testing/world';
import { codeSentTo, newEmail, newPhone, PASSWORD, proveAddress, signUp } from './testing';

let world;
beforeAll(async () => void (world = await World.start()));
afterAll(() => world.close());

const post = (path, body, session) => world.request('POST', path, body, session?.accessToken);
const get = (path, session) => world.request('GET', path, undefined, session.accessToken);
const newSession = async () => (await signUp(world, newEmail(), { deviceName: 'iPhone' })).body;
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const signInAgain = async ({ account: { email } }) =>
  (await post('/auth/login', { email, password: PASSWORD, deviceName: 'Tablet' })).body;

describe('refreshing', () => {
  test('replaces an expired access token, and rotates', async () => {
    const first = await newSession();
    await world.advance(16 * MINUTE);
    expect((await get('/account', first)).status).toBe(401);

    const { body: second } = await refresh(first);

    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await get('/account', second)).status).toBe(200);
  });

  test('survives replies that are lost, for days', async () => {
    const first = await newSession();
    for (const wait of [0, 2 * MINUTE, 3 * DAY]) {
      await refresh(first);
      await world.advance(wait);
    }

    expect((await refresh((await refresh(first)).body)).status).toBe(200);
  });

  test('gives two tabs that ask together the same token', async () => {
    const first = await newSession();
    const [left, right] = await Promise.all([refresh(first), refresh(first)]);

    expect(left.body.refreshToken).toBe(right.body.refreshToken);
    expect((await refresh(left.body)).status).toBe(200);
  });

  test('ends the session when a token comes back after its successor was used', async () => {
    const first = await newSession();
    const third = (await refresh((await refresh(first)).body)).body;

    expect((await refresh(first)).status).toBe(401);
    expect([(await get('/account', third)).status, (await refresh(third)).status]).toEqual([401, 401]);
  });

  test('ends the session when two holders each carry on from one token', async () => {
    const first = await newSession();
    const owner = (await refresh(first)).body;
    await world.advance(2 * MINUTE);
    const copy = (await refresh(first)).body;

    expect([(await refresh(owner)).status, (await refresh(copy)).status]).toEqual([401, 401]);
  });

  test('a made-up token is refused and ends nothing', async () => {
    const session = await newSession();
    for (const refreshToken of ['', 'nonsense', session.refreshToken.replace('.0.', '.7.'), session.sosToken]) {
      expect((await refresh({ refreshToken })).status).toBe(401);
    }

    expect((await refresh(session)).status).toBe(200);
  });
});

describe('signing out', () => {
  test('the SOS token reads nothing, outlives the access token, and ends with the session', async () => {
    const session = await newSession();
    const sos = { accessToken: session.sosToken };
    await world.advance(400 * DAY);

    expect((await get('/account', sos)).status).toBe(403);
    expect((await post('/auth/logout', {}, sos)).status).toBe(200);
    expect([(await get('/account', sos)).status, (await refresh(session)).status]).toEqual([401, 401]);
  });

  test('lists devices, and signs out one or all the others', async () => {
    const phone = await newSession();
    await world.advance(MINUTE);
    const tablet = await signInAgain(phone);
    const { body: devices } = await get('/account/sessions', phone);
    expect(devices).toMatchObject([
      { name: 'Tablet', isThisDevice: false, lastUsedAt: world.now() },
      { name: 'iPhone', isThisDevice: true },
    ]);

    await post(`/account/sessions/${devices[0].id}/end`, {}, await newSession());
    expect((await get('/account', tablet)).status).toBe(200);
    await post(`/account/sessions/${devices[0].id}/end`, {}, phone);
    expect((await get('/account', tablet)).status).toBe(401);

    await signInAgain(phone);
    await post('/account/sessions/end-others', {}, phone);
    expect((await get('/account/sessions', phone)).body).toMatchObject([{ name: 'iPhone' }]);
  });

  test('closes the device’s socket', async () => {
    const rose = await world.person('Rose');
    const closed = once((await rose.listen()).socket, 'close');

    await rose.post('/auth/logout');

    expect((await closed)[0]).toBe(4401);
  });
});

describe('confirming identity', () => {
  const addPhone = (session) => post('/account/addresses/start', { contact: newPhone() }, session);

  test('a new address, password or biometric needs a recent proof', async () => {
    const session = await newSession();
    expect((await get('/auth/confirm', session)).body).toEqual({ needed: false, hasPassword: true, codeGoesTo: null });
    await world.advance(5 * MINUTE);

    const refusals = [
      await addPhone(session),
      await post('/account/password', { password: 'seven green bottles' }, session),
      await post('/auth/unlock-secret', {}, session),
      await addPhone((await refresh(session)).body),
    ];
    expect(refusals.map(({ body }) => body.code)).toEqual(Array(4).fill('confirmIdentity'));
    expect((await get('/auth/confirm', session)).body.needed).toBe(true);
    expect((await proveAddress(world, session.accessToken, session.account.email)).status).toBe(200);
  });

  test.each(['password', 'code', 'unlockSecret'])('takes a right %s only, for this device only', async (method) => {
    const session = await newSession();
    const other = await signInAgain(session);
    await proveAddress(world, session.accessToken, session.account.email);
    await post('/auth/confirm/start', {}, session);
    const secretOf = async (holder) => (await post('/auth/unlock-secret', {}, holder)).body.unlockSecret;
    const code = codeSentTo(world, session.account.email);
    const right = { password: PASSWORD, code, unlockSecret: await secretOf(session) };
    const wrong = {
      password: 'guess',
      code: code === '000000' ? '111111' : '000000',
      unlockSecret: await secretOf(other),
    };
    await world.advance(5 * MINUTE);

    expect((await post('/auth/confirm', {}, session)).status).toBe(400);
    expect((await post('/auth/confirm', { [method]: wrong[method] }, session)).status).toBe(400);
    expect((await addPhone(session)).status).toBe(403);
    await post('/auth/confirm', { [method]: right[method] }, session);
    expect([(await addPhone(session)).status, (await addPhone(other)).status]).toEqual([200, 403]);
  });

  test('changing the password signs the other devices out', async () => {
    const session = await newSession();
    const other = await signInAgain(session);

    await post('/account/password', { password: 'seven green bottles' }, session);

    expect([(await get('/account', session)).status, (await get('/account', other)).status]).toEqual([200, 401]);
    expect((await signInAgain(session)).code).toBe('invalid');
  });
});
