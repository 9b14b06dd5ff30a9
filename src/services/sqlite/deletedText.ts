import { TABLE_NAMES } from '@/constants/tables';
import type { TableName } from '@/types/model';
import { listFields } from '@/utils/validation/recordSchemas';

import type { SqlConnection } from './connection';
import { getColumnName } from './rows';

// `secure_delete` overwrites a deleted row, but not the copies that page splits have left in unused
// space, nor earlier versions of its page in the log. Only VACUUM and a truncated log remove those.

function listTextColumns(table: TableName): string[] {
  return listFields(table)
    .filter(({ kind }) => kind === 'text')
    .map(getColumnName);
}

function buildTrigger(table: TableName, event: 'UPDATE' | 'DELETE'): string {
  const listKeptValues = (column: string): string =>
    event === 'UPDATE' ? `'', new.${column}` : "''";
  const conditions = listTextColumns(table).map(
    (column) => `old.${column} NOT IN (${listKeptValues(column)})`,
  );
  return `CREATE TEMP TRIGGER IF NOT EXISTS request_vacuum_${table}_${event} AFTER ${event} ON ${table}
    WHEN (${conditions.join(' OR ')}) AND NOT EXISTS (SELECT 1 FROM vacuum_requests)
    BEGIN INSERT INTO vacuum_requests VALUES (true); END;`;
}

/** A write that removes text then leaves a row in `vacuum_requests`, in its own transaction. */
export function trackDeletedText(connection: SqlConnection): Promise<void> {
  const triggers = TABLE_NAMES.filter((table) => listTextColumns(table).length > 0).flatMap(
    (table) => [buildTrigger(table, 'UPDATE'), buildTrigger(table, 'DELETE')],
  );
  return connection.runScript(triggers.join(' '));
}

/** VACUUM rewrites the whole file, so it runs only when text has been removed since the last one. */
export async function eraseDeletedText(connection: SqlConnection): Promise<void> {
  if (await connection.selectOptionalRow('SELECT 1 FROM vacuum_requests')) {
    await connection.runScript('VACUUM; DELETE FROM vacuum_requests');
  }
  await connection.runScript('PRAGMA wal_checkpoint(TRUNCATE)');
}
