import type { ProblemSummary } from '@/types/aggregates';
import type { ProblemSort } from '@/types/preferences';

import { rankProblems } from './ranking';

export interface ProblemSelection {
  rankedProblems: ProblemSummary[];
  /** Solved problems that pass the filter and are left out only by "Show solved". */
  hiddenSolvedCount: number;
}

/** `matchingIds` is null when no search or category filter applies. */
export function selectProblems(
  problems: ProblemSummary[],
  matchingIds: string[] | null,
  sort: ProblemSort,
  showSolved: boolean,
): ProblemSelection {
  const idSet = matchingIds && new Set(matchingIds);
  const matching = idSet ? problems.filter((problem) => idSet.has(problem.id)) : problems;
  const visible = showSolved ? matching : matching.filter((problem) => problem.status === 'open');
  return {
    rankedProblems: rankProblems(visible, sort),
    hiddenSolvedCount: matching.length - visible.length,
  };
}
