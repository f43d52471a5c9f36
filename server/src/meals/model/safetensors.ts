import { open } from 'node:fs/promises';

export type TensorEntry = { dtype: string; shape: number[]; data_offsets: [number, number] };

/** A safetensors file is the length of its JSON index in eight bytes, the index, then the tensors' bytes. */
export const LENGTH_BYTES = 8;

export type TensorIndex = { tensors: Record<string, TensorEntry>; dataStart: number };

export async function parseIndex(read: (start: number, length: number) => Promise<Buffer>): Promise<TensorIndex> {
  const length = Number((await read(0, LENGTH_BYTES)).readBigUInt64LE());
  if (length > 1_000_000) throw new Error('not a safetensors file');
  const tensors = JSON.parse((await read(LENGTH_BYTES, length)).toString()) as TensorIndex['tensors'];
  return { tensors, dataStart: LENGTH_BYTES + length };
}

export async function readIndex(file: string): Promise<TensorIndex> {
  const handle = await open(file);
  try {
    return await parseIndex(
      async (start, length) => (await handle.read(Buffer.alloc(length), 0, length, start)).buffer,
    );
  } finally {
    await handle.close();
  }
}

export function encodeIndex(tensors: TensorIndex['tensors']): Buffer {
  const json = JSON.stringify(tensors);
  const aligned = Buffer.from(json.padEnd(Math.ceil(json.length / LENGTH_BYTES) * LENGTH_BYTES));
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeBigUInt64LE(BigInt(aligned.length));
  return Buffer.concat([length, aligned]);
}
