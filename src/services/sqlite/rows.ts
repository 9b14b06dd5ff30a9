import type { TableName, TableRecord } from '@/types/model';
import { createSearchKey, createTextKey } from '@/utils/common/text';

import type { SqlValue } from './connection';

type TextField<Value> = {
  [Field in keyof Value]: Value[Field] extends string ? Field : never;
}[keyof Value];

interface KeyMapping<Field> {
  field: Field;
  createKey: (text: string) => string;
}

interface RowMapping<Value> {
  columnsByField: Record<keyof Value, string>;
  /** Columns that are derived from a field, because SQLite folds the case of ASCII only. */
  keysByColumn?: Record<string, KeyMapping<TextField<Value>>>;
}

const TITLE_KEYS: Record<string, KeyMapping<'title'>> = {
  title_key: { field: 'title', createKey: createTextKey },
  search_key: { field: 'title', createKey: createSearchKey },
};

/** The one mapping between records and rows. INSERT, UPDATE, SELECT and Undo are built from it. */
export const ROW_MAPPINGS: { [Table in TableName]: RowMapping<TableRecord<Table>> } = {
  categories: {
    columnsByField: { id: 'id', name: 'name', color: 'color', createdAt: 'created_at' },
    keysByColumn: { name_key: { field: 'name', createKey: createTextKey } },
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
      context_key: { field: 'context', createKey: createSearchKey },
      note_key: { field: 'note', createKey: createSearchKey },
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

/** Contexts repeat and most notes are empty, so a batch has far fewer texts than records. */
function memoizeKeys(createKey: (text: string) => string): (text: string) => string {
  const keysByText = new Map<string, string>();
  return (text) => {
    let key = keysByText.get(text);
    if (key === undefined) {
      key = createKey(text);
      keysByText.set(text, key);
    }
    return key;
  };
}

/** Returns the values of each record in the order of `listColumns`. */
export function createRows<Table extends TableName>(
  table: Table,
  records: TableRecord<Table>[],
): SqlValue[][] {
  const { columnsByField, keysByColumn = {} } = ROW_MAPPINGS[table];
  const fields = Object.keys(columnsByField) as (keyof TableRecord<Table>)[];
  const rows = records.map((record) => fields.map((field) => record[field] as SqlValue));
  for (const { field, createKey } of Object.values(keysByColumn)) {
    const fieldIndex = fields.indexOf(field);
    const getKey = memoizeKeys(createKey);
    rows.forEach((row) => row.push(getKey(row[fieldIndex] as string)));
  }
  return rows;
}
