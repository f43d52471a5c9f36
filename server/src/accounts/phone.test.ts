import { HOUR, MINUTE } from '@hct/domain/time';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { World } from '../testing/world';
import { codeSentTo, newEmail, newPhone, proveAddress, signUp } from './testing';

const ROSE = { name: 'Rose', adult: true };

let world;
beforeAll(async () => void (world = await World.start()));
afterAll(() => world.close());

const start = (phone, more) => world.request('POST', '/auth/phone/start', { phone, ...more });
const verify = (phone, more) =>
  world.request('POST', '/auth/phone/verify', { phone, code: codeSentTo(world, phone), ...more });
const wrongCode = (phone) => ({ code: codeSentTo(world, phone) === '000000' ? '111111' : '000000' });

async function join(phone) {
  await start(phone);
  return (await verify(phone, ROSE)).body;
}

test('a new number is asked for a name and an adult’s word, and keeps its code meanwhile', async () => {
  const phone = newPhone();
  await start(phone);

  expect((await verify(phone)).body.code).toBe('noAccount');
  expect((await verify(phone, { name: 'Rose' })).body.fields).toEqual({ adult: 'accounts.errors.adult' });
  expect((await verify(phone, ROSE)).body.account).toMatchObject({ phone, phoneVerified: true, email: null });
});

test('a known number signs in however it is typed, once for each code', async () => {
  const { account } = await join('+447700900123');
  await start('0044 (0)7700 900 123');

  expect((await verify('+447700900123')).body.account.id).toBe(account.id);
  expect((await verify('+447700900123')).status).toBe(400);
});

test('asking twice sends one code, which lapses after 15 minutes', async () => {
  const phone = newPhone();
  await start(phone);
  await start(phone);
  const [first, second] = world.outbox.slice(-2);

  expect(second).toEqual(first);
  await world.advance(15 * MINUTE);
  expect((await verify(phone, ROSE)).body.fields).toEqual({ code: 'accounts.errors.codeWrong' });
});

test('allows five guesses at a time and fifteen a day, however many codes are sent', async () => {
  const phone = newPhone();
  for (let round = 0; round < 3; round++) {
    await start(phone);
    for (let guess = 0; guess < 5; guess++) expect((await verify(phone, wrongCode(phone))).status).toBe(400);
    expect((await verify(phone, ROSE)).body.code).toBe('waitMinutes');
    await world.advance(15 * MINUTE);
  }
  await start(phone);

  expect((await verify(phone, ROSE)).body.code).toBe('waitDay');
});

test('sends a number five texts an hour, and still serves the owner’s own device', async () => {
  const phone = newPhone();
  const { deviceProof } = await join(phone);
  world.outbox.length = 0;
  for (let text = 0; text < 5; text++) await start(phone);

  expect((await start(phone)).body.code).toBe('waitHour');
  expect(world.outbox).toHaveLength(5);
  expect((await start(phone, { deviceProofs: [deviceProof] })).status).toBe(200);
  await world.advance(HOUR);
  expect((await start(phone)).status).toBe(200);
});

test('a public server limits the texts that one network asks for', async () => {
  world.server.settings.isPublic = true;
  onTestFinished(() => void (world.server.settings.isPublic = false));
  for (let text = 0; text < 40; text++) expect((await start(newPhone())).status).toBe(200);

  expect((await start(newPhone())).status).toBe(429);
});

test('says when a text could not be sent, or never can be', async () => {
  const { messenger } = world.server;
  vi.spyOn(messenger, 'send').mockRejectedValueOnce(new Error('The gateway is down.'));
  expect((await start(newPhone())).body.code).toBe('codeNotSent');

  messenger.routes.text = false;
  onTestFinished(() => void (messenger.routes.text = true));
  expect((await start(newPhone())).body.code).toBe('noTextRoute');
});

test('keeps neither the number nor the code in the database', async () => {
  const phone = newPhone();
  await start(phone);
  const rows = await Promise.all(
    ['codes', 'attempts'].map((table) => world.server.db.selectFrom(table).selectAll().execute()),
  );
  const values = rows.flat().flatMap(Object.values).map(String);

  expect(values.join()).not.toContain(phone.slice(1));
  expect(values).not.toContain(codeSentTo(world, phone));
});

test('a number added to an account signs in to it, but only once it is proved', async () => {
  const [proved, typed] = [newPhone(), newPhone()];
  const { accessToken, account } = (await signUp(world, newEmail())).body;
  await proveAddress(world, accessToken, proved);
  await world.request('POST', '/account/addresses/start', { contact: typed }, accessToken);

  expect((await join(proved)).account.id).toBe(account.id);
  expect((await join(typed)).account.id).not.toBe(account.id);
});

test('a number that another account has proved cannot be added', async () => {
  const phone = newPhone();
  await join(phone);
  const { accessToken } = (await signUp(world, newEmail())).body;

  expect((await proveAddress(world, accessToken, phone)).body.code).toBe('addressTaken');
});
