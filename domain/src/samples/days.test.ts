import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { buildZone, MINUTE, UTC } from '../time';
import { summariseDays } from './days';
import { dailyValues, fromLatestSource } from './metrics';
import { STAGE } from './sample';
import { march, measured, slept, walked } from './testing/samples';

const newYork = buildZone('America/New_York');
const on = (day, samples, zone = UTC) => summariseDays(samples, zone).find(({ date }) => Number(date.slice(8)) === day);

describe('sleep', () => {
  it('belongs to the date of waking, even across a gap before midnight', () => {
    const samples = [slept('1 22:00', '1 23:30'), slept('2 00:10', '2 06:00')];
    expect(on(1, samples)).toBeUndefined();
    expect(on(2, samples).sleep).toMatchObject({ totalMin: 440, napMin: 0, night: { asleepMin: 440, inBedMin: 480 } });
  });

  it('leaves out time awake and in bed', () => {
    const samples = [
      slept('1 22:00', '2 08:00', STAGE.inBed),
      slept('1 23:00', '2 03:00', STAGE.light),
      slept('2 03:00', '2 03:30', STAGE.awake),
      slept('2 03:30', '2 07:00', STAGE.rem),
    ];
    expect(on(2, samples).sleep.totalMin).toBe(450);
    expect(on(2, samples).sleep.night.stages).toEqual([
      [STAGE.light, 0, 240],
      [STAGE.awake, 240, 30],
      [STAGE.rem, 270, 210],
    ]);
  });

  it('counts a resent, growing session once', () => {
    expect(on(2, [slept('1 23:00', '2 03:00'), slept('1 23:00', '2 07:00')]).sleep.totalMin).toBe(480);
  });

  it('takes the watch over the phone, unless the watch ran out early', () => {
    const phone = slept('1 22:30', '2 07:30', STAGE.asleep, 'iPhone');
    expect(on(2, [phone, slept('1 23:00', '2 06:00')]).sleep.totalMin).toBe(420);
    expect(on(2, [phone, slept('1 23:00', '2 01:00')]).sleep.totalMin).toBe(540);
  });

  it('keeps time in bed out of the total and the baseline', () => {
    const days = summariseDays([slept('1 23:00', '2 07:00', STAGE.inBed)], UTC);
    expect(days[0].sleep).toMatchObject({ totalMin: undefined, night: { asleepMin: undefined, inBedMin: 480 } });
    expect(dailyValues(days, 'sleepMin')).toEqual([]);
  });

  it('keeps a nap apart, but not the second half of a broken night', () => {
    const samples = [slept('1 23:00', '2 02:00'), slept('2 04:00', '2 07:00'), slept('2 14:00', '2 14:45')];
    expect(on(2, samples).sleep).toMatchObject({ totalMin: 405, napMin: 45, night: { asleepMin: 360 } });
    expect(on(2, samples.slice(2)).sleep.night).toBeUndefined();
  });

  it('treats a shift worker’s daytime sleep as the night', () => {
    expect(on(2, [slept('2 09:00', '2 16:00')]).sleep.night.asleepMin).toBe(420);
  });

  it('is an hour shorter on the night that clocks go forward', () => {
    // 23:00 to 07:00 on New York's clocks.
    expect(on(14, [slept('14 04:00', '14 11:00')], newYork).sleep.totalMin).toBe(420);
  });

  it('is dated by the clock where a traveller woke', () => {
    const inTokyo = { ...slept('1 14:00', '1 22:00'), offsetMin: 540 };
    expect(on(2, [inTokyo], newYork).sleep.totalMin).toBe(480);
  });
});

