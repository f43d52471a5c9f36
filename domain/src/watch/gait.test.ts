import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, datesBetween, UTC } from '../time';
import { summariseDays } from '../samples';
import { findGaitChange, GAIT_HISTORY_DAYS, gaitSeries } from './gait';

const DATES = datesBetween('2027-01-01', addDays('2027-01-01', 400));

/** The days on which a change is told, when each day is judged on what was known by then. */
function daysTold(speeds, { from = 0, metric = 'walkingSpeed' } = {}) {
  const values = [];
  const changes = [];
  speeds.forEach((value, day) => {
    if (value !== undefined) values.push({ date: DATES[day], value });
    if (day < from) return;
    const series = { metric, source: 'iPhone', values: values.slice(-GAIT_HISTORY_DAYS) };
    const change = findGaitChange(series, DATES[day], changes);
    if (change) changes.push(change);
  });
  return changes.map(({ date }) => DATES.indexOf(date));
}

const days = (count, speedOn) => Array.from({ length: count }, (_, day) => speedOn(day));

describe('simulated walkers, with a day-to-day SD of 0.05 m/s and one day in five missing', () => {
  let seed = 1;
  const uniform = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  const walker = (count, dropOn = () => 0) => {
    const usual = 0.7 + 0.6 * uniform();
    return days(count, (day) => (uniform() < 0.2 ? undefined : usual - dropOn(day) + 0.05 * normal()));
  };

  test('1,000 steady ones get under one alert per person-year', { timeout: 300_000 }, async ({ annotate }) => {
    const perYear = days(1000, () => daysTold(walker(365))).flat().length / 1000;
    await annotate(`${perYear} alerts per person-year`);
    expect(perYear).toBeLessThan(1);
  });

  test('90% of 1,000 drops of 0.15 m/s are found within 10 days', async ({ annotate }) => {
    const slowing = () => walker(110, (day) => (day >= 100 ? 0.15 : 0));
    const found = days(1000, () => daysTold(slowing(), { from: 100 })).filter((told) => told.length > 0).length;
    await annotate(`${found} of 1,000 found`);
    expect(found).toBeGreaterThanOrEqual(900);
  });
});

test('one lasting drop is told once, and a further one again', () => {
  expect(daysTold(days(300, (day) => (day < 100 ? 1.1 : day < 200 ? 0.95 : 0.8)))).toEqual([105, 205]);
});

test('three bad days are not a change', () => {
  expect(daysTold(days(120, (day) => (day >= 100 && day < 103 ? 0.5 : 1.1)))).toEqual([]);
});

test('a slow decline that no month shows is found against three months', () => {
  expect(daysTold(days(200, (day) => 1.2 - 0.0025 * Math.max(0, day - 100)))).toHaveLength(1);
});

test('walking faster is never a change', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0.3, max: 2, noNaN: true }), { minLength: 30, maxLength: 60 }), (speeds) => {
      expect(daysTold(speeds.sort((a, b) => a - b))).toEqual([]);
    }),
  );
});

test('a new device that reads lower is not a change', () => {
  const samples = days(60, (day) => ({
    type: 'walkingSpeed',
    at: Date.parse(DATES[day]),
    ...(day < 50 ? { value: 1.2, source: 'iPhone' } : { value: 0.9, source: 'Pixel Watch' }),
  }));
  const series = gaitSeries(summariseDays(samples, UTC), 'walkingSpeed');
  expect(series.map(({ source }) => source)).toEqual(['Pixel Watch', 'iPhone']);
  expect(series.flatMap((each) => findGaitChange(each, DATES[59], []) ?? [])).toEqual([]);
});

test('a fall in weekly steadiness is told once', () => {
  const weekly = days(140, (day) => (day % 7 === 0 ? (day < 70 ? 80 : 55) : undefined));
  expect(daysTold(weekly, { metric: 'walkingSteadiness' })).toEqual([70]);
});
