import type { Dataset, RecordCounts, TableName, TableRecord } from '@/types/model';
import type { Reader } from '@/types/repository';
import { mapValues } from '@/utils/common/mapValues';

async function readTable<Table extends TableName>(
  reader: Reader,
  table: Table,
): Promise<TableRecord<Table>[]> {
  const records: TableRecord<Table>[] = [];
  await reader.exportTable(table, (batch) => records.push(...batch));
  return records;
}

export async function readDataset(reader: Reader): Promise<Dataset> {
  return {
    categories: await readTable(reader, 'categories'),
    problems: await readTable(reader, 'problems'),
    occurrences: await readTable(reader, 'occurrences'),
    solutions: await readTable(reader, 'solutions'),
    presets: await readTable(reader, 'presets'),
    aliases: await readTable(reader, 'aliases'),
    distinctions: await readTable(reader, 'distinctions'),
  };
}

export function countRecords(dataset: Dataset): RecordCounts {
  return mapValues(dataset, (records) => records.length);
}
