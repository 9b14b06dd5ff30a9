import { TABLE_NAMES } from '@/constants/tables';
import type { TableName } from '@/types/model';
import type { Writer } from '@/types/repository';

import type { SqlConnection } from './connection';
import { createRows, listColumns } from './rows';

/** The table, then its indexes and triggers. SQLite stores a trigger's statement without TEMP. */
const SELECT_OCCURRENCE_DEFINITIONS = `
  SELECT sql FROM sqlite_schema WHERE tbl_name = 'occurrences' AND sql NOTNULL
  UNION ALL
  SELECT replace(sql, 'CREATE', 'CREATE TEMP') FROM sqlite_temp_schema WHERE tbl_name = 'occurrences'`;

export function createWriter(connection: SqlConnection): Writer {
  const { runStatement } = connection;

  async function reassignRows(
    tables: TableName[],
    column: string,
    sourceId: string,
    targetId: string,
  ): Promise<void> {
    for (const table of tables) {
      const sql = `UPDATE ${table} SET ${column} = ? WHERE ${column} = ?`;
      await runStatement(sql, [targetId, sourceId]);
    }
  }

  return {
    // All rows are bound as one JSON array, so that any number of rows is a single native call.
    async insertRecords(table, records) {
      if (records.length === 0) return;
      const columns = listColumns(table);
      const values = columns.map((_, index) => `cells ->> '$[${index}]'`);
      // Materializing each row as JSONB parses it once, instead of once for each column.
      await runStatement(
        `WITH input AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
         INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM input`,
        [JSON.stringify(createRows(table, records))],
      );
    },

    // `id` comes first and is left out: assigning it would make SQLite check every referring row.
    updateRecord(table, record) {
      const [, ...assignments] = listColumns(table).map((column) => `${column} = ?`);
      const [, ...values] = createRows(table, [record]).flat();
      const sql = `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`;
      return runStatement(sql, [...values, record.id]);
    },

    deleteRecord: (table, id) => runStatement(`DELETE FROM ${table} WHERE id = ?`, [id]),

    reassignProblem: (sourceId, targetId) =>
      reassignRows(
        ['occurrences', 'solutions', 'presets', 'aliases'],
        'problem_id',
        sourceId,
        targetId,
      ),
    reassignCategory: (sourceId, targetId) =>
      reassignRows(['problems', 'occurrences'], 'category_id', sourceId, targetId),
    setOccurrenceCategories: (problemId, categoryId) =>
      runStatement('UPDATE occurrences SET category_id = ? WHERE problem_id = ?', [
        categoryId,
        problemId,
      ]),

    // Building an index once is a sort. Maintaining it per row is a random write, and slows as it grows.
    async runBulkChange(task) {
      const indexes = await connection.selectRows<{ name: string; sql: string }>(
        "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'occurrences' AND sql NOTNULL",
      );
      for (const { name } of indexes) await connection.runScript(`DROP INDEX "${name}"`);
      await task();
      for (const { sql } of indexes) await connection.runScript(sql);
    },

    // With triggers and foreign keys, DELETE goes row by row. DROP TABLE frees whole pages.
    async deleteDataset() {
      const definitions = await connection.selectRows<{ sql: string }>(
        SELECT_OCCURRENCE_DEFINITIONS,
      );
      await connection.runScript('DROP TABLE occurrences');
      await connection.runScript(definitions.map(({ sql }) => sql).join(';'));
      for (const table of [...TABLE_NAMES].reverse()) await runStatement(`DELETE FROM ${table}`);
    },
  };
}
