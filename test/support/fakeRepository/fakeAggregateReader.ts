import { DAY_MS } from '@/constants/time';
import type { ProblemSummary, TimeRange } from '@/types/aggregates';
import type { Dataset, Occurrence, Problem } from '@/types/model';
import type { AggregateReader } from '@/types/repository';
import { createTextKey } from '@/utils/common/text';

import {
  compareNewestFirst,
  getById,
  groupOccurrences,
  sortById,
  sumOccurrences,
} from './collections';
import { createFakeRecordReader } from './fakeRecordReader';

function filterByRange(occurrences: Occurrence[], { start, end }: TimeRange): Occurrence[] {
  return occurrences.filter(({ occurredAt }) => occurredAt >= start && occurredAt < end);
}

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
    const [latest] = occurrences.sort(compareNewestFirst);
    const solutions = data.solutions.filter(({ problemId }) => problemId === problem.id);
    return {
      ...problem,
      ...getCategoryLabel(problem.categoryId),
      ...sumOccurrences(occurrences),
      titleKey: createTextKey(problem.title),
      recentCount: occurrences.filter(({ occurredAt }) => occurredAt >= recentSince).length,
      lastOccurredAt: latest?.occurredAt ?? null,
      lastMinutes: latest?.minutes ?? null,
      lastSeverity: latest?.severity ?? null,
      lastSolvedAt:
        solutions
          .map(({ solvedAt }) => solvedAt)
          .sort()
          .at(-1) ?? null,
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

    async sumProblemByDay(problemId, range) {
      const groups = groupOccurrences(
        filterByRange(listOccurrences(problemId), range),
        ({ occurredAt }) => Math.floor((Date.parse(occurredAt) - Date.parse(range.start)) / DAY_MS),
      );
      return [...groups]
        .map(([dayIndex, occurrences]) => ({ dayIndex, ...sumOccurrences(occurrences) }))
        .sort((left, right) => left.dayIndex - right.dayIndex);
    },

    sumByProblem: async (range) =>
      sumByField(range, 'problemId').map(({ id, totals }) => ({ problemId: id, ...totals })),

    sumByCategory: async (range) =>
      sumByField(range, 'categoryId').map(({ id, totals }) => ({
        categoryId: id,
        ...getCategoryLabel(id),
        ...totals,
      })),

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

    countRecords: async () => ({
      categories: data.categories.length,
      problems: data.problems.length,
      occurrences: data.occurrences.length,
      solutions: data.solutions.length,
      presets: data.presets.length,
    }),

    // Every write is validated and nothing else can reach the arrays.
    countQuarantinedRows: async () => 0,
  };
}
