import { FALLBACK_CATEGORY_COLOR } from '@/constants/categoryColors';
import { TABLE_NAMES } from '@/constants/tables';
import type { TableName } from '@/types/model';
import { listFields } from '@/utils/validation/recordSchemas';

import { getColumnName } from './rows';

// SQL fragments that the readers share. Select lists map columns to the model's field names.

export const CATEGORY_COLOR = `iif(
  categories.color GLOB '#${'[0-9A-Fa-f]'.repeat(6)}' AND typeof(categories.color) = 'text',
  categories.color, '${FALLBACK_CATEGORY_COLOR}')`;

/** The round trip through a Julian day rejects values such as 30 February and 24:00. */
export function buildTimestampRule(column: string): string {
  return `strftime('%Y-%m-%dT%H:%M:%fZ', julianday(${column})) = ${column}`;
}

/** The first of `columns` that holds a valid timestamp, or else the Unix epoch. */
function buildFirstTimestamp(...columns: string[]): string {
  const cases = columns.map((column) => `WHEN ${buildTimestampRule(column)} THEN ${column}`);
  return `CASE ${cases.join(' ')} ELSE '1970-01-01T00:00:00.000Z' END`;
}

/** Expressions that are selected in place of a column whose damaged value has a fallback. */
export const FALLBACK_EXPRESSIONS: Record<string, string> = {
  'categories.color': CATEGORY_COLOR,
  'categories.created_at': buildFirstTimestamp('categories.created_at'),
  'problems.created_at': buildFirstTimestamp('problems.created_at', 'problems.updated_at'),
  'problems.updated_at': buildFirstTimestamp('problems.updated_at', 'problems.created_at'),
};

function buildSelectList(table: TableName): string {
  const expressions = listFields(table).map((field) => {
    const column = `${table}.${getColumnName(field)}`;
    return `${FALLBACK_EXPRESSIONS[column] ?? column} AS ${field.name}`;
  });
  return expressions.join(', ');
}

export const TABLE_COLUMNS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, buildSelectList(table)]),
) as Record<TableName, string>;

export const CATEGORY_LABEL_COLUMNS = `categories.name AS categoryName,
  ${CATEGORY_COLOR} AS categoryColor`;

export const LABEL_COLUMNS = `problems.title AS problemTitle, ${CATEGORY_COLOR} AS categoryColor`;

export function selectLabeledOccurrences(source: string): string {
  return `SELECT ${TABLE_COLUMNS.occurrences}, ${LABEL_COLUMNS} FROM ${source}
    CROSS JOIN problems ON problems.id = occurrences.problem_id
    CROSS JOIN categories ON categories.id = occurrences.category_id`;
}

export const TOTALS_COLUMNS = `count(*) AS count,
  coalesce(sum(occurrences.minutes), 0) AS minutes`;

export const NEWEST_FIRST = `occurrences.occurred_at DESC, occurrences.created_at DESC,
  occurrences.id DESC`;

/** With a bare parameter as its limit, SQLite recompiles a statement each time it is bound. */
export const LIMIT = 'LIMIT CAST(? AS INTEGER)';

export const OWN_OCCURRENCES = 'FROM occurrences WHERE problem_id = problems.id';

/** The `last` fields of a problem. They need `JOIN_LATEST_OCCURRENCE`. */
export const LAST_VALUE_COLUMNS = `latest.occurred_at AS lastOccurredAt,
  latest.minutes AS lastMinutes, latest.severity AS lastSeverity,
  (SELECT max(solved_at) FROM solutions WHERE problem_id = problems.id) AS lastSolvedAt`;

export const JOIN_LATEST_OCCURRENCE = `LEFT JOIN occurrences AS latest
  ON latest.rowid = (SELECT rowid ${OWN_OCCURRENCES} ORDER BY ${NEWEST_FIRST} LIMIT 1)`;

/** Each subquery is a range scan of a covering index. */
export const OWN_TOTALS_COLUMNS = `(SELECT count(*) ${OWN_OCCURRENCES}) AS count,
  (SELECT coalesce(sum(minutes), 0) ${OWN_OCCURRENCES}) AS minutes`;

export const IN_RANGE = 'occurred_at >= ? AND occurred_at < ?';
