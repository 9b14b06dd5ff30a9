import type { ProblemSummary } from '@/types/aggregates';
import type { ProblemSort } from '@/types/preferences';
import type { MatchedText, ProblemSearchHit } from '@/types/readers/searchReader';
import type { Headline } from '@/utils/comparison/headline';

import { rankProblems } from './ranking';

interface ProblemSource {
  problems: ProblemSummary[];
  headlines: (Headline & { problemId: string })[];
  stillHappeningIds: string[];
}

interface SelectionOptions {
  /** Null when there is no search. */
  matches: ProblemSearchHit[] | null;
  sort: ProblemSort;
  includesSolved: boolean;
}

export interface ProblemListItem {
  id: string;
  problem: ProblemSummary;
  /** Of the current fix. Null for an open problem. */
  headline: Headline | null;
  matchedText: MatchedText | null;
}

export interface ProblemSelection {
  /** In rank order. */
  items: ProblemListItem[];
  /** Solved problems that match the search and are left out only by "Show solved". */
  hiddenSolvedCount: number;
  /** How many of the hidden solved problems are still happening. */
  stillHappeningCount: number;
}

export function selectProblems(
  { problems, headlines, stillHappeningIds }: ProblemSource,
  { matches, sort, includesSolved }: SelectionOptions,
): ProblemSelection {
  const matchedTexts = new Map(matches?.map((match) => [match.problemId, match.matchedText]));
  const headlinesById = new Map(headlines.map((headline) => [headline.problemId, headline]));
  const isVisible = ({ status }: ProblemSummary): boolean => includesSolved || status === 'open';

  const matching = matches ? problems.filter(({ id }) => matchedTexts.has(id)) : problems;
  const hidden = matching.filter((problem) => !isVisible(problem));
  return {
    items: rankProblems(matching.filter(isVisible), sort).map((problem) => ({
      id: problem.id,
      problem,
      headline: headlinesById.get(problem.id) ?? null,
      matchedText: matchedTexts.get(problem.id) ?? null,
    })),
    hiddenSolvedCount: hidden.length,
    stillHappeningCount: hidden.filter(({ id }) => stillHappeningIds.includes(id)).length,
  };
}
