import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { replaceDataset } from '@/services/dataset';
import { isDamagedDatabaseError } from '@/services/errors';
import { logOccurrence } from '@/services/occurrences';
import { loadAnalytics } from '@/services/queries/analytics';
import { loadHome } from '@/services/queries/home';
import { loadProblemSummaries } from '@/services/queries/problemList';
import { canRepairDatabase, repairDatabase } from '@/services/recovery';

import { readDataset, runQuery } from '../../support/dataContext';
import {
  createOccurrence,
  createOccurrenceInput,
  createPopulatedDataset,
  getDaysAgo,
} from '../../support/factories';
import {
  countPages,
  createUsedFiles,
  DATABASE_FILE,
  hasSetAsideCopy,
  openContext,
  readFiles,
  restartPhone,
  zeroPage,
  zeroRootPage,
} from '../../support/simulatedPhone';

const BACKUP = {
  ...createPopulatedDataset(),
  occurrences: Array.from({ length: 200 }, (_, index) =>
    createOccurrence({
      context: `Room ${index}`,
      note: 'Restarted it twice',
      occurredAt: getDaysAgo(index),
    }),
  ),
};

let files;
let storedDataset;
beforeAll(async () => {
  files = await createUsedFiles(BACKUP);
  storedDataset = await readDataset(await openContext(restartPhone(files)));
});

/** Reads each tab and logs an event. */
async function exerciseApp(context) {
  await runQuery(context, loadHome);
  await runQuery(context, loadProblemSummaries);
  await runQuery(context, loadAnalytics, 'all', 1);
  await context.repository.read((reader) => reader.countQuarantinedRows());
  await logOccurrence(
    { ...context, createId: () => 'new' },
    createOccurrenceInput({ problem: { id: 'train' } }),
  );
}

function* startWithEachPageZeroed() {
  for (let pageIndex = 0; pageIndex < countPages(files); pageIndex += 1) {
    yield restartPhone(zeroPage(files, pageIndex));
  }
}

/** Restores from Settings and goes on. Resolves to the error that opens the error screen, if any. */
async function tryRestoreFromSettings(database) {
  const context = await openContext(database);
  return replaceDataset(context, BACKUP)
    .then(() => exerciseApp(context))
    .then(
      () => null,
      (error) => {
        expect(isDamagedDatabaseError(error)).toBe(true);
        return error;
      },
    );
}

it('gets the user going with a restore, whichever page is zeroed', async () => {
  const stages = new Set();
  for (const database of startWithEachPageZeroed()) {
    const openError = await database.open().then(
      () => null,
      (error) => error,
    );
    const error = openError ?? (await tryRestoreFromSettings(database));
    if (error) {
      stages.add(openError ? 'start-up' : 'later');
      expect(isDamagedDatabaseError(error)).toBe(true);
      const damagedFiles = readFiles();
      await database.replace(BACKUP);
      expect(hasSetAsideCopy(damagedFiles)).toBe(true);
      await exerciseApp(await openContext(database));
    }
    const { occurrences } = await readDataset(await openContext(database));
    expect(occurrences.filter(({ id }) => id !== 'new')).toEqual(BACKUP.occurrences);
  }
  expect(stages).toEqual(new Set(['start-up', 'later']));
});

it('keeps every record in a repair, whichever page is zeroed in a database that opens', async () => {
  let repairCount = 0;
  for (const database of startWithEachPageZeroed()) {
    if (!(await database.open().catch(() => null))) continue;
    await repairDatabase(database);
    expect(await readDataset(await openContext(database))).toEqual(storedDataset);
    repairCount += 1;
  }
  expect(repairCount).toBeGreaterThan(20);
});

describe('a version 1 database whose upgrade fails', () => {
  const RELEASED_FILES = {
    [DATABASE_FILE]: readFileSync(join(__dirname, '../../fixtures/databaseV1.sqlite')),
  };

  async function startWithZeroedTree(name) {
    const database = restartPhone(zeroRootPage(RELEASED_FILES, name));
    return { database, error: await database.open().catch((error) => error) };
  }

  it.each(['occurrences_by_context', 'sqlite_autoindex_problems_1', 'quarantined_solutions'])(
    'is repaired with every record when %s is zeroed',
    async (name) => {
      const expected = await readDataset(await openContext(restartPhone(RELEASED_FILES)));
      const { database, error } = await startWithZeroedTree(name);
      expect(await canRepairDatabase(database, error)).toBe(true);
      await repairDatabase(database);
      expect(await readDataset(await openContext(database))).toEqual(expected);
    },
  );

  it('is not offered a repair when its events are unreadable', async () => {
    const { database, error } = await startWithZeroedTree('occurrences');
    expect(await canRepairDatabase(database, error)).toBe(false);
  });
});
