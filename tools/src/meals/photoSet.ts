import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { perNutrient, type Nutrition } from '@hct/domain/meals';
import { openImageEncoder, type Sight } from '@hct/server/meals/model/imageEncoder';
import { findImageWeights } from '@hct/server/meals/model/weights';
import { cleanPhoto } from '@hct/server/meals/photo';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';

/** The only set whose licence lets a model be fitted on it. */
export const WEIGHED_PLATES = 'nutrition5k';

const COLUMNS = { calories: 'calories', proteinG: 'protein_g', carbG: 'carb_g', fatG: 'fat_g' };

export type LabelledPhoto = {
  file: string;
  set: string;
  label: string;
  truth: Nutrition;
  sight: Sight;
  /** Of a weighed plate: as taken, then closer and mirrored, then turned, so that a fit depends less on the camera. */
  views: Sight[];
};

async function otherViewsOf(photo: Buffer): Promise<Buffer[]> {
  const { width, height } = await sharp(photo).metadata();
  const closer = {
    left: Math.round(width * 0.2),
    top: Math.round(height * 0.06),
    width: Math.round(width * 0.72),
    height: Math.round(height * 0.88),
  };
  return Promise.all([sharp(photo).extract(closer).flop().toBuffer(), sharp(photo).rotate(90).toBuffer()]);
}

/** Looks at the photos that a folder's `labels.csv` lists, or only those of one set. */
export async function readPhotoSet(folder: string | undefined, onlySet?: string): Promise<LabelledPhoto[]> {
  if (!folder) throw new Error('Name a folder that holds labels.csv and its photos.');
  const rows: Record<string, string>[] = parse(await readFile(join(folder, 'labels.csv')), {
    columns: true,
    bom: true,
  });
  const look = await openImageEncoder(await findImageWeights(process.env.MEAL_MODEL_DIR));
  const photos: LabelledPhoto[] = [];
  for (const { file = '', set = '', label = '', ...row } of rows) {
    if (onlySet && set !== onlySet) continue;
    const photo = await cleanPhoto(await readFile(join(folder, file)));
    if ('fault' in photo) throw new Error(`${file}: ${photo.message}`);
    const sight = await look(photo);
    const views = set === WEIGHED_PLATES ? [sight, ...(await Promise.all((await otherViewsOf(photo)).map(look)))] : [];
    photos.push({ file, set, label, truth: perNutrient((nutrient) => Number(row[COLUMNS[nutrient]])), sight, views });
  }
  return photos;
}
