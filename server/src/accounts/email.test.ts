import { only } from '@hct/domain/access';
import { MINUTE } from '@hct/domain/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { World } from '../testing/world';
import { codeSentTo, newEmail, PASSWORD, proveAddress, signUp } from './testing';

const NEW_PASSWORD = 'seven green bottles';

let world;
beforeAll(async () => void (world = await World.start()));
afterAll(() => world.close());

const post = (path, body, token) => world.request('POST', path, body, token);
const signIn = (email, password = PASSWORD, more = {}) => post('/auth/login', { email, password, ...more });
const statusOf = async ({ accessToken }) => (await world.request('GET', '/account', undefined, accessToken)).status;

async function codeFor(email) {
  await post('/auth/email/start', { email });
  return codeSentTo(world, email);
}

const reset = async (email, more = {}) =>
  post('/auth/password/reset', { email, code: await codeFor(email), password: NEW_PASSWORD, ...more });

async function confirmedAccount() {
  const email = newEmail();
  const { body } = await signUp(world, email);
  await proveAddress(world, body.accessToken, email);
  return { email, ...body };
}

describe('signing up and in', () => {
  test('opens the same account however the address is typed', async () => {
    const { body: first } = await signUp(world, ' Rose.Hart@Example.org', { zone: 'Europe/London' });
    const { body: second } = await signIn('rose.hart@example.ORG ');

    expect(first.account).toMatchObject({ email: 'rose.hart@example.org', emailVerified: false, purposes: [] });
    expect(second.account).toMatchObject({ id: first.account.id, zone: { name: 'Europe/London' } });
    expect(await statusOf(second)).toBe(200);
  });

  test('names each field that is wrong, and requires an adult', async () => {
    const { status, body } = await signUp(world, 'rose@', { name: ' ', password: 'short', adult: false });

    expect(status).toBe(400);
    expect(body.fields).toEqual({
      name: 'errors.required',
      email: 'accounts.errors.email',
      password: 'accounts.errors.passwordShort',
      adult: 'accounts.errors.adult',
    });
  });

  test('a repeated sign-up makes one account', async () => {
    const email = newEmail();
    const together = await Promise.all([signUp(world, email), signUp(world, email)]);
    const { account } = together.find(({ status }) => status === 200).body;

    expect((await signUp(world, email)).body.account.id).toBe(account.id);
    expect((await signUp(world, email, { password: NEW_PASSWORD })).body.code).toBe('addressTaken');
    expect(await world.server.db.selectFrom('users').select('id').where('email', '=', email).execute()).toHaveLength(1);
  });

  test('answers alike for a wrong password and an unknown address', async () => {
    const { email } = await confirmedAccount();
    const stranger = newEmail();

    expect(await signIn(email, 'not this one')).toEqual(await signIn(stranger, 'not this one'));
    expect(await post('/auth/email/start', { email })).toEqual(await post('/auth/email/start', { email: stranger }));
  });
});

describe('guessing passwords', () => {
  test('stops after ten, even sent together and across a restart, and resumes later', async () => {
    const { email } = await confirmedAccount();
    const guesses = await Promise.all(Array.from({ length: 14 }, (_, n) => signIn(email, `guess ${n}`)));
    await world.restart();

    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(10);
    expect((await signIn(email)).body.code).toBe('waitMinutes');
    expect((await signUp(world, email)).status).toBe(429);
    await world.advance(15 * MINUTE);
    expect((await signIn(email)).status).toBe(200);
  });

  test('a stranger’s guesses do not shut out the owner’s own device', async () => {
    const { email, deviceProof } = await confirmedAccount();
    const other = await confirmedAccount();
    for (let n = 0; n < 10; n++) await signIn(email, `guess ${n}`);

    expect((await signIn(email, PASSWORD, { deviceProofs: [other.deviceProof] })).status).toBe(429);
    expect((await signIn(email, PASSWORD, { deviceProofs: [other.deviceProof, deviceProof] })).status).toBe(200);
  });
});

describe('resetting a password', () => {
  test('replaces the password, signs other devices out and uses up the code', async () => {
    const before = await confirmedAccount();
    const { email } = before;
    const { body: after } = await reset(email);

    expect(after.account.id).toBe(before.account.id);
    expect([await statusOf(before), await statusOf(after)]).toEqual([401, 200]);
    expect([(await signIn(email)).status, (await signIn(email, NEW_PASSWORD)).status]).toEqual([400, 200]);
    const again = await post('/auth/password/reset', { email, code: codeSentTo(world, email), password: PASSWORD });
    expect(again.body.fields).toEqual({ code: 'accounts.errors.codeWrong' });
  });

  test('a code sent for another use or address does not reset', async () => {
    const { email, accessToken } = await confirmedAccount();
    await post('/auth/confirm/start', {}, accessToken);

    for (const code of [codeSentTo(world, email), await codeFor(newEmail())]) {
      expect((await post('/auth/password/reset', { email, code, password: NEW_PASSWORD })).status).toBe(400);
    }
  });

  test('tells only the reader of the mail that there is no account', async () => {
    expect((await reset(newEmail())).body.code).toBe('noAccount');
  });
});

describe('an address that was typed but never confirmed', () => {
  test('resets only on a device where the account was used, which confirms it', async () => {
    const email = newEmail();
    const { account, deviceProof } = (await signUp(world, email)).body;

    expect((await reset(email)).body.code).toBe('neverConfirmed');
    const { body } = await reset(email, { deviceProofs: [deviceProof] });
    expect(body.account).toMatchObject({ id: account.id, emailVerified: true });
  });

  test('does not block its real owner, and each keeps their own account', async () => {
    const email = newEmail();
    const typist = (await signUp(world, email)).body;
    const owner = (await signUp(world, email, { password: NEW_PASSWORD, code: await codeFor(email) })).body;

    expect(owner.account.emailVerified).toBe(true);
    expect(owner.account.id).not.toBe(typist.account.id);
    expect((await signIn(email, NEW_PASSWORD)).body.account.id).toBe(owner.account.id);
    expect((await signIn(email)).body.account.id).toBe(typist.account.id);
    expect((await reset(email, { deviceProofs: [typist.deviceProof] })).body.account.id).toBe(owner.account.id);
  });

  test('cannot be used to wipe the count of guesses at its real owner', async () => {
    const email = newEmail();
    await signUp(world, email);
    await signUp(world, email, { password: NEW_PASSWORD, code: await codeFor(email) });

    for (let n = 0; n < 9; n++) await signIn(email, `guess ${n}`);
    await signIn(email);

    expect((await signIn(email, 'one more guess')).status).toBe(429);
  });

  test('shows no invitation until it is confirmed', async () => {
    const email = newEmail();
    const { accessToken } = (await signUp(world, email)).body;
    const owner = await world.person('Olive');
    await owner.post('/memberships', { contact: email, role: 'family', permissions: only(), isEmergencyContact: true });
    const teams = async () => (await world.request('GET', '/teams', undefined, accessToken)).body;

    expect(await teams()).toEqual([]);
    await proveAddress(world, accessToken, email);
    expect(await teams()).toMatchObject([{ owner: { name: 'Olive' } }]);
  });
});
