import { GRAVITY, interpolator, strengthOf, type Reading } from '@hct/domain/falls';

const RATES = [12.5, 16, 20, 25, 32, 50];
const RANGES = [3, 4, 8, 8];

export function resample(recording: readonly Reading[], rate: number, phase = 0): Reading[] {
  const valueAt = interpolator(recording);
  const readings: Reading[] = [];
  for (let t = recording[0]![0] + phase / rate; t <= recording.at(-1)![0]; t += 1 / rate) {
    readings.push([t, ...valueAt(t)]);
  }
  return readings;
}

/** As a sensor would record it whose axes each stop at `range` g. */
export function clip(recording: readonly Reading[], range: number): Reading[] {
  const limit = (value: number): number => Math.max(-range * GRAVITY, Math.min(range * GRAVITY, value));
  return recording.map(([t, x, y, z]) => [t, limit(x), limit(y), limit(z)]);
}

/** The same movement by a slower or faster, softer or harder person, on another watch. */
export function vary(recording: readonly Reading[], random: () => number): Reading[] {
  const between = (low: number, high: number): number => low + random() * (high - low);
  const oneOf = (options: number[]): number => options[Math.floor(random() * options.length)]!;
  const pace = between(0.75, 1.35);
  const vigour = between(0.75, 1.15);
  const gain = between(0.97, 1.03);
  const moved = recording.map((reading): Reading => {
    const scale = gain * (strengthOf(reading) / GRAVITY || 1) ** (vigour - 1);
    return [reading[0] * pace, reading[1] * scale, reading[2] * scale, reading[3] * scale];
  });
  return clip(resample(moved, oneOf(RATES), random()), oneOf(RANGES));
}

/** Sometimes drops the start or end of an impact's readings, as a watch that has just started, or breaks, would. */
export function sometimesCut(readings: readonly Reading[], random: () => number): Reading[] {
  const from = random() < 0.12 ? -0.3 - random() * 1.5 : -Infinity;
  const to = random() < 0.12 ? 0.3 + random() * 3 : Infinity;
  return readings.filter(([t]) => t >= from && t <= to);
}
