import {
  utcDateOf,
  blockIdOf,
  permissionFor,
  samplesIn,
  toBlock,
  type Sample,
  type SampleBlock,
  type SampleType,
} from '@hct/domain/samples';
import { DAY, type Instant, type LocalDate } from '@hct/domain/time';
import { sql } from 'kysely';
import { flatMap } from 'lodash-es';
import { canRead, listRecords, putRecord, removeRecord, type Store } from '../gate';
import { noAccess } from '../platform/refusal';

/** By when samples start: `from` is included and `to` is not. */
export type SampleRange = { types: readonly SampleType[]; from?: Instant; to?: Instant };

/** The ids of the blocks that may hold samples in the range, oldest first. */
export async function blockIdsIn(store: Store, { types, from, to }: SampleRange): Promise<string[]> {
  const rows = await store.db
    .selectFrom('records')
    .select('id')
    .where((eb) => eb.and({ owner_id: store.owner.id, kind: 'sampleBlock', removed: false }))
    .where(sql`split_part(id, ':', 1)`, '=', sql`any(${types})`)
    .$if(from !== undefined, (query) => query.where('at', '>', from! - DAY))
    .$if(to !== undefined, (query) => query.where('at', '<', to!))
    .orderBy('at')
    .execute();
  return rows.map(({ id }) => id);
}

export const loadBlocks = (store: Store, ids: string[]): Promise<SampleBlock[]> =>
  listRecords(store.asServer(), 'sampleBlock', { ids });

export async function saveBlock(store: Store, type: SampleType, date: LocalDate, samples: Sample[]): Promise<void> {
  if (samples.length === 0) await removeRecord(store.asServer(), 'sampleBlock', blockIdOf(type, date));
  else await putRecord(store.asServer(), 'sampleBlock', blockIdOf(type, date), toBlock(type, date, samples));
}

export const blockIdOfSample = ({ type, at }: Sample): string => blockIdOf(type, utcDateOf(at));

/** Refuses a member without the permission for each type, and otherwise notes that they looked. */
export async function requireSampleAccess(store: Store, types: readonly SampleType[]): Promise<void> {
  for (const kind of new Set(
    types.map((type) => (permissionFor(type) === 'viewActivity' ? 'activityDay' : 'vitalsDay')),
  )) {
    if (!canRead(store, kind)) throw noAccess();
    await store.logAccess('viewed', kind);
  }
}

export const within = (blocks: SampleBlock[], { from = -Infinity, to = Infinity }: SampleRange): Sample[] =>
  flatMap(blocks, samplesIn).filter(({ at }) => at >= from && at < to);

/** Raw samples, oldest first within each type. For days rather than months: the day summaries serve the rest. */
export async function readSamples(store: Store, range: SampleRange): Promise<Sample[]> {
  await requireSampleAccess(store, range.types);
  return within(await loadBlocks(store, await blockIdsIn(store, range)), range);
}
