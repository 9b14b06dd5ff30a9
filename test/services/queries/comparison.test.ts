import * as fc from 'fast-check';

import { mergeProblems } from '@/services/problems';
import { loadComparison, loadSolutionHeadlines } from '@/services/queries/comparison';
import { loadProblemDetail } from '@/services/queries/problemDetail';
import { isChangeSignificant } from '@/utils/comparison/chance';
import { explainHeadline } from '@/utils/comparison/comparisonText';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createProblem,
  createSolution,
  getDaysAgo,
} from '../../support/factories';

const MONDAY = 1;
const TRAIN = createProblem({ id: 'train', title: 'Late train' });

function createOccurrences(daysAgoList, fields = {}) {
  return daysAgoList.map((daysAgo) =>
    createOccurrence({ minutes: 10, occurredAt: getDaysAgo(daysAgo), ...fields }),
  );
}

/** `count` occurrences, `intervalDays` apart, from `firstDaysAgo` towards now. */
function createSeries(firstDaysAgo, count, intervalDays, fields) {
  const daysAgoList = Array.from(
    { length: count },
    (_, index) => firstDaysAgo - index * intervalDays,
  );
  return createOccurrences(daysAgoList, fields);
}

/** "Printer jam" with one fix, beside the open problem "Late train". */
function createDatasetWithSolution(solvedDaysAgo, occurrences, reopenedAt = null) {
  return createDataset({
    problems: [createProblem({ status: reopenedAt ? 'open' : 'solved' }), TRAIN],
    solutions: [createSolution({ solvedAt: getDaysAgo(solvedDaysAgo), reopenedAt })],
    occurrences,
  });
}

