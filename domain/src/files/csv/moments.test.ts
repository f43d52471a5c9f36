import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../../time';
import { contentsOf, libreFile, libreRow, outcomeOf } from '../testing/fixtures';

const fileOf = (...stamps) => libreFile(stamps.map((stamp) => libreRow(`"${stamp}"`)));
const timesOf = (file, options?) =>
  contentsOf(file, options).samples.map(({ at }) => new Date(at).toISOString().slice(0, 16));

describe('dates and times', () => {
  it.each([
    '2025-03-16T21:05:00',
    '2025-03-16T22:05:00.000+01:00',
    '2025/3/16 21:05',
    '16.03.2025, 21:05',
    '3/16/25 9:05 PM',
    '16/03/2025 9:05 p. m.',
    '16.3.2025 21.05',
    '09:05:00PM Mar 16, 2025',
    'Sun, 16 March 2025 21:05',
    '16-Mar-25 21:05',
    '16. März 2025 21:05',
    '16 de marzo de 2025 21:05',
    '16 mrt. 2025 21:05',
    '2025年3月16日 午後9:05',
  ])('reads %s', (stamp) => {
    expect(timesOf(fileOf(stamp))).toEqual(['2025-03-16T21:05']);
  });

  it.each([
    '2025-02-30 10:00',
    '2025-03-16 24:10',
    '2025-03-16',
    '45732.5',
    '2025-03-16 10:00 EST',
    '16 Foo 2025 10:00',
  ])('refuses %s, naming its row', (stamp) => {
    expect(outcomeOf(fileOf(stamp))).toMatchObject({ code: 'badValue', row: 3, value: stamp });
  });

  it("follows the zone's rules of the file's year", () => {
    expect(timesOf(fileOf('2005-03-20 12:00', '2025-03-20 12:00'), { zone: 'America/New_York' })).toEqual([
      '2005-03-20T17:00',
      '2025-03-20T16:00',
    ]);
  });

  it('gives back any series written on a local clock, across changes of the clocks', () => {
    const changes = ['2021-10-31T00:00Z', '2024-03-31T00:00Z', '1999-10-31T00:00Z'].map(Date.parse);
    const clock = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin', dateStyle: 'short', timeStyle: 'short' });
    fc.assert(
      fc.property(fc.constantFrom(...changes), fc.integer({ min: 0, max: 120 }), (change, lead) => {
        const instants = Array.from({ length: 20 }, (_, step) => change + (step * 15 - lead) * MINUTE);
        const { samples } = contentsOf(fileOf(...instants.map((at) => clock.format(at))), { zone: 'Europe/Berlin' });
        expect(samples.map(({ at }) => at)).toEqual(instants);
      }),
    );
  });
});

describe('the order of day and month', () => {
  it('is settled for the whole file by one part above 12', () => {
    expect(timesOf(fileOf('02/03/2025 10:00', '02/13/2025 10:00'))[0]).toBe('2025-02-03T10:00');
  });

  it('is the one that makes readings contiguous', () => {
    expect(timesOf(fileOf('01/11/2025 23:30', '01/11/2025 23:45', '02/11/2025 00:00'))[0]).toBe('2025-11-01T23:30');
  });

  it("is the one that fits the file's name", () => {
    expect(timesOf(fileOf('11/05/2026 23:10'), { name: 'Ring_20260511231000.csv' })).toEqual(['2026-05-11T23:10']);
  });

  it('is otherwise asked, and then follows the answer', () => {
    const file = fileOf('04/03/2025 10:00', '05/03/2025 10:00');
    expect(outcomeOf(file)).toMatchObject({
      status: 'question',
      example: '04/03/2025 10:00',
      choices: [
        { order: 'DMY', date: '2025-03-04' },
        { order: 'MDY', date: '2025-04-03' },
      ],
    });
    expect(timesOf(file, { dateOrder: 'MDY' })).toEqual(['2025-04-03T10:00', '2025-05-03T10:00']);
  });

  it('is not asked where both orders agree', () => {
    expect(timesOf(fileOf('04/04/2025 10:00'))).toEqual(['2025-04-04T10:00']);
  });

  it('cannot change within a file', () => {
    expect(outcomeOf(fileOf('13/02/2025 10:00', '02/14/2025 10:00'))).toMatchObject({ code: 'badValue', row: 4 });
  });

  it('is never guessed wrongly for a continuous series', () => {
    const start = fc.integer({ min: Date.UTC(2020, 0) / MINUTE, max: Date.UTC(2030, 0) / MINUTE });
    fc.assert(
      fc.property(
        start,
        fc.constantFrom('en-US', 'en-GB', 'de'),
        fc.integer({ min: 1, max: 60 }),
        (minute, locale, length) => {
          const clock = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', dateStyle: 'short', timeStyle: 'short' });
          const instants = Array.from({ length }, (_, step) => (minute + step * 60) * MINUTE);
          const outcome = outcomeOf(fileOf(...instants.map((at) => clock.format(at))));
          if (outcome.status !== 'question') expect(outcome).toMatchObject({ samples: instants.map((at) => ({ at })) });
        },
      ),
    );
  });
});
