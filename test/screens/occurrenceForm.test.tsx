import { act, screen } from '@testing-library/react-native';

import {
  createDataset,
  createEmptyDataset,
  createOccurrence,
  createPopulatedDataset,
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
  pressRadio,
  pressTwice,
  renderApp,
  typeText,
} from '../support/renderApp';
import { readNewOccurrence } from '../support/screenSteps';

const DATASET = createDataset({
  occurrences: [createOccurrence({ minutes: 12, severity: 4, context: 'Lobby' })],
});

async function openForm(dataset = DATASET) {
  const app = await renderApp(dataset);
  await pressButton('Log event');
  return app;
}

it('lists the six open problems logged most recently', async () => {
  const problems = [0, 1, 2, 3, 4, 5, 6, 7].map((index) =>
    createProblem({
      id: `p${index}`,
      title: `Problem ${index}`,
      status: index === 1 ? 'solved' : 'open',
    }),
  );
  const occurrences = problems.map(({ id }, index) =>
    createOccurrence({ problemId: id, occurredAt: getDaysAgo(index) }),
  );
  await openForm(createDataset({ problems, occurrences }));
  const titles = screen.getAllByText(/^Problem \d$/).map(({ props }) => props.children);
  expect(titles).toEqual([0, 2, 3, 4, 5, 6].map((index) => `Problem ${index}`));
});

it("fills only unedited fields with the picked problem's last values", async () => {
  const app = await openForm();
  await pressRadio('30 minutes');
  await pressButton(/^Printer jam/);
  await pressButton('Save');
  expect(await readNewOccurrence(app)).toMatchObject({
    minutes: 30,
    severity: 4,
    categoryId: 'office',
    context: '',
  });
});

it('fills the context from a chip', async () => {
  await openForm();
  await pressButton(/^Printer jam/);
  await pressRadio('Lobby');
  expect(screen.getByLabelText('Context')).toHaveDisplayValue('Lobby');
});

it('resolves "Now" at Save', async () => {
  const app = await openForm();
  await pressButton(/^Printer jam/);
  await advanceTime(90_000);
  await pressButton('Save');
  expect(Date.parse((await readNewOccurrence(app)).occurredAt) - NOW.getTime()).toBe(90_000);
});

it('saves once on a double tap', async () => {
  const app = await openForm();
  await pressButton(/^Printer jam/);
  await pressTwice('Save');
  expect((await app.readStored()).occurrences).toHaveLength(2);
});

it('keeps the form values when the write fails', async () => {
  const app = await openForm();
  await typeText('Problem', 'Lost keys');
  await typeText('Note', 'In the other coat');
  app.repository.failNextWrite();
  await pressButton('Save');
  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('In the other coat');
  expect(await app.readStored()).toEqual(DATASET);
});

it('shows a message for a picked time in the future', async () => {
  const { services } = await openForm();
  await pressButton(/^Printer jam/);
  await pressRadio('Pick a date and time');
  act(() => void services.DateTimePicker.mock.lastCall[0].onChange(new Date(getDaysAgo(-0.1))));
  await pressButton('Save');
  expect(screen.getByText('That time is in the future. Pick an earlier one.')).toBeOnTheScreen();
});

it('offers yesterday for a time later today', async () => {
  const app = await openForm();
  await pressButton(/^Printer jam/);
  await pressRadio('Pick a date and time');
  act(
    () => void app.services.DateTimePicker.mock.lastCall[0].onChange(new Date(getDaysAgo(-0.125))),
  );
  await pressButton(/^Use yesterday/);
  await pressButton('Save');
  expect((await readNewOccurrence(app)).occurredAt).toBe(getDaysAgo(0.875));
});

it('makes "Log only" the main answer for an event dated before the fix', async () => {
  await openForm(
    createSolvedDataset({ solutions: [createSolution({ solvedAt: getDaysAgo(0.5) })] }),
  );
  await typeText('Problem', 'Printer jam');
  await pressRadio('Yesterday');
  await pressButton('Save');
  const answers = screen.getAllByText(/^(Log only|Reopen and log)$/);
  expect(answers.map(({ props }) => props.children)).toEqual(['Log only', 'Reopen and log']);
});

it('steps down from 1441 minutes to 1440', async () => {
  await openForm();
  await typeText('Minutes lost', '1441');
  await pressButton('One minute less');
  expect(screen.getByLabelText('Minutes lost')).toHaveDisplayValue('1440');
});

