import type { FieldsOf, KindName, RecordOf } from '@hct/domain/catalog';
import { PREFERENCES_ID, type Preferences } from '@hct/domain/people';
import { nextStamp, operationSchema } from '@hct/domain/records';
import { isEqual, omit, pickBy } from 'lodash-es';
import { v4 as uuid } from 'uuid';
import { now } from './clock';
import { changeCopy, useCopy } from './copy';
import { syncNow } from './exchange';
import { mergedRecords, shownRecords } from './view';

const NO_PREFERENCES: Preferences = {};
const NOT_FIELDS = ['id', 'ownerId', 'loggedBy', 'receivedAt', 'pending'];

/** Throughout, the owner is the signed-in person unless one is named. */
export const useRecords = <Kind extends KindName>(kind: Kind, ownerId?: string): RecordOf<Kind>[] =>
  useCopy((copy) => shownRecords(copy, kind, ownerId)) as RecordOf<Kind>[];

export const useRecord = <Kind extends KindName>(
  kind: Kind,
  id: string | undefined,
  ownerId?: string,
): RecordOf<Kind> | undefined => useRecords(kind, ownerId).find((record) => record.id === id);

async function enqueue(kind: KindName, recordId: string, wanted: object | 'removed', owner?: string): Promise<void> {
  const copy = useCopy.getState();
  const ownerId = owner ?? copy.server.circle?.account.id;
  if (!ownerId) throw new Error('errors.noAccess');
  const held = mergedRecords(copy, kind, ownerId).get(recordId);
  // Unchanged fields stay out, or they would undo another device's edit.
  const isNew = (value: unknown, name: string): boolean => value !== undefined && !isEqual(value, held?.fields[name]);
  const change =
    wanted === 'removed'
      ? { fields: {}, removed: true }
      : { fields: pickBy(omit(wanted, NOT_FIELDS), isNew), ...(held?.removed && { removed: false }) };
  const id = uuid();
  const stamp = nextStamp(Math.round(now()), Object.values(held?.stamps ?? {}));
  // One malformed operation would have the whole queue refused.
  const operation = operationSchema.parse({ id, ownerId, kind, recordId, stamp, ...change });
  const order = Object.values(copy.operations).reduce((last, queued) => Math.max(last, queued.order), 0) + 1;
  try {
    await changeCopy({ operations: { [id]: { order, operation } } });
  } finally {
    void syncNow();
  }
}

/** Creates the record or changes some of its fields. Resolves once the write is safe on the device. */
export const saveRecord = <Kind extends KindName>(
  kind: Kind,
  id: string,
  fields: Partial<FieldsOf<Kind>>,
  ownerId?: string,
): Promise<void> => enqueue(kind, id, fields, ownerId);

/** Resolves to the new record's id. */
export async function addRecord<Kind extends KindName>(
  kind: Kind,
  fields: FieldsOf<Kind>,
  ownerId?: string,
): Promise<string> {
  const id = uuid();
  await saveRecord(kind, id, fields, ownerId);
  return id;
}

export const removeRecord = (kind: KindName, id: string, ownerId?: string): Promise<void> =>
  enqueue(kind, id, 'removed', ownerId);

export const usePreferences = (): Preferences => useRecord('preferences', PREFERENCES_ID) ?? NO_PREFERENCES;

export const savePreferences = (patch: Preferences): Promise<void> => saveRecord('preferences', PREFERENCES_ID, patch);
