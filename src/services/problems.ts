import type { CategoryReference, Problem } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { ValidationError } from '@/utils/validation/recordSchemas';

import { insertDistinctions } from './grouping';
import { requireProblem } from './guards';
import { applyMerge, applyRename, applyReopen } from './problemTransitions';
import { resolveCategoryId } from './references';
import { runWrite } from './writeScope';

/** Returns the problem or, with `canMerge`, the open problem that already had `title`. */
export function renameProblem(
  context: DataContext,
  id: string,
  title: string,
  canMerge = false,
): Promise<Problem> {
  return runWrite(context, async (scope) =>
    applyRename(scope, await requireProblem(scope.transaction, id), title, canMerge),
  );
}

export interface CategoryChange {
  category: CategoryReference;
  includePastOccurrences: boolean;
}

export function changeProblemCategory(
  context: DataContext,
  id: string,
  change: CategoryChange,
): Promise<void> {
  return runWrite(context, async (scope) => {
    const { transaction, timestamp } = scope;
    const problem = await requireProblem(transaction, id);
    const categoryId = await resolveCategoryId(scope, change.category);
    await transaction.updateRecord('problems', { ...problem, categoryId, updatedAt: timestamp });
    if (change.includePastOccurrences) await transaction.setOccurrenceCategories(id, categoryId);
  });
}

/** Returns the problem or, with `canMerge`, the open problem that has taken its title. */
export function reopenProblem(
  context: DataContext,
  id: string,
  canMerge = false,
): Promise<Problem> {
  return runWrite(context, async (scope) => {
    const problem = await requireProblem(scope.transaction, id);
    return problem.status === 'solved' ? applyReopen(scope, problem, canMerge) : problem;
  });
}

export interface MergeInput {
  targetId: string;
  sourceIds: string[];
  /** Problems that were proposed with these and that the user left out. */
  distinctIds?: string[];
}

export function mergeProblems(
  context: DataContext,
  { targetId, sourceIds, distinctIds = [] }: MergeInput,
): Promise<void> {
  return runWrite(context, async (scope) => {
    if (sourceIds.includes(targetId)) {
      throw new ValidationError(`sourceIds must not include targetId ${targetId}`);
    }
    const target = await requireProblem(scope.transaction, targetId);
    for (const sourceId of sourceIds) {
      await applyMerge(scope, await requireProblem(scope.transaction, sourceId), target);
    }
    await insertDistinctions(scope, targetId, distinctIds);
  });
}

export function deleteProblem(context: DataContext, id: string): Promise<void> {
  return runWrite(context, ({ transaction }) => transaction.deleteRecord('problems', id));
}
