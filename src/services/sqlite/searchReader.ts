import type { SearchReader } from '@/types/readers/searchReader';

import { LIMIT, NEWEST_FIRST, TABLE_COLUMNS } from './columns';
import type { SqlConnection } from './connection';

export function createSearchReader(connection: SqlConnection): SearchReader {
  return {
    listOccurrencePage: (problemId, limit, cursor) =>
      connection.selectRows(
        `SELECT ${TABLE_COLUMNS.occurrences} FROM occurrences WHERE problem_id = ?
         ${cursor ? 'AND (occurred_at, created_at, id) < (?, ?, ?)' : ''}
         ORDER BY ${NEWEST_FIRST} ${LIMIT}`,
        [problemId, ...(cursor ? [cursor.occurredAt, cursor.createdAt, cursor.id] : []), limit],
      ),

    // instr() has no wildcard characters, unlike LIKE.
    async searchProblemIds(key) {
      const rows = await connection.selectRows<{ id: string }>(
        `SELECT id FROM problems WHERE instr(title_key, ?) OR id IN (
           SELECT problem_id FROM occurrences WHERE context_key <> '' AND instr(context_key, ?))
         ORDER BY id`,
        [key, key],
      );
      return rows.map(({ id }) => id);
    },
  };
}
