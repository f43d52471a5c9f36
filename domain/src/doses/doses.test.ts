import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE, SECOND } from '../time';
import {
  answerEvent,
  asNeededEvent,
  cautionsFor,
  isRoutine,
  mayTakeLate,
  medicinesOf,
  planReminders,
  recentUse,
  skippedEvent,
  supplyOf,
  takenEvent,
  undoEvent,
} from '.';
import { Cabinet, CARER, march, NEW_YORK, OWNER } from './testing';

describe('a dose’s status', () => {
  it('opens at the early window and is missed an hour after its time', () => {
    const moments = [march('07:30') - SECOND, march('07:30'), march('09:00') - SECOND, march('09:00')];
    expect(moments.map((now) => new Cabinet().dose(now).status)).toEqual(['upcoming', 'due', 'due', 'missed']);
  });

  it('uses one tablet and drops the 08:00 reminder when taken at 07:35', () => {
    const cabinet = new Cabinet();
    cabinet.take(march('07:35'));
    expect(cabinet.supply().left).toBe(9);
    expect(planReminders(cabinet.medicines, march('07:35'), 5)[0].at).toBe(march('08:00', 3));
  });

  it('is taken late after being missed, and uses nothing when skipped', () => {
    const [late, skipped] = [new Cabinet(), new Cabinet()];
    late.take(march('10:15'));
    skipped.skip(march('08:30'));
    expect(late.dose(march('11:00'))).toMatchObject({ status: 'taken', late: true });
    expect(skipped.dose(march('11:00')).status).toBe('skipped');
    expect(skipped.supply().left).toBe(10);
  });

  it('is due again after an undo, whichever arrives first', () => {
    const cabinet = new Cabinet();
    const taken = cabinet.take(march('08:00'));
    cabinet.log(undoEvent(cabinet.dose(march('08:01')), [taken], march('08:01')));
    cabinet.records.doseEvent.reverse();
    expect(cabinet.dose(march('08:02')).status).toBe('due');
    expect(cabinet.supply().left).toBe(10);
  });

  it('ignores a member’s undo of someone else’s report', () => {
    const cabinet = new Cabinet();
    const taken = cabinet.take(march('08:00'));
    cabinet.log(undoEvent(cabinet.dose(march('08:01')), [taken], march('08:01')), CARER);
    expect(cabinet.dose(march('08:02')).status).toBe('taken');
  });

  it('records and flags a dose given by a carer who had not heard it was stopped', () => {
    for (const stoppedAt of [march('07:00'), march('12:00', 1)]) {
      const cabinet = new Cabinet();
      cabinet.take(march('08:00'), { by: CARER });
      cabinet.edit(stoppedAt, { stopped: true });
      expect(cabinet.doses(march('12:00'))).toMatchObject([{ status: 'taken', offSchedule: true }]);
      expect(cabinet.supply().left).toBe(9);
    }
  });

  it('does not flag a dose taken before the medicine was stopped', () => {
    const cabinet = new Cabinet();
    cabinet.take(march('08:00'));
    cabinet.edit(march('08:10'), { stopped: true });
    expect(cabinet.dose(march('12:00'))).toMatchObject({ status: 'taken', offSchedule: false });
  });
});

describe('two reports of one dose', () => {
  function loggedTwice() {
    const cabinet = new Cabinet();
    cabinet.take(march('08:02'));
    cabinet.take(march('08:10'), { by: CARER });
    const answer = (separate, by) =>
      cabinet.log(answerEvent(cabinet.dose(march('12:00')), separate, march('12:00')), by);
    return { cabinet, answer };
  }

  it('count once, keep both reports and raise the question', () => {
    const { cabinet } = loggedTwice();
    expect(cabinet.dose(march('12:00'))).toMatchObject({
      doubling: 'unanswered',
      reports: [{ loggedBy: OWNER }, { loggedBy: CARER }],
    });
    expect(cabinet.supply().left).toBe(9);
  });

  it('count twice once anyone says they were two doses', () => {
    const { cabinet, answer } = loggedTwice();
    answer(false, OWNER);
    expect([cabinet.dose(march('12:00')).doubling, cabinet.supply().left]).toEqual(['same', 9]);
    answer(true, CARER);
    expect([cabinet.dose(march('12:00')).doubling, cabinet.supply().left]).toEqual(['separate', 8]);
  });

  it('raise the question again when a third arrives', () => {
    const { cabinet, answer } = loggedTwice();
    answer(false, OWNER);
    cabinet.take(march('08:30'), { by: 'nurse' });
    expect(cabinet.dose(march('13:00')).doubling).toBe('unanswered');
  });

  it('are Taken, with the disagreement shown, when one says Skipped', () => {
    const cabinet = new Cabinet();
    cabinet.take(march('08:02'));
    cabinet.skip(march('08:20'), CARER);
    expect(cabinet.dose(march('12:00'))).toMatchObject({ status: 'taken', disputed: true });
  });

  it('are one action when they are three taps in 400 ms', () => {
    const cabinet = new Cabinet();
    for (const ms of [0, 200, 400]) cabinet.take(march('08:00') + ms);
    expect(cabinet.dose(march('12:00')).doubling).toBeUndefined();
    expect(cabinet.supply().left).toBe(9);
  });
});

