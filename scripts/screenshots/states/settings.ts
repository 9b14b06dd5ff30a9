import { openForm, SAMPLE, selectTab, tapButton, type State } from '../steps';

export const SETTINGS_STATES: State[] = [
  ['settings', SAMPLE, selectTab('Settings')],
  ['settings-damaged', 'scenario=damaged', selectTab('Settings')],
  ['delete-all', SAMPLE, selectTab('Settings'), tapButton('Delete all data')],
  ['fault-loading', 'fault=loading'],
  ['fault-read', 'fault=read'],
  ['fault-read-form', 'fault=read', openForm],
  ['fault-write', `${SAMPLE}&fault=write`, openForm, tapButton(/^Printer jam/), tapButton('Save')],
  ['fault-render', 'fault=render'],
  ['fault-open', 'fault=open'],
  ['fault-newer', 'fault=newer'],
];
