import { MINUTE_MS } from '@/constants/time';
import { logOccurrence } from '@/services/occurrences';
import { loadTemplateFormData } from '@/services/queries/formData';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createOccurrenceInput,
  createPopulatedDataset,
  getDaysAgo,
  NOW,
} from '../../support/factories';
import { collectPlanSteps, expectIndexRangesOnly } from '../../support/queryPlans';

describe.each(REPOSITORIES)('loadTemplateFormData on %s', (_name, openContext) => {
  async function logBackDated(fields) {
    const context = await openContext(createPopulatedDataset());
    const input = { problem: { id: 'train' }, occurredAt: getDaysAgo(3), ...fields };
    await logOccurrence(context, createOccurrenceInput(input));
    return context;
  }

  it('returns the category used last, even for an earlier time', async () => {
    const context = await logBackDated({ category: { id: 'office' } });
    expect((await runQuery(context, loadTemplateFormData)).lastCategoryId).toBe('office');
  });

  it.each([
    [15, getDaysAgo(3)],
    [16, undefined],
  ])('offers a back-dated time %d minutes after it was saved as %s', async (minutes, expected) => {
    const context = await logBackDated();
    context.now = new Date(NOW.getTime() + minutes * MINUTE_MS);
    expect((await runQuery(context, loadTemplateFormData)).backDatedTime).toBe(expected);
  });

  it('still offers a back-dated time after a log at the current time', async () => {
    const context = await logBackDated();
    await logOccurrence(context, createOccurrenceInput({ problem: { id: 'train' } }));
    expect((await runQuery(context, loadTemplateFormData)).backDatedTime).toBe(getDaysAgo(3));
  });
});

it('reaches the occurrences of recent problems only through index ranges', async () => {
  expectIndexRangesOnly(
    await collectPlanSteps(({ repository }) =>
      repository.read((reader) => reader.listRecentProblems(6)),
    ),
  );
});
