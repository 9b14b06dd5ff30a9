import { repairDatabase, resetDatabase } from '@/services/recovery';

import { readDataset } from '../../support/dataContext';
import { createDataset, createEmptyDataset, createPopulatedDataset } from '../../support/factories';
import {
  createUsedFiles,
  disk,
  hasSameFiles,
  hasSetAsideCopy,
  listFilesContaining,
  openContext,
  readFiles,
  restartPhone,
  zeroRootPage,
} from '../../support/simulatedPhone';

// A step is one SQL statement or one change to the file system. The database that a start-up then
// finds must be the original one or the finished new one.

/** The records that `database` opens with, or the message of its failure. */
function readOutcome(database) {
  return openContext(database).then(readDataset, (error) => error.message);
}

async function startPhone(files) {
  const database = restartPhone(files);
  return { database, originalOutcome: await readOutcome(database), originalFiles: readFiles() };
}

async function runAndOpen(database, runOperation) {
  await runOperation(database);
  await database.open();
}

/** Returns the files as they are before each step. */
async function recordSteps(files, runOperation) {
  const { database } = await startPhone(files);
  const snapshots = [];
  disk.onOperation = () => snapshots.push(readFiles());
  await runAndOpen(database, runOperation);
  return snapshots;
}

function failStep(failingIndex) {
  let index = -1;
  disk.onOperation = () => {
    index += 1;
    if (index === failingIndex) throw new Error('injected failure');
  };
}

const expectSetAside = (originalFiles) => expect(hasSetAsideCopy(originalFiles)).toBe(true);

describe.each([
  {
    name: 'a restore',
    damagedTree: 'solutions',
    runOperation: (database) => database.replace(createDataset()),
    getExpectedDataset: () => createDataset(),
    expectOldFiles: expectSetAside,
  },
  {
    name: 'starting again',
    damagedTree: 'solutions',
    runOperation: resetDatabase,
    getExpectedDataset: createEmptyDataset,
    expectOldFiles: expectSetAside,
  },
  {
    name: 'a repair',
    damagedTree: 'aliases_by_problem',
    runOperation: (database) => repairDatabase(database),
    getExpectedDataset: (originalDataset) => originalDataset,
    expectOldFiles: expectSetAside,
  },
  {
    name: 'deleting all data',
    damagedTree: 'aliases_by_problem',
    runOperation: (database) => database.delete(),
    getExpectedDataset: createEmptyDataset,
    expectOldFiles: () => expect(listFilesContaining('Printer jam')).toEqual([]),
  },
])('$name', ({ damagedTree, runOperation, getExpectedDataset, expectOldFiles }) => {
  let files;
  let original;
  let snapshots;
  beforeAll(async () => {
    files = zeroRootPage(await createUsedFiles(createPopulatedDataset()), damagedTree);
    original = await startPhone(files);
    snapshots = await recordSteps(files, runOperation);
  });

  async function expectOriginalOrFinished(database) {
    const outcome = await readOutcome(database);
    if (hasSameFiles(original.originalFiles)) return 'original';
    expect(outcome).toEqual(getExpectedDataset(original.originalOutcome));
    expectOldFiles(original.originalFiles);
    return 'finished';
  }

  it('loses nothing when the process is killed at any step', async () => {
    const results = new Set();
    for (const snapshot of snapshots)
      results.add(await expectOriginalOrFinished(restartPhone(snapshot)));
    expect([...results]).toEqual(['original', 'finished']);
  });

  it('loses nothing when any one step fails', async () => {
    const results = new Set();
    for (const index of snapshots.keys()) {
      const { database } = await startPhone(files);
      failStep(index);
      await runAndOpen(database, runOperation).catch((error) =>
        expect(error.message).toBe('injected failure'),
      );
      disk.onOperation = undefined;
      results.add(await expectOriginalOrFinished(database));
    }
    expect([...results]).toEqual(['original', 'finished']);
  });
});
