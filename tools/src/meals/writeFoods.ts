// Rebuilds the food list from foods/*.csv and the USDA tables, then the model's vectors for the foods' names.
import { readFile, writeFile } from 'node:fs/promises';
import { runTool } from '../cli';
import { buildFoods } from './buildFoods';

const LIST = new URL('../../../domain/src/foods/data/foods.json', import.meta.url);
const VECTORS = new URL('../../../server/src/meals/estimate/data/phrases.json', import.meta.url);

await runTool(async () => {
  const foods = buildFoods();
  await writeFile(LIST, `[\n${foods.map((food) => JSON.stringify(food)).join(',\n')}\n]\n`);
  // Imported only now, because it reads the list just written.
  const { embedPhrases } = await import('./embedPhrases');
  const vectors = await embedPhrases(JSON.parse(await readFile(VECTORS, 'utf8')));
  await writeFile(VECTORS, `${JSON.stringify(vectors, null, 1)}\n`);
  console.log(`${foods.length} foods, ${Object.keys(vectors).length} phrases`);
});
