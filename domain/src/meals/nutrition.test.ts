import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analysisOf, nutritionOf, rangeOf, totalsOfDay } from '.';
import { EMPTY_STATE, merge } from '../records';

const rice = {
  foodId: 'rice',
  name: 'Rice',
  grams: 200,
  per100g: { calories: 130, proteinG: 3, carbG: 28, fatG: 0.5 },
};
const estimate = { dish: 'Rice', items: [rice], otherFoodIds: [], lowCalories: 130, highCalories: 520 };

test('an estimate gives the totals of its foods, with a range', () => {
  expect(analysisOf({ takenAt: 0, status: 'done', estimate })).toMatchObject({
    calories: 260,
    proteinG: 6,
    carbG: 56,
    fatG: 1,
    ingredients: ['Rice'],
    range: { low: 130, high: 520 },
  });
});

test('a changed portion recomputes the totals and drops the range', () => {
  const meal = { takenAt: 0, estimate, items: [{ ...rice, grams: 100 }] };
  expect(nutritionOf(meal)?.calories).toBe(130);
  expect(rangeOf(meal)).toBeNull();
});

test('typed calories win over an analysis, whichever is written last', () => {
  fc.assert(
    fc.property(fc.nat(5000), fc.nat(), fc.nat(), (calories, typedAt, analysedAt) => {
      const typed = merge(EMPTY_STATE, { fields: { calories }, stamp: { at: typedAt, count: 0 } });
      const { fields } = merge(typed, { fields: { status: 'done', estimate }, stamp: { at: analysedAt, count: 0 } });
      expect(nutritionOf({ takenAt: 0, ...fields })).toMatchObject({ calories, carbG: 56 });
    }),
  );
});

test("a day's totals follow the owner's calendar and count unknown meals apart", () => {
  const zone = { name: 'Eastern', offsets: [{ since: 0, minutes: -300 }] };
  const [evening, midnight] = [Date.parse('2027-03-02T04:59:59Z'), Date.parse('2027-03-02T05:00:00Z')];
  const meals = [
    { takenAt: evening, estimate },
    { takenAt: evening, hasPhoto: true },
    { takenAt: midnight, calories: 900 },
  ];
  const waterLogs = [
    { at: evening, ml: 250 },
    { at: midnight, ml: 500 },
  ];
  expect(totalsOfDay({ meals, waterLogs }, zone, '2027-03-01')).toMatchObject({
    calories: 260,
    mealCount: 2,
    uncountedMeals: 1,
    waterMl: 250,
  });
});
