import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { FALL_SCORE, scoreFeatures, type FallModel } from '@hct/domain/falls';
import { groupBy, mapValues, partition, uniq } from 'lodash-es';
import { runTool } from '../cli';
import { loadClips, WATCHES, type Clip } from './clips';
import { fitModel, seededRandom } from './fitModel';

const MODEL_FILE = new URL('../../../domain/src/falls/data/model.json', import.meta.url);

/** The clip's highest score on each watch. */
type Result = Clip & { scores: Record<string, number> };

const judge = (model: FallModel, clip: Clip): Result => ({
  ...clip,
  scores: mapValues(clip.trials, (impacts) => Math.max(...impacts.map((features) => scoreFeatures(model, features)))),
});

function leaveEachPersonOut(clips: Clip[]): Result[] {
  return uniq(clips.map(({ person }) => person)).flatMap((person) => {
    console.error(`Leaving out ${person}`);
    const [theirs, others] = partition(clips, (clip) => clip.person === person);
    const model = fitModel(others);
    return theirs.map((clip) => judge(model, clip));
  });
}

function printFigures(results: Result[]): void {
  const share = (part: Result[], right: (result: Result) => boolean): string => {
    const count = part.filter(right).length;
    return part.length === 0 ? '' : `${((100 * count) / part.length).toFixed(1)}% (${count}/${part.length})`;
  };
  const groups = { ...groupBy(results, 'set'), 'older people': results.filter(({ elderly }) => elderly) };
  console.log('| Watch | Clips | Falls found | Activities quiet |\n|---|---|---|---|');
  for (const watch of Object.keys(WATCHES)) {
    const alarmed = ({ scores }: Result): boolean => scores[watch]! > FALL_SCORE;
    for (const [name, group] of Object.entries(groups)) {
      const [falls, activities] = partition(group, 'fall');
      console.log(`| ${watch} | ${name} | ${share(falls, alarmed)} | ${share(activities, (each) => !alarmed(each))} |`);
    }
  }
}

await runTool(async (args) => {
  const { values, positionals } = parseArgs({
    args,
    options: { measure: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [folder] = positionals;
  if (!folder) throw new Error('Name the folder that holds labels.csv and its clips.');
  const clips = loadClips(folder, seededRandom());
  if (values.measure) printFigures(leaveEachPersonOut(clips));
  else writeFileSync(MODEL_FILE, `${JSON.stringify(fitModel(clips))}\n`);
});
