import { useEffect } from 'react';

import { REPEAT_TAP_MS } from '../constants/time';
import { createOccurrenceFormQuery } from './formQueries';
import { usePrefetch } from './useRepositoryQuery';

/**
 * Reads the log form's data after each change of `updatedAt`, once a burst of taps is over. With
 * hundreds of problems, that read outlasts a press of the Log button.
 */
export function useLogFormPrefetch(updatedAt: number): void {
  const prefetch = usePrefetch();
  useEffect(() => {
    const timer = setTimeout(() => prefetch(createOccurrenceFormQuery()), REPEAT_TAP_MS);
    return () => clearTimeout(timer);
  }, [prefetch, updatedAt]);
}
