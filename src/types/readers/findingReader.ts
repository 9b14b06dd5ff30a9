import type { DayTotals, TimeRange } from '@/types/aggregates';

/** The figures behind Compare and Patterns. */
export interface FindingReader {
  /** The 24-hour periods from `range.start` in which the problem occurred, in order. */
  sumProblemByDay(problemId: string, range: TimeRange): Promise<DayTotals[]>;
}
