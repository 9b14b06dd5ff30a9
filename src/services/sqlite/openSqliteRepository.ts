import { reportHandledError } from '@/services/reportHandledError';
import type { Repository } from '@/types/repository';
import { createSerialQueue } from '@/utils/common/serialQueue';

import { createAggregateReader } from './aggregateReader';
import { createConnection, type SqlConnection, type SqlDatabase } from './connection';
import { repairDamagedIds } from './damagedIds';
import { eraseDeletedText, trackDeletedText } from './deletedText';
import { createFindingReader } from './findingReader';
import { migrateDatabase, readSchemaVersion } from './migrations';
import { countQuarantinedRows, quarantineInvalidRows } from './quarantine';
import { createRecordReader } from './recordReader';
import { createSearchReader } from './searchReader';
import { applyUndoLog, createUndoLog, startUndoLog } from './undoLog';
import { createWriter } from './writer';

/** An upper limit that holds the indexes of 100,000 occurrences. Pages are allocated on use. */
const PAGE_CACHE_KIBIBYTES = 32 * 1024;

async function prepareDatabase(connection: SqlConnection): Promise<void> {
  // First, because it needs no schema: a newer one that cannot be parsed would pass for corruption.
  await readSchemaVersion(connection);
  // These settings belong to the connection and leave the file untouched.
  await connection.runScript(`PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;
    PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}; PRAGMA temp_store = MEMORY;
    PRAGMA foreign_keys = OFF`);
  await migrateDatabase(connection);
  // On a full disk this and `eraseDeletedText` fail, and the data must still open. The next start-up
  // tries again.
  await repairDamagedIds(connection).catch((error) =>
    reportHandledError('repairDamagedIds', error),
  );
  await quarantineInvalidRows(connection);
  // Switching to WAL rewrites the file header, so it waits until the file is known to be usable.
  await connection.runScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await eraseDeletedText(connection).catch((error) =>
    reportHandledError('eraseDeletedText', error),
  );
  await trackDeletedText(connection);
  await createUndoLog(connection);
}

/** After a rejection, `database` is still open and can be passed again. */
export async function openSqliteRepository(database: SqlDatabase): Promise<Repository> {
  const connection = createConnection(database);
  await prepareDatabase(connection);

  // Statements on one connection share its transaction, so concurrent tasks must not interleave.
  const enqueueTask = createSerialQueue();
  const reader = {
    ...createRecordReader(connection),
    ...createAggregateReader(connection),
    ...createFindingReader(connection),
    ...createSearchReader(connection),
    countQuarantinedRows: () => countQuarantinedRows(connection),
  };
  const transaction = { ...reader, ...createWriter(connection) };

  return {
    read: (task) => enqueueTask(() => task(reader)),
    write: (task, undoId) =>
      enqueueTask(() =>
        connection.runInTransaction(async () => {
          await startUndoLog(connection, undoId ?? null);
          return task(transaction);
        }),
      ),
    undo: (undoId) =>
      enqueueTask(() => connection.runInTransaction(() => applyUndoLog(connection, undoId))),
  };
}
