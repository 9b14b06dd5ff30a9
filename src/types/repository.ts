import type {
  CategoryTotals,
  CategoryUsage,
  DayTotals,
  LabeledOccurrence,
  LabeledPreset,
  OccurrenceBounds,
  ProblemSummary,
  ProblemTotals,
  TimeRange,
  Totals,
} from './aggregates';
import type {
  Category,
  Dataset,
  Occurrence,
  Preset,
  Problem,
  RecordCounts,
  Solution,
  Timestamp,
} from './model';

/** The sort key of an occurrence. "Newest first" is descending order of these fields. */
export type OccurrenceCursor = Pick<Occurrence, 'occurredAt' | 'createdAt' | 'id'>;

export interface RecordReader {
  /** Oldest first. */
  listCategories(): Promise<Category[]>;
  findProblem(id: string): Promise<Problem | null>;
  findOccurrence(id: string): Promise<Occurrence | null>;
  /** Newest first. */
  listLatestOccurrences(limit: number): Promise<LabeledOccurrence[]>;
  /** Newest first, starting after `cursor`. */
  listProblemOccurrences(
    problemId: string,
    limit: number,
    cursor?: OccurrenceCursor,
  ): Promise<Occurrence[]>;
  /** The newest non-empty context whose key is not in `excludedKeys`. */
  findLatestContext(problemId: string, excludedKeys: string[]): Promise<string | null>;
  /** Latest `solvedAt` first. */
  listSolutions(problemId: string): Promise<Solution[]>;
  /** In `sortOrder`. */
  listPresets(): Promise<LabeledPreset[]>;
  /** IDs, in ascending order, of problems whose title key equals `titleKey`. */
  listProblemIdsByTitleKey(titleKey: string): Promise<string[]>;
  /** IDs, in ascending order, of problems whose title key or any context key contains `key`. */
  searchProblemIds(key: string): Promise<string[]>;
  /** IDs, in ascending order, of problems that have the category or an occurrence in it. */
  listProblemIdsInCategory(categoryId: string): Promise<string[]>;
  /** Every record of one table in insertion order, a batch at a time. No batch is empty. */
  exportTable<Table extends keyof Dataset>(
    table: Table,
    onBatch: (records: Dataset[Table]) => void,
  ): Promise<void>;
}

export interface AggregateReader {
  /** In ascending ID order. `recentCount` counts `occurredAt >= recentSince`. */
  listProblemSummaries(recentSince: Timestamp): Promise<ProblemSummary[]>;
  findProblemSummary(id: string, recentSince: Timestamp): Promise<ProblemSummary | null>;
  /** Totals of one problem's occurrences, all of them or those with `occurredAt >= since`. */
  sumProblem(problemId: string, since?: Timestamp): Promise<Totals>;
  /** One zero-filled entry for each of the ascending `ranges`. */
  sumByRange(ranges: TimeRange[]): Promise<Totals[]>;
  /** The 24-hour periods from `range.start` in which the problem occurred, in order. */
  sumProblemByDay(problemId: string, range: TimeRange): Promise<DayTotals[]>;
  /** Problems with an occurrence in `range`, in ascending ID order. */
  sumByProblem(range: TimeRange): Promise<ProblemTotals[]>;
  /** Categories with an occurrence in `range`, in ascending ID order. */
  sumByCategory(range: TimeRange): Promise<CategoryTotals[]>;
  findOccurrenceBounds(problemId?: string): Promise<OccurrenceBounds | null>;
  /** In the order of `listCategories`. */
  listCategoryUsage(): Promise<CategoryUsage[]>;
  countRecords(): Promise<RecordCounts>;
  countQuarantinedRows(): Promise<number>;
}

export type Reader = RecordReader & AggregateReader;

/** Each method rejects a change that violates a field rule, a uniqueness rule or a reference. */
export interface Writer {
  insertCategories(categories: Category[]): Promise<void>;
  insertProblems(problems: Problem[]): Promise<void>;
  insertOccurrences(occurrences: Occurrence[]): Promise<void>;
  insertSolutions(solutions: Solution[]): Promise<void>;
  insertPresets(presets: Preset[]): Promise<void>;
  updateCategory(category: Category): Promise<void>;
  updateProblem(problem: Problem): Promise<void>;
  updateOccurrence(occurrence: Occurrence): Promise<void>;
  updateSolution(solution: Solution): Promise<void>;
  updatePreset(preset: Preset): Promise<void>;
  deleteCategory(id: string): Promise<void>;
  /** Also deletes the problem's occurrences, solutions and presets. */
  deleteProblem(id: string): Promise<void>;
  deleteOccurrence(id: string): Promise<void>;
  deletePreset(id: string): Promise<void>;
  /** Points the occurrences, solutions and presets of one problem to another. */
  reassignProblem(sourceId: string, targetId: string): Promise<void>;
  /** Points the problems and occurrences of one category to another. */
  reassignCategory(sourceId: string, targetId: string): Promise<void>;
  setOccurrenceCategories(problemId: string, categoryId: string): Promise<void>;
  /** Runs a task that deletes or inserts most occurrences, faster than row by row. It must not read. */
  runBulkChange(task: () => Promise<void>): Promise<void>;
  deleteDataset(): Promise<void>;
  deleteQuarantinedRows(): Promise<void>;
}

export type Transaction = Reader & Writer;

/** Calls run one at a time, in order. A task must not call the repository again: it would deadlock. */
export interface Repository {
  read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Removes the remains of deleted rows from the database file and its log. */
  compact(): Promise<void>;
}

/** What a use case depends on. */
export interface DataContext {
  repository: Repository;
  createId(): string;
  getNow(): Date;
}
