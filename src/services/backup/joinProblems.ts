import type { DatasetOutline } from '@/services/readDataset';
import type { Dataset, Problem } from '@/types/model';
import { groupBy } from '@/utils/common/groupBy';
import { createTextKey } from '@/utils/common/text';
import { findProblemByTitle } from '@/utils/problems/joinRules';

import type { JoinedIds } from './redirectReferences';

type Candidate = Problem & { titleKey: string; lastSolvedAt: string | null };

function listCandidates({ problems, solutions }: DatasetOutline): Candidate[] {
  const solutionsByProblem = groupBy(solutions, ({ problemId }) => problemId);
  return problems.map((problem) => {
    const solvedTimes = solutionsByProblem.get(problem.id)?.map(({ solvedAt }) => solvedAt);
    const lastSolvedAt = solvedTimes?.sort().at(-1) ?? null;
    return { ...problem, titleKey: createTextKey(problem.title), lastSolvedAt };
  });
}

/** Finds the stored problem that each problem of `backup` with an unknown ID is the same as. */
export function joinProblems(stored: DatasetOutline, backup: Dataset): JoinedIds {
  const storedIds = new Set(stored.problems.map(({ id }) => id));
  const candidatesByTitleKey = groupBy(listCandidates(stored), ({ titleKey }) => titleKey);
  const ownerIdsByAliasKey = new Map(
    stored.aliases.map(({ title, problemId }) => [createTextKey(title), problemId]),
  );
  const ownerIdsBySolutionId = new Map(
    stored.solutions.map(({ id, problemId }) => [id, problemId]),
  );
  const backupTitles = new Map(backup.problems.map(({ id, title }) => [id, title]));
  const backupAliases = groupBy(backup.aliases, ({ problemId }) => problemId);
  const backupSolutions = groupBy(backup.solutions, ({ problemId }) => problemId);

  /** A solution changes its problem only in a merge, so it identifies a problem that was merged. */
  function findMergeTargetId(problem: Problem): string | undefined {
    const solutions = backupSolutions.get(problem.id) ?? [];
    return solutions.map(({ id }) => ownerIdsBySolutionId.get(id)).find(Boolean);
  }

  /** What the backup holds as two problems stays two, unless both would be open under one title. */
  function canJoin(problem: Problem, candidate: Candidate): boolean {
    if (backupTitles.get(candidate.id) !== candidate.title) return true;
    const areOpen = problem.status === 'open' && candidate.status === 'open';
    return areOpen && candidate.titleKey === createTextKey(problem.title);
  }

  function findNameOwnerId(problem: Problem, name: string): string | undefined {
    const key = createTextKey(name);
    const candidates = candidatesByTitleKey.get(key) ?? [];
    const joinable = candidates.filter((candidate) => canJoin(problem, candidate));
    return findProblemByTitle(joinable, name)?.id ?? ownerIdsByAliasKey.get(key);
  }

  function findTargetId(problem: Problem): string | undefined {
    const names = [problem, ...(backupAliases.get(problem.id) ?? [])].map(({ title }) => title);
    return (
      findMergeTargetId(problem) ??
      names.map((name) => findNameOwnerId(problem, name)).find(Boolean)
    );
  }

  const joinedIds: JoinedIds = new Map();
  for (const problem of backup.problems) {
    const targetId = storedIds.has(problem.id) ? undefined : findTargetId(problem);
    if (targetId) joinedIds.set(problem.id, targetId);
  }
  return joinedIds;
}
