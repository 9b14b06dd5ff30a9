import type {
  KeyedAlias,
  LabeledOccurrence,
  LabeledPreset,
  ProblemOption,
} from '@/types/aggregates';
import type {
  Alias,
  Category,
  Distinction,
  Occurrence,
  Problem,
  RecordCounts,
  Solution,
  TableName,
  TableRecord,
} from '@/types/model';

type ProblemRecordCounts = Pick<RecordCounts, 'occurrences' | 'solutions' | 'presets'>;

export interface RecordReader {
  /** Oldest first. */
  listCategories(): Promise<Category[]>;
  findProblem(id: string): Promise<Problem | null>;
  /** Every problem, or those whose title key is `titleKey`, in ascending ID order. */
  listProblemOptions(titleKey?: string): Promise<ProblemOption[]>;
  /** Open problems, latest occurrence first, then by title key. */
  listRecentProblems(limit: number): Promise<ProblemOption[]>;
  countProblemRecords(problemId: string): Promise<ProblemRecordCounts>;
  findOccurrence(id: string): Promise<Occurrence | null>;
  /** Newest first. */
  listLatestOccurrences(limit: number): Promise<LabeledOccurrence[]>;
  /** In no particular order. */
  listOccurrenceIds(): Promise<string[]>;
  /** In reverse order of insertion. */
  listLastInsertedOccurrences(limit: number): Promise<Occurrence[]>;
  /** Newest first. */
  listProblemOccurrences(problemId: string, limit: number): Promise<Occurrence[]>;
  /** The newest non-empty context whose search key is not in `excludedKeys`. */
  findLatestContext(problemId: string, excludedKeys: string[]): Promise<string | null>;
  /** Latest `solvedAt` first. */
  listSolutions(problemId: string): Promise<Solution[]>;
  /** In `sortOrder`. */
  listPresets(): Promise<LabeledPreset[]>;
  findAlias(titleKey: string): Promise<Alias | null>;
  /** All aliases, or those of one problem, in ascending order of their title keys. */
  listAliases(problemId?: string): Promise<KeyedAlias[]>;
  /** In ascending ID order. */
  listDistinctions(): Promise<Distinction[]>;
  /** Every record of one table in insertion order, a batch at a time. No batch is empty. */
  exportTable<Table extends TableName>(
    table: Table,
    onBatch: (records: TableRecord<Table>[]) => void,
  ): Promise<void>;
}
