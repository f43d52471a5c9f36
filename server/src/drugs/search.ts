import { once } from 'lodash-es';
import { type DrugRow, readBundledList } from './list';
import { isQualifier, RELEASES, SALTS, withinOneTypo, wordsOf } from './words';

export interface DrugMatch {
  name: string;
  labelId?: string;
}

export const MAX_QUERY_LENGTH = 200;
const MAX_MATCHES = 10;
const MAX_NAME_LENGTH = 80;
/** Shorter words are one letter away from too many others. */
const MIN_TYPO_LENGTH = 4;
/** Shorter words are usually still being typed, and resemble the start of too many others. */
const LONG_WORD_LENGTH = 7;

interface Drug {
  match: DrugMatch;
  weight: number;
  words: string[];
  nameCore: string[];
  genericCore: string[];
  qualifiers: string[];
}

/** A typed word, and the list's words that it may stand for. */
interface Term {
  word: string;
  optional: boolean;
  /** The word itself, or its closest corrections. */
  whole: Set<string>;
  /** Those, and the longer words that it begins. */
  any: Set<string>;
}

function toDrug([name, generic, labelId, weight]: DrugRow): Drug {
  const nameWords = wordsOf(name);
  const genericWords = wordsOf(generic);
  const explained = `${name} (${generic})`;
  return {
    match: {
      name: generic && explained.length <= MAX_NAME_LENGTH ? explained : name,
      ...(labelId && { labelId }),
    },
    weight,
    words: [...new Set([...nameWords, ...genericWords])],
    nameCore: nameWords.filter((word, at) => !isQualifier(word, at)),
    genericCore: genericWords.filter((word, at) => !isQualifier(word, at)),
    qualifiers: nameWords.filter((word, at) => isQualifier(word, at) && !SALTS.has(word)),
  };
}

function toTerm(word: string, position: number, vocabulary: string[]): Term {
  if (isQualifier(word, position)) {
    const whole = new Set(RELEASES.has(word) ? [word, 'er'] : [word]);
    return { word, optional: true, whole, any: whole };
  }
  const completions = vocabulary.filter((known) => known.startsWith(word));
  // A word that the list knows is never corrected, so a look-alike cannot displace it.
  if (completions.length > 0 || word.length < MIN_TYPO_LENGTH) {
    return { word, optional: false, whole: new Set([word]), any: new Set(completions) };
  }
  const corrections = vocabulary.filter((known) => withinOneTypo(word, known));
  const begun =
    corrections.length === 0 && word.length >= LONG_WORD_LENGTH
      ? vocabulary.filter((known) => withinOneTypo(word, known.slice(0, word.length)))
      : corrections;
  return { word, optional: false, whole: new Set(corrections), any: new Set(begun) };
}

const holds = (drug: Drug, spellings: Set<string>): boolean => drug.words.some((word) => spellings.has(word));

/** How badly a drug fits the query, as costs from the most to the least decisive. */
function misfit(drug: Drug, terms: Term[]): number[] {
  const untyped = (words: string[]): number => words.filter((word) => !terms.some((term) => term.any.has(word))).length;
  const missed = terms.filter((term) => !holds(drug, term.whole));
  // Found by its ingredients, a brand follows its generic, and a shop's brand follows combinations.
  const asBrand = drug.genericCore.length > 0 ? untyped(drug.genericCore) + (drug.weight > 0 ? 0.5 : 2.5) : Infinity;
  const untypedInName = untyped(drug.nameCore);
  const unfinished = missed.filter((term) => !term.optional);
  const untypedQualifiers = untyped(drug.qualifiers);
  const isExactName = unfinished.length + untypedInName + untypedQualifiers === 0;
  return [
    unfinished.filter((term) => term.word.length >= LONG_WORD_LENGTH).length,
    missed.filter((term) => SALTS.has(term.word)).length,
    Number(!isExactName),
    untypedInName < drug.nameCore.length ? Math.min(untypedInName, asBrand) : asBrand,
    missed.length - unfinished.length,
    untypedQualifiers,
    Number(isExactName && drug.genericCore.length > 0),
    -drug.weight,
  ];
}

function compareCosts(a: number[], b: number[]): number {
  const at = a.findIndex((cost, index) => cost !== b[index]);
  return (a[at] ?? 0) - (b[at] ?? 0);
}

/** Indexes a list, and returns the search over it. */
export function createDrugSearch(rows: DrugRow[]): (query: string) => DrugMatch[] {
  const drugsByWord = new Map<string, Drug[]>();
  const drugs = rows.map(toDrug);
  for (const drug of drugs) {
    for (const word of [...drug.nameCore, ...drug.genericCore]) {
      const holders = drugsByWord.get(word) ?? [];
      holders.push(drug);
      drugsByWord.set(word, holders);
    }
  }
  const vocabulary = [...new Set(drugs.flatMap((drug) => drug.words))];

  return (query) => {
    const words = query.length > MAX_QUERY_LENGTH ? [] : wordsOf(query);
    if (words.join('').length < 2) {
      return [];
    }
    const terms = words.map((word, at) => toTerm(word, at, vocabulary));
    const candidates = new Set([...(terms[0]?.any ?? [])].flatMap((word) => drugsByWord.get(word) ?? []));
    return [...candidates]
      .filter((drug) => terms.every((term) => term.optional || holds(drug, term.any)))
      .map((drug) => ({ match: drug.match, costs: misfit(drug, terms) }))
      .sort((a, b) => compareCosts(a.costs, b.costs))
      .slice(0, MAX_MATCHES)
      .map(({ match }) => match);
  };
}

const bundledSearch = once(() => createDrugSearch(readBundledList()));

/** The best matches in the bundled list, which is read on the first call. */
export function searchDrugs(query: string): DrugMatch[] {
  return bundledSearch()(query);
}
