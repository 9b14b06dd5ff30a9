import { screen } from '@testing-library/react-native';

import { createDataset, createPreset, createProblem } from '../support/factories';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressTwice,
  renderApp,
} from '../support/renderApp';

const PRESET_BUTTON = /^Log Jam/;
const DATASET = createDataset({ presets: [createPreset({ minutes: 12 })] });

function queryUndoButton() {
  return screen.queryByRole('button', { name: 'Undo' });
}

it.each([
  [4999, true],
  [5000, false],
])('%d ms after the latest write, offers Undo: %s', async (delayMs, isOffered) => {
  await renderApp(DATASET);
  await pressButton(PRESET_BUTTON);
  await advanceTime(3000);
  await pressButton(PRESET_BUTTON);
  await advanceTime(delayMs);
  expect(queryUndoButton() !== null).toBe(isOffered);
});

it('stays as long as the accessibility settings ask', async () => {
  await renderApp(DATASET, { getAccessibleTimeout: async () => 30_000 });
  await pressButton(PRESET_BUTTON);
  await advanceTime(29_999);
  expect(queryUndoButton()).toBeOnTheScreen();
});

it('plays one haptic for a double-tapped Undo', async () => {
  const { services } = await renderApp(DATASET);
  await pressButton(PRESET_BUTTON);
  services.playTapHaptic.mockClear();
  await pressTwice('Undo');
  expect(services.playTapHaptic).toHaveBeenCalledTimes(1);
});

it('leaves "+ Log" in the dock', async () => {
  await renderApp(DATASET);
  await pressButton(PRESET_BUTTON);
  await pressButton('Log event');
  expect(getButton('Save')).toBeOnTheScreen();
});

it('limits an error in the dock to its cause', async () => {
  const { repository } = await renderApp(DATASET);
  jest.spyOn(repository, 'write').mockRejectedValue(new Error('database or disk is full'));
  await pressButton(PRESET_BUTTON);
  expect(screen.getByText('Your phone’s storage is full.')).toBeOnTheScreen();
});

it('follows to another tab', async () => {
  await renderApp(DATASET);
  await pressButton(PRESET_BUTTON);
  await openTab('Settings');
  expect(queryUndoButton()).toBeOnTheScreen();
});

it('does not cover a form that opens after it', async () => {
  await renderApp(DATASET);
  await pressButton(PRESET_BUTTON);
  await pressButton('Log event');
  expect(queryUndoButton()).toBeNull();
});

it('keeps Undo in place, disabled, while a later write is slow', async () => {
  const { repository } = await renderApp(DATASET);
  await pressButton(PRESET_BUTTON);
  jest.spyOn(repository, 'write').mockReturnValue(new Promise(() => undefined));
  await pressButton(PRESET_BUTTON);
  await advanceTime(301);
  expect(queryUndoButton()).toBeDisabled();
});

it('isolates a right-to-left title from the minutes', async () => {
  await renderApp({ ...DATASET, problems: [createProblem({ title: 'الطابعة' })] });
  await pressButton(PRESET_BUTTON);
  expect(screen.getByText('\u2068الطابعة\u2069 · 12 min')).toBeOnTheScreen();
});
