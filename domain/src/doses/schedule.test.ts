import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildZone, clockTimeOf, HOUR, MINUTE, switchZone } from '../time';
import { cautionsFor, dosesOn, dosesToday, nextDates, previewMove, takenEvent } from '.';
import { Cabinet, CARER, dateIn, march, NEW_YORK } from './testing';

const daysWithDoses = (cabinet, from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index).filter((day) => cabinet.doses(0, day).length);
const timesOf = (doses) => doses.map(({ scheduledAt }) => clockTimeOf(NEW_YORK, scheduledAt));

describe('frequencies', () => {
  it('gives a Mondays-only medicine five doses in March 2027', () => {
    const cabinet = new Cabinet({ frequency: { type: 'weekdays', days: [1] } });
    expect(daysWithDoses(cabinet, 1, 31)).toEqual([1, 8, 15, 22, 29]);
  });

  it('keeps every other day in step through a missed dose and the end of the month', () => {
    const cabinet = new Cabinet({ frequency: { type: 'interval', days: 2 } });
    expect(cabinet.dose(march('12:00', 3), 3).status).toBe('missed');
    expect(nextDates(cabinet.medicine, march('12:00', 3), 1)).toEqual(['2027-03-05']);
    expect(nextDates(cabinet.medicine, march('12:00', 30), 2)).toEqual(['2027-03-31', '2027-04-02']);
  });

  it('ends a 10-day course after day 10', () => {
    expect(daysWithDoses(new Cabinet({ endDate: dateIn(10) }), 9, 12)).toEqual([9, 10]);
  });

  it('has no doses during a hospital pause', () => {
    const cabinet = new Cabinet();
    cabinet.edit(march('12:00', 5), { pause: { from: dateIn(9), to: dateIn(13) } });
    expect(daysWithDoses(cabinet, 8, 14)).toEqual([8, 14]);
  });

  it('keeps a pause in history after it is ended early', () => {
    const cabinet = new Cabinet();
    cabinet.edit(march('07:00', 9), { pause: { from: dateIn(9), to: null } });
    cabinet.edit(march('12:00', 11), { pause: null });
    expect(daysWithDoses(cabinet, 8, 13)).toEqual([8, 12, 13]);
  });
});

describe('edits', () => {
  it('still shows 10 mg on the 8th after it becomes 5 mg on the 14th', () => {
    const cabinet = new Cabinet();
    cabinet.edit(march('12:00', 5), { dose: '5 mg' }, dateIn(14));
    expect([8, 13, 14].map((day) => cabinet.dose(march('12:00', 20), day).dose)).toEqual(['10 mg', '10 mg', '5 mg']);
  });

  it('starts tomorrow when added after today’s slot', () => {
    const cabinet = new Cabinet({ addedAt: march('15:00') });
    expect(daysWithDoses(cabinet, 1, 3)).toEqual([3]);
  });

  it.each(['08:30', '12:00'])('asks for no second dose when a taken slot is moved later at %s', (time) => {
    const cabinet = new Cabinet();
    cabinet.take(march('08:00'));
    cabinet.edit(march(time), { times: [time === '08:30' ? '09:00' : '18:00'] });
    expect(cabinet.doses(march('18:00')).map(({ status }) => status)).toEqual(['taken']);
    expect(timesOf(cabinet.doses(0, 3))).not.toEqual(['08:00']);
  });

  it('asks for no second dose when a time is removed in one edit and another added in the next', () => {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'] });
    cabinet.take(march('07:40'));
    cabinet.edit(march('07:45'), { times: ['20:00'] });
    cabinet.edit(march('07:46'), { times: ['09:00', '20:00'] });
    expect(cabinet.doses(march('09:00')).map(({ status }) => status)).toEqual(['taken', 'upcoming']);
  });

  it('counts a dose logged under the old time by a device that missed the edit', () => {
    const cabinet = new Cabinet();
    const stale = takenEvent(cabinet.dose(march('08:00')), march('08:00'));
    cabinet.edit(march('18:00', 1), { times: ['11:00'] });
    cabinet.log(stale, CARER);
    expect(cabinet.doses(march('11:00')).map(({ status }) => status)).toEqual(['taken']);
  });

  it('drops tonight’s dose as soon as it is removed, and keeps this morning’s', () => {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'] });
    cabinet.edit(march('10:00'), { frequency: { type: 'weekdays', days: [1] } });
    expect(timesOf(cabinet.doses(march('20:00')))).toEqual(['08:00']);
  });

  it('keeps today’s time when the new one has already passed', () => {
    const cabinet = new Cabinet({ times: ['20:00'] });
    cabinet.edit(march('10:00'), { times: ['08:00'] });
    expect(timesOf(cabinet.doses(march('10:00')))).toEqual(['20:00']);
  });

  it('stops asking for a due dose once the medicine is stopped, and shows a new strength at once', () => {
    const cabinet = new Cabinet();
    cabinet.edit(march('08:10'), { dose: '5 mg' });
    expect(cabinet.dose(march('08:15'))).toMatchObject({ status: 'due', dose: '5 mg' });
    cabinet.edit(march('08:20'), { stopped: true });
    expect(cabinet.doses(march('08:21'))).toEqual([]);
  });

  it('keeps both of two edits made apart to different fields', () => {
    const cabinet = new Cabinet();
    cabinet.edit(march('13:00'), { times: ['09:00'] });
    cabinet.edit(march('12:00'), { dose: '5 mg' });
    expect(cabinet.dose(0, 3)).toMatchObject({ dose: '5 mg', scheduledAt: march('09:00', 3) });
  });

  it('lets a later real edit win over one from a device dated 2031', () => {
    const cabinet = new Cabinet();
    cabinet.edit(Date.UTC(2031, 0), { dose: '20 mg' });
    cabinet.records.medicationChange[0].receivedAt = march('12:00');
    cabinet.edit(march('12:00', 3), { dose: '5 mg' });
    expect([3, 4].map((day) => cabinet.dose(0, day).dose)).toEqual(['20 mg', '5 mg']);
    expect(dosesOn(cabinet.medicines, '2031-06-01', 0)[0].dose).toBe('5 mg');
  });

  const times = fc
    .uniqueArray(fc.integer({ min: 0, max: 47 }), { minLength: 1, maxLength: 4 })
    .map((halves) => halves.map((half) => clockTimeOf(NEW_YORK, march('00:00') + half * 30 * MINUTE)));
  const edits = fc.array(fc.record({ minute: fc.integer({ min: 1, max: 1439 }), times }), { maxLength: 4 });

  it('never gives a day more doses than its largest schedule has, or one dose two names', () => {
    fc.assert(
      fc.property(times, edits, (first, later) => {
        const cabinet = new Cabinet({ times: first });
        for (const edit of later) cabinet.edit(march('00:00') + edit.minute * MINUTE, { times: edit.times });
        const keys = cabinet.doses(0).map(({ key }) => key);
        expect(keys.length).toBeLessThanOrEqual(Math.max(first.length, ...later.map((edit) => edit.times.length)));
        expect(new Set(keys).size).toBe(keys.length);
      }),
    );
  });

  it('never changes which doses had been missed before an edit', () => {
    fc.assert(
      fc.property(times, edits, (first, later) => {
        const cabinet = new Cabinet({ times: first });
        for (const edit of [...later].sort((a, b) => a.minute - b.minute)) {
          const at = march('00:00') + edit.minute * MINUTE;
          const missed = () =>
            [...cabinet.doses(at, 1), ...cabinet.doses(at)]
              .filter(({ status }) => status === 'missed')
              .map(({ key, dose, scheduledAt }) => [key, dose, scheduledAt]);
          const before = missed();
          cabinet.edit(at, { times: edit.times, dose: `${edit.minute} mg` });
          expect(missed()).toEqual(before);
        }
      }),
    );
  });
});

