import { STAGE, summariseDays, toSampleJson } from '@hct/domain/samples';
import { buildZone, HOUR, MINUTE } from '@hct/domain/time';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { addManySamples, readDays, removeManySamples } from '.';
import { START, World } from '../testing/world';

let world: World;
beforeAll(async () => {
  world = await World.start();
});
afterAll(() => world.close());

// START is 06:00 on 1 March in New York.
const sample = (type, value, hoursAgo, more = {}) => ({
  type,
  value,
  at: START - hoursAgo * HOUR,
  source: 'Watch',
  ...more,
});
const asleep = (from, to, more = {}) => sample('sleepStage', STAGE.asleep, from, { endAt: START - to * HOUR, ...more });
const send = async (person, samples, more = {}) =>
  (await person.post('/samples', { samples: samples.map(toSampleJson), ...more })).body;
const list = async (person, path) => (await person.get(path)).body;

describe('a batch', () => {
  it('is summarised by the owner’s dates, and adds nothing when sent again', async () => {
    const rose = await world.person('Rose');
    const batch = [
      asleep(7, 0),
      sample('steps', 4000, 20, { endAt: START - 19 * HOUR }),
      sample('hrv', 40, 6.5),
      sample('hr', 0, 3),
    ];
    expect(await send(rose, batch)).toEqual({ added: 3, ignored: 1, removed: 0 });
    expect(await send(rose, batch)).toMatchObject({ added: 0 });
    expect(await list(rose, '/activity-days')).toMatchObject([
      { date: '2027-02-28', steps: { count: 4000 } },
      { date: '2027-03-01', sleep: { totalMin: 420 } },
    ]);
    expect(await list(rose, '/vitals-days')).toMatchObject([
      { date: '2027-02-28', vitals: { hrv: { latest: { value: 40 } } } },
      { date: '2027-03-01', overnight: { hrv: { value: 40 } } },
    ]);
    expect(await list(rose, '/sample-sources')).toMatchObject([{ sources: [{ name: 'Watch', syncedAt: START }] }]);
  });

  it('moves the evening’s sleep to the morning when the rest of the night arrives', async () => {
    const rose = await world.person('Rose');
    await send(rose, [asleep(9, 6.5)]);
    expect(await list(rose, '/activity-days')).toMatchObject([{ date: '2027-02-28' }]);
    await send(rose, [asleep(6.5, 0)]);
    expect(await list(rose, '/activity-days')).toMatchObject([{ date: '2027-03-01', sleep: { totalMin: 540 } }]);
  });

  it('leaves other types’ summaries as they were, through additions and deletions', async () => {
    const rose = await world.person('Rose');
    await send(rose, [asleep(5, 0, { sourceId: 'night' }), sample('glucose', 100, 1), sample('steps', 50, 0)]);
    await send(rose, [sample('weight', 70, 1, { sourceId: 'a' }), sample('weight', 72, 0.5, { sourceId: 'b' })]);
    expect(await send(rose, [], { removed: { type: 'weight', sourceIds: ['b', 'unknown'] } })).toMatchObject({
      removed: 1,
    });
    await send(rose, [], { removed: { type: 'sleepStage', sourceIds: ['night'] } });
    const [{ vitals }] = await list(rose, '/vitals-days');
    expect(vitals).toMatchObject({ glucose: { mean: 100 }, weight: { count: 1, latest: { value: 70 } } });
    const [activity] = await list(rose, '/activity-days');
    expect([activity.steps.count, activity.sleep]).toEqual([50, null]);
  });

  it('ignores readings from the future', async () => {
    const rose = await world.person('Rose');
    expect(await send(rose, [sample('glucose', 100, -48)])).toMatchObject({ added: 0, ignored: 1 });
  });

  it('is refused whole when a sample is bad or there are too many', async () => {
    const rose = await world.person('Rose');
    expect(await send(rose, [sample('hr', 60, 1), sample('bp', 120, 1)])).toMatchObject({
      fields: { 'samples.1.value2': 'samples.errors.diastolic' },
    });
    expect(await send(rose, Array(10_001).fill(sample('hr', 60, 1)))).toMatchObject({
      fields: { samples: 'samples.errors.tooMany' },
    });
    expect(await list(rose, '/samples?type=hr')).toEqual([]);
  });

  it('from the health store needs that consent', async () => {
    const rose = await world.person('Rose');
    expect(await send(rose, [sample('hr', 60, 1)], { fromHealthStore: true })).toMatchObject({ code: 'consentNeeded' });
    await rose.consent('healthStore');
    expect(await send(rose, [sample('hr', 60, 1)], { fromHealthStore: true })).toMatchObject({ added: 1 });
  });
});

