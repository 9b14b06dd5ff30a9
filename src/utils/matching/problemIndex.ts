import type { Alias, Problem } from '@/types/model';
import { groupBy } from '@/utils/common/groupBy';

import { findSimilarTerms, insertTerm, type Term, type TermIndex } from './termIndex';
import { getStem, isComplaint, tokenizeText } from './tokenize';

export type TitledProblem = Pick<Problem, 'id' | 'title'>;

export interface ProblemMatch<Item> {
  problem: Item;
  /** The alias that matched, when it did clearly better than the title. */
  alias: string | null;
}

export interface ProblemIndex<Item> {
  terms: TermIndex;
  /** Each title is followed by its problem's aliases. */
  texts: (ProblemMatch<Item> & { subjectCount: number; complaintCount: number })[];
}

export interface SearchOptions {
  minScore: number;
  /** The weight of a complaint word, where any other word weighs 1. */
  complaintWeight: number;
  /** A word that n problems have weighs n to the power of this. */
  frequencyExponent: number;
  isTyping?: boolean;
}

type ScoredMatch<Item> = ProblemMatch<Item> & { score: number };

const ALIAS_SCORE_RATIO = 1.5;
/** Surplus matches are dropped this many at a time, so that a search never sorts them all. */
const PRUNING_BATCH_SIZE = 30;
/** Bounds a keystroke among thousands of long, similar texts. The lightest terms are left out. */
const MAX_TYPING_POSTING_COUNT = 20_000;

/** Builds an inverted index. It yields after each problem, so that it can be run in slices. */
export function* indexProblems<Item extends TitledProblem>(
  problems: Item[],
  aliases: Alias[],
): Generator<void, ProblemIndex<Item>> {
  const terms = { stem: new Map(), typo: new Map(), trigram: new Map(), initial: new Map() };
  const texts: ProblemIndex<Item>['texts'] = [];
  const termsByToken = new Map<string, Term>();
  const aliasesById = groupBy(aliases, ({ problemId }) => problemId);

  for (const problem of problems) {
    const titleIndex = texts.length;
    const aliasTitles = aliasesById.get(problem.id)?.map(({ title }) => title) ?? [];
    for (const alias of [null, ...aliasTitles]) {
      const text = { problem, alias, subjectCount: 0, complaintCount: 0 };
      tokenizeText(alias ?? problem.title).forEach((token) => {
        if (!termsByToken.has(token)) termsByToken.set(token, insertTerm(terms, token));
        const term = termsByToken.get(token)!;
        if ((term.textIndexes.at(-1) ?? -1) < titleIndex) term.problemCount += 1;
        term.textIndexes.push(texts.length);
        text[term.isComplaint ? 'complaintCount' : 'subjectCount'] += 1;
      });
      texts.push(text);
    }
    yield;
  }
  return { terms, texts };
}

/** Spreads the unit vector of `text` to the terms that resemble its tokens. Heaviest first. */
function weighTerms(terms: TermIndex, text: string, options: SearchOptions): [Term, number][] {
  const { complaintWeight, frequencyExponent, isTyping = false } = options;
  const weights = new Map<Term, number>();
  let squaredNorm = 0;
  for (const token of tokenizeText(text)) {
    const stemTerms = terms.stem.get(getStem(token)) ?? [];
    const problemCount = stemTerms.reduce((sum, term) => sum + term.problemCount, 0) || 1;
    const roleWeight = isComplaint(token) ? complaintWeight : 1;
    squaredNorm += (roleWeight * problemCount ** frequencyExponent) ** 2;
    findSimilarTerms(terms, token, isTyping).forEach((similarity, term) => {
      // A rare synonym of a common word is no better evidence than that word.
      const rarity = Math.max(problemCount, term.problemCount) ** frequencyExponent;
      const weight = similarity * rarity * roleWeight * (term.isComplaint ? complaintWeight : 1);
      weights.set(term, (weights.get(term) ?? 0) + weight);
    });
  }
  weights.forEach((weight, term) => weights.set(term, weight / Math.sqrt(squaredNorm)));
  return [...weights].sort((left, right) => right[1] - left[1]);
}

function selectBest<Item>(matches: ScoredMatch<Item>[], limit: number): ScoredMatch<Item>[] {
  return matches.sort((left, right) => right.score - left.score).slice(0, limit);
}

/** Ranks problems by the soft cosine of `text` with their best wording. Ties keep index order. */
export function scoreProblems<Item>(
  { terms, texts }: ProblemIndex<Item>,
  text: string,
  options: SearchOptions,
  limit = texts.length,
): ProblemMatch<Item>[] {
  const dotProducts = new Float64Array(texts.length);
  let postingCount = 0;
  for (const [{ textIndexes }, weight] of weighTerms(terms, text, options)) {
    if (options.isTyping && postingCount > MAX_TYPING_POSTING_COUNT) break;
    postingCount += textIndexes.length;
    // The hottest loop of a keystroke. Without a JIT, an iterator makes it far slower.
    for (let index = textIndexes.length - 1; index >= 0; index -= 1) {
      dotProducts[textIndexes[index]!]! += weight;
    }
  }

  let matches: ScoredMatch<Item>[] = [];
  let { minScore } = options;
  const squaredComplaintWeight = options.complaintWeight ** 2;
  for (let textIndex = 0; textIndex < texts.length; textIndex += 1) {
    if (dotProducts[textIndex] === 0) continue;
    const { problem, alias, subjectCount, complaintCount } = texts[textIndex]!;
    const norm = Math.sqrt(subjectCount + complaintCount * squaredComplaintWeight);
    const score = dotProducts[textIndex]! / norm;
    if (score < minScore) continue;
    const match = matches[matches.length - 1];
    if (match?.problem !== problem) {
      if (matches.length > limit + PRUNING_BATCH_SIZE) {
        matches = selectBest(matches, limit);
        minScore = matches[limit - 1]!.score;
      }
      matches.push({ problem, alias, score });
    } else if (score > match.score) {
      if (match.alias !== null || score > ALIAS_SCORE_RATIO * match.score) match.alias = alias;
      match.score = score;
    }
  }
  return selectBest(matches, limit);
}
