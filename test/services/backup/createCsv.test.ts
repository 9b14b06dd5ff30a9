import { parse } from 'csv-parse/sync';

import { createCsv } from '@/services/backup/createCsv';

import { openSqliteContext } from '../../support/dataContext';
import {
  createCategory,
  createDataset,
  createOccurrence,
  createProblem,
  createSolvedDataset,
  getDaysAgo,
} from '../../support/factories';

async function exportBytes(dataset) {
  return Buffer.from((await createCsv(await openSqliteContext(dataset))).bytes);
}

async function exportRows(dataset) {
  return parse(await exportBytes(dataset), { bom: true, columns: true, record_delimiter: '\r\n' });
}

function exportOccurrences(...fieldSets) {
  return exportRows(createDataset({ occurrences: fieldSets.map(createOccurrence) }));
}

it('writes an event with its problem’s status and its own category', async () => {
  setTimeZone('Europe/Berlin');
  const fields = { categoryId: 'home', context: 'Hall', note: 'Again', minutes: 12, severity: 4 };
  const dataset = createSolvedDataset({
    categories: [createCategory(), createCategory({ id: 'home', name: 'Home' })],
    occurrences: [createOccurrence({ ...fields, occurredAt: '2026-01-31T23:30:05.000Z' })],
  });
  expect(await exportRows(dataset)).toEqual([
    {
      Date: '2026-02-01',
      Time: '00:30:05',
      'UTC offset': 'UTC+01:00',
      Problem: 'Printer jam',
      Status: 'solved',
      Category: 'Home',
      Minutes: '12',
      Severity: '4',
      Context: 'Hall',
      Note: 'Again',
    },
  ]);
});

it('tells the two passes of a repeated hour apart by their offsets', async () => {
  setTimeZone('America/St_Johns');
  expect(
    await exportOccurrences(
      { occurredAt: '2025-11-02T04:00:00.000Z' },
      { occurredAt: '2025-11-02T05:00:00.000Z' },
    ),
  ).toMatchObject([
    { Time: '01:30:00', 'UTC offset': 'UTC-02:30' },
    { Time: '01:30:00', 'UTC offset': 'UTC-03:30' },
  ]);
});

it.each(['Said "no", twice', 'a\nb\r\nc', 'Очередь 会議 مرحبا 😀', '1+1=2', 'a;b\tc'])(
  'keeps the note %j intact',
  async (note) => {
    expect(await exportOccurrences({ note })).toMatchObject([{ Note: note }]);
  },
);

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nnext line', '\t=1', ' =1', '＝1+1'])(
  'writes %j as text in every column that the user types',
  async (text) => {
    const dataset = createDataset({
      categories: [createCategory({ name: text })],
      problems: [createProblem({ title: text })],
      occurrences: [createOccurrence({ context: text, note: text })],
    });
    const expected = `'${text}`;
    expect(await exportRows(dataset)).toMatchObject([
      { Problem: expected, Category: expected, Context: expected, Note: expected },
    ]);
  },
);

it('writes every event once, oldest first, across batches', async () => {
  const indexes = Array.from({ length: 2001 }, (_, index) => index);
  const rows = await exportOccurrences(
    ...indexes.map((index) => ({ note: String(index), occurredAt: getDaysAgo(index) })),
  );
  expect(rows.map(({ Note }) => Number(Note))).toEqual(indexes.reverse());
});

it('writes a byte order mark and the headings when there is no event', async () => {
  expect((await exportBytes(createDataset())).toString()).toBe(
    '\uFEFFDate,Time,UTC offset,Problem,Status,Category,Minutes,Severity,Context,Note\r\n',
  );
});
