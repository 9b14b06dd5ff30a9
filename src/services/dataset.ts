import { TABLE_NAMES } from '@/constants/tables';
import type { Dataset } from '@/types/model';
import type { DataContext } from '@/types/repository';

const INSERT_BATCH_SIZE = 1000;

/** Call `repository.compact()` afterwards to remove the deleted text from the database's log. */
export function deleteAllData(context: Pick<DataContext, 'repository'>): Promise<void> {
  return context.repository.write(async (transaction) => {
    await transaction.runBulkChange(transaction.deleteDataset);
    await transaction.deleteQuarantinedRows();
  });
}

/** Replaces every record. Quarantined rows are kept, because no backup contains them. */
export function replaceDataset(
  context: Pick<DataContext, 'repository'>,
  dataset: Dataset,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { occurrences } = dataset;
  return context.repository.write((transaction) =>
    transaction.runBulkChange(async () => {
      await transaction.deleteDataset();
      for (const table of TABLE_NAMES) {
        if (table !== 'occurrences') await transaction.insertRecords(table, dataset[table]);
      }
      for (let start = 0; start < occurrences.length; start += INSERT_BATCH_SIZE) {
        const end = Math.min(start + INSERT_BATCH_SIZE, occurrences.length);
        await transaction.insertRecords('occurrences', occurrences.slice(start, end));
        onProgress?.(end / occurrences.length);
      }
    }),
  );
}
