import type { SqlConnection } from '@/services/sqlite/connection';

const CHILD_TABLES = ['occurrences', 'solutions', 'presets'];

/** Leaves a row in quarantine when its `id` is in use, or when it violates another constraint. */
async function releaseRows(connection: SqlConnection, table: string): Promise<void> {
  // An id can be in quarantine twice, when its row was restored and damaged again.
  const latestRowIds = `SELECT max(rowid) FROM quarantined_${table} GROUP BY id`;
  await connection.runScript(`
    CREATE TEMP TABLE candidates AS SELECT rowid AS row_id FROM quarantined_${table}
      WHERE rowid IN (${latestRowIds}) AND id NOT IN (SELECT id FROM ${table});
    INSERT OR IGNORE INTO ${table} SELECT * FROM quarantined_${table} WHERE rowid IN candidates;
    DELETE FROM quarantined_${table} WHERE rowid IN candidates AND id IN (SELECT id FROM ${table});
    DROP TABLE candidates`);
}

interface JoinRule {
  table: string;
  /** Whether the row `earlier`, in quarantine, has the unique key of the row `later`. */
  condition: string;
  referringTables: string[];
  referringColumn: string;
}

/** Joins each row that was created again during its quarantine to its successor, as a merge does. */
function joinRecreatedRows(connection: SqlConnection, rule: JoinRule): Promise<void> {
  const { table, condition, referringTables, referringColumn } = rule;
  const updates = referringTables.map(
    (referringTable) => `UPDATE quarantined_${referringTable}
      SET ${referringColumn} = later_id FROM successors WHERE ${referringColumn} = earlier_id;`,
  );
  return connection.runScript(`
    CREATE TEMP TABLE successors AS
      SELECT earlier.rowid AS row_id, earlier.id AS earlier_id, later.id AS later_id
      FROM quarantined_${table} AS earlier JOIN ${table} AS later ON ${condition}
      WHERE earlier.id NOT IN (SELECT id FROM ${table});
    ${updates.join(' ')}
    DELETE FROM quarantined_${table} WHERE rowid IN (SELECT row_id FROM successors);
    DROP TABLE successors`);
}

/**
 * Version 1 quarantined a category or problem, with all of its history, for a damaged `created_at`
 * or `updated_at`. This moves the quarantined rows back, parents first. `quarantineInvalidRows` runs
 * next, and returns those that are invalid by today's rules.
 */
export async function releaseQuarantinedRows(connection: SqlConnection): Promise<void> {
  await releaseRows(connection, 'categories');
  await joinRecreatedRows(connection, {
    table: 'categories',
    condition:
      "earlier.name_key = later.name_key AND typeof(earlier.name) = 'text' AND earlier.name <> ''",
    referringTables: ['problems', 'occurrences'],
    referringColumn: 'category_id',
  });
  await releaseRows(connection, 'problems');
  await joinRecreatedRows(connection, {
    table: 'problems',
    condition: `earlier.title_key = later.title_key AND typeof(earlier.title) = 'text' AND earlier.title <> ''
      AND earlier.status = 'open' AND later.status = 'open'`,
    referringTables: CHILD_TABLES,
    referringColumn: 'problem_id',
  });
  for (const table of CHILD_TABLES) await releaseRows(connection, table);
}
