import { z } from 'zod';
import { defineKind } from '../records';
import { instantSchema } from '../time';

export const MAX_ITEMS = 30;
export const MAX_ITEM_GRAMS = 3000;

const amount = (most: number, message: string): z.ZodNumber => z.number(message).min(0, message).max(most, message);

export const per100gSchema = z.object({
  calories: z.number().min(0).max(910),
  proteinG: z.number().min(0).max(100),
  carbG: z.number().min(0).max(100),
  fatG: z.number().min(0).max(100),
});

export const mealItemSchema = z.object({
  foodId: z.string().max(80),
  name: z.string().max(120),
  grams: z.number('meals.errors.grams').min(1, 'meals.errors.grams').max(MAX_ITEM_GRAMS, 'meals.errors.grams'),
  /** Copied from the food list when logged, so that a later list never rewrites what was eaten. */
  per100g: per100gSchema,
});
export type MealItem = z.infer<typeof mealItemSchema>;
export type Nutrition = MealItem['per100g'];

const estimateSchema = z.object({
  /** The likeliest name for the whole photo. */
  dish: z.string().max(120),
  /** Likeliest first. */
  items: z.array(mealItemSchema).max(MAX_ITEMS),
  /** The next likeliest foods, offered first when one is changed or added. */
  otherFoodIds: z.array(z.string().max(80)).max(MAX_ITEMS),
  lowCalories: z.number(),
  highCalories: z.number(),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** The fields that people write. */
export const mealEntrySchema = z.object({
  takenAt: instantSchema,
  hasPhoto: z.boolean().optional(),
  name: z.string().trim().max(120, 'errors.tooLong').nullish(),
  items: z.array(mealItemSchema).max(MAX_ITEMS, 'meals.errors.tooManyFoods').nullish(),
  calories: amount(10_000, 'meals.errors.calories').nullish(),
  proteinG: amount(1000, 'meals.errors.macro').nullish(),
  carbG: amount(1000, 'meals.errors.macro').nullish(),
  fatG: amount(1000, 'meals.errors.macro').nullish(),
});

/** The analysis writes to fields of its own, so it can never overwrite a person's, whichever arrives last. */
export const mealSchema = mealEntrySchema.extend({
  status: z.enum(['pending', 'analysing', 'done', 'failed']).optional(),
  /** Why the analysis is waiting, or why it failed. */
  reason: z
    .enum(['modelLoading', 'modelUnavailable', 'consent', 'locked', 'notFood', 'unreadable', 'tooLarge', 'error'])
    .nullish(),
  estimate: estimateSchema.nullish(),
});
export type Meal = z.infer<typeof mealSchema>;
export type MealStatus = NonNullable<Meal['status']>;
export type MealReason = NonNullable<Meal['reason']>;

const waterLogSchema = z.object({ ml: z.int().min(1).max(5000), at: instantSchema });
export type WaterLog = z.infer<typeof waterLogSchema>;

export const mealKinds = {
  meal: defineKind({
    route: 'meals',
    schema: mealSchema,
    purpose: 'healthData',
    read: ['viewMeals'],
    write: ['logCare'],
    datedAt: ({ takenAt }) => takenAt,
    live: true,
  }),
  waterLog: defineKind({
    route: 'water-logs',
    schema: waterLogSchema,
    purpose: 'healthData',
    read: ['viewMeals'],
    write: ['logCare'],
    datedAt: ({ at }) => at,
    live: true,
  }),
};
