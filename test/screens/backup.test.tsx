import { screen } from '@testing-library/react-native';

import { createBackupFilesMock, createPickedBackup, createPickedFile } from '../support/backupFile';
import {
  createDataset,
  createEmptyDataset,
  createOccurrence,
  createPopulatedDataset,
} from '../support/factories';
import { getButton, pressButton, pressOverlayButton } from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

const PHONE = createDataset({ occurrences: [createOccurrence(), createOccurrence()] });
const BACKUP = createDataset({ occurrences: [createOccurrence()] });

async function openSettings(dataset, backupFileOverrides = {}) {
  const backupFiles = { ...createBackupFilesMock(), ...backupFileOverrides };
  const app = await renderTab('Settings', dataset, { backupFiles });
  return { ...app, backupFiles };
}

async function chooseFile(dataset, file) {
  const app = await openSettings(dataset, { pickFile: async () => file });
  await pressButton('Restore from a backup');
  return app;
}

describe('restoring', () => {
  it('offers only Restore when the phone has nothing that the backup lacks', async () => {
    await chooseFile(createEmptyDataset(), createPickedBackup(createPopulatedDataset()));
    expect(screen.queryByRole('button', { name: 'Add to this phone' })).toBeNull();
  });

  it('stores the backup with Restore', async () => {
    const backup = createPopulatedDataset();
    const { readStored } = await chooseFile(createEmptyDataset(), createPickedBackup(backup));
    await pressOverlayButton('Restore');
    expect(await readStored()).toEqual(backup);
  });

  it('says that Restore overwrites an edit', async () => {
    const edited = createDataset({ occurrences: [{ ...BACKUP.occurrences[0], minutes: 30 }] });
    await chooseFile(edited, createPickedBackup(BACKUP));
    expect(screen.getByText(/the backup’s version wins/)).toBeOnTheScreen();
  });

  it('previews the count of each side and of both', async () => {
    await chooseFile(PHONE, createPickedBackup(BACKUP));
    expect(screen.getByLabelText('Events: Phone 2, Backup 1, Together 3')).toBeOnTheScreen();
  });

  it('keeps both histories with Add to this phone', async () => {
    const { readStored } = await chooseFile(PHONE, createPickedBackup(BACKUP));
    await pressOverlayButton('Add to this phone');
    expect((await readStored()).occurrences).toEqual([...PHONE.occurrences, ...BACKUP.occurrences]);
  });

  it('deletes as many events as Replace my data says', async () => {
    const { readStored } = await chooseFile(PHONE, createPickedBackup(BACKUP));
    await pressOverlayButton('Replace my data, Deletes 2 events');
    expect(await readStored()).toEqual(BACKUP);
  });

  it('shows progress until the write commits', async () => {
    const { repository } = await chooseFile(PHONE, createPickedBackup(BACKUP));
    const { write } = repository;
    repository.write = (task) => write(task).then(() => new Promise(() => undefined));
    await pressOverlayButton('Add to this phone');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  it('keeps the data when the write fails', async () => {
    const { repository, readStored } = await chooseFile(PHONE, createPickedBackup(BACKUP));
    repository.failNextWrite();
    await pressOverlayButton(/^Replace my data/);
    expect(screen.getByText('Couldn’t restore the backup')).toBeOnTheScreen();
    expect(await readStored()).toEqual(PHONE);
  });

  it('names the cause when the file is refused', async () => {
    await chooseFile(PHONE, createPickedFile('not a backup'));
    expect(screen.getByText(/^The file isn’t an Unsnag backup/)).toBeOnTheScreen();
  });

  it('does not blame the file when the database cannot be read', async () => {
    const pickFile = async () => createPickedBackup(BACKUP);
    const { repository } = await openSettings(PHONE, { pickFile });
    repository.failNextRead();
    await pressButton('Restore from a backup');
    expect(screen.getByText(/^The backup is fine/)).toBeOnTheScreen();
  });
});

describe('saving without a directory picker', () => {
  it.each([
    ['Save a backup', 'unsnag-backup-2026-06-15.json'],
    ['Export events (CSV)', 'unsnag-events-2026-06-15.csv'],
  ])('opens the share sheet from %s', async (name, fileName) => {
    const { backupFiles } = await openSettings(PHONE);
    await pressButton(name);
    expect(backupFiles.shareFile).toHaveBeenCalledWith(expect.objectContaining({ fileName }));
  });

  it('blames the storage when the file cannot be shared', async () => {
    await openSettings(PHONE, { shareFile: () => Promise.reject(new Error('ENOSPC')) });
    await pressButton('Save a backup');
    expect(screen.getByText(/^Check that your phone has free storage/)).toBeOnTheScreen();
  });

  it('does not blame the storage when the database cannot be read', async () => {
    const { repository } = await openSettings(PHONE);
    repository.failNextRead();
    await pressButton('Save a backup');
    expect(screen.getByText(/^Your data couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('saving with a directory picker', () => {
  async function saveBackup(directory, choice) {
    const app = await openSettings(PHONE, { pickDirectory: async () => directory });
    await pressButton('Save a backup');
    await pressOverlayButton(choice);
    return app;
  }

  it('confirms the file that it wrote', async () => {
    const directory = { writeFile: jest.fn() };
    await saveBackup(directory, 'Save to a folder');
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
    expect(screen.getByText(directory.writeFile.mock.lastCall[0].fileName)).toBeOnTheScreen();
  });

  it('confirms nothing when the picker is cancelled', async () => {
    await saveBackup(null, 'Save to a folder');
    expect(screen.queryByText(/Backup saved|Couldn’t/)).toBeNull();
    expect(getButton('Save a backup')).toBeOnTheScreen();
  });

  it('shares as the second choice', async () => {
    const { backupFiles } = await saveBackup(null, 'Share');
    expect(backupFiles.shareFile).toHaveBeenCalledTimes(1);
  });
});
