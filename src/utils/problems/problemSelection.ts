import type { ProblemSummary } from '@/types/aggregates';
import type { ProblemSort } from '@/types/preferences';
import { getTitleIndex } from '@/utils/matching/titleIndex';
import { searchTitles } from '@/utils/matching/titleSearch';

import { rankProblems } from './ranking';

const SIMILAR_TARGET_COUNT = 10;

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

/** Returns `candidates` with those most similar to `title` first, and the rest in their order. */
export function sortBySimilarity(
  candidates: ProblemSummary[],

  title: string,
): ProblemSummary[] {
  const similar = searchTitles(getTitleIndex(candidates), title, SIMILAR_TARGET_COUNT).map(
    (match) => match.item,
  );
  return [...new Set([...similar, ...candidates])];
}
