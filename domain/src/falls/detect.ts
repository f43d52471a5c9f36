import fitted from './data/model.json' with { type: 'json' };
import { featuresOf } from './features';
import { findImpacts, type Reading } from './gate';
import { scoreFeatures } from './model';

/** The score above which an impact counts as a fall. Below zero, since a needless check-in costs only a tap. */
export const FALL_SCORE = -0.5;

/** Bounces and a first try at getting up belong to the fall before them. */
const SAME_FALL_SECONDS = 10;

/** Judges one impact from the gate. Its readings are timed from the impact. */
export const isFall = (readings: readonly Reading[]): boolean =>
  scoreFeatures(fitted, featuresOf(readings)) > FALL_SCORE;

/** The time of each fall in a recording, as the watch's gate and the server's detector find them together. */
export function findFalls(recording: readonly Reading[]): number[] {
  const falls: number[] = [];
  for (const { at, readings } of findImpacts(recording)) {
    if (at - (falls.at(-1) ?? -Infinity) > SAME_FALL_SECONDS && isFall(readings)) falls.push(at);
  }
  return falls;
}
