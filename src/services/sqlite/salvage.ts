import { readDataset } from '@/services/readDataset';
import type { Dataset, TableName } from '@/types/model';

import { createConnection, type SqlDatabase } from './connection';
import { readSchemaVersion } from './migrations';
import { createRecordReader } from './recordReader';

const VERSION_2_TABLES: TableName[] = ['aliases', 'distinctions'];

/** Scans the record tables of a database that does not open. It uses no index and writes nothing. */
export async function salvageDataset(database: SqlDatabase): Promise<Dataset> {
  const connection = createConnection(database);
  const reader = createRecordReader(connection);
  const absentTables = (await readSchemaVersion(connection)) < 2 ? VERSION_2_TABLES : [];
  return readDataset({
    async exportTable(table, onBatch) {
      if (!absentTables.includes(table)) await reader.exportTable(table, onBatch);
    },
  });
}
