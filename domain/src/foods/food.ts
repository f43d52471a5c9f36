import { z } from 'zod';
import { per100gSchema, type MealItem } from '../meals';

export const foodSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Other names for it. */
  also: z.array(z.string()),
  /** One of several things on a plate, a whole dish or drink, or something that a photo cannot tell. */
  group: z.enum(['plate', 'dish', 'extra']),
  /** Eaten often, so preferred to a rarer food that looks or is spelled alike. */
  everyday: z.boolean(),
  serving: z.enum([
    'serving',
    'piece',
    'fruit',
    'half',
    'slice',
    'handful',
    'cup',
    'glass',
    'bowl',
    'plate',
    'tablespoon',
    'teaspoon',
  ]),
  /** The weight of one usual serving. */
  grams: z.number().positive(),
  per100g: per100gSchema,
});
export type Food = z.infer<typeof foodSchema>;

export const itemOf = ({ id, name, grams: usual, per100g }: Food, grams = usual): MealItem => ({
  foodId: id,
  name,
  grams,
  per100g,
});
