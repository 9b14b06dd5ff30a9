import {
  LONGEST,
  SAMPLE,
  selectAction,
  selectLongest,
  selectPrinter,
  selectTab,
  tapButton,
  typeText,
  waitForButton,
  waitForToast,
  type State,
  type Step,
} from '../steps';

const tapCheckbox =
  (name: RegExp): Step =>
  (page) =>
    page.getByRole('checkbox', { name }).last().click();

const openMerge = selectAction('Merge into another problem');
const openLookAlikes = [selectTab('Problems'), tapButton(/^Review/)];
const openAllProblems = tapButton(/^All [\d,]+ problems/);

export const MERGE_STATES: State[] = [
  ['merge-card', SAMPLE, selectTab('Problems'), waitForButton(/^Review/)],
  ['merge-look-alikes', SAMPLE, ...openLookAlikes],
  ['merge-done', SAMPLE, ...openLookAlikes, tapButton(/^Merge \d/), waitForToast],
  ['merge-menu', SAMPLE, selectPrinter, openMerge],
  ['merge-solved', SAMPLE, selectPrinter, openMerge, tapCheckbox(/^Printer out/)],
  [
    'merge-all',
    'scenario=medium',
    selectTab('Problems'),
    tapButton(/^1\. /),
    openMerge,
    openAllProblems,
  ],
  [
    'merge-no-matches',
    SAMPLE,
    selectPrinter,
    openMerge,
    openAllProblems,
    typeText('Find a problem', 'zebra'),
  ],
  ['merge-longest', LONGEST, selectLongest, openMerge, tapCheckbox(/^WWW/)],
  ['merge-empty', 'scenario=single', selectPrinter, openMerge],
];
