import listed from './data/foods.json' with { type: 'json' };
import type { Food } from './food';

/** Built from USDA rows by `npm run foods -w tools`, which checks each entry against the schema. */
export const FOODS = listed as readonly Food[];

const foodsById = new Map(FOODS.map((food) => [food.id, food]));

export const findFood = (id: string): Food | undefined => foodsById.get(id);
