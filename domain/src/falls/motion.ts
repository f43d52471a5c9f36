import { GRAVITY, IMPACT_GATE, strengthOf, type Reading } from './gate';

export type Vector = [number, number, number];

/** Every watch is brought to this many readings a second. */
export const RATE = 25;

/** Watches clip at 4 g or more, so anything stronger would tell the watch apart and not the movement. */
const CEILING = 4 * GRAVITY;
const POINTS_PER_STEP = 4;

export const lengthOf = ([x, y, z]: Vector): number => Math.sqrt(x * x + y * y + z * z);

export const distance = (a: Vector, b: Vector): number => lengthOf([a[0] - b[0], a[1] - b[1], a[2] - b[2]]);

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const angleBetween = (a: Vector, b: Vector): number =>
  Math.acos(Math.max(-1, Math.min(1, dot(a, b) / (lengthOf(a) * lengthOf(b) || 1))));

export function meanVector(vectors: readonly Vector[]): Vector {
  const sum: Vector = [0, 0, 0];
  for (const [x, y, z] of vectors) {
    sum[0] += x;
    sum[1] += y;
    sum[2] += z;
  }
  return [sum[0] / vectors.length, sum[1] / vectors.length, sum[2] / vectors.length];
}

/** Reads between the readings, for times that never go back. */
export function interpolator(readings: readonly Reading[]): (t: number) => Vector {
  let index = 0;
  return (t) => {
    while (index < readings.length - 2 && readings[index + 1]![0] < t) index++;
    const from = readings[index]!;
    const to = readings[index + 1] ?? from;
    const share = Math.max(0, Math.min(1, (t - from[0]) / (to[0] - from[0] || 1)));
    const mix = (axis: 1 | 2 | 3): number => from[axis] + (to[axis] - from[axis]) * share;
    return [mix(1), mix(2), mix(3)];
  };
}

/** Evenly spaced acceleration in g. The impact is at index `impact`. */
export type Motion = { steps: Vector[]; impact: number };

/** Each step averages the readings around it, which hides the watch's own rate. Time not recorded is left out. */
export function toMotion(readings: readonly Reading[]): Motion {
  const valueAt = interpolator(
    readings.map((reading): Reading => {
      const scale = Math.min(1, CEILING / strengthOf(reading)) / GRAVITY;
      return [reading[0], reading[1] * scale, reading[2] * scale, reading[3] * scale];
    }),
  );
  const first = Math.round(Math.max(readings[0]![0], -IMPACT_GATE.before) * RATE);
  const last = Math.round(Math.min(readings.at(-1)![0], IMPACT_GATE.after) * RATE);
  const steps: Vector[] = [];
  for (let step = first; step <= last; step++) {
    const points: Vector[] = [];
    for (let point = 0.5; point < POINTS_PER_STEP; point++) {
      points.push(valueAt((step - 0.5 + point / POINTS_PER_STEP) / RATE));
    }
    steps.push(meanVector(points));
  }
  return { steps, impact: -first };
}
