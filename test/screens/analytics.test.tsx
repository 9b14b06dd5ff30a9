import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDataset,
  createOccurrence,
  createProblem,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
} from '../support/factories';
import { advanceTime, getButton, pressButton, pressRadio } from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

/** Takes `[daysAgo, minutes]` pairs. */
function createOccurrences(...entries) {
  return entries.map(([daysAgo, minutes]) =>
    createOccurrence({ occurredAt: getDaysAgo(daysAgo), minutes }),
  );
}

async function openAnalytics(dataset, periodLabel = '7 days') {
  await renderTab('Analytics', dataset);
  await pressRadio(periodLabel);
}

async function adjustTrend(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

describe('the total', () => {
  it.each([
    [60, '1 event · 48 min less than the 7 days before'],
    [2, '1 event · 10 min more than the 7 days before'],
    [12, '1 event · as much time as the 7 days before'],
  ])('of 12 minutes is compared with a previous period of %d', async (minutes, expected) => {
    await openAnalytics(createDataset({ occurrences: createOccurrences([13, minutes], [1, 12]) }));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the trend', () => {
  const occurrences = createOccurrences([2, 30], [1, 7], [0, 4]);

  it('lets a screen reader step to the next bucket', async () => {
    await openAnalytics(createDataset({ occurrences }));
    await adjustTrend('increment');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Sun 14 Jun · 7 min' });
  });

  it('does not step to a bucket before the first event', async () => {
    await openAnalytics(createDataset({ occurrences }));
    await adjustTrend('decrement');
    expect(getButton('Sat 13 Jun · 30 min')).toBeOnTheScreen();
  });

  it('says that the current month is unfinished', async () => {
    await openAnalytics(createDataset({ occurrences }), 'All');
    expect(getButton('Jun 2026 · 41 min so far')).toBeOnTheScreen();
  });
});

it('opens a problem from the costliest ones', async () => {
  await openAnalytics(createDataset({ occurrences: createOccurrences([1, 12]) }));
  await pressButton('Printer jam: 12 min');
  expect(getButton('Mark solved')).toBeOnTheScreen();
});

describe('Your fixes', () => {
  it('stays on screen in a period without events', async () => {
    await openAnalytics(
      createSolvedDataset({
        occurrences: createOccurrences([30, 5], [20, 40], [10, 10]),
        solutions: [createSolution({ solvedAt: getDaysAgo(15) })],
      }),
    );
    expect(screen.getByText('No events in this period')).toBeOnTheScreen();
    expect(getButton('Printer jam: 75% less time lost. Fix: New cable')).toHaveTextContent(/−75%/);
  });

  it('shows the oldest of six fixes on request', async () => {
    const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
    await openAnalytics(
      createDataset({
        problems: ids.map((id) => createProblem({ id, title: id, status: 'solved' })),
        solutions: ids.map((id, index) =>
          createSolution({ id, problemId: id, solvedAt: getDaysAgo(index) }),
        ),
      }),
    );
    expect(screen.queryByRole('button', { name: /^f:/ })).toBeNull();
    await pressButton('Show more fixes');
    expect(getButton(/^f:/)).toBeOnTheScreen();
  });
});
