import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { replaceDataset } from '@/services/dataset';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';
import type { Dataset } from '@/types/model';
import type { Database } from '@/types/services';

import { createCompareDataset } from './data/compareDataset';
import {
  createAllSolvedDataset,
  createLongestTextDataset,
  createLongNamesDataset,
  createOutlierDataset,
  createSingleOccurrenceDataset,
} from './data/edgeCaseDatasets';
import { createSampleDataset } from './data/sampleDataset';
import { createSkewedDataset, DATASET_SIZES } from './data/skewedDataset';
import { createBrowserDatabase } from './standIns/browserDatabase';

const SCENARIOS: Record<string, (now: Date) => Dataset> = {
  sample: createSampleDataset,
  damaged: createSampleDataset,
  compare: createCompareDataset,
  single: createSingleOccurrenceDataset,
  outlier: createOutlierDataset,
  solved: createAllSolvedDataset,
  longest: createLongestTextDataset,
  names: createLongNamesDataset,
  decade: (now) => createSkewedDataset({ ...DATASET_SIZES.large, occurrenceCount: 3000 }, now),
  small: (now) => createSkewedDataset(DATASET_SIZES.small, now),
  medium: (now) => createSkewedDataset(DATASET_SIZES.medium, now),
  large: (now) => createSkewedDataset(DATASET_SIZES.large, now),
};

const DAMAGE_SQL = `PRAGMA ignore_check_constraints = ON;
  UPDATE occurrences SET minutes = -1 WHERE rowid IN (SELECT rowid FROM occurrences LIMIT 3);
  PRAGMA ignore_check_constraints = OFF`;

const SCENARIO_FILE_NAME = 'scenario.db';
const SEEDED_SCENARIO_KEY = 'preview.seededScenario';

async function seedScenario(name: string): Promise<void> {
  const createDataset = SCENARIOS[name];
  if (!createDataset) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
    );
  }
  if (localStorage.getItem(SEEDED_SCENARIO_KEY) === name) return;

  await deleteDatabaseAsync(SCENARIO_FILE_NAME);
  const connection = await openDatabaseAsync(SCENARIO_FILE_NAME);
  const repository = await openSqliteRepository(connection);
  await replaceDataset({ repository }, createDataset(new Date()));
  if (name === 'damaged') await connection.execAsync(DAMAGE_SQL);
  await connection.closeAsync();
  localStorage.setItem(SEEDED_SCENARIO_KEY, name);
}

/**
 * Without a name, returns the preview's own database, which starts empty. All scenarios share a second
 * file, reseeded when the name changes, because expo-sqlite's browser storage holds six files at most.
 */
export function createScenarioDatabase(name: string | null): Database {
  if (name === null) return createBrowserDatabase('unsnag.db');
  const database = createBrowserDatabase(SCENARIO_FILE_NAME);
  return { ...database, open: () => seedScenario(name).then(database.open) };
}
