import { loadAnalytics } from '@/services/queries/analytics';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createProblem,
  getDaysAgo,
} from '../../support/factories';

const MONDAY = 1;

/** The clock is at Monday 15 June 2026, 14:00 in Berlin. */
function createOccurrenceAt(localTime, fields = {}) {
  return createOccurrence({ occurredAt: new Date(localTime).toISOString(), ...fields });
}

describe.each(REPOSITORIES)('Analytics on %s', (_name, openContext) => {
  async function loadPeriod(period, occurrences, tables = {}) {
    const context = await openContext(createDataset({ occurrences, ...tables }));
    return runQuery(context, loadAnalytics, period, MONDAY);
  }

  async function listCoverage(period, firstLocalTime) {
    const { buckets } = await loadPeriod(period, [createOccurrenceAt(firstLocalTime)]);
    return buckets.map(({ coverage }) => coverage);
  }

  describe('the previous period', () => {
    it.each([
      ['7d', '2026-06-02T00:00', '2026-06-08'],
      ['30d', '2026-04-17T00:00', '2026-05-16'],
      ['90d', '2025-12-18T00:00', '2026-03-17'],
      ['12m', '2024-07-01T00:00', '2025-06-15'],
    ])('of %s runs from %s to the current time on %s', async (period, start, lastDay) => {
      const { previousTotals } = await loadPeriod(period, [
        createOccurrence({ occurredAt: new Date(Date.parse(start) - 1).toISOString() }),
        createOccurrenceAt(start, { minutes: 10 }),
        createOccurrenceAt(`${lastDay}T13:59`, { minutes: 20 }),
        createOccurrenceAt(`${lastDay}T14:01`),
      ]);
      expect(previousTotals).toEqual({ count: 2, minutes: 30 });
    });

    it('is covered by a history that starts during its first day', async () => {
      const { previousTotals } = await loadPeriod('7d', [createOccurrenceAt('2026-06-02T18:00')]);
      expect(previousTotals).toEqual({ count: 1, minutes: 5 });
    });

    it('is not compared when the history starts after its first day', async () => {
      const { previousTotals } = await loadPeriod('7d', [createOccurrenceAt('2026-06-03T00:00')]);
      expect(previousTotals).toBeNull();
    });

    it('does not exist for All', async () => {
      const { previousTotals } = await loadPeriod('all', [createOccurrenceAt('2020-01-01T12:00')]);
      expect(previousTotals).toBeNull();
    });
  });

  describe('the trend', () => {
    it('marks the current month of All as unfinished', async () => {
      expect(await listCoverage('all', '2026-04-01T09:00')).toEqual([
        'complete',
        'complete',
        'unfinished',
      ]);
    });

    it('marks the month in which the history starts as clipped', async () => {
      expect(await listCoverage('all', '2026-05-28T09:00')).toEqual(['clipped', 'unfinished']);
    });

    it('marks the days before the first event as unlogged', async () => {
      expect(await listCoverage('7d', '2026-06-13T09:00')).toEqual([
        ...Array(4).fill('unlogged'),
        'complete',
        'complete',
        'unfinished',
      ]);
    });

    it('clips only the first week of 90 days, not the one that loses an hour', async () => {
      expect(await listCoverage('90d', '2025-01-01T09:00')).toEqual([
        'clipped',
        ...Array(12).fill('complete'),
        'unfinished',
      ]);
    });
  });

  describe('the costliest problems', () => {
    const problems = ['a', 'b', 'c', 'd'].map((id) => createProblem({ id, title: id }));

    it("are the three with the most minutes in the period's own events", async () => {
      const occurrences = [
        createOccurrence({ problemId: 'a', minutes: 900, occurredAt: getDaysAgo(8) }),
        createOccurrence({ problemId: 'a', minutes: 1 }),
        createOccurrence({ problemId: 'b', minutes: 10 }),
        createOccurrence({ problemId: 'b', minutes: 15 }),
        createOccurrence({ problemId: 'c', minutes: 20 }),
        createOccurrence({ problemId: 'd', minutes: 30 }),
      ];
      expect((await loadPeriod('7d', occurrences, { problems })).costliestProblems).toEqual([
        { problemId: 'd', title: 'd', categoryColor: '#5B84B1', count: 1, minutes: 30 },
        { problemId: 'b', title: 'b', categoryColor: '#5B84B1', count: 2, minutes: 25 },
        { problemId: 'c', title: 'c', categoryColor: '#5B84B1', count: 1, minutes: 20 },
      ]);
    });

    it('break ties by the latest event, then by title', async () => {
      const occurrences = [
        createOccurrence({ problemId: 'b', occurredAt: getDaysAgo(2) }),
        createOccurrence({ problemId: 'a', occurredAt: getDaysAgo(2) }),
        createOccurrence({ problemId: 'c', occurredAt: getDaysAgo(1) }),
      ];
      const { costliestProblems } = await loadPeriod('7d', occurrences, { problems });
      expect(costliestProblems.map(({ title }) => title)).toEqual(['c', 'a', 'b']);
    });
  });
});
