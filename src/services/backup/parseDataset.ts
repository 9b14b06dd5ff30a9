import type { Dataset, TableName, TableRecord } from '@/types/model';
import { parseField } from '@/utils/validation/parseField';
import { listFields } from '@/utils/validation/recordSchemas';

import { BackupError, throwInvalidRecord, type DefectHandler } from './backupFormat';
import { joinDuplicates } from './joinDuplicates';
import { validateRelations } from './validateRelations';

type JsonObject = Record<string, unknown>;
type UnparsedTables = Partial<Record<TableName, unknown>>;

interface ParseOptions {
  onProgress?: (fraction: number) => void;
  /** The record is left out when this returns. The default throws a `BackupError`. */
  onDefect?: DefectHandler;
}

const PROGRESS_INTERVAL = 5000;

/** The returned function copies the fields of `table` and ignores every other key. */
function createRecordParser<Table extends TableName>(
  table: Table,
  onDefect: DefectHandler,
): (element: unknown, index: number) => TableRecord<Table> | void {
  const fields = listFields(table);
  return (element, index) => {
    if (typeof element !== 'object' || !element)
      return onDefect(table, index, { kind: 'notObject' });
    const record: JsonObject = {};
    const field = fields.find((candidate) => {
      const value = parseField(candidate, (element as JsonObject)[candidate.name]);
      record[candidate.name] = value;
      return value === undefined;
    });
    if (field) return onDefect(table, index, { kind: 'invalidField', field });
    return record as unknown as TableRecord<Table>;
  };
}

async function parseTable<Table extends TableName>(
  tables: UnparsedTables,
  table: Table,
  onDefect: DefectHandler,
  onProgress?: (fraction: number) => void,
): Promise<TableRecord<Table>[]> {
  const elements = tables[table];
  if (!Array.isArray(elements)) throw new BackupError({ kind: 'missingTable', table });
  const parseRecord = createRecordParser(table, onDefect);
  const records: TableRecord<Table>[] = [];
  for (let index = 0; index < elements.length; index += 1) {
    const record = parseRecord(elements[index], index);
    if (record) records.push(record);
    if ((index + 1) % PROGRESS_INTERVAL !== 0) continue;
    onProgress?.((index + 1) / elements.length);
    // Yields to the event loop, so that the progress bar can be drawn.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return records;
}

/** Converts the tables of a backup, or of a damaged database, to records that a new database accepts. */
export async function parseDataset(
  tables: UnparsedTables,
  { onProgress, onDefect = throwInvalidRecord }: ParseOptions,
): Promise<Dataset> {
  const dataset = joinDuplicates({
    categories: await parseTable(tables, 'categories', onDefect),
    problems: await parseTable(tables, 'problems', onDefect),
    occurrences: await parseTable(tables, 'occurrences', onDefect, onProgress),
    solutions: await parseTable(tables, 'solutions', onDefect),
    presets: await parseTable(tables, 'presets', onDefect),
    aliases: await parseTable(tables, 'aliases', onDefect),
    distinctions: await parseTable(tables, 'distinctions', onDefect),
  });
  validateRelations(dataset, onDefect);
  return dataset;
}
