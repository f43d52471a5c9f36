import { featuresOf, type PlateModel } from '@hct/server/meals/estimate/plateModel';
import { recognise } from '@hct/server/meals/estimate/recognise';
import type { Sight } from '@hct/server/meals/model/imageEncoder';
import { dot, meanOf, unit } from '@hct/server/meals/model/vectors';
import { mean, meanBy, memoize, round, sum } from 'lodash-es';
import type { LabelledPhoto } from './photoSet';

/** The ridge penalty, against features of unit variance. */
const PENALTY = 2;
const SWEEPS = 300;

const cachedFeatures = memoize((sight: Sight) => featuresOf(sight, recognise(sight)));

/** Solves (gram + penalty·I)·x = targets by Gauss–Seidel, which converges since the matrix is positive definite. */
function solve(gram: number[][], targets: number[]): number[] {
  const x = targets.map(() => 0);
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    gram.forEach((row, i) => (x[i]! += (targets[i]! - dot(row, x) - PENALTY * x[i]!) / (row[i]! + PENALTY)));
  }
  return x;
}

/** Ridge regression, in which the one richness feature counts as much as all the cells' features together. */
export function fitPlates(plates: LabelledPhoto[]): PlateModel {
  const examples = plates.flatMap(({ views, truth }) => views.map((sight) => ({ sight, calories: truth.calories })));
  const features = examples.map(({ sight }) => cachedFeatures(sight));
  const middle = meanOf(features);
  const centred = features.map((row) => row.map((value, column) => value - middle[column]!));
  const variances = Array.from(middle, (_, column) => meanBy(centred, (row) => row[column]! ** 2));
  const cellVariance = sum(variances.slice(1));
  const scaled = centred.map((row) =>
    row.map((value, column) => value / (column === 0 ? variances[0]! : cellVariance)),
  );

  const targets = examples.map(({ calories }) => Math.sqrt(calories));
  const level = mean(targets);
  const dual = solve(
    centred.map((row) => scaled.map((other) => dot(row, other))),
    targets.map((target) => target - level),
  );
  const weights = variances.map((_, column) =>
    round(
      dot(
        dual,
        scaled.map((row) => row[column]!),
      ),
      4,
    ),
  );
  return {
    weights,
    bias: round(level - dot(weights, middle), 4),
    centre: Array.from(unit(meanOf(examples.map(({ sight }) => sight.whole))), (value) => round(value, 5)),
  };
}
