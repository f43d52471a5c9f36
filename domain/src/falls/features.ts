import type { Reading } from './gate';
import { angleBetween, distance, dot, lengthOf, meanVector, RATE, toMotion, type Vector } from './motion';

/** Seconds from the impact: upright, losing balance, dropping, landing, bouncing, settling, lying. */
const PHASE_EDGES = [-2, -1.2, -0.6, -0.2, 0.2, 0.6, 1.2, 2.4, 4];
const FEWEST_STEPS = 3;

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);
const mean = (values: readonly number[]): number => sum(values) / values.length;
/** The floor is above any watch's noise, so that a quieter sensor does not look like a stiller person. */
const logLevel = (value: number): number => Math.log(value + 0.04);

/** The largest total of any unbroken run of values. */
function bestRun(values: readonly number[]): number {
  let best = 0;
  let run = 0;
  for (const value of values) {
    run = Math.max(0, run + value);
    best = Math.max(best, run);
  }
  return best;
}

const smooth = (steps: readonly Vector[], reach: number): Vector[] =>
  steps.map((_, index) => meanVector(steps.slice(Math.max(0, index - reach), index + reach + 1)));

const changes = (steps: readonly Vector[], measure: (a: Vector, b: Vector) => number): number[] =>
  steps.map((step, index) => measure(step, steps[index - 1] ?? step));

/**
 * Describes an impact by lengths and angles alone, so that neither the wrist nor the way the watch sits matters.
 * A feature is NaN when its part of the movement was not recorded.
 */
export function featuresOf(readings: readonly Reading[]): number[] {
  const { steps, impact } = toMotion(readings);
  const during = <T>(series: readonly T[], from: number, to: number): T[] =>
    series.slice(Math.max(0, impact + Math.round(from * RATE)), Math.max(0, impact + Math.round(to * RATE) + 1));
  const over = (series: readonly number[], from: number, to: number, measure: (part: number[]) => number): number => {
    const part = during(series, from, to);
    return part.length < FEWEST_STEPS ? NaN : measure(part);
  };
  const posture = (from: number, to: number): Vector => meanVector(during(steps, from, to));

  const gentle = smooth(steps, 1);
  const slow = smooth(steps, 5);
  const strength = steps.map(lengthOf);
  const gentleStrength = gentle.map(lengthOf);
  const jerk = changes(gentle, distance);
  const turn = changes(slow, angleBetween);
  const sway = steps.map((step, index) => distance(step, slow[index]!));
  const weightless = strength.map((value) => (1 - value) / RATE);
  const heavy = weightless.map((value) => -value);
  const before = posture(-2, -0.8);
  const after = posture(0.8, 2.4);
  const alongBefore = steps.map((step) => dot(step, before) / lengthOf(before));
  const alongAfter = steps.map((step) => dot(step, after) / lengthOf(after));

  const phases = PHASE_EDGES.slice(1).flatMap((to, index) => {
    const from = PHASE_EDGES[index]!;
    return [
      over(strength, from, to, mean),
      over(gentleStrength, from, to, (part) => Math.min(...part)),
      over(strength, from, to, (part) => Math.log(Math.max(...part) + 0.1)),
      over(jerk, from, to, (part) => logLevel(2 * mean(part))),
      over(sway, from, to, (part) => logLevel(mean(part))),
      over(turn, from, to, (part) => logLevel(5 * mean(part))),
      over(alongBefore, from, to, mean),
      over(alongAfter, from, to, mean),
    ];
  });

  const calm = sway.map((_, index) => mean(sway.slice(Math.max(0, index - 12), index + 13)));
  const otherBlows = [...during(strength, -2, -0.6), ...during(strength, 0.8, 4), 1];
  return [
    ...phases,
    angleBetween(before, after),
    angleBetween(before, posture(2.4, 4)),
    angleBetween(after, posture(2.4, 4)),
    angleBetween(posture(-0.6, -0.2), posture(0.2, 0.6)),
    over(weightless, -1.2, 0, bestRun),
    over(heavy, -0.4, 0.6, bestRun),
    over(heavy, -1, 1, sum),
    over(turn, -1.2, 1.2, sum),
    over(jerk, -0.6, 0.8, (part) => logLevel(mean(part))),
    over(gentleStrength, -0.2, 0.2, (part) => Math.max(...part)),
    over(strength, -0.6, 0.6, (part) => mean(part.map((value) => Math.abs(value - 1)))),
    over(calm, 1, 3.5, (part) => logLevel(Math.min(...part))),
    Math.log(Math.max(...otherBlows) / (strength[impact]! + 0.1)),
  ];
}
