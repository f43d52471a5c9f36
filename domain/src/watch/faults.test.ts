import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildZone, clockTimeOf, DAY, HOUR, instantOf, MINUTE } from '../time';
import { coverAt, lastDay, newCoverage, stateAt, timeCovered, withHeartbeat, withWatch } from './coverage';
import { reviewFault, wakingTime } from './faults';
import { sleepHoursSchema, USUAL_SLEEP } from './settings';

const zone = buildZone('America/New_York', 2027, 2028);
const START = instantOf(zone, '2027-03-01', '09:00');
const WORN = { battery: 80, charging: false, worn: true, permissions: { falls: true, location: true } };
const CHARGING = { ...WORN, charging: true, worn: false };
const OFF_WRIST = { ...WORN, worn: false };

const pair = (coverage, id, platform = 'wearos') => withWatch(coverage, { id, name: id, platform, pairedAt: START });

/** Plays what a watch sends each five minutes, reviewing only when the server would. */
function wear(length, heartbeatAt, { sleep = USUAL_SLEEP, pausedUntil } = {}) {
  let coverage = { ...pair(newCoverage(START), 'watch'), pausedUntil };
  let reviewAt = START;
  const told = [];
  let saves = 0;
  for (let now = START; now < START + length; now += 5 * MINUTE) {
    const heartbeat = heartbeatAt(now - START, clockTimeOf(zone, now));
    const heard = heartbeat ? withHeartbeat(coverage, 'watch', { ...heartbeat, at: now }, now) : coverage;
    if (heard === coverage && now < reviewAt) continue;
    const review = reviewFault(heard, now, { zone, sleep });
    if (review.action) told.push({ action: review.action, time: clockTimeOf(zone, now), cause: stateAt(heard, now) });
    coverage = { ...heard, fault: review.fault };
    reviewAt = review.reviewAt ?? Infinity;
    saves++;
  }
  return { told, coverage, saves, toTeam: told.filter(({ action }) => action === 'tellTeam') };
}

describe('faults', () => {
  test('a month of ordinary wear, charged nightly and over a clock change, tells the team nothing', () => {
    const day = fc.record({
      up: fc.constantFrom('06:15', '07:30', '08:45', '09:30'),
      bed: fc.constantFrom('20:45', '21:30', '22:30', '23:40'),
      quietOnCharger: fc.boolean(),
      outOfRange: fc.constantFrom(['00:00', '00:00'], ['13:00', '14:30'], ['14:00', '17:00']),
    });
    fc.assert(
      fc.property(fc.array(day, { minLength: 32, maxLength: 32 }), (month) => {
        const { toTeam } = wear(31 * DAY, (elapsed, time) => {
          const { up, bed, quietOnCharger, outOfRange } = month[Math.floor((elapsed + 6 * HOUR) / DAY)];
          if (time < up || time >= bed) return quietOnCharger ? undefined : CHARGING;
          if (time >= outOfRange[0] && time < outOfRange[1]) return undefined;
          return time >= '10:30' && time < '11:00' ? OFF_WRIST : WORN;
        });
        expect(toTeam).toEqual([]);
      }),
      { numRuns: 10 },
    );
  });

  test('a watch left in a drawer until it runs flat gives one nudge and one alert', () => {
    const { told } = wear(31 * DAY, (elapsed) => {
      if (elapsed <= HOUR) return WORN;
      return elapsed < 2 * DAY ? { ...OFF_WRIST, battery: 80 - (80 * elapsed) / (2 * DAY) } : undefined;
    });
    expect(told).toEqual([
      { action: 'nudgeWearer', time: '12:00', cause: 'offWrist' },
      { action: 'tellTeam', time: '14:00', cause: 'offWrist' },
    ]);
  });

  test.each([
    ['battery', (elapsed) => (elapsed === 0 ? { ...WORN, battery: 4 } : undefined)],
    ['silent', (elapsed) => (elapsed === 0 ? WORN : undefined)],
    ['permission', () => ({ ...WORN, permissions: { falls: false, location: true } })],
    ['charging', () => CHARGING],
  ])('the alert names the cause: %s', (cause, heartbeatAt) => {
    expect(wear(DAY, heartbeatAt).toTeam).toEqual([{ action: 'tellTeam', time: '13:00', cause }]);
  });

  test('silence that starts in the evening is told after the night', () => {
    expect(wear(2 * DAY, (elapsed) => (elapsed <= 12 * HOUR ? WORN : undefined)).toTeam).toMatchObject([
      { time: '11:00' },
    ]);
  });

  test('a pause holds faults back until four waking hours after it ends', () => {
    expect(wear(3 * DAY, () => undefined, { pausedUntil: START + DAY + HOUR }).toTeam).toMatchObject([
      { time: '14:00' },
    ]);
  });

  test('a watch that flickers is one episode, which ends once it stays', () => {
    const { told } = wear(6 * DAY, (elapsed) => (elapsed >= 5 * DAY || elapsed % (7 * HOUR) === 0 ? WORN : undefined));
    expect(told.map(({ action }) => action)).toEqual(['nudgeWearer', 'tellTeam', 'end']);
  });

  test('sleep by day is allowed for', () => {
    expect(wakingTime(START, START + DAY, { zone, sleep: { from: '08:00', until: '15:00' } })).toBe(17 * HOUR);
  });

  test('sleep hours cannot swallow the day', () => {
    expect(sleepHoursSchema.safeParse({ from: '08:00', until: '07:00' }).success).toBe(false);
  });
});

describe('coverage', () => {
  test('steady heartbeats are saved four times an hour', () => {
    expect(wear(DAY, () => WORN).saves).toBe(96);
  });

  test('the strip shows silence that no write has recorded', () => {
    const { coverage } = wear(3 * HOUR, (elapsed) => (elapsed < HOUR ? WORN : elapsed === HOUR ? CHARGING : undefined));
    const strip = lastDay(coverage, START + 5 * HOUR);
    expect(strip.map(({ state, from, to }) => [state, (to - from) / MINUTE])).toEqual([
      ['noWatch', 19 * 60],
      ['covered', 60],
      ['charging', 50],
      ['silent', 190],
    ]);
    expect(timeCovered(strip)).toBe(HOUR);
  });

  test('a worn watch with nobody to tell is not cover', () => {
    const { coverage } = wear(HOUR, () => WORN);
    expect([true, false].map((can) => coverAt(coverage, START + HOUR, can).state)).toEqual(['covered', 'noRecipient']);
  });

  test('a second watch covers for the first, but a simulator does not', () => {
    const beside = (platform) =>
      withHeartbeat(
        pair(pair(newCoverage(START), 'first'), 'second', platform),
        'second',
        { ...WORN, at: START },
        START,
      );
    expect(['watchos', 'simulator'].map((platform) => stateAt(beside(platform), START))).toEqual(['covered', 'silent']);
  });

  test('a heartbeat that arrives hours late is not cover now', () => {
    const now = START + 3 * HOUR;
    expect(stateAt(withHeartbeat(pair(newCoverage(START), 'watch'), 'watch', { ...WORN, at: START }, now), now)).toBe(
      'silent',
    );
  });
});
