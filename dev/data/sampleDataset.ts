import moment from 'moment';

import { DAY_MS } from '@/constants/time';
import type { Category, Dataset, Problem } from '@/types/model';
import { addExactDays } from '@/utils/common/timeRanges';

import { createDatasetBuilder, type DatasetBuilder } from './datasetBuilder';

interface Pattern {
  /** The first and the last day on which it can occur, in days before today. */
  days: [number, number];
  dailyProbability: number;
  hours: number[];
  minutes: number[];
  contexts?: string[];
  notes?: string[];
}

const WORK_HOURS = [9, 10, 11, 13, 14, 15, 16];
const NOTE_PROBABILITY = 0.2;

function addPattern(builder: DatasetBuilder, now: Date, problem: Problem, pattern: Pattern): void {
  const { getRandom, pickRandom } = builder;
  for (let daysAgo = pattern.days[0]; daysAgo >= pattern.days[1]; daysAgo -= 1) {
    if (getRandom() >= pattern.dailyProbability) continue;
    const time = moment(now)
      .subtract(daysAgo, 'days')
      .hour(pickRandom(pattern.hours))
      .minute(Math.floor(getRandom() * 60));
    builder.addOccurrence(problem, (now.getTime() - time.valueOf()) / DAY_MS, {
      minutes: pickRandom(pattern.minutes),
      severity: pickRandom([1, 2, 2, 3, 3, 3, 4, 4, 5]),
      context: pickRandom(pattern.contexts ?? ['']),
      note: getRandom() < NOTE_PROBABILITY ? pickRandom(pattern.notes ?? ['']) : '',
    });
  }
}

/** Two rewordings of "Lost keys", and another problem that shares a word with it. */
function addLookAlikes(builder: DatasetBuilder, category: Category): void {
  const daysAgoByTitle = {
    'cant find keys': [33.1, 47.1, 58.1],
    'looking for keys again': [36.1, 41.1, 66.1, 80.1],
    'Door key sticks': [52.6, 74.6],
  };
  for (const [title, daysAgoList] of Object.entries(daysAgoByTitle)) {
    const problem = builder.addProblem(title, category);
    for (const daysAgo of daysAgoList) {
      builder.addOccurrence(problem, daysAgo, { minutes: builder.pickRandom([4, 6, 9]) });
    }
  }
}

/** Six months of an office worker's history. */
export function createSampleDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now, 20);
  const office = builder.addCategory('Office');
  const commute = builder.addCategory('Commute');
  const home = builder.addCategory('Home');
  const tech = builder.addCategory('Tech');

  const printer = builder.addProblem('Printer jam', office);
  const toner = builder.addProblem('Printer out of toner', office);
  const meeting = builder.addProblem('Meeting starts late', office);
  const train = builder.addProblem('Late train', commute);
  const keys = builder.addProblem('Lost keys', home);
  const dishwasher = builder.addProblem('Dishwasher not emptied', home);
  const vpn = builder.addProblem('VPN drops', tech);
  const build = builder.addProblem('Slow build', tech);
  const password = builder.addProblem('Password reset', tech);

  const patterns: [Problem, Pattern][] = [
    [
      printer,
      {
        days: [70, 1],
        dailyProbability: 0.35,
        hours: WORK_HOURS,
        minutes: [5, 5, 5, 10, 15],
        contexts: ['3rd floor', '3rd floor', 'Double-sided'],
        notes: ['Had to pull the rear tray'],
      },
    ],
    [toner, { days: [170, 42], dailyProbability: 0.04, hours: WORK_HOURS, minutes: [10, 15, 20] }],
    [
      meeting,
      {
        days: [180, 1],
        dailyProbability: 0.2,
        hours: WORK_HOURS,
        minutes: [5, 10, 15, 20],
        contexts: ['Stand-up', 'Planning', ''],
        notes: ['Screen sharing again'],
      },
    ],
    [
      train,
      {
        days: [182, 1],
        dailyProbability: 0.28,
        hours: [7, 8, 17, 18],
        minutes: [8, 12, 12, 15, 25],
        contexts: ['Platform 2', ''],
        notes: ['Signal failure', 'Missed the connection'],
      },
    ],
    [
      keys,
      {
        days: [175, 1],
        dailyProbability: 0.12,
        hours: [7, 8],
        minutes: [2, 4, 4, 10],
        notes: ['In the other coat'],
      },
    ],
    [dishwasher, { days: [120, 1], dailyProbability: 0.1, hours: [19, 20], minutes: [5, 8] }],
    [
      vpn,
      {
        days: [90, 16],
        dailyProbability: 0.8,
        hours: WORK_HOURS,
        minutes: [5, 8, 8, 12],
        contexts: ['Video call', 'Home office'],
      },
    ],
    [
      vpn,
      {
        days: [14, 1],
        dailyProbability: 0.12,
        hours: WORK_HOURS,
        minutes: [5, 8],
        contexts: ['Video call'],
      },
    ],
    [build, { days: [150, 1], dailyProbability: 0.12, hours: WORK_HOURS, minutes: [10, 15, 30] }],
    [
      password,
      {
        days: [160, 1],
        dailyProbability: 0.04,
        hours: WORK_HOURS,
        minutes: [5, 10],
        contexts: ['Expenses portal'],
      },
    ],
  ];
  for (const [problem, pattern] of patterns) addPattern(builder, now, problem, pattern);

  const daysSinceMidnight = moment(now).diff(moment(now).startOf('day')) / DAY_MS;
  builder.addOccurrence(train, 0.18 * daysSinceMidnight, { minutes: 12 });
  builder.addOccurrence(printer, 0.09 * daysSinceMidnight, { context: '3rd floor' });
  builder.addOccurrence(meeting, 0.05 * daysSinceMidnight, { minutes: 20, context: 'Stand-up' });

  builder.addSolution(toner, 40, 'Keep a spare cartridge');
  builder.addSolution(vpn, 51, 'Updated the VPN client', { reopenedAt: addExactDays(now, -42) });
  builder.addSolution(vpn, 15, 'Wired connection at my desk');
  builder.addPreset(printer, 5, { context: '3rd floor' });
  builder.addPreset(vpn, 8);
  builder.addPreset(train, 12);
  builder.addPreset(keys, 4);
  builder.addAlias(printer, 'paper stuck in the tray');
  builder.addAlias(printer, 'copier jammed');
  builder.addAlias(train, 'signal failure on the line');
  builder.addAlias(vpn, 'tunnel keeps disconnecting');
  addLookAlikes(builder, home);
  return builder.dataset;
}
