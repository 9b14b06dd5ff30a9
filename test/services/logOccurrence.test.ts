import { ProblemSolvedError, TitleConflictError } from '@/services/errors';
import { logOccurrence } from '@/services/occurrences';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import {
  createDataset,
  createEmptyDataset,
  createOccurrence,
  createOccurrenceInput,
  createPopulatedDataset,
  createProblem,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
  NOW,
} from '../support/factories';

const NEW_PROBLEM = { problem: { title: 'Late train' }, category: { name: 'Commute' } };

function logFields(context, fields) {
  return logOccurrence(context, createOccurrenceInput(fields));
}

function getTimeFromNow(offsetMs) {
  return new Date(NOW.getTime() + offsetMs).toISOString();
}

describe.each(REPOSITORIES)('logOccurrence on %s', (_name, openContext) => {
  it('creates the category, the problem and the occurrence together', async () => {
    const context = await openContext(createEmptyDataset());
    await logFields(context, NEW_PROBLEM);
    const {
      categories: [category],
      problems: [problem],
      occurrences,
    } = await readDataset(context);
    expect(problem).toMatchObject({ title: 'Late train', status: 'open', categoryId: category.id });
    expect(occurrences).toMatchObject([
      { problemId: problem.id, categoryId: category.id, occurredAt: NOW.toISOString() },
    ]);
  });

  it('creates neither category nor problem when the occurrence is invalid', async () => {
    const context = await openContext(createEmptyDataset());
    await expect(logFields(context, { ...NEW_PROBLEM, minutes: 0 })).rejects.toThrow(
      'minutes must be an integer from 1 to 1440, received 0',
    );
    expect(await readDataset(context)).toEqual(createEmptyDataset());
  });

  it('gives a new category the next unused color', async () => {
    const context = await openContext();
    await logFields(context, NEW_PROBLEM);
    expect((await readDataset(context)).categories).toContainEqual(
      expect.objectContaining({ name: 'Commute', color: '#C9744F' }),
    );
  });

  it('selects the existing category for a name in another case', async () => {
    const { occurrence } = await logFields(await openContext(), { category: { name: ' OFFICE ' } });
    expect(occurrence.categoryId).toBe('office');
  });

  it('applies the category to the occurrence and not to an existing problem', async () => {
    const context = await openContext(createPopulatedDataset());
    const { occurrence, problem } = await logFields(context, {
      problem: { id: 'train' },
      category: { id: 'office' },
    });
    expect([occurrence.categoryId, problem.categoryId]).toEqual(['office', 'commute']);
  });

  it('joins the problem whose title has the same key', async () => {
    const { problem } = await logFields(await openContext(), {
      problem: { title: '  printer   JAM ' },
    });
    expect(problem.id).toBe('printer');
  });

  it('never joins on a near match', async () => {
    const { problem } = await logFields(await openContext(), {
      problem: { title: 'Printer jams' },
      category: { id: 'office' },
    });
    expect(problem.id).not.toBe('printer');
  });

  it('joins the open problem rather than a solved one with the same title', async () => {
    const problems = [createProblem({ status: 'solved' }), createProblem({ id: 'second' })];
    const context = await openContext(createSolvedDataset({ problems }));
    expect((await logFields(context, { problem: { title: 'Printer jam' } })).problem.id).toBe(
      'second',
    );
  });

  it('joins the problem solved last when none is open', async () => {
    const problems = [
      createProblem({ status: 'solved' }),
      createProblem({ id: 'second', status: 'solved' }),
    ];
    const solutions = [
      createSolution(),
      createSolution({ id: 'later', problemId: 'second', solvedAt: getDaysAgo(1) }),
    ];
    const context = await openContext(createDataset({ problems, solutions }));
    const { problem } = await logFields(context, {
      problem: { title: 'Printer jam' },
      solvedAction: 'keepSolved',
    });
    expect(problem.id).toBe('second');
  });

  it('trims text', async () => {
    const { occurrence } = await logFields(await openContext(), {
      context: ' desk\u00A0',
      note: ' \n ',
    });
    expect(occurrence).toMatchObject({ context: 'desk', note: '' });
  });

  it('returns the running totals of the problem', async () => {
    const context = await openContext(
      createDataset({ occurrences: [createOccurrence({ minutes: 12 })] }),
    );
    expect((await logFields(context)).problemTotals).toEqual({ count: 2, minutes: 17 });
  });

  it('accepts a time exactly 5 minutes ahead', async () => {
    const occurredAt = getTimeFromNow(300_000);
    expect((await logFields(await openContext(), { occurredAt })).occurrence.occurredAt).toBe(
      occurredAt,
    );
  });

  it('rejects a time more than 5 minutes ahead', async () => {
    await expect(
      logFields(await openContext(), { occurredAt: getTimeFromNow(300_001) }),
    ).rejects.toThrow('occurredAt must be at most');
  });

  it('stores each of twenty concurrent calls exactly once', async () => {
    const context = await openContext();
    await Promise.all(Array.from({ length: 20 }, () => logFields(context)));
    expect((await readDataset(context)).occurrences).toHaveLength(20);
  });

  describe('to a solved problem', () => {
    const conflictingProblems = [
      createProblem({ id: 'open' }),
      createProblem({ status: 'solved' }),
    ];

    it('writes nothing without a solvedAction', async () => {
      const context = await openContext(createSolvedDataset());
      await expect(logFields(context, { category: { name: 'Tech' } })).rejects.toThrow(
        ProblemSolvedError,
      );
      expect(await readDataset(context)).toEqual(createSolvedDataset());
    });

    it('leaves it solved with keepSolved', async () => {
      const context = await openContext(createSolvedDataset());
      await logFields(context, { solvedAction: 'keepSolved' });
      expect(await readDataset(context)).toMatchObject({
        problems: [{ status: 'solved' }],
        solutions: [{ reopenedAt: null }],
        occurrences: [{}],
      });
    });

    it('opens it and sets reopenedAt with reopen', async () => {
      const context = await openContext(createSolvedDataset());
      await logFields(context, { solvedAction: 'reopen' });
      expect(await readDataset(context)).toMatchObject({
        problems: [{ status: 'open' }],
        solutions: [{ reopenedAt: NOW.toISOString() }],
      });
    });

    it('reports a conflict when an open problem has its title', async () => {
      const context = await openContext(createSolvedDataset({ problems: conflictingProblems }));
      await expect(logFields(context, { solvedAction: 'reopen' })).rejects.toThrow(
        TitleConflictError,
      );
    });

    it('merges into that open problem with reopenOrMerge', async () => {
      const context = await openContext(createSolvedDataset({ problems: conflictingProblems }));
      await logFields(context, { solvedAction: 'reopenOrMerge' });
      expect(await readDataset(context)).toMatchObject({
        problems: [{ id: 'open' }],
        occurrences: [{ problemId: 'open' }],
      });
    });
  });
});
