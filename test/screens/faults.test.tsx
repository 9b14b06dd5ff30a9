import { screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { reportHandledError } from '@/services/reportHandledError';

import { createPopulatedDataset } from '../support/factories';
import {
  createTestServices,
  getButton,
  openTab,
  pressButton,
  pressOverlayButton,
  pressRadio,
  renderApp,
  renderServices,
} from '../support/renderApp';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: jest.fn(async () => undefined),
}));

describe('a failure to load the fonts', () => {
  const error = new Error('font is missing');

  beforeEach(async () => {
    loadAsync.mockRejectedValueOnce(error);
    await renderApp();
  });

  it('does not stop the app from starting', () => {
    expect(getButton('Log event')).toBeOnTheScreen();
  });

  it('is reported', () => {
    expect(reportHandledError).toHaveBeenCalledWith('loadFonts', error);
  });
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
  await pressOverlayButton('Try again');
  expect(getButton('Log event')).toBeOnTheScreen();
  consoleError.mockRestore();
});
