import { TABLE_NAMES } from '@/constants/tables';
import type { TableName } from '@/types/model';

import type { SqlConnection } from './connection';
import { listColumns } from './rows';

// Triggers copy each row that a write touches into temporary tables, which hold the latest write
// only. They take part in its transaction, so a rollback also restores the previous log.

const IS_RECORDING = 'WHEN (SELECT undo_id FROM undo_state) NOTNULL';

function buildRecordingSql(table: TableName): string {
  const copyRow = `INSERT INTO undo_${table} SELECT rowid, * FROM ${table} WHERE rowid = old.rowid`;
  return `
    CREATE TEMP TABLE IF NOT EXISTS undo_${table} AS SELECT rowid AS row_id, * FROM ${table} WHERE false;
    CREATE TEMP TRIGGER IF NOT EXISTS record_${table}_insert AFTER INSERT ON ${table} ${IS_RECORDING}
      BEGIN INSERT INTO undo_insertions VALUES ('${table}', new.id); END;
    CREATE TEMP TRIGGER IF NOT EXISTS record_${table}_update BEFORE UPDATE ON ${table} ${IS_RECORDING}
      BEGIN ${copyRow}; END;
    CREATE TEMP TRIGGER IF NOT EXISTS record_${table}_delete BEFORE DELETE ON ${table} ${IS_RECORDING}
      BEGIN ${copyRow}; END;`;
}

export function createUndoLog(connection: SqlConnection): Promise<void> {
  return connection.runScript(`
    CREATE TEMP TABLE IF NOT EXISTS undo_state AS SELECT NULL AS undo_id;
    CREATE TEMP TABLE IF NOT EXISTS undo_insertions (table_name, id);
    ${TABLE_NAMES.map(buildRecordingSql).join('')}
    CREATE TEMP TRIGGER IF NOT EXISTS clear_undo_log AFTER INSERT ON undo_state BEGIN
      DELETE FROM undo_state WHERE rowid <> new.rowid;
      DELETE FROM undo_insertions;
      ${TABLE_NAMES.map((table) => `DELETE FROM undo_${table};`).join(' ')}
    END;`);
}

/** Clears the log, through `clear_undo_log`. Without an `undoId`, the write is not recorded. */
export function startUndoLog(connection: SqlConnection, undoId: string | null): Promise<void> {
  return connection.runStatement('INSERT INTO undo_state VALUES (?)', [undoId]);
}

function selectInsertedIds(table: TableName): string {
  return `SELECT id FROM undo_insertions WHERE table_name = '${table}'`;
}

/** In reverse order, so that a row's earliest state is applied last and no unique key collides. */
function buildRestoreSql(table: TableName): string {
  const assignments = listColumns(table)
    .slice(1)
    .map((column) => `${column} = excluded.${column}`);
  const columns = listColumns(table).join(', ');
  return `INSERT INTO ${table} (rowid, ${columns}) SELECT row_id, ${columns} FROM undo_${table}
    WHERE id NOT IN (${selectInsertedIds(table)}) ORDER BY rowid DESC
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')};`;
}

/** Must run in a transaction. Resolves to false when the log belongs to another write. */
export async function applyUndoLog(connection: SqlConnection, undoId: string): Promise<boolean> {
  const sql = 'SELECT 1 FROM undo_state WHERE undo_id = ?';
  if (!(await connection.selectOptionalRow(sql, [undoId]))) return false;
  await connection.runScript(`
    UPDATE undo_state SET undo_id = NULL;
    PRAGMA defer_foreign_keys = ON;
    ${TABLE_NAMES.map((table) => `DELETE FROM ${table} WHERE id IN (${selectInsertedIds(table)});`).join(' ')}
    ${TABLE_NAMES.map(buildRestoreSql).join(' ')}`);
  return true;
}
