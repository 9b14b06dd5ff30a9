import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type QueryState } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { STALE_TIME_MS } from '../contexts/DataProvider';

type IsEnabled = (query: { state: Pick<QueryState, 'data'> }) => boolean;

/**
 * Returns the `enabled` option of a query that loads once wherever it is, and afterwards refetches
 * only while its screen has focus. Unlike `useIsFocused`, it re-renders nothing on navigation.
 */
export function useFocusedRefetch(): IsEnabled {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        void queryClient.refetchQueries(
          { type: 'active', predicate: (query) => query.isStaleByTime(STALE_TIME_MS) },
          { cancelRefetch: false },
        );
      }),
    [navigation, queryClient],
  );

  return useCallback(
    ({ state }) => state.data === undefined || navigation.isFocused(),
    [navigation],
  );
}
