import { useFormQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import type { PresetFormSource } from '@/hooks/presets/usePresetForm';
import { requireById, requireProblem } from '@/services/guards';
import { loadEntryOptions } from '@/services/queries/formData';
import { loadProblemSummaries } from '@/services/queries/problemList';
import type { CategoryUsage, ProblemSummary } from '@/types/aggregates';
import type { Category, Problem } from '@/types/model';
import type { RootStackParamList } from '@/types/navigation';
import type { EntryOptions } from '@/utils/forms/entryFields';
import type { SolutionFormOptions } from '@/utils/forms/solutionForm';
import { sortByRecency } from '@/utils/problems/ranking';

type LogEventParams = RootStackParamList['LogEvent'];

export function useOccurrenceFormData({
  occurrenceId,
  template,
}: LogEventParams = {}): QueryState<EntryOptions> {
  return useFormQuery({
    queryKey: ['occurrenceForm', occurrenceId, template],
    loadData: async (reader, now) => ({
      ...(await loadEntryOptions(reader, now, occurrenceId)),
      template,
    }),
  });
}

export function usePresetFormData({
  presetId,
  problemId,
}: RootStackParamList['PresetForm'] = {}): QueryState<PresetFormSource> {
  return useFormQuery({
    queryKey: ['presetForm', presetId, problemId],
    async loadData(reader, now) {
      const preset = presetId
        ? requireById(await reader.listPresets(), 'preset', presetId)
        : undefined;
      const template = preset ?? { problemId };
      return { preset, options: { ...(await loadEntryOptions(reader, now)), template } };
    },
  });
}

export function useSolutionFormData({
  problemId,
  solutionId,
}: RootStackParamList['Solve']): QueryState<SolutionFormOptions> {
  return useFormQuery({
    queryKey: ['solutionForm', problemId, solutionId],
    async loadData(reader) {
      const history = await reader.listSolutions(problemId);
      return {
        history,
        solution: solutionId ? requireById(history, 'solution', solutionId) : undefined,
      };
    },
  });
}

export function useProblemFormData(
  problemId: string,
): QueryState<{ problem: Problem; categories: Category[] }> {
  return useFormQuery({
    queryKey: ['problemForm', problemId],
    loadData: async (reader) => ({
      problem: await requireProblem(reader, problemId),
      categories: await reader.listCategories(),
    }),
  });
}

export function useMergeData(
  problemId: string,
): QueryState<{ source: ProblemSummary; candidates: ProblemSummary[] }> {
  return useFormQuery({
    queryKey: ['mergeForm', problemId],
    async loadData(reader, now) {
      const problems = await loadProblemSummaries(reader, now);
      return {
        source: requireById(problems, 'problem', problemId),
        candidates: sortByRecency(problems.filter(({ id }) => id !== problemId)),
      };
    },
  });
}

export function useCategoryFormData(
  categoryId: string | undefined,
): QueryState<{ category: Category | undefined; otherCategories: Category[] }> {
  return useFormQuery({
    queryKey: ['categoryForm', categoryId],
    async loadData(reader) {
      const categories = await reader.listCategories();
      return {
        category: categoryId ? requireById(categories, 'category', categoryId) : undefined,
        otherCategories: categories.filter(({ id }) => id !== categoryId),
      };
    },
  });
}

export function useCategoryDeletionData(
  categoryId: string,
): QueryState<{ category: CategoryUsage; otherCategories: Category[] }> {
  return useFormQuery({
    queryKey: ['categoryDeletionForm', categoryId],
    async loadData(reader) {
      const categories = await reader.listCategoryUsage();
      return {
        category: requireById(categories, 'category', categoryId),
        otherCategories: categories.filter(({ id }) => id !== categoryId),
      };
    },
  });
}
