import { logOccurrence } from '@/services/occurrences';
import { loadLookAlikeInput, loadMergeData } from '@/services/queries/merge';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import { createOccurrenceInput, createPopulatedDataset } from '../../support/factories';

describe.each(REPOSITORIES)('with the %s repository', (_name, openContext) => {
  it('gives each merge candidate its own solutions and presets', async () => {
    const { candidates } = await runQuery(
      await openContext(createPopulatedDataset()),
      loadMergeData,
    );
    expect(candidates.find(({ id }) => id === 'train')).toMatchObject({
      minutes: 20,
      solutions: [{ id: 'earlier' }],
      presets: [{ id: 'late' }],
    });
  });

  it('reads the same look-alike input after an occurrence is logged', async () => {
    const context = await openContext(createPopulatedDataset());
    const input = await runQuery(context, loadLookAlikeInput);
    await logOccurrence(context, createOccurrenceInput({ problem: { id: 'train' } }));
    expect(await runQuery(context, loadLookAlikeInput)).toEqual(input);
  });
});
