import { HISTORY_PAGE_SIZE, loadHistoryPage } from '@/services/queries/history';
import { joinSplitDays } from '@/utils/history/historyDays';

import { REPOSITORIES } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createProblem,
  getDaysAgo,
} from '../../support/factories';
import { collectPlanSteps } from '../../support/queryPlans';

const PROBLEMS = [createProblem(), createProblem({ id: 'cafe', title: 'Café queue' })];

function readPage({ repository }, request = {}, cursor = undefined) {
  return repository.read((reader) =>
    loadHistoryPage(reader, { searchText: '', ...request }, cursor),
  );
}

function createOccurrences(count, fields) {
  return Array.from({ length: count }, () => createOccurrence(fields));
}

function listIdsByDay(days) {
  return days.map(({ occurrences }) => occurrences.map(({ id }) => id));
}

describe.each(REPOSITORIES)('history on %s', (_name, openContext) => {
  function openHistory(occurrences) {
    return openContext(createDataset({ problems: PROBLEMS, occurrences }));
  }

  async function readFirstPage(occurrences, request = {}) {
    return readPage(await openHistory(occurrences), request);
  }

  it('groups by local day, newest first', async () => {
    const { days } = await readFirstPage([
      createOccurrence({ id: 'before-midnight', occurredAt: '2026-06-13T21:59:59.999Z' }),
      createOccurrence({ id: 'midnight', occurredAt: '2026-06-13T22:00:00.000Z' }),
      createOccurrence({ id: 'noon', occurredAt: '2026-06-14T10:00:00.000Z' }),
    ]);
    expect(listIdsByDay(days)).toEqual([['noon', 'midnight'], ['before-midnight']]);
  });

  it('counts all 25 hours of the day on which the clocks go back', async () => {
    const { days } = await readFirstPage([
      createOccurrence({ occurredAt: '2025-10-25T22:00:00.000Z' }),
      createOccurrence({ occurredAt: '2025-10-26T22:59:00.000Z' }),
    ]);
    expect(days).toMatchObject([{ totals: { count: 2, minutes: 10 } }]);
  });

  it("labels an event with its problem's title and its category's color", async () => {
    const { days } = await readFirstPage([createOccurrence()]);
    expect(days[0].occurrences).toMatchObject([
      { problemTitle: 'Printer jam', categoryColor: '#5B84B1' },
    ]);
  });

  it('totals the whole of a day that continues on the next page', async () => {
    const { days } = await readFirstPage(createOccurrences(HISTORY_PAGE_SIZE + 10, { minutes: 2 }));
    expect(days[0].occurrences).toHaveLength(HISTORY_PAGE_SIZE);
    expect(days[0].totals).toEqual({ count: 60, minutes: 120 });
  });

  it('pages through events with equal times without gaps or repeats', async () => {
    const occurrences = createOccurrences(HISTORY_PAGE_SIZE + 10);
    const context = await openHistory(occurrences);
    const firstPage = await readPage(context);
    const secondPage = await readPage(context, {}, firstPage.nextCursor);
    expect(listIdsByDay(joinSplitDays([...firstPage.days, ...secondPage.days]))).toEqual([
      occurrences.map(({ id }) => id).reverse(),
    ]);
    expect(secondPage.nextCursor).toBeUndefined();
  });

  it('limits the events, their days and their total to one problem', async () => {
    const { summary, days } = await readFirstPage(
      [createOccurrence(), createOccurrence({ id: 'queue', problemId: 'cafe', minutes: 8 })],
      { problemId: 'cafe' },
    );
    const totals = { count: 1, minutes: 8 };
    expect(summary).toMatchObject({ problemTitle: 'Café queue', totals });
    expect(days).toMatchObject([{ totals, occurrences: [{ id: 'queue' }] }]);
  });

  it('is empty for a problem that has been deleted', async () => {
    const page = await readFirstPage([createOccurrence()], { problemId: 'deleted' });
    expect(page).toMatchObject({ summary: { problemTitle: null }, days: [] });
  });

  describe('search', () => {
    const OCCURRENCES = [
      createOccurrence({ id: 'plain' }),
      createOccurrence({ id: 'queue', problemId: 'cafe' }),
      createOccurrence({ id: 'floor', context: '3rd floor', note: 'Wi-Fi at 50%' }),
      createOccurrence({ id: 'tray', note: 'Couldn’t open\nthe rear tray' }),
    ];

    it.each([
      ['CAFE', ['queue']],
      ['floor', ['floor']],
      ['wifi', ['floor']],
      ['%', ['floor']],
      ["tray couldn't", ['tray']],
      ['rear-tray', ['tray']],
      ['wifi floor printer', ['floor']],
      ['floor tray', []],
      ['queue printer', []],
      ['_', []],
    ])('for %j finds %j', async (searchText, expectedIds) => {
      const { days } = await readFirstPage(OCCURRENCES, { searchText });
      expect(listIdsByDay(days).flat()).toEqual(expectedIds);
    });

    it('totals every match, loaded or not', async () => {
      const matches = createOccurrences(HISTORY_PAGE_SIZE + 1, { note: 'Toner', minutes: 2 });
      const { summary } = await readFirstPage([...OCCURRENCES, ...matches], {
        searchText: 'toner',
      });
      expect(summary.totals).toEqual({ count: 51, minutes: 102 });
    });

    it("counts only the matches in a day's total", async () => {
      const { days } = await readFirstPage(OCCURRENCES, { searchText: 'tray' });
      expect(days).toMatchObject([{ totals: { count: 1, minutes: 5 } }]);
    });

    it('stays within the problem', async () => {
      const { days } = await readFirstPage(OCCURRENCES, { searchText: 'e', problemId: 'cafe' });
      expect(listIdsByDay(days)).toEqual([['queue']]);
    });
  });

  describe('a jump', () => {
    const OCCURRENCES = [1, 3, 6, 9].map((dayCount) =>
      createOccurrence({ id: `${dayCount} days ago`, occurredAt: getDaysAgo(dayCount) }),
    );

    it('starts at the day and continues with the older ones', async () => {
      const { days } = await readFirstPage(OCCURRENCES, { day: getDaysAgo(6.25) });
      expect(listIdsByDay(days)).toEqual([['6 days ago'], ['9 days ago']]);
    });

    it('leaves out an event at the midnight that ends the day', async () => {
      const occurredAt = '2026-06-13T22:00:00.000Z';
      const page = await readFirstPage([createOccurrence({ occurredAt })], { day: getDaysAgo(2) });
      expect(page).toMatchObject({
        summary: { newerDay: occurredAt },
        days: [{ occurrences: [] }],
      });
    });

    it('finds the nearest newer day with an event', async () => {
      const { summary } = await readFirstPage(OCCURRENCES, { day: getDaysAgo(6) });
      expect(summary.newerDay).toBe(getDaysAgo(3));
    });

    it('skips newer days without a match', async () => {
      const occurrences = [...OCCURRENCES, createOccurrence({ note: 'Toner' })];
      const { summary } = await readFirstPage(occurrences, {
        day: getDaysAgo(6),
        searchText: 'toner',
      });
      expect(summary.newerDay).toBe(getDaysAgo(1));
    });

    it('keeps the newer matches in the total of a search', async () => {
      const { summary } = await readFirstPage(OCCURRENCES, {
        day: getDaysAgo(6),
        searchText: 'jam',
      });
      expect(summary.totals).toEqual({ count: 4, minutes: 20 });
    });

    it('finds no newer day from the newest one', async () => {
      const { summary } = await readFirstPage(OCCURRENCES, { day: getDaysAgo(1) });
      expect(summary.newerDay).toBeNull();
    });

    it('lists a day without events as empty, above the older ones', async () => {
      const { days } = await readFirstPage(OCCURRENCES, { day: getDaysAgo(7) });
      expect(listIdsByDay(days)).toEqual([[], ['9 days ago']]);
    });

    it('lists no day when nothing has been logged', async () => {
      expect((await readFirstPage([], { day: getDaysAgo(0) })).days).toEqual([]);
    });
  });
});

