import { useToast } from '@/contexts/ToastProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useWrite } from '@/hooks/common/useWrite';
import type { FormOutcome } from '@/hooks/forms/useFormAction';
import { useProblemPrompts } from '@/hooks/problems/useProblemPrompts';
import {
  addCategory,
  deleteCategory,
  editCategory,
  type CategoryInput,
} from '@/services/categories';
import { reorderPresets } from '@/services/presets';
import { changeProblemCategory, renameProblem, type CategoryChange } from '@/services/problems';
import { editSolution, solveProblem } from '@/services/solutions';
import type { CategoryReference, Solution } from '@/types/model';
import type { SolutionFormValues } from '@/utils/forms/solutionForm';
import { resolveTimeChoice } from '@/utils/forms/timeChoice';

/** Resolves to whether the change was saved. A failure has already been shown as a toast. */
type Mutation<Values> = (values: Values) => Promise<boolean>;

/** Edits `solution`, or marks the problem solved when there is none. */
export function useSaveSolution(
  problemId: string,
  solution?: Solution,
): Mutation<SolutionFormValues> {
  const { showToast } = useToast();
  const performWrite = useWrite();
  return ({ intervention, note, time }) =>
    performWrite(async (context) => {
      const input = { intervention, note, solvedAt: resolveTimeChoice(time, context.getNow()) };
      if (solution) {
        await editSolution(context, solution, input);
        showToast({ title: 'Solution updated' });
      } else {
        await solveProblem(context, problemId, input);
        showToast({
          title: 'Marked solved',
          detail: 'If it happens again, log it. Compare counts every event.',
        });
      }
    });
}

/** Returns to Problem Detail, which shows the merge target when the rename led to a merge. */
export function useRenameProblem(
  problemId: string,
): (values: { title: string }) => Promise<FormOutcome> {
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const { writeWithMergeOffer } = useProblemPrompts();
  const performWrite = useWrite();
  return async ({ title }) => {
    let resultId = problemId;
    const isSaved = await performWrite(async (context) => {
      const target = await writeWithMergeOffer(context, () =>
        renameProblem(context, problemId, title),
      );
      resultId = target?.id ?? problemId;
      showToast({ title: target ? 'Problems merged' : 'Problem renamed' });
    });
    return isSaved && (() => navigation.popTo('ProblemDetail', { problemId: resultId }));
  };
}

export function useChangeProblemCategory(problemId: string): Mutation<CategoryChange> {
  const { showToast } = useToast();
  const performWrite = useWrite();
  return (change) =>
    performWrite(async (context) => {
      await changeProblemCategory(context, problemId, change);
      showToast({ title: 'Category changed' });
    });
}

/** Edits the category with `categoryId`, or adds one when it is undefined. */
export function useSaveCategory(categoryId: string | undefined): Mutation<CategoryInput> {
  const { showToast } = useToast();
  const performWrite = useWrite();
  return (input) =>
    performWrite(async (context) => {
      await (categoryId ? editCategory(context, categoryId, input) : addCategory(context, input));
      showToast({ title: 'Category saved' });
    });
}

export function useDeleteCategory(
  categoryId: string,
): Mutation<{ replacement: CategoryReference | null }> {
  const { showToast } = useToast();
  const performWrite = useWrite();
  return ({ replacement }) =>
    performWrite(async (context) => {
      await deleteCategory(context, categoryId, replacement ?? undefined);
      showToast({ title: 'Category deleted' });
    }, 'Couldn’t delete');
}

export function useReorderPresets(): Mutation<string[]> {
  const performWrite = useWrite();
  return (orderedIds) => performWrite((context) => reorderPresets(context, orderedIds));
}
