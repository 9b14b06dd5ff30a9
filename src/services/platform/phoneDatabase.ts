import { replaceDataset } from '@/services/dataset';
import { isDamagedDatabaseError } from '@/services/errors';
import { readDataset } from '@/services/readDataset';
import { reportHandledError } from '@/services/reportHandledError';
import type { SqlDatabase } from '@/services/sqlite/connection';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';
import { salvageDataset } from '@/services/sqlite/salvage';
import type { Dataset } from '@/types/model';
import type { Repository } from '@/types/repository';
import type { Database } from '@/types/services';
import { createSerialQueue } from '@/utils/common/serialQueue';

import { backupFiles } from './backupFiles';
import {
  deleteDirectory,
  markCurrentDirectoryDeleted,
  openDatabaseFile,
  promoteReplacementDirectory,
  setCurrentDirectoryAside,
} from './databaseFiles';

/** These files can hold deleted text. A failure must not prevent the database from opening. */
function deleteLeftoverFiles(): void {
  try {
    deleteDirectory('deleted');
    deleteDirectory('replacement');
    backupFiles.deleteCachedFiles();
  } catch (error) {
    reportHandledError('deleteLeftoverFiles', error);
  }
}

async function createReplacement(
  dataset: Dataset,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  deleteDirectory('replacement');
  const replacement = await openDatabaseFile('replacement');
  try {
    const repository = await openSqliteRepository(replacement);
    await replaceDataset({ repository }, dataset, onProgress);
  } finally {
    await replacement.closeAsync();
  }
}

/**
 * Holds one connection for the JavaScript runtime, which outlives `App` when Android recreates its
 * Activity. For a second `openDatabaseAsync`, expo-sqlite returns the same native object, and closes
 * it when the first wrapper is garbage-collected (expo/expo#48999).
 */
export function createPhoneDatabase(): Database {
  const enqueueOperation = createSerialQueue();
  // It stays open when the file is unusable, because closing it would write the log into the file.
  let connection: SqlDatabase | null = null;
  let repository: Repository | null = null;

  async function openConnection(): Promise<SqlDatabase> {
    if (!connection) {
      promoteReplacementDirectory();
      deleteLeftoverFiles();
      connection = await openDatabaseFile('current');
    }
    return connection;
  }

  async function openRepository(): Promise<Repository> {
    repository ??= await openSqliteRepository(await openConnection());
    return repository;
  }

  /** Rejects unless the database opens or is damaged: when it is newer, or the disk is full. */
  async function assertReplaceable(): Promise<void> {
    await openRepository().catch((error) => {
      if (!isDamagedDatabaseError(error)) throw error;
    });
  }

  /** SQLite skips its checkpoint when it closes a file that has moved (`databaseIsUnmoved`). */
  async function closeMovedDatabase(): Promise<void> {
    await connection?.closeAsync().catch((error) => reportHandledError('closeAsync', error));
    connection = null;
    repository = null;
  }

  return {
    open: () => enqueueOperation(openRepository),

    salvage: () =>
      enqueueOperation(async () =>
        repository ? repository.read(readDataset) : salvageDataset(await openConnection()),
      ),

    replace: (dataset, onProgress) =>
      enqueueOperation(async () => {
        await assertReplaceable();
        try {
          await createReplacement(dataset, onProgress);
          setCurrentDirectoryAside();
        } catch (error) {
          deleteLeftoverFiles();
          throw error;
        }
        await closeMovedDatabase();
      }),

    delete: () =>
      enqueueOperation(async () => {
        await assertReplaceable();
        // Left in place, a replacement would be promoted.
        deleteDirectory('replacement');
        deleteDirectory('damaged');
        markCurrentDirectoryDeleted();
        await closeMovedDatabase();
        deleteLeftoverFiles();
      }),
  };
}
