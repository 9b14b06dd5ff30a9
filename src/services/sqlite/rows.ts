import type { TableName, TableRecord } from '@/types/model';
import { createSearchKey, createTextKey } from '@/utils/common/text';

import type { SqlValue } from './connection';

interface RowMapping<Value> {
  columnsByField: Record<keyof Value, string>;
  /** Columns that are derived from the record, because SQLite folds the case of ASCII only. */
  keysByColumn?: Record<string, (record: Value) => string>;
}

const TITLE_KEYS: RowMapping<{ title: string }>['keysByColumn'] = {
  title_key: ({ title }) => createTextKey(title),
  search_key: ({ title }) => createSearchKey(title),
};

/** The one mapping between records and rows. INSERT, UPDATE, SELECT and Undo are built from it. */
export const ROW_MAPPINGS: { [Table in TableName]: RowMapping<TableRecord<Table>> } = {
  categories: {
    columnsByField: { id: 'id', name: 'name', color: 'color', createdAt: 'created_at' },
    keysByColumn: { name_key: ({ name }) => createTextKey(name) },
  },
  problems: {
    columnsByField: {
      id: 'id',
      title: 'title',
      categoryId: 'category_id',
      status: 'status',
      createdAt: 'created_at',
      updatedAt: 'updated_at',
    },
    keysByColumn: TITLE_KEYS,
  },
  occurrences: {
    columnsByField: {
      id: 'id',
      problemId: 'problem_id',
      categoryId: 'category_id',
      minutes: 'minutes',
      severity: 'severity',
      context: 'context',
      note: 'note',
      occurredAt: 'occurred_at',
      createdAt: 'created_at',
    },
    keysByColumn: {
      context_key: ({ context }) => createSearchKey(context),
      note_key: ({ note }) => createSearchKey(note),
    },
  },
  solutions: {
    columnsByField: {
      id: 'id',
      problemId: 'problem_id',
      intervention: 'intervention',
      note: 'note',
      solvedAt: 'solved_at',
      reopenedAt: 'reopened_at',
    },
  },
  presets: {
    columnsByField: {
      id: 'id',
      label: 'label',
      problemId: 'problem_id',
      minutes: 'minutes',
      severity: 'severity',
      context: 'context',
      sortOrder: 'sort_order',
    },
  },
  aliases: {
    columnsByField: { id: 'id', problemId: 'problem_id', title: 'title' },
    keysByColumn: TITLE_KEYS,
  },
  distinctions: {
    columnsByField: { id: 'id', problemId: 'problem_id', otherProblemId: 'other_problem_id' },
  },
};

/** Starts with `id`. */
export function listColumns(table: TableName): string[] {
  const { columnsByField, keysByColumn = {} } = ROW_MAPPINGS[table];
  return [...Object.values(columnsByField), ...Object.keys(keysByColumn)];
}

/** Returns the values of each record in the order of `listColumns`. */
export function createRows<Table extends TableName>(
  table: Table,
  records: TableRecord<Table>[],
): SqlValue[][] {
  const { columnsByField, keysByColumn = {} } = ROW_MAPPINGS[table];
  const fields = Object.keys(columnsByField) as (keyof TableRecord<Table>)[];
  const keyFunctions = Object.values(keysByColumn);
  return records.map((record) => [
    ...fields.map((field) => record[field] as SqlValue),
    ...keyFunctions.map((createKey) => createKey(record)),
  ]);
}
