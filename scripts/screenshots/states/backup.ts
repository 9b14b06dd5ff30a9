import { chooseBackupFile, downloadBackup } from '../../../e2e/support/app';
import { SAMPLE, selectTab, tapButton, type State, type Step } from '../steps';

const chooseOwnBackup: Step = async (page) => chooseBackupFile(page, await downloadBackup(page));

export const BACKUP_STATES: State[] = [
  ['backup-damaged', 'scenario=damaged', selectTab('Settings'), tapButton('Save a backup')],
  ['restore-confirm', SAMPLE, chooseOwnBackup],
  ['restore-progress', `${SAMPLE}&fault=stalled`, chooseOwnBackup, tapButton('Replace my data')],
  ['restore-error', '', (page) => chooseBackupFile(page, '{"format": "unsnag-backup", "ver')],
];
