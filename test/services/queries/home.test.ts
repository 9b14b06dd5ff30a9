import { loadHome } from '@/services/queries/home';

import { REPOSITORIES, runQuery } from '../../support/dataContext';
import {
  createDataset,
  createOccurrence,
  createPreset,
  createProblem,
  createSolution,
  getDaysAgo,
} from '../../support/factories';

function createPresets(count, problemId) {
  return Array.from({ length: count }, (_, sortOrder) =>
    createPreset({ id: `preset-${sortOrder}`, problemId, sortOrder }),
  );
}

function createOccurrences(count, problemId) {
  return Array.from({ length: count }, () => createOccurrence({ problemId }));
}

describe.each(REPOSITORIES)('home on %s', (_name, openContext) => {
  async function loadTables(tables) {
    return runQuery(await openContext(createDataset(tables)), loadHome);
  }

  function loadOccurrences(times, presets = [createPreset()]) {
    const occurrences = times.map((occurredAt) => createOccurrence({ occurredAt }));
    return loadTables({ occurrences, presets });
  }

  it('totals the local calendar day', async () => {
    const { days } = await loadOccurrences([
      '2026-06-14T21:59:59.999Z',
      '2026-06-14T22:00:00.000Z',
    ]);
    expect(days.at(-1)).toMatchObject({ count: 1, minutes: 5 });
  });

  it("counts today's occurrences for each preset", async () => {
    const { presets } = await loadOccurrences([0, 0.1, 2].map(getDaysAgo));
    expect(presets[0].todayCount).toBe(2);
  });

  it("gives today's count to the first preset of a problem only", async () => {
    const { presets } = await loadOccurrences([getDaysAgo(0)], createPresets(2, 'printer'));
    expect(presets.map(({ todayCount }) => todayCount)).toEqual([1, 0]);
  });

  it('totals each of the last seven days, oldest first', async () => {
    const { days } = await loadOccurrences([0, 2, 2, 6, 7].map(getDaysAgo));
    expect(days.map(({ minutes }) => minutes)).toEqual([5, 0, 0, 0, 10, 0, 5]);
  });

  it('lists the five newest occurrences', async () => {
    const { latestOccurrences } = await loadOccurrences([3, 6, 1, 5, 2, 4].map(getDaysAgo));
    expect(latestOccurrences.map(({ occurredAt }) => occurredAt)).toEqual(
      [1, 2, 3, 4, 5].map(getDaysAgo),
    );
  });

  describe('the suggested preset', () => {
    const train = createProblem({ id: 'train', title: 'Late train' });
    const tables = {
      problems: [createProblem(), train],
      occurrences: [...createOccurrences(4, 'printer'), ...createOccurrences(3, 'train')],
    };

    it('is the most frequent problem', async () => {
      expect((await loadTables(tables)).suggestedProblem.id).toBe('printer');
    });

    it('skips a problem that has a preset', async () => {
      const presets = createPresets(5, 'printer');
      expect((await loadTables({ ...tables, presets })).suggestedProblem.id).toBe('train');
    });

    it('skips a solved problem', async () => {
      const problems = [createProblem({ status: 'solved' }), train];
      const home = await loadTables({ ...tables, problems, solutions: [createSolution()] });
      expect(home.suggestedProblem.id).toBe('train');
    });

    it('needs three events in 14 days', async () => {
      const home = await loadOccurrences([1, 14, 14.01].map(getDaysAgo), []);
      expect(home.suggestedProblem).toBeNull();
    });

    it('is absent with six presets', async () => {
      const presets = createPresets(6, 'printer');
      expect((await loadTables({ ...tables, presets })).suggestedProblem).toBeNull();
    });
  });
});
