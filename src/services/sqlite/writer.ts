import { TABLE_NAMES, type TableName } from '@/constants/tables';
import type { Writer } from '@/types/repository';

import type { SqlConnection } from './connection';
import {
  createCategoryRow,
  createOccurrenceRow,
  createPresetRow,
  createProblemRow,
  createSolutionRow,
  type Row,
} from './rows';

export function createWriter(connection: SqlConnection): Writer {
  const { runStatement } = connection;

  /** Binds all rows as one JSON array, so that any number of rows is a single native call. */
  async function insertRows(table: TableName, rows: Row[]): Promise<void> {
    if (!rows[0]) return;
    const columns = Object.keys(rows[0]);
    const values = columns.map((_, index) => `value ->> ${index}`);
    await runStatement(
      `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`,
      [JSON.stringify(rows.map(Object.values))],
    );
  }

  function updateRow(table: TableName, { id, ...values }: Row): Promise<void> {
    const assignments = Object.keys(values).map((column) => `${column} = ?`);
    const sql = `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`;
    return runStatement(sql, [...Object.values(values), id]);
  }

  function deleteRow(table: TableName, id: string): Promise<void> {
    return runStatement(`DELETE FROM ${table} WHERE id = ?`, [id]);
  }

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
    insertCategories: (categories) => insertRows('categories', categories.map(createCategoryRow)),
    insertProblems: (problems) => insertRows('problems', problems.map(createProblemRow)),
    insertOccurrences: (occurrences) =>
      insertRows('occurrences', occurrences.map(createOccurrenceRow)),
    insertSolutions: (solutions) => insertRows('solutions', solutions.map(createSolutionRow)),
    insertPresets: (presets) => insertRows('presets', presets.map(createPresetRow)),

    updateCategory: (category) => updateRow('categories', createCategoryRow(category)),
    updateProblem: (problem) => updateRow('problems', createProblemRow(problem)),
    updateOccurrence: (occurrence) => updateRow('occurrences', createOccurrenceRow(occurrence)),
    updateSolution: (solution) => updateRow('solutions', createSolutionRow(solution)),
    updatePreset: (preset) => updateRow('presets', createPresetRow(preset)),

    deleteCategory: (id) => deleteRow('categories', id),
    deleteProblem: (id) => deleteRow('problems', id),
    deleteOccurrence: (id) => deleteRow('occurrences', id),
    deletePreset: (id) => deleteRow('presets', id),

    reassignProblem: (sourceId, targetId) =>
      reassignRows(['occurrences', 'solutions', 'presets'], 'problem_id', sourceId, targetId),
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

    async deleteDataset() {
      for (const table of [...TABLE_NAMES].reverse()) await runStatement(`DELETE FROM ${table}`);
    },
    async deleteQuarantinedRows() {
      for (const table of TABLE_NAMES) await runStatement(`DELETE FROM quarantined_${table}`);
    },
  };
}
