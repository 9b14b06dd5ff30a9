import type { Occurrence } from '@/types/model';

/** The sort key of an occurrence. "Newest first" is descending order of these fields. */
export type OccurrenceCursor = Pick<Occurrence, 'occurredAt' | 'createdAt' | 'id'>;

/** One typed word. A text contains it when the text's search key contains either key. */
export interface SearchTerm {
  key: string;
  /** With spaces in place of the word's hyphens, so that "stand-up" finds "stand up". */
  spacedKey: string;
}

export interface MatchedText {
  kind: 'alias' | 'context';
  text: string;
}

export interface ProblemMatch {
  problemId: string;
  /** The text with the most terms that the title lacks, or null when the title has them all. */
  matchedText: MatchedText | null;
}

export interface SearchReader {
  /** Problems that have each term in their title, an alias or a context, in ascending ID order. */
  listProblemMatches(terms: SearchTerm[]): Promise<ProblemMatch[]>;
  /** Newest first, starting after `cursor`. */
  listOccurrencePage(
    problemId: string,
    limit: number,
    cursor?: OccurrenceCursor,
  ): Promise<Occurrence[]>;
  /** IDs, in ascending order, of problems whose title key or any context key contains `key`. */
  searchProblemIds(key: string): Promise<string[]>;
}
