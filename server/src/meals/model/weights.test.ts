import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { encodeIndex } from './safetensors';
import { downloadTower, findImageWeights } from './weights';

const tensor = (start: number, end: number) => ({
  dtype: 'F32',
  shape: [2],
  data_offsets: [start, end] as [number, number],
});
const published = Buffer.concat([
  encodeIndex({ text: tensor(0, 8), vision: tensor(8, 16) }),
  Buffer.from('wordwordseenseen'),
]);
const wanted = Buffer.concat([encodeIndex({ vision: tensor(0, 8) }), Buffer.from('seenseen')]);
const tower = { prefix: 'vision', sha256: createHash('sha256').update(wanted).digest('hex') };

async function startHub() {
  const sizes: number[] = [];
  const hub = createServer((request, response) => {
    const [start, end] = request.headers.range!.match(/\d+/g)!.map(Number) as [number, number];
    sizes.push(end + 1 - start);
    response.writeHead(206).end(published.subarray(start, end + 1));
  }).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const folder = mkdtempSync(join(tmpdir(), 'model-'));
  onTestFinished(() => {
    hub.close();
    rmSync(folder, { recursive: true });
  });
  return { url: `http://127.0.0.1:${(hub.address() as AddressInfo).port}`, folder, sizes };
}

test('only the wanted tower is downloaded, with progress, and only once', async () => {
  const hub = await startHub();
  const progress: number[] = [];
  const file = await downloadTower(tower, { ...hub, onProgress: (percent) => progress.push(percent) });
  await downloadTower(tower, hub);
  expect(readFileSync(file)).toEqual(wanted);
  expect(progress).toEqual([100]);
  expect(hub.sizes).toHaveLength(3);
});

test('an interrupted download resumes', async () => {
  const hub = await startHub();
  writeFileSync(join(hub.folder, 'vision.safetensors.part'), wanted.subarray(0, -3));
  expect(readFileSync(await downloadTower(tower, hub))).toEqual(wanted);
  expect(hub.sizes.at(-1)).toBe(3);
});

test('a damaged download is thrown away', async () => {
  const hub = await startHub();
  await expect(downloadTower({ ...tower, sha256: 'other' }, hub)).rejects.toThrow('damaged');
  expect(readdirSync(hub.folder)).toEqual([]);
});

test("with an operator's folder nothing is downloaded, even when it is empty", async () => {
  const hub = await startHub();
  await expect(findImageWeights(hub.folder, hub)).rejects.toThrow('does not hold model.safetensors');
  writeFileSync(join(hub.folder, 'model.safetensors'), published);
  expect(await findImageWeights(hub.folder, hub)).toBe(join(hub.folder, 'model.safetensors'));
  expect(hub.sizes).toEqual([]);
});
