import { readFile } from 'node:fs/promises';
import { nutritionOfItems, perNutrient } from '@hct/domain/meals';
import { estimateMeal } from '@hct/server/meals/estimate/estimate';
import { openImageEncoder, type ImageEncoder } from '@hct/server/meals/model/imageEncoder';
import { findImageWeights } from '@hct/server/meals/model/weights';
import { cleanPhoto } from '@hct/server/meals/photo';

function showProgress(percent: number): void {
  if (process.stderr.isTTY) process.stderr.write(`Downloading the meal model: ${percent}%\r`);
}

export default async function* meal(files: string[]): AsyncGenerator<object> {
  if (files.length === 0) throw new Error('Name at least one photo: inspect -- meal PHOTO...');
  let look: ImageEncoder | undefined;
  for (const file of files) {
    const photo = await cleanPhoto(await readFile(file));
    if ('fault' in photo) throw new Error(`${file}: ${photo.message}`);
    look ??= await openImageEncoder(await findImageWeights(process.env.MEAL_MODEL_DIR, { onProgress: showProgress }));
    const estimate = estimateMeal(await look(photo));
    if (!estimate) {
      yield { file, food: false, ...perNutrient(() => null), ingredients: [], dish: null };
      continue;
    }
    const { items, dish, lowCalories, highCalories } = estimate;
    yield {
      file,
      food: true,
      ...nutritionOfItems(items),
      ingredients: items.map(({ name }) => name),
      dish,
      grams: items.map(({ grams }) => grams),
      lowCalories,
      highCalories,
    };
  }
}
