import { TABLE_NAMES } from '@/constants/tables';
import type { RecordCounts, TableName } from '@/types/model';
import type { RestorePreview } from '@/types/restorePreview';
import { formatCount } from '@/utils/format/formatNumber';

import { RECORD_NOUNS } from './recordNouns';

const TABLES_BY_IMPORTANCE: TableName[] = ['occurrences', 'solutions', 'presets', ...TABLE_NAMES];

/** "12 events" or, without any, the count of the next kind of record. Null when all counts are 0. */
export function summarizeCounts(counts: RecordCounts): string | null {
  const table = TABLES_BY_IMPORTANCE.find((name) => counts[name] > 0);
  if (!table) return null;
  return formatCount(counts[table], RECORD_NOUNS[table].singular, RECORD_NOUNS[table].plural);
}

/** Says what the dialog's main button does. */
export function describeRestore(preview: RestorePreview): string {
  if (preview.addedCounts) {
    const deleted = summarizeCounts(preview.deletedCounts);
    const added = summarizeCounts(preview.addedCounts);
    const effect = added
      ? `Adding keeps everything and brings in ${added}.`
      : 'There is nothing new to add.';
    return `This phone has ${deleted} that the backup lacks. ${effect}`;
  }
  return summarizeCounts(preview.storedCounts)
    ? 'Everything on this phone is in the backup. Where they differ, the backup’s version wins.'
    : 'This phone has no data yet, so nothing is lost.';
}
