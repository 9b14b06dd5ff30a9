import { TABLE_NAMES } from '@/constants/tables';
import type { Dataset, TableName, TableRecord } from '@/types/model';
import { listReferences } from '@/utils/validation/recordSchemas';

import { throwInvalidRecord, type DefectHandler, type RecordDefect } from './backupFormat';

/**
 * Passes each record that repeats an ID or breaks a reference to `onDefect` and, unless that throws,
 * removes it from `dataset`.
 */
export function validateRelations(
  dataset: Dataset,
  onDefect: DefectHandler = throwInvalidRecord,
): void {
  function rejectRecords<Table extends TableName>(
    table: Table,
    defect: RecordDefect,
    hasDefect: (record: TableRecord<Table>) => boolean,
  ): void {
    const records: TableRecord<Table>[] = dataset[table];
    const validRecords = records.filter((record, index) => {
      if (!hasDefect(record)) return true;
      onDefect(table, index, defect);
      return false;
    });
    Object.assign(dataset, { [table]: validRecords });
  }

  for (const table of TABLE_NAMES) {
    const seenIds = new Set<string>();
    rejectRecords(table, { kind: 'duplicate' }, ({ id }) => {
      const isDuplicate = seenIds.has(id);
      seenIds.add(id);
      return isDuplicate;
    });

    for (const { name, targetTable } of listReferences(table)) {
      const targetIds = new Set(dataset[targetTable].map(({ id }) => id));
      rejectRecords(
        table,
        { kind: 'brokenReference', targetTable },
        (record) => !targetIds.has(record[name as keyof typeof record]),
      );
    }
  }

  const openProblems = dataset.problems.filter(({ status }) => status === 'open');
  const openProblemIds = new Set(openProblems.map(({ id }) => id));
  rejectRecords(
    'solutions',
    { kind: 'activeSolutionOfOpenProblem' },
    ({ problemId, reopenedAt }) => reopenedAt === null && openProblemIds.has(problemId),
  );
}
