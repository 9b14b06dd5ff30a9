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
  // Rows of varied sizes, edited in scattered order. `secure_delete` alone leaves a few copies.
  const occurrences = Array.from({ length: 1200 }, (_, index) =>
    createOccurrence({ note: 'confidential'.repeat((index * 31) % 40) }),
  );
  const context = await openContext(restartPhone());
  await replaceDataset(context, createDataset({ occurrences }));
  await context.repository.write(async (transaction) => {
    for (const step of occurrences.keys()) {
      const occurrence = occurrences[(step * 7919) % occurrences.length];
      await transaction.updateRecord('occurrences', {
        ...occurrence,
        note: 'x'.repeat(step % 700),
      });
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
