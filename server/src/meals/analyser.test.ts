import { readFileSync } from 'node:fs';
import { nutritionOfItems } from '@hct/domain/meals';
import { MINUTE } from '@hct/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAnalyser } from './analyser';
import vectors from './estimate/data/phrases.json' with { type: 'json' };
import { NOT_FOOD, phrasesOf, SURROUNDINGS, VISIBLE_FOODS } from './estimate/phrases';

const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const analyser = createAnalyser({ modelFolder: process.env.MEAL_MODEL_DIR, report: console.log });

beforeAll(analyser.prepare, 30 * MINUTE);
afterAll(analyser.stop);

test('the real model names a pizza and puts its calories inside a range', async () => {
  const { dish, items, lowCalories, highCalories } = (await analyser.analyse(fixture('pizza.jpg')))!;
  const { calories } = nutritionOfItems(items);
  expect(dish).toBe('Pizza');
  expect(calories).toBeGreaterThan(Math.max(300, lowCalories));
  expect(calories).toBeLessThan(Math.min(1500, highCalories));
});

test('a house is not food', async () => {
  expect(await analyser.analyse(fixture('house.jpg'))).toBeNull();
});

test('a crash fails one photo and not the next', async () => {
  const [crashed, next] = await Promise.allSettled([
    analyser.analyse(Buffer.from('no photo')),
    analyser.analyse(fixture('pizza.jpg')),
  ]);
  expect(crashed.status).toBe('rejected');
  expect(next).toMatchObject({ value: { dish: 'Pizza' } });
});

test('every name in the food list has its vector', () => {
  const phrases = [...VISIBLE_FOODS.flatMap(phrasesOf), ...NOT_FOOD, ...SURROUNDINGS];
  expect(new Set(Object.keys(vectors))).toEqual(new Set(phrases));
});
