import * as fc from 'fast-check';

import { TABLE_NAMES } from '@/constants/tables';
import { createBackup } from '@/services/backup/createBackup';
import { readBackup } from '@/services/backup/readBackup';
import { replaceDataset } from '@/services/dataset';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';
import { listColumns } from '@/services/sqlite/rows';

import { createPickedFile } from '../../support/backupFile';
import { openSqliteContext, readDataset } from '../../support/dataContext';
import { createPopulatedDataset } from '../../support/factories';

/** SQL expressions, in which `$` is the column's current value. */
const ODD_VALUES = [
  "''",
  "' '",
  'char(9)',
  'char(10)',
  'char(160)',
  'char(8203)',
  'char(65279)',
  "' ' || $ || ' '",
  'upper($)',
  'char(0) || $',
  "$ || char(0) || 'tail'",
  "$ || char(0) || printf('%.2000c', 'x')",
  "$ || CAST(x'FF' AS TEXT)",
  "$ || CAST(x'EDA080' AS TEXT)",
  "CAST(x'C3A9' AS TEXT) || replace(printf('%.1200c', 'x'), 'x', CAST(x'80' AS TEXT))",
  "replace(printf('%.24c', 'x'), 'x', '😀')",
  "printf('%.81c', 'x')",
  'CAST($ AS BLOB)',
  'NULL',
  '0',
  '-1',
  '1.5',
  '9223372036854775807',
  '-9223372036854775808',
  "'OFFICE'",
  "'Late  train'",
  "'Paper stuck'",
  "'printer'",
  "'train'",
  "'open'",
  "'solved'",
  "'0000-01-01T00:00:00.000Z'",
  "'0300-02-29T00:00:00.000Z'",
  "'-1000-01-01T00:00:00.000Z'",
  "'9999-12-31T23:59:59.999Z'",
  "'2026-02-30T10:00:00.000Z'",
  "'2026-06-01T10:00:00+01:00'",
];

const COLUMNS = TABLE_NAMES.flatMap((table) =>
  listColumns(table).map((column) => ({ table, column })),
);

const damageArbitrary = fc.record({
  target: fc.constantFrom(...COLUMNS),
  rowId: fc.constantFrom(1, 2),
  value: fc.constantFrom(...ODD_VALUES),
});

/** Writes past the CHECK constraints and foreign keys, then starts up on the same database. */
async function openDamagedContext(damages) {
  const context = await openSqliteContext(createPopulatedDataset());
  const { database } = context.connection;
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON');
  for (const { target, rowId, value } of damages) {
    const assignment = `${target.column} = ${value.replaceAll('$', target.column)}`;
    database.exec(`UPDATE OR IGNORE ${target.table} SET ${assignment} WHERE rowid = ${rowId}`);
  }
  database.exec('PRAGMA ignore_check_constraints = OFF');
  return { ...context, repository: await openSqliteRepository(context.connection) };
}

/** The values that no repair may change. */
async function readHistory(context) {
  const { occurrences, solutions, presets } = await readDataset(context);
  return {
    minutes: occurrences.map(({ minutes }) => minutes).sort(),
    solutionCount: solutions.length,
    presetCount: presets.length,
  };
}

async function expectBackupToRestore(damages) {
  const source = await openDamagedContext(damages);
  const target = await openSqliteContext();
  const { bytes } = await createBackup(source);
  await replaceDataset(target, (await readBackup(createPickedFile(bytes))).dataset);
  const restarted = { repository: await openSqliteRepository(target.connection) };
  expect(await readHistory(restarted)).toEqual(await readHistory(source));
  await Promise.all([source, target].map(({ connection }) => connection.closeAsync()));
}

it('restores the backup of any database that opens', () => {
  const damagesArbitrary = fc.array(damageArbitrary, { minLength: 1, maxLength: 6 });
  const property = fc.asyncProperty(damagesArbitrary, expectBackupToRestore);
  return fc.assert(property, { seed: 20270110, numRuns: 150 });
});

it.each([
  ['problems', 'title', 'char(9)'],
  ['problems', 'title', 'char(8203)'],
  ['categories', 'name', "'OFFICE'"],
  ['categories', 'color', "$ || char(0) || 'tail'"],
  ['occurrences', 'note', "'a' || char(0) || printf('%.2000c', 'x')"],
  ['occurrences', 'created_at', "'-1000-01-01T00:00:00.000Z'"],
  ['presets', 'sort_order', '9223372036854775807'],
  ['aliases', 'title', "'Rail delay'"],
  ['distinctions', 'problem_id', "'train'"],
])('restores the backup of a database whose %s.%s is %s', (table, column, value) =>
  expectBackupToRestore([{ target: { table, column }, rowId: 1, value }]),
);
