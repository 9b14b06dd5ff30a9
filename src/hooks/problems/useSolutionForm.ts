import { TEXT_LENGTHS } from '@/constants/limits';
import { useClock } from '@/contexts/ClockProvider';
import { useFormQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useField, useRouteForm, type RouteForm } from '@/hooks/common/useRouteForm';
import { useWrite } from '@/hooks/common/useWrite';
import { requireById } from '@/services/guards';
import { deleteSolution, editSolution, revertReopening, solveProblem } from '@/services/solutions';
import type { Field } from '@/types/forms';
import type { Solution } from '@/types/model';
import type { RootStackParamList } from '@/types/navigation';
import { formatDateTime, type DisplayClock } from '@/utils/format/formatDate';
import { findTextError } from '@/utils/forms/fieldErrors';
import {
  createInitialTimeChoice,
  findFutureTimeError,
  resolveTimeChoice,
  type TimeChoice,
} from '@/utils/forms/timeChoice';
import { findViolatedBound, type SolvedAtBound } from '@/utils/problems/solutionOrder';

import { usePrompts } from './usePrompts';

interface SolutionFormValues {
  intervention: string;
  time: TimeChoice;
  note: string;
}

export interface SolutionFormData {
  problemId: string;
  /** The problem's solutions, latest first. */
  history: Solution[];
  /** The solution being edited. */
  solution?: Solution;
}

interface SolutionForm {
  form: RouteForm<SolutionFormValues>;
  fields: { [Name in keyof SolutionFormValues]: Field<SolutionFormValues[Name]> };
  handleSave: () => void;
  handleDelete: (solution: Solution) => void;
  handleRevertReopening: (solution: Solution) => void;
}

const BOUND_PHRASES: Record<SolvedAtBound['neighbor'], string> = {
  previous: 'after the previous fix',
  next: 'before the next fix',
  reopening: 'before the problem was reopened',
};

export function useSolutionFormData({
  problemId,
  solutionId,
}: RootStackParamList['Solve']): QueryState<SolutionFormData> {
  return useFormQuery({
    queryKey: ['solutionForm', problemId, solutionId],
    async loadData(reader) {
      const history = await reader.listSolutions(problemId);
      const solution = solutionId ? requireById(history, 'solution', solutionId) : undefined;
      return { problemId, history, solution };
    },
  });
}

function findTimeError(
  time: TimeChoice,
  { history, solution }: SolutionFormData,
  clock: DisplayClock,
): string | null {
  if (time.source === 'stored') return null;
  const bound = findViolatedBound(
    resolveTimeChoice(time, clock.now),
    history,
    solution?.id,
    clock.now,
  );
  if (!bound) return findFutureTimeError(time, clock.now);
  return `Pick a time ${BOUND_PHRASES[bound.neighbor]} (${formatDateTime(bound.limit, clock)}).`;
}

export function useSolutionForm(data: SolutionFormData): SolutionForm {
  const { problemId, solution } = data;
  const navigation = useRootNavigation();
  const { uses24HourClock } = useClock();
  const { writeWithMergeOffer } = usePrompts();
  const performWrite = useWrite();
  const form = useRouteForm<SolutionFormValues>(
    {
      intervention: solution?.intervention ?? '',
      time: createInitialTimeChoice(solution?.solvedAt),
      note: solution?.note ?? '',
    },
    ({ intervention, time, note }) => ({
      intervention: findTextError(intervention, TEXT_LENGTHS.intervention, 'Enter what you tried.'),
      time: findTimeError(time, data, { now: new Date(), uses24HourClock }),
      note: findTextError(note, TEXT_LENGTHS.solutionNote),
    }),
  );

  function saveSolution({ intervention, note, time }: SolutionFormValues): Promise<boolean> {
    const input = { intervention, note, solvedAt: resolveTimeChoice(time, new Date()) };
    return performWrite({
      write: (context) =>
        solution ? editSolution(context, solution, input) : solveProblem(context, problemId, input),
      describeResult: () =>
        solution
          ? { title: 'Fix updated' }
          : { title: 'Marked solved', detail: 'If it happens again, log it.' },
      onSuccess: form.closeForm,
    });
  }

  function removeSolution(stored: Solution): Promise<boolean> {
    return performWrite({
      write: (context) =>
        writeWithMergeOffer((canMerge) => deleteSolution(context, stored, canMerge)),
      describeResult: (problem) => ({
        title: 'Fix deleted',
        detail:
          !stored.reopenedAt && problem?.status === 'open'
            ? 'The problem is open again.'
            : undefined,
      }),
      failureTitle: 'Couldn’t delete',
      onSuccess: (problem) =>
        form.closeFormWith(() =>
          problem
            ? navigation.popTo('ProblemDetail', { problemId: problem.id })
            : navigation.popTo('Tabs'),
        ),
    });
  }

  async function restoreSolution(stored: Solution): Promise<boolean> {
    if (!(await form.confirmDiscard())) return false;
    return performWrite({
      write: (context) => revertReopening(context, stored),
      describeResult: () => ({
        title: 'Solved again',
        detail: 'The fix counts from its own date.',
      }),
      onSuccess: form.closeForm,
    });
  }

  return {
    form,
    fields: {
      intervention: useField(form, 'intervention'),
      time: useField(form, 'time'),
      note: useField(form, 'note'),
    },
    handleSave: () => form.submitForm(saveSolution),
    handleDelete: (stored) => form.runAction(() => removeSolution(stored)),
    handleRevertReopening: (stored) => form.runAction(() => restoreSolution(stored)),
  };
}
