import { editSolution, solveProblem } from '@/services/solutions';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import { createPopulatedDataset, getDaysAgo } from '../support/factories';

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

  it('rejects an edit that moves a solution past the next one', async () => {
    await solveProblem(context, 'train', createInput(2));
    await expect(editSolution(context, EARLIER_SOLUTION, createInput(1))).rejects.toThrow(
      'solvedAt must be before',
    );
  });
});
