import * as fc from 'fast-check';

import { loadAnalytics } from '@/services/queries/analytics';
import { loadProblemList } from '@/services/queries/problemList';
import { sumTotals } from '@/utils/common/totals';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import { createOccurrence, createPopulatedDataset, getDaysAgo } from '../../support/factories';
import { collectPlanSteps, expectIndexRangesOnly } from '../../support/queryPlans';

const MONDAY = 1;
const OFFICE_WEEK = { categoryId: 'office', period: '7d' };

const occurrenceArbitrary = fc
  .record({
    problemId: fc.constantFrom('printer', 'train'),
    categoryId: fc.constantFrom('office', 'commute'),
    minutes: fc.integer({ min: 1, max: 1440 }),
    // Negative ages are those of a phone whose clock was set back.
    hoursAgo: fc.oneof(
      fc.integer({ min: -48, max: 8 * 24 }),
      fc.integer({ min: -60 * 24, max: 500 * 24 }),
    ),
  })
  .map(({ hoursAgo, ...fields }) =>
    createOccurrence({ ...fields, occurredAt: getDaysAgo(hoursAgo / 24) }),
  );

describe.each(REPOSITORIES)('the list behind a bar on %s', (_name, openContext) => {
  function openOccurrences(occurrences) {
    return openContext({ ...createPopulatedDataset(), occurrences });
  }

  it('adds up to the bar, for any data and period', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(occurrenceArbitrary, { minLength: 1, maxLength: 20 }),
        fc.constantFrom('7d', '30d', '90d', '12m', 'all'),
        async (occurrences, period) => {
          const context = await openOccurrences(occurrences);
          const { categories } = await runQuery(context, loadAnalytics, period, MONDAY);
          for (const { categoryId, count, minutes } of categories) {
            const { problems } = await runQuery(context, loadProblemList, { categoryId, period });
            expect(sumTotals(problems)).toEqual({ count, minutes });
          }
        },
      ),
      { seed: 20270112, numRuns: 100 },
    ));

  it('leaves out events of other categories and of earlier days', async () => {
    const context = await openOccurrences([
      createOccurrence({ minutes: 12, occurredAt: getDaysAgo(2) }),
      createOccurrence({ minutes: 600, occurredAt: getDaysAgo(10) }),
      createOccurrence({ minutes: 30, categoryId: 'commute' }),
      createOccurrence({ minutes: 6, problemId: 'train' }),
    ]);
    expect((await runQuery(context, loadProblemList, OFFICE_WEEK)).problems).toMatchObject([
      { id: 'printer', minutes: 12, count: 1, recentCount: 1, lastOccurredAt: getDaysAgo(2) },
      { id: 'train', minutes: 6, count: 1, recentCount: 1 },
    ]);
  });

  it("omits the category's problems that have no event behind the bar", async () => {
    const context = await openOccurrences([createOccurrence({ occurredAt: getDaysAgo(10) })]);
    expect(await runQuery(context, loadProblemList, OFFICE_WEEK)).toMatchObject({
      problems: [],
      hasProblems: true,
    });
  });

  it('drops the filter of a deleted category', async () => {
    const context = await openOccurrences([]);
    const list = await runQuery(context, loadProblemList, { categoryId: 'gone', period: '7d' });
    expect(list).toEqual(await runQuery(context, loadProblemList));
  });
});

it('reaches the events behind a bar only through index ranges', async () => {
  expectIndexRangesOnly(
    await collectPlanSteps((context) => runQuery(context, loadProblemList, OFFICE_WEEK)),
  );
});
