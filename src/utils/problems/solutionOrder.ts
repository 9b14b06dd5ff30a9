import type { Solution, Timestamp } from '@/types/model';

/** The exclusive limits that keep a solution at its position in the problem's history. */
export interface SolvedAtBounds {
  after: Timestamp | null;
  before: Timestamp | null;
}

/** `solutions` is latest first. Omit `solutionId` for a solution that is not stored yet. */
export function getSolvedAtBounds(solutions: Solution[], solutionId?: string): SolvedAtBounds {
  const index = solutions.findIndex((solution) => solution.id === solutionId);
  return {
    after: solutions[index + 1]?.solvedAt ?? null,
    before: solutions[index - 1]?.solvedAt ?? null,
  };
}

export function findViolatedBound(
  solvedAt: Timestamp,
  { after, before }: SolvedAtBounds,
): { side: keyof SolvedAtBounds; limit: Timestamp } | null {
  if (after !== null && solvedAt <= after) return { side: 'after', limit: after };
  if (before !== null && solvedAt >= before) return { side: 'before', limit: before };
  return null;
}
