import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createDataset,
  createOccurrence,
  createPopulatedDataset,
  createPreset,
  createProblem,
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

const HISTORY = createDataset({
  occurrences: [createOccurrence({ minutes: 12, severity: 4, context: 'Lobby' })],
});

async function openForm(dataset = HISTORY) {
  const app = await renderApp(dataset);
  await pressButton('Log event');
  return app;
}

async function readNewOccurrence(app) {
  return (await app.readStored()).occurrences.find(({ id }) => id.startsWith('id-'));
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
  expect(await app.readStored()).toEqual(HISTORY);
});

it('asks for a category when a new problem has several to choose from', async () => {
  await openForm(createPopulatedDataset());
  await typeText('Problem', 'Lost keys');
  await pressButton('Save');
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

it('clears the category error when a picked problem supplies one', async () => {
  await openForm(createPopulatedDataset());
  await pressButton('Save');
  await pressButton(/^Late train/);
  expect(screen.queryByText('Choose a category.')).toBeNull();
});

it("follows a preset's new problem with its default label and minutes", async () => {
  await renderApp({
    ...createPopulatedDataset(),
    presets: [createPreset({ label: 'Printer jam' })],
  });
  await pressButton('Edit presets');
  await pressButton(/^Edit preset:/);
  await pressButton(/^Change problem/);
  await pressButton(/^Late train/);
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Late train');
  expect(screen.getByLabelText('Minutes lost')).toHaveDisplayValue('20');
});

it('shows a message for a picked time in the future', async () => {
  const { services } = await openForm();
  await pressButton(/^Printer jam/);
  await pressRadio('Pick a date and time');
  act(() => void services.DateTimePicker.mock.lastCall[0].onChange(new Date(getDaysAgo(-0.1))));
  await pressButton('Save');
  expect(screen.getByText('That time is in the future. Pick an earlier one.')).toBeOnTheScreen();
});

describe('a title close to an existing one', () => {
  it('becomes a new problem after "Keep as new", and is asked about once', async () => {
    const app = await openForm();
    await typeText('Problem', 'printer jammed');
    await pressButton('Save');
    app.repository.failNextWrite();
    await pressOverlayButton('Keep as new');
    await pressButton('Save');
    expect((await app.readStored()).problems).toHaveLength(2);
  });

  it('is not asked about after "New problem"', async () => {
    const app = await openForm();
    await typeText('Problem', 'printer jammed');
    await pressButton('New problem “printer jammed”');
    await pressButton('Save');
    expect((await app.readStored()).problems).toHaveLength(2);
  });

  it('keeps the minutes on screen after "Add to"', async () => {
    const app = await openForm();
    await typeText('Problem', 'printer jammed');
    await pressButton('Save');
    await pressOverlayButton('Add to Printer jam');
    expect(await readNewOccurrence(app)).toMatchObject({ problemId: 'printer', minutes: 5 });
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

  it('deletes only after confirmation', async () => {
    const app = await renderApp(HISTORY);
    await pressButton(/^Edit event/);
    await pressButton('Delete event');
    expect((await app.readStored()).occurrences).toHaveLength(1);
    await pressOverlayButton('Delete');
    expect((await app.readStored()).occurrences).toHaveLength(0);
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

it('dims Save while it is pressed', async () => {
  await openForm();
  fireEvent(getButton('Save'), 'pressIn');
  expect(getButton('Save')).toHaveStyle({ opacity: 0.6 });
});
