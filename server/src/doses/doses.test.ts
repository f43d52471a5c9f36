import { supplyOf } from '@hct/domain/doses';
import { addDays, DAY, SECOND } from '@hct/domain/time';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { loadMedicines } from '.';
import { raiseAlert, resolveAlert } from '../alerts';
import { World } from '../testing/world';

vi.mock('../alerts', { spy: true });

const FIRST_DAY = '2027-03-01';
const at = (time, date = FIRST_DAY) => Date.parse(`${date}T${time}-05:00`);
const raised = (kind) => raiseAlert.mock.calls.map(([, alert]) => alert).filter((alert) => alert.kind === kind);
const resolved = () => resolveAlert.mock.calls.map(([, , resolution]) => resolution);

let world, rose;
beforeEach(async () => {
  vi.clearAllMocks();
  world = await World.start();
  rose = await world.person('Rose');
});
afterEach(() => world.close());

const medicine = (fields) => ({
  name: 'Lisinopril',
  dose: '10 mg',
  unit: 'tablet',
  quantity: 1,
  frequency: { type: 'daily' },
  times: ['08:00'],
  earlyWindowMin: 30,
  startDate: FIRST_DAY,
  supply: 10,
  refillAt: 2,
  addedAt: world.now(),
  ...fields,
});
const add = (id = 'm', fields = {}) => rose.post(`/medications?id=${id}`, medicine(fields));
const change = (set, when = world.now()) =>
  rose.post('/medication-changes', { medicationId: 'm', at: when, from: null, set });
const about = (time, date = FIRST_DAY) => ({ medicationId: 'm', date, slot: '08:00', at: at(time, date) });
const taken = (time, date) => ({ ...about(time, date), action: 'taken', dose: '10 mg', quantity: 1 });
const supply = async () => {
  const [first] = await loadMedicines(await world.server.gate.read('server', rose.id));
  return supplyOf(first, world.now()).left;
};

describe('missed doses', () => {
  it('raise exactly one alert at 09:00, across a restart, for all six medicines of the slot', async () => {
    for (const name of 'abcdef') await add(name, { name });
    await world.advanceTo(at('08:59'));
    await world.restart();
    await world.advanceTo(at('09:00') - SECOND);
    expect(raised('missedDose')).toEqual([]);
    await world.advanceTo(at('09:00'));
    await world.restart();
    await world.advanceTo(at('23:00'));
    expect(raised('missedDose')).toMatchObject([{ scheduledAt: at('08:00'), medicines: [...'abcdef'] }]);
  });

  it('are corrected once when a report arrives late', async () => {
    await add();
    await world.advanceTo(at('11:30'));
    const operation = rose.operation('doseEvent', taken('08:05'));
    await rose.sync(operation);
    await rose.sync(operation);
    await world.advanceTo(at('23:00'));
    expect(resolved()).toEqual([{ outcome: 'taken', at: at('08:05') }]);
    expect(await supply()).toBe(9);
  });

  it('are taken back when a stop made offline arrives', async () => {
    await add();
    await world.advanceTo(at('11:30'));
    await change({ stopped: true }, at('07:00'));
    await world.advance(2 * DAY);
    expect([raised('missedDose').length, resolved()]).toEqual([1, [{ outcome: 'withdrawn' }]]);
  });

  it('raise nothing for a skipped dose, a pause, or the day on which a medicine was added late', async () => {
    await add();
    await world.advanceTo(at('08:30'));
    await rose.post('/dose-events', { ...about('08:30'), action: 'skipped' });
    await add('late', { endDate: FIRST_DAY });
    await change({ pause: { from: '2027-03-02', to: '2027-03-04' } });
    await world.advanceTo(at('09:00', '2027-03-05'));
    expect(raised('missedDose')).toMatchObject([{ scheduledAt: at('08:00', '2027-03-05') }]);
  });

  it('follow an edit of the time, and a move to another zone', async () => {
    await add();
    await change({ times: ['10:00'] });
    await world.advanceTo(at('23:00'));
    await rose.request('PATCH', '/account', { zone: 'America/Los_Angeles' });
    await world.advanceTo(at('23:00', '2027-03-02'));
    expect(raised('missedDose').map(({ scheduledAt }) => scheduledAt)).toEqual([
      at('10:00'),
      at('13:00', '2027-03-02'),
    ]);
  });

  it('are raised when Taken is undone after the hour', async () => {
    await add();
    await world.advanceTo(at('08:00'));
    await rose.post('/dose-events?id=t', taken('08:00'));
    await world.advanceTo(at('10:00'));
    await rose.post('/dose-events', { ...about('10:00'), action: 'undo', about: ['t'] });
    await world.advanceTo(at('10:05'));
    expect(raised('missedDose')).toHaveLength(1);
  });

  it('are raised only for the last day after a long outage', async () => {
    await add();
    await world.advanceTo(at('07:00'));
    await world.restart(() => world.setClock(at('12:00', '2027-03-06')));
    await world.advance(SECOND);
    expect(raised('missedDose')).toMatchObject([{ scheduledAt: at('08:00', '2027-03-06') }]);
  });

  it('stop while consent is withdrawn, and start again with it', async () => {
    await add();
    await world.advanceTo(at('07:00'));
    await rose.consent('healthData', false);
    await world.advanceTo(at('12:00'));
    await rose.consent('healthData');
    await world.advanceTo(at('12:00', '2027-03-02'));
    expect(raised('missedDose')).toMatchObject([{ scheduledAt: at('08:00', '2027-03-02') }]);
  });
});

