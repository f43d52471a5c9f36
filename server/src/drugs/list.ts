import { readFileSync } from 'node:fs';

/**
 * One name in the list. `generic` is empty unless the name is a brand, and `labelId` is empty for a
 * name that no imported file holds. `weight` counts its listed products, a stand-in for how common
 * it is; over-the-counter brands, which are mostly shops' own, weigh 0.
 */
export type DrugRow = [name: string, generic: string, labelId: string, weight: number];

export const BUNDLED_LIST = new URL('data/drugs.json', import.meta.url);

export function readBundledList(): DrugRow[] {
  return JSON.parse(readFileSync(BUNDLED_LIST, 'utf8'));
}
