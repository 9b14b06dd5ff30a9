import type { Problem, Solution } from '@/types/model';
import type { Reader } from '@/types/repository';

import { TitleConflictError } from './errors';
import { findProblemToJoin } from './references';
import type { WriteScope } from './writeScope';

/** The state of a problem before it was reopened. */
export interface ReopenSnapshot {
  problem: Problem;
  solutionIds: string[];
}

/** Returns the open problem, other than `problem`, that has the same title key. */
export async function findTitleConflict(reader: Reader, problem: Problem): Promise<Problem | null> {
  const other = await findProblemToJoin(reader, problem.title);
  return other?.status === 'open' && other.id !== problem.id ? other : null;
}

export async function assertTitleAvailable(reader: Reader, problem: Problem): Promise<void> {
  const conflict = await findTitleConflict(reader, problem);
  if (conflict) throw new TitleConflictError(problem, conflict);
}

/** Latest first. There can be several after two solved problems were merged. */
export async function listActiveSolutions(reader: Reader, problemId: string): Promise<Solution[]> {
  const solutions = await reader.listSolutions(problemId);
  return solutions.filter((solution) => solution.reopenedAt === null);
}

async function endActiveSolutions(scope: WriteScope, problemId: string): Promise<string[]> {
  const solutions = await listActiveSolutions(scope.transaction, problemId);
  for (const solution of solutions) {
    await scope.transaction.updateSolution({ ...solution, reopenedAt: scope.timestamp });
  }
  return solutions.map((solution) => solution.id);
}

export async function applyReopen(scope: WriteScope, problem: Problem): Promise<ReopenSnapshot> {
  const { transaction, timestamp } = scope;
  await assertTitleAvailable(transaction, problem);
  await transaction.updateProblem({ ...problem, status: 'open', updatedAt: timestamp });
  return { problem, solutionIds: await endActiveSolutions(scope, problem.id) };
}

/** Does nothing when the problem has been deleted, merged or solved again in the meantime. */
export async function revertReopen(scope: WriteScope, snapshot: ReopenSnapshot): Promise<void> {
  const { transaction } = scope;
  const problem = await transaction.findProblem(snapshot.problem.id);
  if (problem?.status !== 'open') return;
  const { updatedAt } = snapshot.problem;
  await transaction.updateProblem({ ...problem, status: 'solved', updatedAt });
  for (const solution of await transaction.listSolutions(problem.id)) {
    if (!snapshot.solutionIds.includes(solution.id)) continue;
    await transaction.updateSolution({ ...solution, reopenedAt: null });
  }
}

export async function applyMerge(
  scope: WriteScope,
  source: Problem,
  target: Problem,
): Promise<void> {
  const { transaction, timestamp } = scope;
  if (target.status === 'open') await endActiveSolutions(scope, source.id);
  await transaction.reassignProblem(source.id, target.id);
  await transaction.deleteProblem(source.id);
  await transaction.updateProblem({ ...target, updatedAt: timestamp });
}
