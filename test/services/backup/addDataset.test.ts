import { previewRestore } from '@/services/backup/previewRestore';
import { addDataset } from '@/services/dataset';

import { readDataset, REPOSITORIES } from '../../support/dataContext';
import {
  createAlias,
  createCategory,
  createDataset,
  createOccurrence,
  createPopulatedDataset,
  createPreset,
  createProblem,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
  NOW,
} from '../../support/factories';

/** A backup with one problem that the phone does not know by ID, and one occurrence of it. */
function createOtherDataset(problemFields, tables = {}) {
  return createDataset({
    problems: [createProblem({ id: 'other', ...problemFields })],
    occurrences: [createOccurrence({ id: 'added', problemId: 'other' })],
    ...tables,
  });
}

describe.each(REPOSITORIES)('on %s', (_name, openContext) => {
  async function addTo(stored, backup) {
    const context = await openContext(stored);
    await addDataset(context, backup);
    return readDataset(context);
  }

  it('keeps the phone’s version of a record that both have', async () => {
    const stored = createDataset({ occurrences: [createOccurrence({ id: 'a', minutes: 9 })] });
    const backup = createDataset({ occurrences: [createOccurrence({ id: 'a', minutes: 2 })] });
    expect(await addTo(stored, backup)).toEqual(stored);
  });

  it('joins categories by name', async () => {
    const backup = createDataset({
      categories: [createCategory({ id: 'other', name: 'OFFICE' })],
      problems: [createProblem({ id: 'keys', title: 'Lost keys', categoryId: 'other' })],
      occurrences: [createOccurrence({ problemId: 'keys', categoryId: 'other' })],
    });
    expect(await addTo(createDataset(), backup)).toMatchObject({
      categories: [{ id: 'office' }],
      problems: [{ id: 'keys', categoryId: 'office' }, { id: 'printer' }],
      occurrences: [{ categoryId: 'office' }],
    });
  });

  it.each([
    ['its title', createOtherDataset({ title: 'PRINTER JAM' })],
    ['an alias on the phone', createOtherDataset({ title: 'Paper stuck' })],
    [
      'an alias in the backup',
      createOtherDataset(
        { title: 'Jammed' },
        { aliases: [createAlias({ id: 'old', problemId: 'other', title: 'Printer jam' })] },
      ),
    ],
  ])('joins a problem by %s', async (_case, backup) => {
    expect(await addTo(createDataset({ aliases: [createAlias()] }), backup)).toMatchObject({
      problems: [createProblem()],
      occurrences: [{ problemId: 'printer' }],
    });
  });

  it('remembers the title of a joined problem as an alias', async () => {
    const aliases = [createAlias({ problemId: 'other', title: 'Printer jam' })];
    const result = await addTo(
      createDataset(),
      createOtherDataset({ title: 'Jammed' }, { aliases }),
    );
    expect(result.aliases).toMatchObject([{ problemId: 'printer', title: 'Jammed' }]);
  });

  it('joins a problem to the one that holds its solution on the phone', async () => {
    const solutions = [createSolution({ problemId: 'other' })];
    const backup = createOtherDataset({ title: 'Jammed', status: 'solved' }, { solutions });
    expect((await addTo(createSolvedDataset(), backup)).problems).toMatchObject([
      { id: 'printer' },
    ]);
  });

  it('keeps apart two problems with one title that the backup keeps apart', async () => {
    const problems = [createProblem({ id: 'other', status: 'solved' }), createProblem()];
    const result = await addTo(createDataset(), createOtherDataset({}, { problems }));
    expect(result.problems).toEqual(problems);
  });

  it('does not bring back a problem whose events have all moved', async () => {
    const stored = createDataset({ occurrences: [createOccurrence({ id: 'added' })] });
    expect(await addTo(stored, createOtherDataset({ title: 'Jammed' }))).toEqual(stored);
  });

  it('ends an active solution that is added to an open problem', async () => {
    expect(await addTo(createDataset(), createSolvedDataset())).toMatchObject({
      problems: [{ status: 'open' }],
      solutions: [{ solvedAt: getDaysAgo(7), reopenedAt: NOW.toISOString() }],
    });
  });

  it('puts added presets after the phone’s', async () => {
    const stored = createDataset({ presets: [createPreset({ sortOrder: 4 })] });
    const presets = [createPreset({ id: 'x', sortOrder: 1 }), createPreset({ id: 'y' })];
    const result = await addTo(stored, createDataset({ presets }));
    expect(result.presets.map(({ sortOrder }) => sortOrder)).toEqual([4, 6, 5]);
  });

  it('previews what adding and replacing would do', async () => {
    const backup = createPopulatedDataset();
    backup.occurrences = [
      createOccurrence({ id: 'printer-1' }),
      createOccurrence(),
      createOccurrence(),
    ];
    expect(await previewRestore(await openContext(createPopulatedDataset()), backup)).toMatchObject(
      {
        storedCounts: { occurrences: 2 },
        backupCounts: { occurrences: 3 },
        addedCounts: { occurrences: 2, problems: 0 },
        deletedCounts: { occurrences: 1, problems: 0 },
      },
    );
  });
});
