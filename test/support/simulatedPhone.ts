import Database from 'better-sqlite3';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { replaceDataset } from '@/services/dataset';
import { logOccurrence } from '@/services/occurrences';
import { createPhoneDatabase } from '@/services/platform/phoneDatabase';
import { phoneServices } from '@/services/platform/phoneServices';

import { createIdSequence } from './dataContext';
import { createOccurrenceInput, NOW } from './factories';
import { closeNativeDatabases } from './nativeMocks/expoSqliteModule';
import { disk, resetDisk } from './nativeMocks/fileSystemOnDisk';

// Runs the real phone services and expo-sqlite's JavaScript over files on disk.

jest.mock('expo-file-system', () => jest.requireActual('./nativeMocks/fileSystemOnDisk'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { expoSqliteModule } = jest.requireActual('./nativeMocks/expoSqliteModule');
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ExpoSQLite' ? expoSqliteModule : expo.requireNativeModule(name),
  };
});

export { disk, phoneServices };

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
  return Object.fromEntries(
    paths.map((path) => [relative(disk.rootPath, path), readFileSync(path)]),
  );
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
  return {
    repository: await database.open(),
    now: NOW,
    getNow: () => NOW,
    createId: createIdSequence(),
  };
}

export function listFilesContaining(text) {
  return Object.entries(readFiles())
    .filter(([, bytes]) => bytes.includes(text))
    .map(([name]) => name);
}

export function hasSameFiles(expectedFiles) {
  return isDeepStrictEqual(readFiles(), expectedFiles);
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

const PAGE_SIZE = 4096;

/** The files of a phone in use: `dataset` is in the database, and one later event in its log. */
export async function createUsedFiles(dataset) {
  await replaceDataset(await openContext(restartPhone({})), dataset);
  const context = await openContext(restartPhone());
  const problem = { id: dataset.problems.find(({ status }) => status === 'open').id };
  await logOccurrence(context, createOccurrenceInput({ problem }));
  return readFiles();
}

export function countPages(files) {
  return files[DATABASE_FILE].length / PAGE_SIZE;
}

export function zeroPage(files, pageIndex) {
  const start = pageIndex * PAGE_SIZE;
  const bytes = Buffer.from(files[DATABASE_FILE]).fill(0, start, start + PAGE_SIZE);
  return { ...files, [DATABASE_FILE]: bytes };
}

/** Zeroes the root page of a table or an index. */
export function zeroRootPage(files, name) {
  restartPhone(files);
  const database = new Database(join(disk.rootPath, DATABASE_FILE));
  const { rootpage } = database
    .prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?')
    .get(name);
  database.close();
  return zeroPage(files, rootpage - 1);
}
