import { DAY_MS } from '@/constants/time';
import type { FindingReader } from '@/types/readers/findingReader';

import { IN_RANGE, TOTALS_COLUMNS } from './columns';
import type { SqlConnection } from './connection';

export function createFindingReader(connection: SqlConnection): FindingReader {
  return {
    sumProblemByDay: (problemId, { start, end }) =>
      connection.selectRows(
        `SELECT CAST(round(1000 * unixepoch(occurred_at, 'subsec')) - ? AS INTEGER) / ${DAY_MS}
           AS dayIndex, ${TOTALS_COLUMNS}
         FROM occurrences WHERE problem_id = ? AND ${IN_RANGE} GROUP BY dayIndex ORDER BY dayIndex`,
        [Date.parse(start), problemId, start, end],
      ),
  };
}
