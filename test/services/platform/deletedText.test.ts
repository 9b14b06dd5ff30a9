import { replaceDataset } from '@/services/dataset';
import { deleteOccurrence, editOccurrence, logOccurrence } from '@/services/occurrences';
import { deleteProblem } from '@/services/problems';

import { createDataset, createOccurrence, createOccurrenceInput } from '../../support/factories';
import { disk, listFilesContaining, openContext, restartPhone } from '../../support/simulatedPhone';

const PRIVATE_INPUT = createOccurrenceInput({
  context: 'confidential',
  note: 'confidential '.repeat(70),
});

async function openWithDataset() {
  const context = await openContext(restartPhone());
  await replaceDataset(context, createDataset());
  return { ...context, undoId: 'change' };
}

it.each([
  ['an edit', (context, id) => editOccurrence(context, id, createOccurrenceInput())],
  ['deleting the event', deleteOccurrence],
  ['deleting its problem', (context) => deleteProblem(context, 'printer')],
  ['an undo', ({ repository }) => repository.undo('change')],
  ['a restore', (context) => replaceDataset(context, createDataset())],
])('keeps no text beyond the next start-up after %s', async (_name, removeText) => {
  const context = await openWithDataset();
  const { occurrence } = await logOccurrence(context, PRIVATE_INPUT);
  await removeText(context, occurrence.id);
  expect(listFilesContaining('confidential')).not.toEqual([]);

  await restartPhone().open();
  expect(listFilesContaining('confidential')).toEqual([]);
});

it('keeps no copy that a page split has left in unused space', async () => {
  const context = await openWithDataset();
  const occurrences = Array.from({ length: 1000 }, (_, index) => {
    const word = index % 3 === 0 ? 'ordinary' : 'confidential';
    const note = word.repeat((index * 31) % 40);
    return createOccurrence({ context: `${(index * 7919) % 1000} ${word}`, note });
  });
  await context.repository.write(async (transaction) => {
    await transaction.insertRecords('occurrences', occurrences);
    for (const { id } of occurrences.filter((_, index) => index % 3 !== 0)) {
      await transaction.deleteRecord('occurrences', id);
    }
  });

  await restartPhone().open();
  expect(listFilesContaining('confidential')).toEqual([]);
});

describe('VACUUM', () => {
  async function countVacuumsAtRestart() {
    const database = restartPhone();
    disk.onOperation = jest.fn();
    await database.open();
    return disk.onOperation.mock.calls.filter(([sql]) => sql?.startsWith('VACUUM')).length;
  }

  it('does not run when no text was removed', async () => {
    const context = await openWithDataset();
    const { occurrence } = await logOccurrence(context, PRIVATE_INPUT);
    await editOccurrence(context, occurrence.id, { ...PRIVATE_INPUT, minutes: 9 });
    await logOccurrence(context, createOccurrenceInput());
    await context.repository.undo('change');
    expect(await countVacuumsAtRestart()).toBe(0);
  });

  it('runs at one start-up only', async () => {
    await deleteProblem(await openWithDataset(), 'printer');
    expect([await countVacuumsAtRestart(), await countVacuumsAtRestart()]).toEqual([1, 0]);
  });
});

it('keeps no cached export beyond the next start-up', async () => {
  await restartPhone({ 'cache/backups/backup.json': Buffer.from('confidential') }).open();
  expect(listFilesContaining('confidential')).toEqual([]);
});
