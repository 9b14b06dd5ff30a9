import { DAY_MS } from '@/constants/time';
import type { SolutionWindowTotals } from '@/types/findings';
import type { FindingReader } from '@/types/readers/findingReader';

import { IN_RANGE, NEWEST_FIRST, OWN_OCCURRENCES, TOTALS_COLUMNS } from './columns';
import type { SqlConnection } from './connection';

const SELECT_CURRENT_SOLUTIONS = `
  SELECT solutions.id, problems.id AS problemId, problems.title AS problemTitle, intervention,
    solved_at AS solvedAt,
    (SELECT min(occurred_at) ${OWN_OCCURRENCES}) AS firstOccurredAt
  FROM problems CROSS JOIN solutions ON solutions.rowid = (
    SELECT rowid FROM solutions WHERE problem_id = problems.id AND reopened_at IS NULL
    ORDER BY solved_at DESC, id DESC LIMIT 1)
  WHERE problems.status = 'solved'
  ORDER BY solved_at DESC, solutions.id DESC`;

const IN_BEFORE_WINDOW = `FROM occurrences
  WHERE occurred_at >= fix.value ->> 'start' AND occurred_at < fix.value ->> 'anchor'`;
const IN_AFTER_WINDOW = `FROM occurrences
  WHERE occurred_at >= fix.value ->> 'anchor' AND occurred_at < fix.value ->> 'end'`;
const IS_OWN = `problem_id = fix.value ->> 'problemId'`;

/** Takes a JSON array of `FixWindows` as its parameter. */
const SELECT_WINDOW_TOTALS = `
  SELECT (SELECT count(*) ${IN_BEFORE_WINDOW} AND ${IS_OWN}) AS beforeCount,
    (SELECT coalesce(sum(minutes), 0) ${IN_BEFORE_WINDOW} AND ${IS_OWN}) AS beforeMinutes,
    (SELECT count(*) ${IN_AFTER_WINDOW} AND ${IS_OWN}) AS afterCount,
    (SELECT coalesce(sum(minutes), 0) ${IN_AFTER_WINDOW} AND ${IS_OWN}) AS afterMinutes,
    iif(EXISTS (SELECT 1 ${IN_AFTER_WINDOW}), 0,
      EXISTS (SELECT 1 ${IN_BEFORE_WINDOW} AND NOT ${IS_OWN})) AS hasLoggingStopped
  FROM json_each(?) AS fix ORDER BY fix.key`;

export function createFindingReader(connection: SqlConnection): FindingReader {
  return {
    listCurrentSolutions: () => connection.selectRows(SELECT_CURRENT_SOLUTIONS),

    async sumSolutionWindows(windows) {
      const rows = await connection.selectRows<Record<keyof SolutionWindowTotals, number>>(
        SELECT_WINDOW_TOTALS,
        [JSON.stringify(windows)],
      );
      return rows.map((row) => ({ ...row, hasLoggingStopped: row.hasLoggingStopped === 1 }));
    },

    sumProblemByDay: (problemId, { start, end }) =>
      connection.selectRows(
        `SELECT CAST(round(1000 * unixepoch(occurred_at, 'subsec')) - ? AS INTEGER) / ${DAY_MS}
           AS dayIndex, ${TOTALS_COLUMNS}
         FROM occurrences WHERE problem_id = ? AND ${IN_RANGE} GROUP BY dayIndex ORDER BY dayIndex`,
        [Date.parse(start), problemId, start, end],
      ),

    listPatternOccurrences: (problemId, { start, end }) =>
      connection.selectRows(
        `SELECT occurred_at AS occurredAt, minutes, severity, context, context_key AS contextKey
         FROM occurrences WHERE problem_id = ? AND ${IN_RANGE} ORDER BY ${NEWEST_FIRST}`,
        [problemId, start, end],
      ),
  };
}
