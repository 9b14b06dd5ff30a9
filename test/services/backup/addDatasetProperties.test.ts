import * as fc from 'fast-check';

import { TABLE_NAMES } from '@/constants/tables';
import { previewRestore } from '@/services/backup/previewRestore';
import { addDataset } from '@/services/dataset';
import { countRecords } from '@/services/readDataset';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';

import { openFakeContext, openSqliteContext, readDataset } from '../../support/dataContext';
import { createPopulatedDataset } from '../../support/factories';
import { assertConstraints } from '../../support/fakeRepository/constraints';
import { commandsArbitrary, runCommand } from '../../support/useCaseCommands';

/** Logs, merges, renames, solves and deletes on one phone, whose new IDs start with `idPrefix`. */
async function evolveDataset(idPrefix, commands) {
  const context = await openFakeContext(createPopulatedDataset());
  const { createId } = context;
  context.createId = () => `${idPrefix}-${createId()}`;
  for (const command of commands) await runCommand(context, command);
  return readDataset(context);
}

/** Calls `check` with pairs of histories that started from the same records. */
function checkDivergedPhones(check) {
  const property = fc.asyncProperty(
    commandsArbitrary,
    commandsArbitrary,
    async (phoneCommands, backupCommands) => {
      const stored = await evolveDataset('phone', phoneCommands);
      const backup = await evolveDataset('backup', backupCommands);
      const context = await openSqliteContext(stored);
      await check({ context, stored, backup });
      await context.connection.closeAsync();
    },
  );
  return fc.assert(property, { seed: 20270110, numRuns: 40 });
}

function collectIds(records) {
  return new Set(records.map(({ id }) => id));
}

it.each(['occurrences', 'solutions', 'presets'])('loses none of either side’s %s', (table) =>
  checkDivergedPhones(async ({ context, stored, backup }) => {
    await addDataset(context, backup);
    expect(collectIds((await readDataset(context))[table])).toEqual(
      collectIds([...stored[table], ...backup[table]]),
    );
  }),
);

it('changes no record of the phone', () =>
  checkDivergedPhones(async ({ context, stored, backup }) => {
    await addDataset(context, backup);
    const result = await readDataset(context);
    for (const table of TABLE_NAMES) {
      expect(result[table]).toEqual(expect.arrayContaining(stored[table]));
    }
  }));

it('changes nothing when the same backup is added again', () =>
  checkDivergedPhones(async ({ context, backup }) => {
    await addDataset(context, backup);
    const firstResult = await readDataset(context);
    await addDataset(context, backup);
    expect(await readDataset(context)).toEqual(firstResult);
  }));

it('leaves data that the next start-up and the next backup accept', () =>
  checkDivergedPhones(async ({ context, backup }) => {
    await addDataset(context, backup);
    const result = await readDataset(context);
    const repository = await openSqliteRepository(context.connection);
    expect(await readDataset({ repository })).toEqual(result);
    expect(() => assertConstraints(result)).not.toThrow();
  }));

it('ends with the counts that the preview showed', () =>
  checkDivergedPhones(async ({ context, backup }) => {
    const { storedCounts, addedCounts } = await previewRestore(context, backup);
    fc.pre(addedCounts !== null);
    await addDataset(context, backup);
    const counts = countRecords(await readDataset(context));
    for (const table of TABLE_NAMES) {
      expect(counts[table]).toBe(storedCounts[table] + addedCounts[table]);
    }
  }));
