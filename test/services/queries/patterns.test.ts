import { loadPatterns } from '@/services/queries/patterns';

import { openFakeContext, REPOSITORIES, runQuery } from '../../support/dataContext';
import { createDataset, createOccurrence, createProblem } from '../../support/factories';
import { createRandom } from '../../support/random';

const SUNDAY = 0;
const MONDAY = 1;
const PROBLEMS = [createProblem(), createProblem({ id: 'train', title: 'Late train' })];

/** `NOW` is a Monday, so the 12 weeks start 77 days before it. Daylight saving ends in the first. */
beforeEach(() => setTimeZone('Australia/Sydney'));

/** At the local `hour` of the day that is `dayIndex` days after Monday 30 March. */
function createLocalOccurrence(dayIndex, hour, fields = {}) {
  const occurredAt = new Date(2026, 2, 30 + dayIndex, 0, Math.floor(60 * hour)).toISOString();
  return createOccurrence({ occurredAt, ...fields });
}

const WORKDAYS = Array.from({ length: 77 }, (_, index) => index).filter((index) => index % 7 < 5);

/** Another problem, on every workday at each of `hours`. */
function createOtherOccurrences(hours) {
  return WORKDAYS.flatMap((dayIndex) =>
    hours.map((hour) => createLocalOccurrence(dayIndex, hour, { problemId: 'train' })),
  );
}

async function loadPrinterPatterns(openContext, occurrences, firstWeekday = MONDAY) {
  const context = await openContext(createDataset({ problems: PROBLEMS, occurrences }));
  return runQuery(context, loadPatterns, 'printer', firstWeekday);
}

describe.each(REPOSITORIES)('on %s', (_name, openContext) => {
  it.each([
    ['Monday', MONDAY, [2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4, 8]],
    ['Sunday', SUNDAY, [3, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 12]],
  ])('sums 12 local weeks that start on %s', async (_weekday, firstWeekday, expected) => {
    const occurrences = [
      createLocalOccurrence(-1, 23.9, { minutes: 1 }),
      createLocalOccurrence(0, 0, { minutes: 2 }),
      createLocalOccurrence(76, 23.9, { minutes: 4 }),
      createLocalOccurrence(77, 0, { minutes: 8 }),
    ];
    const { weeks } = await loadPrinterPatterns(openContext, occurrences, firstWeekday);
    expect(weeks.map(({ minutes }) => minutes)).toEqual(expected);
  });

  it('lists the three costliest contexts, each as last typed', async () => {
    const occurrences = [
      ['cafe', 10],
      ['Café', 10],
      ['Lobby', 15],
      ['', 90],
      ['Roof', 2],
      ['Desk', 5],
    ].map(([context, minutes], index) => createLocalOccurrence(index, 9, { context, minutes }));
    expect((await loadPrinterPatterns(openContext, occurrences)).contexts).toEqual([
      { context: 'Café', minutes: 20 },
      { context: 'Lobby', minutes: 15 },
      { context: 'Desk', minutes: 5 },
    ]);
  });

  it.each([
    [[2, 2, 5], 2],
    [[2, 2, 4, 4], 4],
    [[1, 2, 3, 4, 5], null],
    [[], null],
  ])('finds the usual severity of %j', async (severities, expected) => {
    const occurrences = severities.map((severity) => createLocalOccurrence(1, 9, { severity }));
    expect((await loadPrinterPatterns(openContext, occurrences)).usualSeverity).toBe(expected);
  });

  describe('the timing', () => {
    const createMornings = (count) =>
      WORKDAYS.slice(0, count).map((dayIndex) => createLocalOccurrence(dayIndex, 8));

    it('names a part of the day', async () => {
      const occurrences = [
        ...createMornings(17),
        ...WORKDAYS.slice(-6).map((dayIndex) => createLocalOccurrence(dayIndex, 14)),
        ...createOtherOccurrences([9, 11, 13, 15, 16]),
      ];
      expect((await loadPrinterPatterns(openContext, occurrences)).timing).toEqual({
        phrase: 'in the morning',
        count: 17,
      });
    });

    it('names a weekday ahead of a part of the day', async () => {
      const tuesdays = WORKDAYS.filter((dayIndex) => dayIndex % 7 === 1);
      const occurrences = [
        ...tuesdays.map((dayIndex) => createLocalOccurrence(dayIndex, 9)),
        ...createOtherOccurrences([14]),
      ];
      expect((await loadPrinterPatterns(openContext, occurrences)).timing).toEqual({
        phrase: 'on Tuesdays',
        count: 11,
      });
    });

    it.each([
      ['nine events', () => [...createMornings(9), ...createOtherOccurrences([14])]],
      ['others at the same hours', () => [...createMornings(20), ...createOtherOccurrences([9])]],
      ['no other problem to compare with', () => createMornings(20)],
      [
        'a burst on two days',
        () => [
          ...Array.from({ length: 12 }, (_, index) => createLocalOccurrence(7 * (index % 2), 8)),
          ...createOtherOccurrences([14]),
        ],
      ],
    ])('names nothing with %s', async (_case, createOccurrences) => {
      expect((await loadPrinterPatterns(openContext, createOccurrences())).timing).toBeNull();
    });
  });
});

describe('on simulated problems that only follow working hours', () => {
  const PROBLEM_COUNT = 120;

  it.each([
    ['10 single events, 9 to 17', 10, 1, [9, 17]],
    ['30 single events, 7 to 14', 30, 1, [7, 14]],
    ['5 bursts of 4 events, 8 to 18', 5, 4, [8, 18]],
  ])('names a timing for at most 10%% with %s', async (_case, burstCount, burstSize, hours) => {
    const { drawUniform } = createRandom(2027);
    const [startHour, endHour] = hours;
    const drawBursts = (count, size, fields) =>
      Array.from({ length: count }).flatMap(() => {
        const dayIndex = WORKDAYS[Math.floor(drawUniform() * WORKDAYS.length)];
        const hour = startHour + drawUniform() * (endHour - startHour);
        return Array.from({ length: size }, () => createLocalOccurrence(dayIndex, hour, fields));
      });

    let namedCount = 0;
    for (let index = 0; index < PROBLEM_COUNT; index += 1) {
      const { timing } = await loadPrinterPatterns(openFakeContext, [
        ...drawBursts(burstCount, burstSize),
        ...drawBursts(80, 1, { problemId: 'train' }),
      ]);
      if (timing) namedCount += 1;
    }
    expect(namedCount / PROBLEM_COUNT).toBeLessThanOrEqual(0.1);
  });
});
