import { KIND_NAMES, mayRead, RECORD_KINDS, type FieldsOf, type KindName, type RecordOf } from '@hct/domain/catalog';
import { flatten, LOCAL_HISTORY, type StoredRecord } from '@hct/domain/records';
import type { Feed } from '@hct/domain/sync';
import type { Instant } from '@hct/domain/time';
import { uniq } from 'lodash-es';
import { createHash } from 'node:crypto';
import { noAccess } from '../platform/refusal';
import { openRow } from './rows';
import type { Store } from './store';

const FEED_PAGE = 500;

/** `from` is included and `to` is not. With a limit, the latest are kept. */
export type Range = { from?: Instant; to?: Instant; limit?: number; ids?: string[] };

export const canRead = ({ standing, owner }: Store, kind: KindName): boolean => mayRead(standing, owner.purposes, kind);

/** The owner's records of one kind, oldest first. */
export async function listRecords<Kind extends KindName>(
  store: Store,
  kind: Kind,
  { from, to, limit, ids }: Range = {},
): Promise<RecordOf<Kind>[]> {
  if (!canRead(store, kind)) throw noAccess();
  if (ids?.length === 0) return [];
  const rows = await store.db
    .selectFrom('records')
    .selectAll()
    .where((eb) => eb.and({ owner_id: store.owner.id, kind: kind as KindName, removed: false }))
    .$if(from !== undefined, (query) => query.where('at', '>=', from!))
    .$if(to !== undefined, (query) => query.where('at', '<', to!))
    .$if(ids !== undefined, (query) => query.where('id', 'in', ids!))
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .$if(limit !== undefined, (query) => query.limit(limit!))
    .execute();
  await store.logAccess('viewed', kind);
  return rows.reverse().map((row) => flatten<FieldsOf<Kind>>(openRow(store.cipher, row)));
}

export const findRecord = async <Kind extends KindName>(
  store: Store,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind> | undefined> => (await listRecords(store, kind, { ids: [id] }))[0];

const withoutRemovedFields = (record: StoredRecord): StoredRecord =>
  record.removed ? { ...record, fields: {} } : record;

/**
 * What changed after a cursor. A cursor is `position.start.view`: a copy that began at `start` skips the old and
 * removed records from before then, and `view` names the kinds it may hold, so a change of access starts it afresh.
 */
export async function readFeed(store: Store, cursor = ''): Promise<Feed> {
  const { id: ownerId, seq: latest } = store.owner;
  const kinds = KIND_NAMES.filter((kind) => !RECORD_KINDS[kind].serverOnly && canRead(store, kind));
  const view = createHash('sha256').update(kinds.join()).digest('hex').slice(0, 12);
  const held = /^(\d{1,15})\.(\d{1,15})\.(\w+)$/.exec(cursor);
  // A cursor past the end comes from before a restore.
  const reset = held?.[3] !== view || Number(held[1]) > latest;
  const [position, start] = reset ? [0, latest] : [Number(held[1]), Number(held[2])];

  const rows =
    position === latest || kinds.length === 0
      ? []
      : await store.db
          .selectFrom('records')
          .selectAll()
          .where('owner_id', '=', ownerId)
          .where('kind', 'in', kinds)
          .where((eb) => eb.between('seq', position + 1, latest))
          .where((eb) => {
            const recent = eb('at', 'is', null).or('at', '>=', store.now - LOCAL_HISTORY);
            return eb('seq', '>', start).or(eb('removed', '=', false).and(recent));
          })
          .orderBy('seq')
          .limit(FEED_PAGE)
          .execute();
  for (const kind of uniq(rows.map((row) => row.kind))) await store.logAccess('viewed', kind);

  const more = rows.length === FEED_PAGE;
  const records = rows.map((row) => withoutRemovedFields(openRow(store.cipher, row)));
  return { ownerId, records, cursor: `${more ? rows.at(-1)!.seq : latest}.${start}.${view}`, reset, more };
}
