import type { Dataset, TableName, TableRecord } from '@/types/model';
import { parseField } from '@/utils/validation/parseField';
import { listFields } from '@/utils/validation/recordSchemas';

import { BackupError, type RecordDefect } from './backupFormat';
import { joinDuplicates } from './joinDuplicates';
import { validateRelations } from './validateRelations';

type JsonObject = Record<string, unknown>;
type UnparsedTables = Partial<Record<TableName, unknown>>;

const PROGRESS_INTERVAL = 5000;

/** The returned function copies the fields of `table` and ignores every other key. */
function createRecordParser<Table extends TableName>(
  table: Table,
): (element: unknown, index: number) => TableRecord<Table> {
  const fields = listFields(table);
  const createError = (index: number, defect: RecordDefect): BackupError =>
    new BackupError({ kind: 'invalidRecord', table, index, defect });

  return (element, index) => {
    if (typeof element !== 'object' || !element) throw createError(index, { kind: 'notObject' });
    const record: JsonObject = {};
    fields.forEach((field) => {
      const value = parseField(field, (element as JsonObject)[field.name]);
      if (value === undefined) throw createError(index, { kind: 'invalidField', field });
      record[field.name] = value;
    });
    return record as unknown as TableRecord<Table>;
  };
}

async function parseTable<Table extends TableName>(
  tables: UnparsedTables,
  table: Table,
  onProgress?: (fraction: number) => void,
): Promise<TableRecord<Table>[]> {
  const elements = tables[table];
  if (!Array.isArray(elements)) throw new BackupError({ kind: 'missingTable', table });
  const parseRecord = createRecordParser(table);
  const records: TableRecord<Table>[] = [];
  for (const element of elements) {
    records.push(parseRecord(element, records.length));
    if (records.length % PROGRESS_INTERVAL !== 0) continue;
    onProgress?.(records.length / elements.length);
    // Yields to the event loop, so that the progress bar can be drawn.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return records;
}

/**
 * Converts the tables of a backup, or of a damaged database, to records that a new database accepts.
 * Rejects with a `BackupError`.
 */
export async function parseDataset(
  tables: UnparsedTables,
  onProgress?: (fraction: number) => void,
): Promise<Dataset> {
  const dataset = joinDuplicates({
    categories: await parseTable(tables, 'categories'),
    problems: await parseTable(tables, 'problems'),
    occurrences: await parseTable(tables, 'occurrences', onProgress),
    solutions: await parseTable(tables, 'solutions'),
    presets: await parseTable(tables, 'presets'),
    aliases: await parseTable(tables, 'aliases'),
    distinctions: await parseTable(tables, 'distinctions'),
  });
  validateRelations(dataset);
  return dataset;
}
