import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { Cipher, deriveKey, newKey } from './cipher';
import type { Db } from './database/tables';
import { readSettings, type Env } from './settings';

const keySchema = z.hex('must be 64 hexadecimal digits').length(64, 'must be 64 hexadecimal digits');

/** From `MASTER_KEY`, or from a file in the data folder that the first start makes. Never from the database. */
export function loadMasterKey(env: Env, dataDir: string): Buffer {
  const { MASTER_KEY } = readSettings(env, { MASTER_KEY: keySchema.optional() });
  if (MASTER_KEY) return Buffer.from(MASTER_KEY, 'hex');
  const file = join(dataDir, 'master.key');
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(file, newKey().toString('hex'), { mode: 0o600, flag: 'wx', flush: true });
  }
  return Buffer.from(keySchema.parse(readFileSync(file, 'utf8').trim()), 'hex');
}

/** Wraps each owner's data key, with the owner's id as context. */
export const keyWrapper = (masterKey: Buffer): Cipher => new Cipher(deriveKey(masterKey, 'data keys'));

/** Starting on the wrong key would split the database between two keys. */
export async function checkMasterKey(db: Db, masterKey: Buffer): Promise<void> {
  const sample = await db.selectFrom('data_keys').selectAll().limit(1).executeTakeFirst();
  try {
    if (sample) keyWrapper(masterKey).open(sample.wrapped, sample.owner_id);
  } catch (cause) {
    throw new Error('The master key does not open this database. Restore master.key or set MASTER_KEY.', { cause });
  }
}
