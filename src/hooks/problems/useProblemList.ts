import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { usePreferences } from '@/contexts/PreferencesProvider';
import { useRepositoryQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { loadProblemList, type ProblemList } from '@/services/queries/problemList';
import { searchProblems } from '@/services/queries/search';
import type { TabParamList } from '@/types/navigation';
import type { ProblemSearchHit } from '@/types/readers/searchReader';
import { selectProblems, type ProblemSelection } from '@/utils/problems/problemSelection';

export interface ProblemListData
  extends ProblemSelection, Pick<ProblemList, 'filter' | 'hasProblems'> {
  isSearching: boolean;
}

interface ProblemListState {
  query: QueryState<ProblemListData>;
  searchText: string;
  setSearchText: (text: string) => void;
}

function useListQuery(params: TabParamList['Problems']): UseQueryResult<ProblemList> {
  const { categoryId, period = 'all' } = params ?? {};
  const bar = categoryId ? { categoryId, period } : undefined;
  return useRepositoryQuery({
    queryKey: ['problemList', bar],
    loadData: (reader, now) => loadProblemList(reader, now, bar),
    isEmpty: ({ hasProblems }) => !hasProblems,
    placeholderData: keepPreviousData,
  });
}

function useSearchQuery(searchText: string): UseQueryResult<ProblemSearchHit[] | null> {
  return useRepositoryQuery({
    queryKey: ['problemMatches', searchText],
    loadData: (reader) => searchProblems(reader, searchText),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useProblemList(params: TabParamList['Problems']): ProblemListState {
  const { problemsSort: sort, showSolved } = usePreferences();
  // Each tap on an Analytics bar delivers new params, which discards the text typed before it.
  const [search, setSearch] = useState({ params, text: '' });
  const searchText = params?.categoryId && params !== search.params ? '' : search.text;

  const listQuery = useListQuery(params);
  const searchQuery = useSearchQuery(searchText);
  const list = listQuery.data;
  const matches = searchQuery.data;

  // Without problems the search field is hidden, and its text would filter the next ones.
  if (list?.hasProblems === false && search.text !== '') setSearch({ params, text: '' });

  const data =
    list === undefined || matches === undefined
      ? undefined
      : {
          ...selectProblems(list, { matches, sort, includesSolved: showSolved || !!list.filter }),
          filter: list.filter,
          hasProblems: list.hasProblems,
          isSearching: matches !== null,
        };

  return {
    query: {
      data,
      isError: listQuery.isError || searchQuery.isError,
      refetch: () => Promise.all([listQuery.refetch(), searchQuery.refetch()]),
    },
    searchText,
    setSearchText: (text) => setSearch({ params, text }),
  };
}
