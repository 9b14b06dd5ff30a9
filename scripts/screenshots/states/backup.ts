import { readFileSync } from 'node:fs';

import { chooseBackupFile, downloadBackup } from '../../../e2e/support/app';
import { SAMPLE, selectTab, tapButton, type State, type Step } from '../steps';

const FIXTURE = readFileSync('test/fixtures/backupV1.json', 'utf8');
const BROKEN_FIXTURE = JSON.stringify({ ...JSON.parse(FIXTURE), problems: [] });
const ANDROID = `${SAMPLE}&files=android`;

const chooseOwnBackup: Step = async (page) => chooseBackupFile(page, await downloadBackup(page));
const chooseOtherBackup: Step = (page) => chooseBackupFile(page, FIXTURE);
const startBackup = [selectTab('Settings'), tapButton('Save a backup')];

export const BACKUP_STATES: State[] = [
  ['backup-damaged', 'scenario=damaged', ...startBackup],
  ['backup-destination', ANDROID, ...startBackup],
  ['backup-saved', ANDROID, ...startBackup, tapButton('Save to a folder')],
  ['restore-confirm', SAMPLE, chooseOwnBackup],
  ['restore-add', SAMPLE, chooseOtherBackup],
  ['restore-added', SAMPLE, chooseOtherBackup, tapButton('Add to this phone')],
  ['restore-progress', `${SAMPLE}&fault=stalled`, chooseOwnBackup, tapButton('Restore')],
  ['restore-error', '', (page) => chooseBackupFile(page, BROKEN_FIXTURE)],
];
