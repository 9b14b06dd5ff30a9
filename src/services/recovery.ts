import type { Database } from '@/types/services';
import { createEmptyDataset } from '@/utils/common/emptyDataset';

import { parseDataset } from './backup/parseDataset';
import { isDamagedDatabaseError } from './errors';

/** Whether `error` came from damage that has left the record tables readable, as in an index. */
export async function canRepairDatabase(database: Database, error: unknown): Promise<boolean> {
  if (!isDamagedDatabaseError(error)) return false;
  return database.salvage().then(
    () => true,
    () => false,
  );
}

/** Copies every valid record into a new database. Resolves to the number of those left out. */
export async function repairDatabase(
  database: Database,
  onProgress?: (fraction: number) => void,
): Promise<number> {
  let skippedCount = 0;
  const onDefect = (): void => void (skippedCount += 1);
  await database.replace(await parseDataset(await database.salvage(), { onDefect }), onProgress);
  return skippedCount;
}

export function resetDatabase(database: Database): Promise<void> {
  return database.replace(createEmptyDataset());
}
