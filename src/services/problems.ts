import type { CategoryReference } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { parseRecord, problemSchema, ValidationError } from '@/utils/validation/recordSchemas';

import { requireProblem } from './guards';
import { applyMerge, applyReopen, assertTitleAvailable } from './problemTransitions';
import { resolveCategoryId } from './references';
import { runWrite } from './writeScope';

export function renameProblem(context: DataContext, id: string, title: string): Promise<void> {
  return runWrite(context, async ({ transaction, timestamp }) => {
    const stored = await requireProblem(transaction, id);
    const problem = parseRecord(problemSchema, { ...stored, title, updatedAt: timestamp });
    if (problem.status === 'open') await assertTitleAvailable(transaction, problem);
    await transaction.updateProblem(problem);
  });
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
    await transaction.updateProblem({ ...problem, categoryId, updatedAt: timestamp });
    if (change.includePastOccurrences) await transaction.setOccurrenceCategories(id, categoryId);
  });
}

/** Does nothing when the problem is already open. */
export function reopenProblem(context: DataContext, id: string): Promise<void> {
  return runWrite(context, async (scope) => {
    const problem = await requireProblem(scope.transaction, id);
    if (problem.status === 'solved') await applyReopen(scope, problem);
  });
}

export function mergeProblems(
  context: DataContext,
  sourceId: string,
  targetId: string,
): Promise<void> {
  return runWrite(context, async (scope) => {
    if (sourceId === targetId) {
      throw new ValidationError(`targetId must differ from sourceId, received ${targetId}`);
    }
    const source = await requireProblem(scope.transaction, sourceId);
    const target = await requireProblem(scope.transaction, targetId);
    await applyMerge(scope, source, target);
  });
}

export function deleteProblem(context: DataContext, id: string): Promise<void> {
  return context.repository.write((transaction) => transaction.deleteProblem(id));
}
