import { z } from 'zod';
import { mealSchema, type Meal, type MealStatus } from './kinds';
import { itemsOf, nutritionOf, perNutrient } from './nutrition';

/** Whether the server has the model that reads photos. */
export const modelStateSchema = z.object({
  status: z.enum(['ready', 'loading', 'unavailable']),
  percent: z.number().optional(),
});
export type ModelState = z.infer<typeof modelStateSchema>;

export const statusOf = ({ status, hasPhoto }: Meal): MealStatus => status ?? (hasPhoto ? 'pending' : 'done');

/** The range belongs to the analysis, so it goes once a person has set the foods or the calories. */
export function rangeOf({ estimate, items, calories }: Meal): { low: number; high: number } | null {
  if (!estimate || items || typeof calories === 'number') return null;
  return { low: estimate.lowCalories, high: estimate.highCalories };
}

export const analysisSchema = z.object({
  status: mealSchema.shape.status.unwrap(),
  reason: mealSchema.shape.reason,
  ...perNutrient(() => z.number().nullable()),
  ingredients: z.array(z.string()),
  range: z.object({ low: z.number(), high: z.number() }).nullable(),
});

/** The meal as it stands, with whatever a person typed in place of the estimate. */
export function analysisOf(meal: Meal): z.infer<typeof analysisSchema> {
  return {
    status: statusOf(meal),
    reason: meal.reason ?? null,
    ...(nutritionOf(meal) ?? perNutrient(() => null)),
    ingredients: itemsOf(meal).map(({ name }) => name),
    range: rangeOf(meal),
  };
}
