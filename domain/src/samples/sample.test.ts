import { expect, it } from 'vitest';
import { sampleJsonSchema, toSampleJson } from './sample';
import { fromKeptUnit, toKeptUnit } from './units';

const json = { type: 'hr', value: 60, at: '2027-03-01T07:00:00.000Z', source: 'watch' };

it.each(['2027-03-01T07:00:00Z', '2027-03-01 09:00:00+02:00', '2027-03-01T02:00-0500'])(
  'reads %s as the same instant',
  (at) => {
    expect(toSampleJson(sampleJsonSchema.parse({ ...json, at, endAt: null }))).toEqual(json);
  },
);

it.each([
  [{ at: '2027-03-01T07:00:00' }, 'instant'],
  [{ at: '2027-02-30T07:00:00Z' }, 'instant'],
  [{ endAt: '2027-03-01T06:00:00Z' }, 'endsBeforeStart'],
  [{ type: 'bp' }, 'diastolic'],
  [{ type: 'sleepStage', value: 1 }, 'sleepEnd'],
  [{ value: -1 }, 'value'],
])('refuses %j', (change, problem) => {
  expect(sampleJsonSchema.safeParse({ ...json, ...change }).error.issues[0].message).toBe(`samples.errors.${problem}`);
});

it('converts pounds and millimoles', () => {
  expect(toKeptUnit(154, 'lb')).toBeCloseTo(69.85, 2);
  expect(fromKeptUnit(180, 'mmol/L')).toBeCloseTo(10, 1);
});
