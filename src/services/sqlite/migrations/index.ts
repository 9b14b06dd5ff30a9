import { UnsupportedSchemaError } from '@/services/errors';
import type { SqlConnection } from '@/services/sqlite/connection';

import { migrateToVersion1 } from './version1';
import { migrateToVersion2 } from './version2';

/** Entry N upgrades `user_version` N to N + 1. A released entry is never edited: append one. */
const MIGRATIONS = [migrateToVersion1, migrateToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Rejects with an `UnsupportedSchemaError` when the database is from a later version of the app. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const { user_version: version } = await connection.selectRow<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > SCHEMA_VERSION) throw new UnsupportedSchemaError(version, SCHEMA_VERSION);
  return version;
}

/** Writes nothing when the schema is current or newer, or when the file is not a database. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const version = await readSchemaVersion(connection);
  if (version === SCHEMA_VERSION) return;

  await connection.runInTransaction(async () => {
    for (const migrate of MIGRATIONS.slice(version)) await migrate(connection);
    await connection.runScript(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
