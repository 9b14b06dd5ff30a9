import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';

import { getButton, getToast, openApp, openProblem, saveForm } from './support/app';
import { listSingleWriteControls, navigateToButton } from './support/tapControls';
import {
  createTapDataset,
  describeChanges,
  readStoredDataset,
  restoreDataset,
} from './support/tapDataset';
import {
  findTapPoint,
  hasControlAt,
  installClock,
  pauseClock,
  tapAndWaitForChange,
  tapPoint,
  type Point,
} from './support/taps';

/** The tests of a worker share one running app, because a start takes longer than a test. */
const test = baseTest.extend<object, { appPage: Page }>({
  appPage: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, locale, timezoneId } = project.use;
      const page = await browser.newPage({ baseURL, locale, timezoneId });
      await installClock(page);
      await openApp(page);
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: ({ appPage }, provide) => provide(appPage),
});

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
];
const PRESET_COUNTS = [0, 2, 12];

/** Each interval follows the previous tap. These three end within the time of a double tap. */
const FAST_INTERVALS_MS = [100, 150, 200];
const SLOW_INTERVALS_MS = [1000, 2000];
const TAP_COUNT = 1 + FAST_INTERVALS_MS.length + SLOW_INTERVALS_MS.length;

/**
 * Taps one point at every interval. With `stopAtNewControl`, the slow taps end when a control has
 * taken the first one's position: the user has seen it by then, and a tap on it is deliberate.
 */
async function tapAtIntervals(
  page: Page,
  point: Point,
  { stopAtNewControl = false } = {},
): Promise<void> {
  await tapAndWaitForChange(page, point);
  for (const intervalMs of [...FAST_INTERVALS_MS, ...SLOW_INTERVALS_MS]) {
    await page.clock.runFor(intervalMs);
    const canStop = stopAtNewControl && SLOW_INTERVALS_MS.includes(intervalMs);
    if (canStop && (await hasControlAt(page, point))) break;
    await tapPoint(page, point);
  }
  await page.clock.resume();
}

async function prepareTap(page: Page, control: Locator): Promise<Point> {
  const point = await findTapPoint(control);
  await pauseClock(page);
  return point;
}

function defineTests(presetCount: number): void {
  const dataset = createTapDataset(presetCount);

  async function readNewMinutes(page: Page): Promise<number[]> {
    const { occurrences } = await readStoredDataset(page);
    return occurrences.slice(dataset.occurrences.length).map(({ minutes }) => minutes);
  }

  async function expectLogOfEveryTap(page: Page, control: Locator, minutes: number): Promise<void> {
    await tapAtIntervals(page, await prepareTap(page, control));
    await expect(getToast(page)).toContainText(`${2 + TAP_COUNT} events`);
    expect(await readNewMinutes(page)).toEqual(Array(TAP_COUNT).fill(minutes));
  }

  test.beforeEach(({ page }) => restoreDataset(page, dataset));

  if (presetCount > 0) {
    test('the lowest preset logs every tap', ({ page }) =>
      expectLogOfEveryTap(page, getButton(page, /^Log Preset/).last(), 20 + presetCount));
  }

  test('"Log again" on the second row logs every tap to that row', ({ page }) =>
    expectLogOfEveryTap(page, getButton(page, 'Log again: Late train').first(), 12));

  test('"Log again" on Problem Detail logs every tap', async ({ page }) => {
    await openProblem(page, 'Late train');
    await expectLogOfEveryTap(page, getButton(page, 'Log again'), 12);
  });

  test('Undo takes back one log and stores nothing', async ({ page }) => {
    await tapAndWaitForChange(page, await prepareTap(page, getButton(page, /^Log again/).first()));
    await page.clock.runFor(300);
    const { x, y, width, height } = (await getButton(page, 'Undo').boundingBox())!;
    await tapAtIntervals(page, { x: x + width / 2, y: y + height / 2 });
    expect(describeChanges(dataset, await readStoredDataset(page))).toEqual({});
  });

  for (const [name, findControl, expected] of listSingleWriteControls(presetCount)) {
    test(`${name} acts on the first tap only`, async ({ page }) => {
      await tapAtIntervals(page, await prepareTap(page, await findControl(page)), {
        stopAtNewControl: true,
      });
      expect(describeChanges(dataset, await readStoredDataset(page))).toEqual(expected);
    });
  }

  test("a Recent row keeps its problem's values", async ({ page }) => {
    const row = await navigateToButton(page, 'Log event', /^Late train/);
    await tapAtIntervals(page, await prepareTap(page, row), { stopAtNewControl: true });
    await saveForm(page);
    const { problemId, categoryId, minutes, severity } = dataset.occurrences[1];
    const { occurrences } = await readStoredDataset(page);
    expect(occurrences.at(-1)).toMatchObject({ problemId, categoryId, minutes, severity });
  });
}

for (const viewport of VIEWPORTS) {
  for (const presetCount of PRESET_COUNTS) {
    test.describe(`${viewport.width} × ${viewport.height} with ${presetCount} presets`, () => {
      test.beforeEach(({ page }) => page.setViewportSize(viewport));
      defineTests(presetCount);
    });
  }
}
