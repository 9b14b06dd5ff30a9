import { TitleConflictError } from '@/services/errors';
import {
  changeProblemCategory,
  deleteProblem,
  mergeProblems,
  renameProblem,
  reopenProblem,
} from '@/services/problems';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import {
  createPopulatedDataset,
  createProblem,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
  NOW,
} from '../support/factories';

describe.each(REPOSITORIES)('problem use cases on %s', (_name, openContext) => {
  let context;
  beforeEach(async () => {
    context = await openContext(createPopulatedDataset());
  });

  describe('renameProblem', () => {
    it('allows a change of letter case', async () => {
      await renameProblem(context, 'train', 'LATE TRAIN');
      expect((await readDataset(context)).problems[1].title).toBe('LATE TRAIN');
    });

    it('allows the title of a solved problem', async () => {
      await renameProblem(context, 'train', 'Printer jam');
      expect((await readDataset(context)).problems[1].title).toBe('Printer jam');
    });

    it('reports the open problem that has the title', async () => {
      await reopenProblem(context, 'printer');
      await expect(renameProblem(context, 'train', 'printer JAM')).rejects.toMatchObject({
        openProblem: { id: 'printer' },
      });
    });
  });

  describe('reopenProblem', () => {
    it('sets reopenedAt on every active solution and on no other', async () => {
      const solutions = [
        createSolution({ id: 'a', reopenedAt: getDaysAgo(5) }),
        createSolution({ id: 'b' }),
        createSolution({ id: 'c' }),
      ];
      context = await openContext(createSolvedDataset({ solutions }));
      await reopenProblem(context, 'printer');
      const reopenTimes = (await readDataset(context)).solutions.map(
        ({ reopenedAt }) => reopenedAt,
      );
      expect(reopenTimes).toEqual([getDaysAgo(5), NOW.toISOString(), NOW.toISOString()]);
    });

    it('reports a conflict when an open problem has taken the title', async () => {
      context = await openContext(
        createSolvedDataset({
          problems: [createProblem({ status: 'solved' }), createProblem({ id: 'open' })],
        }),
      );
      await expect(reopenProblem(context, 'printer')).rejects.toThrow(TitleConflictError);
    });
  });

  describe('changeProblemCategory', () => {
    it.each([
      [false, 'commute'],
      [true, 'office'],
    ])(
      'with includePastOccurrences %s leaves past occurrences in %s',
      async (includePastOccurrences, expectedId) => {
        await changeProblemCategory(context, 'train', {
          category: { id: 'office' },
          includePastOccurrences,
        });
        const { problems, occurrences } = await readDataset(context);
        expect([problems[1].categoryId, occurrences[1].categoryId]).toEqual(['office', expectedId]);
      },
    );
  });

  describe('mergeProblems', () => {
    it('moves occurrences, solutions and presets to the target', async () => {
      await mergeProblems(context, { targetId: 'train', sourceIds: ['printer'] });
      const { occurrences, solutions, presets } = await readDataset(context);
      expect([...occurrences, ...solutions, ...presets].map(({ problemId }) => problemId)).toEqual(
        Array(6).fill('train'),
      );
    });

    it('keeps only the target, with its title, category and status', async () => {
      await mergeProblems(context, { targetId: 'printer', sourceIds: ['train'] });
      expect((await readDataset(context)).problems).toMatchObject([
        { title: 'Printer jam', categoryId: 'office', status: 'solved' },
      ]);
    });

    it('keeps the categories of the occurrences', async () => {
      await mergeProblems(context, { targetId: 'train', sourceIds: ['printer'] });
      expect((await readDataset(context)).occurrences.map(({ categoryId }) => categoryId)).toEqual([
        'office',
        'commute',
      ]);
    });

    it('sets reopenedAt on a solution that moves to an open target', async () => {
      await mergeProblems(context, { targetId: 'train', sourceIds: ['printer'] });
      expect((await readDataset(context)).solutions[0].reopenedAt).toBe(NOW.toISOString());
    });

    it.each(['printer', 'missing'])('changes nothing when the target is %s', async (targetId) => {
      await expect(mergeProblems(context, { targetId, sourceIds: ['printer'] })).rejects.toThrow();
      expect(await readDataset(context)).toEqual(createPopulatedDataset());
    });
  });

  describe('deleteProblem', () => {
    it('deletes its occurrences, solutions and presets', async () => {
      await deleteProblem(context, 'printer');
      const { occurrences, solutions, presets } = await readDataset(context);
      expect([...occurrences, ...solutions, ...presets].map(({ id }) => id)).toEqual([
        'train-1',
        'earlier',
        'late',
      ]);
    });
  });
});
