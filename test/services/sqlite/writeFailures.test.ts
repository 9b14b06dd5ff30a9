import { addCategory, deleteCategory, editCategory } from '@/services/categories';
import { replaceDataset } from '@/services/dataset';
import { isDiskFullError } from '@/services/errors';
import { deleteAlias, markProblemsDistinct } from '@/services/grouping';
import { deleteOccurrence, editOccurrence, logOccurrence } from '@/services/occurrences';
import { addPreset, deletePreset, editPreset, reorderPresets } from '@/services/presets';
import {
  changeProblemCategory,
  deleteProblem,
  mergeProblems,
  renameProblem,
  reopenProblem,
} from '@/services/problems';
import { deleteSolution, editSolution, revertReopening, solveProblem } from '@/services/solutions';

import { openSqliteContext, readDataset } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createOccurrenceInput,
  createPopulatedDataset,
  getDaysAgo,
} from '../../support/factories';
import { expectAtomicWrite } from '../../support/statementFailures';
import { createDatabasePath } from '../../support/temporaryFiles';

const NEW_PROBLEM = { problem: { title: 'Lost keys' }, category: { name: 'Home' } };
const PRESET = { ...NEW_PROBLEM, label: 'Keys', minutes: 4, severity: 2, context: '' };
const SOLUTION = { intervention: 'Fix', note: '', solvedAt: getDaysAgo(1) };
const CATEGORY = { name: 'Work', color: '#73914A' };

const USE_CASES = [
  ['logOccurrence with a new problem', logOccurrence, createOccurrenceInput(NEW_PROBLEM)],
  ['logOccurrence with a reopen', logOccurrence, createOccurrenceInput({ solvedAction: 'reopen' })],
  [
    'editOccurrence',
    editOccurrence,
    'train-1',
    createOccurrenceInput({ solvedAction: 'reopen', category: { name: 'Home' } }),
  ],
  ['deleteOccurrence', deleteOccurrence, 'train-1'],
  ['solveProblem', solveProblem, 'train', SOLUTION],
  ['editSolution', editSolution, { id: 'cable', problemId: 'printer' }, SOLUTION],
  ['reopenProblem', reopenProblem, 'printer'],
  ['renameProblem', renameProblem, 'train', 'Late bus'],
  [
    'changeProblemCategory',
    changeProblemCategory,
    'train',
    { category: { name: 'Home' }, includePastOccurrences: true },
  ],
  ['mergeProblems', mergeProblems, { targetId: 'train', sourceIds: ['printer'] }],
  ['markProblemsDistinct', markProblemsDistinct, ['printer', 'train']],
  ['deleteAlias', deleteAlias, 'paper'],
  ['deleteSolution', deleteSolution, { id: 'cable', problemId: 'printer' }],
  ['revertReopening', revertReopening, { id: 'earlier', problemId: 'train' }],
  ['deleteProblem', deleteProblem, 'printer'],
  ['addPreset', addPreset, PRESET],
  ['editPreset', editPreset, 'jam', PRESET],
  ['reorderPresets', reorderPresets, ['late', 'jam']],
  ['deletePreset', deletePreset, 'jam'],
  ['addCategory', addCategory, CATEGORY],
  ['editCategory', editCategory, 'office', CATEGORY],
  ['deleteCategory', deleteCategory, 'office', { name: 'Home' }],
  ['replaceDataset', replaceDataset, createDataset({ occurrences: [createOccurrence()] })],
].map(([name, useCase, ...parameters]) => [name, (context) => useCase(context, ...parameters)]);

it.each(USE_CASES)('%s changes no byte when any one statement fails', (_name, runUseCase) =>
  expectAtomicWrite((context) => runUseCase({ ...context, undoId: 'change' })),
);

it('changes no byte when any one statement of an undo fails', () =>
  expectAtomicWrite(
    ({ repository }) => repository.undo('change'),
    (context) => deleteProblem({ ...context, undoId: 'change' }, 'printer'),
  ));

describe('a full disk', () => {
  const LARGE_INPUT = createOccurrenceInput({ ...NEW_PROBLEM, note: '😀'.repeat(1000) });
  const LARGE_DATASET = createDataset({
    occurrences: Array.from({ length: 1500 }, () => createOccurrence()),
  });
  const WRITES = [
    ['logOccurrence', (context) => logOccurrence(context, LARGE_INPUT)],
    ['replaceDataset', (context) => replaceDataset(context, LARGE_DATASET)],
  ];

  async function openFullDatabase() {
    const context = await openSqliteContext(createPopulatedDataset(), createDatabasePath());
    // SQLite raises a smaller limit to the current page count.
    context.connection.database.pragma('max_page_count = 1');
    return context;
  }

  it.each(WRITES)(
    'fails %s with a recognizable error and changes nothing',
    async (_name, runWrite) => {
      const context = await openFullDatabase();
      expect(await runWrite(context).catch(isDiskFullError)).toBe(true);
      expect(await readDataset(context)).toEqual(createPopulatedDataset());
    },
  );

  it.each(WRITES)('lets %s succeed once there is room', async (_name, runWrite) => {
    const context = await openFullDatabase();
    await expect(runWrite(context)).rejects.toThrow();
    context.connection.database.pragma('max_page_count = 100000');
    await runWrite(context);
    expect((await readDataset(context)).occurrences.length).toBeGreaterThan(2);
  });
});
