import { REPOSITORIES } from '../../support/dataContext';
import { createDataset, createOccurrence, getDaysAgo } from '../../support/factories';
import { collectPlanSteps } from '../../support/queryPlans';

describe.each(REPOSITORIES)('history on %s', (_name, openContext) => {
  it('pages through occurrences with equal times without gaps or repeats', async () => {
    const occurrences = [1, 1, 1, 2, 2].map((days) =>
      createOccurrence({ occurredAt: getDaysAgo(days) }),
    );
    const context = await openContext(createDataset({ occurrences }));
    const pagedIds = await context.repository.read(async (reader) => {
      const firstPage = await reader.listOccurrencePage('printer', 2);
      const secondPage = await reader.listOccurrencePage('printer', 9, firstPage.at(-1));
      return [...firstPage, ...secondPage].map(({ id }) => id);
    });
    expect(pagedIds).toEqual([2, 1, 0, 4, 3].map((index) => occurrences[index].id));
  });
});

it('seeks to the cursor when paging', async () => {
  const [firstStep] = await collectPlanSteps(({ repository }) =>
    repository.read((reader) => reader.listOccurrencePage('printer', 50, createOccurrence())),
  );
  expect(firstStep).toMatch(/occurrences_by_problem \(problem_id=\? AND occurred_at<\?\)/);
});
