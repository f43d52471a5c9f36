import { isKindName, mayRead, RECORD_KINDS, type FieldsOf, type KindName, type RecordOf } from '@hct/domain/catalog';
import {
  clampStamp,
  EMPTY_STATE,
  flatten,
  merge,
  nextStamp,
  type Operation,
  type StoredRecord,
} from '@hct/domain/records';
import { isEqual, omitBy } from 'lodash-es';
import { invalid, noAccess, parseOrRefuse, Refused } from '../platform/refusal';
import { openRow, sealRow } from './rows';
import type { Store } from './store';

type Change = Pick<Operation, 'fields' | 'removed' | 'stamp'>;

async function loadStored(store: Store, kind: KindName, id: string): Promise<StoredRecord | undefined> {
  const row = await store.db
    .selectFrom('records')
    .selectAll()
    .where((eb) => eb.and({ owner_id: store.owner.id, kind, id }))
    .executeTakeFirst();
  return row && openRow(store.cipher, row);
}

function requireWriteAccess(store: Store, kind: KindName): void {
  const { write, purpose } = RECORD_KINDS[kind];
  store.require(write);
  if (purpose !== 'account') store.requireConsent(purpose);
}

/** Applies a device's write. Sending it again changes nothing. */
export async function applyOperation(store: Store, operation: Operation): Promise<void> {
  const { kind, id, recordId, fields } = operation;
  if (!isKindName(kind)) throw invalid({ kind: 'errors.unexpected' });
  if (operation.removed && Object.keys(fields).length === 0) store.require(RECORD_KINDS[kind].write);
  else requireWriteAccess(store, kind);

  // A clamped stamp depends on when it arrived, so only these need remembering to make a resend harmless.
  const remembered = { owner_id: store.owner.id, id };
  const held = await loadStored(store, kind, recordId);
  const clamped = store.db.selectFrom('clamped_operations').select('id');
  if (held && (await clamped.where((eb) => eb.and(remembered)).executeTakeFirst())) return;
  const stamp = clampStamp(operation.stamp, store.now);
  if (stamp.at !== operation.stamp.at) await store.db.insertInto('clamped_operations').values(remembered).execute();
  await commit(store, kind, recordId, held, { ...operation, stamp });
}

/** Creates a record or changes some of its fields, winning over every earlier write to them. */
export async function putRecord<Kind extends KindName>(
  store: Store,
  kind: Kind,
  id: string,
  fields: Partial<FieldsOf<Kind>>,
): Promise<RecordOf<Kind>> {
  requireWriteAccess(store, kind);
  const held = await loadStored(store, kind, id);
  const stamp = nextStamp(store.now, Object.values(held?.stamps ?? {}));
  const changed = omitBy(fields, (value, name) => held !== undefined && isEqual(value, held.fields[name]));
  const removed = held?.removed ? false : undefined;
  return flatten(await commit(store, kind, id, held, { fields: changed, removed, stamp }));
}

/** Removing needs no consent. Only a mark stays, to tell devices. */
export async function removeRecord(store: Store, kind: KindName, id: string): Promise<void> {
  store.require(RECORD_KINDS[kind].write);
  const held = await loadStored(store, kind, id);
  if (!held || held.removed) return;
  const stamp = nextStamp(store.now, Object.values(held.stamps));
  await commit(store, kind, id, held, { fields: {}, removed: true, stamp });
}

async function commit(
  store: Store,
  kind: KindName,
  id: string,
  held: StoredRecord | undefined,
  change: Change,
): Promise<StoredRecord> {
  const isMember = typeof store.standing !== 'string';
  if (held && isMember && held.loggedBy !== store.callerId) throw noAccess();
  if (!held && change.removed) throw new Refused(404, 'notFound', 'There is no such record to remove.');

  const base = held ?? {
    ...EMPTY_STATE,
    id,
    kind,
    ownerId: store.owner.id,
    loggedBy: store.callerId,
    receivedAt: store.now,
  };
  const record = { ...base, ...merge(base, change) };
  // Re-creating a removed record sends all its fields, so nothing of it need be kept.
  if (record.removed) record.fields = {};
  else record.fields = await checkedFields(store, kind, record, held);
  if (isEqual(record, held)) return record;
  if (held && RECORD_KINDS[kind].appendOnly && store.standing !== 'server') {
    if (record.removed === held.removed && isEqual(record.fields, held.fields)) return held;
    throw new Refused(409, 'appendOnly', 'A report cannot be changed, only answered by a later one.');
  }

  await save(store, record);
  await store.logAccess('logged', kind);
  const shown = (state?: StoredRecord): unknown => (state && !state.removed ? flatten(state) : undefined);
  await store.announce(kind, { id, before: shown(held), after: shown(record) } as never);
  if (RECORD_KINDS[kind].live) await tellReaders(store, kind);
  return record;
}

async function checkedFields(
  store: Store,
  kind: KindName,
  { fields }: StoredRecord,
  held?: StoredRecord,
): Promise<StoredRecord['fields']> {
  const { schema, references = {} } = RECORD_KINDS[kind];
  const parsed = parseOrRefuse(schema, fields) as StoredRecord['fields'];
  const unknown = Object.keys(fields).filter((name) => !Object.hasOwn(parsed, name));
  if (unknown.length > 0) throw invalid(Object.fromEntries(unknown.map((name) => [name, 'errors.unexpected'])));
  for (const [field, target] of Object.entries(references)) {
    const id = parsed[field];
    if (typeof id !== 'string' || id === held?.fields[field]) continue;
    if (!(await loadStored(store, target as KindName, id))) throw noAccess();
  }
  return parsed;
}

async function save(store: Store, record: StoredRecord): Promise<void> {
  const { db, owner, cipher } = store;
  if (!db.isTransaction) throw new Error('Records are written inside gate.write.');
  const row = sealRow(cipher, record, ++owner.seq);
  await db
    .with('counted', (query) => query.updateTable('users').set({ seq: row.seq }).where('id', '=', owner.id))
    .insertInto('records')
    .values(row)
    .onConflict((conflict) =>
      conflict.constraint('records_pkey').doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        at: ref('excluded.at'),
        removed: ref('excluded.removed'),
        body: ref('excluded.body'),
      })),
    )
    .execute();
}

async function tellReaders(store: Store, kind: KindName): Promise<void> {
  const members = await store.activeMembers();
  const readers = members.filter(({ permissions }) => mayRead(permissions, store.owner.purposes, kind));
  await store.publish([store.owner.id, ...readers.map(({ userId }) => userId)], { type: 'changed' });
}
