import type { Repository } from '../../types/repository';
import { createSerialQueue } from '../../utils/serialQueue';
import { createAggregateReader } from './aggregateReader';
import { runInTransaction, type SqlConnection } from './connection';
import { migrateDatabase } from './migrations';
import { quarantineInvalidRows } from './quarantine';
import { createRecordReader } from './recordReader';
import { createWriter } from './writer';

async function prepareDatabase(connection: SqlConnection): Promise<void> {
  // These settings belong to the connection and leave the file untouched.
  await connection.execAsync(
    'PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA foreign_keys = OFF',
  );
  await migrateDatabase(connection);
  await quarantineInvalidRows(connection);
  // Switching to WAL rewrites the file header, so it waits until the file is known to be usable.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
}

/** Takes ownership of `connection`, and closes it when the database cannot be used. */
export async function openSqliteRepository(connection: SqlConnection): Promise<Repository> {
  try {
    await prepareDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  // Statements on one connection share its transaction, so concurrent tasks must not interleave.
  const enqueueTask = createSerialQueue();
  const reader = { ...createRecordReader(connection), ...createAggregateReader(connection) };
  const transaction = { ...reader, ...createWriter(connection) };

  return {
    read: (task) => enqueueTask(() => task(reader)),
    write: (task) => enqueueTask(() => runInTransaction(connection, () => task(transaction))),
    compact: () =>
      enqueueTask(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
