import type { Purpose } from '@hct/domain/consent';
import {
  utcDateOf,
  isReading,
  MANUAL_SOURCE,
  mergeSamples,
  samplesIn,
  SOURCES_ID,
  type Sample,
  type SampleSource,
} from '@hct/domain/samples';
import { DAY, HOUR } from '@hct/domain/time';
import { chunk, groupBy, maxBy, orderBy, partition, sortBy, union, uniqBy } from 'lodash-es';
import { setImmediate } from 'node:timers/promises';
import { findRecord, putRecord, type Caller, type Gate, type Store } from '../gate';
import { Refused } from '../platform/refusal';
import { blockIdOfSample, blockIdsIn, loadBlocks, saveBlock, type SampleRange } from './blocks';
import { refreshSummaries } from './summaries';

/** Two devices that each measure every second of the day. */
const MAX_BLOCK_SAMPLES = 172_800;
const MAX_SOURCES = 30;
/** A device's clock may run a little fast, but a reading from next year would stay the "latest" for good. */
const CLOCK_SLACK = HOUR;
const CHUNK = { days: 5, samples: 2000, blocks: 5 };

/** `ignored` counts what was not a reading, such as the zeros of an unworn device, or lay in the future. */
export type Added = { added: number; ignored: number };

async function noteSources(store: Store, added: Sample[]): Promise<void> {
  const fromDevices = added.filter(({ source, importId }) => !importId && source !== MANUAL_SOURCE);
  if (fromDevices.length === 0) return;
  const known = (await findRecord(store, 'sampleSources', SOURCES_ID))?.sources ?? [];
  const heard = Object.entries(groupBy(fromDevices, 'source')).map(([name, own]): SampleSource => {
    const before = known.find((source) => source.name === name);
    const latestAt = Math.max(before?.latestAt ?? 0, maxBy(own, 'at')!.at);
    return {
      name,
      types: union(
        before?.types,
        own.map(({ type }) => type),
      ),
      latestAt,
      syncedAt: store.now,
    };
  });
  const sources = orderBy(uniqBy([...heard, ...known], 'name'), 'latestAt', 'desc').slice(0, MAX_SOURCES);
  await putRecord(store, 'sampleSources', SOURCES_ID, { sources });
}

/** Runs of nearby days, each small enough for one short transaction. A day is never split. */
function chunksOf(samples: readonly Sample[]): Sample[][] {
  const chunks: Sample[][] = [];
  for (const day of sortBy(Object.values(groupBy(samples, ({ at }) => Math.floor(at / DAY))), '0.at')) {
    const last = chunks.at(-1);
    const fits = last && last.length + day.length <= CHUNK.samples && day[0]!.at - last[0]!.at < CHUNK.days * DAY;
    if (fits) last.push(...day);
    else chunks.push(day);
  }
  return chunks;
}

async function addChunk(store: Store, samples: Sample[]): Promise<number> {
  const byBlock = groupBy(samples, blockIdOfSample);
  const blocks = await loadBlocks(store, Object.keys(byBlock));
  const changes: Sample[][] = [];
  let added: Sample[] = [];
  for (const incoming of Object.values(byBlock)) {
    const [type, date] = [incoming[0]!.type, utcDateOf(incoming[0]!.at)];
    const block = blocks.find((each) => each.type === type && each.date === date);
    const kept = block ? samplesIn(block) : [];
    const merged = mergeSamples(kept, incoming);
    if (merged.samples.length > MAX_BLOCK_SAMPLES) {
      throw new Refused(413, 'tooLarge', `One day can hold ${MAX_BLOCK_SAMPLES} samples of a type.`);
    }
    if (!merged.changed) continue;
    await saveBlock(store, type, date, merged.samples);
    changes.push(incoming);
    added = added.concat(merged.added);
  }
  await refreshSummaries(store, changes.flat());
  await noteSources(store.asServer(), added);
  return added.length;
}

const usable = (store: Store, samples: readonly Sample[]): Sample[] =>
  samples.filter((sample) => isReading(sample) && sample.at <= store.now + CLOCK_SLACK);

/** Adds a few samples inside the caller's transaction. Adding them again changes nothing. */
export async function addSamples(store: Store, samples: readonly Sample[]): Promise<Added> {
  store.require('owner');
  store.requireConsent('healthData');
  const readings = usable(store, samples);
  let added = 0;
  for (const some of chunksOf(readings)) added += await addChunk(store, some);
  return { added, ignored: samples.length - readings.length };
}

/** Who writes, to whose data, and under which consent. It is checked again for every chunk. */
export type Writer = { gate: Gate; caller: Caller; ownerId: string; purpose?: Purpose };

async function inTurn<Result>(
  { gate, caller, ownerId, purpose }: Writer,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  await setImmediate();
  return gate.write(caller, ownerId, (store) => {
    store.require('owner');
    if (purpose) store.requireConsent(purpose);
    return work(store);
  });
}

/** Adds any number of samples in short transactions, between which an SOS gets its turn. Call it outside any other. */
export async function addManySamples(writer: Writer, samples: readonly Sample[]): Promise<Added> {
  const total = { added: 0, ignored: 0 };
  for (const some of chunksOf(samples)) {
    const { added, ignored } = await inTurn(writer, (store) => addSamples(store, some));
    total.added += added;
    total.ignored += ignored;
  }
  return total;
}

type Doomed = (sample: Sample) => boolean;

async function removeFromBlocks(store: Store, ids: string[], isDoomed: Doomed): Promise<number> {
  let removed: Sample[] = [];
  for (const block of await loadBlocks(store, ids)) {
    const [gone, kept] = partition(samplesIn(block), isDoomed);
    if (gone.length > 0) await saveBlock(store, block.type, block.date, kept);
    removed = removed.concat(gone);
  }
  for (const some of chunksOf(removed)) await refreshSummaries(store, some);
  return removed.length;
}

/** Removes matching samples from the days of a short range, inside the caller's transaction. Returns how many. */
export async function removeSamples(store: Store, range: SampleRange, isDoomed: Doomed): Promise<number> {
  store.require('owner');
  return removeFromBlocks(store, await blockIdsIn(store, range), isDoomed);
}

/** The same over any range, in short transactions. It works back from the newest day and stops at `expected`. */
export async function removeManySamples(
  writer: Writer,
  range: SampleRange,
  isDoomed: Doomed,
  expected = Infinity,
): Promise<number> {
  const ids = await inTurn(writer, (store) => blockIdsIn(store, range));
  let removed = 0;
  for (const some of chunk(ids.reverse(), CHUNK.blocks)) {
    if (removed >= expected) break;
    removed += await inTurn(writer, (store) => removeFromBlocks(store, some, isDoomed));
  }
  return removed;
}
