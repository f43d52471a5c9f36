import { sumBy } from 'lodash-es';
import { spanOfDay, type Instant, type LocalDate, type Zone } from '../time';
import type { Meal, MealItem, Nutrition, WaterLog } from './kinds';

export const NUTRIENTS = ['calories', 'proteinG', 'carbG', 'fatG'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

export const perNutrient = <Value>(valueOf: (nutrient: Nutrient) => Value): Record<Nutrient, Value> => ({
  calories: valueOf('calories'),
  proteinG: valueOf('proteinG'),
  carbG: valueOf('carbG'),
  fatG: valueOf('fatG'),
});

export const nutritionOfItems = (items: readonly MealItem[]): Nutrition =>
  perNutrient((nutrient) => Math.round(sumBy(items, ({ grams, per100g }) => (grams * per100g[nutrient]) / 100)));

/** The foods that a person chose, or else those found in the photo. */
export const itemsOf = (meal: Meal): MealItem[] => meal.items ?? meal.estimate?.items ?? [];

/** A typed figure wins over the foods' sum. Null when neither gives calories: unknown is not zero. */
export function nutritionOf(meal: Meal): Nutrition | null {
  const items = itemsOf(meal);
  if (items.length === 0 && typeof meal.calories !== 'number') return null;
  const summed = nutritionOfItems(items);
  return perNutrient((nutrient) => meal[nutrient] ?? summed[nutrient]);
}

export type DayTotals = Nutrition & {
  mealCount: number;
  /** Meals left out of the sums because their calories are not known. */
  uncountedMeals: number;
  waterMl: number;
};

/** Totals of one day on the owner's calendar. Records of other days are ignored. */
export function totalsOfDay(
  { meals, waterLogs }: { meals: readonly Meal[]; waterLogs: readonly WaterLog[] },
  zone: Zone,
  date: LocalDate,
): DayTotals {
  const { from, to } = spanOfDay(zone, date);
  const isThatDay = (at: Instant): boolean => at >= from && at < to;
  const eaten = meals.filter(({ takenAt }) => isThatDay(takenAt)).map(nutritionOf);
  return {
    ...perNutrient((nutrient) => Math.round(sumBy(eaten, (nutrition) => nutrition?.[nutrient] ?? 0))),
    mealCount: eaten.length,
    uncountedMeals: eaten.filter((nutrition) => !nutrition).length,
    waterMl: sumBy(waterLogs, ({ at, ml }) => (isThatDay(at) ? ml : 0)),
  };
}
