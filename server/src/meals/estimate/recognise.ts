import type { Food } from '@hct/domain/foods';
import { sum, sumBy } from 'lodash-es';
import type { Sight } from '../model/imageEncoder';
import { dot, unpack, type Vector } from '../model/vectors';
import packed from './data/phrases.json' with { type: 'json' };
import { NOT_FOOD, phrasesOf, SURROUNDINGS, VISIBLE_FOODS } from './phrases';

/** The model's own factor from similarity to log-odds. */
const LOGIT_SCALE = 112;
/** An everyday food is taken to be photographed four times as often as another. */
const EVERYDAY_BONUS = Math.log(4);
/** Offsets the foods' advantage of having several times more phrases than everything else has. */
const OTHER_BONUS = Math.log(5);

const vectorOf = (phrase: string): Vector => unpack((packed as Record<string, string>)[phrase]!);
const foodVectors = VISIBLE_FOODS.map((food) => phrasesOf(food).map(vectorOf));
const notFoodVectors = NOT_FOOD.map(vectorOf);
const otherVectors = [...notFoodVectors, ...SURROUNDINGS.map(vectorOf)];

/** Log-odds, one for each of `VISIBLE_FOODS`. */
export type Scores = number[];
/** `fill` is the chance, from 0 to 1, that the cell shows food. */
export type Cell = { scores: Scores; fill: number };
export type Evidence = { whole: Scores; notFood: number; cells: Cell[] };

const logitsOf = (seen: Vector, phrases: Vector[]): number[] =>
  phrases.map((phrase) => LOGIT_SCALE * dot(seen, phrase));

const scoresOf = (seen: Vector): Scores =>
  VISIBLE_FOODS.map(
    ({ everyday }, index) => Math.max(...logitsOf(seen, foodVectors[index]!)) + (everyday ? EVERYDAY_BONUS : 0),
  );

function readCell(seen: Vector): Cell {
  const scores = scoresOf(seen);
  const food = sumBy(scores, Math.exp);
  const other = sumBy(logitsOf(seen, otherVectors), (logit) => Math.exp(logit + OTHER_BONUS));
  return { scores, fill: food / (food + other) };
}

export const recognise = ({ whole, cells }: Sight): Evidence => ({
  whole: scoresOf(whole),
  notFood: Math.max(...logitsOf(whole, notFoodVectors)),
  cells: cells.map(readCell),
});

/** The mean of a food's property over what a cell may show. */
export function expected({ scores }: Cell, propertyOf: (food: Food) => number): number {
  const odds = scores.map(Math.exp);
  return sum(VISIBLE_FOODS.map((food, index) => odds[index]! * propertyOf(food))) / sum(odds);
}
