import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { newKey } from '../platform/cipher';
import type { Db, Tables } from '../platform/database/tables';
import type { Services } from '../platform/feature';
import { keyWrapper } from '../platform/masterKey';

export type NewUser = Omit<Insertable<Tables['users']>, 'id' | 'zones' | 'created_at'> & { zone: string };

/** Adds a person with their own data key, and returns their id. */
export async function createUser(
  db: Db,
  { masterKey, now }: Pick<Services, 'masterKey' | 'now'>,
  { zone, ...user }: NewUser,
): Promise<string> {
  const id = randomUUID();
  const zones = JSON.stringify([{ name: zone, since: now() }]);
  await db
    .with('created', (query) => query.insertInto('users').values({ ...user, id, zones, created_at: now() }))
    .insertInto('data_keys')
    .values({ owner_id: id, wrapped: keyWrapper(masterKey).seal(newKey(), id) })
    .execute();
  return id;
}
