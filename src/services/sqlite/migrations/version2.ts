import type { SqlConnection } from '@/services/sqlite/connection';
import { createSearchKey } from '@/utils/common/text';

import { releaseQuarantinedRows } from './releaseQuarantinedRows';

const SCHEMA_CHANGES = `
  CREATE TABLE aliases (
    id TEXT PRIMARY KEY NOT NULL,
    problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    title_key TEXT NOT NULL UNIQUE,
    search_key TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX aliases_by_problem ON aliases (problem_id);

  CREATE TABLE distinctions (
    id TEXT PRIMARY KEY NOT NULL,
    problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    other_problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    UNIQUE (problem_id, other_problem_id),
    CHECK (problem_id <> other_problem_id)
  );

  -- Version 1 did not track deleted text, so a database with records starts with a request.
  CREATE TABLE vacuum_requests AS SELECT true AS is_requested FROM categories LIMIT 1;

  CREATE TABLE quarantined_aliases AS SELECT * FROM aliases;
  CREATE TABLE quarantined_distinctions AS SELECT * FROM distinctions;

  ALTER TABLE problems ADD COLUMN search_key TEXT NOT NULL DEFAULT '';
  ALTER TABLE quarantined_problems ADD COLUMN search_key TEXT NOT NULL DEFAULT '';
  ALTER TABLE occurrences ADD COLUMN note_key TEXT NOT NULL DEFAULT '';
  ALTER TABLE quarantined_occurrences ADD COLUMN note_key TEXT NOT NULL DEFAULT '';

  DROP INDEX IF EXISTS occurrences_by_context;
`;

/** Leads with the problem, so that a search stops at each problem's first matching context. */
const CONTEXT_INDEX = `CREATE INDEX occurrences_by_context ON occurrences (problem_id, context_key)
  WHERE context_key <> ''`;

const SEARCH_KEY_COLUMNS = [
  { table: 'problems', textColumn: 'title', keyColumn: 'search_key' },
  { table: 'occurrences', textColumn: 'context', keyColumn: 'context_key' },
  { table: 'occurrences', textColumn: 'note', keyColumn: 'note_key' },
];

const BATCH_SIZE = 1000;

/** Sets `keyColumn` to the search key of `textColumn`, in the rows where it differs. */
async function updateSearchKeys(
  connection: SqlConnection,
  table: string,
  textColumn: string,
  keyColumn: string,
): Promise<void> {
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const rows: { rowId: number; text: string; key: unknown }[] = await connection.selectRows(
      `SELECT rowid AS rowId, ${textColumn} AS text, ${keyColumn} AS key FROM ${table}
       WHERE rowid > ? AND typeof(${textColumn}) = 'text' AND ${textColumn} <> ''
       ORDER BY rowid LIMIT ${BATCH_SIZE}`,
      [lastRowId],
    );
    const changes = rows
      .map(({ rowId, text }) => [rowId, createSearchKey(text)])
      .filter(([, key], index) => key !== rows[index]?.key);
    await connection.runStatement(
      `UPDATE ${table} SET ${keyColumn} = change.value ->> 1
       FROM json_each(?) AS change WHERE ${table}.rowid = change.value ->> 0`,
      [JSON.stringify(changes)],
    );
    lastRowId = rows.at(-1)?.rowId;
  }
}

/** Adds aliases and distinctions, and search keys for titles, contexts and notes. */
export async function migrateToVersion2(connection: SqlConnection): Promise<void> {
  await connection.runScript(SCHEMA_CHANGES);
  for (const { table, textColumn, keyColumn } of SEARCH_KEY_COLUMNS) {
    await updateSearchKeys(connection, table, textColumn, keyColumn);
    await updateSearchKeys(connection, `quarantined_${table}`, textColumn, keyColumn);
  }
  await connection.runScript(CONTEXT_INDEX);
  await releaseQuarantinedRows(connection);
}
