import { screen, within } from '@testing-library/react-native';

import {
  createAlias,
  createDataset,
  createOccurrence,
  createPreset,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
} from '../support/factories';
import { getButton, pressButton, pressOverlayButton, pressRadio } from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

function createOccurrences(daysAgoList) {
  return daysAgoList.map((daysAgo) =>
    createOccurrence({ minutes: 10, occurredAt: getDaysAgo(daysAgo) }),
  );
}

async function renderDetail(dataset) {
  const preferences = JSON.stringify({ showSolved: true });
  const preferenceStorage = { getItem: async () => preferences, setItem: async () => undefined };
  const app = await renderTab('Problems', dataset, { preferenceStorage });
  await pressButton(/^1\. Printer jam/);
  return app;
}

function getCompareCard() {
  return within(screen.getByLabelText('Compare'));
}

describe('a solved problem whose latest fix failed', () => {
  const failedSolution = { solvedAt: getDaysAgo(3), reopenedAt: getDaysAgo(2) };

  beforeEach(() =>
    renderDetail(
      createSolvedDataset({
        solutions: [
          createSolution({ solvedAt: getDaysAgo(12) }),
          createSolution({ id: 'restart', intervention: 'Restarted it', ...failedSolution }),
        ],
        occurrences: createOccurrences([18, 17, 16, 15, 10]),
      }),
    ),
  );

  it('dates the current fix in its header', () => {
    expect(screen.getByText('Office · Solved 3 Jun')).toBeOnTheScreen();
  });

  it('names the latest fix on Compare', () => {
    expect(getCompareCard().getByText('Restarted it')).toBeOnTheScreen();
  });

  it('selects the current fix on Compare when its headline is pressed', async () => {
    await pressButton(/^75% less time lost\. 30 min less in 7 days · could still be chance/);
    expect(getCompareCard().getByText('75% less time lost')).toBeOnTheScreen();
  });

  it('keeps the chosen fix when the window changes', async () => {
    await pressRadio('Fix of 3 Jun: New cable');
    await pressRadio('14 days');
    expect(getCompareCard().getByText('New cable')).toBeOnTheScreen();
    expect(getCompareCard().getByText(/^12 of 14 days elapsed/)).toBeOnTheScreen();
  });
});

it('shows no chance line under a neutral headline', async () => {
  await renderDetail(createSolvedDataset({ occurrences: createOccurrences([2]) }));
  expect(getCompareCard().getByText('Nothing to compare with')).toBeOnTheScreen();
  expect(screen.queryByText(/chance/)).toBeNull();
});

it('shows Patterns once the fifth event is logged', async () => {
  await renderDetail(createDataset({ occurrences: createOccurrences([4, 3, 2, 1]) }));
  expect(screen.queryByText('Patterns')).toBeNull();
  await pressButton('Log again');
  expect(screen.getByText('5 events in the last 12 weeks')).toBeOnTheScreen();
});

it('says that severity varies when none has half of the events', async () => {
  const occurrences = [1, 2, 3, 4, 5].map((severity) => createOccurrence({ severity }));
  await renderDetail(createDataset({ occurrences }));
  expect(screen.getByText('Severity varies')).toBeOnTheScreen();
});

it('adds the yearly pace below "Log again", which it would otherwise move', async () => {
  await renderDetail(createDataset({ occurrences: createOccurrences([20, 3]) }));
  await pressButton('Log again');
  const [, lowerText] = screen.getAllByText(/^(Log again|At this pace)/);
  expect(lowerText).toHaveTextContent(/^At this pace/);
});

describe('a removed alias', () => {
  beforeEach(async () => {
    await renderDetail(
      createDataset({ occurrences: createOccurrences([1]), aliases: [createAlias()] }),
    );
    await pressButton('Remove the name “Paper stuck”');
  });

  it('is no longer listed', () => {
    expect(screen.queryByText('Also called')).toBeNull();
  });

  it('is listed again after Undo', async () => {
    await pressOverlayButton('Undo');
    expect(getButton('Remove the name “Paper stuck”')).toBeOnTheScreen();
  });
});

it('names the presets before deleting', async () => {
  await renderDetail(createDataset({ presets: [createPreset()] }));
  await pressButton('More actions');
  await pressOverlayButton('Delete problem');
  expect(screen.getByText('This also deletes the preset “Jam”.')).toBeOnTheScreen();
});

describe('a problem whose last event is deleted', () => {
  beforeEach(async () => {
    await renderDetail(createDataset({ occurrences: createOccurrences([1]) }));
    await pressButton(/^Edit event/);
    await pressButton('Delete event');
  });

  it('is shown as removed', () => {
    expect(screen.getByText('This problem is gone')).toBeOnTheScreen();
  });

  it('is shown again after Undo', async () => {
    await pressOverlayButton('Undo');
    expect(getButton('Log again')).toBeOnTheScreen();
  });
});
