import {
  LONGEST,
  SAMPLE,
  selectLongest,
  selectPrinter,
  tapButton,
  typeText,
  type State,
  type Step,
} from '../steps';

const openHistory = tapButton('History');
const openPicker = tapButton('Jump to a day');
const showAll = tapButton(/^Show all/);

const pickDay =
  (date: string): Step =>
  async (page) => {
    await openPicker(page);
    await page.getByLabel('Date', { exact: true }).fill(date);
    await tapButton('Close the calendar')(page);
  };

export const HISTORY_STATES: State[] = [
  ['history', SAMPLE, openHistory],
  ['history-longest', LONGEST, openHistory],
  ['history-single', 'scenario=single', openHistory],
  [
    'history-empty',
    'scenario=single',
    openHistory,
    tapButton(/^Edit event/),
    tapButton('Delete event'),
    (page) => page.getByRole('heading', { name: 'No events yet' }).waitFor(),
  ],
  ['history-search', SAMPLE, openHistory, typeText('Search events', 'floor')],
  ['history-no-matches', SAMPLE, openHistory, typeText('Search events', 'zebra')],
  ['history-picker', SAMPLE, openHistory, openPicker],
  ['history-jump', SAMPLE, openHistory, pickDay('2026-12-16')],
  ['history-jump-empty-day', 'scenario=outlier', openHistory, pickDay('2027-01-05')],
  ['history-problem', SAMPLE, selectPrinter, showAll],
  ['history-problem-longest', LONGEST, selectLongest, showAll],
];
