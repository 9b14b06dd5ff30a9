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

const scrollToCompare: Step = (page) =>
  page
    .getByRole('region', { name: 'Compare' })
    .evaluate((card) => card.scrollIntoView({ block: 'end' }));

export const DETAIL_STATES: State[] = [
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
  ['detail-menu', SAMPLE, selectPrinter, tapButton('More actions')],
  ['detail-delete', SAMPLE, selectPrinter, selectAction('Delete problem')],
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
