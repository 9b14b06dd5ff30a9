import { TABLE_NAMES } from '@/constants/tables';
import type { OccurrenceBounds } from '@/types/aggregates';
import type { AggregateReader } from '@/types/readers/aggregateReader';

import {
  CATEGORY_COLOR,
  CATEGORY_LABEL_COLUMNS,
  IN_RANGE,
  JOIN_LATEST_OCCURRENCE,
  LAST_VALUE_COLUMNS,
  LIMIT,
  OWN_OCCURRENCES,
  OWN_TOTALS_COLUMNS,
  TABLE_COLUMNS,
  TOTALS_COLUMNS,
} from './columns';
import type { SqlConnection } from './connection';

/** Takes `recentSince` as its parameter. */
const SELECT_PROBLEM_SUMMARIES = `
  SELECT ${TABLE_COLUMNS.problems}, ${CATEGORY_LABEL_COLUMNS}, problems.title_key AS titleKey,
    ${OWN_TOTALS_COLUMNS}, ${LAST_VALUE_COLUMNS},
    (SELECT count(*) ${OWN_OCCURRENCES} AND occurred_at >= ?) AS recentCount
  FROM problems
  CROSS JOIN categories ON categories.id = problems.category_id
  ${JOIN_LATEST_OCCURRENCE}`;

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

    // One covering range scan per problem, which for a long range is faster than `sumByProblem`.
    listCostliestProblems: ({ start, end }, limit) =>
      connection.selectRows(
        `SELECT problems.id AS problemId, problems.title AS title, ${TOTALS_COLUMNS},
           (SELECT ${CATEGORY_COLOR} FROM categories WHERE id = problems.category_id)
             AS categoryColor
         FROM problems CROSS JOIN occurrences ON problem_id = problems.id
         WHERE ${IN_RANGE} GROUP BY problems.id
         ORDER BY minutes DESC, max(occurred_at) DESC, problems.title_key, problems.id ${LIMIT}`,
        [start, end, limit],
      ),

    sumCategoryByProblem: (categoryId, { start, end }, recentSince) =>
      connection.selectRows(
        `SELECT problem_id AS problemId, ${TOTALS_COLUMNS},
           sum(occurred_at >= ?) AS recentCount, max(occurred_at) AS lastOccurredAt
         FROM occurrences WHERE category_id = ? AND ${IN_RANGE}
         GROUP BY problem_id ORDER BY problem_id`,
        [recentSince, categoryId, start, end],
      ),

    findPresetCandidate: (since, minCount) =>
      connection.selectOptionalRow(
        `SELECT problems.id, title
         FROM (SELECT problem_id, ${TOTALS_COLUMNS} FROM occurrences INDEXED BY occurrences_by_time
               WHERE occurred_at >= ? GROUP BY problem_id HAVING count >= ?)
         CROSS JOIN problems ON problems.id = problem_id
         WHERE status = 'open' AND problem_id NOT IN (SELECT problem_id FROM presets)
         ORDER BY count DESC, minutes DESC, problems.id LIMIT 1`,
        [since, minCount],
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
        `SELECT ${TABLE_COLUMNS.categories},
           (SELECT count(*) FROM problems WHERE category_id = categories.id) AS problemCount,
           (SELECT count(*) FROM occurrences WHERE category_id = categories.id) AS occurrenceCount
         FROM categories ORDER BY categories.created_at, categories.id`,
      ),

    countRecords() {
      const counts = TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
      return connection.selectRow(`SELECT ${counts.join(', ')}`);
    },
  };
}
