import type {
  CategoryTotals,
  CategoryUsage,
  LabeledProblemTotals,
  OccurrenceBounds,
  ProblemActivity,
  ProblemSummary,
  ProblemTotals,
  TimeRange,
  Totals,
} from '@/types/aggregates';
import type { Problem, RecordCounts, Timestamp } from '@/types/model';

export interface AggregateReader {
  /** In ascending ID order. `recentCount` counts `occurredAt >= recentSince`. */
  listProblemSummaries(recentSince: Timestamp): Promise<ProblemSummary[]>;
  findProblemSummary(id: string, recentSince: Timestamp): Promise<ProblemSummary | null>;
  /** Totals of one problem's occurrences, all of them or those with `occurredAt >= since`. */
  sumProblem(problemId: string, since?: Timestamp): Promise<Totals>;
  /** One zero-filled entry for each of the ascending `ranges`. */
  sumByRange(ranges: TimeRange[]): Promise<Totals[]>;
  /** Problems with an occurrence in `range`, in ascending ID order. */
  sumByProblem(range: TimeRange): Promise<ProblemTotals[]>;
  /** Categories with an occurrence in `range`, in ascending ID order. */
  sumByCategory(range: TimeRange): Promise<CategoryTotals[]>;
  /** Most minutes in `range` first, then by latest occurrence in it, then by title key and ID. */
  listCostliestProblems(range: TimeRange, limit: number): Promise<LabeledProblemTotals[]>;
  /** Divides one entry of `sumByCategory(range)` among its problems, in ascending ID order. */
  sumCategoryByProblem(
    categoryId: string,
    range: TimeRange,
    recentSince: Timestamp,
  ): Promise<ProblemActivity[]>;
  /**
   * The open problem without a preset that has the most occurrences with `occurredAt >= since`, if
   * it has at least `minCount`. Ties go to the most minutes, then to the lowest ID.
   */
  findPresetCandidate(
    since: Timestamp,
    minCount: number,
  ): Promise<Pick<Problem, 'id' | 'title'> | null>;
  findOccurrenceBounds(problemId?: string): Promise<OccurrenceBounds | null>;
  /** In the order of `listCategories`. */
  listCategoryUsage(): Promise<CategoryUsage[]>;
  countRecords(): Promise<RecordCounts>;
}
