import type { Dataset, Occurrence, Problem } from '@/types/model';
import type {
  MatchedText,
  OccurrenceFilter,
  ProblemSearchHit,
  SearchReader,
  SearchTerm,
} from '@/types/readers/searchReader';
import { groupBy } from '@/utils/common/groupBy';
import { compareText, createSearchKey } from '@/utils/common/text';

import {
  compareNewestFirst,
  filterByProblem,
  filterByRange,
  getById,
  sortById,
  sumOccurrences,
} from './collections';

function containsTerm(searchKey: string, term: SearchTerm): boolean {
  return searchKey.includes(term.key) || searchKey.includes(term.spacedKey);
}

/** `texts` are the problem's aliases and contexts. Returns no match when a term is in none of them. */
function matchProblem(
  problem: Problem,
  texts: MatchedText[],
  terms: SearchTerm[],
): ProblemSearchHit[] {
  const titleKey = createSearchKey(problem.title);
  const missingTerms = terms.filter((term) => !containsTerm(titleKey, term));
  if (missingTerms.length === 0) return [{ problemId: problem.id, matchedText: null }];

  const candidates = texts.map((matchedText) => {
    const key = createSearchKey(matchedText.text);
    return { matchedText, key, terms: missingTerms.filter((term) => containsTerm(key, term)) };
  });
  const foundTerms = new Set(candidates.flatMap((candidate) => candidate.terms));
  if (foundTerms.size < missingTerms.length) return [];

  candidates.sort(
    (left, right) =>
      compareText(left.matchedText.kind, right.matchedText.kind) ||
      compareText(left.key, right.key),
  );
  const best =
    candidates.find((candidate) => candidate.terms.length === missingTerms.length) ??
    candidates.find((candidate) => candidate.terms.length > 0);
  return [{ problemId: problem.id, matchedText: best!.matchedText }];
}

function filterOccurrences(data: Dataset, { problemId, terms }: OccurrenceFilter): Occurrence[] {
  const occurrences = problemId ? filterByProblem(data.occurrences, problemId) : data.occurrences;
  if (terms.length === 0) return [...occurrences];
  const titlesById = new Map(data.problems.map(({ id, title }) => [id, title]));
  // Each text is folded once, so that the benchmark's baseline is not needlessly slow.
  const keysByText = new Map<string, string>();
  function getSearchKey(text: string): string {
    if (!keysByText.has(text)) keysByText.set(text, createSearchKey(text));
    return keysByText.get(text)!;
  }
  return occurrences.filter((occurrence) => {
    const texts = [titlesById.get(occurrence.problemId)!, occurrence.context, occurrence.note];
    return terms.every((term) => texts.some((text) => containsTerm(getSearchKey(text), term)));
  });
}

export function createFakeSearchReader(data: Dataset): SearchReader {
  return {
    async listProblemMatches(terms) {
      const occurrencesByProblem = groupBy(data.occurrences, ({ problemId }) => problemId);
      return sortById(data.problems).flatMap((problem) => {
        const aliases = filterByProblem(data.aliases, problem.id).map(({ title }) => title);
        const contexts = (occurrencesByProblem.get(problem.id) ?? []).map(({ context }) => context);
        const texts: MatchedText[] = [
          ...aliases.map((text) => ({ kind: 'alias' as const, text })),
          ...[...new Set(contexts)].map((text) => ({ kind: 'context' as const, text })),
        ];
        return matchProblem(problem, texts, terms);
      });
    },

    listOccurrencePage: async (filter, limit, cursor) =>
      filterOccurrences(data, filter)
        .filter((occurrence) => !cursor || compareNewestFirst(cursor, occurrence) < 0)
        .sort(compareNewestFirst)
        .slice(0, limit)
        .map((occurrence) => ({
          ...occurrence,
          problemTitle: getById(data.problems, occurrence.problemId).title,
          categoryColor: getById(data.categories, occurrence.categoryId).color,
        })),

    sumMatches: async (filter) => sumOccurrences(filterOccurrences(data, filter)),

    async sumMatchesByRange(filter, ranges) {
      // The ranges of a page are close together, so the occurrences are narrowed to their span first.
      const boundaries = ranges.flatMap(({ start, end }) => [start, end]).sort();
      const span = { start: boundaries[0] ?? '', end: boundaries.at(-1) ?? '' };
      const occurrences = filterByRange(data.occurrences, span);
      const matches = filterOccurrences({ ...data, occurrences }, filter);
      return ranges.map((range) => sumOccurrences(filterByRange(matches, range)));
    },

    async findNextMatchTime(filter, since) {
      const times = filterOccurrences(data, filter).map(({ occurredAt }) => occurredAt);
      return times.filter((time) => time >= since).sort()[0] ?? null;
    },
  };
}
