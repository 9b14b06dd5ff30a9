import { LONGEST, SAMPLE, tapButton, type State } from '../steps';

export const HOME_STATES: State[] = [
  ['home-empty', ''],
  ['home-single', 'scenario=single'],
  ['home', SAMPLE],
  ['home-toast', SAMPLE, tapButton(/^Log Printer jam/)],
  ['home-undone', SAMPLE, tapButton(/^Log Printer jam/), tapButton('Undo')],
  ['home-reopen', SAMPLE, tapButton(/^Log VPN drops/)],
  ['home-longest', LONGEST],
  ['home-longest-toast', LONGEST, tapButton(/^Log Waiting/)],
  ['home-longest-reopen', LONGEST, tapButton(/^Log WWW/)],
];
