import * as fc from 'fast-check';

import { loadAnalytics } from '@/services/queries/analytics';
import { addExactDays } from '@/utils/common/timeRanges';
import { sumTotals } from '@/utils/common/totals';

import { openSqliteContext, runQuery } from '../../support/dataContext';
import {
  createCategory,
  createDataset,
  createOccurrence,
  getDaysAgo,
} from '../../support/factories';

/** Each zone with an instant near one of its offset changes. */
const ZONE_TRANSITIONS = [
  ['Europe/Berlin', '2026-03-29T01:00Z'], // A 23-hour day.
  ['America/New_York', '2026-11-01T06:00Z'], // A 25-hour day.
  ['America/Santiago', '2026-09-06T04:00Z'], // Midnight is skipped.
  ['America/Santiago', '2026-04-05T03:00Z'], // The hour before midnight is repeated.
  ['America/Havana', '2026-11-01T05:00Z'], // Midnight is repeated, on the first of a month.
  ['America/Asuncion', '2023-10-01T04:00Z'], // Midnight is skipped, on the first of a month.
  ['America/Nuuk', '2026-03-29T01:00Z'], // The hour before midnight is skipped.
  ['Australia/Lord_Howe', '2026-10-03T15:30Z'], // The offset changes by 30 minutes.
  ['Asia/Kolkata', '2026-06-01T00:00Z'],
  ['Asia/Kathmandu', '2026-01-01T00:00Z'],
  ['Pacific/Kiritimati', '2026-12-31T10:00Z'],
];
const FIXED_BUCKET_COUNTS = { '7d': 7, '30d': 30, '12m': 12 };

const scenarioArbitrary = fc.record({
  zone: fc.constantFrom(...ZONE_TRANSITIONS),
  hoursAfterTransition: fc.integer({ min: -30, max: 8 * 24 }),
  period: fc.constantFrom('7d', '30d', '90d', '12m', 'all'),
  firstWeekday: fc.constantFrom(6, 0, 1),
  occurrences: fc.array(
    fc.record({
      hoursAgo: fc.oneof(fc.nat(10 * 24), fc.nat(500 * 24)),
      minutes: fc.integer({ min: 1, max: 1440 }),
      categoryId: fc.constantFrom('office', 'home'),
    }),
    { maxLength: 15 },
  ),
});

function checkScenarios(check) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const [timeZone, transition] = scenario.zone;
    setTimeZone(timeZone);
    const now = new Date(addExactDays(transition, scenario.hoursAfterTransition / 24));
    const occurrences = scenario.occurrences.map(({ hoursAgo, ...fields }) =>
      createOccurrence({ ...fields, occurredAt: addExactDays(now, -hoursAgo / 24) }),
    );
    const categories = [createCategory(), createCategory({ id: 'home', name: 'Home' })];
    const context = Object.assign(
      await openSqliteContext(createDataset({ categories, occurrences })),
      { now },
    );
    const analytics = await runQuery(
      context,
      loadAnalytics,
      scenario.period,
      scenario.firstWeekday,
    );
    await check({ ...scenario, timeZone, context, occurrences, analytics });
  });
  return fc.assert(property, { seed: 20261025, numRuns: 150 });
}

it('makes buckets consecutive and distinct', () =>
  checkScenarios(({ analytics: { buckets } }) => {
    expect(buckets.slice(1).map(({ start }) => start)).toEqual(
      buckets.slice(0, -1).map(({ end }) => end),
    );
    expect(buckets.filter(({ start, end }) => start >= end)).toEqual([]);
  }));

it('starts each bucket at the first instant of a local day', () =>
  checkScenarios(({ timeZone, analytics: { buckets } }) => {
    const { format } = new Intl.DateTimeFormat('en-CA', { timeZone });
    expect(
      buckets.filter(({ start }) => format(Date.parse(start)) === format(Date.parse(start) - 1)),
    ).toEqual([]);
  }));

it('has a fixed number of daily and monthly buckets', () =>
  checkScenarios(({ period, analytics: { buckets } }) => {
    if (period in FIXED_BUCKET_COUNTS) expect(buckets).toHaveLength(FIXED_BUCKET_COUNTS[period]);
  }));

it('makes trend, bars and total agree with the occurrences in the period', () =>
  checkScenarios(({ occurrences, analytics: { buckets, categories, totals } }) => {
    const included = occurrences.filter(({ occurredAt }) => occurredAt >= buckets[0].start);
    const expected = sumTotals(included.map(({ minutes }) => ({ count: 1, minutes })));
    expect([totals, sumTotals(buckets), sumTotals(categories)]).toEqual([
      expected,
      expected,
      expected,
    ]);
  }));

it('keeps the All total when the time zone changes', () =>
  checkScenarios(async ({ context, occurrences }) => {
    const { totals } = await runQuery(context, loadAnalytics, 'all', 1);
    setTimeZone('Pacific/Pago_Pago');
    expect((await runQuery(context, loadAnalytics, 'all', 1)).totals).toEqual(totals);
    expect(totals.count).toBe(occurrences.length);
  }));

it.each([
  ['Saturday', 6],
  ['Sunday', 0],
  ['Monday', 1],
])('starts every week but the clipped first on %s', async (_name, firstWeekday) => {
  const { buckets } = await runQuery(await openSqliteContext(), loadAnalytics, '90d', firstWeekday);
  expect(new Set(buckets.slice(1).map(({ start }) => new Date(start).getDay()))).toEqual(
    new Set([firstWeekday]),
  );
});

it('includes occurrences after the current month in All', async () => {
  const context = await openSqliteContext(
    createDataset({ occurrences: [createOccurrence({ occurredAt: getDaysAgo(-90) })] }),
  );
  expect((await runQuery(context, loadAnalytics, 'all', 1)).totals.count).toBe(1);
});
