import { readFileSync } from 'node:fs';
import { SUBSCRIPTION_ID } from '@hct/domain/billing';
import { findFood, itemOf } from '@hct/domain/foods';
import { MAX_PHOTO_BYTES, type ModelState } from '@hct/domain/meals';
import { DAY, MINUTE } from '@hct/domain/time';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { putRecord } from '../gate';
import { World, type TestPerson } from '../testing/world';
import type { Analyser } from './analyser';

const pizza = readFileSync(new URL('fixtures/pizza.jpg', import.meta.url));
const estimate = {
  dish: 'Banana',
  items: [itemOf(findFood('banana')!)],
  otherFoodIds: [],
  lowCalories: 50,
  highCalories: 210,
};
const PATIENCE = { timeout: MINUTE };

let model: ModelState;
const analyse = vi.fn<Analyser['analyse']>();
const stop = vi.fn();
let world: World;

beforeAll(async () => {
  world = await World.start({
    env: { LOG_LEVEL: 'silent' },
    parts: { analyser: { analyse, stop, prepare: async () => {}, state: async () => model } },
  });
});
afterAll(() => world.close());
beforeEach(() => {
  model = { status: 'ready' };
  analyse.mockReset().mockResolvedValue(estimate);
});

const setTrial = ({ id }: TestPerson, days: number) =>
  world.server.gate.write('server', id, (store) =>
    putRecord(store, 'subscription', SUBSCRIPTION_ID, { trialEndsAt: world.now() + days * DAY }),
  );

const subscriber = () => world.person('Rosa', { purposes: ['healthData', 'mealPhotos'] });

async function upload(person: TestPerson, file: Buffer, ownerId = person.id) {
  const headers = { authorization: `Bearer ${await person.token()}`, 'content-type': 'application/octet-stream' };
  return world.server.api.inject({ method: 'PUT', url: `/meals/lunch/photo?ownerId=${ownerId}`, headers, body: file });
}

async function logLunch(person: TestPerson, file: Buffer = pizza, ownerId = person.id) {
  await person.post(`/meals?id=lunch&ownerId=${ownerId}`, { takenAt: world.now(), hasPhoto: true });
  return upload(person, file, ownerId);
}

async function lunchOf(owner: TestPerson) {
  await world.server.timers.settle();
  return (await owner.get('/meals')).body[0];
}

/** Makes the next analysis wait. Resolves, once it has begun, to its controls. */
const holdAnalysis = () =>
  new Promise<{ finish(): void; fail(): void }>((begun) =>
    analyse.mockImplementationOnce(
      () => new Promise((resolve, reject) => begun({ finish: () => resolve(estimate), fail: reject })),
    ),
  );

const photosOf = ({ id }: TestPerson) =>
  world.server.db.selectFrom('meal_photos').select('body').where('owner_id', '=', id).execute();

test('a photo is analysed once, however often it is sent or asked for', async () => {
  const owner = await subscriber();
  expect((await logLunch(owner)).statusCode).toBe(204);
  await upload(owner, pizza);
  expect(await owner.post('/meals/lunch/analyse')).toMatchObject({
    status: 200,
    body: { status: 'done', calories: 105, proteinG: 1, carbG: 27, fatG: 0, ingredients: ['Banana'] },
  });
  expect(analyse).toHaveBeenCalledOnce();
});

test('a photo is kept encrypted and without EXIF, and goes with its meal', async () => {
  const owner = await subscriber();
  await logLunch(
    owner,
    await sharp(pizza)
      .withExif({ IFD0: { Make: 'Phone' } })
      .toBuffer(),
  );
  const { body: photo } = await owner.get('/meals/lunch/photo');
  expect(await sharp(photo).metadata()).not.toHaveProperty('exif');
  expect((await photosOf(owner))[0]!.body.includes(photo.subarray(0, 32))).toBe(false);
  await owner.sync(owner.operation('meal', {}, { recordId: 'lunch', removed: true }));
  expect(await photosOf(owner)).toEqual([]);
});

test('calories typed during the analysis win over it', async () => {
  const owner = await subscriber();
  const [{ finish }] = await Promise.all([holdAnalysis(), logLunch(owner)]);
  await owner.sync(owner.operation('meal', { calories: 640 }, { recordId: 'lunch' }));
  finish();
  expect((await owner.post('/meals/lunch/analyse')).body).toMatchObject({ calories: 640, carbG: 27, range: null });
});

test('a meal deleted during its analysis stays deleted', async () => {
  const owner = await subscriber();
  const [{ finish }] = await Promise.all([holdAnalysis(), logLunch(owner)]);
  await owner.sync(owner.operation('meal', {}, { recordId: 'lunch', removed: true }));
  finish();
  expect(await lunchOf(owner)).toBeUndefined();
});

