import {
  createTermIndex,
  findSimilarTerms,
  insertTerm,
  type Term,
  type TermIndex,
} from './termIndex';
import { getStem, isComplaint, tokenizeText } from './tokenize';

interface IndexedText<Item> {
  problem: Item;
  /** Null for the title. */
  alias: string | null;
  subjectCount: number;
  complaintCount: number;
}

/** An inverted index. An insertion changes no stored weight, so it can be built in slices. */
export interface ProblemIndex<Item> {
  terms: TermIndex;
  /** Each title is followed by its problem's aliases. */
  texts: IndexedText<Item>[];
}

export interface SearchOptions {
  minScore: number;
  /** The weight of a complaint word, where any other word weighs 1. */
  complaintWeight: number;
  /** A word that n problems have weighs n to the power of this. */
  frequencyExponent: number;
  matchesPrefixes: boolean;
}

export interface ProblemMatch<Item> {
  problem: Item;
  /** The alias that matched, when it did clearly better than the title. */
  alias: string | null;
}

export interface ScoredMatch<Item> extends ProblemMatch<Item> {
  score: number;
}

const ALIAS_SCORE_RATIO = 1.5;

export function createEmptyIndex<Item>(): ProblemIndex<Item> {
  return { terms: createTermIndex(), texts: [] };
}

export function insertProblem<Item extends { title: string }>(
  { terms, texts }: ProblemIndex<Item>,
  problem: Item,
  aliases: string[] = [],
): void {
  const titleIndex = texts.length;
  for (const alias of [null, ...aliases]) {
    const tokens = tokenizeText(alias ?? problem.title);
    let complaintCount = 0;
    for (const token of tokens) {
      const term = terms.byToken.get(token) ?? insertTerm(terms, token);
      if ((term.textIndexes.at(-1) ?? -1) < titleIndex) term.problemCount += 1;
      if (term.isComplaint) complaintCount += 1;
      term.textIndexes.push(texts.length);
    }
    texts.push({ problem, alias, subjectCount: tokens.length - complaintCount, complaintCount });
  }
}

/** Returns `text` as a unit vector, with each token's weight spread to the terms that resemble it. */
function createQueryVector(
  terms: TermIndex,
  text: string,
  options: SearchOptions,
): Map<Term, number> {
  const { complaintWeight, frequencyExponent, matchesPrefixes } = options;
  const tokens = tokenizeText(text).map((token) => {
    const stemTerms = terms.byStem.get(getStem(token)) ?? [];
    const problemCount = stemTerms.reduce((sum, term) => sum + term.problemCount, 0) || 1;
    return { token, problemCount, roleWeight: isComplaint(token) ? complaintWeight : 1 };
  });
  const norm = Math.hypot(
    ...tokens.map(({ roleWeight, problemCount }) => roleWeight * problemCount ** frequencyExponent),
  );

  const vector = new Map<Term, number>();
  for (const { token, problemCount, roleWeight } of tokens) {
    findSimilarTerms(terms, token, matchesPrefixes).forEach((similarity, term) => {
      // A rare synonym of a common word is no better evidence than that word.
      const rarity = Math.max(problemCount, term.problemCount) ** frequencyExponent;
      vector.set(term, (vector.get(term) ?? 0) + (similarity * roleWeight * rarity) / norm);
    });
  }
  return vector;
}

/** Scores each problem by its best soft cosine with `text`. Best first; ties keep index order. */
export function searchProblems<Item>(
  { terms, texts }: ProblemIndex<Item>,
  text: string,
  options: SearchOptions,
): ScoredMatch<Item>[] {
  const { minScore, complaintWeight } = options;
  const dotProducts = new Float64Array(texts.length);
  createQueryVector(terms, text, options).forEach((queryWeight, term) => {
    const product = term.isComplaint ? queryWeight * complaintWeight : queryWeight;
    const { textIndexes } = term;
    // The hottest loop of a keystroke. Without a JIT, a callback or an iterator doubles its time.
    for (let index = textIndexes.length - 1; index >= 0; index -= 1) {
      dotProducts[textIndexes[index]!]! += product;
    }
  });

  const matches: ScoredMatch<Item>[] = [];
  dotProducts.forEach((dotProduct, textIndex) => {
    if (dotProduct === 0) return;
    const { problem, alias, subjectCount, complaintCount } = texts[textIndex]!;
    const score = dotProduct / Math.sqrt(subjectCount + complaintCount * complaintWeight ** 2);
    if (score < minScore) return;
    const lastMatch = matches[matches.length - 1];
    if (lastMatch?.problem !== problem) matches.push({ problem, alias, score });
    else if (score > lastMatch.score) {
      if (lastMatch.alias !== null || score > ALIAS_SCORE_RATIO * lastMatch.score)
        lastMatch.alias = alias;
      lastMatch.score = score;
    }
  });
  return matches.sort((left, right) => right.score - left.score);
}
