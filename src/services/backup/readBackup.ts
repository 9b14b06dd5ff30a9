import type { Dataset, TableName, TableRecord } from '@/types/model';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  type Backup,
  type FieldName,
  type RecordDefect,
} from './backupFormat';
import { FIELD_PARSERS, type FieldParser } from './fieldParsers';
import { joinDuplicates } from './joinDuplicates';
import { parseTimestamp } from './parseTimestamp';
import { readJson, type ReadableFile } from './readJson';
import { validateRelations } from './validateRelations';

type JsonObject = Record<string, unknown>;

const PROGRESS_INTERVAL = 5000;

/** Converts a document of any supported version to `BACKUP_VERSION`. */
function upgradeDocument(document: JsonObject): JsonObject {
  const { format, version } = document;
  if (format !== BACKUP_FORMAT) throw new BackupError({ kind: 'notBackup' });
  if (version === BACKUP_VERSION) return document;
  if (version === 1) return { ...document, version: 2, aliases: [], distinctions: [] };
  const isNewer = typeof version === 'number' && version > BACKUP_VERSION;
  throw new BackupError({ kind: isNewer ? 'newerVersion' : 'invalidVersion' });
}

/** The returned function copies the fields of `table` and ignores every other key. */
function createRecordParser<Table extends TableName>(
  table: Table,
): (element: unknown, index: number) => TableRecord<Table> {
  const fields = Object.entries<FieldParser<unknown>>(FIELD_PARSERS[table]).map(
    ([field, parser]) => ({ field: field as FieldName, ...parser }),
  );
  const createError = (index: number, defect: RecordDefect): BackupError =>
    new BackupError({ kind: 'invalidRecord', table, index, defect });

  return (element, index) => {
    if (typeof element !== 'object' || !element) throw createError(index, { kind: 'notObject' });
    const record: JsonObject = {};
    fields.forEach(({ field, parse, requirement }) => {
      const value = parse((element as JsonObject)[field]);
      if (value === undefined)
        throw createError(index, { kind: 'invalidField', field, requirement });
      record[field] = value;
    });
    return record as unknown as TableRecord<Table>;
  };
}

async function parseTable<Table extends TableName>(
  document: JsonObject,
  table: Table,
  onProgress?: (fraction: number) => void,
): Promise<TableRecord<Table>[]> {
  const elements = document[table];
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

/** Validates a whole backup file without touching the database. Rejects with a `BackupError`. */
export async function readBackup(
  file: ReadableFile,
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  const document = upgradeDocument(await readJson(file));
  const exportedAt = parseTimestamp(document.exportedAt);
  if (!exportedAt) throw new BackupError({ kind: 'invalidExportTime' });
  const dataset: Dataset = joinDuplicates({
    categories: await parseTable(document, 'categories'),
    problems: await parseTable(document, 'problems'),
    occurrences: await parseTable(document, 'occurrences', onProgress),
    solutions: await parseTable(document, 'solutions'),
    presets: await parseTable(document, 'presets'),
    aliases: await parseTable(document, 'aliases'),
    distinctions: await parseTable(document, 'distinctions'),
  });
  validateRelations(dataset);
  return { exportedAt, dataset };
}
