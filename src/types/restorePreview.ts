import type { RecordCounts } from './model';

export interface RestorePreview {
  storedCounts: RecordCounts;
  backupCounts: RecordCounts;
  /** What `addDataset` would insert. Null when replacing deletes nothing, so adding is not offered. */
  addedCounts: RecordCounts | null;
  /** The stored records whose IDs the backup lacks, which `replaceDataset` would delete. */
  deletedCounts: RecordCounts;
}
