import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { AccessibilityInfo, AppState } from 'react-native';

import {
  createCategory,
  createDataset,
  createOccurrence,
  createPreset,
  createProblem,
  createSolvedDataset,
  NOW,
} from '../support/factories';
import {
  advanceTime,
  getButton,
  pressButton,
  pressOverlayButton,
  pressTwice,
  renderApp,
} from '../support/renderApp';

const PRESET_BUTTON = /^Log Jam/;
const PRESETS = { presets: [createPreset({ minutes: 7, severity: 4, context: '3rd floor' })] };

describe('a preset', () => {
  it('logs its values at the current time', async () => {
    const { readStored } = await renderApp(createDataset(PRESETS));
    await pressButton(PRESET_BUTTON);
    expect((await readStored()).occurrences).toMatchObject([
      { minutes: 7, severity: 4, context: '3rd floor', occurredAt: NOW.toISOString() },
    ]);
  });

  it('announces the running count and total', async () => {
    await renderApp(
      createDataset({ ...PRESETS, occurrences: [createOccurrence({ minutes: 60 })] }),
    );
    await pressButton(PRESET_BUTTON);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Printer jam · 7 min. 2 times, 1 h 7 min in total',
    );
  });

  it('plays one haptic for the log and one for a double-tapped Undo', async () => {
    const { services } = await renderApp(createDataset(PRESETS));
    await pressButton(PRESET_BUTTON);
    await advanceTime(1000);
    await pressTwice('Undo');
    expect(services.playTapHaptic).toHaveBeenCalledTimes(2);
  });

  it('offers Undo for 5 seconds after the latest tap', async () => {
    await renderApp(createDataset(PRESETS));
    await pressButton(PRESET_BUTTON);
    await advanceTime(3000);
    await pressButton(PRESET_BUTTON);
    await advanceTime(4999);
    expect(getButton('Undo')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('shows an error and plays no haptic when the write fails', async () => {
    const { repository, services } = await renderApp(createDataset(PRESETS));
    repository.failNextWrite();
    await pressButton(PRESET_BUTTON);
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(services.playTapHaptic).not.toHaveBeenCalled();
  });

  it('opens the prefilled form through its accessibility action', async () => {
    await renderApp(createDataset(PRESETS));
    fireEvent(getButton(PRESET_BUTTON), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await advanceTime();
    expect(screen.getByLabelText('Minutes lost')).toHaveDisplayValue('7');
  });
});

describe('a preset of a solved problem', () => {
  it.each([
    ['Cancel', 'solved', 0],
    ['Log only', 'solved', 1],
    ['Reopen and log', 'open', 1],
  ])(
    'after "%s" leaves the problem %s with %d occurrences',
    async (choice, status, occurrenceCount) => {
      const { readStored } = await renderApp(createSolvedDataset(PRESETS));
      await pressTwice(PRESET_BUTTON);
      await pressOverlayButton(choice);
      const { problems, occurrences } = await readStored();
      expect([problems[0].status, occurrences.length]).toEqual([status, occurrenceCount]);
    },
  );

  it('is solved again after Undo', async () => {
    const { readStored } = await renderApp(createSolvedDataset(PRESETS));
    await pressButton(PRESET_BUTTON);
    await pressOverlayButton('Reopen and log');
    await pressOverlayButton('Undo');
    expect(await readStored()).toEqual(createSolvedDataset(PRESETS));
  });
});

it('copies minutes, severity and context, but not the note or old category, for "Log again"', async () => {
  const copiedFields = { minutes: 9, severity: 5, context: 'Lobby' };
  const { readStored } = await renderApp(
    createDataset({
      categories: [createCategory(), createCategory({ id: 'home', name: 'Home' })],
      occurrences: [createOccurrence({ ...copiedFields, note: 'Rear tray', categoryId: 'home' })],
    }),
  );
  await pressButton('Log again: Printer jam');
  expect((await readStored()).occurrences[0]).toMatchObject({
    ...copiedFields,
    note: '',
    categoryId: 'office',
  });
});

it('offers no Undo after a log that merged two problems', async () => {
  const problems = [createProblem({ status: 'solved' }), createProblem({ id: 'open' })];
  await renderApp(createSolvedDataset({ ...PRESETS, problems }));
  await pressButton(PRESET_BUTTON);
  await pressOverlayButton('Reopen and log');
  await pressOverlayButton('Merge them');
  expect(screen.getByText('Printer jam · 7 min')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('shows the new day on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  await renderApp(
    createDataset({ occurrences: [createOccurrence({ occurredAt: NOW.toISOString() })] }),
  );
  jest.setSystemTime(new Date('2026-06-16T12:00:00.000Z'));
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await advanceTime();
  expect(screen.getByText('Tuesday, 16 June')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lost today: 0 min')).toBeOnTheScreen();
});

it.each([
  [false, /\d:\d\d [AP]M$/],
  [true, /^Yesterday, \d+:\d\d$/],
])('follows the clock setting uses24hourClock %s', async (uses24hourClock, expectedTime) => {
  useCalendars.mockReturnValue([{ uses24hourClock, firstWeekday: 2 }]);
  await renderApp(createDataset({ occurrences: [createOccurrence()] }));
  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});
