import type { ProblemSummary } from '@/types/aggregates';
import type { Category, Timestamp } from '@/types/model';
import type { AnalyticsPeriod } from '@/types/preferences';
import type { Reader } from '@/types/repository';
import { getPeriodRange, getRecentSince } from '@/utils/common/timeRanges';

import { loadSolutionHeadlines, type SolutionHeadline } from './comparison';

/** Identifies a category bar of Analytics. */
export interface BarReference {
  categoryId: string;
  period: AnalyticsPeriod;
}

export interface BarFilter {
  category: Category;
  period: AnalyticsPeriod;
}

export interface ProblemList {
  /** With a `filter`, their figures count only the occurrences behind its bar. */
  problems: ProblemSummary[];
  /** Null when no bar was given, or when its category no longer exists. */
  filter: BarFilter | null;
  /** Whether any problem exists, whatever the filter. */
  hasProblems: boolean;
  headlines: SolutionHeadline[];
  /** Solved problems that have recurred recently, since their fix. */
  stillHappeningIds: string[];
}

const MIN_STILL_HAPPENING_COUNT = 3;

export function loadProblemSummaries(reader: Reader, now: Date): Promise<ProblemSummary[]> {
  return reader.listProblemSummaries(getRecentSince(now));
}

async function findBarFilter(reader: Reader, bar: BarReference): Promise<BarFilter | null> {
  const category = (await reader.listCategories()).find(({ id }) => id === bar.categoryId);
  return category ? { category, period: bar.period } : null;
}

async function restrictToBar(
  reader: Reader,
  now: Date,
  problems: ProblemSummary[],
  { category, period }: BarFilter,
): Promise<ProblemSummary[]> {
  const range = getPeriodRange(period, now, await reader.findOccurrenceBounds());
  const activities = await reader.sumCategoryByProblem(category.id, range, getRecentSince(now));
  const problemsById = new Map(problems.map((problem) => [problem.id, problem]));
  return activities.flatMap(({ problemId, ...activity }) => {
    const problem = problemsById.get(problemId);
    return problem ? [{ ...problem, ...activity }] : [];
  });
}

async function listStillHappeningIds(
  reader: Reader,
  recentSince: Timestamp,
  problems: ProblemSummary[],
  headlines: SolutionHeadline[],
): Promise<string[]> {
  const frequentIds = new Set(
    problems
      .filter(({ recentCount }) => recentCount >= MIN_STILL_HAPPENING_COUNT)
      .map(({ id }) => id),
  );
  const ids: string[] = [];
  for (const { problemId, solvedAt } of headlines) {
    if (!frequentIds.has(problemId)) continue;
    const since = solvedAt > recentSince ? solvedAt : recentSince;
    const { count } = await reader.sumProblem(problemId, since);
    if (count >= MIN_STILL_HAPPENING_COUNT) ids.push(problemId);
  }
  return ids;
}

export async function loadProblemList(
  reader: Reader,
  now: Date,
  bar?: BarReference,
): Promise<ProblemList> {
  const [problems, headlines, filter] = await Promise.all([
    loadProblemSummaries(reader, now),
    loadSolutionHeadlines(reader, now),
    bar ? findBarFilter(reader, bar) : null,
  ]);
  return {
    problems: filter ? await restrictToBar(reader, now, problems, filter) : problems,
    filter,
    hasProblems: problems.length > 0,
    headlines,
    stillHappeningIds: await listStillHappeningIds(
      reader,
      getRecentSince(now),
      problems,
      headlines,
    ),
  };
}
