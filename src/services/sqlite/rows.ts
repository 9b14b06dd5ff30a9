import type { TableName, TableRecord } from '@/types/model';
import { createSearchKey, createTextKey } from '@/utils/common/text';
import { listFields, type FieldName } from '@/utils/validation/recordSchemas';

import type { SqlValue } from './connection';

interface KeyColumn<Name> {
  column: string;
  fieldName: Name;
  createKey: (text: string) => string;
}

const TITLE_KEY_COLUMNS: KeyColumn<'title'>[] = [
  { column: 'title_key', fieldName: 'title', createKey: createTextKey },
  { column: 'search_key', fieldName: 'title', createKey: createSearchKey },
];

/** Columns that are derived from a text field, because SQLite folds the case of ASCII only. */
const KEY_COLUMNS: { [Table in TableName]: KeyColumn<keyof TableRecord<Table>>[] } = {
  categories: [{ column: 'name_key', fieldName: 'name', createKey: createTextKey }],
  problems: TITLE_KEY_COLUMNS,
  occurrences: [
    { column: 'context_key', fieldName: 'context', createKey: createSearchKey },
    { column: 'note_key', fieldName: 'note', createKey: createSearchKey },
  ],
  solutions: [],
  presets: [],
  aliases: TITLE_KEY_COLUMNS,
  distinctions: [],
};

/** A field's column has the field's name in snake case. */
export function getColumnName({ name }: { name: FieldName }): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Starts with `id`. */
export function listColumns(table: TableName): string[] {
  const keyColumns = KEY_COLUMNS[table].map(({ column }) => column);
  return [...listFields(table).map(getColumnName), ...keyColumns];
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
  const fieldNames = listFields(table).map(({ name }) => name as keyof TableRecord<Table>);
  const rows = records.map((record) => fieldNames.map((name) => record[name] as SqlValue));
  for (const { fieldName, createKey } of KEY_COLUMNS[table]) {
    const fieldIndex = fieldNames.indexOf(fieldName);
    const getKey = memoizeKeys(createKey);
    rows.forEach((row) => row.push(getKey(row[fieldIndex] as string)));
  }
  return rows;
}
