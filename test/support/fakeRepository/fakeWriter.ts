import type { Dataset } from '@/types/model';
import type { Writer } from '@/types/repository';
import {
  categorySchema,
  occurrenceSchema,
  parseRecord,
  presetSchema,
  problemSchema,
  solutionSchema,
} from '@/utils/validation/recordSchemas';

const PROBLEM_CHILD_TABLES = ['occurrences', 'solutions', 'presets'] as const;

// Stripping ignores the labels that a query adds to a record, as SQLite's writer does.
const SCHEMAS = {
  categories: categorySchema.strip(),
  problems: problemSchema.strip(),
  occurrences: occurrenceSchema.strip(),
  solutions: solutionSchema.strip(),
  presets: presetSchema.strip(),
};

/** Replaces the arrays of `data` and never mutates them, so a shallow copy is a snapshot. */
export function createFakeWriter(data: Dataset): Writer {
  const tables = data as unknown as Record<keyof Dataset, Record<string, unknown>[]>;

  function parseFields(table: keyof Dataset, record: object): Record<string, unknown> {
    return parseRecord<Record<string, unknown>>(SCHEMAS[table], record);
  }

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
    insertCategories: (records) => insertRecords('categories', records),
    insertProblems: (records) => insertRecords('problems', records),
    insertOccurrences: (records) => insertRecords('occurrences', records),
    insertSolutions: (records) => insertRecords('solutions', records),
    insertPresets: (records) => insertRecords('presets', records),
    updateCategory: (record) => updateRecords('categories', 'id', record.id, record),
    updateProblem: (record) => updateRecords('problems', 'id', record.id, record),
    updateOccurrence: (record) => updateRecords('occurrences', 'id', record.id, record),
    updateSolution: (record) => updateRecords('solutions', 'id', record.id, record),
    updatePreset: (record) => updateRecords('presets', 'id', record.id, record),
    deleteCategory: (id) => deleteRecords('categories', 'id', id),
    deleteOccurrence: (id) => deleteRecords('occurrences', 'id', id),
    deletePreset: (id) => deleteRecords('presets', 'id', id),

    async deleteProblem(id) {
      for (const table of PROBLEM_CHILD_TABLES) await deleteRecords(table, 'problemId', id);
      await deleteRecords('problems', 'id', id);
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
    deleteQuarantinedRows: async () => undefined,
  };
}

export function createEmptyDataset(): Dataset {
  return { categories: [], problems: [], occurrences: [], solutions: [], presets: [] };
}
