import type { ProblemSummary } from '@/types/aggregates';
import type { ProblemSort } from '@/types/preferences';
import { compareText, createTextKey } from '@/utils/common/text';

const METRIC_FIELDS = { time: 'minutes', count: 'count', recent: 'recentCount' } as const;

export function getSortMetric(problem: ProblemSummary, sort: ProblemSort): number {
  return problem[METRIC_FIELDS[sort]];
}

/** Latest occurrence first, then by title key. A problem with no occurrence sorts last. */
function compareByRecency(left: ProblemSummary, right: ProblemSummary): number {
  return (
    compareText(right.lastOccurredAt ?? '', left.lastOccurredAt ?? '') ||
    compareText(left.titleKey, right.titleKey)
  );
}

export function sortByRecency(problems: ProblemSummary[]): ProblemSummary[] {
  return [...problems].sort(compareByRecency);
}

export function rankProblems(problems: ProblemSummary[], sort: ProblemSort): ProblemSummary[] {
  return [...problems].sort(
    (left, right) =>
      getSortMetric(right, sort) - getSortMetric(left, sort) || compareByRecency(left, right),
  );
}

type JoinCandidate = Pick<ProblemSummary, 'titleKey' | 'status' | 'lastSolvedAt'>;

/** Returns the problem that a typed title joins: the open one, else the one solved last. */
export function findProblemByTitle<Candidate extends JoinCandidate>(
  problems: Candidate[],
  title: string,
): Candidate | undefined {
  const titleKey = createTextKey(title);
  const matches = problems
    .filter((problem) => problem.titleKey === titleKey)
    .sort((left, right) => compareText(right.lastSolvedAt ?? '', left.lastSolvedAt ?? ''));
  return matches.find((problem) => problem.status === 'open') ?? matches[0];
}
