import { TABLE_NAMES } from '@/constants/tables';
import { selectAdditions } from '@/services/backup/selectAdditions';
import type { Dataset, RecordCounts } from '@/types/model';
import type { DataContext, Writer } from '@/types/repository';

import { countRecords, readDatasetOutline } from './readDataset';

const INSERT_BATCH_SIZE = 5000;

async function insertDataset(
  writer: Writer,
  dataset: Dataset,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (const table of TABLE_NAMES) {
    if (table !== 'occurrences') await writer.insertRecords(table, dataset[table]);
  }
  const { occurrences } = dataset;
  for (let start = 0; start < occurrences.length; start += INSERT_BATCH_SIZE) {
    const end = Math.min(start + INSERT_BATCH_SIZE, occurrences.length);
    await writer.insertRecords('occurrences', occurrences.slice(start, end));
    onProgress?.(end / occurrences.length);
  }
}

/** Replaces every record. Quarantined rows are kept, because no backup contains them. */
export function replaceDataset(
  context: Pick<DataContext, 'repository'>,
  dataset: Dataset,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  return context.repository.write((transaction) =>
    transaction.runBulkChange(async () => {
      await transaction.deleteDataset();
      await insertDataset(transaction, dataset, onProgress);
    }),
  );
}

/** Inserts the records that only `dataset` has, and returns their counts. */
export function addDataset(
  context: Pick<DataContext, 'repository' | 'getNow'>,
  dataset: Dataset,
  onProgress?: (fraction: number) => void,
): Promise<RecordCounts> {
  return context.repository.write(async (transaction) => {
    const stored = await readDatasetOutline(transaction);
    const additions = selectAdditions(stored, dataset, context.getNow().toISOString());
    const insertAdditions = (): Promise<void> => insertDataset(transaction, additions, onProgress);
    const isBulk = additions.occurrences.length > stored.occurrences.length;
    await (isBulk ? transaction.runBulkChange(insertAdditions) : insertAdditions());
    return countRecords(additions);
  });
}
