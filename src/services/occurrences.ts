import type { Totals } from '@/types/aggregates';
import type {
  CategoryReference,
  Occurrence,
  Problem,
  ProblemReference,
  Timestamp,
} from '@/types/model';
import type { DataContext } from '@/types/repository';
import { occurrenceSchema, parseRecord } from '@/utils/validation/recordSchemas';

import { ProblemSolvedError } from './errors';
import { assertNotInFuture, requireRecord } from './guards';
import {
  applyMerge,
  applyReopen,
  findTitleConflict,
  listActiveSolutions,
  revertReopen,
  type ReopenSnapshot,
} from './problemTransitions';
import { resolveCategoryId, resolveProblem } from './references';
import { runWrite, type WriteScope } from './writeScope';

/** `reopenOrMerge` merges into the open problem that has taken the title, if there is one. */
export type SolvedAction = 'keepSolved' | 'reopen' | 'reopenOrMerge';

export interface OccurrenceInput extends Pick<
  Occurrence,
  'minutes' | 'severity' | 'context' | 'note'
> {
  problem: ProblemReference;
  /** Defaults to the problem's current category. */
  category?: CategoryReference;
  /** Defaults to the current time. */
  occurredAt?: Timestamp;
  /** Required when the occurrence is added or moved to a solved problem. */
  solvedAction?: SolvedAction;
}

interface TargetProblem {
  problem: Problem;
  reopenSnapshot?: ReopenSnapshot;
  /** A merge cannot be reverted, so `undoLog` would remove only the occurrence. */
  isMerged?: boolean;
}

export interface LogResult extends TargetProblem {
  occurrence: Occurrence;
  problemTotals: Totals;
}

async function applySolvedAction(
  scope: WriteScope,
  problem: Problem,
  action: SolvedAction | undefined,
): Promise<TargetProblem> {
  const { transaction } = scope;
  if (problem.status === 'open' || action === 'keepSolved') return { problem };
  if (action === undefined) {
    const [solution] = await listActiveSolutions(transaction, problem.id);
    throw new ProblemSolvedError(problem, solution ?? null);
  }
  const conflict = action === 'reopenOrMerge' && (await findTitleConflict(transaction, problem));
  if (conflict) {
    await applyMerge(scope, problem, conflict);
    return { problem: conflict, isMerged: true };
  }
  const reopenSnapshot = await applyReopen(scope, problem);
  return { problem: { ...problem, status: 'open', updatedAt: scope.timestamp }, reopenSnapshot };
}

async function buildOccurrence(
  scope: WriteScope,
  input: OccurrenceInput,
  problem: Problem,
  identity: Pick<Occurrence, 'id' | 'createdAt'>,
): Promise<Occurrence> {
  return parseRecord(occurrenceSchema, {
    id: identity.id,
    problemId: problem.id,
    categoryId: await resolveCategoryId(scope, input.category ?? { id: problem.categoryId }),
    minutes: input.minutes,
    severity: input.severity,
    context: input.context,
    note: input.note,
    occurredAt: input.occurredAt ?? scope.timestamp,
    createdAt: identity.createdAt,
  });
}

export function logOccurrence(context: DataContext, input: OccurrenceInput): Promise<LogResult> {
  return runWrite(context, async (scope) => {
    const { transaction } = scope;
    const problem = await resolveProblem(scope, input.problem, input.category);
    const target = await applySolvedAction(scope, problem, input.solvedAction);
    const identity = { id: scope.createId(), createdAt: scope.timestamp };
    const occurrence = await buildOccurrence(scope, input, target.problem, identity);
    assertNotInFuture('occurredAt', occurrence.occurredAt, scope.now);
    await transaction.insertOccurrences([occurrence]);
    const problemTotals = await transaction.sumProblem(target.problem.id);
    return { ...target, occurrence, problemTotals };
  });
}

export function undoLog(context: DataContext, result: LogResult): Promise<void> {
  return runWrite(context, async (scope) => {
    await scope.transaction.deleteOccurrence(result.occurrence.id);
    if (result.reopenSnapshot) await revertReopen(scope, result.reopenSnapshot);
  });
}

export function editOccurrence(
  context: DataContext,
  id: string,
  input: OccurrenceInput,
): Promise<void> {
  return runWrite(context, async (scope) => {
    const stored = requireRecord(await scope.transaction.findOccurrence(id), 'occurrence', id);
    const problem = await resolveProblem(scope, input.problem, input.category);
    const solvedAction = problem.id === stored.problemId ? 'keepSolved' : input.solvedAction;
    const target = await applySolvedAction(scope, problem, solvedAction);
    const occurrence = await buildOccurrence(scope, input, target.problem, stored);
    if (occurrence.occurredAt !== stored.occurredAt) {
      assertNotInFuture('occurredAt', occurrence.occurredAt, scope.now);
    }
    await scope.transaction.updateOccurrence(occurrence);
  });
}

export function deleteOccurrence(context: DataContext, id: string): Promise<void> {
  return context.repository.write((transaction) => transaction.deleteOccurrence(id));
}
