import * as fc from 'fast-check';

import { deleteOccurrence, editOccurrence, logOccurrence } from '@/services/occurrences';
import { addPreset } from '@/services/presets';
import { deleteProblem, mergeProblems, renameProblem, reopenProblem } from '@/services/problems';
import { loadHome } from '@/services/queries/home';
import { loadProblemSummaries } from '@/services/queries/problemList';
import { solveProblem } from '@/services/solutions';
import { createTextKey } from '@/utils/common/text';
import { addExactDays } from '@/utils/common/timeRanges';

import { openFakeContext, openSqliteContext, readDataset, runQuery } from '../support/dataContext';
import { createOccurrenceInput, createPopulatedDataset } from '../support/factories';

const TITLES = ['Printer jam', 'PRINTER JAM', 'Late train', 'Straße', 'STRASSE', 'Lost keys'];
const PROPERTY_OPTIONS = { seed: 20260615, numRuns: 60 };

function pickId(records, index) {
  return records[index % records.length]?.id ?? 'missing';
}

function createInput({ title, minutes, solvedAction, index }, { context, data, otherId }) {
  const problem = index % 2 === 0 ? { title } : { id: otherId };
  const occurredAt = addExactDays(context.now, -index);
  return createOccurrenceInput({
    problem,
    category: { id: pickId(data.categories, index) },
    minutes,
    solvedAction,
    occurredAt,
  });
}

const ACTIONS = {
  log: (command, state) => logOccurrence(state.context, createInput(command, state)),
  edit: (command, state) =>
    editOccurrence(state.context, state.occurrenceId, createInput(command, state)),
  undo: (_, { context }) => context.repository.undo(context.previousUndoId),
  deleteOccurrence: (_, { context, occurrenceId }) => deleteOccurrence(context, occurrenceId),
  solve: (_, { context, problemId }) =>
    solveProblem(context, problemId, {
      intervention: 'Fix',
      note: '',
      solvedAt: context.now.toISOString(),
    }),
  reopen: (_, { context, problemId }) => reopenProblem(context, problemId),
  rename: ({ title }, { context, problemId }) => renameProblem(context, problemId, title),
  merge: (_, { context, problemId, otherId }) =>
    mergeProblems(context, { targetId: otherId, sourceIds: [problemId] }),
  addPreset: ({ minutes }, { context, problemId }) =>
    addPreset(context, {
      label: 'Preset',
      problem: { id: problemId },
      minutes,
      severity: 3,
      context: '',
    }),
  deleteProblem: (_, { context, problemId }) => deleteProblem(context, problemId),
};

const commandsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('log', 'log', 'solve', ...Object.keys(ACTIONS)),
    index: fc.nat(20),
    otherIndex: fc.nat(20),
    title: fc.constantFrom(...TITLES),
    minutes: fc.integer({ min: 1, max: 1440 }),
    solvedAction: fc.constantFrom(undefined, 'keepSolved', 'reopen', 'reopenOrMerge'),
  }),
  { minLength: 10, maxLength: 30 },
);

/** Returns the name of the error that the command was rejected with, or "ok". */
async function runCommand(context, command) {
  const data = await readDataset(context);
  context.now = new Date(addExactDays(context.now, 0.1));
  context.previousUndoId = context.undoId ?? 'none';
  context.undoId = context.createId();
  const state = {
    context,
    data,
    problemId: pickId(data.problems, command.index),
    otherId: pickId(data.problems, command.otherIndex),
    occurrenceId: pickId(data.occurrences, command.index),
  };
  try {
    await ACTIONS[command.action](command, state);
    return 'ok';
  } catch (error) {
    return error.name;
  }
}

/** Calls `check` for each step of random sequences on SQLite. */
function checkEachStep(check) {
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const context = await openSqliteContext(createPopulatedDataset());
    for (const command of commands) {
      const before = await readDataset(context);
      const outcome = await runCommand(context, command);
      check({ before, after: await readDataset(context), command, outcome });
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

it('gives the same outcomes, records and summaries on SQLite and the fake', async () => {
  async function runSequence(openContext, commands) {
    const context = await openContext(createPopulatedDataset());
    const outcomes = [];
    for (const command of commands) outcomes.push(await runCommand(context, command));
    return [
      outcomes,
      await readDataset(context),
      await runQuery(context, loadProblemSummaries),
      await runQuery(context, loadHome),
    ];
  }
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    expect(await runSequence(openSqliteContext, commands)).toEqual(
      await runSequence(openFakeContext, commands),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('conserves minutes and count in a merge', () =>
  checkEachStep(({ before, after, command }) => {
    if (command.action !== 'merge') return;
    expect(after.occurrences.map(({ minutes }) => minutes)).toEqual(
      before.occurrences.map(({ minutes }) => minutes),
    );
  }));

it('keeps open titles unique', () =>
  checkEachStep(({ after }) => {
    const keys = after.problems
      .filter(({ status }) => status === 'open')
      .map(({ title }) => createTextKey(title));
    expect(new Set(keys).size).toBe(keys.length);
  }));

it('orphans no row', () =>
  checkEachStep(({ after }) => {
    const problemIds = after.problems.map(({ id }) => id);
    const children = [...after.occurrences, ...after.solutions, ...after.presets];
    expect(children.filter(({ problemId }) => !problemIds.includes(problemId))).toEqual([]);
  }));

it('leaves no active solution on an open problem', () =>
  checkEachStep(({ after }) => {
    const openIds = after.problems.filter(({ status }) => status === 'open').map(({ id }) => id);
    expect(
      after.solutions.filter(
        ({ problemId, reopenedAt }) => !reopenedAt && openIds.includes(problemId),
      ),
    ).toEqual([]);
  }));

it('never surfaces a raw constraint error', () =>
  checkEachStep(({ outcome }) => {
    expect(outcome).not.toBe('Error');
  }));
