import { RECORD_KINDS, type KindName } from '@hct/domain/catalog';
import type { MergeState, StoredRecord } from '@hct/domain/records';
import type { Selectable } from 'kysely';
import type { Cipher } from '../platform/cipher';
import type { Tables } from '../platform/database/tables';

export type RecordRow = Selectable<Tables['records']>;

export function openRow(cipher: Cipher, row: RecordRow): StoredRecord {
  const { id, kind, removed, owner_id: ownerId, logged_by: loggedBy, received_at: receivedAt } = row;
  const body = cipher.openJson<Omit<MergeState, 'removed'>>(row.body, `${kind}/${id}`);
  return { id, ownerId, kind, loggedBy, receivedAt, removed, ...body };
}

export function sealRow(cipher: Cipher, record: StoredRecord, seq: number): RecordRow {
  const { id, fields, stamps, removed } = record;
  const kind = record.kind as KindName;
  return {
    owner_id: record.ownerId,
    kind,
    id,
    seq,
    at: removed ? null : (RECORD_KINDS[kind].datedAt?.(fields) ?? null),
    logged_by: record.loggedBy,
    received_at: record.receivedAt,
    removed,
    body: cipher.sealJson({ fields, stamps }, `${kind}/${id}`),
  };
}
