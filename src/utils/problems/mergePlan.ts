import type { ProblemSummary } from '@/types/aggregates';
import type { Preset, Solution } from '@/types/model';

export interface MergeCandidate extends ProblemSummary {
  solutions: Solution[];
  presets: Preset[];
}

export interface MergePlan {
  target: MergeCandidate;
  sources: MergeCandidate[];
  /** The look-alikes that were left unticked. */
  distinctProblems: MergeCandidate[];
}

/** Returns the problem with `preferredId`, else the one with most occurrences, then most minutes. */
export function selectTarget(
  problems: MergeCandidate[],
  preferredId?: string,
): MergeCandidate | undefined {
  return (
    problems.find(({ id }) => id === preferredId) ??
    [...problems].sort((left, right) => right.count - left.count || right.minutes - left.minutes)[0]
  );
}
