import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useWrite } from '@/hooks/common/useWrite';
import { useQuickLog } from '@/hooks/occurrences/useQuickLog';
import { deleteAlias } from '@/services/grouping';
import { deleteProblem, reopenProblem } from '@/services/problems';
import type { ProblemDetail } from '@/services/queries/problemDetail';
import type { Alias } from '@/types/model';
import { describeProblemDeletion } from '@/utils/format/describeProblemDeletion';
import { abbreviateText } from '@/utils/format/formatText';

import { usePrompts } from './usePrompts';

interface ProblemActions {
  handleLogAgain: () => void;
  handleReopen: () => void;
  handleRemoveAlias: (alias: Alias) => void;
  handleDelete: () => void;
}

export function useProblemActions(detail: ProblemDetail): ProblemActions {
  const { problem, latestOccurrences, solutions, presetLabels } = detail;
  const navigation = useRootNavigation();
  const { askQuestion, writeWithMergeOffer } = usePrompts();
  const performWrite = useWrite();
  const logFromTemplate = useQuickLog();
  const startTapGuard = useStartTapGuard();

  /** After a merge the problem on screen is gone, and its target takes its place. */
  function showProblem(problemId: string): void {
    if (problemId !== problem.id) navigation.setParams({ problemId });
  }

  return {
    handleLogAgain() {
      const [latestOccurrence] = latestOccurrences;
      if (latestOccurrence)
        void logFromTemplate(latestOccurrence, (result) => showProblem(result.problem.id));
      else navigation.navigate('OccurrenceForm', { template: { problemId: problem.id } });
    },

    handleReopen() {
      // A second tap during the write would repeat it and withdraw its Undo.
      startTapGuard();
      void performWrite({
        write: (context) =>
          writeWithMergeOffer((canMerge) => reopenProblem(context, problem.id, canMerge)),
        describeResult: ({ id }) => ({
          title: id === problem.id ? 'Problem reopened' : 'Problems merged',
          detail: abbreviateText(problem.title),
        }),
        onSuccess: ({ id }) => showProblem(id),
      });
    },

    handleRemoveAlias({ id, title }) {
      startTapGuard();
      void performWrite({
        write: (context) => deleteAlias(context, id),
        describeResult: () => ({ title: 'Name removed', detail: abbreviateText(title) }),
        failureTitle: 'Couldn’t remove',
      });
    },

    handleDelete: () =>
      performWrite({
        async write(context) {
          await askQuestion({
            title: `Delete “${abbreviateText(problem.title)}”?`,
            message: describeProblemDeletion({
              occurrenceCount: problem.count,
              solutionCount: solutions.length,
              presetLabels,
            }),
            choices: [{ value: true, label: 'Delete', variant: 'danger' }],
          });
          await deleteProblem(context, problem.id);
        },
        describeResult: () => ({ title: 'Problem deleted', detail: abbreviateText(problem.title) }),
        failureTitle: 'Couldn’t delete',
        onSuccess: () => navigation.popTo('Tabs'),
      }),
  };
}
