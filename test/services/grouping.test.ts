import { deleteAlias, markProblemsDistinct } from '@/services/grouping';
import { logOccurrence } from '@/services/occurrences';
import { mergeProblems, renameProblem } from '@/services/problems';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import {
  createAlias,
  createDataset,
  createDistinction,
  createOccurrenceInput,
  createPreset,
  createProblem,
} from '../support/factories';

const PROBLEMS = [
  createProblem({ id: 'keys', title: 'Lost keys' }),
  createProblem(),
  createProblem({ id: 'train', title: 'Late train' }),
];

describe.each(REPOSITORIES)('grouping on %s', (_name, openContext) => {
  let context;

  async function openWith(tables = {}) {
    context = await openContext(createDataset({ problems: PROBLEMS, ...tables }));
  }

  async function logTo(problem) {
    const input = createOccurrenceInput({ problem, category: { id: 'office' } });
    return (await logOccurrence(context, input)).problem;
  }

  async function readAliases() {
    return (await readDataset(context)).aliases.map(({ problemId, title }) => [problemId, title]);
  }

  async function readPairs() {
    const { distinctions } = await readDataset(context);
    return distinctions.map(({ problemId, otherProblemId }) => [problemId, otherProblemId]);
  }

  describe('an alias', () => {
    beforeEach(() => openWith({ aliases: [createAlias()] }));

    it('joins its problem, in any letter case', async () => {
      expect((await logTo({ title: ' PAPER  stuck' })).id).toBe('printer');
    });

    it('moves to the problem that it is assigned to', async () => {
      await logTo({ id: 'train', alias: 'paper stuck' });
      expect(await readAliases()).toEqual([['train', 'paper stuck']]);
    });

    it('is removed when the user calls it a new problem', async () => {
      const { title } = await logTo({ title: 'Paper stuck', distinctFromIds: ['printer'] });
      expect([title, await readAliases()]).toEqual(['Paper stuck', []]);
    });

    it('is removed when a problem is renamed to it', async () => {
      await renameProblem(context, 'train', 'Paper stuck');
      expect(await readAliases()).toEqual([['train', 'Late train']]);
    });

    it('follows its problem into a merge', async () => {
      await mergeProblems(context, { targetId: 'train', sourceIds: ['printer'] });
      expect(await readAliases()).toContainEqual(['train', 'Paper stuck']);
    });

    it('can be deleted', async () => {
      await deleteAlias(context, 'paper');
      expect(await readAliases()).toEqual([]);
    });
  });

  it('prefers a title to an equal alias', async () => {
    await openWith({ aliases: [createAlias({ title: 'Late train' })] });
    expect((await logTo({ title: 'Late train' })).id).toBe('train');
  });

  it("makes no alias of another problem's title", async () => {
    await openWith();
    await logTo({ id: 'printer', alias: 'late train' });
    expect(await readAliases()).toEqual([]);
  });

  it.each(['Lost keys', 'Late train'])('joins the merged title %s to the target', async (title) => {
    await openWith();
    await mergeProblems(context, { targetId: 'printer', sourceIds: ['keys', 'train'] });
    expect((await logTo({ title })).id).toBe('printer');
  });

  it('joins an earlier title to the renamed problem', async () => {
    await openWith();
    await renameProblem(context, 'train', 'Rail delay');
    expect((await logTo({ title: 'Late train' })).id).toBe('train');
  });

  it('makes no alias when a rename changes only letter case', async () => {
    await openWith();
    await renameProblem(context, 'train', 'LATE TRAIN');
    expect(await readAliases()).toEqual([]);
  });

  it('merges on a rename to an open title when that is allowed', async () => {
    await openWith();
    expect((await renameProblem(context, 'train', 'printer jam', true)).id).toBe('printer');
  });

  it('renames only the presets that are labelled with the old title', async () => {
    await openWith({
      presets: [createPreset(), createPreset({ id: 'same', label: 'Printer jam' })],
    });
    await renameProblem(context, 'printer', 'Paper stuck in the big printer');
    const labels = (await readDataset(context)).presets.map(({ label }) => label);
    expect(labels).toEqual(['Jam', 'Paper stuck in the big…']);
  });

  it('renames such a preset when the rename merges its problem', async () => {
    await openWith({ presets: [createPreset({ problemId: 'train', label: 'Late train' })] });
    await renameProblem(context, 'train', 'Printer jam', true);
    expect((await readDataset(context)).presets).toMatchObject([{ label: 'Printer jam' }]);
  });

  describe('problems called different', () => {
    it('are recorded for a new title', async () => {
      await openWith();
      const { id } = await logTo({ title: 'Printer offline', distinctFromIds: ['printer'] });
      expect(await readPairs()).toEqual([[id, 'printer']]);
    });

    it('are recorded once for each pair', async () => {
      await openWith({ distinctions: [createDistinction()] });
      await markProblemsDistinct(context, ['train', 'printer', 'keys']);
      expect((await readPairs()).sort()).toEqual([
        ['keys', 'printer'],
        ['keys', 'train'],
        ['printer', 'train'],
      ]);
    });

    it('stay different after one of them is merged into a third', async () => {
      await openWith({ distinctions: [createDistinction()] });
      await mergeProblems(context, { targetId: 'keys', sourceIds: ['printer'] });
      expect(await readPairs()).toEqual([['keys', 'train']]);
    });

    it('are forgotten when they are merged with each other', async () => {
      await openWith({ distinctions: [createDistinction()] });
      await mergeProblems(context, { targetId: 'train', sourceIds: ['printer'] });
      expect(await readPairs()).toEqual([]);
    });
  });
});
