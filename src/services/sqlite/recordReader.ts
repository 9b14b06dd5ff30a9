import type { TableName } from '@/constants/tables';
import type { Dataset } from '@/types/model';
import type { RecordReader } from '@/types/repository';

import {
  CATEGORY_COLOR,
  CATEGORY_COLUMNS,
  NEWEST_FIRST,
  OCCURRENCE_COLUMNS,
  PRESET_COLUMNS,
  PROBLEM_COLUMNS,
  SOLUTION_COLUMNS,
} from './columns';
import type { SqlConnection, SqlValue } from './connection';

/** With a bare parameter as its limit, SQLite recompiles a statement each time it is bound. */
const LIMIT = 'LIMIT CAST(? AS INTEGER)';

const EXPORT_BATCH_SIZE = 1000;

const TABLE_COLUMNS: Record<TableName, string> = {
  categories: CATEGORY_COLUMNS,
  problems: PROBLEM_COLUMNS,
  occurrences: OCCURRENCE_COLUMNS,
  solutions: SOLUTION_COLUMNS,
  presets: PRESET_COLUMNS,
};

const LABEL_COLUMNS = `problems.title AS problemTitle, ${CATEGORY_COLOR} AS categoryColor`;

export function createRecordReader(connection: SqlConnection): RecordReader {
  async function selectProblemIds(condition: string, parameters: SqlValue[]): Promise<string[]> {
    const sql = `SELECT id FROM problems WHERE ${condition} ORDER BY id`;
    const rows = await connection.selectRows<{ id: string }>(sql, parameters);
    return rows.map((row) => row.id);
  }

  return {
    listCategories: () =>
      connection.selectRows(`SELECT ${CATEGORY_COLUMNS} FROM categories ORDER BY created_at, id`),

    findProblem: (id) =>
      connection.selectOptionalRow(`SELECT ${PROBLEM_COLUMNS} FROM problems WHERE id = ?`, [id]),

    findOccurrence: (id) =>
      connection.selectOptionalRow(`SELECT ${OCCURRENCE_COLUMNS} FROM occurrences WHERE id = ?`, [
        id,
      ]),

    // The time index covers only the first sort term, and given a plain LIMIT the planner sorts the
    // whole table. The subquery first narrows the rows to the range of the newest ones.
    listLatestOccurrences: (limit) =>
      connection.selectRows(
        `SELECT ${OCCURRENCE_COLUMNS}, ${LABEL_COLUMNS} FROM occurrences
         CROSS JOIN problems ON problems.id = occurrences.problem_id
         CROSS JOIN categories ON categories.id = occurrences.category_id
         WHERE occurred_at >= (
           SELECT min(occurred_at)
           FROM (SELECT occurred_at FROM occurrences ORDER BY occurred_at DESC ${LIMIT}))
         ORDER BY ${NEWEST_FIRST} ${LIMIT}`,
        [limit, limit],
      ),

    listProblemOccurrences: (problemId, limit, cursor) =>
      connection.selectRows(
        `SELECT ${OCCURRENCE_COLUMNS} FROM occurrences WHERE problem_id = ?
         ${cursor ? 'AND (occurred_at, created_at, id) < (?, ?, ?)' : ''}
         ORDER BY ${NEWEST_FIRST} ${LIMIT}`,
        [problemId, ...(cursor ? [cursor.occurredAt, cursor.createdAt, cursor.id] : []), limit],
      ),

    async findLatestContext(problemId, excludedKeys) {
      const row = await connection.selectOptionalRow<{ context: string }>(
        `SELECT context FROM occurrences
         WHERE problem_id = ? AND context <> ''
           AND context_key NOT IN (SELECT value FROM json_each(?))
         ORDER BY ${NEWEST_FIRST} LIMIT 1`,
        [problemId, JSON.stringify(excludedKeys)],
      );
      return row?.context ?? null;
    },

    listSolutions: (problemId) =>
      connection.selectRows(
        `SELECT ${SOLUTION_COLUMNS} FROM solutions WHERE problem_id = ?
         ORDER BY solved_at DESC, id DESC`,
        [problemId],
      ),

    listPresets: () =>
      connection.selectRows(
        `SELECT ${PRESET_COLUMNS}, ${LABEL_COLUMNS} FROM presets
         CROSS JOIN problems ON problems.id = presets.problem_id
         CROSS JOIN categories ON categories.id = problems.category_id
         ORDER BY presets.sort_order, presets.id`,
      ),

    listProblemIdsByTitleKey: (titleKey) => selectProblemIds('title_key = ?', [titleKey]),

    // instr() has no wildcard characters, unlike LIKE.
    searchProblemIds: (key) =>
      selectProblemIds(
        `instr(title_key, ?)
         OR id IN (
           SELECT problem_id FROM occurrences WHERE context_key <> '' AND instr(context_key, ?))`,
        [key, key],
      ),

    listProblemIdsInCategory: (categoryId) =>
      selectProblemIds(
        'category_id = ? OR id IN (SELECT problem_id FROM occurrences WHERE category_id = ?)',
        [categoryId, categoryId],
      ),

    async exportTable(table, onBatch) {
      const nextRows = `FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${EXPORT_BATCH_SIZE}`;
      for (let afterRowId = 0; ;) {
        const { lastRowId } = await connection.selectRow<{ lastRowId: number | null }>(
          `SELECT max(id) AS lastRowId FROM (SELECT rowid AS id ${nextRows})`,
          [afterRowId],
        );
        if (lastRowId === null) return;
        const records = await connection.selectRows(`SELECT ${TABLE_COLUMNS[table]} ${nextRows}`, [
          afterRowId,
        ]);
        onBatch(records as Dataset[typeof table]);
        afterRowId = lastRowId;
      }
    },
  };
}
