import { sortBy } from 'lodash-es';
import { MINUTE } from '../time';
import type { Sample } from './sample';

const contentOf = ({ at, endAt, value, value2, source }: Sample): string => [at, endAt, value, value2, source].join();
const ownIdOf = ({ source, sourceId }: Sample): string | undefined => sourceId && `${source} ${sourceId}`;
const minuteOf = ({ at }: Sample): number => Math.floor(at / MINUTE);

// Files drop the seconds, and 5.6 mmol/L stands for anything from 100 to 102 mg/dL.
const isClose = (a: number, b: number, slack: number): boolean => Math.abs(a - b) <= slack;
const isTwin = (a: Sample, b: Sample): boolean =>
  Boolean(a.importId) !== Boolean(b.importId) &&
  isClose(a.at, b.at, MINUTE - 1) &&
  isClose(a.value, b.value, a.type === 'glucose' ? 1 : 0.5) &&
  isClose(a.value2 ?? 0, b.value2 ?? 0, 0.5);

/**
 * Adds samples of one type to those kept, oldest first, and tells which were new.
 * A sample replaces one with the same `sourceId`. A reading that came both in a file and from a device is kept
 * once, as the device's, so that undoing the import leaves it.
 */
export function mergeSamples(
  kept: readonly Sample[],
  incoming: readonly Sample[],
): { samples: Sample[]; added: Sample[] } {
  const byContent = new Map(kept.map((sample) => [contentOf(sample), sample]));
  const byOwnId = new Map(kept.map((sample) => [ownIdOf(sample), sample]));
  const unpaired = new Map<number, Sample[]>();
  for (const sample of kept) unpaired.set(minuteOf(sample), [...(unpaired.get(minuteOf(sample)) ?? []), sample]);

  function takeTwin(sample: Sample): Sample | undefined {
    const near = [-1, 0, 1].flatMap((step) => unpaired.get(minuteOf(sample) + step) ?? []);
    const [twin] = sortBy(
      near.filter((other) => isTwin(sample, other)),
      ({ at }) => Math.abs(at - sample.at),
    );
    if (twin)
      unpaired.set(
        minuteOf(twin),
        unpaired.get(minuteOf(twin))!.filter((other) => other !== twin),
      );
    return twin;
  }

  const added: Sample[] = [];
  for (const sample of incoming) {
    const earlier = sample.sourceId ? byOwnId.get(ownIdOf(sample)) : undefined;
    const same = earlier ?? byContent.get(contentOf(sample)) ?? takeTwin(sample);
    // A later CPAP card completes a night that an earlier one cut short, and never the other way round.
    const completes = earlier && (sample.value2 ?? 0) > (earlier.value2 ?? 0);
    if (same && sample.importId && !completes) continue;
    if (same) byContent.delete(contentOf(same));
    if (!same || (earlier && contentOf(earlier) !== contentOf(sample))) added.push(sample);
    byContent.set(contentOf(sample), sample);
    byOwnId.set(ownIdOf(sample), sample);
  }
  return { samples: sortBy([...byContent.values()], 'at'), added };
}
