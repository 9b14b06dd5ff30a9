import { planTimeAxis, selectAxisLabels } from '@/utils/analytics/axisLabels';
import { findNearestBucketIndex, getBucketX } from '@/utils/analytics/plotFrame';
import { getLatestInstant } from '@/utils/analytics/trend';
import { createTrendPaths } from '@/utils/analytics/trendPaths';
import { getLocalDayRange, planBuckets } from '@/utils/common/timeRanges';

import { getDaysAgo, NOW } from '../../support/factories';

const FRAME = { left: 10, right: 300, top: 0, bottom: 100, bucketCount: 30, maxMinutes: 60 };

describe('the time axis', () => {
  function listLabels(period, { plotWidth = 260, characterWidth = 7, first = getDaysAgo(0) } = {}) {
    const occurrenceBounds = { first, last: NOW.toISOString() };
    const { buckets, unit } = planBuckets(period, { now: NOW, firstWeekday: 1, occurrenceBounds });
    const labels = selectAxisLabels(planTimeAxis(buckets, unit, NOW), {
      bucketSpacing: plotWidth / (buckets.length - 1),
      getTextWidth: (text) => text.length * characterWidth,
    });
    return labels.map(({ text }) => text);
  }

  it.each([
    ['7d', ['Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Today']],
    ['30d', ['22 May', '30 May', '7 Jun', 'Today']],
    ['90d', ['23 Mar', '20 Apr', '18 May', 'Today']],
    ['12m', ['Sep 2025', 'Dec 2025', 'Mar 2026', 'Jun 2026']],
    ['all', ['Jun 2026']],
  ])('labels %s', (period, expected) => {
    expect(listLabels(period)).toEqual(expected);
  });

  it('names months up to 36 of them', () => {
    expect(listLabels('all', { first: '2023-07-10T12:00:00.000Z' }).at(-1)).toBe('Jun 2026');
  });

  it('names years past 36 months', () => {
    const labels = listLabels('all', { first: '2023-06-10T12:00:00.000Z' });
    expect(labels).toEqual(['2024', '2025', '2026']);
  });

  it('leaves out labels that large text would overlap', () => {
    expect(listLabels('7d', { plotWidth: 150, characterWidth: 14 })).toEqual([
      'Tue',
      'Fri',
      'Today',
    ]);
  });
});

describe('the line', () => {
  function createPaths(coverages) {
    return createTrendPaths(
      coverages.map((coverage, index) => ({ x: index, y: 1, coverage })),
      9,
    );
  }

  it('is dashed next to clipped and unfinished buckets', () => {
    expect(createPaths(['clipped', 'complete', 'complete', 'unfinished'])).toEqual({
      solid: 'M1,1L2,1',
      dashed: 'M0,1L1,1M2,1L3,1',
      area: 'M1,1L2,1V9H1Z',
    });
  });

  it('starts at the first logged bucket', () => {
    expect(createPaths(['unlogged', 'complete', 'complete', 'unfinished'])).toMatchObject({
      solid: 'M1,1L2,1',
      dashed: 'M2,1L3,1',
    });
  });

  it('is dashed throughout without two complete buckets', () => {
    expect(createPaths(['clipped', 'complete', 'unfinished'])).toEqual({
      solid: '',
      dashed: 'M0,1L1,1L2,1',
      area: '',
    });
  });
});

describe('a touch', () => {
  it('selects the bucket whose point it is nearest to', () => {
    expect(findNearestBucketIndex(FRAME, getBucketX(FRAME, 12) + 4)).toBe(12);
  });

  it('selects the nearest end when it is outside the plot', () => {
    expect([0, 320].map((x) => findNearestBucketIndex(FRAME, x))).toEqual([0, 29]);
  });
});

describe("a bucket's latest instant", () => {
  it('is now while the bucket lasts', () => {
    expect(getLatestInstant(getLocalDayRange(NOW), NOW)).toBe(NOW.toISOString());
  });

  it('lies on the last day of a past bucket', () => {
    const may = { start: '2026-04-30T22:00:00.000Z', end: '2026-05-31T22:00:00.000Z' };
    expect(getLatestInstant(may, NOW)).toBe('2026-05-31T21:59:59.999Z');
  });
});
