import { deburr, sortBy } from 'lodash-es';
import type { Food } from './food';
import { FOODS } from './list';

const SHORTEST_WITH_TYPO = 4;

const wordsOf = (text: string): string[] =>
  deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);

const singular = (word: string): string => (word.length > 3 ? word.replace(/(ie|e|y)?s?$/, '') : word);

/** Whether `word` starts with `typed` once one letter is added, dropped, changed or swapped. */
function startsNearly(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const [rest, tail] = [word.slice(at), typed.slice(at)];
  return (
    rest.slice(1).startsWith(tail) ||
    rest.startsWith(tail.slice(1)) ||
    rest.slice(1).startsWith(tail.slice(1)) ||
    rest.startsWith(`${tail[1]}${tail[0]}${tail.slice(2)}`)
  );
}

/** Lower is closer. */
function costOfWord(typed: string, word: string): number {
  if (singular(word) === singular(typed)) return 0;
  if (word.startsWith(typed)) return 2;
  return typed.length >= SHORTEST_WITH_TYPO && startsNearly(word, typed) ? 8 : Infinity;
}

const costOfName = (typed: string[], words: string[]): number =>
  typed.reduce((cost, each) => cost + Math.min(...words.map((word) => costOfWord(each, word))), words.length);

let index: { food: Food; names: string[][] }[] | undefined;

/** By any of a food's names, in any word order, forgiving case, accents, plurals and one slip in a word. */
export function searchFoods(query: string, limit = 30): Food[] {
  const typed = wordsOf(query.slice(0, 80));
  if (typed.length === 0) return [];
  index ??= FOODS.map((food) => ({ food, names: [food.name, ...food.also].map(wordsOf) }));
  const costed = index.map(({ food, names }) => ({
    food,
    cost:
      Math.min(...names.map((words, rank) => costOfName(typed, words) + (rank > 0 ? 0.5 : 0))) -
      (food.everyday ? 0.25 : 0),
  }));
  return sortBy(
    costed.filter(({ cost }) => cost < Infinity),
    'cost',
  )
    .slice(0, limit)
    .map(({ food }) => food);
}
