import type { Dataset } from '@/types/model';
import type { Writer } from '@/types/repository';
import { createEmptyDataset } from '@/utils/common/emptyDataset';
import { assertValidField } from '@/utils/validation/parseInput';
import { listFields } from '@/utils/validation/recordSchemas';

const PROBLEM_CHILD_TABLES = ['occurrences', 'solutions', 'presets', 'aliases'] as const;

/** Leaves out the labels that a query adds to a record, as SQLite's writer does. */
function parseFields(table: keyof Dataset, record: object): Record<string, unknown> {
  const entries = listFields(table).map((field) => {
    const value = (record as Record<string, unknown>)[field.name];
    assertValidField(field, value);
    return [field.name, value];
  });
  return Object.fromEntries(entries);
}

/** Replaces the arrays of `data` and never mutates them, so a shallow copy is a snapshot. */
export function createFakeWriter(data: Dataset): Writer {
  const tables = data as unknown as Record<keyof Dataset, Record<string, unknown>[]>;

  async function insertRecords(table: keyof Dataset, records: object[]): Promise<void> {
    tables[table] = [...tables[table], ...records.map((record) => parseFields(table, record))];
  }

  async function updateRecords(
    table: keyof Dataset,
    field: string,
    value: string,
    changes: object,
  ): Promise<void> {
    tables[table] = tables[table].map((record) =>
      record[field] === value ? parseFields(table, { ...record, ...changes }) : record,
    );
  }

  async function deleteRecords(table: keyof Dataset, field: string, value: string): Promise<void> {
    tables[table] = tables[table].filter((record) => record[field] !== value);
  }

  return {
    insertRecords,
    updateRecord: (table, record) => updateRecords(table, 'id', record.id, record),

    async deleteRecord(table, id) {
      await deleteRecords(table, 'id', id);
      if (table !== 'problems') return;
      for (const child of PROBLEM_CHILD_TABLES) await deleteRecords(child, 'problemId', id);
      await deleteRecords('distinctions', 'problemId', id);
      await deleteRecords('distinctions', 'otherProblemId', id);
    },
    async reassignProblem(sourceId, problemId) {
      for (const table of PROBLEM_CHILD_TABLES)
        await updateRecords(table, 'problemId', sourceId, { problemId });
    },
    async reassignCategory(sourceId, categoryId) {
      await updateRecords('problems', 'categoryId', sourceId, { categoryId });
      await updateRecords('occurrences', 'categoryId', sourceId, { categoryId });
    },
    setOccurrenceCategories: (problemId, categoryId) =>
      updateRecords('occurrences', 'problemId', problemId, { categoryId }),

    runBulkChange: (task) => task(),
    async deleteDataset() {
      Object.assign(data, createEmptyDataset());
    },
  };
}
