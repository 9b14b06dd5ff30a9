import * as fc from 'fast-check';

import { addCategory, deleteCategory, editCategory } from '@/services/categories';
import { deleteAlias, markProblemsDistinct } from '@/services/grouping';
import { deleteOccurrence, editOccurrence, logOccurrence } from '@/services/occurrences';
import { addPreset, deletePreset, editPreset, reorderPresets } from '@/services/presets';
import {
  changeProblemCategory,
  deleteProblem,
  mergeProblems,
  renameProblem,
  reopenProblem,
} from '@/services/problems';
import { deleteSolution, editSolution, revertReopening, solveProblem } from '@/services/solutions';
import { addExactDays } from '@/utils/common/timeRanges';

import { readDataset } from './dataContext';
import { createOccurrenceInput } from './factories';

const TITLES = ['Printer jam', 'PRINTER JAM', 'Late train', 'Straße', 'STRASSE', 'Lost keys'];

function pickId(records, index) {
  return records[index % records.length]?.id ?? 'missing';
}

function createInput({ title, minutes, solvedAction, index }, { context, data, otherId }) {
  const problem = [
    { title },
    { id: otherId },
    { id: otherId, alias: title },
    { title, distinctFromIds: data.problems.slice(0, 2).map(({ id }) => id) },
  ][index % 4];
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
  reopen: ({ canMerge }, { context, problemId }) => reopenProblem(context, problemId, canMerge),
  rename: ({ title, canMerge }, { context, problemId }) =>
    renameProblem(context, problemId, title, canMerge),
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
  editAndRename: (command, state) =>
    editOccurrence(state.context, state.occurrenceId, {
      ...createInput(command, state),
      problemTitle: command.title,
    }),
  editSolution: (_, { context, solution }) =>
    editSolution(context, solution, {
      intervention: 'Edited',
      note: '',
      solvedAt: solution.solvedAt,
    }),
  deleteSolution: ({ canMerge }, { context, solution }) =>
    deleteSolution(context, solution, canMerge),
  revertReopening: (_, { context, solution }) => revertReopening(context, solution),
  changeCategory: ({ title, canMerge }, { context, problemId }) =>
    changeProblemCategory(context, problemId, {
      category: { name: title },
      includePastOccurrences: canMerge,
    }),
  markDistinct: (_, { context, problemId, otherId }) =>
    markProblemsDistinct(context, [problemId, otherId]),
  deleteAlias: ({ index }, { context, data }) => deleteAlias(context, pickId(data.aliases, index)),
  editPreset: ({ index, title, minutes }, { context, data, categoryId }) =>
    editPreset(context, pickId(data.presets, index), {
      label: title,
      problem: { title },
      category: { id: categoryId },
      minutes,
      severity: 1,
      context: '',
    }),
  reorderPresets: (_, { context, data }) =>
    reorderPresets(context, data.presets.map(({ id }) => id).reverse()),
  deletePreset: ({ index }, { context, data }) =>
    deletePreset(context, pickId(data.presets, index)),
  addCategory: (_, { context }) => addCategory(context, { name: context.undoId, color: '#73914A' }),
  editCategory: (_, { context, categoryId }) =>
    editCategory(context, categoryId, { name: context.undoId, color: '#3E9490' }),
  deleteCategory: ({ title }, { context, categoryId }) =>
    deleteCategory(context, categoryId, { name: title }),
  deleteProblem: (_, { context, problemId }) => deleteProblem(context, problemId),
};

export const commandsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('log', 'log', 'solve', ...Object.keys(ACTIONS)),
    index: fc.nat(20),
    otherIndex: fc.nat(20),
    title: fc.constantFrom(...TITLES),
    canMerge: fc.boolean(),
    minutes: fc.integer({ min: 1, max: 1440 }),
    solvedAction: fc.constantFrom(undefined, 'keepSolved', 'reopen', 'reopenOrMerge'),
  }),
  { minLength: 10, maxLength: 30 },
);

/** Returns the name of the error that the command was rejected with, or "ok". */
export async function runCommand(context, command) {
  const data = await readDataset(context);
  context.now = new Date(addExactDays(context.now, 0.1));
  context.previousUndoId = context.undoId ?? 'none';
  context.undoId = context.createId();
  const state = {
    context,
    data,
    problemId: pickId(data.problems, command.index),
    otherId: pickId(data.problems, command.otherIndex),
    categoryId: pickId(data.categories, command.index),
    solution: data.solutions[command.index % data.solutions.length] ?? {
      id: 'missing',
      problemId: 'missing',
    },
    occurrenceId: pickId(data.occurrences, command.index),
  };
  try {
    await ACTIONS[command.action](command, state);
    return 'ok';
  } catch (error) {
    return error.name;
  }
}
