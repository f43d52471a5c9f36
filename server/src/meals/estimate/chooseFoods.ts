import type { Food } from '@hct/domain/foods';
import { maxBy, sortBy, sumBy } from 'lodash-es';
import { VISIBLE_FOODS } from './phrases';
import type { Evidence } from './recognise';

const MOST_FOODS = 6;
const OTHERS_OFFERED = 8;
/** How much the cells count, beside the whole photo, in naming the main food. */
const CELL_WEIGHT = 0.5;
/** The log-odds, summed over the cells, that a further food must add. */
const LEAST_GAIN = 5;
/** A whole dish already counts its own parts, so it takes clearer evidence to add a side to it. */
const LEAST_GAIN_BESIDE_DISH = 12;

/** `share` is the part of the food in the photo that this one covers. */
export type Found = { food: Food; share: number };

const INDEXES = VISIBLE_FOODS.map((_, index) => index);

const SIDES = INDEXES.filter((index) => VISIBLE_FOODS[index]!.group === 'plate');
/** A mixed plate may also hold a piece of an everyday dish, though never a drink. */
const PLATE_FOODS = INDEXES.filter((index) => {
  const { group, everyday, serving } = VISIBLE_FOODS[index]!;
  return group === 'plate' || (everyday && serving !== 'cup' && serving !== 'glass');
});

/**
 * Names the main food, then keeps adding whichever food best explains the cells that are still explained badly.
 * A look-alike of a chosen food explains the same cells, so it adds little and is left out.
 */
export function chooseFoods({ whole, cells }: Evidence, plateLikeness: number): { found: Found[]; others: Food[] } {
  const area = sumBy(cells, 'fill');
  const overall = whole.map(
    (score, index) => score + (CELL_WEIGHT * sumBy(cells, (cell) => cell.fill * cell.scores[index]!)) / area,
  );
  const ranked = sortBy(INDEXES, (index) => -overall[index]!);
  const fits = cells.map(({ scores }) => scores.map((score, index) => score + whole[index]!));

  const chosen = [ranked[0]!];
  const ownerOf = (cell: number): number => maxBy(chosen, (index) => fits[cell]![index])!;
  const isOneDish = VISIBLE_FOODS[chosen[0]!]!.group === 'dish' && plateLikeness < 1;
  while (chosen.length < MOST_FOODS) {
    const explained = fits.map((fit, cell) => fit[ownerOf(cell)]!);
    const gainOf = (index: number): number =>
      cells.reduce((gain, { fill }, cell) => gain + fill * Math.max(0, fits[cell]![index]! - explained[cell]!), 0);
    const next = maxBy(isOneDish ? SIDES : PLATE_FOODS, gainOf)!;
    if (gainOf(next) < (isOneDish ? LEAST_GAIN_BESIDE_DISH : LEAST_GAIN)) break;
    chosen.push(next);
  }

  const shareOf = (index: number): number =>
    cells.reduce((sum, { fill }, cell) => sum + (ownerOf(cell) === index ? fill : 0), 0) / area;
  return {
    found: chosen.map((index) => ({ food: VISIBLE_FOODS[index]!, share: shareOf(index) })),
    others: ranked
      .filter((index) => !chosen.includes(index))
      .slice(0, OTHERS_OFFERED)
      .map((index) => VISIBLE_FOODS[index]!),
  };
}
