import moment from 'moment';

import { loadAnalytics } from '@/services/queries/analytics';
import { loadComparison } from '@/services/queries/comparison';
import { loadProblemSummaries } from '@/services/queries/problemList';
import { rankProblems } from '@/utils/problems/ranking';

import CASES from '../../fixtures/expectedResults.json';
import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createCategory,
  createDataset,
  createOccurrence,
  createProblem,
  createSolution,
} from '../../support/factories';

const MONDAY = 1;

function createCaseDataset({ occurrences, solvedAt }) {
  const listNames = (field) => [...new Set(occurrences.map((occurrence) => occurrence[field]))];
  const categories = listNames('category').map((name) => createCategory({ id: name, name }));
  const status = solvedAt ? 'solved' : 'open';
  return createDataset({
    categories,
    problems: listNames('problem').map((title) =>
      createProblem({ id: title, title, status, categoryId: categories[0].id }),
    ),
    occurrences: occurrences.map(({ problem, category, ...fields }) =>
      createOccurrence({ ...fields, problemId: problem, categoryId: category }),
    ),
    solutions: solvedAt
      ? [createSolution({ problemId: 'A', solvedAt: new Date(solvedAt).toISOString() })]
      : [],
  });
}

describe.each(REPOSITORIES)('independently computed cases on %s', (_name, openContext) => {
  async function openCase(input) {
    setTimeZone(input.timeZone);
    return Object.assign(await openContext(createCaseDataset(input)), { now: new Date(input.now) });
  }

  it.each(CASES.ranking)('ranking: $name', async ({ input, expected }) => {
    const problems = await runQuery(await openCase(input), loadProblemSummaries);
    const listTitles = (sort) => rankProblems(problems, sort).map(({ title }) => title);
    const totals = problems.map(({ title, minutes, count, recentCount, lastOccurredAt }) => [
      title,
      { time: minutes, count, recent: recentCount, latest: lastOccurredAt },
    ]);
    expect({
      totals: Object.fromEntries(totals),
      order: { time: listTitles('time'), count: listTitles('count'), recent: listTitles('recent') },
    }).toEqual(expected);
  });

  it.each(CASES.comparison)('comparison: $name', async ({ input, expected }) => {
    const context = await openCase(input);
    const { preselectedDays, windowDays, elapsedDays, isComplete, count, minutes, average } =
      expected;
    expect((await runQuery(context, loadComparison, 'A')).windowDays).toBe(preselectedDays);
    expect(
      await runQuery(context, loadComparison, 'A', { windowDays: input.windowDays }),
    ).toMatchObject({
      windowDays,
      elapsedDays,
      isComplete,
      count,
      minutes,
      average,
    });
  });

  it.each(CASES.analytics)('analytics: $name', async ({ input, expected }) => {
    const { totals, buckets, categories } = await runQuery(
      await openCase(input),
      loadAnalytics,
      input.period,
      MONDAY,
    );
    expect({
      ...totals,
      start: buckets[0].start,
      bucketCount: buckets.length,
      buckets: Object.fromEntries(
        buckets.map(({ start, minutes }) => [moment(start).format('YYYY-MM-DD'), minutes]),
      ),
      categories: Object.fromEntries(
        categories.map(({ categoryName, minutes }) => [categoryName, minutes]),
      ),
    }).toEqual(expected);
  });
});
