import { loadRecentContexts } from '@/services/queries/formData';
import { loadProblemList, loadProblemSummaries } from '@/services/queries/problemList';
import { rankProblems } from '@/utils/problems/ranking';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createProblem,
  createSolution,
  createSolvedDataset,
  getDaysAgo,
} from '../../support/factories';

function createTitledProblems(titles) {
  return titles.map((title) => createProblem({ id: title, title }));
}

describe.each(REPOSITORIES)('problem list on %s', (_name, openContext) => {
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

  it.each([
    ['three recent events since the fix', 7, [1, 2, 3], ['printer']],
    ['three recent events since an old fix', 40, [1, 2, 13], ['printer']],
    ['two events since the fix and one before it', 7, [1, 2, 8], []],
    ['three events since the fix, one of them not recent', 40, [1, 2, 15], []],
  ])('decides "still happening" for %s', async (_case, solvedDaysAgo, daysAgo, expectedIds) => {
    const context = await openContext(
      createSolvedDataset({
        solutions: [createSolution({ solvedAt: getDaysAgo(solvedDaysAgo) })],
        occurrences: daysAgo.map((days) => createOccurrence({ occurredAt: getDaysAgo(days) })),
      }),
    );
    expect((await runQuery(context, loadProblemList)).stillHappeningIds).toEqual(expectedIds);
  });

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
