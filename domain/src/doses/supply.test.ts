import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR } from '../time';
import { BALANCE_OVERLAP, balanceAt, refillsDue, runsOutOn, supplyOf } from '.';
import { Cabinet, CARER, dateIn, march, OWNER } from './testing';

describe('supply', () => {
  it('falls by two when two devices log the morning and the evening dose', () => {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'] });
    cabinet.take(march('20:00'), { by: CARER, index: 1 });
    cabinet.take(march('08:00'));
    expect(cabinet.supply().left).toBe(8);
  });

  it.each([
    ['refill', 30, 39],
    ['recount', 9, 9],
  ])('places a late-synced 08:00 dose before a 12:00 %s', (action, amount, left) => {
    const cabinet = new Cabinet();
    cabinet.stock(action, amount, march('12:00'));
    cabinet.take(march('08:00'));
    expect(cabinet.supply().left).toBe(left);
  });

  it('counts part tablets exactly', () => {
    const cabinet = new Cabinet({ quantity: 0.5, supply: 20 });
    cabinet.take(march('08:00'));
    expect(cabinet.supply().left).toBe(19.5);
  });

  it('shows 0 and asks for a recount when a dose is taken with none left', () => {
    const cabinet = new Cabinet({ supply: 0 });
    cabinet.take(march('08:00'));
    expect(cabinet.dose(march('08:00')).status).toBe('taken');
    expect(cabinet.supply()).toMatchObject({ left: 0, needsRecount: true });
    cabinet.stock('recount', 12, march('09:00'));
    expect(cabinet.supply()).toMatchObject({ left: 12, needsRecount: false });
  });

  it('is not counted until there is a count', () => {
    const cabinet = new Cabinet({ supply: null });
    cabinet.take(march('08:00'));
    expect(cabinet.supply()).toBeUndefined();
    cabinet.stock('recount', 30, march('09:00'));
    expect(cabinet.supply().left).toBe(30);
  });

  it('is due a refill at the threshold, unless the medicine was stopped', () => {
    const cabinet = new Cabinet({ supply: 6, refillAt: 5 });
    expect(refillsDue(cabinet.medicines, march('07:00'))).toEqual([]);
    cabinet.take(march('07:45'));
    expect(refillsDue(cabinet.medicines, march('07:50'))).toMatchObject([{ left: 5, runsOutOn: dateIn(8) }]);
    cabinet.edit(march('12:00'), { stopped: true });
    expect(refillsDue(cabinet.medicines, march('13:00'))).toEqual([]);
  });

  it('is forecast by the schedule, and never runs out on a course that it covers', () => {
    const weekly = new Cabinet({ frequency: { type: 'weekdays', days: [1] }, quantity: 2 });
    expect(runsOutOn(weekly.medicine, 5, march('12:00'))).toBe(dateIn(22));
    expect(runsOutOn(new Cabinet({ endDate: dateIn(10) }).medicine, 10, march('12:00'))).toBeUndefined();
  });

  it('is the same from a balance and recent events as from the whole history', () => {
    const step = fc.record({
      action: fc.constantFrom('take', 'take', 'take', 'refill', 'recount'),
      by: fc.constantFrom(OWNER, CARER),
      day: fc.integer({ min: 2, max: 12 }),
      hoursLate: fc.nat(23),
    });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 25 }), fc.nat(300), (steps, cutHour) => {
        const cabinet = new Cabinet({ supply: 4 });
        for (const { action, by, day, hoursLate } of steps) {
          const at = march('08:00', day) + hoursLate * HOUR;
          if (action === 'take') cabinet.take(at, { by, day });
          else cabinet.stock(action, day % 4, at);
        }
        const whole = cabinet.supply();
        const balance = balanceAt(cabinet.medicine, march('00:00') + cutHour * HOUR);
        for (const kind of ['doseEvent', 'stockChange']) {
          cabinet.records[kind] = cabinet.records[kind].filter(({ at }) => at >= balance.asOf - BALANCE_OVERLAP);
        }
        expect(supplyOf({ ...cabinet.medicine, balance }, march('23:00'))).toEqual(whole);
      }),
    );
  });
});
