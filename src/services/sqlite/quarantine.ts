import { MINUTES_RANGE, SEVERITY_RANGE, TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import { TABLE_NAMES } from '@/constants/tables';
import type { TableName } from '@/types/model';

import type { SqlConnection } from './connection';

function buildTextRule(column: string, { min, max }: Bounds): string {
  return `typeof(${column}) = 'text' AND length(${column}) <= ${max}
    AND length(trim(${column})) >= ${min}`;
}

function buildIntegerRule(column: string, { min, max }: Bounds): string {
  return `typeof(${column}) = 'integer' AND ${column} BETWEEN ${min} AND ${max}`;
}

/** The round trip through a Julian day rejects values such as 30 February and 24:00. */
export function buildTimestampRule(column: string): string {
  return `strftime('%Y-%m-%dT%H:%M:%fZ', julianday(${column})) = ${column}`;
}

const HAS_ID = buildTextRule('id', TEXT_LENGTHS.id);
const HAS_CATEGORY = 'category_id IN (SELECT id FROM categories)';
const HAS_PROBLEM = 'problem_id IN (SELECT id FROM problems)';
const MEASUREMENT_RULES = [
  buildIntegerRule('minutes', MINUTES_RANGE),
  buildIntegerRule('severity', SEVERITY_RANGE),
  buildTextRule('context', TEXT_LENGTHS.context),
];

/**
 * In SQL, which checks a row many times faster than zod on Hermes. A released rule is never made
 * stricter, since that would hide stored records. Columns with a fallback in columns.ts have no rule.
 */
const ROW_RULES: Record<TableName, string[]> = {
  categories: [HAS_ID, buildTextRule('name', TEXT_LENGTHS.categoryName)],
  problems: [
    HAS_ID,
    HAS_CATEGORY,
    buildTextRule('title', TEXT_LENGTHS.problemTitle),
    "typeof(title_key) = 'text'",
    "status IN ('open', 'solved')",
  ],
  occurrences: [
    HAS_ID,
    HAS_PROBLEM,
    HAS_CATEGORY,
    ...MEASUREMENT_RULES,
    buildTextRule('note', TEXT_LENGTHS.occurrenceNote),
    buildTimestampRule('occurred_at'),
    `created_at = occurred_at OR ${buildTimestampRule('created_at')}`,
  ],
  solutions: [
    HAS_ID,
    HAS_PROBLEM,
    buildTextRule('intervention', TEXT_LENGTHS.intervention),
    buildTextRule('note', TEXT_LENGTHS.solutionNote),
    buildTimestampRule('solved_at'),
    `iif(reopened_at IS NULL,
      problem_id IN (SELECT id FROM problems WHERE status = 'solved'),
      ${buildTimestampRule('reopened_at')})`,
  ],
  presets: [
    HAS_ID,
    HAS_PROBLEM,
    buildTextRule('label', TEXT_LENGTHS.presetLabel),
    ...MEASUREMENT_RULES,
    "typeof(sort_order) = 'integer'",
  ],
  aliases: [HAS_ID, HAS_PROBLEM, buildTextRule('title', TEXT_LENGTHS.problemTitle)],
  distinctions: [HAS_ID, HAS_PROBLEM, 'other_problem_id IN (SELECT id FROM problems)'],
};

/**
 * Moves invalid rows, and the rows that they orphan, unchanged into the `quarantined_` tables, so
 * that no other query needs a validity filter. Foreign keys must be off: ON DELETE CASCADE would
 * otherwise destroy the children of an invalid problem.
 */
export function quarantineInvalidRows(connection: SqlConnection): Promise<void> {
  return connection.runInTransaction(async () => {
    for (const table of TABLE_NAMES) {
      const isValid = ROW_RULES[table].map((rule) => `(${rule})`).join(' AND ');
      const invalidRows = `FROM ${table} WHERE (${isValid}) IS NOT TRUE`;
      const sample = await connection.selectRows(`SELECT 1 ${invalidRows} LIMIT 1`);
      if (sample.length === 0) continue;
      await connection.runScript(`INSERT INTO quarantined_${table} SELECT * ${invalidRows}`);
      await connection.runScript(`DELETE ${invalidRows}`);
    }
  });
}

export async function countQuarantinedRows(connection: SqlConnection): Promise<number> {
  const counts = TABLE_NAMES.map(
    (table) => `(SELECT count(*) FROM quarantined_${table} AS quarantined
      WHERE NOT EXISTS (SELECT 1 FROM ${table} WHERE id = quarantined.id))`,
  );
  const sql = `SELECT ${counts.join(' + ')} AS rowCount`;
  return (await connection.selectRow<{ rowCount: number }>(sql)).rowCount;
}
