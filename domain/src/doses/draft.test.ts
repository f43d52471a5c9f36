import { describe, expect, it } from 'vitest';
import { blankDraft, draftOf, draftSchema, formatQuantity, readBack, regimenChanges } from '.';
import { Cabinet, dateIn, march, NEW_YORK } from './testing';

const daily = { type: 'daily', weekdays: [] };
const filled = { ...blankDraft(dateIn(2)), name: 'Lisinopril', dose: '10 mg', frequency: daily };
const errorsIn = (draft) =>
  Object.fromEntries(
    (draftSchema(0).safeParse(draft).error?.issues ?? []).map(({ path, message }) => [path.join('.'), message]),
  );

it('shows part tablets as fractions', () => {
  expect([0.5, 1.5, 19.75, 1 / 3, 2, 2.4].map(formatQuantity)).toEqual(['½', '1½', '19¾', '⅓', '2', '2.4']);
});

describe('the medicine form', () => {
  it('preselects no frequency, and reports every empty field at once', () => {
    expect(errorsIn({ ...blankDraft(dateIn(2)), quantity: NaN })).toEqual({
      name: 'errors.required',
      dose: 'errors.required',
      'frequency.type': 'doses.errors.frequency',
      quantity: 'doses.errors.quantity',
    });
  });

  it.each([
    [{ times: ['08:00', '08:00'] }, { times: 'doses.errors.repeatedTime' }],
    [{ times: ['24:00'] }, { times: 'errors.time' }],
    [{ times: [] }, { times: 'doses.errors.noTimes' }],
    [{ earlyWindowMin: 121 }, { earlyWindowMin: 'doses.errors.window' }],
    [{ quantity: 0 }, { quantity: 'doses.errors.quantity' }],
    [{ endDate: dateIn(1) }, { endDate: 'doses.errors.endBeforeStart' }],
    [{ frequency: { ...daily, type: 'weekdays' } }, { 'frequency.weekdays': 'doses.errors.weekdays' }],
    [{ frequency: { ...daily, type: 'interval' } }, { 'frequency.days': 'doses.errors.interval' }],
  ])('refuses %j', (change, errors) => expect(errorsIn({ ...filled, ...change })).toEqual(errors));

  it('reads back the next three dates before the rest is filled in', () => {
    const mondays = { ...blankDraft(dateIn(2)), frequency: { ...daily, type: 'weekdays', weekdays: [1] } };
    const context = { zone: NEW_YORK, now: march('15:00') };
    expect(readBack(mondays, context)).toEqual([8, 15, 22].map(dateIn));
    expect(readBack(filled, context)).toEqual([3, 4, 5].map(dateIn));
    expect(readBack(blankDraft(dateIn(2)), context)).toBeUndefined();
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
    expect(changesBy({ quantity: 0.5 })).toEqual({ quantity: 0.5 });
    expect(changesBy({ frequency: { ...daily, type: 'asNeeded' } })).toEqual({ frequency: { type: 'asNeeded' } });
  });
});