describe('the category', () => {
  async function readNewCategoryName(app) {
    const { categoryId } = await readNewOccurrence(app);
    return (await app.readStored()).categories.find(({ id }) => id === categoryId).name;
  }

  it('is asked for, without an error, on a fresh install', async () => {
    const app = await openForm(createEmptyDataset());
    await typeText('Problem', 'Lost keys');
    await pressButton('Save');
    await pressOverlayButton('Home');
    expect(await readNewCategoryName(app)).toBe('Home');
  });

  it('is created from a starter chip, and no other with it', async () => {
    const app = await openForm(createEmptyDataset());
    await typeText('Problem', 'Lost keys');
    await pressRadio('Work');
    await pressRadio('Travel');
    await pressButton('Save');
    expect((await app.readStored()).categories).toMatchObject([{ name: 'Travel' }]);
  });

  it('of a new problem is the one used last', async () => {
    const app = await openForm(createPopulatedDataset());
    await typeText('Problem', 'Cold coffee');
    await pressButton('Save');
    expect(await readNewCategoryName(app)).toBe('Commute');
  });

  it('of a new problem is that of the most similar one', async () => {
    const app = await openForm(createPopulatedDataset());
    await typeText('Problem', 'Printer offline');
    await pressButton(/^New problem/);
    await pressButton('Save');
    expect(await readNewCategoryName(app)).toBe('Office');
  });

  it('keeps a typed name while a starter chip is selected', async () => {
    await openForm(createEmptyDataset());
    await typeText('New category name', 'Job');
    await pressRadio('Work');
    await pressRadio('Job');
    expect(screen.getByLabelText('New category name')).toHaveDisplayValue('Job');
  });

  it('keeps a typed name while another chip is selected', async () => {
    await openForm();
    await pressRadio('New category');
    await typeText('New category name', 'Garden');
    await pressRadio('Office');
    await pressRadio('New category');
    expect(screen.getByLabelText('New category name')).toHaveDisplayValue('Garden');
  });
});

describe('editing', () => {
  it('keeps the exact instant of an untouched time', async () => {
    const occurrence = createOccurrence({ occurredAt: '2026-06-14T10:11:12.345Z' });
    const app = await renderApp(createDataset({ occurrences: [occurrence] }));
    await pressButton(/^Edit event/);
    await typeText('Minutes lost', '１２');
    await pressButton('Save');
    expect((await app.readStored()).occurrences).toEqual([{ ...occurrence, minutes: 12 }]);
  });

  it('keeps the form after Cancel in the reopen prompt', async () => {
    const app = await renderApp(createPopulatedDataset());
    await pressButton(/^Edit event: Late train/);
    await pressButton(/^Change problem/);
    await typeText('Problem', 'printer jam');
    await pressButton('Save');
    await pressOverlayButton('Cancel');
    expect(screen.getByLabelText('Problem')).toHaveDisplayValue('printer jam');
    expect(await app.readStored()).toEqual(createPopulatedDataset());
  });

  it('keeps its values when another problem is picked', async () => {
    const dataset = createPopulatedDataset();
    const app = await renderApp(dataset);
    await pressButton(/^Edit event: Printer jam/);
    await pressButton(/^Change problem/);
    await pressButton(/^Late train/);
    await pressButton('Save');
    expect((await app.readStored()).occurrences[0]).toEqual({
      ...dataset.occurrences[0],
      problemId: 'train',
    });
  });

  it('deletes without a dialog', async () => {
    const app = await renderApp(DATASET);
    await pressButton(/^Edit event/);
    await pressButton('Delete event');
    expect((await app.readStored()).occurrences).toEqual([]);
  });
});

describe('closing', () => {
  it('does not ask when nothing was edited', async () => {
    await openForm();
    await pressButton('Close');
    expect(getButton('Log event')).toBeOnTheScreen();
  });

  it('keeps the text after "Keep editing"', async () => {
    await openForm();
    await typeText('Note', 'Draft');
    await pressButton('Close');
    await pressOverlayButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });

  it('returns to Home after "Discard"', async () => {
    await openForm();
    await typeText('Note', 'Draft');
    await pressButton('Close');
    await pressOverlayButton('Discard');
    expect(getButton('Log event')).toBeOnTheScreen();
  });
});
