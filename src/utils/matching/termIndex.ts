import { findEntry, getStem, isComplaint } from './tokenize';

/** A distinct token of the indexed texts. */
export interface Term {
  token: string;
  isComplaint: boolean;
  isKnownWord: boolean;
  problemCount: number;
  /** The indexes of the texts that contain the token, ascending. */
  textIndexes: number[];
}

export type TermIndex = Record<'stem' | 'typo' | 'trigram' | 'initial', Map<string, Term[]>>;

const SIMILARITY = { stem: 1, prefix: 0.85, synonym: 0.8, typo: 0.75 };
const MIN_TRIGRAM_COSINE = 0.3;

function isKnownWord(token: string): boolean {
  return !token.includes(' ') && findEntry(token) !== undefined;
}

function listTrigrams(token: string): string[] {
  return token.split('').map((_, index) => ` ${token} `.slice(index, index + 3));
}

/** Two tokens share a key when one letter is added, dropped, replaced or swapped with the next. */
function listTypoKeys(token: string): string[] {
  // Another digit makes another number, and trigrams suffice for a longer token.
  if (!/^\D{3,16}$/.test(token)) return [];
  const letters = token.split('');
  // Two letters of three say too little, so such a token matches only its own letters.
  if (letters.length === 3) return [token, letters.sort().join('')];
  return [token, ...letters.map((_, index) => token.slice(0, index) + token.slice(index + 1))];
}

export function insertTerm(index: TermIndex, token: string): Term {
  const traits = { isComplaint: isComplaint(token), isKnownWord: isKnownWord(token) };
  const term: Term = { token, ...traits, problemCount: 0, textIndexes: [] };
  function addKeys(termsByKey: Map<string, Term[]>, keys: string[]): void {
    for (const key of new Set(keys)) {
      const terms = termsByKey.get(key);
      if (terms) terms.push(term);
      else termsByKey.set(key, [term]);
    }
  }
  addKeys(index.stem, [getStem(token)]);
  addKeys(index.typo, listTypoKeys(token));
  addKeys(index.trigram, listTrigrams(token));
  const initials = token.split(' ').map((word) => word.charAt(0));
  addKeys(index.initial, initials);
  return term;
}

/** Returns the terms that resemble `token`, each with a similarity from 0 to 1. */
export function findSimilarTerms(
  index: TermIndex,
  token: string,
  canBePrefix: boolean,
): Map<Term, number> {
  const similarities = new Map<Term, number>();
  function addMatch(term: Term, similarity: number): void {
    if (similarity > (similarities.get(term) ?? 0)) similarities.set(term, similarity);
  }
  const isKnown = isKnownWord(token);
  function addSpelling(term: Term, similarity: number): void {
    // Two known words, such as "car" and "card", are never spellings of each other.
    if (!isKnown || !term.isKnownWord) addMatch(term, similarity);
  }

  index.stem.get(getStem(token))?.forEach((term) => addMatch(term, SIMILARITY.stem));
  for (const stem of findEntry(token)?.synonyms ?? []) {
    index.stem.get(stem)?.forEach((term) => addMatch(term, SIMILARITY.synonym));
  }
  for (const key of listTypoKeys(token)) {
    index.typo.get(key)?.forEach((term) => addSpelling(term, SIMILARITY.typo));
  }
  const counts = new Map<Term, number>();
  for (const trigram of new Set(listTrigrams(token))) {
    index.trigram.get(trigram)?.forEach((term) => counts.set(term, (counts.get(term) ?? 0) + 1));
  }
  counts.forEach((count, term) => {
    const cosine = count / Math.sqrt(token.length * term.token.length);
    if (count > 1 && cosine >= MIN_TRIGRAM_COSINE) addSpelling(term, cosine);
  });
  if (!canBePrefix) return similarities;
  index.initial.get(token.charAt(0))?.forEach((term) => {
    if (` ${term.token}`.includes(` ${token}`)) addMatch(term, SIMILARITY.prefix);
  });
  return similarities;
}
