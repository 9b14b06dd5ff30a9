import { openSqliteContext } from './dataContext';
import { createPopulatedDataset } from './factories';
import { convertParameters } from './nodeConnection';

/** Returns the plan steps of every SELECT that `runOperation` executes. */
export async function collectPlanSteps(runOperation) {
  const context = await openSqliteContext(createPopulatedDataset());
  const steps = [];
  context.connection.onStatement = (sql, parameters) => {
    if (!/^\s*(SELECT|WITH)\b/.test(sql)) return;
    const plan = context.connection.database
      .prepare(`EXPLAIN QUERY PLAN ${sql}`)
      .all(convertParameters(parameters));
    steps.push(...plan.map(({ detail }) => detail));
  };
  await runOperation(context);
  return steps;
}

export function expectIndexRangesOnly(steps) {
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH occurrences USING COVERING INDEX/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN occurrences/));
}
