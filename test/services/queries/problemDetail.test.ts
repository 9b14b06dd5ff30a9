import { loadComparison } from '@/services/queries/comparison';
import { loadProblemDetail } from '@/services/queries/problemDetail';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
} from '../../support/factories';

function createOccurrences(daysAgoList) {
  return daysAgoList.map((daysAgo) =>
    createOccurrence({ minutes: 10, occurredAt: getDaysAgo(daysAgo) }),
  );
}

describe.each(REPOSITORIES)('problem detail on %s', (_name, openContext) => {
  it.each([
    ['over 30 days for a long history', [60, 20, 10, 1], 365],
    ['over the days since the first occurrence', [15, 10, 1], 730],
    ['as null with two occurrences in 30 days', [60, 10, 1], null],
    ['as null with under 14 days of history', [13.9, 10, 1], null],
  ])('estimates yearly minutes %s', async (_case, daysAgoList, expectedMinutes) => {
    const context = await openContext(
      createDataset({ occurrences: createOccurrences(daysAgoList) }),
    );
    expect((await runQuery(context, loadProblemDetail, 'printer')).yearlyMinutes).toBe(
      expectedMinutes,
    );
  });

  it('estimates no yearly minutes for a solved problem', async () => {
    const context = await openContext(
      createSolvedDataset({ occurrences: createOccurrences([20, 10, 1]) }),
    );
    expect((await runQuery(context, loadProblemDetail, 'printer')).yearlyMinutes).toBeNull();
  });

  it('has no comparison without a solution', async () => {
    expect(await runQuery(await openContext(), loadComparison, 'printer')).toBeNull();
  });

  it('anchors the comparison at the latest solution, reopened or not', async () => {
    const reopenedAt = getDaysAgo(1);
    const solutions = [
      createSolution({ id: 'old', solvedAt: getDaysAgo(90), reopenedAt }),
      createSolution({ reopenedAt }),
    ];
    const context = await openContext(
      createDataset({ solutions, occurrences: createOccurrences([8, 9, 0.5]) }),
    );
    expect((await runQuery(context, loadComparison, 'printer')).count).toEqual({
      before: 2,
      after: 1,
      changePercent: -50,
    });
  });

  it.each([
    [10, getDaysAgo(10)],
    [14, null],
  ])('reports when logging began for a first occurrence %d days ago', async (daysAgo, expected) => {
    const context = await openContext(
      createSolvedDataset({ occurrences: createOccurrences([daysAgo]) }),
    );
    expect((await runQuery(context, loadComparison, 'printer')).loggingBeganAt).toBe(expected);
  });
});
