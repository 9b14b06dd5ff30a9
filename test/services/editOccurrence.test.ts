import { ProblemSolvedError } from '@/services/errors';
import { deleteOccurrence, editOccurrence } from '@/services/occurrences';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createOccurrenceInput,
  createPopulatedDataset,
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

  it('needs a solvedAction to move to a solved problem', async () => {
    const context = await openContext(createPopulatedDataset());
    await expect(editOccurrence(context, 'train-1', createOccurrenceInput())).rejects.toThrow(
      ProblemSolvedError,
    );
  });
});

describe.each(REPOSITORIES)('deleteOccurrence on %s', (_name, openContext) => {
  it('deletes the problem with its last record', async () => {
    const context = await openContext(
      createDataset({ occurrences: [createOccurrence({ id: 'only' })] }),
    );
    await deleteOccurrence(context, 'only');
    expect(await readDataset(context)).toEqual(createDataset({ problems: [] }));
  });
});
