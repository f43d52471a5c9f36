import { clamp, orderBy, uniqBy } from 'lodash-es';
import { MAX_ITEM_GRAMS, type Meal } from './kinds';
import { itemsOf, nutritionOf, perNutrient } from './nutrition';

export const GLASS_ML = 250;

const NAMED_FOODS = 3;
const RECENT_MEALS = 6;

/** The typed name, or else the first few foods. Empty while neither is known. */
export const nameOf = (meal: Meal): string =>
  meal.name ||
  itemsOf(meal)
    .slice(0, NAMED_FOODS)
    .map(({ name }, rank) => (rank === 0 ? name : name.toLowerCase()))
    .join(', ');

/** The same food and figures at another time, without the photo. */
export const repeatOf = (meal: Meal, takenAt: Meal['takenAt']): Meal => ({
  takenAt,
  status: 'done',
  name: meal.name ?? null,
  items: itemsOf(meal),
  ...perNutrient((nutrient) => meal[nutrient] ?? null),
});

/** Meals worth logging again, latest first and each only once. */
export const recentMeals = <Each extends Meal>(meals: readonly Each[]): Each[] =>
  uniqBy(
    orderBy(meals.filter(nameOf), 'takenAt', 'desc'),
    (meal) => `${nameOf(meal)}/${nutritionOf(meal)?.calories}`,
  ).slice(0, RECENT_MEALS);

/** The next multiple of a quarter serving above or below, so that repeated taps reach round portions. */
export function stepGrams(grams: number, servingGrams: number, direction: 1 | -1): number {
  const quarter = servingGrams / 4;
  const steps = Math.round(grams / quarter) + direction;
  return steps < 1 ? Math.min(grams, Math.ceil(quarter)) : clamp(Math.round(steps * quarter), 1, MAX_ITEM_GRAMS);
}
