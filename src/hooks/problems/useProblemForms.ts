import { useFormQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useField, useRouteForm, type RouteForm } from '@/hooks/common/useRouteForm';
import { useWrite } from '@/hooks/common/useWrite';
import { requireProblem } from '@/services/guards';
import { changeProblemCategory, renameProblem, type CategoryChange } from '@/services/problems';
import type { Field } from '@/types/forms';
import type { Category, CategoryReference, Problem } from '@/types/model';
import { findCategoryError, findTitleError } from '@/utils/forms/fieldErrors';

import { usePrompts } from './usePrompts';

export interface ProblemFormData {
  problem: Problem;
  categories: Category[];
}

interface RenameForm {
  form: RouteForm<{ title: string }>;
  title: Field<string>;
  handleSave: () => void;
}

interface CategoryChangeForm {
  form: RouteForm<CategoryChange>;
  category: Field<CategoryReference>;
  includePastOccurrences: Field<boolean>;
  handleSave: () => void;
}

export function useProblemFormData(problemId: string): QueryState<ProblemFormData> {
  return useFormQuery({
    queryKey: ['problemForm', problemId],
    loadData: async (reader) => ({
      problem: await requireProblem(reader, problemId),
      categories: await reader.listCategories(),
    }),
  });
}

export function useRenameForm(problem: Problem): RenameForm {
  const navigation = useRootNavigation();
  const { writeWithMergeOffer } = usePrompts();
  const performWrite = useWrite();
  const form = useRouteForm({ title: problem.title }, ({ title }) => ({
    title: findTitleError(title),
  }));

  function saveTitle({ title }: { title: string }): Promise<boolean> {
    return performWrite({
      write: (context) =>
        writeWithMergeOffer((canMerge) => renameProblem(context, problem.id, title, canMerge)),
      describeResult: ({ id }) => ({
        title: id === problem.id ? 'Problem renamed' : 'Problems merged',
      }),
      onSuccess: ({ id }) =>
        form.closeFormWith(() => navigation.popTo('ProblemDetail', { problemId: id })),
    });
  }

  return { form, title: useField(form, 'title'), handleSave: () => form.submitForm(saveTitle) };
}

export function useCategoryChangeForm(problem: Problem): CategoryChangeForm {
  const performWrite = useWrite();
  const form = useRouteForm<CategoryChange>(
    { category: { id: problem.categoryId }, includePastOccurrences: false },
    ({ category }) => ({ category: findCategoryError(category) }),
  );

  function saveChange(change: CategoryChange): Promise<boolean> {
    return performWrite({
      write: (context) => changeProblemCategory(context, problem.id, change),
      describeResult: () => ({ title: 'Category changed' }),
      onSuccess: form.closeForm,
    });
  }

  return {
    form,
    category: useField(form, 'category'),
    includePastOccurrences: useField(form, 'includePastOccurrences'),
    handleSave: () => form.submitForm(saveChange),
  };
}
