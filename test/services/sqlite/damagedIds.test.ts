import { readFileSync, writeFileSync } from 'node:fs';

import { createBackup } from '@/services/backup/createBackup';
import { readBackup } from '@/services/backup/readBackup';
import { isDamagedDatabaseError } from '@/services/errors';
import { deleteOccurrence } from '@/services/occurrences';
import { loadProblemSummaries } from '@/services/queries/problemList';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';

import { createPickedFile } from '../../support/backupFile';
import {
  openDatabaseFile,
  openSqliteContext,
  readDataset,
  runQuery,
} from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createPreset,
  createProblem,
} from '../../support/factories';
import { createDatabasePath } from '../../support/temporaryFiles';

jest.mock('@/services/reportHandledError');

const DATASET = createDataset({
  problems: [createProblem(), createProblem({ id: 'train', title: 'Late train' })],
  occurrences: [
    createOccurrence({ id: 'printer', minutes: 10 }),
    createOccurrence({ id: 'train', problemId: 'train', minutes: 20 }),
  ],
});

/** Both problems, and both occurrences, get IDs that differ only in the given bytes. */
async function openWithIdBytes(printerBytes, trainBytes, onStatement) {
  const context = await openSqliteContext(DATASET);
  const convertId = (column) =>
    `'x' || CAST(iif(${column} = 'printer', x'${printerBytes}', x'${trainBytes}') AS TEXT)`;
  context.connection.database.exec(`PRAGMA foreign_keys = OFF;
    UPDATE problems SET id = ${convertId('id')};
    UPDATE occurrences SET id = ${convertId('id')}, problem_id = ${convertId('problem_id')}`);
  context.connection.onStatement = onStatement;
  return { ...context, repository: await openSqliteRepository(context.connection) };
}

function getRootPageRange(database, treeName) {
  const pageSize = database.pragma('page_size', { simple: true });
  const rootPageQuery = database.prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?');
  const end = rootPageQuery.pluck().get(treeName) * pageSize;
  return { start: end - pageSize, end };
}

/** Changes the first byte of `id` in the page of one table or index, and no other copy of it. */
async function openWithFlippedBits(treeName, id, bitMask) {
  const path = createDatabasePath();
  const { database } = (await openSqliteContext(DATASET, path)).connection;
  const pageEnd = getRootPageRange(database, treeName).end;
  database.close();
  const bytes = readFileSync(path);
  bytes[bytes.lastIndexOf(id, pageEnd - 1)] ^= bitMask;
  writeFileSync(path, bytes);
  return openDatabaseFile(path);
}

async function expectBackupToHoldHistory(context) {
  const { dataset } = await readBackup(createPickedFile((await createBackup(context)).bytes));
  const history = dataset.occurrences.map(({ problemId, minutes }) => [
    dataset.problems.find(({ id }) => id === problemId).title,
    minutes,
  ]);
  expect(history).toEqual([
    ['Printer jam', 10],
    ['Late train', 20],
  ]);
}

it.each([
  ['categories', 'office', 0x01],
  ['problems', 'printer', 0x01],
  ['problems', 'printer', 0x80],
  ['sqlite_autoindex_categories_1', 'office', 0x01],
  ['sqlite_autoindex_problems_1', 'printer', 0x80],
])(
  'backs up the whole history when %s has %s with bits %i flipped',
  async (treeName, id, bitMask) => {
    await expectBackupToHoldHistory(await openWithFlippedBits(treeName, id, bitMask));
  },
);

it('backs up a row whose rowid has been damaged to 0', async () => {
  const context = await openSqliteContext(DATASET);
  context.connection.database.exec("UPDATE problems SET rowid = 0 WHERE id = 'printer'");
  await expectBackupToHoldHistory(context);
});

it('reports damage when an invalid row cannot be skipped, because its rowid is out of order', async () => {
  const path = createDatabasePath();
  const presets = ['a', 'b', 'c'].map((id) => createPreset({ id }));
  const { database } = (await openSqliteContext({ ...DATASET, presets }, path)).connection;
  database.exec(
    "PRAGMA ignore_check_constraints = ON; UPDATE presets SET minutes = 0 WHERE id = 'a'",
  );
  const pageStart = getRootPageRange(database, 'presets').start;
  database.close();
  const bytes = readFileSync(path);
  // A leaf's first cell pointer is at byte 8. The cell starts with its length and then its rowid.
  bytes[pageStart + bytes.readUInt16BE(pageStart + 8) + 1] = 9;
  writeFileSync(path, bytes);
  expect(await openDatabaseFile(path).catch(isDamagedDatabaseError)).toBe(true);
});

it('skips only the event whose reference has a flipped bit', async () => {
  const context = await openWithFlippedBits('occurrences', 'office', 0x01);
  expect((await readDataset(context)).occurrences).toMatchObject([{ id: 'train' }]);
});

describe.each([
  ['invalid UTF-8', 'FF', 'FE'],
  ['an invalid byte and U+FFFD', '80', 'EFBFBD'],
  ['encoded surrogates', 'EDA080', 'EDB080'],
])('IDs that differ in %s', (_case, printerBytes, trainBytes) => {
  it('keep each event with its problem in a backup', async () => {
    await expectBackupToHoldHistory(await openWithIdBytes(printerBytes, trainBytes));
  });

  it('select their rows', async () => {
    const context = await openWithIdBytes(printerBytes, trainBytes);
    for (const { id } of (await readDataset(context)).occurrences) {
      await deleteOccurrence(context, id);
    }
    expect((await readDataset(context)).occurrences).toEqual([]);
  });
});

it('tells apart IDs that differ after a NUL, at which a phone ends the text', async () => {
  const { problems } = await readDataset(await openWithIdBytes('0061', '0062'));
  expect(new Set(problems.map(({ id }) => id.split('\0')[0])).size).toBe(2);
});

it('keeps valid IDs that are not ASCII', async () => {
  const { problems } = await readDataset(await openWithIdBytes('C3A9', 'F09F9880'));
  expect(problems.map(({ id }) => id)).toEqual(['xé', 'x😀']);
});

it('opens with every record when an ID cannot be replaced', async () => {
  const context = await openWithIdBytes('FF', 'FE', (sql) => {
    if (sql.startsWith('UPDATE problems')) throw new Error('database or disk is full');
  });
  const summaries = await runQuery(context, loadProblemSummaries);
  expect(summaries.map(({ minutes }) => minutes).sort()).toEqual([10, 20]);
});