describe('steps', () => {
  it('are missing, not zero, on a day that the device was not worn', () => {
    expect(summariseDays([walked('1 08:00', '1 09:00', 0)], UTC)).toEqual([]);
  });

  it('come from the watch where both counted, and from the phone where only it did', () => {
    const phone = [walked('1 08:00', '1 09:00', 1200, 'iPhone'), walked('1 12:00', '1 13:00', 500, 'iPhone')];
    expect(on(1, [...phone, walked('1 08:00', '1 09:00', 1000), walked('1 12:00', '1 13:00', 0)]).steps.count).toBe(
      1500,
    );
  });

  it('are not added to another source’s total for the day', () => {
    const hourly = [walked('1 08:00', '1 09:00', 3000), walked('1 17:00', '1 18:00', 3000)];
    expect(on(1, [...hourly, walked('1 07:00', '1 22:00', 6100, 'ring')]).steps.count).toBe(6100);
  });

  it('take a count that has grown in place of the earlier one', () => {
    expect(on(1, [walked('1 07:00', '1 12:00', 3000), walked('1 07:00', '1 22:00', 8000)]).steps.count).toBe(8000);
  });

  it('are shared across the owner’s midnight', () => {
    const days = summariseDays([walked('2 04:30', '2 05:30', 1000)], newYork);
    expect(days.map(({ date, steps }) => [date, steps.count])).toEqual([
      ['2027-03-01', 500],
      ['2027-03-02', 500],
    ]);
  });
});

describe('vitals', () => {
  const night = slept('1 23:00', '2 07:00');

  it('leave out the zeros of an unworn device', () => {
    expect(on(2, [night, measured('hrv', '2 03:00', 0), measured('restingHr', '2 03:00', 0)])).toMatchObject({
      overnight: { hr: undefined, hrv: undefined },
    });
  });

  it('give the night its own median pulse, without the day’s', () => {
    const asleep = [54, 55, 56, 57, 90].map((value, hour) => measured('hr', `2 0${hour}:00`, value));
    const day = on(2, [night, ...asleep, measured('hr', '2 12:00', 120), measured('restingHr', '2 12:00', 64)]);
    expect(day.overnight.hr).toEqual({ value: 56, source: 'watch', type: 'hr' });
    expect(day.vitals.hr).toMatchObject({ count: 6, min: 54, max: 120, latest: { value: 120 } });
  });

  it('start a new baseline with a new device', () => {
    const days = summariseDays([measured('hrv', '1 03:00', 30, 'old'), measured('hrv', '2 03:00', 60, 'new')], UTC);
    expect(fromLatestSource(dailyValues(days, 'nightHrv')).map(({ value }) => value)).toEqual([60]);
  });
});

describe('totals', () => {
  const start = march('1 00:00');
  const sample = fc
    .record({
      type: fc.constantFrom('steps', 'sleepStage', 'hr'),
      level: fc.nat(5),
      minute: fc.nat(3 * 24 * 60),
      length: fc.nat(400),
      source: fc.constantFrom('watch', 'ring', 'iPhone'),
    })
    .map(({ type, level, minute, length, source }) => ({
      type,
      value: type === 'sleepStage' ? level : level * 40,
      at: start + minute * MINUTE,
      endAt: start + (minute + length) * MINUTE,
      source,
    }));
  const samples = fc.array(sample, { maxLength: 40, size: 'max' });
  const totalsOf = (some) => {
    const days = summariseDays(some, newYork);
    return [sumBy(days, (day) => day.steps?.count ?? 0), sumBy(days, (day) => day.sleep?.totalMin ?? 0)];
  };

  it('do not change when samples are repeated or reordered', () => {
    const withRepeats = samples.chain((once) =>
      fc.tuple(fc.constant(once), fc.shuffledSubarray(once), fc.shuffledSubarray(once, { minLength: once.length })),
    );
    fc.assert(
      fc.property(withRepeats, ([once, repeats, shuffled]) => {
        expect(summariseDays([...repeats, ...shuffled], newYork)).toEqual(summariseDays(once, newYork));
      }),
    );
  });

  it('do not grow when a second source records the same time', () => {
    fc.assert(
      fc.property(
        samples,
        fc.constantFrom('band', 'iPhone'),
        fc.double({ min: 0.5, max: 1, noNaN: true }),
        (mixed, source, share) => {
          const own = mixed.map((each) => ({ ...each, source: 'watch' }));
          const second = own.map((each) => ({
            ...each,
            source,
            value: each.type === 'steps' ? each.value * share : each.value,
          }));
          expect(totalsOf([...own, ...second])).toEqual(totalsOf(own));
        },
      ),
    );
  });
});
