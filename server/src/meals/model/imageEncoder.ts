import { availableParallelism } from 'node:os';
import { range } from 'lodash-es';
import { Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import { openSession } from './graph';
import { IMAGE_SIDE, imageTower, PATCHES, PATCHES_ACROSS } from './siglip';
import { rowsOf, type Vector } from './vectors';

const CELL_PATCHES = 2;
const CELLS_ACROSS = PATCHES_ACROSS / CELL_PATCHES;
const HIDDEN = -10_000;

/** What the model makes of a whole photo, and of each cell of a 7 by 7 grid over it. */
export type Sight = { whole: Vector; cells: Vector[] };
export type ImageEncoder = (photo: Buffer) => Promise<Sight>;

const cellOf = (patch: number): number =>
  Math.floor(patch / PATCHES_ACROSS / CELL_PATCHES) * CELLS_ACROSS +
  Math.floor((patch % PATCHES_ACROSS) / CELL_PATCHES);

function wholeAndCells(): Tensor {
  const cells = range(CELLS_ACROSS ** 2).map((cell) =>
    range(PATCHES).map((patch) => (cellOf(patch) === cell ? 0 : HIDDEN)),
  );
  const masks = [Array<number>(PATCHES).fill(0), ...cells];
  return new Tensor(Float32Array.from(masks.flat()), [masks.length, 1, 1, PATCHES]);
}

async function pixelsOf(photo: Buffer): Promise<Tensor> {
  const rgb = await sharp(photo).resize(IMAGE_SIDE, IMAGE_SIDE, { fit: 'fill', kernel: 'cubic' }).raw().toBuffer();
  const area = IMAGE_SIDE ** 2;
  const planes = new Float32Array(3 * area).map((_, at) => rgb[(at % area) * 3 + Math.floor(at / area)]! / 127.5 - 1);
  return new Tensor(planes, [1, 3, IMAGE_SIDE, IMAGE_SIDE]);
}

export async function openImageEncoder(weightsFile: string): Promise<ImageEncoder> {
  const session = await openSession(weightsFile, Math.min(2, availableParallelism()), imageTower);
  const regions = wholeAndCells();
  return async (photo) => {
    const { result } = await session.run({ pixels: await pixelsOf(photo), regions });
    const [whole, ...cells] = rowsOf(result!.data as Float32Array);
    return { whole: whole!, cells };
  };
}
