import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { featuresOf, findImpacts, readRecording, strengthOf, type Impact, type Reading } from '@hct/domain/falls';
import { maxBy, times } from 'lodash-es';
import Papa from 'papaparse';
import { clip, resample, sometimesCut, vary } from './augment';

const VARIATIONS = 10;
/** The recording itself counts for more than any one variation of it. */
const ORIGINAL_COPIES = 3;
/** A clip called a fall that never reaches this, in m/s², has mostly lost its impact. It is tested but not learnt from. */
const SOFTEST_FALL = 25;
/** Below the watch's gate, since soft impacts are plentiful examples of what is not a fall. */
const SOFTEST_LESSON = 18;

/** The watches on which every clip is tested. */
export const WATCHES: Record<string, (recording: Reading[]) => Reading[]> = {
  'as recorded': (recording) => recording,
  '12.5 Hz': (recording) => resample(recording, 12.5),
  '20 Hz, clipped at 3 g': (recording) => clip(resample(recording, 20), 3),
  '100 Hz': (recording) => resample(recording, 100),
};

type Label = Record<'file' | 'set' | 'person' | 'elderly' | 'is_fall', string>;

export type Clip = {
  set: string;
  person: string;
  elderly: boolean;
  fall: boolean;
  /** The features of each impact to learn from. */
  lessons: number[][];
  /** The features of each impact, by watch. */
  trials: Record<string, number[][]>;
};

const peakOf = (readings: readonly Reading[]): number => strengthOf(maxBy(readings, strengthOf)!);
const forceOf = ({ readings }: Impact): number => strengthOf(readings.find(([t]) => t === 0)!);

function lessonsFrom(recording: Reading[], fall: boolean, random: () => number): number[][] {
  if (fall && peakOf(recording) < SOFTEST_FALL) return [];
  // A fall's clip also holds getting up again, so only its hardest impact is known to be the fall.
  const labelled = (version: Reading[]): Impact[] =>
    findImpacts(version, SOFTEST_LESSON)
      .sort((a, b) => forceOf(b) - forceOf(a))
      .slice(0, fall ? 1 : undefined);
  const original = labelled(recording).map(({ readings }) => featuresOf(readings));
  const varied = times(VARIATIONS, () =>
    labelled(vary(recording, random)).map(({ readings }) => featuresOf(sometimesCut(readings, random))),
  );
  return [...times(ORIGINAL_COPIES, () => original), ...varied].flat();
}

export function loadClips(folder: string, random: () => number): Clip[] {
  const read = (file: string): string => readFileSync(join(folder, file), 'utf8');
  return Papa.parse<Label>(read('labels.csv'), { header: true, skipEmptyLines: true }).data.map((label) => {
    const recording = readRecording(read(label.file));
    const fall = label.is_fall === '1';
    const trials = Object.entries(WATCHES).map(([name, record]) => [
      name,
      findImpacts(record(recording)).map(({ readings }) => featuresOf(readings)),
    ]);
    return {
      set: label.set,
      person: label.person,
      elderly: label.elderly === '1',
      fall,
      lessons: lessonsFrom(recording, fall, random),
      trials: Object.fromEntries(trials),
    };
  });
}
