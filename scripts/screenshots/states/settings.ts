import { getButton } from '../../../e2e/support/app';
import {
  openForm,
  SAMPLE,
  selectTab,
  tapButton,
  typeText,
  waitForToast,
  type State,
  type Step,
} from '../steps';

const BACKUP_PATH = 'test/fixtures/backupV1.json';

const openDeleteAll = [selectTab('Settings'), tapButton('Delete all data')];
const confirmDeleteAll = [
  typeText('Type DELETE to confirm', 'DELETE'),
  tapButton('Delete everything'),
];
const logPrinterJam = [openForm, tapButton(/^Printer jam/), tapButton('Save')];

const pickRecoveryFile =
  (path: string): Step =>
  async (page) => {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Restore from a backup').click();
    await (await fileChooser).setFiles(path);
  };

export const SETTINGS_STATES: State[] = [
  ['settings', SAMPLE, selectTab('Settings')],
  ['settings-damaged', 'scenario=damaged', selectTab('Settings')],
  ['delete-all', SAMPLE, ...openDeleteAll],
  ['delete-all-progress', `${SAMPLE}&fault=stalled`, ...openDeleteAll, ...confirmDeleteAll],
  ['delete-all-done', SAMPLE, ...openDeleteAll, ...confirmDeleteAll, waitForToast],
  ['fault-loading', 'fault=loading'],
  ['fault-read', 'fault=read'],
  ['fault-read-form', 'fault=read', openForm],
  ['fault-write', `${SAMPLE}&fault=write`, ...logPrinterJam],
  ['fault-render', 'fault=render'],
  ['fault-newer', 'fault=newer'],
  ['fault-full', 'fault=full'],
  ['recovery', 'fault=open'],
  ['recovery-start-again', 'fault=open', tapButton('Start again')],
  ['recovery-restore', 'fault=open', pickRecoveryFile(BACKUP_PATH)],
  ['recovery-wrong-file', 'fault=open', pickRecoveryFile('package.json')],
  [
    'recovery-restored',
    'fault=open',
    pickRecoveryFile(BACKUP_PATH),
    tapButton('Restore'),
    waitForToast,
  ],
  ['recovery-later', `${SAMPLE}&fault=corrupt`, ...logPrinterJam],
  ['recovery-repair', `${SAMPLE}&fault=corrupt`, ...logPrinterJam, tapButton('Repair my data')],
];