describe('query plans', () => {
  const CURSOR = createOccurrence({ occurredAt: getDaysAgo(0) });

  async function listOccurrenceSteps(request, cursor = undefined) {
    const steps = await collectPlanSteps((context) => readPage(context, request, cursor));
    return steps.filter((step) => /^(SCAN|SEARCH) occurrences|B-TREE FOR ORDER BY/.test(step));
  }

  it('walks the time index for the first page and sorts only equal times', async () => {
    expect(await listOccurrenceSteps({})).toEqual([
      'SCAN occurrences USING INDEX occurrences_by_time',
      expect.stringMatching(/^SEARCH occurrences USING COVERING INDEX occurrences_by_time/),
    ]);
  });

  it.each([
    ['a later page', {}, CURSOR],
    ['a jump', { day: getDaysAgo(1) }, undefined],
    ['a later page of a search', { searchText: 'jam' }, CURSOR],
    ["a problem's first page", { problemId: 'printer' }, undefined],
    ["a problem's later page", { problemId: 'printer' }, CURSOR],
  ])('reads only index ranges for %s', async (_name, request, cursor) => {
    const steps = await listOccurrenceSteps(request, cursor);
    expect(new Set(steps.map((step) => step.split(' ')[0]))).toEqual(new Set(['SEARCH']));
  });

  it("seeks to the cursor in a problem's index", async () => {
    const [firstStep] = await listOccurrenceSteps({ problemId: 'printer' }, CURSOR);
    expect(firstStep).toMatch(/occurrences_by_problem \(problem_id=\? AND occurred_at<\?\)/);
  });

  it('scans the events once for a search whose matches fit a page', async () => {
    const steps = await listOccurrenceSteps({ searchText: 'jam' });
    expect(steps.filter((step) => step.startsWith('SCAN'))).toHaveLength(1);
  });
});
