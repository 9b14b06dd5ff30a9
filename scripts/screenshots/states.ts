import type { Page } from '@playwright/test';

import {
  chooseBackupFile,
  downloadBackup,
  getButton,
  getField,
  getRadio,
  openProblem,
  openTab,
  selectMenuAction,
  showSolvedProblems,
} from '../../e2e/support/app';

type Step = (page: Page) => Promise<unknown>;

/** The screenshot's name, the preview's URL query, and the steps that lead to the state. */
type State = [name: string, query: string, ...steps: Step[]];

const tapButton =
  (name: string | RegExp): Step =>
  (page) =>
    getButton(page, name).first().click();
const tapRadio =
  (name: string): Step =>
  (page) =>
    getRadio(page, name).click();
const typeText =
  (name: string, text: string): Step =>
  (page) =>
    getField(page, name).fill(text);
const selectTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
const selectProblem =
  (title: string): Step =>
  (page) =>
    openProblem(page, title);
const selectAction =
  (name: string): Step =>
  (page) =>
    selectMenuAction(page, name);

const SAMPLE = 'scenario=sample';
const LONGEST = 'scenario=longest';
const openForm = tapButton('Log event');
const openFirstForm = tapButton('Log an event');
const openPresets = tapButton('Edit presets');
const openCategories = [selectTab('Settings'), tapButton(/^Categories/)];
const selectPrinter = selectProblem('Printer jam');
const selectLongest = selectProblem('Waiting');
const scrollToCompare: Step = (page) =>
  page
    .getByRole('region', { name: 'Compare' })
    .evaluate((card) => card.scrollIntoView({ block: 'end' }));

const chooseOwnBackup: Step = async (page) => chooseBackupFile(page, await downloadBackup(page));

const LOGGING_STATES: State[] = [
  ['home-empty', ''],
  ['home-single', 'scenario=single'],
  ['home', SAMPLE],
  ['home-toast', SAMPLE, tapButton(/^Log Printer jam/)],
  ['home-undone', SAMPLE, tapButton(/^Log Printer jam/), tapButton('Undo')],
  ['home-reopen', SAMPLE, tapButton(/^Log VPN drops/)],
  ['home-longest', LONGEST],
  ['home-longest-toast', LONGEST, tapButton(/^Log Waiting/)],
  ['home-longest-reopen', LONGEST, tapButton(/^Log WWW/)],
  ['log-first', '', openFirstForm],
  ['log-errors', '', openFirstForm, typeText('Minutes lost', '0'), tapButton('Save')],
  ['log-recent', SAMPLE, openForm],
  ['log-search', SAMPLE, openForm, typeText('Problem', 'printer jammed')],
  ['log-same-as', SAMPLE, openForm, typeText('Problem', 'printer jammed'), tapButton('Save')],
  ['log-filled', SAMPLE, openForm, tapButton(/^Printer jam/)],
  ['log-discard', SAMPLE, openForm, tapButton(/^Printer jam/), tapButton('Close')],
  ['log-edit', SAMPLE, tapButton(/^Edit event/), tapRadio('Pick a date and time')],
  ['log-delete', SAMPLE, tapButton(/^Edit event/), tapButton('Delete event')],
  [
    'log-new-problem',
    SAMPLE,
    openForm,
    typeText('Problem', 'Cold coffee'),
    tapButton(/^New problem/),
    tapRadio('New category'),
  ],
  ['log-longest', LONGEST, tapButton(/^Edit event/)],
  ['log-longest-search', LONGEST, openForm, typeText('Problem', 'waiting')],
  ['preset-form', '', tapButton('Create preset'), typeText('Problem', 'Printer jam')],
];

