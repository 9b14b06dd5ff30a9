import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { createDataset, createOccurrence } from '../support/factories';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

it('applies the chosen theme to native views', async () => {
  const { services } = await renderTab('Settings');
  await pressRadio('Dark');
  expect(services.applyNativeTheme).toHaveBeenLastCalledWith('dark');
});

it('never applies another theme before the stored one', async () => {
  const preferenceStorage = { getItem: async () => '{"theme":"dark"}' };
  const { services } = await renderApp(createDataset(), { preferenceStorage });
  expect(services.applyNativeTheme.mock.calls).toEqual([['dark']]);
});

it("describes the platform's own device backup", async () => {
  await renderTab('Settings');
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
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday }]);
  await renderApp(createDataset({ occurrences: [createOccurrence()] }));
  await openTab('Analytics');
  await pressRadio('90 days');
  expect(screen.getByText(`${expectedWeek} · 5 min so far`)).toBeOnTheScreen();
});

it('moves a preset through its accessibility action', async () => {
  const { readStored } = await renderTab('Settings');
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
