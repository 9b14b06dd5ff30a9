import type { ProblemSummary, TimeRange } from '@/types/aggregates';
import type { Dataset, Occurrence, Problem } from '@/types/model';
import type { AggregateReader } from '@/types/readers/aggregateReader';
import { groupBy } from '@/utils/common/groupBy';
import { mapValues } from '@/utils/common/mapValues';
import { rankProblems } from '@/utils/problems/ranking';

import { filterByProblem, filterByRange, getById, sortById, sumOccurrences } from './collections';
import { createFakeRecordReader } from './fakeRecordReader';
import { createProblemOption } from './problemOptions';

export function createFakeAggregateReader(data: Dataset): AggregateReader {
  function listOccurrences(problemId?: string): Occurrence[] {
    return problemId ? filterByProblem(data.occurrences, problemId) : data.occurrences;
  }

  function getCategoryLabel(categoryId: string) {
    const { name, color } = getById(data.categories, categoryId);
    return { categoryName: name, categoryColor: color };
  }

  function sumByField(range: TimeRange, field: 'problemId' | 'categoryId') {
    const groups = groupBy(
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
      recentCount: occurrences.filter(({ occurredAt }) => occurredAt >= recentSince).length,
    };
  }

  /** Summarizes the problems that `occurrences` belong to, counting those occurrences only. */
  function summarizeOccurrences(occurrences: Occurrence[], recentSince: string): ProblemSummary[] {
    const groups = groupBy(occurrences, ({ problemId }) => problemId);
    return sortById(data.problems.filter(({ id }) => groups.has(id))).map((problem) =>
      summarizeProblem(problem, groups.get(problem.id) ?? [], recentSince),
    );
  }

  return {
    async listProblemSummaries(recentSince) {
      const groups = groupBy(data.occurrences, ({ problemId }) => problemId);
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

    async listCostliestProblems(range, limit) {
      const summaries = summarizeOccurrences(filterByRange(data.occurrences, range), range.end);
      return rankProblems(summaries, 'time')
        .slice(0, limit)
        .map(({ id, title, categoryColor, count, minutes }) => ({
          problemId: id,
          title,
          categoryColor,
          count,
          minutes,
        }));
    },

    async sumCategoryByProblem(id, range, recentSince) {
      const occurrences = filterByRange(data.occurrences, range).filter(
        ({ categoryId }) => categoryId === id,
      );
      return summarizeOccurrences(occurrences, recentSince).map((summary) => ({
        problemId: summary.id,
        count: summary.count,
        minutes: summary.minutes,
        recentCount: summary.recentCount,
        lastOccurredAt: summary.lastOccurredAt!,
      }));
    },

    async findPresetCandidate(since, minCount) {
      const occurrences = data.occurrences.filter(({ occurredAt }) => occurredAt >= since);
      const [candidate] = summarizeOccurrences(occurrences, since)
        .filter(({ status, count }) => status === 'open' && count >= minCount)
        .filter(({ id }) => !data.presets.some(({ problemId }) => problemId === id))
        .sort((first, second) => second.count - first.count || second.minutes - first.minutes);
      return candidate ? { id: candidate.id, title: candidate.title } : null;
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
      const groups = groupBy(data.occurrences, ({ categoryId }) => categoryId);
      return (await createFakeRecordReader(data).listCategories()).map((category) => ({
        ...category,
        problemCount: data.problems.filter(({ categoryId }) => categoryId === category.id).length,
        occurrenceCount: groups.get(category.id)?.length ?? 0,
      }));
    },

    countRecords: async () => mapValues(data, (records) => records.length),
  };
}
