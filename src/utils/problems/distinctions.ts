import type { Distinction } from '@/types/model';

export type ProblemPair = Omit<Distinction, 'id'>;

export function orderPair(firstId: string, secondId: string): ProblemPair {
  return firstId < secondId
    ? { problemId: firstId, otherProblemId: secondId }
    : { problemId: secondId, otherProblemId: firstId };
}

/** Identifies a pair that is in the order of `orderPair`. */
export function createPairKey({ problemId, otherProblemId }: ProblemPair): string {
  return JSON.stringify([problemId, otherProblemId]);
}

/** Returns the IDs of the problems that the user has called different from `id`. */
export function listDistinctIds(pairs: ProblemPair[], id: string): string[] {
  return pairs.flatMap(({ problemId, otherProblemId }) => {
    if (problemId === id) return [otherProblemId];
    return otherProblemId === id ? [problemId] : [];
  });
}
