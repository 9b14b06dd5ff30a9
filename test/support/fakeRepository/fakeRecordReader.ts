import type { Dataset, Occurrence } from '@/types/model';
import type { RecordReader } from '@/types/repository';
import { compareText, createTextKey } from '@/utils/common/text';

import { compareNewestFirst, getById, sortById } from './collections';

export function createFakeRecordReader(data: Dataset): RecordReader {
  function listNewestFirst(problemId: string): Occurrence[] {
    return data.occurrences
      .filter((occurrence) => occurrence.problemId === problemId)
      .sort(compareNewestFirst);
  }

  function getLabels(problemId: string, categoryId?: string) {
    const problem = getById(data.problems, problemId);
    const category = getById(data.categories, categoryId ?? problem.categoryId);
    return { problemTitle: problem.title, categoryColor: category.color };
  }

  function collectProblemIds(problems: { id: string }[], occurrences: Occurrence[] = []): string[] {
    const ids = [...problems.map(({ id }) => id), ...occurrences.map(({ problemId }) => problemId)];
    return [...new Set(ids)].sort();
  }

  return {
    listCategories: async () =>
      sortById(data.categories).sort((left, right) => compareText(left.createdAt, right.createdAt)),
    findProblem: async (id) => data.problems.find((problem) => problem.id === id) ?? null,
    findOccurrence: async (id) =>
      data.occurrences.find((occurrence) => occurrence.id === id) ?? null,

    listLatestOccurrences: async (limit) =>
      [...data.occurrences]
        .sort(compareNewestFirst)
        .slice(0, limit)
        .map((occurrence) => ({
          ...occurrence,
          ...getLabels(occurrence.problemId, occurrence.categoryId),
        })),

    listProblemOccurrences: async (problemId, limit, cursor) =>
      listNewestFirst(problemId)
        .filter((occurrence) => !cursor || compareNewestFirst(cursor, occurrence) < 0)
        .slice(0, limit),

    findLatestContext: async (problemId, excludedKeys) =>
      listNewestFirst(problemId).find(
        ({ context }) => context && !excludedKeys.includes(createTextKey(context)),
      )?.context ?? null,

    listSolutions: async (problemId) =>
      sortById(data.solutions.filter((solution) => solution.problemId === problemId))
        .sort((left, right) => compareText(left.solvedAt, right.solvedAt))
        .reverse(),

    listPresets: async () =>
      sortById(data.presets)
        .sort((left, right) => left.sortOrder - right.sortOrder)
        .map((preset) => ({ ...preset, ...getLabels(preset.problemId) })),

    listProblemIdsByTitleKey: async (titleKey) =>
      collectProblemIds(data.problems.filter(({ title }) => createTextKey(title) === titleKey)),

    searchProblemIds: async (key) =>
      collectProblemIds(
        data.problems.filter(({ title }) => createTextKey(title).includes(key)),
        data.occurrences.filter(({ context }) => context && createTextKey(context).includes(key)),
      ),

    listProblemIdsInCategory: async (categoryId) =>
      collectProblemIds(
        data.problems.filter((problem) => problem.categoryId === categoryId),
        data.occurrences.filter((occurrence) => occurrence.categoryId === categoryId),
      ),

    async exportTable(table, onBatch) {
      if (data[table].length > 0) onBatch(data[table]);
    },
  };
}
