import { loadHome } from '@/services/queries/home';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import { createDataset, createOccurrence, createPreset, getDaysAgo } from '../../support/factories';

describe.each(REPOSITORIES)('home on %s', (_name, openContext) => {
  async function loadOccurrences(times) {
    const occurrences = times.map((occurredAt) => createOccurrence({ occurredAt }));
    return runQuery(
      await openContext(createDataset({ occurrences, presets: [createPreset()] })),
      loadHome,
    );
  }

  it('totals the local calendar day', async () => {
    const { today } = await loadOccurrences([
      '2026-06-14T21:59:59.999Z',
      '2026-06-14T22:00:00.000Z',
    ]);
    expect(today).toEqual({ count: 1, minutes: 5 });
  });

  it("counts today's occurrences for each preset", async () => {
    const { presets } = await loadOccurrences([0, 0.1, 2].map(getDaysAgo));
    expect(presets[0].todayCount).toBe(2);
  });

  it('lists the five newest occurrences', async () => {
    const { latestOccurrences } = await loadOccurrences([3, 6, 1, 5, 2, 4].map(getDaysAgo));
    expect(latestOccurrences.map(({ occurredAt }) => occurredAt)).toEqual(
      [1, 2, 3, 4, 5].map(getDaysAgo),
    );
  });
});
