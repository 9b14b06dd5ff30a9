import { ProblemSolvedError } from '@/services/errors';
import { deleteOccurrence, editOccurrence } from '@/services/occurrences';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createOccurrenceInput,
  createPopulatedDataset,
  createPreset,
  createProblem,
  getDaysAgo,
} from '../support/factories';

describe.each(REPOSITORIES)('editOccurrence on %s', (_name, openContext) => {
  it('keeps the id and createdAt', async () => {
    const occurrence = createOccurrence();
    const context = await openContext(createDataset({ occurrences: [occurrence] }));
    await editOccurrence(
      context,
      occurrence.id,
      createOccurrenceInput({ minutes: 9, occurredAt: getDaysAgo(3) }),
    );
    expect((await readDataset(context)).occurrences).toEqual([
      { ...occurrence, minutes: 9, occurredAt: getDaysAgo(3) },
    ]);
  });

  it('accepts an unchanged time that lies in the future', async () => {
    const occurrence = createOccurrence({ occurredAt: getDaysAgo(-30) });
    const context = await openContext(createDataset({ occurrences: [occurrence] }));
    await editOccurrence(
      context,
      occurrence.id,
      createOccurrenceInput({ minutes: 9, occurredAt: occurrence.occurredAt }),
    );
    expect((await readDataset(context)).occurrences[0].minutes).toBe(9);
  });

  it('rejects a time changed to the future', async () => {
    const context = await openContext(createPopulatedDataset());
    await expect(
      editOccurrence(context, 'printer-1', createOccurrenceInput({ occurredAt: getDaysAgo(-1) })),
    ).rejects.toThrow('occurredAt');
  });

  it('needs no solvedAction within a solved problem', async () => {
    const context = await openContext(createPopulatedDataset());
    await editOccurrence(context, 'printer-1', createOccurrenceInput({ minutes: 9 }));
    expect((await readDataset(context)).problems[0].status).toBe('solved');
  });

  it('deletes the problem whose only record moves away', async () => {
    const problems = [createProblem(), createProblem({ id: 'typo', title: 'Primter jam' })];
    const occurrences = [createOccurrence({ id: 'only', problemId: 'typo' })];
    const context = await openContext(createDataset({ problems, occurrences }));
    await editOccurrence(context, 'only', createOccurrenceInput());
    expect((await readDataset(context)).problems).toEqual([createProblem()]);
  });

  it.each([
    [1, 'commute'],
    [2, 'office'],
  ])(
    'leaves a problem with %d occurrences in %s when one changes category',
    async (count, expectedId) => {
      const occurrences = Array.from({ length: count }, () => createOccurrence());
      const context = await openContext({ ...createPopulatedDataset(), occurrences });
      await editOccurrence(
        context,
        occurrences[0].id,
        createOccurrenceInput({ category: { id: 'commute' } }),
      );
      expect((await readDataset(context)).problems[0].categoryId).toBe(expectedId);
    },
  );

  it('needs a solvedAction to move to a solved problem', async () => {
    const context = await openContext(createPopulatedDataset());
    await expect(editOccurrence(context, 'train-1', createOccurrenceInput())).rejects.toThrow(
      ProblemSolvedError,
    );
  });
});

describe.each(REPOSITORIES)('deleteOccurrence on %s', (_name, openContext) => {
  it('keeps a problem that still has a preset', async () => {
    const context = await openContext(
      createDataset({ occurrences: [createOccurrence({ id: 'only' })], presets: [createPreset()] }),
    );
    await deleteOccurrence(context, 'only');
    expect((await readDataset(context)).problems).toHaveLength(1);
  });

  it('deletes the problem with its last record', async () => {
    const context = await openContext(
      createDataset({ occurrences: [createOccurrence({ id: 'only' })] }),
    );
    await deleteOccurrence(context, 'only');
    expect(await readDataset(context)).toEqual(createDataset({ problems: [] }));
  });
});
