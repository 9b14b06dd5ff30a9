import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import { useDataContext } from '../contexts/DataProvider';
import type { Reader } from '../types/repository';
import { useFocusedRefetch } from './useFocusedRefetch';

/** The part of a query's result that decides between its loading, error and data states. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

type LoadData<Data> = (reader: Reader, now: Date) => Promise<Data>;
type QueryOptions<Data> = Pick<UseQueryOptions<Data>, 'placeholderData' | 'staleTime' | 'gcTime'>;

/** Refetches after any write while its screen has focus, and otherwise when it regains focus. */
export function useRepositoryQuery<Data>(
  queryKey: QueryKey,
  loadData: LoadData<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  const { repository, getNow } = useDataContext();
  return useQuery({
    queryKey,
    queryFn: () => repository.read((reader) => loadData(reader, getNow())),
    enabled: useFocusedRefetch(),
    ...options,
  });
}

/** Reads once per mount, for a form: its data is never cached and never changes under the user. */
export function useSnapshotQuery<Data>(loadData: LoadData<Data>): UseQueryResult<Data> {
  return useRepositoryQuery(['snapshot', useId()], loadData, { staleTime: 'static', gcTime: 0 });
}
