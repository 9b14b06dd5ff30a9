import { loadRecentContexts } from '@/services/queries/formData';
import { filterProblemIds, loadProblemSummaries } from '@/services/queries/problemList';
import { rankProblems } from '@/utils/problems/ranking';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createPopulatedDataset,
  createProblem,
  getDaysAgo,
} from '../../support/factories';

const TITLES = [
  'текст',
  'Straße',
  '会議室',
  'Battery at 50%',
  '500 errors',
  'a_b',
  'axb',
  "It's down",
];

function createTitledProblems(titles) {
  return titles.map((title) => createProblem({ id: title, title }));
}

describe.each(REPOSITORIES)('problem list on %s', (_name, openContext) => {
  async function filterProblems(dataset, filter) {
    const { repository } = await openContext(dataset);
    return repository.read((reader) => filterProblemIds(reader, { searchText: '', ...filter }));
  }

  it.each([
    ['ТеКсТ', 'текст'],
    ['strasse', 'Straße'],
    ['会議', '会議室'],
    ['50%', 'Battery at 50%'],
    ['_', 'a_b'],
    ["'", "It's down"],
    ['  BATTERY   at ', 'Battery at 50%'],
  ])('finds only the title that contains %j', async (searchText, expectedTitle) => {
    const dataset = createDataset({ problems: createTitledProblems(TITLES) });
    expect(await filterProblems(dataset, { searchText })).toEqual([expectedTitle]);
  });

  it('searches the contexts of occurrences', async () => {
    const dataset = createDataset({ occurrences: [createOccurrence({ context: 'École' })] });
    expect(await filterProblems(dataset, { searchText: 'ÉCOLE' })).toEqual(['printer']);
  });

  it('does not search notes', async () => {
    const dataset = createDataset({ occurrences: [createOccurrence({ note: 'tray' })] });
    expect(await filterProblems(dataset, { searchText: 'tray' })).toEqual([]);
  });

  it('includes problems that have only an occurrence in the category', async () => {
    const dataset = createPopulatedDataset();
    dataset.occurrences.push(createOccurrence({ categoryId: 'commute' }));
    expect(await filterProblems(dataset, { categoryId: 'commute' })).toEqual(['printer', 'train']);
  });

  it('applies search and category together', async () => {
    expect(
      await filterProblems(createPopulatedDataset(), { categoryId: 'commute', searchText: 'r' }),
    ).toEqual(['train']);
  });

  it.each(['time', 'count', 'recent'])(
    'ranks problems without occurrences last by %s, in title order',
    async (sort) => {
      const occurrences = [createOccurrence({ problemId: 'z', occurredAt: getDaysAgo(90) })];
      const context = await openContext(
        createDataset({ problems: createTitledProblems(['B', 'a', 'z']), occurrences }),
      );
      const problems = rankProblems(await runQuery(context, loadProblemSummaries), sort);
      expect(problems.map(({ title }) => title)).toEqual(['z', 'a', 'B']);
    },
  );

  it('lists the last three distinct contexts, newest first', async () => {
    const contexts = ['Desk', '', 'DESK', 'Lobby', 'Lab', 'Kitchen'];
    const occurrences = contexts.map((context, index) =>
      createOccurrence({ context, occurredAt: getDaysAgo(index) }),
    );
    const { repository } = await openContext(createDataset({ occurrences }));
    expect(await repository.read((reader) => loadRecentContexts(reader, 'printer'))).toEqual([
      'Desk',
      'Lobby',
      'Lab',
    ]);
  });
});