it('shows a member only the types that they may see', async () => {
  const [rose, sam] = [await world.person('Rose'), await world.person('Sam')];
  await rose.addMember(sam, ['viewActivity']);
  await send(rose, [asleep(7, 0), sample('glucose', 100, 1)]);
  const statusOf = async (path) => (await sam.get(`${path}ownerId=${rose.id}`)).status;
  expect(await list(sam, `/samples?type=sleepStage&ownerId=${rose.id}`)).toEqual([toSampleJson(asleep(7, 0))]);
  expect([
    await statusOf('/samples?type=glucose&'),
    await statusOf('/vitals-days?'),
    await statusOf('/sample-blocks?'),
  ]).toEqual([403, 403, 403]);
});

it('reads a range, with ECG traces only on request', async () => {
  const rose = await world.person('Rose');
  const ecg = { classification: 'sinusRhythm', rateHz: 512, microvolts: [1, -2] };
  await send(rose, [sample('ecg', 70, 50, { ecg }), sample('ecg', 64, 2, { ecg })]);
  expect(await list(rose, `/samples?type=ecg&from=${START - 3 * HOUR}`)).toMatchObject([
    { value: 64, ecg: { microvolts: [] } },
  ]);
  expect(await list(rose, `/samples?type=ecg&to=${START - 3 * HOUR}&traces=true`)).toMatchObject([{ value: 70, ecg }]);
});

it('undoes an import as a whole, but keeps what a device also sent', async () => {
  const rose = await world.person('Rose');
  const writer = { gate: world.server.gate, caller: { userId: rose.id }, ownerId: rose.id };
  const fromFile = Array.from({ length: 40 }, (_, index) =>
    sample('glucose', 100 + index, 12 * index, { source: 'File', importId: 'one' }),
  );
  expect(await addManySamples(writer, fromFile)).toEqual({ added: 40, ignored: 0 });
  expect(await send(rose, [sample('glucose', 100, 0, { at: START + MINUTE / 2 })])).toMatchObject({ added: 0 });
  expect(await removeManySamples(writer, { types: ['glucose'] }, ({ importId }) => importId === 'one')).toBe(39);
  expect(await list(rose, '/vitals-days')).toMatchObject([{ date: '2027-03-01', vitals: { glucose: { count: 1 } } }]);
});

it('keeps a typed reading in step with its record', async () => {
  const rose = await world.person('Rose');
  const typed = rose.operation('manualReading', { type: 'bp', value: 130, value2: 85, at: START });
  await rose.sync(typed);
  expect(await list(rose, '/vitals-days')).toMatchObject([
    { vitals: { bp: { latest: { value: 130, value2: 85, source: 'manual' } } } },
  ]);
  await rose.sync(
    rose.operation('manualReading', {}, { recordId: typed.recordId, removed: true, stamp: { at: START, count: 1 } }),
  );
  expect(await list(rose, '/vitals-days')).toEqual([]);
});

it('ends with the same summaries however the samples were split into batches', async () => {
  const anySample = fc
    .record({
      type: fc.constantFrom('sleepStage', 'steps', 'hrv', 'restingHr'),
      hoursAgo: fc.integer({ min: 10, max: 120 }),
      hours: fc.integer({ min: 1, max: 9 }),
    })
    .map(({ type, hoursAgo, hours }) =>
      sample(type, type === 'sleepStage' ? STAGE.asleep : 40 + hours, hoursAgo, {
        endAt: START - (hoursAgo - hours) * HOUR,
      }),
    );
  const shown = (days) =>
    days.map(({ date, steps, sleep, overnight, vitals }) =>
      JSON.parse(JSON.stringify([date, steps ?? 0, sleep ?? 0, overnight ?? {}, vitals ?? {}])),
    );
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anySample, { minLength: 6, selector: ({ type, at }) => `${type}${at}` }),
      async (samples) => {
        const rose = await world.person('Rose');
        for (const each of samples) await send(rose, [each]);
        const stored = await readDays(await world.server.gate.read('server', rose.id), '2027-02-01', '2027-03-02');
        expect(shown(stored)).toEqual(shown(summariseDays(samples, buildZone('America/New_York'))));
      },
    ),
    { numRuns: 12 },
  );
});
