import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, getButton, pressButton, renderApp, typeText } from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

let listeners;

beforeEach(() => {
  listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
});

/** As on Android, the newest listener runs first and stops the event by returning true. */
async function pressBackButton() {
  act(() => void listeners.some((listener) => listener()));
  await advanceTime();
}

it('asks before closing an edited form', async () => {
  await renderApp();
  await pressButton('Log event');
  await typeText('Note', 'Draft');
  await pressBackButton();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes a dialog and leaves the form under it', async () => {
  await renderApp();
  await pressButton('Log event');
  await typeText('Note', 'Draft');
  await pressButton('Close');
  await pressBackButton();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
});

it.each([
  ['the menu', 'More actions'],
  ['the Solve sheet', 'Mark solved'],
])('closes %s and stays on Problem Detail', async (_name, buttonName) => {
  await renderTab('Problems');
  await pressButton(/^1\. Late train/);
  await pressButton(buttonName);
  await pressBackButton();
  expect(getButton('More actions')).toBeOnTheScreen();
});
