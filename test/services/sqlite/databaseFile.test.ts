import Database from 'better-sqlite3';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { replaceDataset } from '@/services/dataset';
import { UnsupportedSchemaError } from '@/services/errors';
import { SCHEMA_VERSION } from '@/services/sqlite/migrations';

import BACKUP_V1 from '../../fixtures/backupV1.json';
import { openDatabaseFile, openSqliteContext, readDataset } from '../../support/dataContext';
import { createDataset, createPopulatedDataset } from '../../support/factories';
import { createDatabasePath } from '../../support/temporaryFiles';

function createSqliteFile(sql) {
  const path = createDatabasePath();
  new Database(path).exec(sql).close();
  return path;
}

async function expectRejectedAndUnchanged(path, expectedError) {
  const originalBytes = readFileSync(path);
  await expect(openDatabaseFile(path)).rejects.toThrow(expectedError);
  expect(readFileSync(path).equals(originalBytes)).toBe(true);
}

it('configures the connection for durability', async () => {
  const { database } = (await openDatabaseFile(createDatabasePath())).connection;
  const values = ['journal_mode', 'synchronous', 'foreign_keys'].map((name) =>
    database.pragma(name, { simple: true }),
  );
  expect(values).toEqual(['wal', 2, 1]);
});

it('keeps records across a restart', async () => {
  const path = createDatabasePath();
  await (await openSqliteContext(createPopulatedDataset(), path)).connection.closeAsync();
  expect(await readDataset(await openDatabaseFile(path))).toEqual(createPopulatedDataset());
});

it('has the same schema after a bulk change', async () => {
  const context = await openDatabaseFile(':memory:');
  const selectSchema = context.connection.database.prepare(
    'SELECT name, sql FROM sqlite_schema ORDER BY name',
  );
  const originalSchema = selectSchema.all();
  await replaceDataset(context, createDataset());
  expect(selectSchema.all()).toEqual(originalSchema);
});

it('has the same temporary triggers after a bulk change', async () => {
  const context = await openDatabaseFile(':memory:');
  const selectSchema = context.connection.database.prepare(
    'SELECT name, sql FROM sqlite_temp_schema ORDER BY name',
  );
  const originalSchema = selectSchema.all();
  await replaceDataset(context, createDataset());
  expect(selectSchema.all()).toEqual(originalSchema);
});

it('opens the version 1 fixture whole', async () => {
  const path = createDatabasePath();
  copyFileSync(join(__dirname, '../../fixtures/databaseV1.sqlite'), path);
  const { categories, problems, occurrences, solutions, presets } = BACKUP_V1;
  expect(await readDataset(await openDatabaseFile(path))).toEqual({
    categories,
    problems,
    occurrences,
    solutions,
    presets,
    aliases: [],
    distinctions: [],
  });
});

it('rejects a file that is not a database and leaves it unchanged', async () => {
  const path = createDatabasePath();
  writeFileSync(path, 'This is not a database. '.repeat(100));
  await expectRejectedAndUnchanged(path, 'file is not a database');
});

it.each(['DELETE', 'WAL'])(
  'rejects a newer user_version in %s mode and leaves it unchanged',
  async (mode) => {
    const path = createSqliteFile(
      `PRAGMA journal_mode = ${mode}; CREATE TABLE future (id); PRAGMA user_version = ${SCHEMA_VERSION + 1}`,
    );
    await expectRejectedAndUnchanged(path, UnsupportedSchemaError);
  },
);

it('leaves the file unchanged when a migration fails midway', async () => {
  await expectRejectedAndUnchanged(createSqliteFile('CREATE TABLE presets (id)'), 'already exists');
});
