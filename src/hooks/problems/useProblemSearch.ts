import { SUGGESTION_COUNT } from '@/constants/logging';
import { useFormQuery } from '@/hooks/common/useRepositoryQuery';
import { loadProblemCatalog } from '@/services/queries/formData';
import type { ProblemOption } from '@/types/aggregates';
import { trimInput } from '@/utils/common/text';
import { findTitleError } from '@/utils/forms/fieldErrors';
import type { ProblemChoice } from '@/utils/forms/templateFields';
import { suggestProblems, type ProblemMatch } from '@/utils/matching/problemMatcher';
import { findJoinedMatch, type ProblemCatalog } from '@/utils/problems/typedTitle';

export interface ProblemSearch {
  /** Undefined until the user starts to type. */
  catalog: ProblemCatalog | undefined;
  isLoading: boolean;
  isError: boolean;
  /** Starts reading the catalog ahead of the first keystroke, or again after an error. */
  loadCatalog: () => void;
  /** The stored problem that the choice selects, or that its text joins. */
  problem: ProblemOption | undefined;
  isJoinedByAlias: boolean;
  /** Best first, starting with the problem that the text joins. */
  matches: ProblemMatch<ProblemOption>[];
}

function searchCatalog(
  catalog: ProblemCatalog | undefined,
  choice: ProblemChoice,
): Pick<ProblemSearch, 'problem' | 'isJoinedByAlias' | 'matches'> {
  const noMatches = { problem: undefined, isJoinedByAlias: false, matches: [] };
  if (choice.kind === 'existing') return { ...noMatches, problem: choice.problem };
  const title = trimInput(choice.title);
  if (!catalog || findTitleError(title)) return noMatches;

  const suggestions = suggestProblems(catalog.index, title);
  const joined = choice.kind === 'typed' && findJoinedMatch(catalog, title);
  if (!joined) return { ...noMatches, matches: suggestions };
  const others = suggestions.filter(({ problem }) => problem.id !== joined.problem.id);
  return {
    problem: joined.problem,
    isJoinedByAlias: joined.alias !== null,
    matches: [joined, ...others].slice(0, SUGGESTION_COUNT),
  };
}

export function useProblemSearch(choice: ProblemChoice): ProblemSearch {
  const {
    data: catalog,
    isLoading,
    isError,
    refetch,
  } = useFormQuery({
    queryKey: ['problemCatalog'],
    loadData: loadProblemCatalog,
    enabled: choice.kind !== 'existing' && choice.title !== '',
    structuralSharing: false,
  });
  return {
    catalog,
    isLoading,
    isError,
    loadCatalog: () => void (catalog ?? refetch({ cancelRefetch: false })),
    ...searchCatalog(catalog, choice),
  };
}
