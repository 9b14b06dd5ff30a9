import Database from 'better-sqlite3';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadHistoryPage } from '@/services/queries/history';
import { searchProblems } from '@/services/queries/search';

import BACKUP_V1 from '../../fixtures/backupV1.json';
import { openDatabaseFile, openSqliteContext, readDataset } from '../../support/dataContext';
import { createDatabasePath } from '../../support/temporaryFiles';

const TRAIN_ID = BACKUP_V1.problems.find(({ title }) => title === 'Late train').id;
const TRAIN_OCCURRENCE = BACKUP_V1.occurrences.find(({ note }) => note === 'Missed the connection');
const TRAIN_OCCURRENCE_ROW = `occurrences WHERE id = '${TRAIN_OCCURRENCE.id}'`;

/** Opens a copy of the version 1 fixture after `sql` has run on it without constraints. */
function openVersion1Database(sql = '') {
  const path = createDatabasePath();
  copyFileSync(join(__dirname, '../../fixtures/databaseV1.sqlite'), path);
  new Database(path)
    .exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${sql}`)
    .close();
  return openDatabaseFile(path);
}

async function searchTitles({ repository }, text) {
  const matches = await repository.read((reader) => searchProblems(reader, text));
  return matches.map(
    ({ problemId }) => BACKUP_V1.problems.find(({ id }) => id === problemId).title,
  );
}

async function countMatchingEvents({ repository }, searchText) {
  const page = await repository.read((reader) => loadHistoryPage(reader, { searchText }));
  return page.summary.totals.count;
}

function selectRows({ connection }, sql) {
  return connection.database.prepare(sql).all();
}

it.each(['problems', 'occurrences'])(
  'gives %s the keys that a write would store',
  async (table) => {
    const migrated = await openVersion1Database();
    const written = await openSqliteContext(await readDataset(migrated));
    const sql = `SELECT * FROM ${table} ORDER BY id`;
    expect(selectRows(migrated, sql)).toHaveLength(BACKUP_V1[table].length);
    expect(selectRows(migrated, sql)).toEqual(selectRows(written, sql));
  },
);

it.each([
  ['gesperrt strasse', 'Straße gesperrt'],
  ['standup', 'Meeting starts late'],
  ['doublesided', 'Printer jam'],
])('finds a version 1 problem by %j', async (text, expectedTitle) => {
  expect(await searchTitles(await openVersion1Database(), text)).toEqual([expectedTitle]);
});

it('finds version 1 events by their notes', async () => {
  const expectedCount = BACKUP_V1.occurrences.filter(({ note }) => note.includes('שלום')).length;
  expect(expectedCount).toBeGreaterThan(0);
  expect(await countMatchingEvents(await openVersion1Database(), 'שלום LINE')).toBe(expectedCount);
});

it('computes the keys of more events than one batch holds', async () => {
  const context = await openVersion1Database(`
    WITH RECURSIVE copies (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM copies LIMIT 2500)
    INSERT INTO occurrences SELECT id || number, problem_id, category_id, minutes, severity,
      'Café', 'café', 'Wi-Fi', occurred_at, created_at FROM copies, ${TRAIN_OCCURRENCE_ROW}`);
  expect(await countMatchingEvents(context, 'cafe wifi')).toBe(2500);
});

it.each([
  'minutes = 0',
  "occurred_at = 'never'",
  "problem_id = 'missing'",
  "context = x'00ff'",
  "note = x'00ff'",
  "context = printf('%.81c', 'É')",
  "note = printf('%.1001c', 'É')",
])('skips only the event that has %s', async (assignment) => {
  const context = await openVersion1Database(
    `UPDATE occurrences SET ${assignment} WHERE id = '${TRAIN_OCCURRENCE.id}'`,
  );
  expect((await readDataset(context)).occurrences).toEqual(
    BACKUP_V1.occurrences.filter(({ id }) => id !== TRAIN_OCCURRENCE.id),
  );
  expect(selectRows(context, 'SELECT id FROM quarantined_occurrences')).toEqual([
    { id: TRAIN_OCCURRENCE.id },
  ]);
});

it.each(["title = x'00ff'", "title = printf('%.81c', 'É')", "status = 'archived'"])(
  'searches the other problems when one has %s',
  async (assignment) => {
    const context = await openVersion1Database(
      `UPDATE problems SET ${assignment} WHERE id = '${TRAIN_ID}'`,
    );
    expect(await searchTitles(context, 'late')).toEqual(['Meeting starts late']);
  },
);

it('keeps a row that version 1 had already skipped', async () => {
  const context = await openVersion1Database(`
    INSERT INTO quarantined_occurrences SELECT * FROM ${TRAIN_OCCURRENCE_ROW};
    DELETE FROM ${TRAIN_OCCURRENCE_ROW};
    UPDATE quarantined_occurrences SET minutes = 'ten', context = NULL`);
  expect(selectRows(context, 'SELECT * FROM quarantined_occurrences')).toMatchObject([
    { id: TRAIN_OCCURRENCE.id, minutes: 'ten', context: null, note: TRAIN_OCCURRENCE.note },
  ]);
  expect(await countMatchingEvents(context, 'train')).toBe(
    BACKUP_V1.occurrences.filter(({ problemId }) => problemId === TRAIN_ID).length - 1,
  );
});
