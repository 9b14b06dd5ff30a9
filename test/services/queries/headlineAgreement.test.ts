import * as fc from 'fast-check';

import { loadAnalytics } from '@/services/queries/analytics';
import { loadProblemDetail } from '@/services/queries/problemDetail';
import { loadProblemList } from '@/services/queries/problemList';
import { selectProblems } from '@/utils/problems/problemSelection';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createOccurrence,
  createPopulatedDataset,
  createSolution,
  getDaysAgo,
} from '../../support/factories';

const MONDAY = 1;
const timeArbitrary = fc.nat(60 * 24).map((hoursAgo) => getDaysAgo(hoursAgo / 24));

const datasetArbitrary = fc
  .record({
    solvedAt: timeArbitrary,
    // A merge can bring in a failed fix that is newer than the current one.
    failedSolvedAt: timeArbitrary,
    occurrences: fc.array(
      fc.record({
        problemId: fc.constantFrom('printer', 'train'),
        minutes: fc.integer({ min: 1, max: 60 }),
        occurredAt: timeArbitrary,
      }),
      { maxLength: 40, size: 'max' },
    ),
  })
  .map(({ solvedAt, failedSolvedAt, occurrences }) => ({
    ...createPopulatedDataset(),
    solutions: [
      createSolution({ solvedAt }),
      createSolution({ id: 'failed', solvedAt: failedSolvedAt, reopenedAt: getDaysAgo(0) }),
    ],
    occurrences: occurrences.map((fields) => createOccurrence(fields)),
  }));

it.each(REPOSITORIES)(
  'gives a fix one headline on Detail, on its row and in Analytics on %s',
  (_name, openContext) =>
    fc.assert(
      fc.asyncProperty(
        datasetArbitrary,
        fc.constantFrom('7d', '30d', '90d', '12m', 'all'),
        async (dataset, period) => {
          const context = await openContext(dataset);
          const { currentComparison } = await runQuery(
            context,
            loadProblemDetail,
            'printer',
            MONDAY,
          );
          const { solutionHeadlines } = await runQuery(context, loadAnalytics, period, MONDAY);
          const { items } = selectProblems(await runQuery(context, loadProblemList), {
            matches: null,
            sort: 'time',
            includesSolved: true,
          });
          const row = items.find(({ id }) => id === 'printer');
          expect([row.headline, ...solutionHeadlines]).toMatchObject([
            currentComparison.headline,
            currentComparison.headline,
          ]);
        },
      ),
      { seed: 20270112, numRuns: 80 },
    ),
);
