import type { DayTotals, TimeRange } from '@/types/aggregates';
import type {
  CurrentSolution,
  SolutionWindows,
  SolutionWindowTotals,
  PatternOccurrence,
} from '@/types/findings';

/** The figures behind Compare and Patterns. */
export interface FindingReader {
  /** Latest `solvedAt` first, then in descending ID order. */
  listCurrentSolutions(): Promise<CurrentSolution[]>;
  /** One entry for each of `windows`, in the same order. */
  sumSolutionWindows(windows: SolutionWindows[]): Promise<SolutionWindowTotals[]>;
  /** The 24-hour periods from `range.start` in which the problem occurred, in order. */
  sumProblemByDay(problemId: string, range: TimeRange): Promise<DayTotals[]>;
  /** Newest first. */
  listPatternOccurrences(problemId: string, range: TimeRange): Promise<PatternOccurrence[]>;
}
