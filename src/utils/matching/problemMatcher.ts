import { SUGGESTION_COUNT } from '@/constants/logging';
import type { Alias, Problem } from '@/types/model';
import { createSearchKey } from '@/utils/common/text';

import {
  createEmptyIndex,
  insertProblem,
  searchProblems,
  type ProblemIndex,
  type ProblemMatch,
  type SearchOptions,
} from './problemIndex';
import { getStem, tokenizeText, WORD_PATTERN } from './tokenize';

export type { ProblemIndex, ProblemMatch };

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const REPEAT_CANDIDATE_COUNT = 3;

/** A shared complaint alone, as in "Lost keys" and "Lost wallet", scores 0.17. */
export const SAVE_OPTIONS: SearchOptions = {
  minScore: 0.25,
  complaintWeight: 0.45,
  frequencyExponent: -0.3,
  matchesPrefixes: false,
};
export const TYPING_OPTIONS: SearchOptions = {
  ...SAVE_OPTIONS,
  minScore: 0.1,
  matchesPrefixes: true,
};

export function groupAliasTitles(aliases: Alias[]): Map<string, string[]> {
  const titlesByProblemId = new Map<string, string[]>();
  for (const { problemId, title } of aliases) {
    titlesByProblemId.set(problemId, [...(titlesByProblemId.get(problemId) ?? []), title]);
  }
  return titlesByProblemId;
}

/** Equal scores keep the order of `problems`. */
export function createProblemIndex<Item extends Pick<Problem, 'id' | 'title'>>(
  problems: Item[],
  aliases: Alias[],
): ProblemIndex<Item> {
  const index = createEmptyIndex<Item>();
  const aliasTitles = groupAliasTitles(aliases);
  for (const problem of problems) insertProblem(index, problem, aliasTitles.get(problem.id));
  return index;
}

/** Returns the problems to show while `text` is being typed, best first. */
export function suggestProblems<Item>(
  index: ProblemIndex<Item>,
  text: string,
): ProblemMatch<Item>[] {
  return searchProblems(index, text, TYPING_OPTIONS).slice(0, SUGGESTION_COUNT);
}

/** Returns up to three problems that the finished `title` may repeat, best first. */
export function findRepeatCandidates<Item>(
  index: ProblemIndex<Item>,
  title: string,
): ProblemMatch<Item>[] {
  return searchProblems(index, title, SAVE_OPTIONS).slice(0, REPEAT_CANDIDATE_COUNT);
}

/** Splits `title` into the words that `typedText` spells or starts, and the text between them. */
export function splitByMatch(title: string, typedText: string): TextSegment[] {
  const typedWords = tokenizeText(typedText).flatMap((token) => token.split(' '));
  const typedStems = typedWords.map(getStem);
  const segments: TextSegment[] = [];
  for (const text of title.split(WORD_PATTERN).filter(Boolean)) {
    const word = createSearchKey(text);
    const isMatch =
      typedStems.includes(getStem(word)) ||
      typedWords.some((typedWord) => word.startsWith(typedWord));
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else segments.push({ text, isMatch });
  }
  return segments;
}
