import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blankDraft, draftOf, draftSchema, formatQuantity, readBack, regimenChanges, typedNumberSchema } from '.';
import { Cabinet, dateIn, march, NEW_YORK } from './testing';

const daily = { type: 'daily', weekdays: [], days: '' };
const filled = { ...blankDraft(dateIn(2)), name: 'Lisinopril', dose: '10 mg', frequency: daily };
const errorsIn = (draft) =>
  Object.fromEntries(
    (draftSchema(0).safeParse(draft).error?.issues ?? []).map(({ path, message }) => [path.join('.'), message]),
  );

describe('typed quantities', () => {
  it.each([
    ['.5', 0.5],
    ['0,5', 0.5],
    ['½', 0.5],
    [' 1/2 ', 0.5],
    ['1½', 1.5],
    ['1 1/2', 1.5],
    ['0,125', 0.125],
    ['30', 30],
  ])('reads %j as %d', (text, value) => expect(typedNumberSchema.parse(text)).toBe(value));

  it.each([
    ['', 'errors.required'],
    ['1,000', 'doses.errors.ambiguous'],
    ['11/2', 'doses.errors.number'],
    ['1-2', 'doses.errors.number'],
    ['-1', 'doses.errors.number'],
    ['1e3', 'doses.errors.number'],
    ['1/0', 'doses.errors.number'],
  ])('refuses %j', (text, message) =>
    expect(typedNumberSchema.safeParse(text).error.issues).toMatchObject([{ message }]),
  );

  it('reads back whatever it shows', () => {
    fc.assert(
      fc.property(fc.nat(99_999), (thousandths) => {
        expect(typedNumberSchema.parse(formatQuantity(thousandths / 1000))).toBe(thousandths / 1000);
      }),
    );
  });
});

describe('the medicine form', () => {
  it('preselects no frequency, and reports every empty field at once', () => {
    expect(errorsIn({ ...blankDraft(dateIn(2)), quantity: 'one' })).toEqual({
      name: 'errors.required',
      dose: 'errors.required',
      frequency: 'doses.errors.frequency',
      quantity: 'doses.errors.number',
    });
  });

  it.each([
    [{ times: ['08:00', '08:00'] }, { times: 'doses.errors.repeatedTime' }],
    [{ times: ['24:00'] }, { times: 'errors.time' }],
    [{ times: [] }, { times: 'doses.errors.noTimes' }],
    [{ earlyWindowMin: '121' }, { earlyWindowMin: 'doses.errors.window' }],
    [{ quantity: '0' }, { quantity: 'doses.errors.quantity' }],
    [{ endDate: dateIn(1) }, { endDate: 'doses.errors.endBeforeStart' }],
    [{ frequency: { ...daily, type: 'weekdays' } }, { frequency: 'doses.errors.weekdays' }],
    [{ frequency: { ...daily, type: 'interval' } }, { frequency: 'doses.errors.interval' }],
  ])('refuses %j', (change, errors) => expect(errorsIn({ ...filled, ...change })).toEqual(errors));

  it('reads back the next three dates before the rest is filled in', () => {
    const mondays = { ...blankDraft(dateIn(2)), frequency: { ...daily, type: 'weekdays', weekdays: [1] } };
    const context = { zone: NEW_YORK, now: march('15:00') };
    expect(readBack(mondays, context)).toEqual([8, 15, 22].map(dateIn));
    expect(readBack(filled, context)).toEqual([3, 4, 5].map(dateIn));
    expect(readBack(blankDraft(dateIn(2)), context)).toEqual([]);
  });

  it('reads back no second dose today when this morning’s slot is moved to the evening', () => {
    const context = { zone: NEW_YORK, now: march('15:00'), editing: new Cabinet().medicine };
    expect(readBack({ ...filled, times: ['20:00'] }, context)[0]).toBe(dateIn(3));
  });

  it('saves only what an edit changed', () => {
    const { medicine } = new Cabinet();
    const { regimen } = medicine.versions[0];
    const changesBy = (edit) =>
      regimenChanges(regimen, draftSchema(0).parse({ ...draftOf(medicine, regimen), ...edit }));
    expect(changesBy({})).toEqual({});
    expect(changesBy({ quantity: '½' })).toEqual({ quantity: 0.5 });
    expect(changesBy({ frequency: { ...daily, type: 'asNeeded' } })).toEqual({ frequency: { type: 'asNeeded' } });
  });
});
