import { SUGGESTION_COUNT } from '@/constants/logging';
import type { Alias } from '@/types/model';

import { indexProblems, scoreProblems } from './problemIndex';
import type { ProblemIndex, ProblemMatch, TitledProblem } from './problemIndex';

export type { ProblemIndex, ProblemMatch };

const REPEAT_CANDIDATE_COUNT = 3;
/** A shared complaint alone, as in "Lost keys" and "Lost wallet", scores 0.17. */
export const SAVE_OPTIONS = { minScore: 0.25, complaintWeight: 0.45, frequencyExponent: -0.3 };
/** Every word counts in full, so "Train late" and "Missed train" score 0.5. */
const CLOSE_OPTIONS = { minScore: 0.7, complaintWeight: 1, frequencyExponent: 0 };
const TYPING_OPTIONS = { ...SAVE_OPTIONS, minScore: 0.05, isTyping: true };

/** Equal scores keep the order of `problems`. */
export function createProblemIndex<Item extends TitledProblem>(
  problems: Item[],
  aliases: Alias[],
): ProblemIndex<Item> {
  const steps = indexProblems(problems, aliases);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Returns the problems to show while `text` is being typed, best first. */
export function suggestProblems<Item>(
  index: ProblemIndex<Item>,
  text: string,
  limit = SUGGESTION_COUNT,
): ProblemMatch<Item>[] {
  return scoreProblems(index, text, TYPING_OPTIONS, limit);
}

/** Returns up to three problems that the finished `title` may repeat, best first. */
export function findRepeatCandidates<Item>(
  index: ProblemIndex<Item>,
  title: string,
): ProblemMatch<Item>[] {
  return scoreProblems(index, title, SAVE_OPTIONS, REPEAT_CANDIDATE_COUNT);
}

/** Returns the problems that match `title` in both subject and complaint, best first. */
export function findCloseMatches<Item>(index: ProblemIndex<Item>, title: string): Item[] {
  return scoreProblems(index, title, CLOSE_OPTIONS).map(({ problem }) => problem);
}
