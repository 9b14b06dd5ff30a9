import { TABLE_NAMES } from '@/constants/tables';
import type { TableName } from '@/types/model';
import { isStorableText } from '@/utils/validation/fieldRules';
import { listReferences } from '@/utils/validation/recordSchemas';

import type { SqlConnection } from './connection';
import { getColumnName } from './rows';

interface DamagedRow {
  rowId: number;
  /** The ID that references may hold. In hexadecimal, since its bytes need not be valid text. */
  oldIdHex: string;
}

const PARENT_TABLES: TableName[] = ['categories', 'problems'];

/** Only octet_length() reads past a NUL. unhex() passes over a UUID four times faster than GLOB. */
const HAS_NON_ASCII_ID = `length(id) < octet_length(id)
  OR (unhex(id, '-') IS NULL AND id GLOB '*[^ -~]*')`;

/** Points the orphaned references that hold `oldIdHex` to the row's current ID. */
async function redirectOrphans(
  connection: SqlConnection,
  table: TableName,
  { rowId, oldIdHex }: DamagedRow,
): Promise<void> {
  for (const childTable of TABLE_NAMES) {
    const references = listReferences(childTable).filter(
      ({ targetTable }) => targetTable === table,
    );
    for (const column of references.map(getColumnName)) {
      await connection.runStatement(
        `UPDATE ${childTable} SET ${column} = (SELECT id FROM ${table} WHERE rowid = ?)
         WHERE ${column} = CAST(unhex(?) AS TEXT) AND ${column} NOT IN (SELECT id FROM ${table})`,
        [rowId, oldIdHex],
      );
    }
  }
}

/**
 * One damaged byte makes a row's ID differ from its copy in the primary key's index. References are
 * checked against the index, but a backup holds the row.
 */
async function reconcileIndexedIds(connection: SqlConnection, table: TableName): Promise<void> {
  const rows = await connection.selectRows<DamagedRow>(
    `SELECT stored.rowid AS rowId, hex(entry.id) AS oldIdHex
     FROM ${table} AS entry INDEXED BY sqlite_autoindex_${table}_1
     CROSS JOIN ${table} AS stored ON stored.rowid = entry.rowid WHERE +stored.id <> +entry.id`,
  );
  if (rows.length === 0) return;
  await connection.runInTransaction(async () => {
    await connection.runScript(`REINDEX ${table}`);
    for (const row of rows) await redirectOrphans(connection, table, row);
  });
}

/** An ID with invalid UTF-8 or a NUL reaches JavaScript as another string, possibly another row's. */
async function replaceUnreadableIds(connection: SqlConnection, table: TableName): Promise<void> {
  const rows = await connection.selectRows<DamagedRow & { id: string }>(
    `SELECT rowid AS rowId, id, hex(id) AS oldIdHex FROM ${table} NOT INDEXED
     WHERE typeof(id) = 'text' AND (${HAS_NON_ASCII_ID})`,
  );
  for (const row of rows) {
    const isSelectable = await connection.selectOptionalRow(
      `SELECT 1 FROM ${table} WHERE rowid = ? AND id = ?`,
      [row.rowId, row.id],
    );
    if (isSelectable && isStorableText(row.id)) continue;
    await connection.runInTransaction(async () => {
      const sql = `UPDATE ${table} SET id = hex(randomblob(16)) WHERE rowid = ?`;
      await connection.runStatement(sql, [row.rowId]);
      await redirectOrphans(connection, table, row);
    });
  }
}

/** Leaves each row with an ID that its references hold and that selects it. Foreign keys must be off. */
export async function repairDamagedIds(connection: SqlConnection): Promise<void> {
  for (const table of PARENT_TABLES) await reconcileIndexedIds(connection, table);
  for (const table of TABLE_NAMES) await replaceUnreadableIds(connection, table);
}
