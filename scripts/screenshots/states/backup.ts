import { readFileSync } from 'node:fs';

import { chooseBackupFile, downloadBackup } from '../../../e2e/support/app';
import {
  SAMPLE,
  selectTab,
  tapButton,
  waitForButton,
  waitForToast,
  type State,
  type Step,
} from '../steps';

const FIXTURE = readFileSync('test/fixtures/backupV1.json', 'utf8');
const OTHER_PHONE_BACKUP = FIXTURE.replace(/("id"|Id"):"/g, '$&other-');
const BROKEN_BACKUP = JSON.stringify({ ...JSON.parse(FIXTURE), problems: [] });
const ANDROID = `${SAMPLE}&files=android`;

const chooseOwnBackup: Step = async (page) => chooseBackupFile(page, await downloadBackup(page));
const chooseOtherBackup: Step = (page) => chooseBackupFile(page, OTHER_PHONE_BACKUP);
const startBackup = [selectTab('Settings'), tapButton('Save a backup')];

export const BACKUP_STATES: State[] = [
  ['backup-damaged', 'scenario=damaged', ...startBackup],
  ['backup-destination', ANDROID, ...startBackup],
  ['backup-saved', ANDROID, ...startBackup, tapButton('Save to a folder'), waitForToast],
  ['restore-confirm', SAMPLE, chooseOwnBackup, waitForButton('Cancel')],
  ['restore-add', SAMPLE, chooseOtherBackup, waitForButton('Cancel')],
  ['restore-added', SAMPLE, chooseOtherBackup, tapButton('Add to this phone'), waitForToast],
  ['restore-progress', `${SAMPLE}&fault=stalled`, chooseOwnBackup, tapButton('Restore')],
  ['restore-error', '', (page) => chooseBackupFile(page, BROKEN_BACKUP), waitForButton('OK')],
];
