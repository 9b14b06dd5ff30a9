import type { ProblemSummary, TimeRange } from '@/types/aggregates';
import type { Dataset, Occurrence, Problem } from '@/types/model';
import type { AggregateReader } from '@/types/readers/aggregateReader';
import { mapValues } from '@/utils/common/mapValues';

import { filterByRange, getById, groupOccurrences, sortById, sumOccurrences } from './collections';
import { createFakeRecordReader } from './fakeRecordReader';
import { createProblemOption } from './problemOptions';

export function createFakeAggregateReader(data: Dataset): AggregateReader {
  function listOccurrences(problemId?: string): Occurrence[] {
    return problemId
      ? data.occurrences.filter((occurrence) => occurrence.problemId === problemId)
      : data.occurrences;
  }

  function getCategoryLabel(categoryId: string) {
    const { name, color } = getById(data.categories, categoryId);
    return { categoryName: name, categoryColor: color };
  }

  function sumByField(range: TimeRange, field: 'problemId' | 'categoryId') {
    const groups = groupOccurrences(
      filterByRange(data.occurrences, range),
      (occurrence) => occurrence[field],
    );
    return sortById(
      [...groups].map(([id, occurrences]) => ({ id, totals: sumOccurrences(occurrences) })),
    );
  }

  function summarizeProblem(
    problem: Problem,
    occurrences: Occurrence[],
    recentSince: string,
  ): ProblemSummary {
    return {
      ...problem,
      ...createProblemOption(data, problem, occurrences),
      ...getCategoryLabel(problem.categoryId),
      ...sumOccurrences(occurrences),
      recentCount: occurrences.filter(({ occurredAt }) => occurredAt >= recentSince).length,
    };
  }

  return {
    async listProblemSummaries(recentSince) {
      const groups = groupOccurrences(data.occurrences, ({ problemId }) => problemId);
      return sortById(data.problems).map((problem) =>
        summarizeProblem(problem, groups.get(problem.id) ?? [], recentSince),
      );
    },

    async findProblemSummary(id, recentSince) {
      const problem = data.problems.find((candidate) => candidate.id === id);
      return problem ? summarizeProblem(problem, listOccurrences(id), recentSince) : null;
    },

    sumProblem: async (problemId, since = '') =>
      sumOccurrences(listOccurrences(problemId).filter(({ occurredAt }) => occurredAt >= since)),

    async sumByRange(ranges) {
      const span = { start: ranges[0]?.start ?? '', end: ranges.at(-1)?.end ?? '' };
      const occurrences = filterByRange(data.occurrences, span);
      return ranges.map((range) => sumOccurrences(filterByRange(occurrences, range)));
    },

    sumByProblem: async (range) =>
      sumByField(range, 'problemId').map(({ id, totals }) => ({ problemId: id, ...totals })),

    sumByCategory: async (range) =>
      sumByField(range, 'categoryId').map(({ id, totals }) => ({
        categoryId: id,
        ...getCategoryLabel(id),
        ...totals,
      })),

    async listProblemIdsInCategory(id) {
      const records = [...data.problems, ...data.occurrences].filter(
        ({ categoryId }) => categoryId === id,
      );
      return [...new Set(records.map((record) => record.problemId ?? record.id))].sort();
    },

    async findOccurrenceBounds(problemId) {
      const times = listOccurrences(problemId).map(({ occurredAt }) => occurredAt);
      if (times.length === 0) return null;
      return {
        first: times.reduce((min, time) => (time < min ? time : min)),
        last: times.reduce((max, time) => (time > max ? time : max)),
      };
    },

    async listCategoryUsage() {
      const groups = groupOccurrences(data.occurrences, ({ categoryId }) => categoryId);
      return (await createFakeRecordReader(data).listCategories()).map((category) => ({
        ...category,
        problemCount: data.problems.filter(({ categoryId }) => categoryId === category.id).length,
        occurrenceCount: groups.get(category.id)?.length ?? 0,
      }));
    },

    countRecords: async () => mapValues(data, (records) => records.length),
  };
}
