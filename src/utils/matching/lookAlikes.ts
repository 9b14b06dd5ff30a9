import type { Dataset } from '@/types/model';
import { createPairKey, orderPair } from '@/utils/problems/distinctions';

import {
  indexProblems,
  scoreProblems,
  type SearchOptions,
  type TitledProblem,
} from './problemIndex';
import { SAVE_OPTIONS } from './problemMatcher';

export interface LookAlikeInput extends Pick<Dataset, 'aliases' | 'distinctions'> {
  problems: TitledProblem[];
}

export interface LookAlikeGroup {
  /** Two or more problems that match in subject and complaint, most similar first. */
  closeMatches: TitledProblem[];
  /** Problems that share only the subject with them. */
  looseMatches: TitledProblem[];
}

/** Every word counts in full, so "Train late" and "Missed train" score 0.5. */
const CLOSE_OPTIONS: SearchOptions = { minScore: 0.7, complaintWeight: 1, frequencyExponent: 0 };
const LOOSE_OPTIONS: SearchOptions = { ...SAVE_OPTIONS, minScore: 0.5, frequencyExponent: 0 };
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
  function extendGroup(
    group: TitledProblem[],
    seed: TitledProblem,
    options: SearchOptions,
  ): TitledProblem[] {
    const members = [...group];
    for (const { problem } of scoreProblems(index, seed.title, options)) {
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
    const group = extendGroup([seed], seed, CLOSE_OPTIONS);
    if (group.length > closeMatches.length) closeMatches = group;
    yield;
  }
  if (closeMatches.length < 2) return null;

  const members = extendGroup(closeMatches, closeMatches[0]!, LOOSE_OPTIONS);
  return { closeMatches, looseMatches: members.slice(closeMatches.length) };
}
