import type { Dataset } from '@/types/model';
import { orderPair } from '@/utils/problems/distinctions';

/** Maps the ID of a record to the ID of the record that it joins. */
export type JoinedIds = Map<string, string>;

/** Removes the joined categories and problems, and points every reference to their targets. */
export function redirectReferences(
  dataset: Dataset,
  categoryIds: JoinedIds,
  problemIds: JoinedIds,
): Dataset {
  const hasJoins = categoryIds.size + problemIds.size > 0;
  const getProblemId = (id: string): string => problemIds.get(id) ?? id;

  function redirectCategory<Value extends { categoryId: string }>(record: Value): Value {
    const categoryId = categoryIds.get(record.categoryId);
    return categoryId === undefined ? record : { ...record, categoryId };
  }

  function redirectProblem<Value extends { problemId: string }>(record: Value): Value {
    const problemId = problemIds.get(record.problemId);
    return problemId === undefined ? record : { ...record, problemId };
  }

  return {
    categories: dataset.categories.filter(({ id }) => !categoryIds.has(id)),
    problems: dataset.problems.filter(({ id }) => !problemIds.has(id)).map(redirectCategory),
    occurrences: hasJoins
      ? dataset.occurrences.map(redirectCategory).map(redirectProblem)
      : dataset.occurrences,
    solutions: dataset.solutions.map(redirectProblem),
    presets: dataset.presets.map(redirectProblem),
    aliases: dataset.aliases.map(redirectProblem),
    distinctions: dataset.distinctions
      .map(({ id, problemId, otherProblemId }) => ({
        id,
        ...orderPair(getProblemId(problemId), getProblemId(otherProblemId)),
      }))
      .filter(({ problemId, otherProblemId }) => problemId !== otherProblemId),
  };
}
