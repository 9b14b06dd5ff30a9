import { logOccurrence } from '@/services/occurrences';
import { loadAnalytics } from '@/services/queries/analytics';
import { loadComparison } from '@/services/queries/comparison';
import { loadHome } from '@/services/queries/home';
import { loadProblemDetail } from '@/services/queries/problemDetail';
import { loadProblemSummaries } from '@/services/queries/problemList';

import { openSqliteContext, runQuery } from '../../support/dataContext';
import {
  createOccurrence,
  createOccurrenceInput,
  createPopulatedDataset,
} from '../../support/factories';
import { convertParameters } from '../../support/nodeConnection';

/** Returns the plan steps of every SELECT that `runOperation` executes. */
async function collectPlanSteps(runOperation) {
  const context = await openSqliteContext(createPopulatedDataset());
  const steps = [];
  context.connection.onStatement = (sql, parameters) => {
    if (!sql.trim().startsWith('SELECT')) return;
    const plan = context.connection.database
      .prepare(`EXPLAIN QUERY PLAN ${sql}`)
      .all(convertParameters(parameters));
    steps.push(...plan.map(({ detail }) => detail));
  };
  await runOperation(context);
  return steps;
}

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
  const steps = await collectPlanSteps(runOperation);
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH occurrences USING COVERING INDEX/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN occurrences/));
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
  const [firstStep] = await collectPlanSteps((context) => runQuery(context, loadHome));
  expect(firstStep).toMatch(/^SEARCH occurrences USING INDEX occurrences_by_time/);
});

it('seeks to the cursor when paging', async () => {
  const [firstStep] = await collectPlanSteps(({ repository }) =>
    repository.read((reader) => reader.listProblemOccurrences('printer', 50, createOccurrence())),
  );
  expect(firstStep).toMatch(/occurrences_by_problem \(problem_id=\? AND occurred_at<\?\)/);
});
