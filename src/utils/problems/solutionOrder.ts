import type { Solution, Timestamp } from '@/types/model';

/** An exclusive limit of `solvedAt`: the previous or next solution's, or its own `reopenedAt`. */
export interface SolvedAtBound {
  neighbor: 'previous' | 'next' | 'reopening';
  limit: Timestamp;
}

/** `history` is latest first. `solutionId` need not be in it, for a solution that is not stored yet. */
export function findViolatedBound(
  solvedAt: Timestamp,
  history: Solution[],
  solutionId: string | undefined,
  now: Date,
): SolvedAtBound | null {
  const index = history.findIndex((solution) => solution.id === solutionId);
  // A previous solution in the future, after the clock was set back, would leave no valid time.
  const previous = history
    .slice(index + 1)
    .find((solution) => solution.solvedAt <= now.toISOString());
  const next = history[index - 1];
  const reopenedAt = history[index]?.reopenedAt;

  if (previous && solvedAt <= previous.solvedAt)
    return { neighbor: 'previous', limit: previous.solvedAt };
  if (reopenedAt && solvedAt >= reopenedAt) return { neighbor: 'reopening', limit: reopenedAt };
  if (next && solvedAt >= next.solvedAt) return { neighbor: 'next', limit: next.solvedAt };
  return null;
}

/** Whether no solution in `history` is active, or was ended later than `solution`. */
export function isLatestReopening({ reopenedAt }: Solution, history: Solution[]): boolean {
  return (
    reopenedAt !== null &&
    history.every((other) => other.reopenedAt !== null && other.reopenedAt <= reopenedAt)
  );
}