describe('supply', () => {
  async function takeOn(days) {
    for (const date of days.map((day) => addDays(FIRST_DAY, day))) {
      await world.advanceTo(at('08:10', date));
      await rose.post('/dose-events', taken('08:00', date));
    }
    await world.advance(SECOND);
  }

  it('raises one low-supply alert, which a refill arms again', async () => {
    await add('m', { supply: 6, refillAt: 5 });
    await takeOn([0, 1, 2]);
    expect(raised('lowSupply')).toHaveLength(1);
    await rose.post('/stock-changes', { medicationId: 'm', action: 'refill', amount: 3, at: world.now() });
    await takeOn([3]);
    expect([raised('lowSupply').length, resolved()]).toEqual([2, [{ outcome: 'noLongerLow' }]]);
  });

  it('is carried forward, and counted again when a report from before the balance arrives', async () => {
    await add('m', { endDate: '2027-03-03' });
    await takeOn([0, 1]);
    await world.advance(150 * DAY);
    const [balance] = (await rose.get('/supply-balances')).body;
    expect(balance.left).toBe(8);
    expect(world.now() - balance.asOf).toBeLessThanOrEqual(21 * DAY);

    await rose.post('/dose-events', taken('08:00', '2027-03-03'));
    await world.advance(SECOND);
    expect(await supply()).toBe(7);
  });
});

describe('the routes', () => {
  it.each([
    [{ times: ['08:00', '08:00'] }, 'times'],
    [{ times: ['24:00'] }, 'times.0'],
    [{ earlyWindowMin: 121 }, 'earlyWindowMin'],
    [{ quantity: 0 }, 'quantity'],
  ])('refuse %j with a field error', async (fields, field) => {
    const { status, body } = await add('m', fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  it('let a member log only with logCare and viewMeds, and never edit a medicine', async () => {
    await add();
    const [ben, viewer, helper] = [await world.person('Ben'), await world.person('Vi'), await world.person('Hal')];
    await rose.addMember(ben, ['viewMeds', 'logCare']);
    await rose.addMember(viewer, ['viewMeds']);
    await rose.addMember(helper, ['logCare']);
    const statusOf = async (person, route, body) => (await person.post(`/${route}?ownerId=${rose.id}`, body)).status;
    expect(await statusOf(ben, 'dose-events', taken('06:00'))).toBe(200);
    expect(await statusOf(viewer, 'dose-events', taken('06:00'))).toBe(403);
    expect(await statusOf(helper, 'dose-events', taken('06:00'))).toBe(403);
    expect(await statusOf(ben, 'medication-changes', { medicationId: 'm', at: world.now(), from: null, set: {} })).toBe(
      403,
    );
  });
});
