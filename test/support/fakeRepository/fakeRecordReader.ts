import type { Dataset, Occurrence } from '@/types/model';
import type { RecordReader } from '@/types/readers/recordReader';
import { compareText, createSearchKey, createTextKey } from '@/utils/common/text';
import { sortByRecency } from '@/utils/problems/ranking';

import {
  compareNewestFirst,
  filterByProblem,
  getById,
  groupOccurrences,
  sortById,
} from './collections';
import { createProblemOption } from './problemOptions';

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

  function createOptions(problems) {
    const groups = groupOccurrences(data.occurrences, ({ problemId }) => problemId);
    return problems.map((problem) =>
      createProblemOption(data, problem, groups.get(problem.id) ?? []),
    );
  }

  return {
    listCategories: async () =>
      sortById(data.categories).sort((left, right) => compareText(left.createdAt, right.createdAt)),
    findProblem: async (id) => data.problems.find((problem) => problem.id === id) ?? null,

    listProblemOptions: async (titleKey) =>
      createOptions(
        sortById(data.problems).filter(
          ({ title }) => titleKey === undefined || createTextKey(title) === titleKey,
        ),
      ),

    listRecentProblems: async (limit) =>
      sortByRecency(createOptions(data.problems.filter(({ status }) => status === 'open'))).slice(
        0,
        limit,
      ),

    countProblemRecords: async (problemId) => ({
      occurrences: filterByProblem(data.occurrences, problemId).length,
      solutions: filterByProblem(data.solutions, problemId).length,
      presets: filterByProblem(data.presets, problemId).length,
    }),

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

    listOccurrenceIds: async () => data.occurrences.map(({ id }) => id),
    listLastInsertedOccurrences: async (limit) => data.occurrences.slice(-limit).reverse(),

    listProblemOccurrences: async (problemId, limit) => listNewestFirst(problemId).slice(0, limit),

    findLatestContext: async (problemId, excludedKeys) =>
      listNewestFirst(problemId).find(
        ({ context }) => context && !excludedKeys.includes(createSearchKey(context)),
      )?.context ?? null,

    listSolutions: async (problemId) =>
      sortById(data.solutions.filter((solution) => solution.problemId === problemId))
        .sort((left, right) => compareText(left.solvedAt, right.solvedAt))
        .reverse(),

    listPresets: async () =>
      sortById(data.presets)
        .sort((left, right) => left.sortOrder - right.sortOrder)
        .map((preset) => ({
          ...preset,
          ...getLabels(preset.problemId),
          problemStatus: getById(data.problems, preset.problemId).status,
        })),

    findAlias: async (titleKey) =>
      data.aliases.find(({ title }) => createTextKey(title) === titleKey) ?? null,

    listAliases: async (problemId) =>
      (problemId ? filterByProblem(data.aliases, problemId) : data.aliases)
        .map((alias) => ({ ...alias, titleKey: createTextKey(alias.title) }))
        .sort((left, right) => compareText(left.titleKey, right.titleKey)),

    listDistinctions: async () => sortById(data.distinctions),

    async exportTable(table, onBatch) {
      if (data[table].length > 0) onBatch(data[table]);
    },
  };
}
