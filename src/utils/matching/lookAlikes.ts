import type { Dataset } from '@/types/model';
import { createPairKey, orderPair } from '@/utils/problems/distinctions';

import { indexProblems, scoreProblems, type TitledProblem } from './problemIndex';
import { findCloseMatches, SAVE_OPTIONS } from './problemMatcher';

export interface LookAlikeInput extends Pick<Dataset, 'aliases' | 'distinctions'> {
  problems: TitledProblem[];
}

export interface LookAlikeGroup {
  /** Two or more problems that match in subject and complaint, most similar first. */
  closeMatches: TitledProblem[];
  /** Problems that share only the subject with them. */
  looseMatches: TitledProblem[];
}

const LOOSE_OPTIONS = { ...SAVE_OPTIONS, minScore: 0.5, frequencyExponent: 0 };
const MAX_GROUP_SIZE = 8;
/** After this many seeds, the search returns the largest group that it has found. */
const SUFFICIENT_SEED_COUNT = 100;

/**
 * Returns the largest group, or null. No two of its members have been called different.
 * It yields after each problem, so that the caller can run it in slices.
 */
export function* findLookAlikes({
  problems,
  aliases,
  distinctions,
}: LookAlikeInput): Generator<void, LookAlikeGroup | null> {
  const index = yield* indexProblems(problems, aliases);
  const distinctKeys = new Set(distinctions.map(createPairKey));
  function extendGroup(group: TitledProblem[], matches: TitledProblem[]): TitledProblem[] {
    const members = [...group];
    for (const problem of matches) {
      if (members.length === MAX_GROUP_SIZE) break;
      const isExcluded = members.some(
        ({ id }) => id === problem.id || distinctKeys.has(createPairKey(orderPair(id, problem.id))),
      );
      if (!isExcluded) members.push(problem);
    }
    return members;
  }

  let closeMatches: TitledProblem[] = [];
  for (const [seedIndex, seed] of problems.entries()) {
    if (seedIndex >= SUFFICIENT_SEED_COUNT && closeMatches.length > 1) break;
    const group = extendGroup([seed], findCloseMatches(index, seed.title));
    if (group.length > closeMatches.length) closeMatches = group;
    yield;
  }
  if (closeMatches.length < 2) return null;

  const matches = scoreProblems(index, closeMatches[0]!.title, LOOSE_OPTIONS);
  const members = extendGroup(
    closeMatches,
    matches.map(({ problem }) => problem),
  );
  return { closeMatches, looseMatches: members.slice(closeMatches.length) };
}
