import { countRecords, readDataset } from '@/services/readDataset';
import type { Dataset } from '@/types/model';
import type { DataContext } from '@/types/repository';
import type { RestorePreview } from '@/types/restorePreview';
import { mapValues } from '@/utils/common/mapValues';

import { selectAdditions } from './selectAdditions';

function hasEqualFields<Value extends object>(left: Value, right: Value): boolean {
  for (const field in left) if (left[field] !== right[field]) return false;
  return true;
}

function compareTable(
  storedRecords: { id: string }[],
  backupRecords: { id: string }[],
): { deletedCount: number; overwrittenCount: number } {
  const unmatchedRecords = new Map(storedRecords.map((record) => [record.id, record]));
  let overwrittenCount = 0;
  for (const record of backupRecords) {
    const storedRecord = unmatchedRecords.get(record.id);
    if (!storedRecord) continue;
    unmatchedRecords.delete(record.id);
    if (!hasEqualFields(record, storedRecord)) overwrittenCount += 1;
  }
  return { deletedCount: unmatchedRecords.size, overwrittenCount };
}

/** Counts what each way of restoring `backup` would do, and changes nothing. */
export async function previewRestore(
  { repository, getNow }: Pick<DataContext, 'repository' | 'getNow'>,
  backup: Dataset,
): Promise<RestorePreview> {
  const stored = await repository.read(readDataset);
  const comparisons = mapValues(stored, (records, table) => compareTable(records, backup[table]));
  const canAdd = Object.values(comparisons).some(({ deletedCount }) => deletedCount > 0);
  const now = getNow().toISOString();
  return {
    storedCounts: countRecords(stored),
    backupCounts: countRecords(backup),
    addedCounts: canAdd ? countRecords(selectAdditions(stored, backup, now)) : null,
    deletedCounts: mapValues(comparisons, ({ deletedCount }) => deletedCount),
    overwrittenCount: Object.values(comparisons).reduce(
      (sum, { overwrittenCount }) => sum + overwrittenCount,
      0,
    ),
  };
}
