import { logOccurrence } from '@/services/occurrences';
import { loadAnalytics } from '@/services/queries/analytics';
import { loadComparison } from '@/services/queries/comparison';
import { loadHome } from '@/services/queries/home';
import { loadProblemDetail } from '@/services/queries/problemDetail';
import { loadProblemSummaries } from '@/services/queries/problemList';

import { runQuery } from '../../support/dataContext';
import { createOccurrenceInput } from '../../support/factories';
import { collectPlanSteps, expectIndexRangesOnly } from '../../support/queryPlans';

it.each([
  ['ranking', (context) => runQuery(context, loadProblemSummaries)],
  ['detail', (context) => runQuery(context, loadProblemDetail, 'printer')],
  ['comparison', (context) => runQuery(context, loadComparison, 'printer')],
  ['analytics', (context) => runQuery(context, loadAnalytics, '30d', 1)],
  [
    'logging',
    (context) => logOccurrence(context, createOccurrenceInput({ problem: { id: 'train' } })),
  ],
])('reaches occurrences only through an index range for %s', async (_name, runOperation) => {
  expectIndexRangesOnly(await collectPlanSteps(runOperation));
});

it('narrows the latest occurrences to a range of the time index before sorting', async () => {
  const [firstStep] = await collectPlanSteps(({ repository }) =>
    repository.read((reader) => reader.listLatestOccurrences(5)),
  );
  expect(firstStep).toBe('SEARCH occurrences USING INDEX occurrences_by_time (occurred_at>?)');
});

it("reads a problem's occurrences without sorting all of them", async () => {
  const steps = await collectPlanSteps(({ repository }) =>
    repository.read((reader) => reader.listProblemOccurrences('printer', 5)),
  );
  expect(steps).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});

it("reads today's totals from a range of the time index", async () => {
  const steps = await collectPlanSteps((context) => runQuery(context, loadHome));
  expect(steps).toContainEqual(
    expect.stringMatching(/^SEARCH occurrences USING INDEX occurrences_by_time/),
  );
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN occurrences$/));
});
