import { screen } from '@testing-library/react-native';

import { UnsupportedSchemaError } from '@/services/errors';

import { createPopulatedDataset } from '../support/factories';
import { createFakeRepository } from '../support/fakeRepository';
import {
  createTestServices,
  getButton,
  openTab,
  pressButton,
  pressRadio,
  pressTwice,
  renderApp,
  renderServices,
} from '../support/renderApp';

async function renderWithOpenFailure(error) {
  const openRepository = jest
    .fn()
    .mockRejectedValueOnce(error)
    .mockResolvedValue(createFakeRepository());
  await renderServices(createTestServices(null, { openRepository }));
  return openRepository;
}

it.each([
  [new Error('file is not a database'), 'Couldn’t open your data'],
  [new UnsupportedSchemaError(2, 1), 'Your data needs a newer Unsnag'],
])('explains a database that fails to open with %s', async (error, expectedTitle) => {
  await renderWithOpenFailure(error);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('opens the database once more on a double-tapped "Try again"', async () => {
  const openRepository = await renderWithOpenFailure(new Error('database is locked'));
  await pressTwice('Try again');
  expect(openRepository).toHaveBeenCalledTimes(2);
  expect(screen.getByText('No presets yet')).toBeOnTheScreen();
});

it.each([
  ['Problems', /^1\. Late train/],
  ['Analytics', /^Commute: 20 min/],
])('recovers %s from a failed read with "Try again"', async (tabName, expectedButton) => {
  const { repository } = await renderApp(createPopulatedDataset());
  repository.failNextRead();
  await openTab(tabName);
  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(getButton(expectedButton)).toBeOnTheScreen();
});

it('shows no empty state while loading', async () => {
  await renderServices(createTestServices({ read: () => new Promise(() => undefined) }));
  expect(screen.getByLabelText('Loading', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('No presets yet')).toBeNull();
});

it('recovers from a render error with "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { services } = await renderApp();
  services.DateTimePicker.mockImplementation(() => {
    throw new Error('render failed');
  });
  await pressButton('Log event');
  await pressRadio('Pick a date and time');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(getButton('Log event')).toBeOnTheScreen();
  consoleError.mockRestore();
});
