import type { Solution } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { findViolatedBound, getSolvedAtBounds } from '@/utils/problems/solutionOrder';
import { parseRecord, solutionSchema, ValidationError } from '@/utils/validation/recordSchemas';

import { assertNotInFuture, requireById, requireProblem } from './guards';
import { runWrite } from './writeScope';

export type SolutionInput = Pick<Solution, 'intervention' | 'note' | 'solvedAt'>;

function assertValidSolvedAt({ id, solvedAt }: Solution, history: Solution[], now: Date): void {
  assertNotInFuture('solvedAt', solvedAt, now);
  const violation = findViolatedBound(solvedAt, getSolvedAtBounds(history, id));
  if (!violation) return;
  throw new ValidationError(
    `solvedAt must be ${violation.side} ${violation.limit}, received ${solvedAt}`,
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
    const solution = parseRecord(solutionSchema, fields);
    assertValidSolvedAt(solution, await transaction.listSolutions(problemId), now);
    await transaction.insertSolutions([solution]);
    await transaction.updateProblem({ ...problem, status: 'solved', updatedAt: timestamp });
  });
}

export function editSolution(
  context: DataContext,
  { id, problemId }: Pick<Solution, 'id' | 'problemId'>,
  input: SolutionInput,
): Promise<void> {
  return runWrite(context, async ({ transaction, now }) => {
    const history = await transaction.listSolutions(problemId);
    const stored = requireById(history, 'solution', id);
    const solution = parseRecord(solutionSchema, { ...stored, ...input });
    if (solution.solvedAt !== stored.solvedAt) assertValidSolvedAt(solution, history, now);
    await transaction.updateSolution(solution);
  });
}