const PROBLEM_STATES: State[] = [
  ['problems-empty', '', selectTab('Problems')],
  ['problems', SAMPLE, showSolvedProblems],
  ['problems-many', 'scenario=medium', selectTab('Problems')],
  ['problems-no-matches', SAMPLE, selectTab('Problems'), typeText('Search problems', 'vpn')],
  ['problems-all-solved', 'scenario=solved', selectTab('Problems')],
  ['problems-category', SAMPLE, selectTab('Analytics'), tapButton(/^Tech/)],
  ['problems-longest', LONGEST, showSolvedProblems],
  ['detail', SAMPLE, selectPrinter],
  ['detail-solved', SAMPLE, showSolvedProblems, selectProblem('VPN')],
  ['detail-longest', LONGEST, selectLongest],
  [
    'detail-no-events',
    'scenario=single',
    selectPrinter,
    tapButton(/^Edit event/),
    tapButton('Delete event'),
    tapButton('Delete'),
  ],
  ['detail-events-longest', LONGEST, selectLongest, tapButton(/^Show all/)],
  ['detail-events', SAMPLE, selectPrinter, tapButton(/^Show all/)],
  ['detail-menu', SAMPLE, selectPrinter, tapButton('More actions')],
  ['detail-delete', SAMPLE, selectPrinter, selectAction('Delete problem')],
  ['solve', SAMPLE, selectPrinter, tapButton('Mark solved')],
  ['solve-longest', LONGEST, selectLongest, tapButton(/Solved .* reopened/)],
  ['rename', SAMPLE, selectPrinter, selectAction('Rename')],
  [
    'rename-conflict',
    SAMPLE,
    selectPrinter,
    selectAction('Rename'),
    typeText('Title', 'late train'),
    tapButton('Save'),
  ],
  ['change-category', SAMPLE, selectPrinter, selectAction('Change category')],
  ['merge', SAMPLE, selectPrinter, selectAction('Merge into another problem')],
  [
    'merge-preview',
    SAMPLE,
    selectPrinter,
    selectAction('Merge into another problem'),
    tapButton(/^Printer out/),
  ],
  ['merge-longest', LONGEST, selectLongest, selectAction('Merge into another problem')],
  ['merge-empty', 'scenario=single', selectPrinter, selectAction('Merge into another problem')],
  ['compare', SAMPLE, showSolvedProblems, selectProblem('VPN'), scrollToCompare],
  ...['Better', 'Worse', 'Unchanged', 'Too early', 'Partly elapsed', 'Nothing before'].map(
    (title): State => [
      `compare-${title.toLowerCase().replace(' ', '-')}`,
      'scenario=compare',
      showSolvedProblems,
      selectProblem(title),
      scrollToCompare,
    ],
  ),
];

const ANALYTICS_STATES: State[] = [
  ['analytics-empty', '', selectTab('Analytics')],
  ['analytics-quiet', 'scenario=solved', selectTab('Analytics')],
  ['analytics', SAMPLE, selectTab('Analytics')],
  ['analytics-weeks', SAMPLE, selectTab('Analytics'), tapRadio('90 days')],
  ['analytics-single', 'scenario=single', selectTab('Analytics'), tapRadio('7 days')],
  ['analytics-one-bucket', 'scenario=single', selectTab('Analytics'), tapRadio('All')],
  ['analytics-outlier', 'scenario=outlier', selectTab('Analytics')],
  ['analytics-ten-years', 'scenario=decade', selectTab('Analytics'), tapRadio('All')],
  ['analytics-longest', LONGEST, selectTab('Analytics')],
];

const SETTINGS_STATES: State[] = [
  ['settings', SAMPLE, selectTab('Settings')],
  ['settings-damaged', 'scenario=damaged', selectTab('Settings')],
  ['presets-empty', '', selectTab('Settings'), tapButton(/^Presets/)],
  ['presets', SAMPLE, openPresets],
  ['presets-longest', LONGEST, openPresets],
  ['presets-edit', SAMPLE, openPresets, tapButton(/^Edit preset:/)],
  ['categories-empty', '', ...openCategories],
  ['categories', SAMPLE, ...openCategories],
  ['categories-longest', LONGEST, ...openCategories],
  ['category-form', SAMPLE, ...openCategories, tapButton(/^Edit category/)],
  ['category-delete', SAMPLE, ...openCategories, tapButton(/^Delete category/)],
  ['category-delete-longest', LONGEST, ...openCategories, tapButton(/^Delete category/)],
  ['delete-all', SAMPLE, selectTab('Settings'), tapButton('Delete all data')],
  ['backup-damaged', 'scenario=damaged', selectTab('Settings'), tapButton('Save a backup')],
  ['restore-confirm', SAMPLE, chooseOwnBackup],
  ['restore-progress', `${SAMPLE}&fault=stalled`, chooseOwnBackup, tapButton('Replace my data')],
  ['restore-error', '', (page) => chooseBackupFile(page, '{"format": "unsnag-backup", "ver')],
];

const FAULT_STATES: State[] = [
  ['fault-loading', 'fault=loading'],
  ['fault-read', 'fault=read'],
  ['fault-read-form', 'fault=read', openForm],
  ['fault-write', `${SAMPLE}&fault=write`, openForm, tapButton(/^Printer jam/), tapButton('Save')],
  ['fault-render', 'fault=render'],
  ['fault-open', 'fault=open'],
  ['fault-newer', 'fault=newer'],
];

export const STATES = [
  ...LOGGING_STATES,
  ...PROBLEM_STATES,
  ...ANALYTICS_STATES,
  ...SETTINGS_STATES,
  ...FAULT_STATES,
];
