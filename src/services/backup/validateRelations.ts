import type { Dataset, TableName, TableRecord } from '@/types/model';

import { BackupError, type RecordDefect } from './backupFormat';

type Rule<Value> = (record: Value) => RecordDefect | null;

function createUniqueIdRule(): Rule<{ id: string }> {
  const seenIds = new Set<string>();
  return ({ id }) => {
    if (seenIds.has(id)) return { kind: 'duplicate' };
    seenIds.add(id);
    return null;
  };
}

function createReferenceRule<Field extends string>(
  dataset: Dataset,
  field: Field,
  targetTable: TableName,
): Rule<Record<Field, string>> {
  const ids = new Set(dataset[targetTable].map((target) => target.id));
  return (record) => (ids.has(record[field]) ? null : { kind: 'brokenReference', targetTable });
}

function validateTable<Table extends TableName>(
  dataset: Dataset,
  table: Table,
  rules: Rule<TableRecord<Table>>[],
): void {
  const records: TableRecord<Table>[] = dataset[table];
  for (const rule of [createUniqueIdRule(), ...rules]) {
    records.forEach((record, index) => {
      const defect = rule(record);
      if (defect) throw new BackupError({ kind: 'invalidRecord', table, index, defect });
    });
  }
}

/** Throws a `BackupError` for a record that repeats an ID or breaks a reference. */
export function validateRelations(dataset: Dataset): void {
  const hasCategory = createReferenceRule(dataset, 'categoryId', 'categories');
  const hasProblem = createReferenceRule(dataset, 'problemId', 'problems');
  const openProblems = dataset.problems.filter((problem) => problem.status === 'open');
  const openProblemIds = new Set(openProblems.map((problem) => problem.id));

  validateTable(dataset, 'categories', []);
  validateTable(dataset, 'problems', [hasCategory]);
  validateTable(dataset, 'occurrences', [hasProblem, hasCategory]);
  validateTable(dataset, 'solutions', [
    hasProblem,
    ({ problemId, reopenedAt }) =>
      reopenedAt === null && openProblemIds.has(problemId)
        ? { kind: 'activeSolutionOfOpenProblem' }
        : null,
  ]);
  validateTable(dataset, 'presets', [hasProblem]);
  validateTable(dataset, 'aliases', [hasProblem]);
  validateTable(dataset, 'distinctions', [
    hasProblem,
    createReferenceRule(dataset, 'otherProblemId', 'problems'),
  ]);
}
