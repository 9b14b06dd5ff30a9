import type { Dataset, TableName, TableRecord } from '@/types/model';
import { createTextKey } from '@/utils/common/text';
import { createPairKey } from '@/utils/problems/distinctions';

import { BackupError, type RecordDefect } from './backupFormat';

type Rule<Value> = (record: Value) => RecordDefect | null;

function createUniqueRule<Value>(getKey: (record: Value) => string | null): Rule<Value> {
  const seenKeys = new Set<string>();
  return (record) => {
    const key = getKey(record);
    if (key === null) return null;
    if (seenKeys.has(key)) return { kind: 'duplicate' };
    seenKeys.add(key);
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
  for (const rule of [createUniqueRule<TableRecord<Table>>((record) => record.id), ...rules]) {
    records.forEach((record, index) => {
      const defect = rule(record);
      if (defect) throw new BackupError({ kind: 'invalidRecord', table, index, defect });
    });
  }
}

/** Throws a `BackupError` for a record that breaks a reference or a uniqueness rule. */
export function validateRelations(dataset: Dataset): void {
  const hasCategory = createReferenceRule(dataset, 'categoryId', 'categories');
  const hasProblem = createReferenceRule(dataset, 'problemId', 'problems');
  const openProblems = dataset.problems.filter((problem) => problem.status === 'open');
  const openProblemIds = new Set(openProblems.map((problem) => problem.id));

  validateTable(dataset, 'categories', [createUniqueRule(({ name }) => createTextKey(name))]);
  validateTable(dataset, 'problems', [
    hasCategory,
    createUniqueRule(({ title, status }) => (status === 'open' ? createTextKey(title) : null)),
  ]);
  validateTable(dataset, 'occurrences', [hasProblem, hasCategory]);
  validateTable(dataset, 'solutions', [
    hasProblem,
    ({ problemId, reopenedAt }) =>
      reopenedAt === null && openProblemIds.has(problemId)
        ? { kind: 'activeSolutionOfOpenProblem' }
        : null,
  ]);
  validateTable(dataset, 'presets', [hasProblem]);
  validateTable(dataset, 'aliases', [
    hasProblem,
    createUniqueRule(({ title }) => createTextKey(title)),
  ]);
  validateTable(dataset, 'distinctions', [
    hasProblem,
    createReferenceRule(dataset, 'otherProblemId', 'problems'),
    createUniqueRule(createPairKey),
    ({ problemId, otherProblemId }) =>
      problemId === otherProblemId ? { kind: 'duplicate' } : null,
  ]);
}
