// Measures the briefing on real histories: node --import tsx tools/src/briefing/accuracy.ts FOLDER
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flagsOf } from '@hct/domain/briefing';
import { isReading, standardDeviation, type Sample } from '@hct/domain/samples';
import { addDays, localDateOf, UTC, type LocalDate } from '@hct/domain/time';
import { parse } from 'csv-parse/sync';
import { intersection, keyBy, mean } from 'lodash-es';
import { runTool } from '../cli';
import { morningsOf, type ReplayedMorning } from './mornings';
import { readSamples } from './readSamples';

type Truth = { person: string; date: LocalDate; minutes_asleep: string; steps: string };

const HISTORY_NIGHTS = 14;
const PLANTED_SD = { restingHr: 3, hrv: -3 } as const;

const share = (count: number, of: number): string => `${count} of ${of} (${((100 * count) / of).toFixed(1)}%)`;
const isFlagged = ({ briefing }: ReplayedMorning): boolean => flagsOf(briefing?.facts ?? []).length > 0;
const dateOf = ({ at }: Sample): LocalDate => localDateOf(UTC, at);

async function historiesIn(folder: string): Promise<[person: string, samples: Sample[]][]> {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.jsonl'));
  return Promise.all(
    files.map(async (file): Promise<[string, Sample[]]> => [
      file.replace('.jsonl', ''),
      await readSamples(join(folder, file)),
    ]),
  );
}

async function measureTotals(folder: string): Promise<void> {
  const truth: Truth[] = parse(await readFile(join(folder, 'truth.csv')), { columns: true });
  const people = new Map(
    (await historiesIn(folder)).map(([person, samples]) => [person, keyBy(morningsOf(samples, UTC), 'date')]),
  );
  const rows = truth.map((row) => ({ ...row, day: people.get(row.person)?.[row.date]?.day }));
  const errors = rows
    .filter((row) => row.minutes_asleep)
    .map((row) => Math.abs((row.day?.sleep?.totalMin ?? 0) - Number(row.minutes_asleep)));
  const unworn = rows.filter(({ steps }) => steps === '0');
  console.log(`Sleep exact: ${share(errors.filter((error) => error === 0).length, errors.length)}`);
  console.log(`Sleep mean error: ${mean(errors).toFixed(2)} min`);
  console.log(`Unworn days given a step count: ${share(unworn.filter(({ day }) => day?.steps).length, unworn.length)}`);
}

/** For every two nights in a row after two weeks of history, whether shifting both gets the second morning flagged. */
function plantings(samples: Sample[]): boolean[] {
  const readings = (type: string): Sample[] => samples.filter((sample) => sample.type === type && isReading(sample));
  const nights = intersection(readings('restingHr').map(dateOf), readings('hrv').map(dateOf)).sort();
  return nights.slice(HISTORY_NIGHTS).flatMap((first) => {
    const second = addDays(first, 1);
    if (!nights.includes(second)) return [];
    const planted = Object.entries(PLANTED_SD).flatMap(([type, shift]) => {
      const earlier = readings(type).filter((sample) => dateOf(sample) < first);
      const by = shift * standardDeviation(earlier.map(({ value }) => value));
      const shifted = readings(type).filter((sample) => [first, second].includes(dateOf(sample)));
      return [...earlier, ...shifted.map((sample) => ({ ...sample, value: Math.max(1, sample.value + by) }))];
    });
    const others = samples.filter((sample) => !(sample.type in PLANTED_SD) && dateOf(sample) <= second);
    return isFlagged(morningsOf([...others, ...planted], UTC).find(({ date }) => date === second)!);
  });
}

async function measureFlags(folder: string): Promise<void> {
  const histories = (await historiesIn(folder)).map(([, samples]) => samples);
  const people = histories.map((samples) =>
    morningsOf(samples, UTC).filter(({ day }) => day?.sleep ?? day?.overnight?.hr),
  );
  const settled = people.flatMap((mornings) => mornings.slice(HISTORY_NIGHTS)).filter(({ day }) => day?.overnight?.hr);
  const caught = histories.flatMap(plantings);
  console.log(
    `Flagged, of mornings with a night: ${share(people.flat().filter(isFlagged).length, people.flat().length)}`,
  );
  console.log(
    `Flagged, of those with heart data after 14 nights: ${share(settled.filter(isFlagged).length, settled.length)}`,
  );
  console.log(`Planted changes flagged on the second morning: ${share(caught.filter(Boolean).length, caught.length)}`);
}

await runTool(async ([folder]) => {
  if (!folder) throw new Error('Name the folder that holds fitabase/ and lifesnaps/.');
  await measureTotals(join(folder, 'fitabase'));
  await measureFlags(join(folder, 'lifesnaps'));
});
