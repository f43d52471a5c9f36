import { standardise, type FallModel, type Scaling } from '@hct/domain/falls';
import { mean, times, unzip } from 'lodash-es';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { Clip } from './clips';
import { rounded } from './example';
import { fitNetwork } from './fitNetwork';
import { fitTrees } from './fitTrees';

const NETWORKS = 2;

export function seededRandom(): () => number {
  const generator = mersenne(1);
  return () => uniformFloat64(generator);
}

function fitScaling(lessons: number[][]): Scaling {
  const columns = unzip(lessons).map((column) => column.filter(Number.isFinite));
  const means = columns.map((column) => rounded(mean(column)));
  const spreads = columns.map((column, index) => Math.sqrt(mean(column.map((value) => (value - means[index]!) ** 2))));
  return { means, spreads: spreads.map(rounded) };
}

export function fitModel(clips: readonly Clip[]): FallModel {
  const random = seededRandom();
  const scaling = fitScaling(clips.flatMap(({ lessons }) => lessons));
  const examples = clips.flatMap(({ lessons, fall }) =>
    lessons.map((features) => ({ inputs: standardise(features, scaling), fall })),
  );
  return { scaling, trees: fitTrees(examples, random), networks: times(NETWORKS, () => fitNetwork(examples, random)) };
}
