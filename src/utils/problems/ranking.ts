import type { ProblemOption, ProblemSummary } from '@/types/aggregates';
import type { ProblemSort } from '@/types/preferences';
import { compareText } from '@/utils/common/text';

const METRIC_FIELDS = { time: 'minutes', count: 'count', recent: 'recentCount' } as const;

export function getSortMetric(problem: ProblemSummary, sort: ProblemSort): number {
  return problem[METRIC_FIELDS[sort]];
}

/** Latest occurrence first, then by title key. A problem with no occurrence sorts last. */
function compareByRecency(left: ProblemOption, right: ProblemOption): number {
  return (
    compareText(right.lastOccurredAt ?? '', left.lastOccurredAt ?? '') ||
    compareText(left.titleKey, right.titleKey)
  );
}

export function sortByRecency<Item extends ProblemOption>(problems: Item[]): Item[] {
  return [...problems].sort(compareByRecency);
}

export function rankProblems(problems: ProblemSummary[], sort: ProblemSort): ProblemSummary[] {
  return [...problems].sort(
    (left, right) =>
      getSortMetric(right, sort) - getSortMetric(left, sort) || compareByRecency(left, right),
  );
}
