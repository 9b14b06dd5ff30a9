import type { Problem, Solution } from '@/types/model';
import type { Reader } from '@/types/repository';
import { createPresetLabel } from '@/utils/presets/presetLabel';
import { listDistinctIds } from '@/utils/problems/distinctions';
import { parseInput } from '@/utils/validation/parseInput';

import { TitleConflictError } from './errors';
import { assignAlias, deleteAliasByTitle, findTitleOwner, insertDistinctions } from './grouping';
import type { WriteScope } from './writeScope';

/** Latest first. There can be several after two solved problems were merged. */
export async function listActiveSolutions(reader: Reader, problemId: string): Promise<Solution[]> {
  const solutions = await reader.listSolutions(problemId);
  return solutions.filter((solution) => solution.reopenedAt === null);
}

async function endActiveSolutions(
  { transaction, timestamp }: WriteScope,
  problemId: string,
): Promise<void> {
  for (const solution of await listActiveSolutions(transaction, problemId)) {
    await transaction.updateRecord('solutions', { ...solution, reopenedAt: timestamp });
  }
}

export async function applyMerge(
  scope: WriteScope,
  source: Problem,
  target: Problem,
): Promise<void> {
  const { transaction, timestamp } = scope;
  const distinctIds = listDistinctIds(await transaction.listDistinctions(), source.id);
  if (target.status === 'open') await endActiveSolutions(scope, source.id);
  await transaction.reassignProblem(source.id, target.id);
  await transaction.deleteRecord('problems', source.id);
  await transaction.updateRecord('problems', { ...target, updatedAt: timestamp });
  await assignAlias(scope, target.id, source.title);
  await insertDistinctions(scope, target.id, distinctIds);
}

/**
 * Returns null when no other open problem has `title`. Otherwise merges `problem` into that one and
 * returns it or, without `canMerge`, throws a `TitleConflictError`.
 */
async function resolveTitleConflict(
  scope: WriteScope,
  problem: Problem,
  title: string,
  canMerge: boolean,
): Promise<Problem | null> {
  const owner = await findTitleOwner(scope.transaction, title);
  if (owner?.status !== 'open' || owner.id === problem.id) return null;
  if (!canMerge) throw new TitleConflictError(problem, owner);
  await applyMerge(scope, problem, owner);
  return owner;
}

/** Returns the reopened problem, or the one that it was merged into. */
export async function applyReopen(
  scope: WriteScope,
  stored: Problem,
  canMerge: boolean,
): Promise<Problem> {
  const mergeTarget = await resolveTitleConflict(scope, stored, stored.title, canMerge);
  if (mergeTarget) return mergeTarget;
  const problem: Problem = { ...stored, status: 'open', updatedAt: scope.timestamp };
  await scope.transaction.updateRecord('problems', problem);
  await endActiveSolutions(scope, problem.id);
  return problem;
}

/** A preset with a label of its own keeps it. */
async function relabelPresets(
  { transaction }: WriteScope,
  stored: Problem,
  title: string,
): Promise<void> {
  for (const preset of await transaction.listPresets()) {
    if (preset.problemId === stored.id && preset.label === createPresetLabel(stored.title)) {
      await transaction.updateRecord('presets', { ...preset, label: createPresetLabel(title) });
    }
  }
}

/** Returns the renamed problem, or the one that it was merged into. */
export async function applyRename(
  scope: WriteScope,
  stored: Problem,
  title: string,
  canMerge: boolean,
): Promise<Problem> {
  const { transaction, timestamp } = scope;
  const problem = parseInput('problems', { ...stored, title, updatedAt: timestamp });
  await relabelPresets(scope, stored, problem.title);
  const mergeTarget =
    stored.status === 'open' &&
    (await resolveTitleConflict(scope, stored, problem.title, canMerge));
  if (mergeTarget) return mergeTarget;

  await transaction.updateRecord('problems', problem);
  await deleteAliasByTitle(scope, problem.title);
  await assignAlias(scope, problem.id, stored.title);
  return problem;
}

/** Deletes a problem that has no occurrence, solution or preset left. Returns whether it did. */
export async function deleteProblemIfUnused(
  { transaction }: WriteScope,
  id: string,
): Promise<boolean> {
  const counts = await transaction.countProblemRecords(id);
  const isUnused = Object.values(counts).every((count) => count === 0);
  if (isUnused) await transaction.deleteRecord('problems', id);
  return isUnused;
}
