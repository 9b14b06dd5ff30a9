import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useDataContext } from '../contexts/DataProvider';
import type { DataContext, Reader } from '../types/repository';
import { useFocusedRefetch } from './useFocusedRefetch';

/** The part of a query's result that decides between its loading, error and data states. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export interface RepositoryQuery<Data> extends Pick<
  UseQueryOptions<Data>,
  'placeholderData' | 'gcTime'
> {
  queryKey: QueryKey;
  loadData: (reader: Reader, now: Date) => Promise<Data>;
}

function createQueryOptions<Data>(
  { loadData, ...options }: RepositoryQuery<Data>,
  { repository, getNow }: DataContext,
): UseQueryOptions<Data> {
  return {
    ...options,
    queryFn: ({ signal }) =>
      repository.read((reader) => {
        // A burst of taps or keystrokes supersedes reads while they are still queued.
        if (signal.aborted) throw new Error('query was cancelled before its read started');
        return loadData(reader, getNow());
      }),
  };
}

/** Refetches after any write while its screen has focus, and otherwise when it regains focus. */
export function useRepositoryQuery<Data>(query: RepositoryQuery<Data>): UseQueryResult<Data> {
  return useQuery({ ...createQueryOptions(query, useDataContext()), enabled: useFocusedRefetch() });
}

/** For a form: keeps the first result that no write has outdated, so it never changes under the user. */
export function useSnapshotQuery<Data>(query: RepositoryQuery<Data>): QueryState<Data> {
  const [snapshot, setSnapshot] = useState<Data>();
  const isPending = snapshot === undefined;
  const { data, isStale, isError, refetch } = useQuery({
    ...createQueryOptions(query, useDataContext()),
    subscribed: isPending,
  });
  if (isPending && data !== undefined && !isStale) setSnapshot(data);
  return { data: snapshot, isError: isPending && isError, refetch };
}

/** Returns a function for `onPressIn`: a read started then is usually done when the finger lifts. */
export function usePrefetch(): <Data>(query: RepositoryQuery<Data>) => void {
  const context = useDataContext();
  const queryClient = useQueryClient();
  return useCallback(
    (query) => void queryClient.prefetchQuery(createQueryOptions(query, context)),
    [context, queryClient],
  );
}
