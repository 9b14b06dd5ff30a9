import { LONGEST, SAMPLE, selectTab, tapButton, type State } from '../steps';

const tapPrinter = tapButton(/^Log Printer jam/);
const tapLogAgain = tapButton(/^Log again: Printer jam/);

export const HOME_STATES: State[] = [
  ['home-empty', ''],
  ['home-single', 'scenario=single'],
  ['home-one-preset', 'scenario=compare'],
  ['home', SAMPLE],
  ['home-toast', SAMPLE, tapPrinter],
  ['home-undone', SAMPLE, tapPrinter, tapButton('Undo')],
  ['home-logged-again', SAMPLE, tapButton(/^Log again: Meeting/), tapLogAgain, tapLogAgain],
  ['home-saving', `${SAMPLE}&fault=stalled`, tapPrinter],
  ['home-write-failed', `${SAMPLE}&fault=write`, tapPrinter],
  ['home-reopen', SAMPLE, tapButton(/^Log VPN drops/)],
  ['home-longest', LONGEST],
  ['home-longest-toast', LONGEST, tapButton(/^Log Waiting/)],
  ['home-longest-reopen', LONGEST, tapButton(/^Log WWW/)],
  ['toast-floating', SAMPLE, tapPrinter, selectTab('Problems')],
];
