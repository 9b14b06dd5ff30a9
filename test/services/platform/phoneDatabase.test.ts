import { renderHook, waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { useStartup } from '@/hooks/common/useStartup';
import { isDamagedDatabaseError, UnsupportedSchemaError } from '@/services/errors';
import { reportHandledError } from '@/services/reportHandledError';
import { SCHEMA_VERSION } from '@/services/sqlite/migrations';

import { readDataset } from '../../support/dataContext';
import { createDataset, createEmptyDataset, createPopulatedDataset } from '../../support/factories';
import { collectEarlierWrappers } from '../../support/nativeMocks/expoSqliteModule';
import {
  createUsedFiles,
  DATABASE_FILE,
  disk,
  hasSameFiles,
  hasSetAsideCopy,
  listFilesContaining,
  openContext,
  phoneServices,
  readFiles,
  restartPhone,
  zeroRootPage,
} from '../../support/simulatedPhone';

jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));

async function createDamagedFiles() {
  return zeroRootPage(await createUsedFiles(createPopulatedDataset()), 'solutions');
}

function failStatements(pattern, message) {
  disk.onOperation = (sql = '') => {
    if (pattern.test(sql)) throw new Error(message);
  };
}

describe('open', () => {
  async function mountApp() {
    const { result, unmount } = renderHook(() => useStartup(phoneServices));
    await waitFor(() => expect(result.current).not.toBeNull(), { timeout: 30_000 });
    unmount();
    return result.current.databaseState;
  }

  it('keeps the database usable after Android has recreated the Activity', async () => {
    await mountApp();
    const databaseState = await mountApp();
    collectEarlierWrappers();
    expect(await readDataset(databaseState)).toEqual(createEmptyDataset());
  });

  it('gives concurrent calls one repository, and so one queue', async () => {
    const database = restartPhone();
    const [first, second] = await Promise.all([database.open(), database.open()]);
    expect(first).toBe(second);
  });

  it.each([
    ['the file', /^$/],
    ['the schema', /CREATE TABLE categories/],
  ])('tries again after a failure to create %s', async (_name, pattern) => {
    const database = restartPhone();
    failStatements(pattern, 'disk I/O error');
    await expect(database.open()).rejects.toThrow('disk I/O error');
    disk.onOperation = undefined;
    expect(await readDataset(await openContext(database))).toEqual(createEmptyDataset());
  });

  it('succeeds when the disk is too full for a checkpoint', async () => {
    const database = restartPhone(await createUsedFiles(createDataset()));
    failStatements(/wal_checkpoint/, 'database or disk is full');
    expect((await readDataset(await openContext(database))).occurrences).toHaveLength(1);
    expect(reportHandledError).toHaveBeenCalledWith('eraseDeletedText', expect.any(Error));
  });

  it('takes an unknown write version in the header for damage', async () => {
    const bytes = readFileSync(join(__dirname, '../../fixtures/databaseV1.sqlite')).fill(
      0xfe,
      18,
      19,
    );
    const database = restartPhone({ [DATABASE_FILE]: bytes });
    expect(await database.open().catch(isDamagedDatabaseError)).toBe(true);
  });

  it('takes a schema that does not match its user_version for damage', async () => {
    restartPhone(await createUsedFiles(createDataset()));
    new Database(join(disk.rootPath, DATABASE_FILE)).exec('DROP TABLE presets').close();
    expect(await restartPhone().open().catch(isDamagedDatabaseError)).toBe(true);
  });
});

describe('replace', () => {
  it('sets the damaged file and its log aside unchanged, also after "Try again"', async () => {
    const damagedFiles = await createDamagedFiles();
    const database = restartPhone(damagedFiles);
    await expect(database.open()).rejects.toThrow('malformed');
    await expect(database.open()).rejects.toThrow('malformed');
    await database.replace(createDataset());
    expect(hasSetAsideCopy(damagedFiles)).toBe(true);
  });

  it('keeps a database that was set aside earlier', async () => {
    const damagedFiles = await createDamagedFiles();
    const database = restartPhone(damagedFiles);
    await database.replace(createDataset());
    await database.replace(createDataset());
    expect(hasSetAsideCopy(damagedFiles)).toBe(true);
  });

  it('refuses when the database only failed for a full disk', async () => {
    const files = await createUsedFiles(createDataset());
    const database = restartPhone(files);
    failStatements(/BEGIN/, 'database or disk is full');
    await expect(database.replace(createDataset())).rejects.toThrow('disk is full');
    expect(hasSameFiles(files)).toBe(true);
  });
});

it.each(['open', 'replace', 'delete'])(
  '%s touches no newer database, even one whose schema cannot be parsed',
  async (method) => {
    restartPhone(await createUsedFiles(createDataset()));
    const laterApp = new Database(join(disk.rootPath, DATABASE_FILE)).unsafeMode();
    laterApp.exec(`PRAGMA user_version = ${SCHEMA_VERSION + 1}; PRAGMA writable_schema = ON;
      UPDATE sqlite_schema SET sql = sql || ' FUTURE SYNTAX' WHERE name = 'presets'`);
    const files = readFiles();
    laterApp.close();
    await expect(restartPhone(files)[method](createDataset())).rejects.toThrow(
      UnsupportedSchemaError,
    );
    expect(hasSameFiles(files)).toBe(true);
  },
);

describe('delete', () => {
  it('leaves no text in any file: current, set aside or cached', async () => {
    const cachedFile = { 'cache/backups/backup.json': Buffer.from('Printer jam') };
    const database = restartPhone({ ...(await createDamagedFiles()), ...cachedFile });
    await database.replace(createPopulatedDataset());
    await database.open();
    await database.delete();
    expect(listFilesContaining('Printer jam')).toEqual([]);
  });

  it('gives an empty database in place of one with a damaged index', async () => {
    const files = await createUsedFiles(createPopulatedDataset());
    const database = restartPhone(zeroRootPage(files, 'aliases_by_problem'));
    await database.open();
    await database.delete();
    expect(await readDataset(await openContext(database))).toEqual(createEmptyDataset());
  });
});
