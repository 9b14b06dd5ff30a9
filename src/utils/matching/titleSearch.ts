import { TEXT_LENGTHS } from '@/constants/limits';
import { isLengthInRange } from '@/utils/validation/fieldRules';

import {
  findTermHits,
  findWordPairHits,
  type IndexedTitle,
  type TermHit,
  type TitleIndex,
} from './titleIndex';
import { tokenizeText, type TokenizedText } from './tokenize';
import { computeBigramSimilarity, SAME_WORD_SIMILARITY } from './wordSimilarity';

export interface TitleMatch<Item> {
  item: Item;
  /** The title's words that matched, in the form returned by `splitIntoWords`. */
  matchedWords: string[];
  /** True when the texts are close enough to ask whether they name the same problem. */
  isNearDuplicate: boolean;
}

/** The best similarity found for each word of the query and of one title. */
interface Coverage {
  queryWords: number[];
  titleWords: number[];
}

const NEAR_DUPLICATE_SCORE = 0.75;
const MIN_QUERY_SHARE = 0.2;
const RERANKED_COUNT = 20;
const BIGRAM_WEIGHT = 0.25;

function raiseCoverage(similarities: number[], wordIndexes: number[], similarity: number): void {
  for (const index of wordIndexes) {
    if (similarity > (similarities[index] ?? 0)) similarities[index] = similarity;
  }
}

function collectCoverage<Item>(
  index: TitleIndex<Item>,
  query: TokenizedText,
): Map<IndexedTitle<Item>, Coverage> {
  const coverageByTitle = new Map<IndexedTitle<Item>, Coverage>();
  const recordHits = (queryWordIndexes: number[], hits: TermHit<Item>[]): void => {
    for (const { postings, similarity } of hits) {
      for (const { title, wordIndexes } of postings) {
        const coverage = coverageByTitle.get(title) ?? { queryWords: [], titleWords: [] };
        coverageByTitle.set(title, coverage);
        raiseCoverage(coverage.queryWords, queryWordIndexes, similarity);
        raiseCoverage(coverage.titleWords, wordIndexes, similarity);
      }
    }
  };

  for (const term of query.terms) recordHits(term.wordIndexes, findTermHits(index, term));
  const lastWord = query.words.at(-1);
  if (lastWord) recordHits([query.words.length - 1], findWordPairHits(index, lastWord));
  return coverageByTitle;
}

function sumCoveredWeight({ weights }: TokenizedText, similarities: number[]): number {
  return similarities.reduce(
    (sum, similarity, index) => sum + similarity * (weights[index] ?? 0),
    0,
  );
}

function isFullyCovered({ weights }: TokenizedText, similarities: number[]): boolean {
  return weights.every(
    (weight, index) => weight < 1 || (similarities[index] ?? 0) >= SAME_WORD_SIMILARITY,
  );
}

/**
 * Returns up to `limit` titles that resemble `text`, best first; equal scores keep index order.
 * The score is a Dice coefficient over words, refined by character bigrams among the best few.
 */
export function searchTitles<Item>(
  index: TitleIndex<Item>,
  text: string,
  limit: number,
): TitleMatch<Item>[] {
  if (!isLengthInRange(text.trim(), TEXT_LENGTHS.problemTitle)) return [];
  const query = tokenizeText(text);

  const candidates: { title: IndexedTitle<Item>; coverage: Coverage; score: number }[] = [];
  collectCoverage(index, query).forEach((coverage, title) => {
    const queryWeight = sumCoveredWeight(query, coverage.queryWords);
    if (queryWeight < MIN_QUERY_SHARE * query.totalWeight) return;
    const titleWeight = sumCoveredWeight(title, coverage.titleWords);
    const score = (queryWeight + titleWeight) / (query.totalWeight + title.totalWeight);
    candidates.push({ title, coverage, score });
  });

  return candidates
    .sort((left, right) => right.score - left.score || left.title.itemIndex - right.title.itemIndex)
    .slice(0, Math.max(limit, RERANKED_COUNT))
    .map((candidate) => {
      const bigramScore = computeBigramSimilarity(
        query.words.join(' '),
        candidate.title.words.join(' '),
      );
      return { ...candidate, refinedScore: candidate.score + BIGRAM_WEIGHT * bigramScore };
    })
    .sort((left, right) => right.refinedScore - left.refinedScore)
    .slice(0, limit)
    .map(({ title, coverage, score }) => ({
      item: title.item,
      matchedWords: title.words.filter((_, wordIndex) => coverage.titleWords[wordIndex]),
      // An unmatched word on both sides is a substitution ("Bus late", "Train late"), not a variant.
      isNearDuplicate:
        score >= NEAR_DUPLICATE_SCORE &&
        (isFullyCovered(query, coverage.queryWords) || isFullyCovered(title, coverage.titleWords)),
    }));
}

export function findNearDuplicate<Item>(index: TitleIndex<Item>, text: string): Item | undefined {
  return searchTitles(index, text, RERANKED_COUNT).find((match) => match.isNearDuplicate)?.item;
}
