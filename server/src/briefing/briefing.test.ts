import { TRIAL_LENGTH } from '@hct/domain/billing';
import { STAGE, toSampleJson } from '@hct/domain/samples';
import { DAY, HOUR, MINUTE } from '@hct/domain/time';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { START, World } from '../testing/world';

let world: World;
beforeEach(async () => {
  world = await World.start();
});
afterEach(() => world.close());

// START is 06:00 on 1 March in New York.
const owner = () => world.person('Rose', { purposes: ['healthData', 'insights'] });
const nightBefore = (woke) =>
  [
    { type: 'sleepStage', value: STAGE.asleep, at: woke - 7 * HOUR, endAt: woke, source: 'Watch' },
    { type: 'restingHr', value: 60, at: woke - HOUR, source: 'Watch' },
  ] as const;
const sendNights = (person, ...daysAgo) =>
  person.post('/samples', { samples: daysAgo.flatMap((days) => nightBefore(START - days * DAY).map(toSampleJson)) });
const history = async (person) => (await person.get('/briefings')).body;
const topicsFor = async (reader, { id }) =>
  (await reader.get(`/briefing?ownerId=${id}`)).body.briefing?.facts.map(({ topic }) => topic);

it('gives a new, empty account none', async () => {
  const rose = await owner();
  await world.advance(2 * DAY);
  expect(await history(rose)).toEqual([]);
});

it('is written each morning at the chosen time, on the owner’s clock', async () => {
  const rose = await owner();
  await rose.post('/briefing-settings?id=mine', { time: '08:15' });
  await rose.post('/water-logs', { ml: 500, at: START });
  await world.advanceTo('2027-03-02T13:14:00Z');
  expect(await history(rose)).toEqual([]);
  await world.advance(MINUTE);
  expect(await history(rose)).toMatchObject([{ date: '2027-03-02', text: expect.stringContaining('500 ml') }]);
});

it('is rebuilt when the watch syncs late, even days late', async () => {
  const rose = await owner();
  await sendNights(rose, 1);
  await world.advanceTo('2027-03-01T15:00:00Z');
  expect((await history(rose)).at(-1).text).toContain('No sleep has come in as of 07:30');
  await world.advance(DAY);
  await sendNights(rose, 0);
  await world.advance(MINUTE);
  const { text } = (await history(rose)).find(({ date }) => date === '2027-03-01');
  expect(text).toContain('You slept 7 hours');
  expect(text).not.toContain('No sleep');
});

it('needs the consent to insights, for the owner and for members', async () => {
  const [rose, sam] = [await owner(), await world.person('Sam')];
  await rose.addMember(sam, ['viewActivity']);
  await rose.consent('insights', false);
  await sendNights(rose, 0);
  await world.advance(3 * HOUR);
  expect([await history(rose), await topicsFor(sam, rose)]).toEqual([[], undefined]);
});

it('compares with the usual only while the trial runs', async () => {
  const rose = await owner();
  world.setClock(START + TRIAL_LENGTH - MINUTE);
  await sendNights(rose, -14, -13, -12, -11, -10, -9, -8, -7);
  const sleep = async () => (await rose.get('/briefing')).body.briefing.facts[0];
  expect(await sleep()).toMatchObject({ value: 420, comparison: { usual: 420 } });
  await world.advance(MINUTE);
  expect(await sleep()).toEqual({ topic: 'sleep', value: 420, from: '00:00', to: '07:00' });
});

it('tells each member only what they may see, and a stranger nothing', async () => {
  const [rose, sam, kim, stranger] = [
    await owner(),
    await world.person('Sam'),
    await world.person('Kim'),
    await world.person('Lee'),
  ];
  await rose.addMember(sam, ['viewActivity']);
  await rose.addMember(kim, ['viewVitals', 'viewAppointments']);
  await sendNights(rose, 0);
  await rose.post('/appointments', { title: 'Dentist', startsAt: START + 4 * HOUR });
  expect(await topicsFor(sam, rose)).toEqual(['sleep', 'learning']);
  expect(await topicsFor(kim, rose)).toEqual(['vital', 'appointment', 'learning']);
  expect((await stranger.get(`/briefing?ownerId=${rose.id}`)).status).toBe(403);
  expect((await sam.get(`/briefings?ownerId=${rose.id}`)).status).toBe(403);
});
