import { showSolvedProblems } from '../../../e2e/support/app';
import {
  LONGEST,
  SAMPLE,
  selectTab,
  tapButton,
  tapRadio,
  typeText,
  waitForButton,
  type State,
} from '../steps';

const LONG_NAMES = 'scenario=names';
const tapCommuteBar = [selectTab('Analytics'), tapButton(/^Commute and/)];

export const ANALYTICS_STATES: State[] = [
  ['problems-empty', '', selectTab('Problems')],
  ['problems', SAMPLE, showSolvedProblems],
  ['problems-many', 'scenario=medium', selectTab('Problems')],
  ['problems-no-matches', SAMPLE, selectTab('Problems'), typeText('Search problems', 'vpn')],
  ['problems-all-solved', 'scenario=solved', selectTab('Problems')],
  ['problems-category', SAMPLE, selectTab('Analytics'), tapButton(/^Tech/)],
  ['problems-category-long', LONG_NAMES, ...tapCommuteBar],
  [
    'problems-category-no-matches',
    LONG_NAMES,
    ...tapCommuteBar,
    typeText('Search problems', 'vpn'),
  ],
  ['problems-recent', LONG_NAMES, showSolvedProblems, tapRadio('Recent, last 14 days')],
  ['problems-still-happening', LONG_NAMES, selectTab('Problems')],
  ['problems-context', SAMPLE, showSolvedProblems, typeText('Search problems', 'office')],
  ['problems-longest', LONGEST, showSolvedProblems],
  ['analytics-empty', '', selectTab('Analytics')],
  ['analytics-quiet', 'scenario=solved', selectTab('Analytics')],
  ['analytics', SAMPLE, selectTab('Analytics')],
  ['analytics-days', SAMPLE, selectTab('Analytics'), tapRadio('7 days')],
  ['analytics-months', SAMPLE, selectTab('Analytics'), tapRadio('12 months')],
  ['analytics-long-names', LONG_NAMES, selectTab('Analytics')],
  ['analytics-weeks', SAMPLE, selectTab('Analytics'), tapRadio('90 days')],
  ['analytics-single', 'scenario=single', selectTab('Analytics'), tapRadio('7 days')],
  ['analytics-one-bucket', 'scenario=single', selectTab('Analytics'), tapRadio('All')],
  ['analytics-outlier', 'scenario=outlier', selectTab('Analytics')],
  [
    'analytics-ten-years',
    'scenario=decade',
    selectTab('Analytics'),
    tapRadio('All'),
    waitForButton(/^Errands:/),
  ],
  ['analytics-longest', LONGEST, selectTab('Analytics')],
];
