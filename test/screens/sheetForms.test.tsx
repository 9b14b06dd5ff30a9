import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDataset,
  createOccurrence,
  createPopulatedDataset,
  createPreset,
  createProblem,
} from '../support/factories';
import {
  pressButton,
  pressOverlayButton,
  pressRadio,
  renderApp,
  typeText,
} from '../support/renderApp';
import { renderTab } from '../support/screenSteps';

async function openLateTrain(dataset = createPopulatedDataset()) {
  const app = await renderTab('Problems', dataset);
  await pressButton(/^\d+\. Late train/);
  return app;
}

async function selectMenuAction(name) {
  await pressButton('More actions');
  await pressOverlayButton(name);
}

describe('the fix form', () => {
  it('marks the problem solved', async () => {
    const app = await openLateTrain();
    await pressButton('Mark solved');
    await typeText('What did you try?', 'An earlier train');
    await pressButton('Mark solved');
    expect((await app.readStored()).problems[1].status).toBe('solved');
  });

  it('refuses to move a fix past its reopening', async () => {
    await openLateTrain();
    await pressButton(/New cable/);
    await pressRadio('Now');
    await pressButton('Save');
    expect(screen.getByText(/^Pick a time before the problem was reopened/)).toBeOnTheScreen();
  });

  it('takes back a reopening', async () => {
    const app = await openLateTrain();
    await pressButton(/New cable/);
    await pressButton('Take back the reopening');
    expect((await app.readStored()).problems[1].status).toBe('solved');
  });

  it('asks before taking back a reopening discards an edit', async () => {
    await openLateTrain();
    await pressButton(/New cable/);
    await typeText('Note', 'Worked for a week');
    await pressButton('Take back the reopening');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes a fix without a dialog', async () => {
    const app = await openLateTrain();
    await pressButton(/New cable/);
    await pressButton('Delete fix');
    expect((await app.readStored()).solutions).toMatchObject([{ id: 'cable' }]);
  });
});

describe('the rename form', () => {
  it('renames the problem', async () => {
    const app = await openLateTrain();
    await selectMenuAction('Rename');
    await typeText('Title', 'Train delayed');
    await pressButton('Save');
    expect((await app.readStored()).problems[1].title).toBe('Train delayed');
  });

  it('shows the open problem that it merged into', async () => {
    const problems = [createProblem(), createProblem({ id: 'train', title: 'Late train' })];
    await openLateTrain(
      createDataset({ problems, occurrences: [createOccurrence({ problemId: 'train' })] }),
    );
    await selectMenuAction('Rename');
    await typeText('Title', 'printer jam');
    await pressButton('Save');
    await pressOverlayButton('Merge them');
    expect(screen.getByRole('heading', { name: 'Printer jam' })).toBeOnTheScreen();
  });
});

it('moves past events to another category', async () => {
  const app = await openLateTrain();
  await selectMenuAction('Change category');
  await pressRadio('Office');
  fireEvent.press(screen.getByRole('switch', { name: 'Move past events too' }));
  await pressButton('Save');
  expect((await app.readStored()).occurrences[1].categoryId).toBe('office');
});

describe('the category forms', () => {
  async function openCategories() {
    const app = await renderTab('Settings');
    await pressButton(/^Categories/);
    return app;
  }

  it('rename and recolor a category', async () => {
    const app = await openCategories();
    await pressButton(/^Edit category: Commute/);
    await typeText('Name', 'Travel');
    await pressRadio('Teal');
    await pressButton('Save');
    expect((await app.readStored()).categories[0]).toMatchObject({
      name: 'Travel',
      color: '#3E9490',
    });
  });

  it('delete a category by moving its records', async () => {
    const app = await openCategories();
    await pressButton('Delete category: Commute');
    await pressOverlayButton('Move and delete');
    expect((await app.readStored()).problems[1].categoryId).toBe('office');
  });
});

describe("changing a preset's problem", () => {
  async function changeProblem() {
    const presets = [createPreset({ label: 'Printer jam', minutes: 45, severity: 5 })];
    const app = await renderApp({ ...createPopulatedDataset(), presets });
    await pressButton('Edit presets');
    await pressButton(/^Edit preset:/);
    await pressButton(/^Change problem/);
    await pressButton(/^Late train/);
    await pressButton('Save');
    return (await app.readStored()).presets[0];
  }

  it('keeps its minutes and severity', async () => {
    expect(await changeProblem()).toMatchObject({ minutes: 45, severity: 5 });
  });

  it('changes a label that was the title', async () => {
    expect((await changeProblem()).label).toBe('Late train');
  });
});
