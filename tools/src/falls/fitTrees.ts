import type { Tree } from '@hct/domain/falls';
import { probabilityOf, rounded, type Example } from './example';

const TREES = 160;
const DEPTH = 4;
const LEARNING_RATE = 0.09;
const BINS = 32;
const FEATURE_SHARE = 0.2;
/** Added to each leaf's curvature, which pulls leaves with little evidence towards zero. */
const DAMPING = 5;

/** One feature, with every example sorted into a bin. Bin `n` ends at `limits[n]`. */
type Column = { feature: number; limits: number[]; bins: Uint8Array };
type Errors = { slopes: Float64Array; curvatures: Float64Array };

function toColumn(examples: readonly Example[], feature: number): Column {
  const sorted = Float64Array.from(examples, ({ inputs }) => inputs[feature]!).sort();
  const limits = Array.from({ length: BINS - 1 }, (_, bin) =>
    rounded(sorted[Math.floor(((bin + 1) * sorted.length) / BINS)]!),
  );
  const bins = Uint8Array.from(examples, ({ inputs }) => {
    const bin = limits.findIndex((limit) => inputs[feature]! <= limit);
    return bin < 0 ? limits.length : bin;
  });
  return { feature, limits, bins };
}

const total = (values: Float64Array, rows: readonly number[]): number =>
  rows.reduce((sum, row) => sum + values[row]!, 0);

function bestSplit(columns: readonly Column[], rows: readonly number[], errors: Errors): [Column, number] {
  const slope = total(errors.slopes, rows);
  const curvature = total(errors.curvatures, rows);
  let best = { gain: -1, column: columns[0]!, bin: 0 };
  for (const column of columns) {
    const slopes = new Float64Array(BINS);
    const curvatures = new Float64Array(BINS);
    for (const row of rows) {
      slopes[column.bins[row]!]! += errors.slopes[row]!;
      curvatures[column.bins[row]!]! += errors.curvatures[row]!;
    }
    for (let bin = 0, lowSlope = 0, lowCurvature = 0; bin < BINS - 1; bin++) {
      lowSlope += slopes[bin]!;
      lowCurvature += curvatures[bin]!;
      const gain =
        lowSlope ** 2 / (lowCurvature + DAMPING) + (slope - lowSlope) ** 2 / (curvature - lowCurvature + DAMPING);
      if (gain > best.gain) best = { gain, column, bin };
    }
  }
  return [best.column, best.bin];
}

/** Gradient boosting on the logistic loss, with each split chosen among a random share of the features. */
export function fitTrees(examples: readonly Example[], random: () => number): Tree[] {
  const columns = examples[0]!.inputs.map((_, feature) => toColumn(examples, feature));
  const scores = new Float64Array(examples.length);

  return Array.from({ length: TREES }, (): Tree => {
    const chances = scores.map(probabilityOf);
    const errors = {
      slopes: chances.map((chance, row) => Number(examples[row]!.fall) - chance),
      curvatures: chances.map((chance) => chance * (1 - chance)),
    };
    const tree: Tree = { features: [], limits: [], leaves: [] };
    let level = [examples.map((_, row) => row)];
    for (let depth = 0; depth < DEPTH; depth++) {
      level = level.flatMap((rows) => {
        const [column, bin] = bestSplit(
          columns.filter(() => random() < FEATURE_SHARE),
          rows,
          errors,
        );
        tree.features.push(column.feature);
        tree.limits.push(column.limits[bin]!);
        return [rows.filter((row) => column.bins[row]! <= bin), rows.filter((row) => column.bins[row]! > bin)];
      });
    }
    tree.leaves = level.map((rows) => {
      const leaf = rounded((LEARNING_RATE * total(errors.slopes, rows)) / (total(errors.curvatures, rows) + DAMPING));
      for (const row of rows) scores[row]! += leaf;
      return leaf;
    });
    return tree;
  });
}
