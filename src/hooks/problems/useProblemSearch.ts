import { SUGGESTION_COUNT } from '@/constants/logging';
import { useFormQuery } from '@/hooks/common/useRepositoryQuery';
import { loadProblemCatalog, type ProblemCatalog } from '@/services/queries/formData';
import type { ProblemOption } from '@/types/aggregates';
import { trimInput } from '@/utils/common/text';
import { findTitleError } from '@/utils/forms/fieldErrors';
import type { ProblemChoice } from '@/utils/forms/templateFields';
import { suggestProblems, type ProblemMatch } from '@/utils/matching/problemMatcher';
import { findProblemByAlias, findProblemByTitle } from '@/utils/problems/joinRules';

export interface ProblemSearch {
  /** Undefined until the user starts to type. */
  catalog: ProblemCatalog | undefined;
  isError: boolean;
  /** Starts reading the catalog ahead of the first keystroke, or again after an error. */
  loadCatalog: () => void;
  /** The stored problem that the choice selects, or that its text joins. */
  problem: ProblemOption | undefined;
  isJoinedByAlias: boolean;
  /** Best first, starting with the problem that the text joins. */
  matches: ProblemMatch<ProblemOption>[];
}

/** Returns the problem that `title` joins without a question: by its title, else by an alias. */
export function findJoinedMatch(
  { problems, aliases }: ProblemCatalog,
  title: string,
): ProblemMatch<ProblemOption> | undefined {
  const titleOwner = findProblemByTitle(problems, title);
  if (titleOwner) return { problem: titleOwner, alias: null };
  const aliasOwner = findProblemByAlias(problems, aliases, title);
  return aliasOwner && { problem: aliasOwner, alias: title };
}

export function useProblemSearch(choice: ProblemChoice): ProblemSearch {
  const title = choice.kind === 'existing' ? '' : trimInput(choice.title);
  const {
    data: catalog,
    isError,
    refetch,
  } = useFormQuery({
    queryKey: ['problemCatalog'],
    loadData: loadProblemCatalog,
    enabled: title !== '',
    structuralSharing: false,
  });
  const canSearch = catalog && !findTitleError(title);
  const joined = canSearch && choice.kind === 'typed' ? findJoinedMatch(catalog, title) : undefined;
  const suggestions = canSearch ? suggestProblems(catalog.index, title) : [];
  const others = suggestions.filter(({ problem }) => problem.id !== joined?.problem.id);

  return {
    catalog,
    isError,
    loadCatalog: () => void (catalog ?? refetch({ cancelRefetch: false })),
    problem: choice.kind === 'existing' ? choice.problem : joined?.problem,
    isJoinedByAlias: Boolean(joined?.alias),
    matches: joined ? [joined, ...others].slice(0, SUGGESTION_COUNT) : others,
  };
}
