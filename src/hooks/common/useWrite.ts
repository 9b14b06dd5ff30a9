import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { STORAGE_FULL_MESSAGE } from '@/constants/messages';
import { useDataContext } from '@/contexts/DataProvider';
import { useToast } from '@/contexts/ToastProvider';
import { isDiskFullError, RecordNotFoundError } from '@/services/errors';
import type { DataContext } from '@/types/repository';

/** Thrown by a write task to stop without an error toast, when the user cancels one of its prompts. */
export class CancelledError extends Error {
  override readonly name = 'CancelledError';
}

/** Resolves to true when `task` completed, and never rejects. */
export type PerformWrite = (
  task: (context: DataContext) => Promise<unknown>,
  failureTitle?: string,
) => Promise<boolean>;

function describeFailure(error: unknown): string {
  if (isDiskFullError(error)) return STORAGE_FULL_MESSAGE;
  if (error instanceof RecordNotFoundError) return 'This item no longer exists.';
  return 'Nothing was changed. Please try again.';
}

/** Every write goes through this hook, which refreshes the queries or reports the failure. */
export function useWrite(): PerformWrite {
  const context = useDataContext();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  return useCallback(
    async (task, failureTitle = 'Couldn’t save') => {
      try {
        await task(context);
      } catch (error) {
        if (error instanceof CancelledError) return false;
        showToast({ tone: 'error', title: failureTitle, detail: describeFailure(error) });
        return false;
      }
      void queryClient.invalidateQueries();
      return true;
    },
    [context, queryClient, showToast],
  );
}
