import type { Graph } from './graph';

// SigLIP 2 at its base size (Tschannen et al., 2025). Tokens are rows of a matrix, one batch after another.

export const WIDTH = 768;
export const IMAGE_SIDE = 224;
export const TEXT_TOKENS = 64;

const PATCH_SIDE = 16;
export const PATCHES_ACROSS = IMAGE_SIDE / PATCH_SIDE;
export const PATCHES = PATCHES_ACROSS ** 2;
const LAYERS = 12;
const HEADS = 12;
const HEAD_WIDTH = WIDTH / HEADS;

const reshape = (g: Graph, x: string, shape: number[]): string => g.op('Reshape', [x, g.integers(shape)]);

const linear = (g: Graph, x: string, name: string): string =>
  g.op('Gemm', [x, g.weight(`${name}.weight`), g.weight(`${name}.bias`)], { transB: 1 });

const norm = (g: Graph, x: string, name: string): string =>
  g.op('LayerNormalization', [x, g.weight(`${name}.weight`), g.weight(`${name}.bias`)], { epsilon: 1e-6 });

/** The tanh form of GELU, written as x·σ(2√(2/π)(x + 0.044715x³)). */
function gelu(g: Graph, x: string): string {
  const scale = 2 * Math.sqrt(2 / Math.PI);
  const factor = g.op('Add', [g.op('Mul', [g.op('Mul', [x, x]), g.float(scale * 0.044715)]), g.float(scale)]);
  return g.op('Mul', [x, g.op('Sigmoid', [g.op('Mul', [x, factor])])]);
}

const addFeedForward = (g: Graph, x: string, normName: string, name: string): string =>
  g.op('Add', [x, linear(g, gelu(g, linear(g, norm(g, x, normName), `${name}.fc1`)), `${name}.fc2`)]);

function attend(
  g: Graph,
  [query, key, value]: [string, string, string],
  queries: number,
  tokens: number,
  mask?: string,
): string {
  const byHead = (x: string, length: number, perm: number[]): string =>
    g.op('Transpose', [reshape(g, x, [-1, length, HEADS, HEAD_WIDTH])], { perm });
  const scores = g.op('MatMul', [byHead(query, queries, [0, 2, 1, 3]), byHead(key, tokens, [0, 2, 3, 1])]);
  let scaled = g.op('Mul', [scores, g.float(HEAD_WIDTH ** -0.5)]);
  if (mask) scaled = g.op('Add', [scaled, mask]);
  const mixed = g.op('MatMul', [g.op('Softmax', [scaled]), byHead(value, tokens, [0, 2, 1, 3])]);
  return reshape(g, g.op('Transpose', [mixed], { perm: [0, 2, 1, 3] }), [-1, WIDTH]);
}

function encode(g: Graph, embedded: string, tower: string, tokens: number): string {
  const placed = g.op('Add', [embedded, g.weight(`${tower}.embeddings.position_embedding.weight`)]);
  let x = reshape(g, placed, [-1, WIDTH]);
  for (let index = 0; index < LAYERS; index++) {
    const layer = `${tower}.encoder.layers.${index}`;
    const normed = norm(g, x, `${layer}.layer_norm1`);
    const project = (role: string): string => linear(g, normed, `${layer}.self_attn.${role}_proj`);
    const attended = attend(g, [project('q'), project('k'), project('v')], tokens, tokens);
    x = g.op('Add', [x, linear(g, attended, `${layer}.self_attn.out_proj`)]);
    x = addFeedForward(g, x, `${layer}.layer_norm2`, `${layer}.mlp`);
  }
  return x;
}

const toUnitLength = (g: Graph, x: string): string => g.op('LpNormalization', [x]);

/**
 * From `pixels` [1, 3, side, side], scaled to ±1, to a unit vector for each of `regions` [regions, 1, 1, patches].
 * A region hides patches from the final pooling alone, so all of them cost one pass through the model.
 */
export function imageTower(g: Graph): string {
  const patch = 'vision_model.embeddings.patch_embedding';
  const convolved = g.op('Conv', [g.input('pixels', 'float'), g.weight(`${patch}.weight`), g.weight(`${patch}.bias`)], {
    strides: [PATCH_SIDE, PATCH_SIDE],
  });
  const patches = g.op('Transpose', [reshape(g, convolved, [-1, WIDTH, PATCHES])], { perm: [0, 2, 1] });
  const tokens = norm(g, encode(g, patches, 'vision_model', PATCHES), 'vision_model.post_layernorm');

  const head = 'vision_model.head';
  const project = (x: string, index: number): string => {
    const part = (name: string): string => g.weight(`${head}.attention.in_proj_${name}`, { index, of: 3 });
    return g.op('Gemm', [x, part('weight'), part('bias')], { transB: 1 });
  };
  const probe = reshape(g, g.weight(`${head}.probe`), [1, WIDTH]);
  const attended = attend(
    g,
    [project(probe, 0), project(tokens, 1), project(tokens, 2)],
    1,
    PATCHES,
    g.input('regions', 'float'),
  );
  const pooled = linear(g, attended, `${head}.attention.out_proj`);
  return toUnitLength(g, addFeedForward(g, pooled, `${head}.layernorm`, `${head}.mlp`));
}

/** From `tokens` [texts, 64] to one unit vector per text. */
export function textTower(g: Graph): string {
  const embedded = g.op('Gather', [
    g.weight('text_model.embeddings.token_embedding.weight'),
    g.input('tokens', 'integer'),
  ]);
  const tokens = norm(g, encode(g, embedded, 'text_model', TEXT_TOKENS), 'text_model.final_layer_norm');
  const last = g.op('Gather', [reshape(g, tokens, [-1, TEXT_TOKENS, WIDTH]), g.integers([-1])], { axis: 1 });
  return toUnitLength(g, linear(g, reshape(g, last, [-1, WIDTH]), 'text_model.head'));
}
