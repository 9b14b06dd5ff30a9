import { TABLE_NAMES } from '@/constants/tables';
import { DAY_MS } from '@/constants/time';
import type { OccurrenceBounds } from '@/types/aggregates';
import type { AggregateReader } from '@/types/repository';

import {
  CATEGORY_COLUMNS,
  CATEGORY_LABEL_COLUMNS,
  NEWEST_FIRST,
  PROBLEM_COLUMNS,
  TOTALS_COLUMNS,
} from './columns';
import type { SqlConnection } from './connection';

const OWN_OCCURRENCES = 'FROM occurrences WHERE problem_id = problems.id';

/** Takes `recentSince` as its parameter. Each subquery is a range scan of a covering index. */
const SELECT_PROBLEM_SUMMARIES = `
  SELECT ${PROBLEM_COLUMNS}, ${CATEGORY_LABEL_COLUMNS}, problems.title_key AS titleKey,
    (SELECT count(*) ${OWN_OCCURRENCES}) AS count,
    (SELECT coalesce(sum(minutes), 0) ${OWN_OCCURRENCES}) AS minutes,
    (SELECT count(*) ${OWN_OCCURRENCES} AND occurred_at >= ?) AS recentCount,
    latest.occurred_at AS lastOccurredAt,
    latest.minutes AS lastMinutes,
    latest.severity AS lastSeverity,
    (SELECT max(solved_at) FROM solutions WHERE problem_id = problems.id) AS lastSolvedAt
  FROM problems
  CROSS JOIN categories ON categories.id = problems.category_id
  LEFT JOIN occurrences AS latest
    ON latest.rowid = (SELECT rowid ${OWN_OCCURRENCES} ORDER BY ${NEWEST_FIRST} LIMIT 1)`;

const IN_RANGE = 'occurred_at >= ? AND occurred_at < ?';

export function createAggregateReader(connection: SqlConnection): AggregateReader {
  return {
    listProblemSummaries: (recentSince) =>
      connection.selectRows(`${SELECT_PROBLEM_SUMMARIES} ORDER BY problems.id`, [recentSince]),

    findProblemSummary: (id, recentSince) =>
      connection.selectOptionalRow(`${SELECT_PROBLEM_SUMMARIES} WHERE problems.id = ?`, [
        recentSince,
        id,
      ]),

    sumProblem: (problemId, since = '') =>
      connection.selectRow(
        `SELECT ${TOTALS_COLUMNS} FROM occurrences WHERE problem_id = ? AND occurred_at >= ?`,
        [problemId, since],
      ),

    sumByRange(ranges) {
      const source = `FROM occurrences
        WHERE occurred_at >= bucket.value ->> 'start' AND occurred_at < bucket.value ->> 'end'`;
      return connection.selectRows(
        `SELECT (SELECT count(*) ${source}) AS count,
           (SELECT coalesce(sum(minutes), 0) ${source}) AS minutes
         FROM json_each(?) AS bucket ORDER BY bucket.key`,
        [JSON.stringify(ranges)],
      );
    },

    sumProblemByDay: (problemId, { start, end }) =>
      connection.selectRows(
        `SELECT CAST(round(1000 * unixepoch(occurred_at, 'subsec')) - ? AS INTEGER) / ${DAY_MS}
           AS dayIndex, ${TOTALS_COLUMNS}
         FROM occurrences WHERE problem_id = ? AND ${IN_RANGE} GROUP BY dayIndex ORDER BY dayIndex`,
        [Date.parse(start), problemId, start, end],
      ),

    // Without INDEXED BY, the planner scans the whole problem index to avoid sorting the groups.
    sumByProblem: ({ start, end }) =>
      connection.selectRows(
        `SELECT problem_id AS problemId, ${TOTALS_COLUMNS}
         FROM occurrences INDEXED BY occurrences_by_time
         WHERE ${IN_RANGE} GROUP BY problem_id ORDER BY problem_id`,
        [start, end],
      ),

    sumByCategory: ({ start, end }) =>
      connection.selectRows(
        `SELECT categories.id AS categoryId, ${CATEGORY_LABEL_COLUMNS}, ${TOTALS_COLUMNS}
         FROM categories CROSS JOIN occurrences ON category_id = categories.id
         WHERE ${IN_RANGE} GROUP BY categories.id ORDER BY categories.id`,
        [start, end],
      ),

    // min() and max() are index lookups only when each has its own SELECT.
    async findOccurrenceBounds(problemId) {
      const source = `FROM occurrences ${problemId ? 'WHERE problem_id = ?' : ''}`;
      const { first, last } = await connection.selectRow<
        Record<keyof OccurrenceBounds, string | null>
      >(
        `SELECT (SELECT min(occurred_at) ${source}) AS first,
           (SELECT max(occurred_at) ${source}) AS last`,
        problemId ? [problemId, problemId] : [],
      );
      return first && last ? { first, last } : null;
    },

    listCategoryUsage: () =>
      connection.selectRows(
        `SELECT ${CATEGORY_COLUMNS},
           (SELECT count(*) FROM problems WHERE category_id = categories.id) AS problemCount,
           (SELECT count(*) FROM occurrences WHERE category_id = categories.id) AS occurrenceCount
         FROM categories ORDER BY categories.created_at, categories.id`,
      ),

    countRecords() {
      const counts = TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
      return connection.selectRow(`SELECT ${counts.join(', ')}`);
    },

    async countQuarantinedRows() {
      const counts = TABLE_NAMES.map((table) => `(SELECT count(*) FROM quarantined_${table})`);
      const sql = `SELECT ${counts.join(' + ')} AS rowCount`;
      return (await connection.selectRow<{ rowCount: number }>(sql)).rowCount;
    },
  };
}
