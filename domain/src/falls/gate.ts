/** Seconds, then acceleration in m/s² with gravity, on any three axes at right angles. */
export type Reading = [t: number, x: number, y: number, z: number];

export const GRAVITY = 9.80665;

/** The rule by which a watch chooses what to send. Seconds, and m/s². */
export const IMPACT_GATE = { threshold: 22, alone: 1.5, before: 2, after: 4 } as const;

export type Impact = {
  /** Seconds into the recording. */
  at: number;
  /** The readings around the impact, timed from it. */
  readings: Reading[];
};

export const strengthOf = ([, x, y, z]: Reading): number => Math.sqrt(x * x + y * y + z * z);

/** Every reading that reaches the threshold and is the strongest for a moment either side. Of equals, the first. */
export function findImpacts(recording: readonly Reading[], threshold: number = IMPACT_GATE.threshold): Impact[] {
  const strengths = recording.map(strengthOf);
  const reach = (index: number, step: 1 | -1, seconds: number): number => {
    let edge = index;
    while (Math.abs((recording[edge + step]?.[0] ?? Infinity) - recording[index]![0]) <= seconds) edge += step;
    return edge;
  };

  return recording.flatMap(([at], index) => {
    const strength = strengths[index]!;
    if (strength < threshold) return [];
    const earlier = strengths.slice(reach(index, -1, IMPACT_GATE.alone), index);
    const later = strengths.slice(index + 1, reach(index, 1, IMPACT_GATE.alone) + 1);
    if (earlier.some((other) => other >= strength) || later.some((other) => other > strength)) return [];
    const around = recording.slice(reach(index, -1, IMPACT_GATE.before), reach(index, 1, IMPACT_GATE.after) + 1);
    return [{ at, readings: around.map(([t, x, y, z]): Reading => [t - at, x, y, z]) }];
  });
}
