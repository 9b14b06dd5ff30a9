import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { createPhoneDatabase } from '@/services/platform/phoneDatabase';

import { createIdSequence } from './dataContext';
import { NOW } from './factories';
import { closeNativeDatabases } from './nativeMocks/expoSqliteModule';
import { disk, resetDisk } from './nativeMocks/fileSystemOnDisk';

// Runs the real phone services and expo-sqlite's JavaScript over files on disk. Import it first.

jest.mock('expo-file-system', () => require('./nativeMocks/fileSystemOnDisk'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { expoSqliteModule } = require('./nativeMocks/expoSqliteModule');
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ExpoSQLite' ? expoSqliteModule : expo.requireNativeModule(name),
  };
});

export { disk };

export const DATABASE_FILE = 'documents/SQLite/unsnag.db';
export const LOG_FILE = `${DATABASE_FILE}-wal`;

beforeEach(resetDisk);
afterEach(closeNativeDatabases);

/** Returns the bytes of each file by relative path, as a process that is killed now leaves them. */
export function readFiles() {
  const paths = readdirSync(disk.rootPath, { recursive: true, withFileTypes: true })
    // SQLite rebuilds the shared-memory file from the log.
    .filter((entry) => entry.isFile() && !entry.name.endsWith('-shm'))
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(paths.map((path) => [relative(disk.rootPath, path), readFileSync(path)]));
}

/** Starts a new runtime over `files`. The previous one ends without a clean close. */
export function restartPhone(files = readFiles()) {
  closeNativeDatabases();
  resetDisk();
  for (const [name, bytes] of Object.entries(files)) {
    const path = join(disk.rootPath, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
  }
  return createPhoneDatabase();
}

export async function openContext(database) {
  return { repository: await database.open(), now: NOW, getNow: () => NOW, createId: createIdSequence() };
}

export function listFilesContaining(text) {
  return Object.entries(readFiles())
    .filter(([, bytes]) => bytes.includes(text))
    .map(([name]) => name);
}

/** Whether `files` has a set-aside copy of the database and the log of `originalFiles`. */
export function hasSetAsideCopy(originalFiles, files = readFiles()) {
  return Object.keys(files).some(
    (name) =>
      /SQLite-damaged\/.+\/unsnag\.db$/.test(name) &&
      files[name].equals(originalFiles[DATABASE_FILE]) &&
      files[`${name}-wal`]?.equals(originalFiles[LOG_FILE]),
  );
}
