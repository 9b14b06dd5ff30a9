import { screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES, loadPreferences } from '@/services/preferences';

import { createEmptyDataset, createPopulatedDataset } from '../support/factories';
import {
  getButton,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  typeText,
} from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

async function deleteAllData(confirmation = 'DELETE') {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', confirmation);
  await pressButton('Delete everything');
}

it('refuses the word in lower case', async () => {
  const { services } = await renderTab('Settings');
  await deleteAllData('delete');
  expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
  expect(services.database.delete).not.toHaveBeenCalled();
});

it('deletes every record', async () => {
  const { readStored } = await renderTab('Settings');
  await deleteAllData(' DELETE ');
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  expect(await readStored()).toEqual(createEmptyDataset());
});

it('deletes the cached files', async () => {
  const { services } = await renderTab('Settings');
  await deleteAllData();
  expect(services.backupFiles.deleteCachedFiles).toHaveBeenCalled();
});

it('shows progress until the deletion has finished', async () => {
  const { services } = await renderTab('Settings');
  services.database.delete.mockReturnValue(new Promise(() => undefined));
  await deleteAllData();
  expect(screen.getByText('Deleting everything…')).toBeOnTheScreen();
});

it('keeps the form when the deletion fails', async () => {
  const { services } = await renderTab('Settings');
  services.database.delete.mockRejectedValue(new Error('permission denied'));
  await deleteAllData();
  expect(screen.getByText('Couldn’t delete')).toBeOnTheScreen();
  expect(getButton('Delete everything')).toBeOnTheScreen();
});

it('resets the preferences', async () => {
  const { services } = await renderTab('Settings');
  await pressRadio('Dark');
  await deleteAllData();
  expect(await loadPreferences(services.preferenceStorage)).toEqual(DEFAULT_PREFERENCES);
});

it('resets the search on Problems', async () => {
  const { services } = await renderApp(createPopulatedDataset());
  // The records stay, so that Problems still has its search field.
  services.database.delete.mockResolvedValue();
  await openTab('Problems');
  await typeText('Search problems', 'train');
  await openTab('Settings');
  await deleteAllData();
  await openTab('Problems');
  expect(screen.getByLabelText('Search problems')).toHaveDisplayValue('');
});
