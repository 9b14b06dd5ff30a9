import type { RecordCounts } from './model';

export interface RestorePreview {
  storedCounts: RecordCounts;
  backupCounts: RecordCounts;
  /** What `addDataset` would insert. */
  addedCounts: RecordCounts;
  /** The stored records whose IDs the backup lacks, which `replaceDataset` would delete. */
  deletedCounts: RecordCounts;
  /** The stored records that `replaceDataset` would overwrite with other values. */
  overwrittenCount: number;
}
