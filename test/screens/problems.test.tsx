import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { fontFamilies } from '@/theme/typography';

import {
  createDataset,
  createOccurrence,
  createPopulatedDataset,
  createProblem,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
} from '../support/factories';
import { advanceTime, getButton, pressButton, pressRadio, typeText } from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

function createOccurrences(daysAgo, fields = {}) {
  return daysAgo.map((days) => createOccurrence({ occurredAt: getDaysAgo(days), ...fields }));
}

describe('a row', () => {
  it.each([
    ['Total time', '15 min', '3 events · 2 in 14 days'],
    ['Count', '3 events', '15 min · 2 in 14 days'],
    ['Recent, last 14 days', '2 in 14 days', '15 min · 3 events'],
  ])('under %s has the bold figure %s', async (sortLabel, figure, caption) => {
    await renderTab('Problems', createDataset({ occurrences: createOccurrences([1, 2, 20]) }));
    await pressRadio(sortLabel);
    expect(screen.getByText(figure)).toHaveStyle({ fontFamily: fontFamilies.semibold });
    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it("of a solved problem shows its fix's headline", async () => {
    await renderTab(
      'Problems',
      createSolvedDataset({ occurrences: createOccurrences([14, 12, 10, 8, 1]) }),
    );
    await pressButton('Show solved problems');
    expect(screen.getByText('75% less time lost after the fix')).toBeOnTheScreen();
  });

  it.each([
    ['rail', 'Also called “Rail delay”'],
    ['platform', 'Context “Platform 2”'],
  ])('that matches %j outside its title shows that text', async (searchText, expected) => {
    const occurrences = createOccurrences([1], { problemId: 'train', context: 'Platform 2' });
    await renderTab('Problems', { ...createPopulatedDataset(), occurrences });
    await typeText('Search problems', searchText);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('a hidden solved problem that is still happening', () => {
  const dataset = createSolvedDataset({
    occurrences: createOccurrences([1, 2, 3]),
    solutions: [createSolution({ solvedAt: getDaysAgo(5) })],
  });

  it('is counted under the list', async () => {
    await renderTab('Problems', dataset);
    expect(screen.getByText('1 solved problem is still happening')).toBeOnTheScreen();
  });

  it('is not counted once it is shown', async () => {
    await renderTab('Problems', dataset);
    await pressButton('Show the solved problems');
    expect(screen.queryByText(/still happening/)).toBeNull();
  });
});

it('offers look-alikes only while nothing is searched for', async () => {
  const problems = [createProblem(), createProblem({ id: 'jammed', title: 'Printer jammed' })];
  const reviewName = /^Review: 2 problems look alike/;
  await renderTab('Problems', createDataset({ problems }));
  await advanceTime(1000);
  expect(getButton(reviewName)).toBeOnTheScreen();
  await typeText('Search problems', 'printer');
  expect(screen.queryByRole('button', { name: reviewName })).toBeNull();
});

describe('a tap on "Office 18 min" on 7 days', () => {
  async function pressOfficeBar() {
    const occurrences = [
      createOccurrence({ minutes: 18, occurredAt: getDaysAgo(6) }),
      createOccurrence({ minutes: 600, occurredAt: getDaysAgo(10) }),
      createOccurrence({ minutes: 48, problemId: 'train', categoryId: 'commute' }),
    ];
    await renderTab('Analytics', { ...createPopulatedDataset(), occurrences });
    await pressRadio('7 days');
    await pressButton('Office: 18 min, 1 event');
  }

  it('lists the solved problem behind those 18 minutes', async () => {
    await pressOfficeBar();
    expect(screen.getByText('1 problem · 18 min')).toBeOnTheScreen();
    expect(
      getButton(/^1\. Printer jam, Solved, Office, 18 min, 1 event, 1 in 7/),
    ).toBeOnTheScreen();
  });

  it('is undone by the chip that names the category and the period', async () => {
    await pressOfficeBar();
    await pressButton('Remove filter: Office, 7 days');
    expect(getButton(/^1\. Late train/)).toBeOnTheScreen();
  });

  it('has its own empty state once the event has left the period', async () => {
    await pressOfficeBar();
    jest.setSystemTime(new Date(getDaysAgo(-1)));
    await advanceTime(2 * MINUTE_MS);
    expect(
      screen.getByText('Nothing is logged under “Office” in the last 7 days.'),
    ).toBeOnTheScreen();
  });
});
