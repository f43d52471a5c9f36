import { buildZone, DAY, HOUR, MINUTE } from '@hct/domain/time';
import { describeError } from '../src/i18n';
import { formatAge, formatDateTime, formatDay, formatDuration } from '../src/i18n/format';

const now = Date.parse('2027-03-03T06:00Z');

test("writes a moment on the owner's calendar, whatever the device's zone", () => {
  const at = now - 2 * HOUR;
  expect(formatDateTime(buildZone('America/New_York'), at, now)).toMatch(/^Yesterday, (11:00 PM|23:00)$/);
  expect(formatDateTime(buildZone('Asia/Tokyo'), at, now)).toMatch(/^Today, (1:00 PM|13:00)$/);
});

test('names the year only when it is another', () => {
  expect(formatDay('2027-03-08', '2027-03-03')).toBe('Mon 8 Mar');
  expect(formatDay('2026-12-30', '2027-03-03')).toBe('30 Dec 2026');
});

test.each([
  [-5 * MINUTE, 'just now'],
  [3.9 * MINUTE, '3 min ago'],
  [90 * MINUTE, '1 h 30 min ago'],
  [5.5 * HOUR, '5 h ago'],
  [3 * DAY, '3 days ago'],
])('gives an age of %d ms as "%s"', (age, words) => {
  expect(formatAge(now - age, now)).toBe(words);
});

test('rounds a duration up into the next hour', () => {
  expect(formatDuration(119.7 * MINUTE)).toBe('2 h');
});

test("never shows an error's raw message", () => {
  expect(describeError(new Error('errors.noAccess'))).toBe('No access');
  expect(describeError(new Error('errors'))).toBe('Something went wrong. Try again.');
  expect(describeError(new TypeError('x is not a function'))).toBe('Something went wrong. Try again.');
});

test('chooses plurals without Intl.PluralRules, as on Hermes', () => {
  const original = Intl.PluralRules;
  Object.assign(Intl, { PluralRules: undefined });
  try {
    jest.isolateModules(() => {
      const { t } = jest.requireActual('../src/i18n');
      expect([0, 1, 2].map((count) => t('common.days', { count }))).toEqual(['0 days', '1 day', '2 days']);
    });
  } finally {
    Object.assign(Intl, { PluralRules: original });
  }
});
