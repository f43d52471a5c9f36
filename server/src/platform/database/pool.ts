import { Kysely, PostgresDialect, type PostgresDialectConfig } from 'kysely';
import pg from 'pg';
import type { Db } from './tables';

const CONNECTION_WAIT_MS = 30_000;
const BIGINT_ARRAY: number = 1016;

// Instants, sequence numbers and counts all fit a double.
const types = new pg.TypeOverrides();
const parseBigints = pg.types.getTypeParser(BIGINT_ARRAY);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(BIGINT_ARRAY, (text) => parseBigints(text).map(Number));

/** Both engines are reached through node-postgres, so values are written and read alike on each. */
export function connect(config: pg.PoolConfig, hooks?: Omit<PostgresDialectConfig, 'pool'>): Db {
  const pool = new pg.Pool({ types, connectionTimeoutMillis: CONNECTION_WAIT_MS, ...config });
  // An unheard error event ends the process. The pool drops a broken connection, and its query rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool, ...hooks }) });
}