test('an analysis cut short by a restart is finished after it', async () => {
  const owner = await subscriber();
  const [{ fail }] = await Promise.all([holdAnalysis(), logLunch(owner)]);
  stop.mockImplementationOnce(fail);
  await world.restart();
  await world.advance(MINUTE);
  expect(await lunchOf(owner)).toMatchObject({ status: 'done', estimate });
});

test('a failure shows as failed, and a retry works', async () => {
  const owner = await subscriber();
  analyse.mockRejectedValueOnce(new Error('out of memory'));
  await logLunch(owner);
  expect(await lunchOf(owner)).toMatchObject({ status: 'failed', reason: 'error' });
  expect((await owner.post('/meals/lunch/analyse')).body).toMatchObject({ status: 'done', reason: null });
});

test.each([
  ['loading', 'modelLoading'],
  ['unavailable', 'modelUnavailable'],
] as const)('while the model is %s the meal stays pending, says why, and resumes', async (status, reason) => {
  const owner = await subscriber();
  model = { status };
  await logLunch(owner);
  expect(await owner.post('/meals/lunch/analyse')).toMatchObject({
    status: 202,
    body: { status: 'pending', reason, calories: null },
  });
  await world.server.timers.settle();
  model = { status: 'ready' };
  await world.advance(MINUTE);
  await vi.waitFor(async () => expect((await lunchOf(owner)).status).toBe('done'), PATIENCE);
});

test('nothing is analysed without consent, and a yes starts it', async () => {
  const owner = await subscriber();
  await owner.consent('mealPhotos', false);
  await logLunch(owner);
  expect(await lunchOf(owner)).toMatchObject({ status: 'pending', reason: 'consent' });
  expect((await owner.post('/meals/lunch/analyse')).body.code).toBe('consentNeeded');
  expect(analyse).not.toHaveBeenCalled();
  await owner.consent('mealPhotos');
  expect((await lunchOf(owner)).status).toBe('done');
});

test('a result is dropped if consent is withdrawn while it is made', async () => {
  const owner = await subscriber();
  const [{ finish }] = await Promise.all([holdAnalysis(), logLunch(owner)]);
  await owner.consent('mealPhotos', false);
  finish();
  expect(await lunchOf(owner)).not.toHaveProperty('estimate');
});

test('after the trial the meal and photo are kept, and the analysis waits for a subscription', async () => {
  const owner = await subscriber();
  await setTrial(owner, -1);
  await logLunch(owner);
  expect(await lunchOf(owner)).toMatchObject({ status: 'pending', reason: 'locked' });
  expect((await owner.post('/meals/lunch/analyse')).status).toBe(402);
  await setTrial(owner, 30);
  expect((await lunchOf(owner)).status).toBe('done');
});

test('a photo with no food fails with that reason', async () => {
  const owner = await subscriber();
  analyse.mockResolvedValue(null);
  await logLunch(owner);
  expect(await lunchOf(owner)).toMatchObject({ status: 'failed', reason: 'notFood' });
});

test.each([
  ['unreadable', 422, pizza.subarray(0, 9000)],
  ['tooLarge', 413, Buffer.alloc(MAX_PHOTO_BYTES + 1)],
])('a file that is %s is refused, the meal is kept, and another photo works', async (code, status, file) => {
  const owner = await subscriber();
  const reply = await logLunch(owner, file);
  expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
  expect(await lunchOf(owner)).toMatchObject({ status: 'failed', reason: code });
  await upload(owner, pizza);
  expect((await lunchOf(owner)).status).toBe('done');
});

test('seeing a photo needs viewMeals, and adding one needs logCare and a meal of their own', async () => {
  const owner = await subscriber();
  const [viewer, carer, other, stranger] = [
    await world.person('Vi'),
    await world.person('Cy'),
    await world.person('Oz'),
    await world.person('Su'),
  ];
  await owner.addMember(viewer, ['viewMeals']);
  await owner.addMember(carer, ['logCare']);
  await owner.addMember(other, ['logCare']);
  expect((await logLunch(carer, pizza, owner.id)).statusCode).toBe(204);

  for (const person of [viewer, other, stranger]) {
    expect((await upload(person, pizza, owner.id)).statusCode).toBe(403);
    expect((await person.post(`/meals/lunch/analyse?ownerId=${owner.id}`)).status).toBe(403);
  }
  const seen = [viewer, carer, stranger].map(
    async (person) => (await person.get(`/meals/lunch/photo?ownerId=${owner.id}`)).status,
  );
  expect(await Promise.all(seen)).toEqual([200, 403, 403]);
  expect(await lunchOf(owner)).toMatchObject({ status: 'done', loggedBy: carer.id });
});
