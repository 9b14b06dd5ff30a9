import { TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import { TABLE_NAMES } from '@/constants/tables';
import type { TableName } from '@/types/model';
import { listFields, type Field } from '@/utils/validation/recordSchemas';

import { buildTimestampRule, FALLBACK_EXPRESSIONS } from './columns';
import type { SqlConnection } from './connection';
import { getColumnName } from './rows';

function buildTextRule(column: string, { min, max }: Bounds): string {
  const rule = `typeof(${column}) = 'text' AND length(${column}) <= ${max}`;
  return min === 0 ? rule : `${rule} AND length(trim(${column})) >= ${min}`;
}

function buildFieldRule(table: TableName, field: Field): string {
  const column = getColumnName(field);
  if (field.kind === 'color' || `${table}.${column}` in FALLBACK_EXPRESSIONS) return 'true';
  switch (field.kind) {
    case 'id':
      return buildTextRule(column, TEXT_LENGTHS.id);
    case 'reference':
      return `${column} IN (SELECT id FROM ${field.targetTable})`;
    case 'text':
      return buildTextRule(column, field.bounds);
    case 'integer':
      return `typeof(${column}) = 'integer' AND ${column} BETWEEN ${field.bounds.min} AND ${field.bounds.max}`;
    case 'timestamp':
      // Most occurrences have two equal timestamps, and this rule is the slowest.
      return `${table}.${column}` === 'occurrences.created_at'
        ? `created_at = occurred_at OR ${buildTimestampRule(column)}`
        : buildTimestampRule(column);
    case 'optionalTimestamp':
      return `${column} IS NULL OR ${buildTimestampRule(column)}`;
    case 'status':
      return `${column} IN ('open', 'solved')`;
    case 'sortOrder':
      return `typeof(${column}) = 'integer'`;
  }
}

/** The rules that belong to no single field. */
const ROW_RULES: Partial<Record<TableName, string>> = {
  problems: "typeof(title_key) = 'text'",
  solutions:
    "reopened_at NOTNULL OR problem_id IN (SELECT id FROM problems WHERE status = 'solved')",
};

/**
 * In SQL, so that start-up moves no row into JavaScript. A released rule is never made stricter,
 * since that would hide stored records.
 */
function buildValidityCondition(table: TableName): string {
  const fieldRules = listFields(table).map((field) => buildFieldRule(table, field));
  return [...fieldRules, ROW_RULES[table] ?? 'true'].map((rule) => `(${rule})`).join(' AND ');
}

/**
 * Moves invalid rows, and the rows that they orphan, unchanged into the `quarantined_` tables, so
 * that no other query needs a validity filter. Foreign keys must be off: ON DELETE CASCADE would
 * otherwise destroy the children of an invalid problem.
 */
export function quarantineInvalidRows(connection: SqlConnection): Promise<void> {
  return connection.runInTransaction(async () => {
    for (const table of TABLE_NAMES) {
      const invalidRows = `FROM ${table} WHERE (${buildValidityCondition(table)}) IS NOT TRUE`;
      const findInvalidRow = (): Promise<unknown> =>
        connection.selectOptionalRow(`SELECT 1 ${invalidRows} LIMIT 1`);
      if (!(await findInvalidRow())) continue;
      // SQLite refuses to delete a row whose damaged value differs from its copy in an index.
      await connection.runScript(`REINDEX ${table}`);
      await connection.runScript(`INSERT INTO quarantined_${table} SELECT * ${invalidRows}`);
      await connection.runScript(`DELETE ${invalidRows}`);
      // DELETE passes over a row whose rowid is out of order, without an error.
      if (await findInvalidRow()) {
        throw new Error(`database disk image is malformed: a row of ${table} cannot be deleted`);
      }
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
