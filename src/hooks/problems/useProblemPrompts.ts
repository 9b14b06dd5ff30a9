import { useMemo } from 'react';

import { useOverlays, type OverlayActions } from '@/contexts/OverlayContext';
import { CancelledError } from '@/hooks/common/useWrite';
import { ProblemSolvedError, TitleConflictError } from '@/services/errors';
import type { SolvedAction } from '@/services/occurrences';
import { mergeProblems } from '@/services/problems';
import type { Problem } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { abbreviateText } from '@/utils/common/text';
import { formatDate } from '@/utils/format/formatDate';

type ShowDialog = OverlayActions['showDialog'];

/** Both functions reject with `CancelledError` when the user cancels, with nothing written. */
interface ProblemPrompts {
  /** Repeats `write` with the user's answer when it targets a solved problem. */
  writeWithReopenPrompt: <Result>(
    write: (solvedAction?: SolvedAction) => Promise<Result>,
  ) => Promise<Result>;
  /** Offers a merge when `write` causes a title conflict. Resolves to the merge target, if any. */
  writeWithMergeOffer: (
    context: DataContext,
    write: () => Promise<void>,
  ) => Promise<Problem | null>;
}

async function askToReopen(
  showDialog: ShowDialog,
  { problem, solution }: ProblemSolvedError,
): Promise<SolvedAction> {
  const action = await showDialog({
    title: 'This problem is marked solved. Reopen it?',
    message: solution
      ? `${abbreviateText(problem.title)} was solved on ${formatDate(solution.solvedAt, new Date())} with “${abbreviateText(solution.intervention)}”.`
      : problem.title,
    choices: [
      { value: 'reopen', label: 'Reopen and log', variant: 'primary' },
      { value: 'keepSolved', label: 'Log only', variant: 'secondary' },
    ],
  });
  if (!action) throw new CancelledError();
  return action;
}

/** Rethrows `error` unless it is a title conflict that the user agrees to resolve by merging. */
async function confirmMerge(showDialog: ShowDialog, error: unknown): Promise<TitleConflictError> {
  if (!(error instanceof TitleConflictError)) throw error;
  const isConfirmed = await showDialog({
    title: `“${abbreviateText(error.openProblem.title)}” is already open`,
    message:
      'Two open problems can’t share a title. Merging keeps all their events together, and can’t be undone.',
    choices: [{ value: true, label: 'Merge them', variant: 'primary' }],
  });
  if (!isConfirmed) throw new CancelledError();
  return error;
}

function createProblemPrompts(showDialog: ShowDialog): ProblemPrompts {
  return {
    async writeWithReopenPrompt(write) {
      let solvedAction: SolvedAction | undefined;
      for (;;) {
        try {
          return await write(solvedAction);
        } catch (error) {
          if (error instanceof ProblemSolvedError) {
            solvedAction = await askToReopen(showDialog, error);
          } else {
            await confirmMerge(showDialog, error);
            solvedAction = 'reopenOrMerge';
          }
        }
      }
    },

    async writeWithMergeOffer(context, write) {
      try {
        await write();
        return null;
      } catch (error) {
        const { problem, openProblem } = await confirmMerge(showDialog, error);
        await mergeProblems(context, problem.id, openProblem.id);
        return openProblem;
      }
    },
  };
}

export function useProblemPrompts(): ProblemPrompts {
  const { showDialog } = useOverlays();
  return useMemo(() => createProblemPrompts(showDialog), [showDialog]);
}
