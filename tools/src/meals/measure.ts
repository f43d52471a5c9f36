// Measures the analysis on the labelled photos in the given folder, beside what a guess would score.
import { NUTRIENTS, nutritionOfItems, type Estimate, type Nutrient } from '@hct/domain/meals';
import { DAY, HOUR, SECOND } from '@hct/domain/time';
import { estimateMeal } from '@hct/server/meals/estimate/estimate';
import { countBy, groupBy, max, meanBy, partition, range, round, uniq } from 'lodash-es';
import { percentile } from '../bench/measure';
import { runTool } from '../cli';
import { fitPlates } from './fitPlates';
import { readPhotoSet, WEIGHED_PLATES, type LabelledPhoto } from './photoSet';

const FOLDS = 10;
const CAFETERIA_OFFSET = -8 * HOUR;

type Scored = LabelledPhoto & { estimate: Estimate | null };

/** Nutrition5k names a plate by its time. A day's plates share food and light, so they stay in one fold. */
const dayOf = ({ file }: LabelledPhoto): number =>
  Math.floor((Number(/\d{10}/.exec(file)) * SECOND + CAFETERIA_OFFSET) / DAY);

function crossValidate(plates: LabelledPhoto[]): Scored[] {
  const days = uniq(plates.map(dayOf));
  return range(FOLDS).flatMap((fold) => {
    const [heldOut, rest] = partition(plates, (plate) => days.indexOf(dayOf(plate)) % FOLDS === fold);
    const model = fitPlates(rest);
    return heldOut.map((plate) => ({ ...plate, estimate: estimateMeal(plate.sight, model) }));
  });
}

const errorOf = (plates: Scored[], nutrient: Nutrient): number =>
  round(
    meanBy(plates, ({ truth, estimate }) =>
      Math.abs(truth[nutrient] - nutritionOfItems(estimate?.items ?? [])[nutrient]),
    ),
    1,
  );

function guessErrorOf(plates: Scored[], nutrient: Nutrient): number {
  const median = percentile(
    plates.map(({ truth }) => truth[nutrient]),
    50,
  );
  return round(
    meanBy(plates, ({ truth }) => Math.abs(truth[nutrient] - median)),
    1,
  );
}

const shareOf = (photos: Scored[], holds: (photo: Scored) => unknown): string =>
  `${photos.filter(holds).length} of ${photos.length}`;

const isInRange = ({ truth, estimate }: Scored): boolean =>
  estimate !== null && truth.calories >= estimate.lowCalories && truth.calories <= estimate.highCalories;

await runTool(async ([folder]) => {
  const [weighed, rest] = partition(await readPhotoSet(folder), { set: WEIGHED_PLATES });
  const plates = crossValidate(weighed);
  const unfitted = { weights: [], bias: 0, centre: [] };
  const usual = weighed.map((plate) => ({ ...plate, estimate: estimateMeal(plate.sight, unfitted) }));
  const scored = rest.map((photo) => ({ ...photo, estimate: estimateMeal(photo.sight) }));
  const [notFood, food] = partition(scored, { label: 'not food' });

  for (const nutrient of NUTRIENTS) {
    const baselines = `constant guess ${guessErrorOf(plates, nutrient)}, usual portions ${errorOf(usual, nutrient)}`;
    console.log(`Mean error in ${nutrient}, cross-validated: ${errorOf(plates, nutrient)} (${baselines})`);
  }
  console.log(`Plates inside the range: ${shareOf(plates, isInRange)} (usual portions ${shareOf(usual, isInRange)})`);
  for (const [set, photos] of Object.entries(groupBy(food, 'set'))) {
    const named = shareOf(photos, ({ label, estimate }) => estimate?.dish.toLowerCase().includes(label));
    console.log(
      `Right name first in ${set}: ${named} (commonest label ${max(Object.values(countBy(photos, 'label')))})`,
    );
  }
  console.log(`Non-food refused: ${shareOf(notFood, ({ estimate }) => !estimate)}`);
  console.log(`Food refused: ${shareOf([...plates, ...food], ({ estimate }) => !estimate)}`);
});
