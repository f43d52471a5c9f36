import type { DrugRow } from '@hct/server/drugs/list';
import { isQualifier, withinOneTypo, wordsOf } from '@hct/server/drugs/words';
import { groupBy, maxBy, memoize, sortBy, uniqBy } from 'lodash-es';
import type { Product } from './product';

/** A medicine known by name alone. */
export type Addition = [name: string, generic?: string];

/** Additions are chosen for being common, so they outrank one-off products. */
const ADDITION_WEIGHT = 10;
const MAX_GENERIC_LENGTH = 110;
const MAX_SHELF_NAME_WORDS = 4;

const words = memoize(wordsOf);
const keyOf = (name: string): string => [...words(name)].sort().join(' ');
const coreKeyOf = (name: string): string =>
  words(name)
    .filter((word, at) => !isQualifier(word, at))
    .sort()
    .join(' ');

function titleCase(name: string): string {
  return name
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .replace(/(?<![\p{L}'])\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(/ (And|With|In|For|Of)(?= )/g, (joiner) => joiner.toLowerCase())
    .replace(/\b(Er|Xr|Xl|Sr|Cr|La|Cd|Dr|Ds|Dm|Pm|Pe|Hfa|Odt|Hct|Ec|Ii|Iii|Iv)(?!\p{L})/gu, (code) =>
      code.toUpperCase(),
    );
}

/** A trade name that spells an ingredient, rightly or wrongly, is the generic and no brand. */
function isBranded({ tradeName, generic }: Product): boolean {
  const ingredients = words(generic).filter((word, at) => word.length > 4 && !isQualifier(word, at));
  const namesIngredient = (word: string): boolean => ingredients.some((known) => withinOneTypo(word, known));
  return keyOf(tradeName) !== keyOf(generic) && !namesIngredient(words(tradeName)[0] ?? '');
}

/** Long over-the-counter names are descriptions: "Daytime Severe Cold and Flu Relief". */
function isWorthListing({ tradeName, overTheCounter }: Product): boolean {
  const { length } = words(tradeName);
  return length > 0 && (!overTheCounter || length <= MAX_SHELF_NAME_WORDS);
}

/** The first product with the group's most usual spelling. */
function typical(group: Product[], spell: (product: Product) => string): Product[] {
  return maxBy(Object.values(groupBy(group, spell)), 'length')?.slice(0, 1) ?? [];
}

function genericRows(products: Product[]): DrugRow[] {
  const nameOf = (product: Product): string => titleCase(product.generic + (product.extendedRelease ? ' ER' : ''));
  const listed = products.filter(({ generic }) => generic.length <= MAX_GENERIC_LENGTH && words(generic).length > 0);
  return Object.values(groupBy(listed, (product) => keyOf(nameOf(product)))).flatMap((group) =>
    typical(sortBy(group, isBranded), nameOf).map((product): DrugRow => [
      nameOf(product),
      '',
      product.labelId,
      group.length,
    ]),
  );
}

function brandRows(products: Product[]): DrugRow[] {
  const branded = products.filter((product) => isBranded(product) && isWorthListing(product));
  // One brand can cover different ingredients, which must stay apart.
  const groups = groupBy(branded, ({ tradeName, generic }) => `${keyOf(tradeName)}|${coreKeyOf(generic)}`);
  return Object.values(groups).flatMap((group) =>
    typical(group, (product) => titleCase(product.generic)).map(
      ({ tradeName, generic, labelId, overTheCounter }): DrugRow => [
        titleCase(tradeName),
        generic.length <= MAX_GENERIC_LENGTH ? generic.toLowerCase() : '',
        labelId,
        overTheCounter ? 0 : group.length,
      ],
    ),
  );
}

/** One row for each generic and brand name. An addition counts only where the files lack its name. */
export function buildList(products: Product[], additions: Addition[]): DrugRow[] {
  const imported = [...genericRows(products), ...brandRows(products)];
  const known = new Set(imported.map(([name]) => keyOf(name)));
  const added = additions
    .flatMap(([name, generic = '']): DrugRow[] => [
      [name, generic, '', ADDITION_WEIGHT],
      [titleCase(generic), '', '', ADDITION_WEIGHT],
    ])
    .filter(([name]) => name && !known.has(keyOf(name)));
  const rows = uniqBy([...imported, ...added], ([name, generic]) => `${keyOf(name)}|${keyOf(generic)}`);
  return sortBy(rows, [0, 1]);
}
