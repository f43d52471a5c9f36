import { EMPTY_STATE, flatten, merge, type Logged, type Operation, type StoredRecord } from '@hct/domain/records';
import { sortBy } from 'lodash-es';
import { recordKey, type Copy } from './copy';

type Shown = Logged<unknown>;
type Queue = Pick<Copy, 'operations'>;

export const queuedOperations = ({ operations }: Queue): Operation[] =>
  sortBy(Object.values(operations), 'order').map(({ operation }) => operation);

/** The server's records of one kind and owner with the queue laid over them, by id. */
export function mergedRecords(
  copy: Copy,
  kind: string,
  ownerId: string,
): Map<string, StoredRecord & { pending?: true }> {
  const prefix = recordKey(ownerId, kind, '');
  const merged = new Map<string, StoredRecord & { pending?: true }>();
  for (const [key, record] of Object.entries(copy.records)) if (key.startsWith(prefix)) merged.set(record.id, record);
  const loggedBy = copy.server.circle?.account.id ?? null;
  for (const operation of queuedOperations(copy)) {
    if (operation.kind !== kind || operation.ownerId !== ownerId) continue;
    const id = operation.recordId;
    const held = merged.get(id) ?? { ...EMPTY_STATE, id, ownerId, kind, loggedBy, receivedAt: operation.stamp.at };
    merged.set(id, { ...held, ...merge(held, operation), pending: true });
  }
  return merged;
}

const NONE: Shown[] = [];
const lists = new Map<string, { copy: Copy; signature: unknown[]; shown: Shown[] }>();

function signatureOf({ records, operations }: Copy, kind: string, ownerId: string): unknown[] {
  const parts = [...Object.values(records), ...Object.values(operations).map(({ operation }) => operation)];
  return parts.filter((part) => part.kind === kind && part.ownerId === ownerId);
}

/** Gives the same array until one of its own records changes. */
export function shownRecords(copy: Copy, kind: string, owner?: string): Shown[] {
  const { circle, cursors } = copy.server;
  if (!circle) lists.clear();
  const ownerId = owner ?? circle?.account.id;
  if (!ownerId || (ownerId !== circle?.account.id && !cursors?.[ownerId])) return NONE;
  const key = recordKey(ownerId, kind, '');
  const last = lists.get(key);
  if (last?.copy === copy) return last.shown;
  const signature = signatureOf(copy, kind, ownerId);
  const isSame =
    last?.signature.length === signature.length && signature.every((part, i) => part === last.signature[i]);
  const shown = isSame
    ? last.shown
    : [...mergedRecords(copy, kind, ownerId).values()]
        .filter(({ removed }) => !removed)
        .map((record) => ({ ...flatten<object>(record), pending: record.pending }));
  lists.set(key, { copy, signature, shown });
  return shown;
}
