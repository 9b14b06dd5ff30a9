import { addPreset, deletePreset, editPreset, reorderPresets } from '@/services/presets';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import { createDataset, createPopulatedDataset, createPreset } from '../support/factories';

const INPUT = { label: 'Quick', problem: { id: 'train' }, minutes: 8, severity: 2, context: '' };

describe.each(REPOSITORIES)('preset use cases on %s', (_name, openContext) => {
  let context;
  beforeEach(async () => {
    context = await openContext(createPopulatedDataset());
  });

  async function listLabels() {
    const presets = await context.repository.read((reader) => reader.listPresets());
    return presets.map(({ label }) => label);
  }

  it('adds a preset last', async () => {
    await addPreset(context, INPUT);
    expect(await listLabels()).toEqual(['Jam', 'Late', 'Quick']);
  });

  it('labels a preset with the title of its problem by default', async () => {
    const problem = { id: 'train', alias: 'late trian' };
    await addPreset(context, { ...INPUT, problem, label: undefined });
    expect((await listLabels()).at(-1)).toBe('Late train');
  });

  it('creates the problem and category of a new preset', async () => {
    await addPreset(context, {
      ...INPUT,
      problem: { title: 'Lost keys' },
      category: { name: 'Home' },
    });
    const { problems, categories } = await readDataset(context);
    const category = categories.find(({ name }) => name === 'Home');
    expect(problems).toContainEqual(
      expect.objectContaining({ title: 'Lost keys', categoryId: category.id }),
    );
  });

  it('keeps the position of an edited preset', async () => {
    await editPreset(context, 'jam', INPUT);
    expect(await listLabels()).toEqual(['Quick', 'Late']);
  });

  it('reorders presets', async () => {
    await reorderPresets(context, ['late', 'jam']);
    expect(await listLabels()).toEqual(['Late', 'Jam']);
  });

  it.each([
    ['deleted', () => deletePreset(context, 'jam')],
    [
      'moved',
      () =>
        editPreset(context, 'jam', {
          ...INPUT,
          problem: { title: 'Other' },
          category: { id: 'office' },
        }),
    ],
  ])(
    'deletes the problem whose only record is a preset that is %s',
    async (_case, changePreset) => {
      context = await openContext(createDataset({ presets: [createPreset()] }));
      await changePreset();
      expect((await readDataset(context)).problems.map(({ id }) => id)).not.toContain('printer');
    },
  );

  it('deletes a preset', async () => {
    await deletePreset(context, 'jam');
    expect(await listLabels()).toEqual(['Late']);
  });
});
