import type { LabeledOccurrence, TimeRange, Totals } from '@/types/aggregates';
import type { Occurrence, Timestamp } from '@/types/model';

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

export interface ProblemSearchHit {
  problemId: string;
  /** A text with all the terms that the title lacks, else with some. Null when it lacks none. */
  matchedText: MatchedText | null;
}

export interface OccurrenceFilter {
  problemId?: string;
  /** Each has to be in the occurrence's context, its note or its problem's title. */
  terms: SearchTerm[];
}

export interface SearchReader {
  /** Problems that have each term in their title, an alias or a context, in ascending ID order. */
  listProblemMatches(terms: SearchTerm[]): Promise<ProblemSearchHit[]>;
  /** Newest first, starting after `cursor`. */
  listOccurrencePage(
    filter: OccurrenceFilter,
    limit: number,
    cursor?: OccurrenceCursor,
  ): Promise<LabeledOccurrence[]>;
  sumMatches(filter: OccurrenceFilter): Promise<Totals>;
  /** One entry for each range, in the same order. */
  sumMatchesByRange(filter: OccurrenceFilter, ranges: TimeRange[]): Promise<Totals[]>;
  /** The earliest `occurredAt` at or after `since`. */
  findNextMatchTime(filter: OccurrenceFilter, since: Timestamp): Promise<Timestamp | null>;
}
