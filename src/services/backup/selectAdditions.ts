import type { DatasetOutline } from '@/services/readDataset';
import type { Alias, Dataset, Preset, Solution, Timestamp } from '@/types/model';
import { groupBy } from '@/utils/common/groupBy';
import { createPairKey } from '@/utils/problems/distinctions';

import { getNameKey, getTitleKey, joinByKey } from './joinDuplicates';
import { joinProblems } from './joinProblems';
import { excludeIds, selectUnique } from './recordFilters';
import { redirectReferences, type JoinedIds } from './redirectReferences';

/** Returns the IDs of the problems that have an occurrence, a solution or a preset. */
function collectUsedProblemIds(
  tables: Pick<Dataset, 'occurrences' | 'solutions' | 'presets'>,
): Set<string> {
  const records = [...tables.occurrences, ...tables.solutions, ...tables.presets];
  return new Set(records.map(({ problemId }) => problemId));
}

/** As in a merge, the title of a joined problem becomes an alias, unless two problems share it. */
function createJoinAliases({ problems }: Dataset, problemIds: JoinedIds): Alias[] {
  const problemsByTitleKey = groupBy(problems, getTitleKey);
  return problems.flatMap(({ id, title }) => {
    const problemId = problemIds.get(id);
    const hasUniqueTitle = problemsByTitleKey.get(getTitleKey({ title }))?.length === 1;
    return problemId && hasUniqueTitle ? [{ id, problemId, title }] : [];
  });
}

/** An open problem has no active solution, so one that is added to it ends at `now`. */
function markSolutionsReopened(
  solutions: Solution[],
  stored: DatasetOutline,
  now: Timestamp,
): Solution[] {
  const openProblems = stored.problems.filter(({ status }) => status === 'open');
  const openIds = new Set(openProblems.map(({ id }) => id));
  return solutions.map((solution) =>
    openIds.has(solution.problemId)
      ? { ...solution, reopenedAt: solution.reopenedAt ?? now }
      : solution,
  );
}

function orderAfter(presets: Preset[], storedPresets: Preset[]): Preset[] {
  const firstOrder = Math.max(-1, ...storedPresets.map(({ sortOrder }) => sortOrder)) + 1;
  return [...presets]
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .map((preset, index) => ({ ...preset, sortOrder: firstOrder + index }));
}

/** Returns the records to insert so that `stored` also holds `backup`. No stored record changes. */
export function selectAdditions(stored: DatasetOutline, backup: Dataset, now: Timestamp): Dataset {
  const unknownCategories = excludeIds(backup.categories, stored.categories);
  const categoryIds = joinByKey([...stored.categories, ...unknownCategories], getNameKey);
  const problemIds = joinProblems(stored, backup);
  const joined = redirectReferences(backup, categoryIds, problemIds);
  const occurrences = excludeIds(joined.occurrences, stored.occurrences);
  const solutions = excludeIds(joined.solutions, stored.solutions);
  const presets = excludeIds(joined.presets, stored.presets);

  // A problem whose records are all stored under other problems would come back empty.
  const usedIds = collectUsedProblemIds(joined);
  const neededIds = collectUsedProblemIds({ occurrences, solutions, presets });
  const problems = excludeIds(joined.problems, stored.problems).filter(
    ({ id }) => neededIds.has(id) || !usedIds.has(id),
  );

  const allProblems = [...stored.problems, ...problems];
  const allProblemIds = new Set(allProblems.map(({ id }) => id));
  const aliases = excludeIds(
    [...createJoinAliases(backup, problemIds), ...joined.aliases],
    stored.aliases,
  ).filter(({ problemId }) => allProblemIds.has(problemId));
  const distinctions = excludeIds(joined.distinctions, stored.distinctions).filter(
    (pair) => allProblemIds.has(pair.problemId) && allProblemIds.has(pair.otherProblemId),
  );

  return {
    categories: excludeIds(joined.categories, stored.categories),
    problems,
    occurrences,
    solutions: markSolutionsReopened(solutions, stored, now),
    presets: orderAfter(presets, stored.presets),
    aliases: selectUnique(aliases, getTitleKey, [...stored.aliases, ...allProblems]),
    distinctions: selectUnique(distinctions, createPairKey, stored.distinctions),
  };
}
