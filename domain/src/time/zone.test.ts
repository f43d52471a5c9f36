import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildZone, clockTimeOf, HOUR, instantOf, localDateOf, mondayOf, spanOfDay, switchZone } from '.';

const newYork = buildZone('America/New_York');
const iso = (at) => new Date(at).toISOString();

test.each([
  ['2027-03-13', '08:00', '2027-03-13T13:00:00.000Z'],
  ['2027-03-14', '08:00', '2027-03-14T12:00:00.000Z'],
  ['2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('%s %s in New York is %s', (date, time, expected) => {
  expect(iso(instantOf(newYork, date, time))).toBe(expected);
});

test('the days on which clocks change last 23 and 25 hours', () => {
  const hours = ['2027-03-14', '2027-11-07'].map((date) => spanOfDay(newYork, date)).map((d) => (d.to - d.from) / HOUR);
  expect(hours).toEqual([23, 25]);
});

test('a week starts on Monday', () => {
  expect(['2027-03-01', '2027-03-07'].map(mondayOf)).toEqual(['2027-03-01', '2027-03-01']);
});

test('switching zone moves later times and leaves earlier ones', () => {
  const moved = switchZone(newYork, buildZone('America/Los_Angeles'), Date.parse('2027-03-03T03:00Z'));
  expect(iso(instantOf(moved, '2027-03-02', '20:00'))).toBe('2027-03-03T01:00:00.000Z');
  expect(iso(instantOf(moved, '2027-03-03', '08:00'))).toBe('2027-03-03T16:00:00.000Z');
});

test.each(['America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Africa/Casablanca'])(
  'the table for %s agrees with the time zone database',
  (timeZone) => {
    const zone = buildZone(timeZone);
    const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2016, 0), max: Date.UTC(2044, 0) }), (at) => {
        expect(`${localDateOf(zone, at)} ${clockTimeOf(zone, at)}`).toBe(format.format(at));
      }),
    );
  },
);
