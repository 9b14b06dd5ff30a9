import { findSynonyms, getStem, isComplaint } from './tokenize';

/** A distinct token of the indexed texts. */
export interface Term {
  token: string;
  isComplaint: boolean;
  isKnownWord: boolean;
  /** The number of problems with the token in their title or an alias. */
  problemCount: number;
  /** The indexes of the texts that contain the token, ascending. */
  textIndexes: number[];
}

export interface TermIndex {
  byToken: Map<string, Term>;
  byStem: Map<string, Term[]>;
  byTypoKey: Map<string, Term[]>;
  byTrigram: Map<string, Term[]>;
  byInitial: Map<string, Term[]>;
}

const PREFIX_SIMILARITY = 0.85;
const SYNONYM_SIMILARITY = 0.8;
const TYPO_SIMILARITY = 0.75;
const MIN_TRIGRAM_COSINE = 0.3;
/** Another digit makes another number, and trigrams suffice for a longer token. */
const TYPO_CANDIDATE_PATTERN = /^\D{3,16}$/;

export function createTermIndex(): TermIndex {
  return {
    byToken: new Map(),
    byStem: new Map(),
    byTypoKey: new Map(),
    byTrigram: new Map(),
    byInitial: new Map(),
  };
}

function isKnownWord(token: string): boolean {
  return !token.includes(' ') && findSynonyms(token) !== undefined;
}

function listTrigrams(token: string): string[] {
  const padded = ` ${token} `;
  return Array.from({ length: token.length }, (_, index) => padded.slice(index, index + 3));
}

/** Two tokens share a key when one letter is added, dropped, replaced or swapped with the next. */
function listTypoKeys(token: string): string[] {
  if (!TYPO_CANDIDATE_PATTERN.test(token)) return [];
  // Two letters of three say too little, so such a token matches only its own letters.
  if (token.length === 3) return [token, [...token].sort().join('')];
  return [
    token,
    ...Array.from(token, (_, index) => token.slice(0, index) + token.slice(index + 1)),
  ];
}

function appendTerm(termsByKey: Map<string, Term[]>, key: string, term: Term): void {
  const terms = termsByKey.get(key);
  if (!terms) termsByKey.set(key, [term]);
  else if (terms[terms.length - 1] !== term) terms.push(term);
}

export function insertTerm(index: TermIndex, token: string): Term {
  const term = {
    token,
    isComplaint: isComplaint(token),
    isKnownWord: isKnownWord(token),
    problemCount: 0,
    textIndexes: [],
  };
  index.byToken.set(token, term);
  appendTerm(index.byStem, getStem(token), term);
  for (const word of token.split(' ')) appendTerm(index.byInitial, word.charAt(0), term);
  for (const key of listTypoKeys(token)) appendTerm(index.byTypoKey, key, term);
  for (const trigram of listTrigrams(token)) appendTerm(index.byTrigram, trigram, term);
  return term;
}

function countSharedTrigrams(index: TermIndex, token: string): Map<Term, number> {
  const counts = new Map<Term, number>();
  for (const trigram of new Set(listTrigrams(token))) {
    index.byTrigram.get(trigram)?.forEach((term) => counts.set(term, (counts.get(term) ?? 0) + 1));
  }
  return counts;
}

/** Returns the terms that resemble `token`, each with a similarity from 0 to 1. */
export function findSimilarTerms(
  index: TermIndex,
  token: string,
  canBePrefix: boolean,
): Map<Term, number> {
  const isKnown = isKnownWord(token);
  const similarities = new Map<Term, number>();
  function addMatch(term: Term, similarity: number): void {
    if (similarity > (similarities.get(term) ?? 0)) similarities.set(term, similarity);
  }
  // Two known words, such as "car" and "card", are never spellings of each other.
  function addSpelling(term: Term, similarity: number): void {
    if (!isKnown || !term.isKnownWord) addMatch(term, similarity);
  }

  index.byStem.get(getStem(token))?.forEach((term) => addMatch(term, 1));
  findSynonyms(token)?.forEach((stem) =>
    index.byStem.get(stem)?.forEach((term) => addMatch(term, SYNONYM_SIMILARITY)),
  );
  for (const key of listTypoKeys(token)) {
    index.byTypoKey.get(key)?.forEach((term) => addSpelling(term, TYPO_SIMILARITY));
  }
  countSharedTrigrams(index, token).forEach((count, term) => {
    const cosine = count / Math.sqrt(token.length * term.token.length);
    if (count > 1 && cosine >= MIN_TRIGRAM_COSINE) addSpelling(term, cosine);
  });
  if (canBePrefix) {
    index.byInitial.get(token.charAt(0))?.forEach((term) => {
      if (` ${term.token}`.includes(` ${token}`)) addMatch(term, PREFIX_SIMILARITY);
    });
  }
  return similarities;
}
