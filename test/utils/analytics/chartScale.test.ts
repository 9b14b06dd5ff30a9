import { computeAxisTicks, computeBarPercent } from '@/utils/analytics/chartScale';

it.each([
  [1, [0, 1]],
  [12, [0, 5, 10, 15]],
  [72, [0, 30, 60, 90]],
  [1440, [0, 480, 960, 1440]],
  [50_000, [0, 18_000, 36_000, 54_000]],
])('gives a maximum of %d minutes round ticks', (maxMinutes, expected) => {
  expect(computeAxisTicks(maxMinutes)).toEqual(expected);
});

it.each([
  [0, 0, 0],
  [1, 50_000, 1],
  [25, 100, 25],
  [7, 7, 100],
])('draws %d of %d as a bar of %d percent', (value, maxValue, expected) => {
  expect(computeBarPercent(value, maxValue)).toBe(expected);
});
