import { DAY, HOUR, MINUTE, SECOND } from '@hct/domain/time';
import { faceSchema } from '@hct/domain/watch';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { World } from '../testing/world';
import { fixture, TestWatch } from './testing';

let world, ruth, dan, viewer, watch;

beforeEach(async () => {
  world = await World.start({ start: Date.parse('2027-03-01T14:05:00Z') });
  ruth = await world.person('Ruth', { purposes: ['healthData', 'watch', 'location'] });
  [dan, viewer] = [await world.person('Dan'), await world.person('Vera')];
  await ruth.addMember(dan, ['receiveAlerts']);
  await ruth.addMember(viewer, ['viewMeds', 'viewVitals']);
  watch = await TestWatch.pair(world, ruth);
  await watch.send('heartbeat');
});
afterEach(() => world.close());

const alertsOf = async (person) => (await person.get('/alerts')).body;
const recordsOf = async (person, kind) => {
  const { records } = (await person.sync()).feeds.find(({ ownerId }) => ownerId === ruth.id);
  return records.filter((record) => record.kind === kind).map(({ fields }) => fields);
};
const pairWith = (code) => world.request('POST', '/watch/pair', { ...fixture('pair-request'), code });

describe('pairing', () => {
  test('a code works once, and for ten minutes', async () => {
    const { code } = (await ruth.post('/watch/codes')).body;
    expect([(await pairWith(code)).status, (await pairWith(code)).status]).toEqual([200, 400]);
    const later = (await ruth.post('/watch/codes')).body.code;
    await world.advance(10 * MINUTE);
    expect((await pairWith(later)).status).toBe(400);
  });

  test('five wrong codes earn a wait', async () => {
    for (let tries = 0; tries < 5; tries++) await pairWith('00000000');
    expect((await pairWith('00000000')).status).toBe(429);
  });

  test("a watch's token opens nothing else, and only its owner can revoke it", async () => {
    expect((await world.request('POST', '/sync', {}, watch.token)).status).toBe(401);
    await dan.consent('watch');
    await dan.request('DELETE', `/watches/${watch.id}`);
    expect((await watch.post()).status).toBe(200);
    await ruth.request('DELETE', `/watches/${watch.id}`);
    expect((await watch.post()).status).toBe(401);
  });

  test('withdrawing consent stops reports, check-ins and faults until it is given again', async () => {
    await watch.send('fall');
    await ruth.consent('watch', false);
    expect((await watch.post(watch.report('heartbeat'))).status).toBe(403);
    expect((await ruth.post('/watch/codes')).status).toBe(403);
    await world.advance(2 * DAY);
    await ruth.consent('watch');
    expect(await watch.send('heartbeat')).toMatchObject({ checkIn: null });
    expect(await alertsOf(dan)).toEqual([]);
  });
});

