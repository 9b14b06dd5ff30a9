import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { disk } from './fileSystemOnDisk';
import { openNodeConnection } from '../nodeConnection';

// The native half of expo-sqlite over better-sqlite3. It follows SQLiteModule.kt and
// NativeDatabase.kt, and reports each statement to `disk.onOperation`.

const cachedDatabases = new Map();

class NativeDatabase {
  constructor(path) {
    if (!cachedDatabases.has(path)) {
      disk.onOperation?.();
      const connection = openNodeConnection(path);
      connection.onStatement = (sql) => disk.onOperation?.(sql);
      cachedDatabases.set(path, { connection, wrapperCount: 0 });
    }
    const cached = cachedDatabases.get(path);
    cached.wrapperCount += 1;
    Object.assign(this, { path, connection: cached.connection });
  }

  async initAsync() {}

  execAsync(sql) {
    return this.connection.execAsync(sql);
  }

  isInTransactionAsync() {
    return this.connection.isInTransactionAsync();
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = await this.connection.prepareAsync(sql);
  }

  async closeAsync() {
    const cached = cachedDatabases.get(this.path);
    cached.wrapperCount -= 1;
    if (cached.wrapperCount > 0) return;
    cachedDatabases.delete(this.path);
    await this.connection.closeAsync();
  }
}

class NativeStatement {
  async runAsync(_database, parameters) {
    const result = await this.statement.executeAsync(Object.values(parameters));
    const rows = await result.getAllAsync();
    this.columnNames = Object.keys(rows[0] ?? {});
    const [firstRowValues = [], ...remainingRows] = rows.map((row) => Object.values(row));
    this.remainingRows = remainingRows;
    return { lastInsertRowId: 0, changes: 0, firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.columnNames;
  }

  async finalizeAsync() {}
}

export const expoSqliteModule = {
  defaultDatabaseDirectory: join(disk.documentPath, 'SQLite'),
  ensureDatabasePathExistsAsync: async (path) => void mkdirSync(dirname(path), { recursive: true }),
  NativeDatabase,
  NativeStatement,
};

/** Collects each wrapper but the latest. `sharedObjectDidRelease` then closes their connection. */
export function collectEarlierWrappers() {
  for (const { connection, wrapperCount } of cachedDatabases.values()) {
    if (wrapperCount > 1) connection.database.close();
  }
}

export function closeNativeDatabases() {
  for (const { connection } of cachedDatabases.values()) connection.database.close();
  cachedDatabases.clear();
}
