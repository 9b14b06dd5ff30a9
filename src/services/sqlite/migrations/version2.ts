import type { SqlConnection } from '@/services/sqlite/connection';
import { createSearchKey } from '@/utils/common/text';

const SCHEMA_CHANGES = `
  CREATE TABLE aliases (
    id TEXT PRIMARY KEY NOT NULL,
    problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    title_key TEXT NOT NULL UNIQUE
  );
  CREATE INDEX aliases_by_problem ON aliases (problem_id);

  CREATE TABLE distinctions (
    id TEXT PRIMARY KEY NOT NULL,
    problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    other_problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    UNIQUE (problem_id, other_problem_id),
    CHECK (problem_id <> other_problem_id)
  );

  CREATE TABLE quarantined_aliases AS SELECT * FROM aliases;
  CREATE TABLE quarantined_distinctions AS SELECT * FROM distinctions;

  ALTER TABLE occurrences ADD COLUMN note_key TEXT NOT NULL DEFAULT '';
  ALTER TABLE quarantined_occurrences ADD COLUMN note_key TEXT NOT NULL DEFAULT '';
`;

const BATCH_SIZE = 1000;

/** Sets `<column>_key` to the search key of `column`, in the rows where it differs. */
async function updateSearchKeys(
  connection: SqlConnection,
  table: string,
  column: string,
): Promise<void> {
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const rows: { rowId: number; text: string; key: unknown }[] = await connection.selectRows(
      `SELECT rowid AS rowId, ${column} AS text, ${column}_key AS key FROM ${table}
       WHERE rowid > ? AND typeof(${column}) = 'text' AND ${column} <> ''
       ORDER BY rowid LIMIT ${BATCH_SIZE}`,
      [lastRowId],
    );
    const changes = rows
      .map(({ rowId, text }) => [rowId, createSearchKey(text)])
      .filter(([, key], index) => key !== rows[index]?.key);
    await connection.runStatement(
      `UPDATE ${table} SET ${column}_key = change.value ->> 1
       FROM json_each(?) AS change WHERE ${table}.rowid = change.value ->> 0`,
      [JSON.stringify(changes)],
    );
    lastRowId = rows.at(-1)?.rowId;
  }
}

/** Adds aliases and distinctions, and search keys for contexts and notes. */
export async function migrateToVersion2(connection: SqlConnection): Promise<void> {
  await connection.runScript(SCHEMA_CHANGES);
  for (const table of ['occurrences', 'quarantined_occurrences']) {
    await updateSearchKeys(connection, table, 'context');
    await updateSearchKeys(connection, table, 'note');
  }
}
