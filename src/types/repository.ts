import type { AggregateReader } from '@/types/readers/aggregateReader';
import type { FindingReader } from '@/types/readers/findingReader';
import type { RecordReader } from '@/types/readers/recordReader';
import type { SearchReader } from '@/types/readers/searchReader';

import type { TableName, TableRecord } from './model';

export interface Reader extends RecordReader, AggregateReader, FindingReader, SearchReader {
  /** Leaves out the rows whose `id` a restore has brought back. */
  countQuarantinedRows(): Promise<number>;
}

/** Each method rejects a change that violates a field rule, a uniqueness rule or a reference. */
export interface Writer {
  insertRecords<Table extends TableName>(
    table: Table,
    records: TableRecord<Table>[],
  ): Promise<void>;
  updateRecord<Table extends TableName>(table: Table, record: TableRecord<Table>): Promise<void>;
  /** Deleting a problem also deletes every record that refers to it. */
  deleteRecord(table: TableName, id: string): Promise<void>;
  /** Points the occurrences, solutions, presets and aliases of one problem to another. */
  reassignProblem(sourceId: string, targetId: string): Promise<void>;
  /** Points the problems and occurrences of one category to another. */
  reassignCategory(sourceId: string, targetId: string): Promise<void>;
  setOccurrenceCategories(problemId: string, categoryId: string): Promise<void>;
  /** Runs a task that deletes or inserts most occurrences, faster than row by row. It must not read. */
  runBulkChange(task: () => Promise<void>): Promise<void>;
  /** Cannot be undone. */
  deleteDataset(): Promise<void>;
}

export type Transaction = Reader & Writer;

/** Calls run one at a time, in order. A task must not call the repository again: it would deadlock. */
export interface Repository {
  read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. An `undoId` makes it undoable. */
  write<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    undoId?: string,
  ): Promise<Result>;
  /** Reverts the latest committed write if it had this `undoId`. Resolves to whether it did. */
  undo(undoId: string): Promise<boolean>;
}

/** What a use case depends on. */
export interface DataContext {
  repository: Repository;
  /** Passed to `repository.write`, so that the caller can undo the use case. */
  undoId?: string;
  createId(): string;
  getNow(): Date;
}
