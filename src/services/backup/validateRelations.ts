import type { Dataset, TableRecord } from '@/types/model';
import { createTextKey } from '@/utils/common/text';
import { createPairKey } from '@/utils/problems/distinctions';
import { formatReceivedValue } from '@/utils/validation/recordSchemas';

import { BackupError } from './backupFormat';

/** Returns the reason why a record is invalid, or null. */
type Rule<Value> = (record: Value) => string | null;

function createUniqueRule<Value>(
  field: keyof Value & string,
  getKey: (record: Value) => string | null,
): Rule<Value> {
  const seenKeys = new Set<string>();
  return (record) => {
    const key = getKey(record);
    if (key === null) return null;
    if (seenKeys.has(key)) return `${field} ${formatReceivedValue(record[field])} is used twice`;
    seenKeys.add(key);
    return null;
  };
}

function createReferenceRule<Field extends string>(
  field: Field,
  targets: { id: string }[],
): Rule<Record<Field, string>> {
  const ids = new Set(targets.map((target) => target.id));
  return (record) =>
    ids.has(record[field])
      ? null
      : `${field} ${formatReceivedValue(record[field])} is not in the file`;
}

function validateTable<Table extends keyof Dataset>(
  dataset: Dataset,
  table: Table,
  rules: Rule<TableRecord<Table>>[],
): void {
  const records: TableRecord<Table>[] = dataset[table];
  const allRules = [createUniqueRule<TableRecord<Table>>('id', (record) => record.id), ...rules];
  records.forEach((record, index) => {
    for (const rule of allRules) {
      const reason = rule(record);
      if (reason) throw new BackupError({ kind: 'invalidRecord', table, index, reason });
    }
  });
}

/** Throws a `BackupError` for the first record that breaks a reference or a uniqueness rule. */
export function validateRelations(dataset: Dataset): void {
  const hasCategory = createReferenceRule('categoryId', dataset.categories);
  const hasProblem = createReferenceRule('problemId', dataset.problems);
  const openProblems = dataset.problems.filter((problem) => problem.status === 'open');
  const openProblemIds = new Set(openProblems.map((problem) => problem.id));

  validateTable(dataset, 'categories', [
    createUniqueRule('name', ({ name }) => createTextKey(name)),
  ]);
  validateTable(dataset, 'problems', [
    hasCategory,
    createUniqueRule('title', ({ title, status }) =>
      status === 'open' ? createTextKey(title) : null,
    ),
  ]);
  validateTable(dataset, 'occurrences', [hasProblem, hasCategory]);
  validateTable(dataset, 'solutions', [
    hasProblem,
    ({ problemId, reopenedAt }) =>
      reopenedAt === null && openProblemIds.has(problemId)
        ? 'reopenedAt must be set when its problem is open'
        : null,
  ]);
  validateTable(dataset, 'presets', [hasProblem]);
  validateTable(dataset, 'aliases', [
    hasProblem,
    createUniqueRule('title', ({ title }) => createTextKey(title)),
  ]);
  validateTable(dataset, 'distinctions', [
    hasProblem,
    createReferenceRule('otherProblemId', dataset.problems),
    createUniqueRule('otherProblemId', createPairKey),
    ({ problemId, otherProblemId }) =>
      problemId === otherProblemId ? 'otherProblemId must differ from problemId' : null,
  ]);
}
