import type { Locator, Page } from '@playwright/test';

import {
  getButton,
  getField,
  getRadio,
  openProblem,
  openTab,
  reviewLookAlikes,
  saveForm,
  selectMenuAction,
  showSolvedProblems,
} from './app';
import type { Changes } from './tapDataset';

/** The control's name, the steps that lead to it, and what its first tap stores. */
type Control = [name: string, findControl: (page: Page) => Promise<Locator>, expected: Changes];

/** Clicks each named button but the last, which it returns. */
export async function navigateToButton(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<Locator> {
  for (const name of names.slice(0, -1)) await getButton(page, name).first().click();
  return getButton(page, names.at(-1)!).first();
}

/** The solved problem's preset or, without presets, its row. */
const PROMPT = /^Log (Preset 1,|again: VPN drops)/;
const REOPENED = { problems: '~1', solutions: '~1' };

async function typeRewording(page: Page): Promise<void> {
  await getButton(page, 'Log event').click();
  await getField(page, 'Problem').fill('Train delayed');
}

async function findSaveAnswer(page: Page, name: string | RegExp): Promise<Locator> {
  await getButton(page, 'Save').click();
  return getButton(page, name);
}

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
    "a problem in Save's question",
    (page) => typeRewording(page).then(() => findSaveAnswer(page, /^Same as Late train/)),
    { occurrences: '+1', aliases: '+1' },
  ],
  [
    '"No, it’s new"',
    (page) => typeRewording(page).then(() => findSaveAnswer(page, 'No, it’s new')),
    { problems: '+1', occurrences: '+1', distinctions: '+1' },
  ],
  [
    '"Delete event"',
    (page) => navigateToButton(page, /^Edit event/, 'Delete event'),
    { occurrences: '-1' },
  ],
];

async function openPresetForm(page: Page): Promise<void> {
  await getButton(page, 'Edit presets').click();
  await getButton(page, /^Edit preset: Preset [29]/)
    .last()
    .click();
}

async function openCategories(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^Categories/).click();
}

async function openSolvedProblem(page: Page): Promise<void> {
  await showSolvedProblems(page);
  await openProblem(page, 'VPN drops');
}

const PRESET_CONTROLS: Control[] = [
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
];

const PROBLEM_CONTROLS: Control[] = [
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
    'Save in the rename sheet',
    async (page) => {
      await openProblem(page, 'Late train');
      await selectMenuAction(page, 'Rename');
      await getField(page, 'Title').fill('Slow commute');
      return getButton(page, 'Save');
    },
    { problems: '~1', aliases: '+1' },
  ],
  [
    'Save in "Change category"',
    async (page) => {
      await openProblem(page, 'Late train');
      await selectMenuAction(page, 'Change category');
      await getRadio(page, 'Unused 1').click();
      return getButton(page, 'Save');
    },
    { problems: '~1' },
  ],
  [
    '"Take back the reopening"',
    async (page) => {
      await openSolvedProblem(page);
      await getButton(page, 'Reopen').click();
      await getButton(page, 'Mark solved').waitFor();
      return navigateToButton(page, /^Edit fix/, 'Take back the reopening');
    },
    { problems: '~1' },
  ],
  [
    '"They’re all different"',
    async (page) => {
      await typeRewording(page);
      await getButton(page, /^New problem/).click();
      await saveForm(page);
      await reviewLookAlikes(page, 2);
      return getButton(page, 'They’re all different');
    },
    { problems: '+1', occurrences: '+1', distinctions: '+1' },
  ],
];

const CATEGORY_CONTROLS: Control[] = [
  [
    "Save in a category's sheet",
    async (page) => {
      await openCategories(page);
      await getButton(page, 'Add category').click();
      await getField(page, 'Name').fill('Garden');
      return getButton(page, 'Save');
    },
    { categories: '+1' },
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

/** The controls whose write must happen once, however often they are tapped. */
export function listSingleWriteControls(presetCount: number): Control[] {
  const presetControls = presetCount > 0 ? PRESET_CONTROLS : [];
  return [...HOME_CONTROLS, ...presetControls, ...PROBLEM_CONTROLS, ...CATEGORY_CONTROLS];
}
