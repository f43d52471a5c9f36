import { expect, it } from 'vitest';
import { buildZone } from '../time';
import { typedReadingSchema } from './manual';
import { march } from './testing/samples';

const form = typedReadingSchema(buildZone('America/New_York'), march('1 13:00'));
const typed = (fields) =>
  form.safeParse({ weightUnit: 'lb', glucoseUnit: 'mg/dL', date: '2027-03-01', time: '08:00', ...fields });

it('reads a typed value in the chosen unit and on the owner’s clock', () => {
  expect(typed({ type: 'weight', value: 154, value2: NaN }).data).toEqual({
    type: 'weight',
    value: expect.closeTo(69.85),
    at: march('1 13:00'),
  });
});

it.each([
  [{ type: 'glucose', value: 12.5 }, 'value', 'implausible'],
  [{ type: 'bp', value: 80, value2: 120 }, 'value2', 'diastolic'],
  [{ type: 'bp', value: 120 }, 'value2', 'diastolic'],
  [{ type: 'hr', value: 60, time: '09:00' }, 'time', 'future'],
])('refuses %j', (fields, field, problem) => {
  expect(typed(fields).error.issues).toMatchObject([{ path: [field], message: `samples.errors.${problem}` }]);
});
