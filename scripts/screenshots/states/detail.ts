import { showSolvedProblems } from '../../../e2e/support/app';
import {
  LONGEST,
  SAMPLE,
  selectAction,
  selectLongest,
  selectPrinter,
  selectProblem,
  tapButton,
  type State,
  type Step,
} from '../steps';

const COMPARE = 'scenario=compare';
const COMPARE_TITLES = [
  'Better',
  'Worse',
  'Unchanged',
  'Too early',
  'Partly elapsed',
  'Nothing before',
  'Short history',
  'Came back',
  'Stopped logging',
  'Merged fixes',
];

const scrollToCard =
  (name: string): Step =>
  (page) =>
    page.getByRole('region', { name }).evaluate((card) => card.scrollIntoView({ block: 'start' }));

export const DETAIL_STATES: State[] = [
  ['detail', SAMPLE, selectPrinter],
  ['detail-solved', SAMPLE, showSolvedProblems, selectProblem('VPN')],
  ['detail-longest', LONGEST, selectLongest],
  ['detail-too-early', COMPARE, showSolvedProblems, selectProblem('Too early')],
  ['detail-no-events', COMPARE, selectProblem('Preset only')],
  [
    'detail-removed',
    COMPARE,
    selectProblem('Logged once'),
    tapButton(/^Edit event/),
    tapButton('Delete event'),
  ],
  ['detail-menu', SAMPLE, selectPrinter, tapButton('More actions')],
  ['detail-delete', SAMPLE, selectPrinter, selectAction('Delete problem')],
  ['patterns', COMPARE, selectProblem('Weekly pattern'), scrollToCard('Patterns')],
  ...COMPARE_TITLES.map((title): State => [
    `compare-${title.toLowerCase().replace(' ', '-')}`,
    COMPARE,
    showSolvedProblems,
    selectProblem(title),
    scrollToCard('Compare'),
  ]),
];
