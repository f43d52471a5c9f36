import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, SECOND } from '../time';
import { absorb, deadlineOf, idOfIncident, openCheckIn, unanswered, wasLate } from './incident';

const T = Date.UTC(2027, 2, 1, 14);
const fall = (id, second, resolution = 'detected') => ({ id, type: 'fall', at: T + second * SECOND, resolution });
const say = (type, second, incidentId = 'a') => ({ id: `${type}${second}`, type, at: T + second * SECOND, incidentId });
const sos = (second) => ({ id: `sos${second}`, type: 'sos', at: T + second * SECOND });

/** Each signal arrives as it happens, unless it says otherwise. */
const play = (signals, incidents = []) =>
  signals.reduce((recent, { arrives, origin = 'watch', ...signal }) => {
    const changed = absorb(recent, signal, origin, arrives ?? signal.at);
    return changed ? [...recent.filter((each) => idOfIncident(each) !== idOfIncident(changed)), changed] : recent;
  }, incidents);
const states = (...signals) => play(signals).map(({ kind, state }) => `${kind} ${state}`);

test.each([
  ['detected', 'checking'],
  ['dismissed', 'checking'],
  ['confirmed', 'alerted'],
  ['unresponsive', 'alerted'],
  ['rejected', 'ok'],
])('a fall reported as %s is %s', (resolution, state) => {
  expect(states(fall('a', 0, resolution))).toEqual([`fall ${state}`]);
});

test('an answer ends the check-in, and its deadline then does nothing', () => {
  const [incident] = play([fall('a', 0), say('ok', 9)]);
  expect(unanswered(incident, deadlineOf(incident)).state).toBe('ok');
  expect(states(fall('a', 0), say('help', 9))).toEqual(['fall alerted']);
  expect(states(fall('a', 0), sos(9))).toEqual(['fall alerted']);
});

test('the same fall from two sources is one incident with one deadline', () => {
  const incidents = play([fall('a', 0), fall('b', 20, 'dismissed')]);
  expect(incidents.map(deadlineOf)).toEqual([T + 60 * SECOND]);
  expect(states(fall('a', 0), fall('b', 1), say('ok', 9, 'b'))).toEqual(['fall ok']);
});

test('a second source that reports after "I\'m OK" asks nothing, unless the wearer then said that they fell', () => {
  const later = (resolution) => ({ ...fall('b', 1, resolution), arrives: T + 70 * SECOND });
  expect(states(fall('a', 0), say('ok', 9), later('unresponsive'))).toEqual(['fall ok']);
  expect(states(fall('a', 0), say('ok', 9), later('confirmed'))).toEqual(['fall alerted']);
});

test('falling again just after "I\'m OK" opens a new check-in, which the resent answer leaves open', () => {
  expect(states(fall('a', 0), say('ok', 9), fall('b', 20), say('ok', 9))).toEqual(['fall ok', 'fall checking']);
});

test('an old "I did not fall" does not end a new check-in', () => {
  const old = { ...fall('b', -3600, 'rejected'), arrives: T + SECOND };
  expect(states(fall('a', 0), old)).toEqual(['fall checking', 'fall ok']);
});

test('"I\'m OK" after the alert is a false alarm, and asking for help after that is a new SOS', () => {
  expect(states(fall('a', 0, 'confirmed'), say('ok', 9), say('help', 20))).toEqual(['fall falseAlarm', 'sos alerted']);
});

test('a late report keeps its time and still gets a whole check-in', () => {
  const [incident] = play([{ ...fall('a', 0), arrives: T + HOUR }]);
  expect([incident.at, wasLate(incident), deadlineOf(incident)]).toEqual([T, true, T + HOUR + 60 * SECOND]);
});

test('a real fall or SOS during a drill stays real', () => {
  const drill = { ...fall('a', 0), origin: 'drill' };
  expect(openCheckIn(play([drill, fall('b', 5)])).origin).toBe('watch');
  expect(states(drill, sos(5))).toEqual(['fall checking', 'sos alerted']);
});

test('resending any reports changes nothing', () => {
  const second = fc.nat(200);
  const signal = fc.oneof(
    fc
      .tuple(fc.constantFrom('a', 'b', 'c'), second, fc.constantFrom('detected', 'confirmed', 'rejected'))
      .map((x) => fall(...x)),
    fc.tuple(fc.constantFrom('ok', 'help'), second).map((x) => say(...x)),
    second.map(sos),
  );
  fc.assert(
    fc.property(fc.array(signal), (rest) => {
      const signals = [fall('a', 0), ...rest];
      expect(play(signals, play(signals))).toEqual(play(signals));
    }),
  );
});
