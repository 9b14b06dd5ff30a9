import type { Dataset, Problem } from '@/types/model';
import type {
  MatchedText,
  ProblemMatch,
  SearchReader,
  SearchTerm,
} from '@/types/readers/searchReader';
import { compareText, createSearchKey, createTextKey } from '@/utils/common/text';

import { compareNewestFirst, filterByProblem, groupOccurrences, sortById } from './collections';

function containsTerm(searchKey: string, term: SearchTerm): boolean {
  return searchKey.includes(term.key) || searchKey.includes(term.spacedKey);
}

/** `texts` are the problem's aliases and contexts. Returns no match when a term is in none of them. */
function matchProblem(problem: Problem, texts: MatchedText[], terms: SearchTerm[]): ProblemMatch[] {
  const titleKey = createSearchKey(problem.title);
  const missingTerms = terms.filter((term) => !containsTerm(titleKey, term));
  if (missingTerms.length === 0) return [{ problemId: problem.id, matchedText: null }];

  const candidates = texts.map((matchedText) => {
    const key = createSearchKey(matchedText.text);
    return { matchedText, key, terms: missingTerms.filter((term) => containsTerm(key, term)) };
  });
  const foundTerms = new Set(candidates.flatMap((candidate) => candidate.terms));
  if (foundTerms.size < missingTerms.length) return [];

  const [best] = candidates.sort(
    (left, right) =>
      right.terms.length - left.terms.length ||
      compareText(left.matchedText.kind, right.matchedText.kind) ||
      compareText(left.key, right.key),
  );
  return [{ problemId: problem.id, matchedText: best!.matchedText }];
}

export function createFakeSearchReader(data: Dataset): SearchReader {
  return {
    async listProblemMatches(terms) {
      const occurrencesByProblem = groupOccurrences(data.occurrences, ({ problemId }) => problemId);
      return sortById(data.problems).flatMap((problem) => {
        const aliases = filterByProblem(data.aliases, problem.id).map(({ title }) => title);
        // Last inserted first: that spelling stands for all the contexts that share its key.
        const contexts = (occurrencesByProblem.get(problem.id) ?? [])
          .map(({ context }) => context)
          .reverse();
        const texts: MatchedText[] = [
          ...aliases.map((text) => ({ kind: 'alias' as const, text })),
          ...[...new Set(contexts)].map((text) => ({ kind: 'context' as const, text })),
        ];
        return matchProblem(problem, texts, terms);
      });
    },

    listOccurrencePage: async (problemId, limit, cursor) =>
      filterByProblem(data.occurrences, problemId)
        .sort(compareNewestFirst)
        .filter((occurrence) => !cursor || compareNewestFirst(cursor, occurrence) < 0)
        .slice(0, limit),

    async searchProblemIds(key) {
      const problems = data.problems.filter(({ title }) => createTextKey(title).includes(key));
      const occurrences = data.occurrences.filter(({ context }) =>
        createSearchKey(context).includes(key),
      );
      const ids = [
        ...problems.map(({ id }) => id),
        ...occurrences.map(({ problemId }) => problemId),
      ];
      return [...new Set(ids)].sort();
    },
  };
}