describe('a fall', () => {
  test('alerts at 60 seconds, once and with its location, though the watch dies and the server restarts', async () => {
    expect(faceSchema.parse(await watch.send('impact')).checkIn).toMatchObject({ secondsLeft: 60, drill: false });
    await world.advance(59 * SECOND);
    expect(await alertsOf(dan)).toEqual([]);
    await world.restart(() => world.setClock(world.now() + 5 * SECOND));
    await world.advance(MINUTE);
    expect(await alertsOf(dan)).toMatchObject([{ kind: 'fall', location: { lat: 40.74844, lng: -73.98566 } }]);
    expect(await alertsOf(viewer)).toEqual([]);
    expect(await recordsOf(dan, 'raisedIncident')).toMatchObject([{ state: 'alerted', location: null }]);
  });

  test('answered on the phone leaves no trace with the team, and keeps no location', async () => {
    const { incidentId } = (await watch.send('impact')).checkIn;
    await ruth.post('/watch/answers', { id: randomUUID(), type: 'ok', incidentId });
    await world.advance(5 * MINUTE);
    expect(await watch.face()).toMatchObject({ checkIn: null, alert: null });
    expect(await recordsOf(ruth, 'incident')).toMatchObject([{ state: 'ok', location: null }]);
    expect([await alertsOf(dan), await recordsOf(dan, 'incident'), await recordsOf(dan, 'raisedIncident')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('resent, and seen by a second watch, is one alert', async () => {
    const second = await TestWatch.pair(world, ruth);
    const impact = watch.report('impact');
    await Promise.all([watch.post(impact), watch.post(impact), second.send('fall', { resolution: 'unresponsive' })]);
    await world.advance(5 * MINUTE);
    await watch.post(impact);
    await world.advance(5 * MINUTE);
    expect(await alertsOf(dan)).toHaveLength(1);
  });

  test('answered on an offline watch alerts nobody when both reports arrive', async () => {
    const fall = watch.report('fall');
    const ok = watch.report('ok', { incidentId: fall.id });
    await world.advance(HOUR);
    await watch.post(fall, ok);
    await world.advance(5 * MINUTE);
    expect(await alertsOf(dan)).toEqual([]);
  });

  test('from before pairing, or a mere knock, opens nothing', async () => {
    const readings = Array.from({ length: 300 }, (_, n) => [(n - 100) / 50, 0, 0, n === 100 ? 35 : 9.8]);
    expect(await watch.send('impact', { readings })).toMatchObject({ checkIn: null });
    expect(await watch.send('fall', { at: '2027-02-01T00:00:00Z', resolution: 'confirmed' })).toMatchObject({
      alert: null,
    });
  });

  test('carries no location without that consent', async () => {
    await ruth.consent('location', false);
    await watch.send('fall', { resolution: 'confirmed' });
    await watch.send('location');
    expect(await alertsOf(dan)).toHaveLength(1);
    expect(JSON.stringify([await alertsOf(dan), await ruth.sync()])).not.toContain('40.748');
  });

  test('is called off from the wrist', async () => {
    const { alert } = await watch.send('fall', { resolution: 'confirmed' });
    expect(alert.state).toBe('sent');
    expect(await watch.send('ok', { incidentId: alert.incidentId })).toMatchObject({ alert: null });
    expect(await recordsOf(dan, 'raisedIncident')).toMatchObject([{ state: 'falseAlarm' }]);
  });

  test('can be rehearsed as a drill', async () => {
    await ruth.post('/watch/drills');
    expect((await watch.face()).checkIn.drill).toBe(true);
    await world.advance(MINUTE);
    expect((await watch.face()).alert).toMatchObject({ state: 'sent', drill: true });
    expect(await alertsOf(dan)).toHaveLength(1);
  });
});

describe('reports', () => {
  test('a malformed one is refused alone, as the fixtures show', async () => {
    const { body } = await world.request('POST', '/watch/reports', fixture('reports-request'), watch.token);
    expect(body.results).toEqual(fixture('reports-reply').results);
    await watch.post(watch.report('heartbeat', { battery: 'full' }), watch.report('sos'));
    expect(await alertsOf(dan)).toMatchObject([{ kind: 'sos' }]);
  });

  test('an SOS with nobody to tell does not look sent', async () => {
    const alone = await TestWatch.pair(world, await world.person('Al', { purposes: ['healthData', 'watch'] }));
    expect(await alone.send('sos')).toMatchObject({ hasContacts: false, alert: { state: 'noContacts' } });
  });

  test("samples are stored, and the face shows glucose in the owner's unit with its age", async () => {
    await ruth.sync(ruth.operation('preferences', { glucoseUnit: 'mmol/L' }, { recordId: 'mine' }));
    const samples = [{ type: 'glucose', value: 112, at: '2027-03-01T14:01:00Z', source: 'Dexcom' }];
    expect((await watch.send('samples', { samples })).glucose).toMatchObject({
      text: '6.2',
      unit: 'mmol/L',
      ageSec: 240,
    });
  });
});

describe('faults', () => {
  test('a watch left in a drawer gives the team exactly one alert, after four waking hours', async () => {
    await world.advance(4 * HOUR - SECOND);
    expect(await alertsOf(dan)).toEqual([]);
    await world.advance(10 * DAY);
    expect(await alertsOf(dan)).toMatchObject([{ kind: 'watchFault' }]);
  });

  test('a pause holds it back, but not a fall', async () => {
    await ruth.post('/watch/pause', { length: 3 * DAY });
    await world.advance(2 * DAY);
    await watch.send('fall', { resolution: 'confirmed' });
    expect(await alertsOf(dan)).toMatchObject([{ kind: 'fall' }]);
  });

  test('only members who receive alerts see coverage', async () => {
    expect(await recordsOf(dan, 'coverage')).toMatchObject([
      { watches: [{ heard: { state: 'covered', battery: 82 } }] },
    ]);
    expect(await recordsOf(viewer, 'coverage')).toEqual([]);
  });
});

test.each([
  [false, 0],
  [true, 1],
])('with sharing %s, slower walking is told to the owner once and to the team %i times', async (shareGait, times) => {
  await ruth.sync(ruth.operation('watchSettings', { shareGait }, { recordId: 'mine' }));
  const samples = Array.from({ length: 40 }, (_, back) => ({
    type: 'walkingSpeed',
    value: back < 8 ? 0.85 : 1.05,
    at: new Date(world.now() - back * DAY).toISOString(),
    source: 'Pixel Watch',
  }));
  await watch.send('samples', { samples });
  await world.advance(12 * DAY);
  expect(await recordsOf(ruth, 'gaitChange')).toMatchObject([{ usual: 1.05, recent: 0.85 }]);
  expect((await alertsOf(dan)).filter(({ kind }) => kind === 'gait')).toHaveLength(times);
});
