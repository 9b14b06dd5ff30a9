import { openDatabaseAsync } from 'expo-sqlite';

import { deleteAllData, replaceDataset } from '@/services/dataset';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';
import type { Dataset } from '@/types/model';
import type { Repository } from '@/types/repository';

import { createCompareDataset } from './data/compareDataset';
import {
  createAllSolvedDataset,
  createLongestTextDataset,
  createOutlierDataset,
  createSingleOccurrenceDataset,
} from './data/edgeCaseDatasets';
import { createSampleDataset } from './data/sampleDataset';
import { createSkewedDataset, DATASET_SIZES } from './data/skewedDataset';

const SCENARIOS: Record<string, (now: Date) => Dataset> = {
  sample: createSampleDataset,
  damaged: createSampleDataset,
  compare: createCompareDataset,
  single: createSingleOccurrenceDataset,
  outlier: createOutlierDataset,
  solved: createAllSolvedDataset,
  longest: createLongestTextDataset,
  decade: (now) => createSkewedDataset({ ...DATASET_SIZES.large, occurrenceCount: 3000 }, now),
  small: (now) => createSkewedDataset(DATASET_SIZES.small, now),
  medium: (now) => createSkewedDataset(DATASET_SIZES.medium, now),
  large: (now) => createSkewedDataset(DATASET_SIZES.large, now),
};

const DAMAGE_SQL = `PRAGMA ignore_check_constraints = ON;
  UPDATE occurrences SET minutes = -1 WHERE rowid IN (SELECT rowid FROM occurrences LIMIT 3);
  PRAGMA ignore_check_constraints = OFF`;

const SEEDED_SCENARIO_KEY = 'preview.seededScenario';

/**
 * Without a name, opens the preview's own database, which starts empty. All scenarios share a second
 * file, reseeded when the name changes, because expo-sqlite's browser storage holds six files at most.
 */
export async function openScenario(name: string | null): Promise<Repository> {
  if (name === null) return openSqliteRepository(await openDatabaseAsync('unsnag.db'));
  const createDataset = SCENARIOS[name];
  if (!createDataset) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
    );
  }

  const connection = await openDatabaseAsync('scenario.db');
  if (localStorage.getItem(SEEDED_SCENARIO_KEY) !== name) {
    const repository = await openSqliteRepository(connection);
    await deleteAllData({ repository });
    await replaceDataset({ repository }, createDataset(new Date()));
    if (name === 'damaged') await connection.execAsync(DAMAGE_SQL);
    localStorage.setItem(SEEDED_SCENARIO_KEY, name);
  }
  return openSqliteRepository(connection);
}
