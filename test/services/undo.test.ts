import { logOccurrence } from '@/services/occurrences';
import { deleteProblem } from '@/services/problems';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import {
  createEmptyDataset,
  createOccurrenceInput,
  createPopulatedDataset,
} from '../support/factories';

const NEW_PROBLEM = { problem: { title: 'Lost keys' }, category: { name: 'Home' } };

describe.each(REPOSITORIES)('undo on %s', (_name, openContext) => {
  let context;
  beforeEach(async () => {
    context = await openContext(createPopulatedDataset());
    await deleteProblem({ ...context, undoId: 'deletion' }, 'printer');
  });

  it('restores a problem with everything that was deleted with it', async () => {
    await context.repository.undo('deletion');
    expect(await readDataset(context)).toEqual(createPopulatedDataset());
  });

  it('removes the problem and the category that a log created', async () => {
    context = await openContext(createEmptyDataset());
    await logOccurrence({ ...context, undoId: 'log' }, createOccurrenceInput(NEW_PROBLEM));
    await context.repository.undo('log');
    expect(await readDataset(context)).toEqual(createEmptyDataset());
  });

  it('restores the order of insertion', async () => {
    await context.repository.undo('deletion');
    const occurrences = await context.repository.read((reader) =>
      reader.listLastInsertedOccurrences(2),
    );
    expect(occurrences.map(({ id }) => id)).toEqual(['train-1', 'printer-1']);
  });

  it('applies once', async () => {
    await context.repository.undo('deletion');
    expect(await context.repository.undo('deletion')).toBe(false);
  });

  it.each(['later', undefined])('is withdrawn by a later write with undoId %s', async (undoId) => {
    await logOccurrence({ ...context, undoId }, createOccurrenceInput(NEW_PROBLEM));
    expect(await context.repository.undo('deletion')).toBe(false);
  });

  it('survives a later write that is rolled back', async () => {
    const input = createOccurrenceInput({ ...NEW_PROBLEM, minutes: 0 });
    await expect(logOccurrence({ ...context, undoId: 'later' }, input)).rejects.toThrow();
    await context.repository.undo('deletion');
    expect(await readDataset(context)).toEqual(createPopulatedDataset());
  });
});
