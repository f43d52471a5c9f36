import { meanOf, pack, rowsOf, type Vector } from '@hct/server/meals/model/vectors';
import { openSession } from '@hct/server/meals/model/graph';
import { TEXT_TOKENS, textTower } from '@hct/server/meals/model/siglip';
import { downloadTower, MODEL_URL } from '@hct/server/meals/model/weights';
import { NOT_FOOD, phrasesOf, SURROUNDINGS, VISIBLE_FOODS } from '@hct/server/meals/estimate/phrases';
import { Tokenizer } from '@huggingface/tokenizers';
import { pick, uniq } from 'lodash-es';
import { Tensor } from 'onnxruntime-node';

const TEXT_TOWER = { prefix: 'text_model', sha256: '3e2fd12b74a478617973c3176d10df9f22f1fe59af0b3b5ecc35297dd4e45d2d' };

async function openTextEncoder(): Promise<(texts: string[]) => Promise<Vector[]>> {
  const fetchJson = async (name: string): Promise<object> =>
    (await fetch(`${MODEL_URL}/${name}`)).json() as Promise<object>;
  const tokenizer = new Tokenizer(await fetchJson('tokenizer.json'), await fetchJson('tokenizer_config.json'));
  const session = await openSession(await downloadTower(TEXT_TOWER), 0, textTower);
  return async (texts) => {
    // The model was trained on texts padded to this length with token 0.
    const tokens = new BigInt64Array(texts.length * TEXT_TOKENS);
    texts.forEach((text, row) => tokens.set(tokenizer.encode(text).ids.map(BigInt), row * TEXT_TOKENS));
    const { result } = await session.run({ tokens: new Tensor(tokens, [texts.length, TEXT_TOKENS]) });
    return rowsOf(result!.data as Float32Array);
  };
}

/** A packed vector for every phrase. Only one that is not yet `known` needs the model's text half, 1.1 GB. */
export async function embedPhrases(known: Record<string, string>): Promise<Record<string, string>> {
  const foods = VISIBLE_FOODS.flatMap(phrasesOf);
  const phrases = uniq([...foods, ...NOT_FOOD, ...SURROUNDINGS]);
  const vectors = { ...known };
  const missing = phrases.filter((phrase) => !known[phrase]);
  if (missing.length > 0) {
    const encode = await openTextEncoder();
    for (const phrase of missing) {
      const kind = foods.includes(phrase) ? ', a type of food' : '';
      vectors[phrase] = pack(meanOf(await encode([`a photo of ${phrase}${kind}.`, `this is a photo of ${phrase}.`])));
    }
  }
  return pick(vectors, phrases);
}
