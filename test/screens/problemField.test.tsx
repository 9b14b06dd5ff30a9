import { fireEvent, screen } from '@testing-library/react-native';

import {
  createAlias,
  createCategory,
  createDataset,
  createOccurrence,
  createProblem,
} from '../support/factories';
import {
  advanceTime,
  pressButton,
  pressOverlayButton,
  pressRadio,
  renderApp,
  typeText,
} from '../support/renderApp';
import { readNewOccurrence } from '../support/screenSteps';

const DATASET = createDataset({
  categories: [createCategory({ id: 'home', name: 'Home' }), createCategory()],
  problems: [
    createProblem({ id: 'keys', title: 'Lost keys', categoryId: 'home' }),
    createProblem(),
  ],
  occurrences: [createOccurrence({ minutes: 12 })],
  aliases: [createAlias()],
});

async function typeTitle(title, dataset = DATASET) {
  const app = await renderApp(dataset);
  await pressButton('Log event');
  await typeText('Problem', title);
  return app;
}

describe("Save's question", () => {
  async function answerQuestion(answer, title = 'Primter jam') {
    const app = await typeTitle(title);
    await pressButton('Save');
    await pressOverlayButton(answer);
    return app;
  }

  it('saves the minutes on screen to the chosen problem', async () => {
    const app = await answerQuestion(/^Same as Printer jam/);
    expect(await readNewOccurrence(app)).toMatchObject({ problemId: 'printer', minutes: 5 });
  });

  it('remembers the wording', async () => {
    const app = await answerQuestion(/^Same as Printer jam/);
    expect((await app.readStored()).aliases).toContainEqual(
      expect.objectContaining({ problemId: 'printer', title: 'Primter jam' }),
    );
  });

  it('remembers that a new problem is different', async () => {
    const app = await answerQuestion('No, it’s new');
    expect((await app.readStored()).distinctions).toMatchObject([{ otherProblemId: 'printer' }]);
  });

  it('keeps a category that the user chose', async () => {
    const app = await typeTitle('Primter jam');
    await pressRadio('Home');
    await pressButton('Save');
    await pressOverlayButton(/^Same as Printer jam/);
    expect((await readNewOccurrence(app)).categoryId).toBe('home');
  });

  it.each([['No, it’s new'], [/^Same as Printer jam/]])(
    'is not asked again after %s and a failed write',
    async (answer) => {
      const app = await typeTitle('Primter jam');
      await pressButton('Save');
      app.repository.failNextWrite();
      await pressOverlayButton(answer);
      await pressOverlayButton('Save');
      expect((await readNewOccurrence(app)).minutes).toBe(5);
    },
  );

  it('is skipped after "New problem"', async () => {
    const app = await typeTitle('Primter jam');
    await pressButton('New problem “Primter jam”');
    await pressButton('Save');
    expect((await app.readStored()).problems).toHaveLength(3);
  });
});

describe('the focused minutes field', () => {
  it('is not rewritten when the problems load late', async () => {
    const { repository } = await renderApp(DATASET);
    await pressButton('Log event');
    const { read } = repository;
    jest.spyOn(repository, 'read').mockImplementation(async (task) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return read(task);
    });
    await typeText('Problem', 'Printer jam');
    fireEvent(screen.getByLabelText('Minutes lost'), 'focus');
    await advanceTime(1000);
    expect(screen.getByLabelText('Minutes lost')).toHaveDisplayValue('5');
  });

  it('still takes the minutes of a problem that is picked afterwards', async () => {
    await renderApp(DATASET);
    await pressButton('Log event');
    fireEvent(screen.getByLabelText('Minutes lost'), 'focus');
    await pressButton(/^Printer jam/);
    expect(screen.getByLabelText('Minutes lost')).toHaveDisplayValue('12');
  });
});

describe('a typed alias', () => {
  it('names its problem', async () => {
    await typeTitle('paper stuck');
    expect(screen.getByText('Saves to “Printer jam”')).toBeOnTheScreen();
  });

  it('joins its problem without a question', async () => {
    const app = await typeTitle('paper stuck');
    await pressButton('Save');
    expect(await readNewOccurrence(app)).toMatchObject({ problemId: 'printer', minutes: 12 });
  });

  it('needs no question when an event of its problem is edited', async () => {
    await renderApp(DATASET);
    await pressButton(/^Edit event/);
    await pressButton(/^Change problem/);
    await typeText('Problem', 'paper stuck');
    await pressButton('Save');
    expect(screen.getByText('Event updated')).toBeOnTheScreen();
  });

  it('stops being an alias after "New problem"', async () => {
    const app = await typeTitle('paper stuck');
    await pressButton(/^New problem/);
    await pressButton('Save');
    expect((await app.readStored()).aliases).toEqual([]);
  });
});

it.each([
  ['Locked out', true],
  ['Paper stuck', true],
  ['Printer jam', false],
])('for "%s", "Another problem…" says that it remembers the text: %s', async (title, isAlias) => {
  await typeTitle(title);
  await pressButton('Another problem…');
  expect(screen.queryByText(/will lead to it from now on/) !== null).toBe(isAlias);
});

it('remembers a wording that is assigned through "Another problem…"', async () => {
  const app = await typeTitle('Locked out');
  await pressButton('Another problem…');
  await pressOverlayButton(/^Lost keys/);
  await pressButton('Save');
  expect((await app.readStored()).aliases).toContainEqual(
    expect.objectContaining({ problemId: 'keys', title: 'Locked out' }),
  );
});

it('does not remember the text that led to a tapped suggestion', async () => {
  const app = await typeTitle('prin');
  await pressButton(/^Printer jam/);
  await pressButton('Save');
  expect((await app.readStored()).aliases).toEqual(DATASET.aliases);
});

describe("correcting the title of an event's own problem", () => {
  async function retypeTitle(title) {
    const problems = [createProblem({ title: 'late trian' })];
    const app = await renderApp(createDataset({ problems, occurrences: [createOccurrence()] }));
    await pressButton(/^Edit event/);
    await pressButton(/^Change problem/);
    await typeText('Problem', title);
    return app;
  }

  async function correctTitle(title, answer) {
    const app = await retypeTitle(title);
    await pressButton('Save');
    await pressOverlayButton(answer);
    return (await app.readStored()).problems;
  }

  it('offers the rename after a tap on the problem’s own suggestion', async () => {
    await retypeTitle('Late train');
    await pressButton(/^late trian/);
    await pressButton('Save');
    expect(screen.getByText('Rename this problem?')).toBeOnTheScreen();
  });

  it.each(['Late train', 'Late trian'])('renames it to %s', async (title) => {
    expect(await correctTitle(title, 'Rename')).toMatchObject([{ id: 'printer', title }]);
  });

  it('can keep the old name', async () => {
    expect(await correctTitle('Late train', 'Keep the old name')).toMatchObject([
      { title: 'late trian' },
    ]);
  });

  it('can move the event to a new problem', async () => {
    const [problem] = await correctTitle('Late train', 'It’s another problem');
    expect(problem.id).not.toBe('printer');
  });
});
