import { groupBy, minBy, pull, sortBy } from 'lodash-es';
import { MINUTE } from '../time';
import type { Sample } from './sample';

const contentOf = ({ at, endAt, value, value2, source }: Sample): string => [at, endAt, value, value2, source].join();
const ownIdOf = ({ source, sourceId }: Sample): string | undefined => sourceId && `${source} ${sourceId}`;
const minuteOf = ({ at }: Sample): number => Math.floor(at / MINUTE);

// Files drop the seconds, and 5.6 mmol/L stands for anything from 100 to 102 mg/dL.
const isTwin = (a: Sample, b: Sample): boolean =>
  Math.abs(a.at - b.at) < MINUTE &&
  Math.abs(a.value - b.value) <= (a.type === 'glucose' ? 1 : 0.5) &&
  Math.abs((a.value2 ?? 0) - (b.value2 ?? 0)) <= 0.5;

/** Finds among `kept` the same reading by another route. Each can stand for only one. */
function twinTaker(kept: readonly Sample[]): (sample: Sample) => Sample | undefined {
  const unpaired = groupBy(kept, minuteOf);
  return (sample) => {
    const near = [-1, 0, 1].flatMap((step) => unpaired[minuteOf(sample) + step] ?? []);
    const twin = minBy(
      near.filter((other) => isTwin(sample, other)),
      ({ at }) => Math.abs(at - sample.at),
    );
    if (twin) pull(unpaired[minuteOf(twin)]!, twin);
    return twin;
  };
}

/** `changed` can be true with nothing added, when a device's copy took the place of a file's. */
export type Merged = { samples: Sample[]; added: Sample[]; changed: boolean };

/**
 * Adds samples of one type to those kept, and tells which were new. A sample replaces one with the same `sourceId`.
 * A reading that came both in a file and from a device is kept once, as the device's, so undoing the import leaves it.
 */
export function mergeSamples(kept: readonly Sample[], incoming: readonly Sample[]): Merged {
  const byContent = new Map(kept.map((sample) => [contentOf(sample), sample]));
  const byOwnId = new Map(kept.map((sample) => [ownIdOf(sample), sample]));
  const importedTwinOf = twinTaker(kept.filter(({ importId }) => importId));
  const deviceTwinOf = twinTaker(kept.filter(({ importId }) => !importId));
  const added: Sample[] = [];
  let changed = false;
  for (const sample of incoming) {
    const content = contentOf(sample);
    const equal = byContent.get(content);
    if (equal && (sample.importId || !equal.importId)) continue;
    const earlier = sample.sourceId ? byOwnId.get(ownIdOf(sample)) : undefined;
    const same = equal ?? earlier ?? (sample.importId ? deviceTwinOf : importedTwinOf)(sample);
    // A later CPAP card completes a night that an earlier one cut short, and never the other way round.
    const completes = earlier && (sample.value2 ?? 0) > (earlier.value2 ?? 0);
    if (same && sample.importId && !completes) continue;
    if (same) byContent.delete(contentOf(same));
    if (!same || (earlier && !equal)) added.push(sample);
    byContent.set(content, sample);
    byOwnId.set(ownIdOf(sample), sample);
    changed = true;
  }
  return { samples: sortBy([...byContent.values()], 'at'), added, changed };
}
