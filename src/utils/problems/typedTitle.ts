import type { KeyedAlias, ProblemOption } from '@/types/aggregates';
import { createSearchKey } from '@/utils/common/text';
import {
  findCloseMatches,
  findRepeatCandidates,
  type ProblemIndex,
  type ProblemMatch,
} from '@/utils/matching/problemMatcher';

import { findProblemByAlias, findProblemByTitle } from './joinRules';

/** Every title and alias. It is read when the user starts to type, not when the form opens. */
export interface ProblemCatalog {
  /** Latest occurrence first. */
  problems: ProblemOption[];
  aliases: KeyedAlias[];
  index: ProblemIndex<ProblemOption>;
}

/** Returns the problem that `title` joins without a question: by its title, else by an alias. */
export function findJoinedMatch(
  { problems, aliases }: ProblemCatalog,
  title: string,
): ProblemMatch<ProblemOption> | undefined {
  const titleOwner = findProblemByTitle(problems, title);
  if (titleOwner) return { problem: titleOwner, alias: null };
  const aliasOwner = findProblemByAlias(problems, aliases, title);
  return aliasOwner && { problem: aliasOwner, alias: title };
}

/**
 * Whether `title`, typed over the title of `stored`, corrects it. An alias or another problem's title
 * does not and, with `canBePartial`, neither does text that `stored.title` contains.
 */
export function isTitleCorrection(
  catalog: ProblemCatalog,
  stored: ProblemOption,
  title: string,
  canBePartial: boolean,
): boolean {
  const joined = findJoinedMatch(catalog, title);
  const isOtherName = joined && (joined.problem.id !== stored.id || joined.alias !== null);
  if (title === stored.title || isOtherName) return false;
  const isClose = findCloseMatches(catalog.index, title).some(({ id }) => id === stored.id);
  if (canBePartial)
    return isClose && !createSearchKey(stored.title).includes(createSearchKey(title));
  const bestMatch = joined ?? findRepeatCandidates(catalog.index, title)[0];
  return isClose || bestMatch?.problem.id === stored.id;
}
