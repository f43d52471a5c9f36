/** A full binary tree in level order: node `n` leads to `2n + 1` at or below its limit, else to `2n + 2`. */
export type Tree = { features: number[]; limits: number[]; leaves: number[] };

/** One layer of rectified units. The last of each list of weights is the bias. */
export type Network = { hidden: number[][]; output: number[] };

export type Scaling = { means: number[]; spreads: number[] };

/** Two learners that err in different places, so their mean is steadier than either. */
export type FallModel = { scaling: Scaling; trees: Tree[]; networks: Network[] };

const FURTHEST = 4;

/** In standard deviations from the usual impact. What was not recorded counts as usual. */
export const standardise = (features: readonly number[], { means, spreads }: Scaling): number[] =>
  features.map(
    (value, index) => Math.max(-FURTHEST, Math.min(FURTHEST, (value - means[index]!) / spreads[index]!)) || 0,
  );

export function treeScore({ features, limits, leaves }: Tree, inputs: readonly number[]): number {
  let node = 0;
  while (node < features.length) node = 2 * node + (inputs[features[node]!]! <= limits[node]! ? 1 : 2);
  return leaves[node - features.length]!;
}

export function weigh(weights: readonly number[], inputs: readonly number[]): number {
  let total = weights[inputs.length]!;
  for (let index = 0; index < inputs.length; index++) total += weights[index]! * inputs[index]!;
  return total;
}

export const activate = ({ hidden }: Network, inputs: readonly number[]): number[] =>
  hidden.map((weights) => Math.max(0, weigh(weights, inputs)));

/** The log-odds that an impact with these features was a fall. */
export function scoreFeatures({ scaling, trees, networks }: FallModel, features: readonly number[]): number {
  const inputs = standardise(features, scaling);
  const byTrees = trees.reduce((total, tree) => total + treeScore(tree, inputs), 0);
  const byNetworks = networks.reduce((total, network) => total + weigh(network.output, activate(network, inputs)), 0);
  return (byTrees + byNetworks / networks.length) / 2;
}
