import type { Problem, Solution } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { findViolatedBound, isLatestReopening } from '@/utils/problems/solutionOrder';
import { parseInput } from '@/utils/validation/parseInput';
import { ValidationError } from '@/utils/validation/recordSchemas';

import { assertNotInFuture, requireById, requireProblem } from './guards';
import { applyReopen, deleteProblemIfUnused, listActiveSolutions } from './problemTransitions';
import { runWrite } from './writeScope';

type SolutionReference = Pick<Solution, 'id' | 'problemId'>;
export type SolutionInput = Pick<Solution, 'intervention' | 'note' | 'solvedAt'>;

function assertValidSolvedAt({ id, solvedAt }: Solution, history: Solution[], now: Date): void {
  assertNotInFuture('solvedAt', solvedAt, now);
  const violation = findViolatedBound(solvedAt, history, id, now);
  if (!violation) return;
  throw new ValidationError(
    `solvedAt must be ${violation.neighbor === 'previous' ? 'after' : 'before'} ${violation.limit}, received ${solvedAt}`,
  );
}

export function solveProblem(
  context: DataContext,
  problemId: string,
  input: SolutionInput,
): Promise<void> {
  return runWrite(context, async ({ transaction, createId, now, timestamp }) => {
    const problem = await requireProblem(transaction, problemId);
    if (problem.status !== 'open') {
      throw new ValidationError(`problem ${problemId} must be open, received ${problem.status}`);
    }
    const fields = { ...input, id: createId(), problemId, reopenedAt: null };
    const solution = parseInput('solutions', fields);
    assertValidSolvedAt(solution, await transaction.listSolutions(problemId), now);
    await transaction.insertRecords('solutions', [solution]);
    await transaction.updateRecord('problems', {
      ...problem,
      status: 'solved',
      updatedAt: timestamp,
    });
  });
}

export function editSolution(
  context: DataContext,
  { id, problemId }: SolutionReference,
  input: SolutionInput,
): Promise<void> {
  return runWrite(context, async ({ transaction, now }) => {
    const history = await transaction.listSolutions(problemId);
    const stored = requireById(history, 'solution', id);
    const solution = parseInput('solutions', { ...stored, ...input });
    if (solution.solvedAt !== stored.solvedAt) assertValidSolvedAt(solution, history, now);
    await transaction.updateRecord('solutions', solution);
  });
}

/**
 * Deleting a problem's last active solution reopens it. Returns the problem, the one that it was
 * merged into under `canMerge`, or null when the solution was its last record.
 */
export function deleteSolution(
  context: DataContext,
  { id, problemId }: SolutionReference,
  canMerge = false,
): Promise<Problem | null> {
  return runWrite(context, async (scope) => {
    const { transaction } = scope;
    const problem = await requireProblem(transaction, problemId);
    const stored = requireById(await transaction.listSolutions(problemId), 'solution', id);
    await transaction.deleteRecord('solutions', id);
    if (await deleteProblemIfUnused(scope, problemId)) return null;
    const isLastActive =
      stored.reopenedAt === null &&
      (await listActiveSolutions(transaction, problemId)).length === 0;
    return isLastActive ? applyReopen(scope, problem, canMerge) : problem;
  });
}

/** Takes back the latest reopening: the solutions that it ended are active again. */
export function revertReopening(
  context: DataContext,
  { id, problemId }: SolutionReference,
): Promise<void> {
  return runWrite(context, async ({ transaction, timestamp }) => {
    const problem = await requireProblem(transaction, problemId);
    const history = await transaction.listSolutions(problemId);
    if (!isLatestReopening(requireById(history, 'solution', id), history)) {
      throw new ValidationError(`solution ${id} must have its problem's latest reopenedAt`);
    }
    await transaction.updateRecord('problems', {
      ...problem,
      status: 'solved',
      updatedAt: timestamp,
    });
    for (const solution of history.filter((candidate) => isLatestReopening(candidate, history))) {
      await transaction.updateRecord('solutions', { ...solution, reopenedAt: null });
    }
  });
}
