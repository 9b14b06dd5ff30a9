import * as fc from 'fast-check';

import { loadProblemCatalog, loadTemplateFormData } from '@/services/queries/formData';
import { loadHome } from '@/services/queries/home';
import { createTextKey } from '@/utils/common/text';

import {
  openFakeContext,
  openSqliteContext,
  readDataset,
  REPOSITORIES,
  runQuery,
} from '../support/dataContext';
import { createPopulatedDataset } from '../support/factories';
import { commandsArbitrary, runCommand } from '../support/useCaseCommands';

const PROPERTY_OPTIONS = { seed: 20260615, numRuns: 40 };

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
      (await runQuery(context, loadProblemCatalog)).problems,
      (await runQuery(context, loadTemplateFormData)).recentProblems,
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
    const children = [
      ...after.occurrences,
      ...after.solutions,
      ...after.presets,
      ...after.aliases,
      ...after.distinctions,
    ];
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

it('gives each alias to one problem', () =>
  checkEachStep(({ after }) => {
    const keys = after.aliases.map(({ title }) => createTextKey(title));
    expect(new Set(keys).size).toBe(keys.length);
  }));

it.each(REPOSITORIES)(
  'restores every table on %s after any use case and its undo',
  (_name, openContext) => {
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const context = await openContext(createPopulatedDataset());
      for (const command of commands.filter(({ action }) => action !== 'undo')) {
        const before = await readDataset(context);
        await runCommand(context, command);
        await context.repository.undo(context.undoId);
        expect(await readDataset(context)).toEqual(before);
        // Repeated, so that later commands start from a changed state.
        await runCommand(context, command);
      }
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  },
);
