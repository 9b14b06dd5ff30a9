import { act, fireEvent, screen } from '@testing-library/react-native';

import { REPEAT_TAP_MS } from '@/constants/time';

import {
  createDataset,
  createOccurrence,
  createPreset,
  createProblem,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
} from '../support/factories';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

const PRESETS = { presets: [createPreset()] };

/** Presses a button with a touch at (100, 300) in a route of `routeHeight`. */
async function touchButton(name, routeHeight = 800) {
  let layer = getButton(name);
  while (layer.props.testID !== 'tap-guard-layer') layer = layer.parent;
  fireEvent(layer, 'layout', { nativeEvent: { layout: { height: routeHeight } } });
  act(
    () =>
      void layer.props.onStartShouldSetResponderCapture({
        nativeEvent: { pageX: 100, pageY: 300 },
      }),
  );
  await pressButton(name);
}

function queryGuard() {
  return screen.queryByTestId('tap-guard');
}

it('covers the touch point when a dialog opens', async () => {
  await renderApp(createSolvedDataset(PRESETS));
  await touchButton(/^Log Jam/);
  expect(queryGuard()).toHaveStyle({ left: 100, bottom: 500 });
});

it('covers the touch point when a dialog closes', async () => {
  await renderApp(createSolvedDataset(PRESETS));
  await pressButton(/^Log Jam/);
  await touchButton('Cancel');
  expect(queryGuard()).toBeOnTheScreen();
});

it('covers the same point of the screen when a shorter modal closes', async () => {
  await renderApp();
  await pressButton('Log event');
  await touchButton('Close', 740);
  expect(queryGuard()).toHaveStyle({ left: 100, bottom: 440 });
});

it('covers the touch point when the rows move after "Log again"', async () => {
  await renderApp(createDataset({ occurrences: [createOccurrence()] }));
  await touchButton('Log again: Printer jam');
  await advanceTime(5000);
  await advanceTime(REPEAT_TAP_MS);
  expect(queryGuard()).toBeOnTheScreen();
});

describe('covers the touch point when content replaces the button', () => {
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  const dataset = createDataset({
    problems: ids.map((id) => createProblem({ id, title: id, status: 'solved' })),
    solutions: ids.map((id) => createSolution({ id, problemId: id })),
    occurrences: [createOccurrence({ problemId: 'a', occurredAt: getDaysAgo(60) })],
  });

  it.each([
    ['Problems', 'Show solved problems'],
    ['Analytics', 'Show more fixes'],
    ['Analytics', 'Show all time'],
  ])('on %s, "%s"', async (tabName, buttonName) => {
    await renderTab(tabName, dataset);
    await touchButton(buttonName);
    expect(queryGuard()).toBeOnTheScreen();
  });

  it('on Problems, "Clear search"', async () => {
    await renderTab('Problems', dataset);
    await typeText('Search problems', 'zebra');
    await touchButton('Clear search');
    expect(queryGuard()).toBeOnTheScreen();
  });

  it('on History, "Clear search"', async () => {
    await renderApp(dataset);
    await pressButton('History');
    await typeText('Search events', 'zebra');
    await touchButton('Clear search');
    expect(queryGuard()).toBeOnTheScreen();
  });

  it('after a failed read, "Try again"', async () => {
    const { repository } = await renderApp(dataset);
    repository.failNextRead();
    await openTab('Problems');
    await touchButton('Try again');
    expect(queryGuard()).toBeOnTheScreen();
  });
});

it('ends after the time of a double tap', async () => {
  await renderApp(createSolvedDataset(PRESETS));
  await touchButton(/^Log Jam/);
  await advanceTime(REPEAT_TAP_MS);
  expect(queryGuard()).toBeNull();
});

it('leaves a preset uncovered after it has logged', async () => {
  await renderApp(createDataset(PRESETS));
  await touchButton(/^Log Jam/);
  expect(queryGuard()).toBeNull();
});
