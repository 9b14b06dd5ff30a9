import { DAY_MS } from '@/constants/time';
import type { Dataset, Solution } from '@/types/model';
import type { FindingReader } from '@/types/readers/findingReader';
import { groupBy } from '@/utils/common/groupBy';
import { compareText, createSearchKey } from '@/utils/common/text';

import { compareNewestFirst, filterByProblem, filterByRange, sumOccurrences } from './collections';

function compareLatestFirst(left: Solution, right: Solution): number {
  return compareText(right.solvedAt, left.solvedAt) || compareText(right.id, left.id);
}

export function createFakeFindingReader(data: Dataset): FindingReader {
  const groupByProblem = () => groupBy(data.occurrences, ({ problemId }) => problemId);

  return {
    async listCurrentSolutions() {
      const groups = groupByProblem();
      const solvedTitles = new Map(
        data.problems
          .filter(({ status }) => status === 'solved')
          .map(({ id, title }) => [id, title]),
      );
      const activeSolutions = data.solutions
        .filter(({ problemId, reopenedAt }) => reopenedAt === null && solvedTitles.has(problemId))
        .sort(compareLatestFirst);
      return activeSolutions
        .filter((solution) => solution === filterByProblem(activeSolutions, solution.problemId)[0])
        .map(({ note: _note, reopenedAt: _reopenedAt, ...solution }) => ({
          ...solution,
          problemTitle: solvedTitles.get(solution.problemId)!,
          firstOccurredAt: (groups.get(solution.problemId) ?? []).reduce<string | null>(
            (first, { occurredAt }) => (first === null || occurredAt < first ? occurredAt : first),
            null,
          ),
        }));
    },

    async sumSolutionWindows(windows) {
      const groups = groupByProblem();
      return windows.map(({ problemId, start, anchor, end }) => {
        const [beforeRange, afterRange] = [
          { start, end: anchor },
          { start: anchor, end },
        ] as const;
        const before = sumOccurrences(filterByRange(groups.get(problemId) ?? [], beforeRange));
        const after = sumOccurrences(filterByRange(groups.get(problemId) ?? [], afterRange));
        // From the newest, so that the benchmark's baseline stops at an early match.
        const hasLoggingStopped =
          after.count === 0 &&
          !data.occurrences.findLast(
            ({ occurredAt }) => occurredAt >= anchor && occurredAt < end,
          ) &&
          filterByRange(data.occurrences, beforeRange).length > before.count;
        return {
          beforeCount: before.count,
          beforeMinutes: before.minutes,
          afterCount: after.count,
          afterMinutes: after.minutes,
          hasLoggingStopped,
        };
      });
    },

    async sumProblemByDay(problemId, range) {
      const groups = groupBy(
        filterByRange(filterByProblem(data.occurrences, problemId), range),
        ({ occurredAt }) => Math.floor((Date.parse(occurredAt) - Date.parse(range.start)) / DAY_MS),
      );
      return [...groups]
        .map(([dayIndex, occurrences]) => ({ dayIndex, ...sumOccurrences(occurrences) }))
        .sort((left, right) => left.dayIndex - right.dayIndex);
    },

    listPatternOccurrences: async (problemId, range) =>
      filterByRange(filterByProblem(data.occurrences, problemId), range)
        .sort(compareNewestFirst)
        .map(({ occurredAt, minutes, severity, context }) => ({
          occurredAt,
          minutes,
          severity,
          context,
          contextKey: createSearchKey(context),
        })),
  };
}
