import { WIDTH } from './siglip';

export type Vector = Float32Array;

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!;
  return sum;
}

export function unit(vector: ArrayLike<number>): Vector {
  const length = Math.sqrt(dot(vector, vector));
  return Float32Array.from(vector, (value) => value / length);
}

export function meanOf(vectors: readonly ArrayLike<number>[]): Vector {
  const mean = new Float32Array(vectors[0]!.length);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index++) mean[index]! += vector[index]! / vectors.length;
  }
  return mean;
}

export const rowsOf = (matrix: Float32Array): Vector[] =>
  Array.from({ length: matrix.length / WIDTH }, (_, row) => matrix.subarray(row * WIDTH, (row + 1) * WIDTH));

/** A direction as text, a byte for each value. */
export function pack(vector: Vector): string {
  const largest = Math.max(...vector.map(Math.abs));
  return Buffer.from(Int8Array.from(vector, (value) => Math.round((127 * value) / largest)).buffer).toString('base64');
}

export const unpack = (packed: string): Vector => unit(new Int8Array(Buffer.from(packed, 'base64')));
