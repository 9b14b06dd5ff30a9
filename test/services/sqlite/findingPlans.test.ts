import { loadSolutionHeadlines } from '@/services/queries/comparison';
import { loadPatterns } from '@/services/queries/patterns';

import { runQuery } from '../../support/dataContext';
import { collectPlanSteps, expectIndexRangesOnly } from '../../support/queryPlans';

it('reaches occurrences only through an index range for the headlines', async () => {
  expectIndexRangesOnly(
    await collectPlanSteps((context) => runQuery(context, loadSolutionHeadlines)),
  );
});

it("reads only one problem's occurrences in the weeks of Patterns", async () => {
  const [firstStep] = await collectPlanSteps((context) =>
    runQuery(context, loadPatterns, 'printer', 1),
  );
  expect(firstStep).toMatch(/^SEARCH .*\(problem_id=\? AND occurred_at>\? AND occurred_at<\?\)$/);
});
