import type { TableRecord } from '@/types/model';
import type { RecordReader } from '@/types/readers/recordReader';

import {
  CATEGORY_COLOR,
  JOIN_LATEST_OCCURRENCE,
  LABEL_COLUMNS,
  LAST_VALUE_COLUMNS,
  LIMIT,
  NEWEST_FIRST,
  OWN_OCCURRENCES,
  OWN_TOTALS_COLUMNS,
  selectLabeledOccurrences,
  TABLE_COLUMNS,
} from './columns';
import type { SqlConnection } from './connection';

const EXPORT_BATCH_SIZE = 2000;

const OPTION_COLUMNS = `problems.id, problems.title, problems.title_key AS titleKey,
  problems.category_id AS categoryId, problems.status, ${CATEGORY_COLOR} AS categoryColor,
  ${OWN_TOTALS_COLUMNS}, ${LAST_VALUE_COLUMNS}`;

const OPTION_SOURCE = `problems CROSS JOIN categories ON categories.id = problems.category_id
  ${JOIN_LATEST_OCCURRENCE}`;

export function createRecordReader(connection: SqlConnection): RecordReader {
  return {
    listCategories: () =>
      connection.selectRows(
        `SELECT ${TABLE_COLUMNS.categories} FROM categories ORDER BY created_at, id`,
      ),

    findProblem: (id) =>
      connection.selectOptionalRow(`SELECT ${TABLE_COLUMNS.problems} FROM problems WHERE id = ?`, [
        id,
      ]),

    listProblemOptions: (titleKey) =>
      connection.selectRows(
        `SELECT ${OPTION_COLUMNS} FROM ${OPTION_SOURCE}
         ${titleKey === undefined ? '' : 'WHERE problems.title_key = ?'} ORDER BY problems.id`,
        titleKey === undefined ? [] : [titleKey],
      ),

    // The subquery selects the problems first, so that only their totals are computed.
    listRecentProblems: (limit) =>
      connection.selectRows(
        `SELECT ${OPTION_COLUMNS} FROM ${OPTION_SOURCE}
         WHERE problems.id IN (
           SELECT id FROM problems WHERE status = 'open'
           ORDER BY (SELECT max(occurred_at) ${OWN_OCCURRENCES}) DESC, title_key ${LIMIT})
         ORDER BY lastOccurredAt DESC, titleKey`,
        [limit],
      ),

    countProblemRecords: (problemId) =>
      connection.selectRow(
        `SELECT (SELECT count(*) FROM occurrences WHERE problem_id = ?) AS occurrences,
           (SELECT count(*) FROM solutions WHERE problem_id = ?) AS solutions,
           (SELECT count(*) FROM presets WHERE problem_id = ?) AS presets`,
        [problemId, problemId, problemId],
      ),

    findOccurrence: (id) =>
      connection.selectOptionalRow(
        `SELECT ${TABLE_COLUMNS.occurrences} FROM occurrences WHERE id = ?`,
        [id],
      ),

    // The time index covers only the first sort term, and given a plain LIMIT the planner sorts the
    // whole table. The subquery first narrows the rows to the range of the newest ones.
    listLatestOccurrences: (limit) =>
      connection.selectRows(
        `${selectLabeledOccurrences('occurrences')}
         WHERE occurred_at >= (
           SELECT min(occurred_at)
           FROM (SELECT occurred_at FROM occurrences ORDER BY occurred_at DESC ${LIMIT}))
         ORDER BY ${NEWEST_FIRST} ${LIMIT}`,
        [limit, limit],
      ),

    // One JSON value crosses from native code faster than a row for each ID.
    async listOccurrenceIds() {
      const sql = 'SELECT json_group_array(id) AS ids FROM occurrences';
      return JSON.parse((await connection.selectRow<{ ids: string }>(sql)).ids);
    },

    listLastInsertedOccurrences: (limit) =>
      connection.selectRows(
        `SELECT ${TABLE_COLUMNS.occurrences} FROM occurrences ORDER BY rowid DESC ${LIMIT}`,
        [limit],
      ),

    listProblemOccurrences: (problemId, limit) =>
      connection.selectRows(
        `SELECT ${TABLE_COLUMNS.occurrences} FROM occurrences WHERE problem_id = ?
         ORDER BY ${NEWEST_FIRST} ${LIMIT}`,
        [problemId, limit],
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
        `SELECT ${TABLE_COLUMNS.solutions} FROM solutions WHERE problem_id = ?
         ORDER BY solved_at DESC, id DESC`,
        [problemId],
      ),

    listPresets: () =>
      connection.selectRows(
        `SELECT ${TABLE_COLUMNS.presets}, ${LABEL_COLUMNS}, problems.status AS problemStatus
         FROM presets
         CROSS JOIN problems ON problems.id = presets.problem_id
         CROSS JOIN categories ON categories.id = problems.category_id
         ORDER BY presets.sort_order, presets.id`,
      ),

    findAlias: (titleKey) =>
      connection.selectOptionalRow(
        `SELECT ${TABLE_COLUMNS.aliases} FROM aliases WHERE title_key = ?`,
        [titleKey],
      ),

    listAliases: (problemId) =>
      connection.selectRows(
        `SELECT ${TABLE_COLUMNS.aliases}, title_key AS titleKey FROM aliases
         ${problemId ? 'WHERE problem_id = ?' : ''} ORDER BY title_key`,
        problemId ? [problemId] : [],
      ),

    listDistinctions: () =>
      connection.selectRows(`SELECT ${TABLE_COLUMNS.distinctions} FROM distinctions ORDER BY id`),

    // OFFSET walks the table's pages. A search by rowid would skip a row whose rowid is damaged.
    async exportTable(table, onBatch) {
      const sql = `SELECT ${TABLE_COLUMNS[table]} FROM ${table} ORDER BY rowid LIMIT ? OFFSET ?`;
      for (let offset = 0; ; offset += EXPORT_BATCH_SIZE) {
        const records = await connection.selectRows(sql, [EXPORT_BATCH_SIZE, offset]);
        if (records.length > 0) onBatch(records as TableRecord<typeof table>[]);
        if (records.length < EXPORT_BATCH_SIZE) return;
      }
    },
  };
}
