import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from './index';
import { UPKEEP_EVERY_MS } from './upkeep';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'embedded-'));
const note = (db, text) => db.insertInto('notes').values({ text }).execute();

async function open() {
  const database = await openDatabase({ dataDir });
  onTestFinished(() => database.close());
  return database.db;
}

beforeAll(async () => {
  // What a first start leaves behind when it is interrupted.
  fs.mkdirSync(join(dataDir, 'database.new'));
  fs.writeFileSync(join(dataDir, 'database.new', 'PG_VERSION'), '18');
  const database = await openDatabase({ dataDir });
  await sql`create table notes (text text)`.execute(database.db);
  await database.close();
});
afterEach(() => void vi.useRealTimers().restoreAllMocks());
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

test('flushes every commit to the disk', async () => {
  const db = await open();
  const fsync = vi.spyOn(fs, 'fsyncSync');

  for (let commit = 1; commit <= 200; commit++) {
    await note(db, 'flushed');
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(commit);
  }
});

test('a second server is told why it cannot start, and a killed one loses no commit', async () => {
  const script = `
    const { openDatabase } = await import(${JSON.stringify(new URL('./index.ts', import.meta.url))});
    const { db } = await openDatabase({ dataDir: process.argv[1] });
    await db.insertInto('notes').values({ text: 'before the crash' }).execute();
    console.log('committed');
    process.stdin.resume();`;
  const first = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script, dataDir]);
  onTestFinished(() => void first.kill('SIGKILL'));
  await once(first.stdout, 'data');

  await expect(openDatabase({ dataDir })).rejects.toThrow(/Another server is using .* DATA_DIR/);

  first.kill('SIGKILL');
  await once(first, 'exit');
  const db = await open();
  expect(await db.selectFrom('notes').selectAll().execute()).toContainEqual({ text: 'before the crash' });
});

test('a long job of small statements lets other requests in', async () => {
  const db = await open();
  let served = false;
  setImmediate(() => (served = true));

  for (let chunk = 0; chunk < 3; chunk++) await note(db, 'chunk');

  expect(served).toBe(true);
});

test('using the root handle inside a transaction fails instead of hanging the server', async () => {
  const db = await open();
  const transaction = await db.startTransaction().execute();
  vi.useFakeTimers({ toFake: ['setTimeout'] });

  const refused = expect(note(db, 'stuck')).rejects.toThrow(/timeout/);
  await vi.advanceTimersByTimeAsync(60_000);
  await refused;

  vi.useRealTimers();
  await transaction.rollback().execute();
  await expect(note(db, 'free again')).resolves.toHaveLength(1);
});

test('gives back the space of deleted rows and checkpoints, on a schedule', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const db = await open();
  const read = async (value) => (await sql`select ${sql.raw(value)} as value`.execute(db)).rows[0].value;
  await note(db, 'short-lived');
  await db.deleteFrom('notes').execute();
  const checkpoint = await read('(pg_control_checkpoint()).checkpoint_lsn');

  vi.advanceTimersByTime(UPKEEP_EVERY_MS);

  await expect.poll(() => read('(pg_control_checkpoint()).checkpoint_lsn'), { timeout: 60_000 }).not.toBe(checkpoint);
  expect(await read(`pg_relation_size('notes')`)).toBe(0);
});
