import type { KeyedAlias, ProblemOption } from '@/types/aggregates';
import { compareText, createTextKey } from '@/utils/common/text';

type JoinCandidate = Pick<ProblemOption, 'titleKey' | 'status' | 'lastSolvedAt'>;

/** Returns the problem that a typed title joins: the open one, else the one solved last. */
export function findProblemByTitle<Candidate extends JoinCandidate>(
  problems: Candidate[],
  title: string,
): Candidate | undefined {
  const titleKey = createTextKey(title);
  const matches = problems
    .filter((problem) => problem.titleKey === titleKey)
    .sort((left, right) => compareText(right.lastSolvedAt ?? '', left.lastSolvedAt ?? ''));
  return matches.find((problem) => problem.status === 'open') ?? matches[0];
}

/** Returns the problem that has `title` as an alias. A problem's own title takes precedence. */
export function findProblemByAlias<Item extends { id: string }>(
  problems: Item[],
  aliases: KeyedAlias[],
  title: string,
): Item | undefined {
  const titleKey = createTextKey(title);
  const alias = aliases.find((candidate) => candidate.titleKey === titleKey);
  return alias && problems.find(({ id }) => id === alias.problemId);
}
