import * as fc from 'fast-check';

import { TABLE_NAMES } from '@/constants/tables';
import { createBackup } from '@/services/backup/createBackup';
import { readBackup } from '@/services/backup/readBackup';
import { replaceDataset } from '@/services/dataset';
import { readDataset as readAllRecords } from '@/services/readDataset';
import { repairDatabase } from '@/services/recovery';
import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';
import { getColumnName, listColumns } from '@/services/sqlite/rows';
import { listReferences } from '@/utils/validation/recordSchemas';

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
  "CAST(x'80' AS TEXT)",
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

/** Different bytes that are read as one string, by the database binding or by the backup's parser. */
const CONFUSABLE_VALUES = ['FF', 'FE', '80', 'C3', 'EFBFBD', '00', 'EDA080', 'EDB080'].map(
  (bytes) => `'x' || CAST(x'${bytes}' AS TEXT)`,
);

const COLUMNS = TABLE_NAMES.flatMap((table) =>
  listColumns(table).map((column) => ({ table, column })),
);
const UNIQUE_COLUMNS = COLUMNS.filter(({ column }) => ['id', 'name', 'title'].includes(column));

const damageArbitrary = fc.record({
  target: fc.constantFrom(...COLUMNS),
  rowId: fc.constantFrom(1, 2),
  value: fc.constantFrom(...ODD_VALUES),
  updatesReferences: fc.boolean(),
});

function createCollision(target, values) {
  return values.map((value, index) => ({
    target,
    rowId: index + 1,
    value,
    updatesReferences: true,
  }));
}

const collisionArbitrary = fc
  .tuple(
    fc.constantFrom(...UNIQUE_COLUMNS),
    fc.shuffledSubarray(CONFUSABLE_VALUES, { minLength: 2, maxLength: 2 }),
  )
  .map(([target, values]) => createCollision(target, values));

function applyDamage(database, { target: { table, column }, rowId, value, updatesReferences }) {
  const row = `${table} WHERE rowid = ${rowId}`;
  const expression = value.replaceAll('$', column);
  if (column === 'id' && updatesReferences) {
    for (const child of TABLE_NAMES) {
      const references = listReferences(child).filter(({ targetTable }) => targetTable === table);
      for (const reference of references.map(getColumnName)) {
        database.exec(`UPDATE OR IGNORE ${child} SET ${reference} = (SELECT ${expression} FROM ${row})
          WHERE ${reference} = (SELECT id FROM ${row})`);
      }
    }
  }
  database.exec(`UPDATE OR IGNORE ${table} SET ${column} = ${expression} WHERE rowid = ${rowId}`);
}

/** Writes past the CHECK constraints and foreign keys, then starts up on the same database. */
async function openDamagedContext(damages) {
  const context = await openSqliteContext(createPopulatedDataset());
  const { database } = context.connection;
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON');
  for (const damage of damages) applyDamage(database, damage);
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

async function expectSameHistory(source, target) {
  const restarted = { repository: await openSqliteRepository(target.connection) };
  expect(await readHistory(restarted)).toEqual(await readHistory(source));
  await Promise.all([source, target].map(({ connection }) => connection.closeAsync()));
}

async function expectBackupToRestore(damages) {
  const source = await openDamagedContext(damages);
  const target = await openSqliteContext();
  const { bytes } = await createBackup(source);
  await replaceDataset(target, (await readBackup(createPickedFile(bytes))).dataset);
  await expectSameHistory(source, target);
}

const damagesArbitrary = fc
  .tuple(
    fc.array(collisionArbitrary, { maxLength: 2 }),
    fc.array(damageArbitrary, { maxLength: 6 }),
  )
  .map((damages) => damages.flat(2));

it('restores the backup of any database that opens', () => {
  const property = fc.asyncProperty(damagesArbitrary, expectBackupToRestore);
  return fc.assert(property, { seed: 20270110, numRuns: 150 });
});

it('repairs any database that opens', () => {
  const property = fc.asyncProperty(damagesArbitrary, async (damages) => {
    const source = await openDamagedContext(damages);
    const target = await openSqliteContext();
    await repairDatabase({
      salvage: () => source.repository.read(readAllRecords),
      replace: (dataset) => replaceDataset(target, dataset),
    });
    await expectSameHistory(source, target);
  });
  return fc.assert(property, { seed: 20270110, numRuns: 50 });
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
