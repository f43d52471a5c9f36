import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodSchema, FOODS, searchFoods } from '.';

test.each([
  ['Apple', 'apple'],
  ['  BANANAS ', 'banana'],
  ['strawberry', 'strawberries'],
  ['tomatoes', 'tomato'],
  ['eggs', 'boiled-egg'],
  ['courgette', 'zucchini'],
  ['crème brûlée', 'creme-brulee'],
  ['shepherd’s pie', 'shepherds-pie'],
  ['rice brown', 'brown-rice'],
  ['brocoli', 'broccoli'],
  ['lasgana', 'lasagna'],
  ['spag bol', 'spaghetti-bolognese'],
])('"%s" finds %s first', (query, id) => {
  expect(searchFoods(query)[0]?.id).toBe(id);
});

test('nothing is found for blank or unknown text', () => {
  expect([' ', '(*', 'xylophone'].flatMap((query) => searchFoods(query))).toEqual([]);
});

test('every food is found first by its own name', () => {
  fc.assert(fc.property(fc.constantFrom(...FOODS), (food) => searchFoods(food.name)[0] === food));
});

test('every food is valid, has an id of its own, and has energy that its nutrients explain', () => {
  expect(new Set(FOODS.map(({ id }) => id)).size).toBe(FOODS.length);
  const alcoholic = ['beer', 'red-wine', 'white-wine', 'cocktail', 'spirits'];
  for (const food of FOODS.filter(({ id }) => !alcoholic.includes(id))) {
    const { calories, proteinG, carbG, fatG } = foodSchema.parse(food).per100g;
    expect(Math.abs(4 * proteinG + 4 * carbG + 9 * fatG - calories), food.name).toBeLessThan(18 + 0.1 * calories);
  }
});
