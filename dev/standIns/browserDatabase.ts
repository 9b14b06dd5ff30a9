import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { replaceDataset } from '@/services/dataset';
import { readDataset } from '@/services/readDataset';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';
import type { Repository } from '@/types/repository';
import type { Database } from '@/types/services';

/** A browser's SQLite files cannot be moved, so `replace` deletes what a phone sets aside. */
export function createBrowserDatabase(fileName: string): Database {
  let connection: SQLiteDatabase | null = null;
  let repository: Repository | null = null;

  async function openRepository(): Promise<Repository> {
    connection ??= await openDatabaseAsync(fileName);
    repository ??= await openSqliteRepository(connection);
    return repository;
  }

  async function deleteFile(): Promise<void> {
    await connection?.closeAsync();
    connection = null;
    repository = null;
    await deleteDatabaseAsync(fileName);
  }

  return {
    open: openRepository,
    salvage: async () => (await openRepository()).read(readDataset),
    async replace(dataset, onProgress) {
      await deleteFile();
      await replaceDataset({ repository: await openRepository() }, dataset, onProgress);
    },
    delete: deleteFile,
  };
}
