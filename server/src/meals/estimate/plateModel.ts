import { clamp, sumBy } from 'lodash-es';
import type { Sight } from '../model/imageEncoder';
import { dot, meanOf } from '../model/vectors';
import { expected, type Evidence } from './recognise';

/** A linear reading of a plate's calories, fitted on weighed plates by `npm run meals:fit -w tools`. */
export type PlateModel = {
  /** Give the square root of the calories from `featuresOf`. */
  weights: number[];
  bias: number;
  /** The mean direction of the photos that it was fitted on. */
  centre: number[];
};

/** The similarities to the centre between which the model goes from unused to fully trusted. */
const UNLIKE = 0.73;
const ALIKE = 0.79;

/** How rich the visible food is by its usual portions and area, then the mean of the cells. */
export function featuresOf(sight: Sight, { cells }: Evidence): number[] {
  const richness = sumBy(
    cells,
    (cell) => cell.fill * expected(cell, ({ grams, per100g }) => (grams * per100g.calories) / 100),
  );
  return [Math.sqrt(richness / cells.length), ...meanOf(sight.cells)];
}

export const readCalories = ({ weights, bias }: PlateModel, features: number[]): number =>
  Math.max(1, dot(weights, features) + bias) ** 2;

/** From 0 to 1. Area tells of amount only when a whole plate is seen from above; in a close-up it misleads. */
export const plateLikenessOf = ({ centre }: PlateModel, { whole }: Sight): number =>
  clamp((dot(centre, whole) - UNLIKE) / (ALIKE - UNLIKE), 0, 1);
