import { TABLE_NAMES } from '@/constants/tables';
import { replaceDataset } from '@/services/dataset';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';

import { createDataset, NOW } from './factories';
import { createFakeRepository } from './fakeRepository';
import { sortById } from './fakeRepository/collections';
import { openNodeConnection } from './nodeConnection';

export function createIdSequence() {
  let count = 0;
  return () => `id-${String((count += 1)).padStart(6, '0')}`;
}

/** Tests move the clock by assigning `context.now`. */
function createContext(repository) {
  const context = { repository, now: NOW, getNow: () => context.now, createId: createIdSequence() };
  return context;
}

export async function openFakeContext(dataset = createDataset()) {
  const context = createContext(createFakeRepository());
  await replaceDataset(context, dataset);
  return context;
}

export async function openDatabaseFile(path) {
  const connection = openNodeConnection(path);
  return Object.assign(createContext(await openSqliteRepository(connection)), { connection });
}

export async function openSqliteContext(dataset = createDataset(), path = ':memory:') {
  const context = await openDatabaseFile(path);
  await replaceDataset(context, dataset);
  return context;
}

/** For `describe.each`, to run one suite against both implementations. */
export const REPOSITORIES = [
  ['SQLite', openSqliteContext],
  ['fake', openFakeContext],
];

/** Returns every table in ascending ID order. */
export function readDataset(context) {
  return context.repository.read(async (reader) => {
    const dataset = {};
    for (const table of TABLE_NAMES) {
      const records = [];
      await reader.exportTable(table, (batch) => records.push(...batch));
      dataset[table] = sortById(records);
    }
    return dataset;
  });
}

/** Runs a query that takes `(reader, now, ...parameters)`. */
export function runQuery(context, query, ...parameters) {
  return context.repository.read((reader) => query(reader, context.now, ...parameters));
}
