import Database from 'better-sqlite3';

import { createBackup } from '@/services/backup/createBackup';
import { readBackup } from '@/services/backup/readBackup';
import { replaceDataset } from '@/services/dataset';
import { loadAnalytics } from '@/services/queries/analytics';
import { loadHome } from '@/services/queries/home';
import { loadProblemSummaries } from '@/services/queries/problemList';
import { sumTotals } from '@/utils/common/totals';

import { createPickedFile } from '../../support/backupFile';
import {
  openDatabaseFile,
  openSqliteContext,
  readDataset,
  runQuery,
} from '../../support/dataContext';
import { createDataset, createPopulatedDataset, createProblem } from '../../support/factories';
import { createDatabasePath } from '../../support/temporaryFiles';

const DAMAGED_IDS = {
  categories: 'office',
  problems: 'printer',
  occurrences: 'printer-1',
  solutions: 'cable',
  presets: 'jam',
};
/** A category takes its problem with it, and a problem its occurrence, solution and preset. */
const EXPECTED_COUNTS = { categories: 7, problems: 6, occurrences: 1, solutions: 1, presets: 1 };

const DAMAGES = [
  ['categories', "name = x'00ff'"],
  ['categories', "name = ''"],
  ['problems', "title = x'41'"],
  ['problems', "title = printf('%.81c', 'x')"],
  ['problems', "status = 'archived'"],
  ['problems', "category_id = 'missing'"],
  ['occurrences', "minutes = 'ten'"],
  ['occurrences', 'minutes = 1.5'],
  ['occurrences', 'minutes = 0'],
  ['occurrences', 'minutes = 1441'],
  ['occurrences', 'severity = 6'],
  ['occurrences', "note = x'00'"],
  ['occurrences', "occurred_at = '2026-02-30T10:00:00.000Z'"],
  ['occurrences', "occurred_at = '2026-06-01T24:00:00.000Z'"],
  ['occurrences', "occurred_at = '2026-06-01T10:00:00Z'"],
  ['occurrences', "occurred_at = '-001-06-01T10:00:00.000Z'"],
  ['occurrences', "created_at = 'now'"],
  ['occurrences', "problem_id = 'missing'"],
  ['occurrences', "category_id = 'missing'"],
  ['solutions', "intervention = x'41'"],
  ['solutions', "note = printf('%.501c', 'x')"],
  ['solutions', "solved_at = ''"],
  ['solutions', "reopened_at = 'never'"],
  ['solutions', "problem_id = 'missing'"],
  ['solutions', "problem_id = 'train'"],
  ['presets', "sort_order = 'first'"],
  ['presets', 'minutes = -5'],
  ['presets', "label = '   '"],
  ['presets', "problem_id = 'missing'"],
];

async function openDamagedDatabase(table, assignment) {
  const path = createDatabasePath();
  await (await openSqliteContext(createPopulatedDataset(), path)).connection.closeAsync();
  const database = new Database(path);
  database.exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON;
    UPDATE ${table} SET ${assignment} WHERE id = '${DAMAGED_IDS[table]}'`);
  const damagedRow = database
    .prepare(`SELECT * FROM ${table} WHERE id = ?`)
    .get(DAMAGED_IDS[table]);
  database.close();
  return Object.assign(await openDatabaseFile(path), { damagedRow, path });
}

function countQuarantinedRows(context) {
  return context.repository.read((reader) => reader.countQuarantinedRows());
}

describe.each(DAMAGES)('a row of %s with %s', (table, assignment) => {
  let context;
  beforeAll(async () => {
    context = await openDamagedDatabase(table, assignment);
  });
  afterAll(() => context.connection.closeAsync());

  it('is counted, with the rows that it orphans', async () => {
    expect(await countQuarantinedRows(context)).toBe(EXPECTED_COUNTS[table]);
  });

  it('still exists unchanged', () => {
    expect(context.connection.database.prepare(`SELECT * FROM quarantined_${table}`).all()).toEqual(
      [context.damagedRow],
    );
  });

  it('is left out of a backup that can be restored', async () => {
    const { dataset } = await readBackup(createPickedFile((await createBackup(context)).bytes));
    expect(dataset[table].map(({ id }) => id)).not.toContain(DAMAGED_IDS[table]);
  });
});

it('leaves an invalid occurrence out of lists and totals alike', async () => {
  const context = await openDamagedDatabase('occurrences', 'severity = 9');
  const expected = { count: 1, minutes: 20 };
  expect((await runQuery(context, loadHome)).latestOccurrences).toMatchObject([{ id: 'train-1' }]);
  expect(sumTotals(await runQuery(context, loadProblemSummaries))).toEqual(expected);
  expect((await runQuery(context, loadAnalytics, 'all', 1)).totals).toEqual(expected);
});

it('keeps the same count after another start', async () => {
  const context = await openDamagedDatabase('problems', "status = ''");
  await context.connection.closeAsync();
  expect(await countQuarantinedRows(await openDatabaseFile(context.path))).toBe(
    EXPECTED_COUNTS.problems,
  );
});

it.each(["color = 'red'", "color = x'23414141414141'"])(
  'shows a category with %s in grey, with its history',
  async (assignment) => {
    const { categories, occurrences } = await readDataset(
      await openDamagedDatabase('categories', assignment),
    );
    expect(categories[1].color).toBe('#7C8790');
    expect(occurrences).toHaveLength(2);
  },
);

it('keeps quarantined rows through a restore', async () => {
  const context = await openDamagedDatabase('presets', 'minutes = 0');
  await replaceDataset(context, createDataset());
  expect(await countQuarantinedRows(context)).toBe(1);
});

it('no longer counts the rows that a restore has brought back', async () => {
  const context = await openDamagedDatabase('categories', "name = ''");
  await replaceDataset(context, { ...createPopulatedDataset(), presets: [] });
  expect(await countQuarantinedRows(context)).toBe(1);
});

describe.each([
  ['categories', "created_at = 'now'", { createdAt: '1970-01-01T00:00:00.000Z' }],
  ['problems', 'updated_at = 1718000000', { updatedAt: createProblem().createdAt }],
  ['problems', "created_at = x'00'", { createdAt: createProblem().updatedAt }],
  ['problems', "created_at = '', updated_at = ''", { createdAt: '1970-01-01T00:00:00.000Z' }],
])('a row of %s with %s', (table, assignment, expectedFields) => {
  it('gets a fallback', async () => {
    const dataset = await readDataset(await openDamagedDatabase(table, assignment));
    expect(dataset[table].find(({ id }) => id === DAMAGED_IDS[table])).toMatchObject(
      expectedFields,
    );
  });

  it('hides no history', async () => {
    const context = await openDamagedDatabase(table, assignment);
    expect((await readDataset(context)).occurrences).toEqual(createPopulatedDataset().occurrences);
    expect(await countQuarantinedRows(context)).toBe(0);
  });
});

it.each([
  ['problems', 'title = char(9)'],
  ['problems', 'title = char(8203)'],
  ['categories', "name = ' Office '"],
  ['occurrences', "note = 'a' || char(0) || 'b'"],
  ['occurrences', "occurred_at = '2999-01-01T00:00:00.000Z'"],
  ['solutions', "solved_at = '2999-01-01T00:00:00.000Z'"],
])('loads a row of %s with %s, which no form accepts', async (table, assignment) => {
  expect(await countQuarantinedRows(await openDamagedDatabase(table, assignment))).toBe(0);
});
