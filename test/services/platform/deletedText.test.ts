import { replaceDataset } from '@/services/dataset';
import { deleteOccurrence, editOccurrence, logOccurrence } from '@/services/occurrences';
import { deleteProblem } from '@/services/problems';

import { createDataset, createOccurrenceInput } from '../../support/factories';
import { listFilesContaining, openContext, restartPhone } from '../../support/simulatedPhone';

const PRIVATE_INPUT = createOccurrenceInput({ context: 'confidential', note: 'confidential '.repeat(70) });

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

it('keeps no text in pages that were split and merged', async () => {
  const context = await openWithDataset();
  const privateIds = [];
  for (let index = 0; index < 3000; index += 1) {
    const word = index % 3 === 0 ? 'ordinary' : 'confidential';
    const text = { context: `${(index * 7919) % 1000} ${word}`, note: word.repeat((index * 31) % 40) };
    const { occurrence } = await logOccurrence(context, createOccurrenceInput(text));
    if (word === 'confidential') privateIds.push(occurrence.id);
  }
  for (const [index, id] of privateIds.map((_, i) => privateIds[(i * 7919) % privateIds.length]).entries()) {
    if (index % 2) await deleteOccurrence(context, id);
    else await editOccurrence(context, id, createOccurrenceInput({ note: 'x'.repeat(index % 700) }));
  }

  await restartPhone().open();
  expect(listFilesContaining('confidential')).toEqual([]);
});

it('keeps no cached export beyond the next start-up', async () => {
  await restartPhone({ 'cache/backups/backup.json': Buffer.from('confidential') }).open();
  expect(listFilesContaining('confidential')).toEqual([]);
});
