import { addDataset } from '@/services/dataset';

import {
  createAlias,
  createCategory,
  createDistinction,
  createOccurrence,
  createPreset,
  createProblem,
  createSolution,
} from '../../support/factories';
import { expectAtomicWrite } from '../../support/statementFailures';

/** Has a new record for every table. */
function createBackupDataset(occurrenceCount) {
  const references = { problemId: 'keys', categoryId: 'home' };
  return {
    categories: [createCategory({ id: 'home', name: 'Home' }), createCategory()],
    problems: [
      createProblem({ id: 'keys', title: 'Lost keys', categoryId: 'home', status: 'solved' }),
      createProblem(),
    ],
    occurrences: Array.from({ length: occurrenceCount }, () => createOccurrence(references)),
    solutions: [createSolution({ id: 'hook', problemId: 'keys' })],
    presets: [createPreset({ id: 'lost', problemId: 'keys' })],
    aliases: [createAlias({ id: 'missing', problemId: 'keys', title: 'Missing keys' })],
    distinctions: [
      createDistinction({ id: 'apart', problemId: 'keys', otherProblemId: 'printer' }),
    ],
  };
}

it.each([
  ['a few events', 1],
  ['more events than the phone has', 1001],
])('changes no byte when any one statement of adding %s fails', (_case, occurrenceCount) => {
  const dataset = createBackupDataset(occurrenceCount);
  return expectAtomicWrite((context) => addDataset(context, dataset));
});
