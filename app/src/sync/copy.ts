import type { Operation, StoredRecord } from '@hct/domain/records';
import type { Circle, Refusal } from '@hct/domain/sync';
import type { Restriction } from '@hct/domain/teams';
import { omitBy, isUndefined, mapKeys } from 'lodash-es';
import { create } from 'zustand';
import { accountStore } from '../constants/storageKeys';
import { openVault, type Values, type Vault } from '../device/storage';

export type DroppedWrite = { id: string; kind: string; refusal: Refusal };

/** What the device holds for one account. Every entry is stored under a key of its own. */
export type Copy = {
  records: Record<string, StoredRecord>;
  operations: Record<string, { order: number; operation: Operation }>;
  restrictions: Record<string, { memberId: string; restriction: Restriction }>;
  dropped: Record<string, DroppedWrite>;
  // Last, so that a cursor is never stored ahead of its records.
  server: { circle?: Circle; cursors?: Record<string, string>; clockOffset?: number };
};
export type Changes = { [Name in keyof Copy]?: Partial<Copy[Name]> };

const emptyCopy = (): Copy => ({ records: {}, operations: {}, restrictions: {}, dropped: {}, server: {} });
const TABLES = Object.keys(emptyCopy()) as (keyof Copy)[];

export const useCopy = create<Copy>(emptyCopy);

let vault: Vault | undefined;

/** Changes whenever the account does, so that a late reply can tell that it is no longer wanted. */
export const copyIdentity = (): object | undefined => vault;

export const recordKey = (ownerId: string, kind: string, id: string): string => `${ownerId}/${kind}/${id}`;

export const removalOf = (keys: string[]): Record<string, undefined> =>
  Object.fromEntries(keys.map((key) => [key, undefined]));

export async function openCopy(accountId: string): Promise<void> {
  const opened = openVault(accountStore(accountId));
  const copy: Record<string, Values> = emptyCopy();
  for (const [path, value] of Object.entries(await opened.read())) {
    const [name = '', key = ''] = path.split(' ');
    if (copy[name]) copy[name][key] = value;
  }
  vault = opened;
  useCopy.setState(copy as Copy);
}

/** Shows the changes at once and resolves when they are stored. `undefined` removes an entry. */
export async function changeCopy(changes: Changes): Promise<void> {
  if (!vault) throw new Error('errors.noAccess');
  const changed = TABLES.filter((name) => Object.keys(changes[name] ?? {}).length > 0);
  const stored = changed.map((name) => mapKeys(changes[name], (_, key) => `${name} ${key}`));
  const saved = vault.write(Object.assign({}, ...stored));
  useCopy.setState((copy) =>
    Object.fromEntries(changed.map((name) => [name, omitBy({ ...copy[name], ...changes[name] }, isUndefined)])),
  );
  await saved;
}

/** Forgets what the server can send again, and keeps only unsent writes on the device. */
export async function closeCopy(): Promise<void> {
  if (!vault) return;
  const { records, server } = useCopy.getState();
  const saved = changeCopy({ records: removalOf(Object.keys(records)), server: removalOf(Object.keys(server)) });
  vault = undefined;
  useCopy.setState(emptyCopy());
  await saved;
}

export const eraseCopy = (accountId: string): Promise<void> => openVault(accountStore(accountId)).clear();
