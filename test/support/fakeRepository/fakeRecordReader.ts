import type { Dataset, Occurrence } from '@/types/model';
import type { RecordReader } from '@/types/readers/recordReader';
import { groupBy } from '@/utils/common/groupBy';
import { compareText, createSearchKey, createTextKey } from '@/utils/common/text';
import { sortByRecency } from '@/utils/problems/ranking';

import { compareNewestFirst, filterByProblem, getById, sortById } from './collections';
import { createFakeSearchReader } from './fakeSearchReader';
import { createProblemOption } from './problemOptions';

export function createFakeRecordReader(data: Dataset): RecordReader {
  function listNewestFirst(problemId: string): Occurrence[] {
    return filterByProblem(data.occurrences, problemId).sort(compareNewestFirst);
  }

  function createOptions(problems) {
    const groups = groupBy(data.occurrences, ({ problemId }) => problemId);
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

    listLatestOccurrences: (limit) =>
      createFakeSearchReader(data).listOccurrencePage({ terms: [] }, limit),

    listOccurrenceIds: async () => data.occurrences.map(({ id }) => id),
    listLastInsertedOccurrences: async (limit) => data.occurrences.slice(-limit).reverse(),

    listProblemOccurrences: async (problemId, limit) => listNewestFirst(problemId).slice(0, limit),

    findLatestContext: async (problemId, excludedKeys) =>
      listNewestFirst(problemId).find(
        ({ context }) => context && !excludedKeys.includes(createSearchKey(context)),
      )?.context ?? null,

    listSolutions: async (problemId) =>
      sortById(filterByProblem(data.solutions, problemId))
        .sort((left, right) => compareText(left.solvedAt, right.solvedAt))
        .reverse(),

    listPresets: async () =>
      sortById(data.presets)
        .sort((left, right) => left.sortOrder - right.sortOrder)
        .map((preset) => {
          const problem = getById(data.problems, preset.problemId);
          const categoryColor = getById(data.categories, problem.categoryId).color;
          return {
            ...preset,
            problemTitle: problem.title,
            problemStatus: problem.status,
            categoryColor,
          };
        }),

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
