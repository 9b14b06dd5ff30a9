import type { UseQueryResult } from '@tanstack/react-query';

import { requireById, requireProblem } from '../services/guards';
import { loadEntryOptions } from '../services/queries/formData';
import { loadProblemSummaries } from '../services/queries/problemList';
import type { CategoryUsage, ProblemSummary } from '../types/aggregates';
import type { Category, Problem } from '../types/model';
import type { RootStackParamList } from '../types/navigation';
import type { EntryOptions } from '../utils/forms/entryFields';
import type { SolutionFormOptions } from '../utils/forms/solutionForm';
import { sortByRecency } from '../utils/ranking';
import type { PresetFormSource } from './forms/usePresetForm';
import { useSnapshotQuery } from './useRepositoryQuery';

export function useOccurrenceFormData({
  occurrenceId,
  template,
}: RootStackParamList['LogEvent'] = {}): UseQueryResult<EntryOptions> {
  return useSnapshotQuery(async (reader, now) => ({
    ...(await loadEntryOptions(reader, now, occurrenceId)),
    template,
  }));
}

export function usePresetFormData({
  presetId,
  problemId,
}: RootStackParamList['PresetForm'] = {}): UseQueryResult<PresetFormSource> {
  return useSnapshotQuery(async (reader, now) => {
    const preset = presetId
      ? requireById(await reader.listPresets(), 'preset', presetId)
      : undefined;
    const template = preset ?? { problemId };
    return { preset, options: { ...(await loadEntryOptions(reader, now)), template } };
  });
}

export function useSolutionFormData({
  problemId,
  solutionId,
}: RootStackParamList['Solve']): UseQueryResult<SolutionFormOptions> {
  return useSnapshotQuery(async (reader) => {
    const history = await reader.listSolutions(problemId);
    return {
      history,
      solution: solutionId ? requireById(history, 'solution', solutionId) : undefined,
    };
  });
}

export function useProblemFormData(
  problemId: string,
): UseQueryResult<{ problem: Problem; categories: Category[] }> {
  return useSnapshotQuery(async (reader) => ({
    problem: await requireProblem(reader, problemId),
    categories: await reader.listCategories(),
  }));
}

export function useMergeData(
  problemId: string,
): UseQueryResult<{ source: ProblemSummary; candidates: ProblemSummary[] }> {
  return useSnapshotQuery(async (reader, now) => {
    const problems = await loadProblemSummaries(reader, now);
    return {
      source: requireById(problems, 'problem', problemId),
      candidates: sortByRecency(problems.filter(({ id }) => id !== problemId)),
    };
  });
}

export function useCategoryFormData(
  categoryId: string | undefined,
): UseQueryResult<{ category: Category | undefined; otherCategories: Category[] }> {
  return useSnapshotQuery(async (reader) => {
    const categories = await reader.listCategories();
    return {
      category: categoryId ? requireById(categories, 'category', categoryId) : undefined,
      otherCategories: categories.filter(({ id }) => id !== categoryId),
    };
  });
}

export function useCategoryDeletionData(
  categoryId: string,
): UseQueryResult<{ category: CategoryUsage; otherCategories: Category[] }> {
  return useSnapshotQuery(async (reader) => {
    const categories = await reader.listCategoryUsage();
    return {
      category: requireById(categories, 'category', categoryId),
      otherCategories: categories.filter(({ id }) => id !== categoryId),
    };
  });
}
