import type { Totals } from '@/types/aggregates';
import type {
  CategoryReference,
  Occurrence,
  Problem,
  ProblemReference,
  Timestamp,
} from '@/types/model';
import type { DataContext } from '@/types/repository';
import { parseInput } from '@/utils/validation/parseInput';

import { ProblemSolvedError } from './errors';
import { assertNotInFuture, requireRecord } from './guards';
import {
  applyRename,
  applyReopen,
  deleteProblemIfUnused,
  listActiveSolutions,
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

export interface OccurrenceEdit extends OccurrenceInput {
  /** A corrected title for the problem. */
  problemTitle?: string;
}

export interface LogResult {
  occurrence: Occurrence;
  problem: Problem;
  problemTotals: Totals;
}

async function applySolvedAction(
  scope: WriteScope,
  problem: Problem,
  action: SolvedAction | undefined,
): Promise<Problem> {
  if (problem.status === 'open' || action === 'keepSolved') return problem;
  if (action) return applyReopen(scope, problem, action === 'reopenOrMerge');
  const [solution] = await listActiveSolutions(scope.transaction, problem.id);
  throw new ProblemSolvedError(problem, solution ?? null);
}

async function buildOccurrence(
  scope: WriteScope,
  input: OccurrenceInput,
  problem: Problem,
  identity: Pick<Occurrence, 'id' | 'createdAt'>,
): Promise<Occurrence> {
  return parseInput('occurrences', {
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
    const chosenProblem = await resolveProblem(scope, input.problem, input.category);
    const problem = await applySolvedAction(scope, chosenProblem, input.solvedAction);
    const identity = { id: scope.createId(), createdAt: scope.timestamp };
    const occurrence = await buildOccurrence(scope, input, problem, identity);
    assertNotInFuture('occurredAt', occurrence.occurredAt, scope.now);
    await transaction.insertRecords('occurrences', [occurrence]);
    return { occurrence, problem, problemTotals: await transaction.sumProblem(problem.id) };
  });
}

/** A problem with a single occurrence takes that occurrence's new category. */
async function syncCategoryWithOnlyOccurrence(
  { transaction, timestamp }: WriteScope,
  problem: Problem,
  categoryId: string,
): Promise<void> {
  if ((await transaction.countProblemRecords(problem.id)).occurrences !== 1) return;
  await transaction.updateRecord('problems', { ...problem, categoryId, updatedAt: timestamp });
}

export function editOccurrence(
  context: DataContext,
  id: string,
  input: OccurrenceEdit,
): Promise<void> {
  return runWrite(context, async (scope) => {
    const stored = requireRecord(await scope.transaction.findOccurrence(id), 'occurrence', id);
    let problem = await resolveProblem(scope, input.problem, input.category);
    const isMoved = problem.id !== stored.problemId;
    if (isMoved) problem = await applySolvedAction(scope, problem, input.solvedAction);
    if (input.problemTitle) problem = await applyRename(scope, problem, input.problemTitle, false);

    const occurrence = await buildOccurrence(scope, input, problem, stored);
    if (occurrence.occurredAt !== stored.occurredAt) {
      assertNotInFuture('occurredAt', occurrence.occurredAt, scope.now);
    }
    await scope.transaction.updateRecord('occurrences', occurrence);

    if (isMoved) await deleteProblemIfUnused(scope, stored.problemId);
    else if (occurrence.categoryId !== stored.categoryId) {
      await syncCategoryWithOnlyOccurrence(scope, problem, occurrence.categoryId);
    }
  });
}

export function deleteOccurrence(context: DataContext, id: string): Promise<void> {
  return runWrite(context, async (scope) => {
    const stored = requireRecord(await scope.transaction.findOccurrence(id), 'occurrence', id);
    await scope.transaction.deleteRecord('occurrences', id);
    await deleteProblemIfUnused(scope, stored.problemId);
  });
}