describe('as needed', () => {
  it('shows in history with the last dose and the 24-hour count, and is never missed', () => {
    const cabinet = new Cabinet({ frequency: { type: 'asNeeded' }, times: [] });
    cabinet.log(asNeededEvent(cabinet.medicine, 1, march('15:10')));
    expect(cabinet.doses(march('23:00'))).toMatchObject([{ status: 'taken', slot: null, offSchedule: false }]);
    expect(cabinet.doses(march('23:00', 3), 3)).toEqual([]);
    expect(cabinet.supply().left).toBe(9);
    expect(recentUse(cabinet.medicine, march('15:09', 3))).toMatchObject({ doses: 1, last: { at: march('15:10') } });
    expect(recentUse(cabinet.medicine, march('15:10', 3)).doses).toBe(0);
  });

  it('asks about two people’s reports minutes apart, but not about one person’s', () => {
    const cabinet = new Cabinet({ frequency: { type: 'asNeeded' }, times: [] });
    cabinet.log(asNeededEvent(cabinet.medicine, 1, march('15:00')));
    cabinet.log(asNeededEvent(cabinet.medicine, 1, march('15:10')));
    cabinet.log(asNeededEvent(cabinet.medicine, 1, march('15:20')), CARER);
    expect(cabinet.doses(march('16:00')).map(({ doubling }) => doubling)).toEqual([undefined, 'unanswered']);
  });
});

describe('cautions', () => {
  it('warn that the next dose is close when the missed 08:00 is tapped at 19:45', () => {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'] });
    const missed = cabinet.dose(march('19:45'));
    expect(isRoutine(missed, march('19:45'))).toBe(false);
    expect(cautionsFor(missed, march('19:45')).nextAt).toBe(march('20:00'));
    expect(cautionsFor(missed, march('10:00')).nextAt).toBeUndefined();
  });

  it('keep the 20:00 dose out of one-tap logging after the 08:00 was taken at 19:45', () => {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'] });
    const evening = () => cabinet.doses(march('20:00'))[1];
    expect(isRoutine(evening(), march('20:00'))).toBe(true);
    cabinet.take(march('19:45'));
    expect(isRoutine(evening(), march('20:00'))).toBe(false);
  });

  it('warn when a weekly medicine is moved to the day after it was taken', () => {
    const cabinet = new Cabinet({ frequency: { type: 'weekdays', days: [1] } });
    cabinet.take(march('08:00', 1), { day: 1 });
    cabinet.edit(march('12:00', 1), { frequency: { type: 'weekdays', days: [2] } });
    expect(cautionsFor(cabinet.dose(march('08:00')), march('08:00')).takenRecently.at).toBe(march('08:00', 1));
  });

  it('stop offering a missed dose after the next one, or once the medicine is stopped', () => {
    const cabinet = new Cabinet();
    const offered = (now) => mayTakeLate(cabinet.dose(now), now);
    expect([offered(march('19:00')), offered(march('09:00', 3))]).toEqual([true, false]);
    cabinet.edit(march('12:00'), { stopped: true });
    expect(offered(march('19:00'))).toBe(false);
  });

  it('record a late dose at the strength in force when it is taken', () => {
    const cabinet = new Cabinet();
    cabinet.edit(march('10:00'), { dose: '5 mg' });
    expect(cabinet.take(march('10:15')).dose).toBe('5 mg');
  });
});

describe('offline actions', () => {
  const step = fc.record({
    action: fc.constantFrom('take', 'skip', 'undo', 'same', 'separate', 'refill', 'recount', 'move', 'stop'),
    by: fc.constantFrom(OWNER, CARER),
    index: fc.nat(1),
    minute: fc.integer({ min: 0, max: 12 }).map((hour) => 450 + hour * 60),
  });

  function play(steps) {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'] });
    const offline = cabinet.doses(0);
    for (const { action, by, index, minute } of steps) {
      const at = march('00:00') + minute * MINUTE;
      const seen = cabinet.doses(at)[index];
      if (action === 'take') cabinet.log(takenEvent(offline[index], at), by);
      else if (action === 'skip') cabinet.log(skippedEvent(offline[index], at), by);
      else if (action === 'refill' || action === 'recount') cabinet.stock(action, 5 + index, at);
      else if (action === 'move') cabinet.edit(at, { times: [index ? '09:00' : '12:00', '21:00'] });
      else if (action === 'stop') cabinet.edit(at, { stopped: !index });
      else if (seen && action === 'undo') cabinet.log(undoEvent(seen, seen.reports.slice(0, 1), at), by);
      else if (seen) cabinet.log(answerEvent(seen, action === 'separate', at), by);
    }
    return cabinet;
  }

  const outcome = (cabinet) => ({
    doses: cabinet.doses(march('23:00')).map(({ medicine, ...dose }) => dose),
    supply: cabinet.supply(),
  });

  it('converge in any order and with any repetition', () => {
    fc.assert(
      fc.property(fc.array(step, { maxLength: 12 }), fc.infiniteStream(fc.nat(50)), (steps, ranks) => {
        const cabinet = play(steps);
        const expected = outcome(cabinet);
        for (const [kind, records] of Object.entries(cabinet.records)) {
          const arrivals = [...records, ...records].map((record) => [ranks.next().value, record]);
          arrivals.sort(([a], [b]) => a - b);
          cabinet.records[kind] = [...new Map(arrivals.map(([, record]) => [record.id, record])).values()];
        }
        expect(outcome(cabinet)).toEqual(expected);
      }),
    );
  });

  it('never lose a report, and never take the supply below zero', () => {
    fc.assert(
      fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
        const cabinet = play(steps.filter(({ action }) => action !== 'undo'));
        const reported = cabinet.records.doseEvent.filter(({ action }) => action !== 'answer');
        expect(cabinet.doses(march('23:00')).flatMap(({ reports }) => reports)).toHaveLength(reported.length);
        expect(supplyOf(medicinesOf(cabinet.records, NEW_YORK)[0], 0).left).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});
