import type { KindName, RecordOf } from '@hct/domain/catalog';
import { flatten } from '@hct/domain/records';
import type { Instant } from '@hct/domain/time';
import { groupBy, mapValues } from 'lodash-es';
import { sql } from 'kysely';
import { canRead } from './reading';
import { openRow, type RecordRow } from './rows';
import type { Store } from './store';

/** `from` is included and `to` is not. Undated kinds take `{}`. */
type Period = { from?: Instant; to?: Instant };

/** Several kinds in one query, in no order. A kind that the caller may not see comes back empty. */
export async function listPermitted<Kind extends KindName>(
  store: Store,
  periods: Record<Kind, Period>,
): Promise<{ [Name in Kind]: RecordOf<Name>[] }> {
  const kinds = (Object.keys(periods) as Kind[]).filter((kind) => canRead(store, kind));
  const dated = kinds.filter((kind) => periods[kind].from !== undefined);
  const undated = kinds.filter((kind) => !dated.includes(kind));
  const starts = dated.map((kind) => periods[kind].from);
  const ends = dated.map((kind) => periods[kind].to ?? Number.MAX_SAFE_INTEGER);
  // `offset 0` keeps the planner to one index range for each kind, however long the history. A removed row has no date.
  const { rows } = await sql<RecordRow>`
    select found.* from unnest(${dated}::text[], ${starts}::bigint[], ${ends}::bigint[]) as wanted (kind, since, until),
      lateral (
        select * from records
        where owner_id = ${store.owner.id} and kind = wanted.kind and at >= wanted.since and at < wanted.until offset 0
      ) as found
    union all
    select * from records where owner_id = ${store.owner.id} and kind = any(${undated}) and not removed
  `.execute(store.db);
  const byKind = groupBy(rows, 'kind');
  for (const kind of Object.keys(byKind)) await store.logAccess('viewed', kind);
  return mapValues(periods, (_, kind) =>
    (byKind[kind] ?? []).map((row) => flatten(openRow(store.cipher, row))),
  ) as never;
}
