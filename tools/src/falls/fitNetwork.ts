import { activate, weigh, type Network } from '@hct/domain/falls';
import { probabilityOf, rounded, type Example } from './example';

const UNITS = 16;
const STEPS = 250_000;
const FIRST_RATE = 0.01;
const WEIGHT_DECAY = 0.003;

function descend(weights: number[], inputs: readonly number[], error: number, rate: number): void {
  for (let index = 0; index < inputs.length; index++) {
    weights[index]! -= rate * (error * inputs[index]! + WEIGHT_DECAY * weights[index]!);
  }
  weights[inputs.length]! -= rate * error;
}

/** Stochastic gradient descent on the logistic loss, at a rate that falls evenly to zero. */
export function fitNetwork(examples: readonly Example[], random: () => number): Network {
  const randomWeights = (inputs: number): number[] =>
    Array.from({ length: inputs + 1 }, () => (random() * 2 - 1) / Math.sqrt(inputs));
  const network: Network = {
    hidden: Array.from({ length: UNITS }, () => randomWeights(examples[0]!.inputs.length)),
    output: randomWeights(UNITS),
  };

  for (let step = 0; step < STEPS; step++) {
    const { inputs, fall } = examples[Math.floor(random() * examples.length)]!;
    const rate = FIRST_RATE * (1 - step / STEPS);
    const units = activate(network, inputs);
    const error = probabilityOf(weigh(network.output, units)) - Number(fall);
    network.hidden.forEach((weights, unit) =>
      descend(weights, inputs, units[unit]! > 0 ? error * network.output[unit]! : 0, rate),
    );
    descend(network.output, units, error, rate);
  }
  return { hidden: network.hidden.map((weights) => weights.map(rounded)), output: network.output.map(rounded) };
}
