import { Migrator, sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openTestDatabase } from './testing';

let database;
let db;
beforeAll(async () => {
  database = await openTestDatabase();
  db = database.db;
  const up = (tx) =>
    sql`create table things (id text primary key, at bigint, blob bytea, doc jsonb, tags text[])`.execute(tx);
  const provider = { getMigrations: async () => ({ things: { up } }) };
  expect((await new Migrator({ db, provider }).migrateToLatest()).error).toBeUndefined();
});
afterAll(() => database.close());

const find = (id) => db.selectFrom('things').selectAll().where('id', '=', id).executeTakeFirst();

test('reads back big integers, bytes, JSON and arrays as they were written', async () => {
  const thing = { id: 'a', at: 1_800_000_000_000, blob: Buffer.from([0, 255, 7]), tags: ['x,"y', 'é'] };
  await db
    .insertInto('things')
    .values({ ...thing, doc: JSON.stringify([{ n: 1 }]) })
    .execute();

  expect(await find('a')).toStrictEqual({ ...thing, doc: [{ n: 1 }] });
});

test('reads counts, sums and lists of big integers as numbers', async () => {
  const { rows } = await sql`
    select count(*), sum(n::bigint), array_agg(n::bigint) as list from generate_series(1, 2) n`.execute(db);

  expect(rows).toEqual([{ count: 2, sum: 3, list: [1, 2] }]);
});

test('reports how many rows changed, and the code of a broken constraint', async () => {
  const insert = db.insertInto('things').values({ id: 'b' });

  expect((await insert.executeTakeFirst()).numInsertedOrUpdatedRows).toBe(1n);
  await expect(insert.execute()).rejects.toMatchObject({ code: '23505' });
  expect(await find('b')).toBeDefined();
});

test('a rollback undoes its own writes and nobody else’s', async () => {
  const failing = db.transaction().execute(async (tx) => {
    await tx.insertInto('things').values({ id: 'undone' }).execute();
    await sql`select 1 / 0`.execute(tx);
  });
  await Promise.allSettled([failing, db.insertInto('things').values({ id: 'kept' }).execute()]);

  expect(await find('undone')).toBeUndefined();
  expect(await find('kept')).toBeDefined();
});

test('listeners hear their own channel, and only what was committed', async () => {
  const heard = [];
  await database.listen('Alerts', (payload) => heard.push(payload), vi.fn());
  const notify = (tx, channel, payload) => sql`select pg_notify(${channel}, ${payload})`.execute(tx);

  const undone = await db.startTransaction().execute();
  await notify(undone, 'Alerts', 'undone');
  await undone.rollback().execute();
  await notify(db, 'other', 'elsewhere');
  await db.transaction().execute((tx) => notify(tx, 'Alerts', 'in a transaction'));
  await notify(db, 'Alerts', 'alone');

  await expect.poll(() => heard, { timeout: 30_000 }).toEqual(['in a transaction', 'alone']);
});

test.runIf(process.env.TEST_DATABASE_URL)('carries on after PostgreSQL drops every connection', async () => {
  const [onPayload, onGap] = [vi.fn(), vi.fn()];
  await database.listen('drops', onPayload, onGap);
  await Promise.all([find('a'), find('b'), find('c')]);

  const interrupted = db.transaction().execute(async (tx) => {
    await sql`
      select pg_terminate_backend(pid, 30000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
    await sql`select 1`.execute(tx);
  });

  await expect(interrupted).rejects.toThrow();
  await expect.poll(() => onGap, { timeout: 30_000 }).toHaveBeenCalledOnce();
  await sql`select pg_notify('drops', 'back')`.execute(db);
  await expect.poll(() => onPayload, { timeout: 30_000 }).toHaveBeenCalledExactlyOnceWith('back');
});
