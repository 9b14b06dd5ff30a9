import { REPOSITORIES, readDataset } from '../support/dataContext';
import {
  createAlias,
  createCategory,
  createDataset,
  createDistinction,
  createOccurrence,
  createPopulatedDataset,
  createPreset,
  createProblem,
  createSolution,
} from '../support/factories';

describe.each(REPOSITORIES)('%s repository', (_name, openContext) => {
  it('returns the records that were inserted', async () => {
    const context = await openContext(createPopulatedDataset());
    expect(await readDataset(context)).toEqual(createPopulatedDataset());
  });

  it('rolls back every change when the task rejects', async () => {
    const context = await openContext();
    const write = context.repository.write(async (transaction) => {
      await transaction.insertRecords('occurrences', [createOccurrence()]);
      throw new Error('task failed');
    });
    await expect(write).rejects.toThrow('task failed');
    expect(await readDataset(context)).toEqual(createDataset());
  });

  it('commits a write that is queued behind a failing one', async () => {
    const context = await openContext();
    const failingWrite = context.repository.write(() => Promise.reject(new Error('task failed')));
    const nextWrite = context.repository.write((transaction) =>
      transaction.insertRecords('presets', [createPreset()]),
    );
    await Promise.allSettled([failingWrite, nextWrite]);
    expect((await readDataset(context)).presets).toEqual([createPreset()]);
  });

  it('hides an uncommitted change from a concurrent read', async () => {
    const context = await openContext();
    const write = context.repository.write(async (transaction) => {
      await transaction.insertRecords('presets', [createPreset()]);
      await new Promise((resolve) => setTimeout(resolve));
      throw new Error('task failed');
    });
    const [, read] = await Promise.allSettled([write, readDataset(context)]);
    expect(read.value.presets).toEqual([]);
  });

  it.each([
    ['0 minutes', 'occurrences', createOccurrence({ minutes: 0 })],
    ['1,441 minutes', 'occurrences', createOccurrence({ minutes: 1441 })],
    ['fractional minutes', 'occurrences', createOccurrence({ minutes: 1.5 })],
    ['severity 6', 'occurrences', createOccurrence({ severity: 6 })],
    ['an overlong note', 'occurrences', createOccurrence({ note: 'x'.repeat(1001) })],
    [
      'a time without milliseconds',
      'occurrences',
      createOccurrence({ occurredAt: '2026-06-01T10:00:00Z' }),
    ],
    ['an unknown problem', 'occurrences', createOccurrence({ problemId: 'missing' })],
    ['an unknown category', 'occurrences', createOccurrence({ categoryId: 'missing' })],
    ['a duplicate id', 'problems', createProblem({ title: 'Other' })],
    [
      'an open title in another case',
      'problems',
      createProblem({ id: 'copy', title: 'PRINTER  JAM' }),
    ],
    [
      'a category name in another case',
      'categories',
      createCategory({ id: 'copy', name: 'OFFICE' }),
    ],
    ['an alias of an unknown problem', 'aliases', createAlias({ problemId: 'missing' })],
    [
      'a problem distinct from itself',
      'distinctions',
      createDistinction({ otherProblemId: 'printer' }),
    ],
    ['an empty intervention', 'solutions', createSolution({ intervention: '' })],
    ['an overlong label', 'presets', createPreset({ label: 'x'.repeat(25) })],
  ])('rejects %s', async (_case, table, record) => {
    const context = await openContext();
    await expect(
      context.repository.write((transaction) => transaction.insertRecords(table, [record])),
    ).rejects.toThrow();
  });

  it('allows a solved problem to share its title with an open one', async () => {
    const problems = [createProblem(), createProblem({ id: 'solved', status: 'solved' })];
    const context = await openContext(createDataset({ problems }));
    const options = await context.repository.read((reader) =>
      reader.listProblemOptions('printer jam'),
    );
    expect(options.map(({ id }) => id)).toEqual(['printer', 'solved']);
  });

  it('counts text length in code points', async () => {
    const problems = [createProblem({ title: '😀'.repeat(80) })];
    const context = await openContext(createDataset({ problems }));
    expect((await readDataset(context)).problems).toEqual(problems);
  });

  it('stores text that looks like SQL or JSON as text', async () => {
    const occurrences = [
      createOccurrence({ context: "'); DROP TABLE problems; --", note: '{"a": [1]}' }),
      createOccurrence({ context: '012', note: 'null' }),
    ];
    const context = await openContext(createDataset({ occurrences }));
    expect((await readDataset(context)).occurrences).toEqual(occurrences);
  });

  it('counts the problems and occurrences of each category', async () => {
    const categories = [createCategory(), createCategory({ id: 'unused', name: 'Unused' })];
    const occurrences = [createOccurrence(), createOccurrence()];
    const context = await openContext(createDataset({ categories, occurrences }));
    expect(await context.repository.read((reader) => reader.listCategoryUsage())).toMatchObject([
      { id: 'office', problemCount: 1, occurrenceCount: 2 },
      { id: 'unused', problemCount: 0, occurrenceCount: 0 },
    ]);
  });
});
