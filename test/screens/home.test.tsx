import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, AppState } from 'react-native';

import { REPEAT_TAP_MS } from '@/constants/time';

import {
  createCategory,
  createDataset,
  createEmptyDataset,
  createOccurrence,
  createPreset,
  createProblem,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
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
      'Printer jam · 7 min. 2 events, 1 h 7 min',
    );
  });

  it('plays a haptic', async () => {
    const { services } = await renderApp(createDataset(PRESETS));
    await pressButton(PRESET_BUTTON);
    expect(services.playTapHaptic).toHaveBeenCalledTimes(1);
  });

  it('shows its event in Latest at once', async () => {
    await renderApp(createDataset(PRESETS));
    await pressButton(PRESET_BUTTON);
    expect(getButton(/^Edit event: Printer jam, 7 min, Just now/)).toBeOnTheScreen();
  });

  it('shows an error when the write fails', async () => {
    const { repository } = await renderApp(createDataset(PRESETS));
    repository.failNextWrite();
    await pressButton(PRESET_BUTTON);
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });

  it('plays no haptic when the write fails', async () => {
    const { repository, services } = await renderApp(createDataset(PRESETS));
    repository.failNextWrite();
    await pressButton(PRESET_BUTTON);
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
  it('says that it is solved', async () => {
    await renderApp(createSolvedDataset(PRESETS));
    expect(getButton(PRESET_BUTTON)).toHaveTextContent(/Solved/);
  });

  it.each([
    ['Cancel', 'solved', 0],
    ['Log only', 'solved', 1],
    ['Reopen and log', 'open', 1],
  ])('after "%s" leaves the problem %s with %d occurrences', async (choice, status, count) => {
    const { readStored } = await renderApp(createSolvedDataset(PRESETS));
    await pressButton(PRESET_BUTTON);
    await pressOverlayButton(choice);
    const { problems, occurrences } = await readStored();
    expect([problems[0].status, occurrences.length]).toEqual([status, count]);
  });

  it('logs once when it is tapped twice before its prompt opens', async () => {
    const { readStored } = await renderApp(createSolvedDataset(PRESETS));
    await pressTwice(PRESET_BUTTON);
    await pressOverlayButton('Log only');
    expect((await readStored()).occurrences).toHaveLength(1);
  });

  it('is solved again after Undo', async () => {
    const { readStored } = await renderApp(createSolvedDataset(PRESETS));
    await pressButton(PRESET_BUTTON);
    await pressOverlayButton('Reopen and log');
    await pressOverlayButton('Undo');
    expect(await readStored()).toEqual(createSolvedDataset(PRESETS));
  });
});

describe('"Log again"', () => {
  const ROW_TITLES = ['Printer jam', 'Late train'];
  const TWO_ROWS = createDataset({
    ...PRESETS,
    problems: [createProblem(), createProblem({ id: 'train', title: 'Late train' })],
    occurrences: [
      createOccurrence(),
      createOccurrence({ problemId: 'train', occurredAt: getDaysAgo(2) }),
    ],
  });
  const TRAIN_BUTTON = /^Log again: Late train/;

  function getRowTitles() {
    return screen
      .getAllByRole('button', { name: /^Edit event/ })
      .map((row) => ROW_TITLES.find((title) => within(row).queryByText(title)));
  }

  it('copies minutes, severity and context', async () => {
    const fields = { minutes: 9, severity: 5, context: 'Lobby' };
    const { readStored } = await renderApp(
      createDataset({ occurrences: [createOccurrence(fields)] }),
    );
    await pressButton('Log again: Printer jam');
    expect((await readStored()).occurrences).toMatchObject([fields, fields]);
  });

  it('leaves out the note', async () => {
    const occurrences = [createOccurrence({ note: 'Rear tray' })];
    const { readStored } = await renderApp(createDataset({ occurrences }));
    await pressButton('Log again: Printer jam');
    expect((await readStored()).occurrences[0].note).toBe('');
  });

  it("uses the problem's current category", async () => {
    const { readStored } = await renderApp(
      createDataset({
        categories: [createCategory(), createCategory({ id: 'home', name: 'Home' })],
        occurrences: [createOccurrence({ categoryId: 'home' })],
      }),
    );
    await pressButton('Log again: Printer jam');
    expect((await readStored()).occurrences[0].categoryId).toBe('office');
  });

  it('moves no row while the toast shows', async () => {
    await renderApp(TWO_ROWS);
    await pressButton(TRAIN_BUTTON);
    await advanceTime(4999);
    expect(getRowTitles()).toEqual(ROW_TITLES);
  });

  it('adds no suggested preset while the toast shows', async () => {
    await renderApp(TWO_ROWS);
    await pressTwice(TRAIN_BUTTON);
    expect(screen.queryByText('Make it one tap')).toBeNull();
  });

  it('lists the new event when the toast has gone', async () => {
    await renderApp(TWO_ROWS);
    await pressButton(TRAIN_BUTTON);
    await advanceTime(5000);
    await advanceTime(REPEAT_TAP_MS);
    expect(getRowTitles()).toEqual(['Late train', ...ROW_TITLES]);
  });

  it("does not delay a later preset's event", async () => {
    await renderApp(TWO_ROWS);
    await pressButton(TRAIN_BUTTON);
    await pressButton(PRESET_BUTTON);
    expect(getRowTitles()).toHaveLength(4);
  });

  it('marks its row with the number of events that it logged', async () => {
    await renderApp(TWO_ROWS);
    await pressTwice(TRAIN_BUTTON);
    expect(getButton('Log again: Late train, 2 events logged')).toBeOnTheScreen();
  });

  it('leaves the rows free to change after it was cancelled', async () => {
    const [printer, train] = TWO_ROWS.problems;
    await renderApp({
      ...TWO_ROWS,
      problems: [printer, { ...train, status: 'solved' }],
      solutions: [createSolution({ problemId: 'train' })],
    });
    await pressButton(/^Log Jam/);
    await pressButton(TRAIN_BUTTON);
    await pressOverlayButton('Cancel');
    await pressOverlayButton('Undo');
    expect(getRowTitles()).toEqual(ROW_TITLES);
  });

  it('loses its mark after Undo', async () => {
    await renderApp(TWO_ROWS);
    await pressButton(TRAIN_BUTTON);
    await pressButton('Undo');
    expect(getButton('Log again: Late train')).toBeOnTheScreen();
  });
});

it('opens the preset form filled in from "Make it one tap"', async () => {
  const occurrences = [1, 2, 3].map(() => createOccurrence({ minutes: 9 }));
  const { readStored } = await renderApp(createDataset({ occurrences }));
  await pressButton('Make it one tap: Printer jam');
  await pressButton('Save');
  expect((await readStored()).presets).toMatchObject([{ label: 'Printer jam', minutes: 9 }]);
});

it.each([/^Lost today/, 'History'])('opens History from the button %s', async (name) => {
  await renderApp(createDataset({ occurrences: [createOccurrence()] }));
  await pressButton(name);
  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

it.each([
  ['Log an event', 'Log event'],
  ['Create preset', 'New preset'],
])('opens the form of "%s" on first run', async (buttonName, title) => {
  await renderApp(createEmptyDataset());
  await pressButton(buttonName);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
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
  getCalendars.mockReturnValue([{ uses24hourClock, firstWeekday: 2 }]);
  await renderApp(createDataset({ occurrences: [createOccurrence()] }));
  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});
