import type { Dataset, RecordCounts, TableName, TableRecord } from '@/types/model';
import type { Reader } from '@/types/repository';
import { mapValues } from '@/utils/common/mapValues';

/** A dataset whose occurrences, which are nearly all of its size, have only their IDs. */
export type DatasetOutline = Omit<Dataset, 'occurrences'> & { occurrences: { id: string }[] };

type TableReader = Pick<Reader, 'exportTable'>;

async function readTable<Table extends TableName>(
  reader: TableReader,
  table: Table,
): Promise<TableRecord<Table>[]> {
  const records: TableRecord<Table>[] = [];
  await reader.exportTable(table, (batch) => records.push(...batch));
  return records;
}

async function readOtherTables(reader: TableReader): Promise<Omit<Dataset, 'occurrences'>> {
  return {
    categories: await readTable(reader, 'categories'),
    problems: await readTable(reader, 'problems'),
    solutions: await readTable(reader, 'solutions'),
    presets: await readTable(reader, 'presets'),
    aliases: await readTable(reader, 'aliases'),
    distinctions: await readTable(reader, 'distinctions'),
  };
}

export async function readDataset(reader: TableReader): Promise<Dataset> {
  return {
    ...(await readOtherTables(reader)),
    occurrences: await readTable(reader, 'occurrences'),
  };
}

export async function readDatasetOutline(reader: Reader): Promise<DatasetOutline> {
  const occurrences = (await reader.listOccurrenceIds()).map((id) => ({ id }));
  return { ...(await readOtherTables(reader)), occurrences };
}

export function countRecords(dataset: DatasetOutline): RecordCounts {
  return mapValues(dataset, (records) => records.length);
}
