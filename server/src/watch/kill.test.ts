import { MINUTE } from '@hct/domain/time';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../platform/database';
import { World } from '../testing/world';
import { TestWatch } from './testing';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));
const RUNNING = /running at (\S+)\n/;

test('the alert arrives once when the server process is killed during the check-in', { timeout: 180_000 }, async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'watch-kill-'));
  const world = await World.start({ start: Date.now(), database: await openDatabase({ dataDir }) });
  onTestFinished(() => world.close().then(() => rm(dataDir, { recursive: true })));
  const ruth = await world.person('Ruth', { purposes: ['healthData', 'watch', 'location'] });
  const dan = await world.person('Dan');
  await ruth.addMember(dan, [], true);
  const watch = await TestWatch.pair(world, ruth);

  await world.restart(async () => {
    await world.database.close();
    const env = { DATA_DIR: dataDir, PORT: '0', MASTER_KEY: world.masterKey.toString('hex') };
    const child = spawn(process.execPath, ['--import', 'tsx', MAIN], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    onTestFinished(() => void child.kill('SIGKILL'));
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    await expect.poll(() => output, { timeout: 90_000 }).toMatch(RUNNING);
    const [, address] = RUNNING.exec(output);

    world.setClock(Date.now());
    const response = await fetch(`${address}/watch/reports`, {
      method: 'POST',
      headers: { authorization: `Bearer ${watch.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ sentAt: new Date().toISOString(), reports: [watch.report('impact')] }),
    });
    expect((await response.json()).face.checkIn).toMatchObject({ secondsLeft: 60 });
    child.kill('SIGKILL');
    await once(child, 'exit');
    world.database = await openDatabase({ dataDir });
  });

  await world.advance(10 * MINUTE);
  expect((await dan.get('/alerts')).body).toMatchObject([{ kind: 'fall', location: { lat: 40.74844 } }]);
});
