import { SUGGESTION_COUNT } from '@/constants/logging';
import type { Alias, Problem } from '@/types/model';

import { createTitleIndex, type TitleIndex } from './titleIndex';
import { findNearDuplicate, searchTitles } from './titleSearch';
import { splitIntoWords } from './tokenize';

export interface ProblemIndex<Item> {
  titleIndex: TitleIndex<{ title: string; problem: Item; alias: string | null }>;
}

export interface ProblemMatch<Item> {
  problem: Item;
  /** The alias that matched better than the title. */
  alias: string | null;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Equal scores keep the order of `problems`. */
export function createProblemIndex<Item extends Pick<Problem, 'id' | 'title'>>(
  problems: Item[],
  aliases: Alias[],
): ProblemIndex<Item> {
  const titleIndex = createTitleIndex(
    problems.flatMap((problem) => [
      { title: problem.title, problem, alias: null },
      ...aliases
        .filter(({ problemId }) => problemId === problem.id)
        .map(({ title }) => ({ title, problem, alias: title as string | null })),
    ]),
  );
  return { titleIndex };
}

/** Returns the problems to show while `text` is being typed, best first. */
export function suggestProblems<Item>(
  index: ProblemIndex<Item>,
  text: string,
): ProblemMatch<Item>[] {
  const matches = searchTitles(index.titleIndex, text, SUGGESTION_COUNT).map(({ item }) => item);
  return matches.filter(
    (match, position) => matches.findIndex(({ problem }) => problem === match.problem) === position,
  );
}

/** Returns up to three problems that the finished `title` may repeat, best first. */
export function findRepeatCandidates<Item>(
  index: ProblemIndex<Item>,
  title: string,
): ProblemMatch<Item>[] {
  const match = findNearDuplicate(index.titleIndex, title);
  return match ? [match] : [];
}

/** Splits `title` into the words that match `typedText` and the text between them. */
export function splitByMatch(title: string, typedText: string): TextSegment[] {
  const typedWords = splitIntoWords(typedText);
  return title.split(/(\s+)/).map((text) => ({
    text,
    isMatch: splitIntoWords(text).some((word) => typedWords.includes(word)),
  }));
}
