import { useMemo, useState } from 'react';

import { usePreference } from '../contexts/PreferencesProvider';
import type { Category } from '../types/model';
import type { TabParamList } from '../types/navigation';
import { selectProblems, type ProblemSelection } from '../utils/problemSelection';
import { useCategories, useFilteredProblemIds, useProblemSummaries } from './queries';
import type { QueryState } from './useRepositoryQuery';

export interface ProblemListData extends ProblemSelection {
  hasProblems: boolean;
  /** Whether a search or a category restricts the list. */
  isFiltered: boolean;
}

interface ProblemList {
  query: QueryState<ProblemListData>;
  /** The category that the list is filtered by. */
  category: Category | undefined;
  searchText: string;
  setSearchText: (text: string) => void;
}

export function useProblemList(params: TabParamList['Problems']): ProblemList {
  const problemsSort = usePreference('problemsSort');
  const showSolved = usePreference('showSolved');
  // Each tap on an Analytics bar delivers new params, which discards the text typed before it.
  const [search, setSearch] = useState({ params, text: '' });
  const searchText = params?.categoryId && params !== search.params ? '' : search.text;

  const problemsQuery = useProblemSummaries();
  const categoriesQuery = useCategories();
  const category = categoriesQuery.data?.find(({ id }) => id === params?.categoryId);
  const idsQuery = useFilteredProblemIds({ searchText, categoryId: category?.id });
  const queries = [problemsQuery, categoriesQuery, idsQuery];

  const problems = problemsQuery.data;
  // Without problems the search field is hidden, and its text would filter the next ones.
  if (problems?.length === 0 && search.text !== '') setSearch({ params, text: '' });

  const matchingIds = idsQuery.data;
  const includesSolved = showSolved || category !== undefined;
  const data = useMemo(() => {
    if (problems === undefined || matchingIds === undefined) return undefined;
    return {
      ...selectProblems(problems, matchingIds, problemsSort, includesSolved),
      hasProblems: problems.length > 0,
      isFiltered: matchingIds !== null,
    };
  }, [problems, matchingIds, problemsSort, includesSolved]);

  return {
    query: {
      data,
      isError: queries.some((query) => query.isError),
      refetch: () => queries.forEach((query) => query.refetch()),
    },
    category,
    searchText,
    setSearchText: (text) => setSearch({ params, text }),
  };
}
