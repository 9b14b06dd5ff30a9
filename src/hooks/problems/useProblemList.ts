import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { usePreferences } from '@/contexts/PreferencesProvider';
import { useCategories } from '@/hooks/categories/useCategories';
import { useRepositoryQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import {
  filterProblemIds,
  loadProblemSummaries,
  type ProblemFilter,
} from '@/services/queries/problemList';
import type { ProblemSummary } from '@/types/aggregates';
import type { Category } from '@/types/model';
import type { TabParamList } from '@/types/navigation';
import { selectProblems, type ProblemSelection } from '@/utils/problems/problemSelection';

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
  const { problemsSort, showSolved } = usePreferences();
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
  const data =
    problems === undefined || matchingIds === undefined
      ? undefined
      : {
          ...selectProblems(problems, matchingIds, problemsSort, includesSolved),
          hasProblems: problems.length > 0,
          isFiltered: matchingIds !== null,
        };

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

function useProblemSummaries(): UseQueryResult<ProblemSummary[]> {
  return useRepositoryQuery({ queryKey: ['problemSummaries'], loadData: loadProblemSummaries });
}

function useFilteredProblemIds(filter: ProblemFilter): UseQueryResult<string[] | null> {
  return useRepositoryQuery({
    queryKey: ['problemIds', filter],
    loadData: (reader) => filterProblemIds(reader, filter),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
