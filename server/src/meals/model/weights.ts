import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import envPaths from 'env-paths';
import { mapValues, pickBy } from 'lodash-es';
import lockfile from 'proper-lockfile';
import { encodeIndex, parseIndex } from './safetensors';

const MODEL = 'google/siglip2-base-patch16-224';
const REVISION = '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2';
const WEIGHTS = 'model.safetensors';
const STALL_MS = 120_000;

export const MODEL_URL = `https://huggingface.co/${MODEL}/resolve/${REVISION}`;
export const CACHE_FOLDER = join(envPaths('health-care-tracking', { suffix: '' }).cache, 'siglip2-base');

/** The tensors whose names start with `prefix`, and the checksum of the file that they make. */
export type Tower = { prefix: string; sha256: string };
export const IMAGE_TOWER: Tower = {
  prefix: 'vision_model',
  sha256: '90606105a4ffa90ac44b99a01272f8cbbe7632ec56a4c7dfe09ae0501682807d',
};

export type Download = {
  onProgress?(percent: number): void;
  signal?: AbortSignal;
  url?: string;
  folder?: string;
};

async function fetchRange(url: string, start: number, end: number, signal: AbortSignal): Promise<Response> {
  const response = await fetch(url, { headers: { range: `bytes=${start}-${end - 1}` }, signal });
  if (response.status !== 206) throw new Error(`${url} answered ${response.status}`);
  return response;
}

async function sha256Of(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/** One tower's tensors lie side by side, so a quarter of the published file is enough. Resumes where it stopped. */
async function fetchTower(
  { prefix }: Tower,
  file: string,
  { url = MODEL_URL, onProgress, signal }: Download,
): Promise<void> {
  const source = `${url}/${WEIGHTS}`;
  const stalled = new AbortController();
  const watchdog = setTimeout(() => stalled.abort(new Error(`${source} stopped answering`)), STALL_MS);
  const stop = AbortSignal.any(signal ? [signal, stalled.signal] : [stalled.signal]);
  try {
    const { tensors, dataStart } = await parseIndex(async (start, length) =>
      Buffer.from(await (await fetchRange(source, start, start + length, stop)).arrayBuffer()),
    );
    const wanted = pickBy(tensors, (_, name) => name.startsWith(prefix));
    const offsets = Object.values(wanted).flatMap((tensor) => tensor.data_offsets);
    const [first, last] = [Math.min(...offsets), Math.max(...offsets)];
    const index = encodeIndex(
      mapValues(wanted, ({ dtype, shape, data_offsets: [start, end] }) => ({
        dtype,
        shape,
        data_offsets: [start - first, end - first] as [number, number],
      })),
    );
    if (!existsSync(file) || (await stat(file)).size < index.length) await writeFile(file, index);
    let held = (await stat(file)).size - index.length;
    if (held >= last - first) return;

    const { body } = await fetchRange(source, dataStart + first + held, dataStart + last, stop);
    await pipeline(
      async function* () {
        for await (const chunk of body!) {
          watchdog.refresh();
          held += chunk.length;
          onProgress?.(Math.floor((100 * held) / (last - first)));
          yield chunk;
        }
      },
      createWriteStream(file, { flags: 'a' }),
    );
  } finally {
    clearTimeout(watchdog);
  }
}

/** The path of a tower's weights in the user's cache, which every checkout shares. Downloads them once. */
export async function downloadTower(tower: Tower, download: Download = {}): Promise<string> {
  const { folder = CACHE_FOLDER } = download;
  const file = join(folder, `${tower.prefix}.safetensors`);
  if (existsSync(file)) return file;
  await mkdir(folder, { recursive: true });
  const release = await lockfile.lock(file, {
    realpath: false,
    stale: 30_000,
    retries: { retries: 3600, factor: 1, unref: download.signal !== undefined },
    // The checksum catches two writers, so a lost lock need not end the process.
    onCompromised: () => undefined,
  });
  try {
    if (existsSync(file)) return file;
    const partial = `${file}.part`;
    await fetchTower(tower, partial, download);
    const found = await sha256Of(partial);
    if (found !== tower.sha256) {
      await rm(partial);
      throw new Error(`The download of ${MODEL} was damaged: its checksum is ${found}`);
    }
    await rename(partial, file);
    return file;
  } finally {
    await release();
  }
}

/** From the operator's folder if one is named, and then nothing is ever downloaded. */
export async function findImageWeights(modelFolder: string | undefined, download?: Download): Promise<string> {
  if (!modelFolder) return downloadTower(IMAGE_TOWER, download);
  const file = [WEIGHTS, `${IMAGE_TOWER.prefix}.safetensors`].map((name) => join(modelFolder, name)).find(existsSync);
  if (!file) throw new Error(`${modelFolder} does not hold ${WEIGHTS} from ${MODEL}`);
  return file;
}
