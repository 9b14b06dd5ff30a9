import { useQueryClient } from '@tanstack/react-query';

import { STORAGE_FULL_MESSAGE } from '@/constants/messages';
import { useDataContext } from '@/contexts/DataProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { useToast, type Toast } from '@/contexts/ToastProvider';
import { isDiskFullError, RecordNotFoundError } from '@/services/errors';
import { reportHandledError } from '@/services/reportHandledError';
import type { DataContext, Repository } from '@/types/repository';

import { refreshQueries } from './useRepositoryQuery';

/** Thrown by a write task to stop without an error toast, when the user cancels one of its prompts. */
export class CancelledError extends Error {
  override readonly name = 'CancelledError';
}

export interface WriteRequest<Result> {
  /** Runs one use case, after any prompts that it needs. */
  write: (context: DataContext) => Promise<Result>;
  /** Returns the toast that confirms the change. */
  describeResult: (result: Result) => Pick<Toast, 'title' | 'detail'>;
  onSuccess?: (result: Result) => void;
  onUndo?: () => void;
  failureTitle?: string;
  /** For a control that stays where it is, and on which a second tap writes again. */
  isRepeatable?: boolean;
  /** For a change to the whole database, which has no Undo and shows its own progress. */
  isBulk?: boolean;
}

/** Resolves to whether the change was saved. A failure has been shown as a toast by then. */
export type PerformWrite = <Result>(request: WriteRequest<Result>) => Promise<boolean>;

function describeFailure(error: unknown): string {
  if (isDiskFullError(error)) return STORAGE_FULL_MESSAGE;
  if (error instanceof RecordNotFoundError) return 'This item no longer exists.';
  return 'Nothing was changed. Please try again.';
}

/** Every write goes through this hook: it refreshes the queries, offers Undo and reports failure. */
export function useWrite(): PerformWrite {
  const context = useDataContext();
  const queryClient = useQueryClient();
  const { playTapHaptic } = useServices();
  const { showToast, showProgressWhile } = useToast();
  const startTapGuard = useStartTapGuard();
  const { repository } = context;

  function showFailure(error: unknown, title: string, action?: Toast['action']): void {
    reportHandledError('write', error);
    showToast({ tone: 'error', title, detail: describeFailure(error), action });
  }

  function createUndoAction(
    undoId: string,
    changeTitle: string,
    onUndo?: () => void,
  ): Toast['action'] {
    function handleResult(isUndone: boolean): void {
      // False after a second tap or a later write, whose own toast is showing.
      if (!isUndone) return;
      playTapHaptic();
      showToast({ title: 'Undone', detail: changeTitle });
      refreshQueries(queryClient);
      onUndo?.();
    }
    function undoWrite(): void {
      showProgressWhile(repository.undo(undoId)).then(handleResult, (error) =>
        showFailure(error, 'Couldn’t undo', { label: 'Try again', onPress: undoWrite }),
      );
    }
    return { label: 'Undo', onPress: undoWrite };
  }

  function createUndoableContext(undoId: string): DataContext {
    const write: Repository['write'] = (...parameters) =>
      showProgressWhile(repository.write(...parameters));
    return { ...context, undoId, repository: { ...repository, write } };
  }

  return (request) => {
    const { write, describeResult, onSuccess, onUndo, failureTitle, isRepeatable, isBulk } =
      request;
    const undoId = context.createId();
    return write(isBulk ? context : createUndoableContext(undoId)).then(
      (result) => {
        const toast = describeResult(result);
        if (!isRepeatable) startTapGuard();
        showToast({
          ...toast,
          action: isBulk ? undefined : createUndoAction(undoId, toast.title, onUndo),
        });
        // After a bulk change, cached results would show deleted data until they are refetched.
        if (isBulk) void queryClient.resetQueries();
        else refreshQueries(queryClient);
        onSuccess?.(result);
        return true;
      },
      (error) => {
        if (!(error instanceof CancelledError)) showFailure(error, failureTitle ?? 'Couldn’t save');
        return false;
      },
    );
  };
}
