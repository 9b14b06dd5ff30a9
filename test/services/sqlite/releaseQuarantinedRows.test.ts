import Database from 'better-sqlite3';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { validateRelations } from '@/services/backup/validateRelations';
import { deleteOccurrence } from '@/services/occurrences';

import BACKUP_V1 from '../../fixtures/backupV1.json';
import { openDatabaseFile, readDataset } from '../../support/dataContext';
import { createDatabasePath } from '../../support/temporaryFiles';

const TABLES = ['categories', 'problems', 'occurrences', 'solutions', 'presets'];
const ALL_ROW_COUNTS = TABLES.map((table) => BACKUP_V1[table].length);

/** What version 1 did at start-up when the `created_at` of every category was damaged. */
const QUARANTINE_SQL = `UPDATE categories SET created_at = 'damaged';
  ${TABLES.map((table) => `INSERT INTO quarantined_${table} SELECT * FROM ${table}; DELETE FROM ${table};`).join(' ')}`;

const RECREATE_SQL = `
  INSERT INTO categories SELECT 'new-' || id, name, name_key, color, '2026-01-01T00:00:00.000Z'
    FROM quarantined_categories;
  INSERT INTO problems SELECT 'new-' || id, title, title_key, 'new-' || category_id, status, created_at, updated_at
    FROM quarantined_problems WHERE status = 'open'`;

/** A restore of a backup that has every other event. */
const RESTORE_SQL = `
  INSERT INTO categories SELECT id, name, name_key, color, '2026-01-01T00:00:00.000Z'
    FROM quarantined_categories;
  INSERT INTO problems SELECT * FROM quarantined_problems;
  INSERT INTO occurrences SELECT * FROM quarantined_occurrences WHERE rowid % 2 = 0`;

async function upgradeDatabase(laterSql = '') {
  const path = createDatabasePath();
  copyFileSync(join(__dirname, '../../fixtures/databaseV1.sqlite'), path);
  new Database(path).exec(`PRAGMA foreign_keys = OFF; ${QUARANTINE_SQL} ${laterSql}`).close();
  return Object.assign(await openDatabaseFile(path), { path });
}

function countQuarantinedRows(context) {
  return context.repository.read((reader) => reader.countQuarantinedRows());
}

it('brings back the history that version 1 skipped, unchanged', async () => {
  const { problems, occurrences, solutions, presets } = BACKUP_V1;
  expect(await readDataset(await upgradeDatabase())).toMatchObject({
    problems,
    occurrences,
    solutions,
    presets,
  });
});

it.each([
  ['nothing happened since', ''],
  ['the same categories and problems were created again', RECREATE_SQL],
  ['a backup has brought back a part', RESTORE_SQL],
])('leaves each record once, with valid references, when %s', async (_name, laterSql) => {
  const context = await upgradeDatabase(laterSql);
  const dataset = await readDataset(context);
  expect(TABLES.map((table) => dataset[table].length)).toEqual(ALL_ROW_COUNTS);
  expect(() => validateRelations(dataset)).not.toThrow();
  expect(await countQuarantinedRows(context)).toBe(0);
});

it.each(['minutes = 0', "created_at = 'damaged'"])(
  'keeps an event with %s in quarantine',
  async (assignment) => {
    const context = await upgradeDatabase(
      `UPDATE quarantined_occurrences SET ${assignment} WHERE rowid = 1`,
    );
    expect(await countQuarantinedRows(context)).toBe(1);
  },
);

it('does not bring back an event that is deleted after the upgrade', async () => {
  const context = await upgradeDatabase(RESTORE_SQL);
  for (const { id } of BACKUP_V1.occurrences) await deleteOccurrence(context, id);
  await context.connection.closeAsync();
  expect((await readDataset(await openDatabaseFile(context.path))).occurrences).toEqual([]);
});