describe.each(REPOSITORIES)('on %s', (_name, openContext) => {
  async function compareSolution(dataset, choice) {
    return runQuery(await openContext(dataset), loadComparison, 'printer', choice);
  }

  describe('the finding', () => {
    it('leaves a quiet weekend after a Friday fix to chance', async () => {
      const workdays = [6.3, 5.3, 4.3, 3.3, 2.3].flatMap((day) => [day, day + 7, day + 14]);
      const occurrences = workdays.flatMap((daysAgo) => createSeries(daysAgo, 4, 0.05));
      const comparison = await compareSolution(createDatasetWithSolution(2, occurrences));
      expect(comparison.headline.kind).toBe('measured');
      expect(isChangeSignificant(comparison)).toBe(false);
    });

    it('calls as many shorter events unlikely to be chance', async () => {
      const comparison = await compareSolution(
        createDatasetWithSolution(14, [
          ...createSeries(27.5, 14, 1, { minutes: 19 }),
          ...createSeries(13.5, 14, 1, { minutes: 7 }),
        ]),
      );
      expect(comparison.headline.text).toBe('63% less time lost');
      expect(isChangeSignificant(comparison)).toBe(true);
    });

    describe('for 4 days of history and then 20 events in 30 days', () => {
      const dataset = createDatasetWithSolution(30, [
        ...createSeries(33.9, 8, 0.5),
        ...createSeries(29.5, 20, 1.5),
      ]);

      it('is an improvement in the preselected window', async () => {
        expect((await compareSolution(dataset)).headline.tone).toBe('positive');
      });

      it('is no verdict over 30 days, with the minutes a day', async () => {
        const comparison = await compareSolution(dataset, { windowDays: 30 });
        expect(comparison.headline.text).toBe('Only 4 days logged before the fix');
        expect(explainHeadline(comparison.headline, comparison)).toBe(
          '20 min a day then, 7 min a day since',
        );
      });
    });

    it.each([
      ['no verdict when all logging stopped', [20], 'You logged nothing in these 14 days'],
      ['a verdict when other problems are still logged', [20, 3], '100% less time lost'],
      ['a verdict when no other problem was logged before', [40], '100% less time lost'],
    ])('is %s', async (_case, otherDaysAgo, expected) => {
      const dataset = createDatasetWithSolution(14, [
        ...createSeries(27.5, 14, 1),
        ...createOccurrences(otherDaysAgo, { problemId: 'train' }),
      ]);
      expect((await compareSolution(dataset)).headline.text).toBe(expected);
    });

    it('says that a problem came back when it was reopened after the window', async () => {
      const occurrences = [...createSeries(99.5, 30, 1), ...createSeries(29.5, 30, 1)];
      expect(
        await compareSolution(createDatasetWithSolution(70, occurrences, getDaysAgo(30))),
      ).toMatchObject({
        headline: { text: 'Helped at first, then came back', tone: 'neutral' },
        laterCount: 30,
      });
    });

    it('says that a problem came back when it was reopened inside the window and went on', async () => {
      const occurrences = [...createSeries(99.5, 30, 1), ...createSeries(44.5, 45, 1)];
      const dataset = createDatasetWithSolution(70, occurrences, getDaysAgo(44.5));
      expect((await compareSolution(dataset)).headline.kind).toBe('recurred');
    });

    it('does not say that a problem came back when only a merge reopened its fix', async () => {
      const context = await openContext(createDatasetWithSolution(40, createSeries(69.5, 30, 1)));
      await mergeProblems(context, { targetId: 'train', sourceIds: ['printer'] });
      const { headline } = await runQuery(context, loadComparison, 'train');
      expect(headline.text).toBe('100% less time lost');
    });

    it('speaks of the windows only when both are empty', async () => {
      const comparison = await compareSolution(
        createDatasetWithSolution(12, createOccurrences([30, 21, 3, 1])),
      );
      expect(explainHeadline(comparison.headline, comparison)).toBe(
        'No events in the 7 days before the fix, and none in the 7 days after it',
      );
      expect(comparison.laterCount).toBe(2);
    });
  });

  it('has no comparison without a solution', async () => {
    expect(await compareSolution(createDataset())).toBeNull();
  });

  it('places each occurrence in its 24-hour day', async () => {
    const dataset = createDatasetWithSolution(7, createOccurrences([14, 7.01, 7, 6.5, 0.01]));
    expect((await compareSolution(dataset)).dailyMinutes).toEqual([
      10, 0, 0, 0, 0, 0, 10, 20, 0, 0, 0, 0, 0, 10,
    ]);
  });

  describe('after a problem with a newer, failed fix is merged into a solved one', () => {
    async function openMergedContext() {
      const dataset = createDatasetWithSolution(40, createSeries(60, 10, 2));
      const failedSolution = { solvedAt: getDaysAgo(10), reopenedAt: getDaysAgo(5) };
      dataset.solutions.push(
        createSolution({ id: 'failed', problemId: 'train', ...failedSolution }),
      );
      const context = await openContext(dataset);
      await mergeProblems(context, { targetId: 'printer', sourceIds: ['train'] });
      return context;
    }

    it.each([
      ['the latest fix by default', undefined, 'failed'],
      ['the chosen fix', 'cable', 'cable'],
      ['the latest fix when the chosen one was deleted', 'deleted', 'failed'],
    ])('measures %s', async (_case, solutionId, expectedId) => {
      const context = await openMergedContext();
      const comparison = await runQuery(context, loadComparison, 'printer', { solutionId });
      expect(comparison.solution.id).toBe(expectedId);
    });

    it('gives the headline of the current fix', async () => {
      expect(await runQuery(await openMergedContext(), loadSolutionHeadlines)).toMatchObject([
        { problemTitle: 'Printer jam', solvedAt: getDaysAgo(40), shortText: '−100%' },
      ]);
    });
  });

  it('gives each solved problem the headline that its Detail shows, latest fix first', async () => {
    const daysAgo = fc.integer({ min: 0, max: 320 }).map((quarterDays) => quarterDays / 4);
    const history = fc.record({
      fixes: fc.array(fc.tuple(daysAgo, fc.boolean()), { maxLength: 3 }),
      events: fc.array(fc.tuple(daysAgo, fc.integer({ min: 1, max: 60 })), {
        maxLength: 25,
        size: 'max',
      }),
    });

    function createHistoryDataset(histories) {
      const dataset = createDataset({ problems: [] });
      histories.forEach(({ fixes, events }, index) => {
        const problemId = `problem-${index}`;
        const status = fixes.some(([, isReopened]) => !isReopened) ? 'solved' : 'open';
        dataset.problems.push(createProblem({ id: problemId, title: problemId, status }));
        fixes.forEach(([age, isReopened], solutionIndex) => {
          const dates = {
            solvedAt: getDaysAgo(age),
            reopenedAt: isReopened ? getDaysAgo(0) : null,
          };
          dataset.solutions.push(
            createSolution({ id: `${problemId}-${solutionIndex}`, problemId, ...dates }),
          );
        });
        for (const [age, minutes] of events) {
          dataset.occurrences.push(...createOccurrences([age], { problemId, minutes }));
        }
      });
      return dataset;
    }

    const property = fc.asyncProperty(fc.array(history, { maxLength: 4 }), async (histories) => {
      const dataset = createHistoryDataset(histories);
      const context = await openContext(dataset);
      const expected = [];
      for (const { id } of dataset.problems) {
        const { currentComparison } = await runQuery(context, loadProblemDetail, id, MONDAY);
        if (!currentComparison) continue;
        expected.unshift({
          problemId: id,
          solvedAt: currentComparison.anchor,
          ...currentComparison.headline,
        });
      }
      expected.sort((left, right) => Date.parse(right.solvedAt) - Date.parse(left.solvedAt));
      expect(await runQuery(context, loadSolutionHeadlines)).toMatchObject(expected);
    });
    await fc.assert(property, { seed: 12, numRuns: 40 });
  });
});
