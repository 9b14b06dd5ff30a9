import { fireEvent, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { loadPreferences } from '@/services/preferences';

import { createBackupDocument, createPickedFile } from '../support/backupFile';
import { createDataset, createOccurrence, createPopulatedDataset } from '../support/factories';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressOverlayButton,
  pressRadio,
  renderApp,
  typeText,
} from '../support/renderApp';

async function openSettings() {
  const app = await renderApp(createPopulatedDataset());
  await openTab('Settings');
  return app;
}

async function deleteAllData(confirmation) {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', confirmation);
  await pressButton('Delete everything');
}

it('applies the chosen theme to native views', async () => {
  const { services } = await openSettings();
  await pressRadio('Dark');
  expect(services.applyNativeTheme).toHaveBeenLastCalledWith('dark');
});

it('never applies another theme before the stored one', async () => {
  const preferenceStorage = { getItem: async () => '{"theme":"dark"}' };
  const { services } = await renderApp(createDataset(), { preferenceStorage });
  expect(services.applyNativeTheme.mock.calls).toEqual([['dark']]);
});

it("describes the platform's own device backup", async () => {
  await openSettings();
  const expected = {
    ios: /that backup includes your Unsnag data/,
    android: /left out of the phone’s cloud backup/,
  };
  expect(screen.getByText(expected[Platform.OS])).toBeOnTheScreen();
});

it.each([
  [7, '13 Jun – 15 Jun'],
  [1, '14 Jun – 15 Jun'],
])("starts weeks on the phone's weekday %d", async (firstWeekday, expectedWeek) => {
  useCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday }]);
  await renderApp(createDataset({ occurrences: [createOccurrence()] }));
  await openTab('Analytics');
  await pressRadio('90 days');
  expect(screen.getByText(`${expectedWeek} · 5 min`)).toBeOnTheScreen();
});

it('moves a preset through its accessibility action', async () => {
  const { readStored } = await openSettings();
  await pressButton(/^Presets/);
  fireEvent(getButton(/^Edit preset: Jam/), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await advanceTime();
  expect((await readStored()).presets).toMatchObject([
    { id: 'jam', sortOrder: 1 },
    { id: 'late', sortOrder: 0 },
  ]);
});

describe('Delete all data', () => {
  it('refuses the word in lower case', async () => {
    const { readStored } = await openSettings();
    await deleteAllData('delete');
    expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
    expect(await readStored()).toEqual(createPopulatedDataset());
  });

  it('resets the preferences', async () => {
    const { services } = await openSettings();
    await pressRadio('Dark');
    await deleteAllData(' DELETE ');
    expect((await loadPreferences(services.preferenceStorage)).theme).toBe('system');
  });

  it('removes cached backups and compacts the database', async () => {
    const { services, repository } = await openSettings();
    jest.spyOn(repository, 'compact');
    await deleteAllData('DELETE');
    expect(services.backupFiles.deleteCachedFiles).toHaveBeenCalled();
    expect(repository.compact).toHaveBeenCalled();
  });
});

describe('backups', () => {
  it('reports a failure to share', async () => {
    const { services } = await openSettings();
    services.backupFiles.shareFile.mockRejectedValue(new Error('no space left on device'));
    await pressButton('Save a backup');
    expect(screen.getByText('Couldn’t save the backup')).toBeOnTheScreen();
  });

  it('releases a picked file that is rejected', async () => {
    const { services } = await openSettings();
    const file = createPickedFile('not a backup');
    services.backupFiles.pickFile.mockResolvedValue(file);
    await pressButton('Restore from a backup');
    expect(file.release).toHaveBeenCalledTimes(1);
  });

  it('keeps the data when the restore fails', async () => {
    const { services, repository, readStored } = await openSettings();
    services.backupFiles.pickFile.mockResolvedValue(
      createPickedFile(JSON.stringify(createBackupDocument(createDataset()))),
    );
    await pressButton('Restore from a backup');
    repository.failNextWrite();
    await pressOverlayButton('Replace my data');
    expect(screen.getByText('Couldn’t restore the backup')).toBeOnTheScreen();
    expect(await readStored()).toEqual(createPopulatedDataset());
  });
});

it('clears the search on Problems when all data is deleted', async () => {
  await renderApp(createPopulatedDataset());
  await openTab('Problems');
  await typeText('Search problems', 'train');
  await openTab('Settings');
  await deleteAllData('DELETE');
  await openTab('Problems');
  await pressButton('Log an event');
  await typeText('Problem', 'Lost keys');
  await typeText('New category name', 'Home');
  await pressButton('Save');
  expect(getButton(/^1\. Lost keys/)).toBeOnTheScreen();
});
