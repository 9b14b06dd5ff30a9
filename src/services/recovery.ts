import type { Repository } from '@/types/repository';
import type { Database } from '@/types/services';
import { createEmptyDataset } from '@/utils/common/emptyDataset';

import { parseDataset } from './backup/parseDataset';
import { readDataset } from './readDataset';

/**
 * Copies every record into a new database. Start-up reads each table whole, so corruption that shows
 * later usually lies in an index, and the records are intact.
 */
export async function repairDatabase(
  database: Database,
  repository: Repository,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await database.replace(await parseDataset(await repository.read(readDataset)), onProgress);
}

export function resetDatabase(database: Database): Promise<void> {
  return database.replace(createEmptyDataset());
}
