import { LONGEST, SAMPLE, selectLongest, selectPrinter, tapButton, type State } from '../steps';

export const HISTORY_STATES: State[] = [
  ['detail-events-longest', LONGEST, selectLongest, tapButton(/^Show all/)],
  ['detail-events', SAMPLE, selectPrinter, tapButton(/^Show all/)],
];