describe('clocks', () => {
  const instantsOn = (time, date) =>
    dosesOn(new Cabinet({ times: [time] }).medicines, date, 0).map(({ scheduledAt }) =>
      new Date(scheduledAt).toISOString().slice(11, 16),
    );

  it('keeps 08:00 local when the clocks go forward', () => {
    expect([instantsOn('08:00', dateIn(13)), instantsOn('08:00', dateIn(14))]).toEqual([['13:00'], ['12:00']]);
  });

  it('gives one dose for a time that is skipped, and one for a time that repeats', () => {
    expect(instantsOn('02:30', '2027-03-14')).toEqual(['07:30']);
    expect(instantsOn('01:30', '2027-11-07')).toEqual(['05:30']);
  });

  it('shows tomorrow’s 00:30 dose at 23:45, and yesterday’s 23:30 dose at 00:10', () => {
    const dueAt = (cabinet, now) => dosesToday(cabinet.medicines, now).filter(({ status }) => status === 'due');
    const early = new Cabinet({ times: ['00:30'], earlyWindowMin: 60 });
    expect(dueAt(early, march('23:45'))).toMatchObject([{ date: dateIn(3) }]);
    expect(dueAt(new Cabinet({ times: ['23:30'] }), march('00:10', 3))).toMatchObject([{ date: dateIn(2) }]);
  });

  it('gives the owner’s day to a member three zones west', () => {
    const tenAtNightInLosAngeles = Date.parse('2027-03-02T22:00-08:00');
    expect(dosesToday(new Cabinet().medicines, tenAtNightInLosAngeles)).toMatchObject([{ date: dateIn(3) }]);
  });

  it('asks for no second dose after a flight west, and previews the longer gap', () => {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'] });
    const losAngeles = buildZone('America/Los_Angeles');
    const landing = Date.parse('2027-03-02T18:30-08:00');
    cabinet.take(march('20:00'), { index: 1 });
    expect(previewMove(cabinet.medicines, losAngeles, landing)).toMatchObject([
      { usualGap: 12 * HOUR, gap: 15 * HOUR },
    ]);

    cabinet.zone = switchZone(NEW_YORK, losAngeles, landing);
    expect(cabinet.doses(Date.parse('2027-03-02T20:00-08:00')).map(({ status }) => status)).toEqual([
      'missed',
      'taken',
    ]);
    expect(cabinet.dose(landing, 3).scheduledAt).toBe(Date.parse('2027-03-03T08:00-08:00'));
  });

  it('previews the shorter gap after a flight east, and warns before the dose that follows it', () => {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'] });
    const athens = buildZone('Europe/Athens');
    cabinet.take(march('08:00'));
    expect(previewMove(cabinet.medicines, athens, march('09:00'))).toMatchObject([{ gap: 5 * HOUR }]);

    cabinet.zone = switchZone(NEW_YORK, athens, march('09:00'));
    const evening = cabinet.doses(march('13:00'))[1];
    expect(evening.status).toBe('due');
    expect(cautionsFor(evening, march('13:00')).takenRecently.at).toBe(march('08:00'));
  });
});
