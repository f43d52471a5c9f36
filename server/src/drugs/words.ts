import { deburr } from 'lodash-es';

const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

const JOINERS = wordSet('and with usp');

/** Salts, esters and hydrates: they tell variants of one medicine apart, and people leave them out. */
export const SALTS = wordSet(`acetate acetonide alafenamide anhydrous aspartate axetil besylate
  bisulfate bitartrate bromide calcium carbonate chloride cilexetil citrate cypionate dihydrate
  dihydrochloride dimesylate dipropionate disodium disoproxil etexilate fumarate furoate gluconate
  hemihydrate hyclate hydrobromide hydrochloride magnesium maleate medoxomil mesylate mofetil
  monohydrate nitrate oxalate pamoate phosphate potassium propionate saccharate sodium succinate
  sulfate tartrate trihydrate tromethamine valerate`);

export const RELEASES = wordSet('er xr xl sr cr la cd extended');

export const FORMS = wordSet(`tablet tablets tab tabs capsule capsules cap caps caplet caplets pill
  pills oral solution suspension syrup injection injectable cream ointment gel patch spray drops eye
  inhaler inhalation nasal ophthalmic topical kit film coated chewable delayed release salts`);

const ABBREVIATIONS = new Map([
  ['hcl', 'hydrochloride'],
  ['hbr', 'hydrobromide'],
  ['hctz', 'hydrochlorothiazide'],
  ['sulphate', 'sulfate'],
  ['vit', 'vitamin'],
]);

const STRENGTH = /(?<![a-z\d])\d[\d.,/-]*\s*(?:%|(?:mg|mcg|[µμu]g|g|ml|meq|iu|units?)\b)(?:\/ml)?/g;

/** A lone letter keeps its number, so that B12 and B-12 are one word, and not B6. */
const WORD = /\b[a-z]-?\d+|\p{L}+|\d+/gu;

/** A name's distinct words, without case, accents, punctuation or strengths. */
export function wordsOf(name: string): string[] {
  const plain = deburr(name).toLowerCase().replace(/['’]/g, '').replace(STRENGTH, ' ');
  const words = (plain.match(WORD) ?? []).map((word) => ABBREVIATIONS.get(word) ?? word.replace('-', ''));
  return [...new Set(words)].filter((word) => !JOINERS.has(word));
}

/** Whether a word only narrows a medicine down. A name's first word never does: Potassium Chloride. */
export function isQualifier(word: string, position: number): boolean {
  return position > 0 && (SALTS.has(word) || RELEASES.has(word) || FORMS.has(word) || /^\d/.test(word));
}

/** Whether at most one letter is added, dropped, replaced or swapped with its neighbour. */
export function withinOneTypo(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) {
    return false;
  }
  let at = 0;
  while (at < a.length && a[at] === b[at]) {
    at += 1;
  }
  const sameAfter = (skipA: number, skipB: number): boolean => a.slice(at + skipA) === b.slice(at + skipB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return sameAfter(1, 1) || sameAfter(1, 0) || sameAfter(0, 1) || (swapped && sameAfter(2, 2));
}
