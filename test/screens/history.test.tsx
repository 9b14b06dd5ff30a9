import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, SectionList } from 'react-native';

import { HISTORY_PAGE_SIZE } from '@/services/queries/history';

import { createDataset, createOccurrence, createProblem, getDaysAgo } from '../support/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  pressOverlayButton,
  renderApp,
  typeText,
} from '../support/renderApp';

const PROBLEMS = [createProblem(), createProblem({ id: 'train', title: 'Late train' })];
const OCCURRENCES = [
  createOccurrence({ occurredAt: getDaysAgo(0), minutes: 12, note: 'Rear tray' }),
  createOccurrence({ occurredAt: getDaysAgo(0), minutes: 20, problemId: 'train' }),
  createOccurrence({ occurredAt: getDaysAgo(1), minutes: 3 }),
  createOccurrence({ occurredAt: getDaysAgo(3), minutes: 8, context: 'Tray 2' }),
];
const ALL_DAYS = [
  'Today: 2 events, 32 min',
  'Yesterday: 1 event, 3 min',
  'Friday, 12 June: 1 event, 8 min',
];

async function openHistory(occurrences = OCCURRENCES) {
  const app = await renderApp(createDataset({ problems: PROBLEMS, occurrences }));
  await pressButton('History');
  return app;
}

function listDayHeadings() {
  return screen.queryAllByLabelText(/: (\d+|No) events?/).map(({ props }) => props['aria-label']);
}

async function pickDay({ DateTimePicker }, day) {
  await pressButton('Jump to a day');
  act(() => DateTimePicker.mock.lastCall[0].onChange(new Date(day)));
  await advanceTime();
}

function getList() {
  return screen.UNSAFE_getByType(SectionList);
}

function countLoadedRows() {
  return getList().props.sections.flatMap(({ data }) => data).length;
}

async function scrollToEnd() {
  fireEvent(getList(), 'endReached');
  await advanceTime();
}

it('lists the days with their totals, newest first', async () => {
  await openHistory();
  expect(listDayHeadings()).toEqual(ALL_DAYS);
});

it('shows the count and total of the matches', async () => {
  await openHistory();
  await typeText('Search events', 'tray');
  expect(screen.getByText('2 matching events · 20 min')).toBeTruthy();
});

it('offers to clear a search without matches', async () => {
  await openHistory();
  await typeText('Search events', 'zebra');
  await pressButton('Clear search');
  expect(listDayHeadings()).toEqual(ALL_DAYS);
});

it("lists only one problem's events from its Show all", async () => {
  const earlier = [4, 5, 6].map((days) => createOccurrence({ occurredAt: getDaysAgo(days) }));
  await renderApp(createDataset({ problems: PROBLEMS, occurrences: [...OCCURRENCES, ...earlier] }));
  await openTab('Problems');
  await pressButton(/^1\. Printer jam/);
  await pressButton(/^Show all/);
  expect(listDayHeadings()[0]).toBe('Today: 1 event, 12 min');
});

describe('after a jump', () => {
  it('starts at the picked day', async () => {
    const { services } = await openHistory();
    await pickDay(services, getDaysAgo(2));
    expect(listDayHeadings()).toEqual(['Saturday, 13 June: No events', ALL_DAYS[2]]);
  });

  it('steps to the next day with events', async () => {
    const { services } = await openHistory();
    await pickDay(services, getDaysAgo(3));
    await pressButton('Show the next day with events: Yesterday');
    expect(listDayHeadings()).toEqual(ALL_DAYS.slice(1));
  });

  it('returns to the latest day', async () => {
    const { services } = await openHistory();
    await pickDay(services, getDaysAgo(3));
    await pressButton('Back to latest');
    expect(listDayHeadings()).toEqual(ALL_DAYS);
  });

  it('searches the newer days too', async () => {
    const { services } = await openHistory();
    await pickDay(services, getDaysAgo(3));
    await typeText('Search events', 'train');
    expect(listDayHeadings()).toEqual(['Today: 1 event, 20 min']);
  });
});

describe('after a change', () => {
  it("shows the day's new total for an edit", async () => {
    await openHistory();
    await pressButton(/^Edit event: Late train/);
    await typeText('Minutes lost', '25');
    await pressButton('Save');
    expect(listDayHeadings()[0]).toBe('Today: 2 events, 37 min');
  });

  it('drops a deleted event and lists it again on Undo', async () => {
    await openHistory();
    await pressButton(/^Edit event: Late train/);
    await pressButton('Delete event');
    expect(listDayHeadings()[0]).toBe('Today: 1 event, 12 min');
    await pressOverlayButton('Undo');
    expect(listDayHeadings()).toEqual(ALL_DAYS);
  });

  it('shows the empty state once the last event is deleted', async () => {
    await openHistory([createOccurrence()]);
    await pressButton(/^Edit event/);
    await pressButton('Delete event');
    expect(screen.getByText('No events yet')).toBeTruthy();
    expect(screen.queryByLabelText('Search events')).toBeNull();
  });
});

it('has no sticky headings, whose offsets the list would measure as 0', async () => {
  await openHistory();
  expect(getList().findByType(ScrollView).props.stickyHeaderIndices).toEqual([]);
});

describe('with more than a page', () => {
  const OCCURRENCE_COUNT = HISTORY_PAGE_SIZE + 5;
  const MANY_OCCURRENCES = Array.from({ length: OCCURRENCE_COUNT }, () => createOccurrence());

  it('keeps the loaded pages after an edit', async () => {
    await openHistory(MANY_OCCURRENCES);
    await scrollToEnd();
    fireEvent.press(screen.getAllByLabelText(/^Edit event/)[0]);
    await advanceTime();
    await typeText('Minutes lost', '25');
    await pressButton('Save');
    expect(countLoadedRows()).toBe(OCCURRENCE_COUNT);
  });

  it('keeps the list when the next page fails, and tries that page again', async () => {
    const { repository } = await openHistory(MANY_OCCURRENCES);
    repository.failNextRead();
    await scrollToEnd();
    expect(countLoadedRows()).toBe(HISTORY_PAGE_SIZE);
    await pressButton('Try again');
    expect(countLoadedRows()).toBe(OCCURRENCE_COUNT);
  });
});

it('keeps the search text when a read fails, and tries again', async () => {
  const { repository } = await openHistory();
  repository.failNextRead();
  await typeText('Search events', 'train');
  expect(screen.getByText('Couldn’t load this')).toBeTruthy();
  await pressButton('Try again');
  expect(listDayHeadings()).toEqual(['Today: 1 event, 20 min']);
});
