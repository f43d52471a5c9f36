import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';
import type { Database } from './tables';

export type { Database, Db, Tables } from './tables';

/** PostgreSQL at `url`, or else the embedded engine in `dataDir`. */
export function openDatabase({ url, dataDir }: { url?: string; dataDir: string }): Promise<Database> {
  return url ? openPostgres(url) : openEmbedded(dataDir);
}
