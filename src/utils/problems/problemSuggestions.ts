import { RECENT_PROBLEM_COUNT, SUGGESTION_COUNT } from '@/constants/logging';
import type { ProblemSummary } from '@/types/aggregates';
import { getTitleIndex } from '@/utils/matching/titleIndex';
import { searchTitles } from '@/utils/matching/titleSearch';

interface ProblemSuggestion {
  problem: ProblemSummary;
  matchedWords: string[];
}

/**
 * Returns the problems that resemble `title` or, when it is empty, the first open ones of
 * `problems`. `joinedProblem` is listed even when the title has no words to match, such as "???".
 */
export function suggestProblems(
  problems: ProblemSummary[],
  title: string,
  joinedProblem: ProblemSummary | undefined,
): ProblemSuggestion[] {
  if (title === '') {
    return problems
      .filter((problem) => problem.status === 'open')
      .slice(0, RECENT_PROBLEM_COUNT)
      .map((problem) => ({ problem, matchedWords: [] }));
  }

  const suggestions = searchTitles(getTitleIndex(problems), title, SUGGESTION_COUNT).map(
    ({ item, matchedWords }) => ({ problem: item, matchedWords }),
  );
  if (!joinedProblem || suggestions.some(({ problem }) => problem.id === joinedProblem.id)) {
    return suggestions;
  }
  return [{ problem: joinedProblem, matchedWords: [] }, ...suggestions];
}
