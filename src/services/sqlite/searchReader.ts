import type { MatchedText, SearchReader } from '@/types/readers/searchReader';

import { LIMIT, NEWEST_FIRST, TABLE_COLUMNS } from './columns';
import type { SqlConnection } from './connection';

/** Takes the search terms as one JSON parameter, so that the SQL is the same for any number. */
const WITH_TERMS = `WITH terms AS MATERIALIZED (
  SELECT value ->> 'key' AS term_key, nullif(value ->> 'spacedKey', value ->> 'key') AS spaced_key
  FROM json_each(?))`;

/** Whether `keyColumn` contains the current row of `terms`. Unlike LIKE, instr() has no wildcards. */
function buildTermCondition(keyColumn: string): string {
  return `(instr(${keyColumn}, term_key) OR (spaced_key NOTNULL AND instr(${keyColumn}, spaced_key)))`;
}

/** Whether each row of `terms` meets at least one of `conditions`. */
function buildAllTermsCondition(conditions: string[]): string {
  return `NOT EXISTS (SELECT 1 FROM terms WHERE NOT (${conditions.join(' OR ')}))`;
}

const TERM_IN_TITLE = buildTermCondition('problems.search_key');
const OWN_ALIASES = 'FROM aliases WHERE problem_id = problems.id';
const OWN_CONTEXTS = `FROM occurrences INDEXED BY occurrences_by_context
  WHERE problem_id = problems.id AND context_key <> ''`;

const PROBLEM_MATCHES_TERMS = buildAllTermsCondition([
  TERM_IN_TITLE,
  `EXISTS (SELECT 1 ${OWN_ALIASES} AND ${buildTermCondition('aliases.search_key')})`,
  `EXISTS (SELECT 1 ${OWN_CONTEXTS} AND ${buildTermCondition('context_key')})`,
]);

/** A problem's `MatchedText` as JSON. Only the winning context's text is read from its table. */
const SELECT_MATCHED_TEXT = `
  SELECT json_object('kind', kind, 'text',
    coalesce(alias_title, (SELECT context FROM occurrences WHERE rowid = context_row_id)))
  FROM (
    SELECT *, (SELECT count(*) FROM terms
      WHERE ${buildTermCondition('text_key')} AND NOT ${TERM_IN_TITLE}) AS term_count
    FROM (
      SELECT 'alias' AS kind, search_key AS text_key, title AS alias_title, NULL AS context_row_id
      ${OWN_ALIASES}
      UNION ALL
      SELECT 'context', context_key, NULL, max(rowid) ${OWN_CONTEXTS} GROUP BY context_key)
    ORDER BY term_count DESC, kind, text_key LIMIT 1)`;

export function createSearchReader(connection: SqlConnection): SearchReader {
  return {
    async listProblemMatches(terms) {
      const rows = await connection.selectRows<{ problemId: string; matchedText: string | null }>(
        `${WITH_TERMS}
         SELECT id AS problemId,
           iif(${buildAllTermsCondition([TERM_IN_TITLE])}, NULL, (${SELECT_MATCHED_TEXT})) AS matchedText
         FROM problems WHERE ${PROBLEM_MATCHES_TERMS} ORDER BY id`,
        [JSON.stringify(terms)],
      );
      return rows.map(({ problemId, matchedText }) => ({
        problemId,
        matchedText: matchedText === null ? null : (JSON.parse(matchedText) as MatchedText),
      }));
    },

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
