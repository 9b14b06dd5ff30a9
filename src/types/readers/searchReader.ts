import type { Occurrence } from '@/types/model';

/** The sort key of an occurrence. "Newest first" is descending order of these fields. */
export type OccurrenceCursor = Pick<Occurrence, 'occurredAt' | 'createdAt' | 'id'>;

export interface SearchReader {
  /** Newest first, starting after `cursor`. */
  listOccurrencePage(
    problemId: string,
    limit: number,
    cursor?: OccurrenceCursor,
  ): Promise<Occurrence[]>;
  /** IDs, in ascending order, of problems whose title key or any context key contains `key`. */
  searchProblemIds(key: string): Promise<string[]>;
}
