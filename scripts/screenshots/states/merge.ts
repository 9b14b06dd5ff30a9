import {
  LONGEST,
  SAMPLE,
  selectAction,
  selectLongest,
  selectPrinter,
  tapButton,
  type State,
} from '../steps';

export const MERGE_STATES: State[] = [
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
];
