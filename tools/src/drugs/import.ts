import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { BUNDLED_LIST } from '@hct/server/drugs/list';
import { runTool } from '../cli';
import { type Addition, buildList } from './buildList';
import additions from './data/additions.json';
import type { Product } from './product';
import { readProducts } from './readProducts';

function readFile(path: string): Product[] {
  try {
    return readProducts(readFileSync(path));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, { cause: error });
  }
}

await runTool(async (args) => {
  const { values, positionals: files } = parseArgs({
    args,
    options: { out: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) {
    throw new Error('Name an RxTerms or FDA download: drugs:import -- FILE... [--out LIST]');
  }
  const rows = buildList(files.flatMap(readFile), additions as Addition[]);
  // A row to a line keeps a refresh readable as a diff.
  writeFileSync(values.out ?? BUNDLED_LIST, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  console.log(`Wrote ${rows.length} names, ${rows.filter(([, , labelId]) => labelId).length} with a label id.`);
});
