import { replaceDataset } from '@/services/dataset';
import { isCorruptionError, isDamagedDatabaseError } from '@/services/errors';
import { logOccurrence } from '@/services/occurrences';
import { loadAnalytics } from '@/services/queries/analytics';
import { loadHome } from '@/services/queries/home';
import { loadProblemSummaries } from '@/services/queries/problemList';
import { repairDatabase } from '@/services/recovery';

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
  hasSetAsideCopy,
  openContext,
  restartPhone,
  zeroPage,
} from '../../support/simulatedPhone';

const BACKUP = {
  ...createPopulatedDataset(),
  occurrences: Array.from({ length: 900 }, (_, index) =>
    createOccurrence({ context: `Room ${index}`, note: 'Restarted it twice', occurredAt: getDaysAgo(index) }),
  ),
};

let files;
let storedDataset;
beforeAll(async () => {
  files = await createUsedFiles(BACKUP);
  storedDataset = await readDataset(await openContext(restartPhone(files)));
});

/** Reads each tab and logs an event. */
async function useApp(context) {
  await runQuery(context, loadHome);
  await runQuery(context, loadProblemSummaries);
  await runQuery(context, loadAnalytics, 'all', 1);
  await context.repository.read((reader) => reader.countQuarantinedRows());
  await logOccurrence({ ...context, createId: () => 'new' }, createOccurrenceInput({ problem: { id: 'train' } }));
}

function* startWithEachPageZeroed() {
  for (let pageIndex = 0; pageIndex < countPages(files); pageIndex += 1) {
    const damagedFiles = zeroPage(files, pageIndex);
    yield { database: restartPhone(damagedFiles), damagedFiles };
  }
}

it('gets the user going with a restore, whichever page is zeroed', async () => {
  const counts = { atStartup: 0, later: 0, never: 0 };
  for (const { database, damagedFiles } of startWithEachPageZeroed()) {
    const context = await openContext(database).catch((error) => {
      expect(isDamagedDatabaseError(error)).toBe(true);
    });
    // From Settings first, as a user would. Corruption leads from there to the error screen.
    const laterError = context && (await replaceDataset(context, BACKUP).then(() => useApp(context)).catch((error) => error));
    if (context && !laterError) {
      counts.never += 1;
      continue;
    }
    counts[context ? 'later' : 'atStartup'] += 1;
    expect(!context || isCorruptionError(laterError)).toBe(true);

    await database.replace(BACKUP);
    const restoredContext = await openContext(database);
    expect((await readDataset(restoredContext)).occurrences).toEqual(BACKUP.occurrences);
    await useApp(restoredContext);
    if (!context) expect(hasSetAsideCopy(damagedFiles)).toBe(true);
  }
  console.log(counts);
  expect(Math.min(counts.atStartup, counts.later)).toBeGreaterThan(20);
});

it('keeps every record in a repair, whichever page is zeroed in a database that opens', async () => {
  let repairCount = 0;
  for (const { database } of startWithEachPageZeroed()) {
    const repository = await database.open().catch(() => null);
    if (!repository) continue;
    await repairDatabase(database, repository);
    expect(await readDataset(await openContext(database))).toEqual(storedDataset);
    repairCount += 1;
  }
  console.log(repairCount);
  expect(repairCount).toBeGreaterThan(20);
});
