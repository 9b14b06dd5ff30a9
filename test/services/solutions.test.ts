import { deleteSolution, editSolution, revertReopening, solveProblem } from '@/services/solutions';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import {
  createDataset,
  createPopulatedDataset,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
} from '../support/factories';

const EARLIER_SOLUTION = { id: 'earlier', problemId: 'train' };

function createInput(daysAgo) {
  return { intervention: 'Earlier train', note: '', solvedAt: getDaysAgo(daysAgo) };
}

describe.each(REPOSITORIES)('solution use cases on %s', (_name, openContext) => {
  let context;
  beforeEach(async () => {
    context = await openContext(createPopulatedDataset());
  });

  it('marks the problem solved with an active solution', async () => {
    await solveProblem(context, 'train', createInput(2));
    const { problems, solutions } = await readDataset(context);
    expect(problems[1].status).toBe('solved');
    expect(solutions.at(-1)).toMatchObject({
      ...createInput(2),
      problemId: 'train',
      reopenedAt: null,
    });
  });

  it('rejects a solvedAt equal to the previous one', async () => {
    await expect(solveProblem(context, 'train', createInput(7))).rejects.toThrow(
      'solvedAt must be after',
    );
  });

  it('rejects a solvedAt in the future', async () => {
    await expect(solveProblem(context, 'train', createInput(-1))).rejects.toThrow(
      'solvedAt must be at most',
    );
  });

  it('rejects a problem that is already solved', async () => {
    await expect(solveProblem(context, 'printer', createInput(0))).rejects.toThrow('must be open');
  });

  it('edits text and time and keeps reopenedAt', async () => {
    await editSolution(context, EARLIER_SOLUTION, createInput(9));
    expect((await readDataset(context)).solutions[1]).toEqual({
      ...EARLIER_SOLUTION,
      ...createInput(9),
      reopenedAt: getDaysAgo(3),
    });
  });

  it('rejects an edit that moves a solution past its own reopening', async () => {
    await expect(editSolution(context, EARLIER_SOLUTION, createInput(2))).rejects.toThrow(
      `solvedAt must be before ${getDaysAgo(3)}`,
    );
  });

  it('accepts a solvedAt before a previous one that lies in the future', async () => {
    const solutions = [createSolution({ solvedAt: getDaysAgo(-30), reopenedAt: getDaysAgo(-31) })];
    context = await openContext(createDataset({ solutions }));
    await solveProblem(context, 'printer', createInput(0));
    expect((await readDataset(context)).problems[0].status).toBe('solved');
  });

  it('opens the problem when its current solution is deleted', async () => {
    expect((await deleteSolution(context, createSolution())).status).toBe('open');
  });

  it('leaves the problem solved while another solution is active', async () => {
    context = await openContext(
      createSolvedDataset({ solutions: [createSolution(), createSolution({ id: 'merged' })] }),
    );
    expect((await deleteSolution(context, createSolution())).status).toBe('solved');
  });

  it('deletes the problem whose only record was the solution', async () => {
    context = await openContext(createSolvedDataset());
    await deleteSolution(context, createSolution());
    expect((await readDataset(context)).problems).toEqual([]);
  });

  it('takes back the latest reopening', async () => {
    await revertReopening(context, EARLIER_SOLUTION);
    const { problems, solutions } = await readDataset(context);
    expect([problems[1].status, solutions[1].reopenedAt]).toEqual(['solved', null]);
  });

  it('does not take back a reopening once the problem is solved again', async () => {
    await solveProblem(context, 'train', createInput(2));
    await expect(revertReopening(context, EARLIER_SOLUTION)).rejects.toThrow('latest reopenedAt');
  });

  it('rejects an edit that moves a solution past the next one', async () => {
    await solveProblem(context, 'train', createInput(5));
    await expect(editSolution(context, EARLIER_SOLUTION, createInput(4))).rejects.toThrow(
      'solvedAt must be before',
    );
  });
});
