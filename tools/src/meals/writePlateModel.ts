// Fits the plate model on the weighed plates in the given folder, and saves it for the server.
import { writeFile } from 'node:fs/promises';
import { runTool } from '../cli';
import { fitPlates } from './fitPlates';
import { readPhotoSet, WEIGHED_PLATES } from './photoSet';

const TARGET = new URL('../../../server/src/meals/estimate/data/plateModel.json', import.meta.url);

await runTool(async ([folder]) => {
  const plates = await readPhotoSet(folder, WEIGHED_PLATES);
  await writeFile(TARGET, `${JSON.stringify(fitPlates(plates))}\n`);
  console.log(`Fitted on ${plates.length} plates`);
});
