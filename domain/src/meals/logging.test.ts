import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mealSchema, nutritionOf, recentMeals, repeatOf, stepGrams } from '.';
import { findFood, FOODS, itemOf } from '../foods';

const items = [itemOf(findFood('porridge')!), itemOf(findFood('banana')!)];

test('a meal logged again has the same figures and no photo', () => {
  const estimate = { dish: 'Porridge', items, otherFoodIds: [], lowCalories: 1, highCalories: 999 };
  const meal = { takenAt: 1, hasPhoto: true, estimate, fatG: 9 };
  const again = mealSchema.parse(repeatOf(meal, 2));
  expect(nutritionOf(again)).toEqual(nutritionOf(meal));
  expect(again.hasPhoto).toBeUndefined();
});

test('recent meals are listed once each, latest first, without unnamed photos', () => {
  const meals = [
    { takenAt: 1, items },
    { takenAt: 2, name: 'Soup' },
    { takenAt: 3, items },
    { takenAt: 4, hasPhoto: true },
  ];
  expect(recentMeals(meals).map(({ takenAt }) => takenAt)).toEqual([3, 2]);
});

test('more always adds, and less never adds or reaches nothing', () => {
  fc.assert(
    fc.property(fc.constantFrom(...FOODS), fc.integer({ min: 1, max: 2999 }), ({ grams: serving }, grams) => {
      expect(stepGrams(grams, serving, 1)).toBeGreaterThan(grams);
      expect(stepGrams(grams, serving, -1)).toBeLessThanOrEqual(grams);
      expect(stepGrams(grams, serving, -1)).toBeGreaterThan(0);
    }),
  );
});
