import { countRecords, readDatasetOutline } from '@/services/readDataset';
import type { Dataset } from '@/types/model';
import type { DataContext } from '@/types/repository';
import type { RestorePreview } from '@/types/restorePreview';
import { mapValues } from '@/utils/common/mapValues';

import { excludeIds } from './recordFilters';
import { selectAdditions } from './selectAdditions';

/** Counts what each way of restoring `backup` would do, and changes nothing. */
export async function previewRestore(
  { repository, getNow }: Pick<DataContext, 'repository' | 'getNow'>,
  backup: Dataset,
): Promise<RestorePreview> {
  const stored = await repository.read(readDatasetOutline);
  const deletedCounts = mapValues(
    stored,
    (records: { id: string }[], table) => excludeIds(records, backup[table]).length,
  );
  const canAdd = Object.values(deletedCounts).some((count) => count > 0);
  const now = getNow().toISOString();
  return {
    storedCounts: countRecords(stored),
    backupCounts: countRecords(backup),
    addedCounts: canAdd ? countRecords(selectAdditions(stored, backup, now)) : null,
    deletedCounts,
  };
}
