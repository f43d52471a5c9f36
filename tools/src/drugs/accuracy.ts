import { readFileSync } from 'node:fs';
import { readBundledList } from '@hct/server/drugs/list';
import { searchDrugs } from '@hct/server/drugs/search';
import { isQualifier, wordsOf } from '@hct/server/drugs/words';
import { parse } from 'csv-parse/sync';
import { runTool } from '../cli';
import brands from './data/brands.json';

type Search = (query: string) => { name: string }[];

const typos: Record<string, (name: string) => string> = {
  'a letter dropped': (name) => name.slice(0, 3) + name.slice(4),
  'a letter doubled': (name) => name.slice(0, 3) + name.slice(2),
  'a letter replaced': (name) => `${name.slice(0, 2)}q${name.slice(3)}`,
  'two letters swapped': (name) => name.replace(/^(..)(.)(.)/, '$1$3$2'),
};

/** A match is right when its name holds every ingredient, whatever the salt. */
function isRight(match: string, wanted: string): boolean {
  const found = wordsOf(match);
  return wanted
    .split(';')
    .flatMap((ingredient) => wordsOf(ingredient).filter((word, at) => !isQualifier(word, at)))
    .every((word) => found.includes(word));
}

function report(label: string, names: string[], search: Search): void {
  const ranks = names.map((name) =>
    search(name)
      .slice(0, 5)
      .findIndex((match) => isRight(match.name, name)),
  );
  const missed = names.filter((_, at) => ranks[at] === -1);
  const first = ranks.filter((rank) => rank === 0).length;
  console.log(
    JSON.stringify({
      label,
      of: names.length,
      first,
      firstFive: names.length - missed.length,
      missed: missed.slice(0, 10),
    }),
  );
}

await runTool(async ([file]) => {
  if (!file) {
    throw new Error('Give a CSV file with a "name" column: drugs:accuracy -- FILE');
  }
  const names: string[] = parse(readFileSync(file), { bom: true, columns: true }).map(
    (row: { name: string }) => row.name,
  );
  const list = readBundledList().map(([name]) => ({ name }));
  report('baseline: names containing the text', names, (query) =>
    list.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase())),
  );
  report('as written', names, searchDrugs);
  report('with a strength', names, (name) => searchDrugs(`${name} 20 mg`));
  report('ingredients reversed', names, (name) => searchDrugs(name.split(';').reverse().join(' / ')));
  report(
    'first five letters',
    names.filter((name) => !/[ ;]/.test(name)),
    (name) => searchDrugs(name.slice(0, 5)),
  );
  const branded = Object.entries(brands).map(([brand, generic]) => `${brand}; ${generic}`);
  const brandOf = (pair: string): string => pair.replace(/;.*/, '');
  report('brands', branded, (pair) => searchDrugs(brandOf(pair)));
  for (const [label, mistype] of Object.entries(typos)) {
    report(label, names, (name) => searchDrugs(mistype(name)));
    report(`brands, ${label}`, branded, (pair) => searchDrugs(mistype(brandOf(pair))));
  }
});
