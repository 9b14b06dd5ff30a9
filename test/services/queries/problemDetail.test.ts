import { loadProblemDetail } from '@/services/queries/problemDetail';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createPopulatedDataset,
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
  async function loadPrinterDetail(dataset) {
    return runQuery(await openContext(dataset), loadProblemDetail, 'printer', 1);
  }

  it.each([
    ['over 30 days for a long history', [60, 20, 10, 1], 365],
    ['over the days since the first occurrence', [15, 10, 1], 730],
    ['as null with two occurrences in 30 days', [60, 10, 1], null],
    ['as null with under 14 days of history', [13.9, 10, 1], null],
  ])('estimates yearly minutes %s', async (_case, daysAgoList, expectedMinutes) => {
    const dataset = createDataset({ occurrences: createOccurrences(daysAgoList) });
    expect((await loadPrinterDetail(dataset)).yearlyMinutes).toBe(expectedMinutes);
  });

  it('estimates no yearly minutes for a solved problem', async () => {
    const dataset = createSolvedDataset({ occurrences: createOccurrences([20, 10, 1]) });
    expect((await loadPrinterDetail(dataset)).yearlyMinutes).toBeNull();
  });

  it('has no current fix after reopening', async () => {
    const solutions = [createSolution({ reopenedAt: getDaysAgo(1) })];
    expect((await loadPrinterDetail(createDataset({ solutions }))).currentComparison).toBeNull();
  });

  it("lists only the problem's own aliases and presets", async () => {
    expect(await loadPrinterDetail(createPopulatedDataset())).toMatchObject({
      aliases: [{ title: 'Paper stuck' }],
      presetLabels: ['Jam'],
    });
  });
});
