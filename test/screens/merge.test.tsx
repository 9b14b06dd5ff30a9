import { fireEvent, screen } from '@testing-library/react-native';

import * as lookAlikes from '@/utils/matching/lookAlikes';

import { createDataset, createOccurrence, createProblem } from '../support/factories';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressOverlayButton,
  pressRadio,
  renderApp,
  typeText,
} from '../support/renderApp';

const REVIEW_BUTTON = /^Review/;
const KEY_TITLES = ['cant find keys', 'Lost keys', 'keys missing', 'Door key sticks'];
const OTHER_TITLES = ['Bus late', 'Printer jam', 'Slow laptop'];

/** The card mounts with the list, and only then starts its own read and search. */
async function openProblems() {
  await openTab('Problems');
  await advanceTime(100);
}

/** A problem's ID is its title. Each has one occurrence of 5 minutes, and "Lost keys" a second. */
async function renderProblems(titles = [...OTHER_TITLES, ...KEY_TITLES]) {
  const problemIds = [...titles, ...titles.filter((title) => title === 'Lost keys')];
  const app = await renderApp(
    createDataset({
      problems: titles.map((title) => createProblem({ id: title, title })),
      occurrences: problemIds.map((problemId) => createOccurrence({ problemId })),
    }),
  );
  await openProblems();
  return app;
}

async function openFromMenu(title) {
  await pressButton(new RegExp(`^\\d+\\. ${title}`));
  await pressButton('More actions');
  await pressOverlayButton('Merge into another problem');
}

async function pressCheckbox(title) {
  fireEvent.press(screen.getAllByRole('checkbox', { name: new RegExp(`^${title},`) }).at(-1));
  await advanceTime();
}

function listCheckboxTitles(filter = {}) {
  return screen
    .getAllByRole('checkbox', filter)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);
}

afterEach(() => jest.restoreAllMocks());

describe('the look-alike card', () => {
  it('is absent among unrelated problems', async () => {
    await renderProblems(OTHER_TITLES);
    expect(screen.queryByRole('button', { name: REVIEW_BUTTON })).toBeNull();
  });

  it('does not search again after a write that changes no title', async () => {
    const findLookAlikes = jest.spyOn(lookAlikes, 'findLookAlikes');
    await renderProblems();
    await openTab('Log');
    await pressButton('Log again: Door key sticks');
    await openProblems();
    expect(findLookAlikes).toHaveBeenCalledTimes(1);
  });

  it('waits for the next visit when the search was slow, so that no row moves', async () => {
    const { findLookAlikes } = lookAlikes;
    jest.spyOn(lookAlikes, 'findLookAlikes').mockImplementation((input) => {
      jest.advanceTimersByTime(1000);
      return findLookAlikes(input);
    });
    await renderProblems();
    expect(screen.queryByRole('button', { name: REVIEW_BUTTON })).toBeNull();
    await openTab('Log');
    await openProblems();
    expect(getButton(REVIEW_BUTTON)).toBeOnTheScreen();
  });
});

describe('a look-alike group', () => {
  it('starts with only the close matches ticked', async () => {
    await renderProblems();
    await pressButton(REVIEW_BUTTON);
    expect(listCheckboxTitles({ checked: false })).toEqual(['Door key sticks']);
  });

  it('merges into the problem with most events and remembers the unticked one', async () => {
    const { readStored } = await renderProblems(KEY_TITLES);
    await pressButton(REVIEW_BUTTON);
    await pressButton('Merge 3 problems');
    expect(await readStored()).toMatchObject({
      problems: [{ id: 'Door key sticks' }, { id: 'Lost keys' }],
      distinctions: [{ problemId: 'Door key sticks', otherProblemId: 'Lost keys' }],
    });
  });

  it('is proposed again after Undo', async () => {
    await renderProblems();
    await pressButton(REVIEW_BUTTON);
    await pressButton('Merge 3 problems');
    expect(screen.queryByRole('button', { name: REVIEW_BUTTON })).toBeNull();
    await pressOverlayButton('Undo');
    expect(getButton(/^Review: 4 problems look alike/)).toBeOnTheScreen();
  });

  it('is not proposed again after "They’re all different"', async () => {
    await renderProblems();
    await pressButton(REVIEW_BUTTON);
    await pressButton('They’re all different');
    expect(getButton(/^1\. Lost keys/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: REVIEW_BUTTON })).toBeNull();
  });

  it('keeps the ticks when the merge fails', async () => {
    const { repository } = await renderProblems();
    await pressButton(REVIEW_BUTTON);
    await pressCheckbox('Door key sticks');
    repository.failNextWrite();
    await pressButton('Merge 4 problems');
    expect(screen.getByText('Couldn’t merge')).toBeOnTheScreen();
    expect(listCheckboxTitles({ checked: true })).toHaveLength(4);
  });
});

describe('a merge from the menu', () => {
  it('lists the problem and then the most similar one', async () => {
    await renderProblems([...OTHER_TITLES, 'Printer out of toner']);
    await openFromMenu('Printer jam');
    expect(listCheckboxTitles().slice(0, 2)).toEqual(['Printer jam', 'Printer out of toner']);
  });

  it('previews the total, count and status of a problem found among all', async () => {
    await renderProblems();
    await openFromMenu('Lost keys');
    await pressButton('All 7 problems…');
    await typeText('Find a problem', 'laptop');
    await pressCheckbox('Slow laptop');
    await pressButton('Done');
    expect(screen.getByLabelText('Together: 15 min')).toBeOnTheScreen();
    expect(screen.getByText('3 events · Open')).toBeOnTheScreen();
  });

  it('ends on the problem whose name was picked, and calls no other different', async () => {
    const { readStored } = await renderProblems();
    await openFromMenu('Lost keys');
    await pressCheckbox('keys missing');
    await pressRadio('keys missing');
    await pressButton('Merge 2 problems');
    expect(screen.getByRole('heading', { name: 'keys missing' })).toBeOnTheScreen();
    expect((await readStored()).distinctions).toEqual([]);
  });

  it('explains that there is nothing to merge with', async () => {
    await renderProblems(['Printer jam']);
    await openFromMenu('Printer jam');
    expect(screen.getByText('Nothing to merge')).toBeOnTheScreen();
  });
});
