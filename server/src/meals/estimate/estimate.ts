import { itemOf } from '@hct/domain/foods';
import { MAX_ITEM_GRAMS, nutritionOfItems, type Estimate, type MealItem } from '@hct/domain/meals';
import { clamp } from 'lodash-es';
import type { Sight } from '../model/imageEncoder';
import { chooseFoods, type Found } from './chooseFoods';
import fitted from './data/plateModel.json' with { type: 'json' };
import { featuresOf, plateLikenessOf, readCalories, type PlateModel } from './plateModel';
import { recognise } from './recognise';

/** The log-odds by which the likeliest food must beat the likeliest other thing. */
const FOOD_MARGIN = 0.5;
/** How far a plate's reading may shrink or stretch the usual portions. */
const LEAST_SCALE = 0.25;
const MOST_SCALE = 4;
/** The range runs from the estimate divided by this to the estimate multiplied by it. */
const PLATE_SPREAD = 1.6;
const USUAL_SPREAD = 2;

/** A whole dish is one serving. Other foods divide their servings by the area that each covers. */
const usualItems = (found: Found[]): MealItem[] =>
  found.map(({ food, share }, rank) => {
    const servings = rank === 0 && food.group === 'dish' ? 1 : clamp(share * found.length, 0.4, 1.3);
    return itemOf(food, food.grams * servings);
  });

/** Null when the photo does not show food. */
export function estimateMeal(sight: Sight, model: PlateModel = fitted): Estimate | null {
  const evidence = recognise(sight);
  if (Math.max(...evidence.whole) - evidence.notFood < FOOD_MARGIN) return null;

  const likeness = plateLikenessOf(model, sight);
  const { found, others } = chooseFoods(evidence, likeness);
  const usual = usualItems(found);
  const ratio = readCalories(model, featuresOf(sight, evidence)) / Math.max(1, nutritionOfItems(usual).calories);
  const scale = clamp(ratio, LEAST_SCALE, MOST_SCALE) ** likeness;
  const items = usual.map((item) => ({ ...item, grams: clamp(Math.round(item.grams * scale), 1, MAX_ITEM_GRAMS) }));

  const { calories } = nutritionOfItems(items);
  const spread = USUAL_SPREAD + likeness * (PLATE_SPREAD - USUAL_SPREAD);
  return {
    dish: items[0]!.name,
    items,
    otherFoodIds: others.map(({ id }) => id),
    lowCalories: Math.floor(calories / spread / 10) * 10,
    highCalories: Math.ceil((calories * spread) / 10) * 10,
  };
}
