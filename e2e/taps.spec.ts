import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';

import {
  getButton,
  getField,
  getRadio,
  getToast,
  openApp,
  openProblem,
  openTab,
  saveForm,
  selectMenuAction,
  showSolvedProblems,
} from './support/app';
import {
  createTapDataset,
  describeChanges,
  readStoredDataset,
  restoreDataset,
  type Changes,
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

/** The control's name, the steps that lead to it, and what its first tap stores. */
type Control = [name: string, findControl: (page: Page) => Promise<Locator>, expected: Changes];

/** Clicks each named button but the last, which it returns. */
async function navigateToButton(page: Page, ...names: (string | RegExp)[]): Promise<Locator> {
  for (const name of names.slice(0, -1)) await getButton(page, name).first().click();
  return getButton(page, names.at(-1)!).first();
}

/** The solved problem's preset or, without presets, its row. */
const PROMPT = /^Log (Preset 1,|again: VPN drops)/;
const REOPENED = { problems: '~1', solutions: '~1' };

/** What these controls uncover, or are covered by, depends on the number of presets. */
const HOME_CONTROLS: Control[] = [
  ['a log of a solved problem', (page) => navigateToButton(page, PROMPT), {}],
  ['Cancel in a dialog', (page) => navigateToButton(page, PROMPT, 'Cancel'), {}],
  ['"Log only"', (page) => navigateToButton(page, PROMPT, 'Log only'), { occurrences: '+1' }],
  [
    '"Reopen and log"',
    (page) => navigateToButton(page, PROMPT, 'Reopen and log'),
    { ...REOPENED, occurrences: '+1' },
  ],
  [
    'Save in the log form',
    (page) => navigateToButton(page, 'Log event', /^Late train/, 'Save'),
    { occurrences: '+1' },
  ],
  [
    '"Delete event"',
    (page) => navigateToButton(page, /^Edit event/, 'Delete event'),
    { occurrences: '-1' },
  ],
];

async function openPresetForm(page: Page): Promise<void> {
  await getButton(page, 'Edit presets').click();
  await getButton(page, /^Edit preset: Preset 9/).click();
}

async function openCategories(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^Categories/).click();
}

async function openSolvedProblem(page: Page): Promise<void> {
  await showSolvedProblems(page);
  await openProblem(page, 'VPN drops');
}

const OTHER_CONTROLS: Control[] = [
  [
    'Save in the preset form',
    async (page) => {
      await openPresetForm(page);
      await getField(page, 'Minutes lost').fill('45');
      return getButton(page, 'Save');
    },
    { presets: '~1' },
  ],
  [
    '"Delete preset"',
    (page) => openPresetForm(page).then(() => getButton(page, 'Delete preset')),
    { presets: '-1' },
  ],
  ['Reopen', (page) => openSolvedProblem(page).then(() => getButton(page, 'Reopen')), REOPENED],
  [
    '"Mark solved" in its sheet',
    async (page) => {
      await openProblem(page, 'Late train');
      await getButton(page, 'Mark solved').click();
      await getField(page, 'What did you try?').fill('Earlier train');
      return getButton(page, 'Mark solved');
    },
    { problems: '~1', solutions: '+1' },
  ],
  [
    '"Delete fix" in its sheet',
    (page) => openSolvedProblem(page).then(() => navigateToButton(page, /^Edit fix/, 'Delete fix')),
    { problems: '~1', solutions: '-1' },
  ],
  [
    '"Delete problem" in the menu',
    (page) =>
      openProblem(page, 'Late train').then(() =>
        navigateToButton(page, 'More actions', 'Delete problem'),
      ),
    {},
  ],
  [
    'Delete in its dialog',
    async (page) => {
      await openProblem(page, 'Late train');
      return navigateToButton(page, 'More actions', 'Delete problem', 'Delete');
    },
    { problems: '-1', occurrences: '-2' },
  ],
  [
    'Merge',
    async (page) => {
      await openProblem(page, 'Late train');
      await selectMenuAction(page, /^Merge/);
      await page.getByLabel(/^Printer jam, \d+ events/).click();
      await getRadio(page, 'Printer jam').click();
      return getButton(page, 'Merge 2 problems');
    },
    { problems: '~1 -1', occurrences: '~2', aliases: '+1' },
  ],
  [
    'the removal of an alias',
    (page) => openProblem(page, 'Printer jam').then(() => getButton(page, /^Remove.*Jam 1/)),
    { aliases: '-1' },
  ],
  [
    "an unused category's trash icon",
    (page) => openCategories(page).then(() => getButton(page, 'Delete category: Unused 12')),
    {},
  ],
  [
    "Delete in a category's sheet",
    (page) =>
      openCategories(page).then(() =>
        navigateToButton(page, 'Delete category: Unused 6', 'Delete'),
      ),
    { categories: '-1' },
  ],
];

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
  const isLargest = presetCount === PRESET_COUNTS.at(-1);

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

  test('Undo takes back one log and stores nothing', async ({ page }) => {
    await tapAndWaitForChange(page, await prepareTap(page, getButton(page, /^Log again/).first()));
    await page.clock.runFor(300);
    const { x, y, width, height } = (await getButton(page, 'Undo').boundingBox())!;
    await tapAtIntervals(page, { x: x + width / 2, y: y + height / 2 });
    expect(describeChanges(dataset, await readStoredDataset(page))).toEqual({});
  });

  for (const [name, findControl, expected] of [
    ...HOME_CONTROLS,
    ...(isLargest ? OTHER_CONTROLS : []),
  ]) {
    test(`${name} acts on the first tap only`, async ({ page }) => {
      await tapAtIntervals(page, await prepareTap(page, await findControl(page)), {
        stopAtNewControl: true,
      });
      expect(describeChanges(dataset, await readStoredDataset(page))).toEqual(expected);
    });
  }

  if (isLargest) {
    test("a Recent row keeps its problem's values", async ({ page }) => {
      const row = await navigateToButton(page, 'Log event', /^Late train/);
      await tapAtIntervals(page, await prepareTap(page, row), { stopAtNewControl: true });
      await saveForm(page);
      const { problemId, categoryId, minutes, severity } = dataset.occurrences[1];
      const { occurrences } = await readStoredDataset(page);
      expect(occurrences.at(-1)).toMatchObject({ problemId, categoryId, minutes, severity });
    });
  }
}

for (const viewport of VIEWPORTS) {
  for (const presetCount of PRESET_COUNTS) {
    test.describe(`${viewport.width} × ${viewport.height} with ${presetCount} presets`, () => {
      test.beforeEach(({ page }) => page.setViewportSize(viewport));
      defineTests(presetCount);
    });
  }
}
