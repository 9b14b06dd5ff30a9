import { describeBackupError } from '@/services/backup/describeBackupError';
import { readBackup } from '@/services/backup/readBackup';

import {
  createBackupDocument,
  createPickedBackup,
  createPickedFile,
} from '../../support/backupFile';
import {
  createCategory,
  createDataset,
  createOccurrence,
  createPopulatedDataset,
  createProblem,
  createSolvedDataset,
  getDaysAgo,
} from '../../support/factories';

const DATASET = createSolvedDataset({
  occurrences: [createOccurrence({ context: 'Café 会議' }), createOccurrence({ note: 'a\nb' })],
});
const DOCUMENT = createBackupDocument(DATASET);
const TEXT = JSON.stringify(DOCUMENT);

function isRecord(value) {
  return value && typeof value === 'object' && !Array.isArray(value);
}

function reverseKeys(_key, value) {
  return isRecord(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function readMessage(file) {
  return readBackup(file).then(() => 'accepted', describeBackupError);
}

async function readOccurrence(fields) {
  const file = createPickedBackup(createDataset({ occurrences: [createOccurrence(fields)] }));
  return (await readBackup(file)).dataset.occurrences[0];
}

describe('a file that another tool has saved again', () => {
  const stringifyWith = (replaceValue) =>
    JSON.stringify(DOCUMENT, (_, value) => replaceValue(value));

  it.each([
    ['a byte order mark', `\uFEFF${TEXT}`],
    ['indentation and CRLF', `${JSON.stringify(DOCUMENT, null, 2).replaceAll('\n', '\r\n')}\r\n`],
    ['another key order', JSON.stringify(DOCUMENT, reverseKeys)],
    ['escaped characters', TEXT.replace('é', '\\u00e9')],
    ['unknown keys', stringifyWith((value) => (isRecord(value) ? { tag: 1, ...value } : value))],
    ['empty text left out', stringifyWith((value) => (value === '' ? undefined : value))],
    ['empty text as null', stringifyWith((value) => (value === '' ? null : value))],
    ['nulls left out', stringifyWith((value) => value ?? undefined)],
  ])('has the same records with %s', async (_case, content) => {
    expect((await readBackup(createPickedFile(content))).dataset).toEqual(DATASET);
  });

  it.each([
    '2026-01-31T09:30:00Z',
    '2026-01-31T10:30:00+01:00',
    '2026-01-30T23:00:00-10:30',
    '2026-01-31T10:30:00+0100',
    '2026-01-31T10:30+01',
    '2026-01-31T09:30:00.000000+00:00',
    '2026-01-31T09:30:00,000Z',
    '2026-01-31 10:30:00+01:00',
    '2026-01-31t09:30:00z',
    '20260131T093000Z',
    '2026-W05-6T09:30Z',
    '2026-031T09:30Z',
  ])('has the same instant with the time %s', async (occurredAt) => {
    setTimeZone('Asia/Tokyo');
    expect((await readOccurrence({ occurredAt })).occurredAt).toBe('2026-01-31T09:30:00.000Z');
  });
});

it.each([
  '2026-01-31T09:30:00',
  '2026-01-31',
  '2026-02-30T09:30:00.000Z',
  '2026-02-30T09:30:00+01:00',
  '2026-02-30T09:30+01',
  '9999-12-31T23:30:00-01:00',
  1769851800000,
])('refuses the time %s', async (occurredAt) => {
  expect(await readOccurrence({ occurredAt }).catch(describeBackupError)).toMatch(
    'Its date must be a real date with a time and a time zone',
  );
});

it('accepts a time in the future', async () => {
  const occurredAt = getDaysAgo(-9000);
  expect(await readOccurrence({ occurredAt })).toMatchObject({ occurredAt });
});

describe('odd text that version 1 could save', () => {
  it.each(['\t', '\u200B', '\uFEFF', '\uFFFD'])('keeps the title %j', async (title) => {
    const dataset = createDataset({ problems: [createProblem({ title })] });
    expect((await readBackup(createPickedBackup(dataset, { version: 1 }))).dataset).toEqual(
      dataset,
    );
  });

  it('keeps the text on both sides of a NUL', async () => {
    expect((await readOccurrence({ note: 'before\0after' })).note).toBe('before\uFFFDafter');
  });

  it('joins two categories with one name', async () => {
    const dataset = createDataset({
      categories: [createCategory(), createCategory({ id: 'copy', name: 'OFFICE' })],
      occurrences: [createOccurrence({ categoryId: 'copy' })],
    });
    expect((await readBackup(createPickedBackup(dataset))).dataset).toMatchObject({
      categories: [{ id: 'office' }],
      occurrences: [{ categoryId: 'office' }],
    });
  });

  it('joins two open problems with one title', async () => {
    const dataset = createDataset({
      problems: [
        createProblem({ title: 'Straße' }),
        createProblem({ id: 'copy', title: 'STRASSE' }),
      ],
      occurrences: [createOccurrence({ problemId: 'copy' })],
    });
    expect((await readBackup(createPickedBackup(dataset))).dataset).toMatchObject({
      problems: [{ id: 'printer' }],
      occurrences: [{ problemId: 'printer' }],
    });
  });
});

it('refuses a file over 100 MB without reading it', async () => {
  const file = { ...createPickedFile(TEXT), byteCount: 100_000_001 };
  expect(await readMessage(file)).toBe('The file is over the limit of 100 MB.');
  expect(file.readText).not.toHaveBeenCalled();
});

it.each([
  ['plain text', 'Привет, мир\n'],
  ['a JSON array', '[{"problems": 1}]'],
  ['another app’s JSON', '{"version": 2, "locations": []}'],
  ['a picture', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10])],
])('refuses %s from its first bytes', async (_case, content) => {
  const file = createPickedFile(content);
  expect(await readMessage(file)).toMatch('isn’t an Unsnag backup');
  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a file that is truncated at any byte as incomplete', async () => {
  const bytes = Buffer.from(TEXT);
  for (let length = 1; length < bytes.length; length += 1) {
    expect(await readMessage(createPickedFile(bytes.subarray(0, length)))).toMatch('incomplete');
  }
});

it.each([
  ['an empty file', '', 'is empty'],
  ['another format', '{"categories": []}', 'isn’t an Unsnag backup'],
  ['Latin-1 text', Buffer.from(TEXT.replace(' 会議', ''), 'latin1'), 'isn’t in UTF-8'],
  ['UTF-16 text', Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'isn’t in UTF-8'],
])('names the cause for %s', async (_case, content, expectedMessage) => {
  expect(await readMessage(createPickedFile(content))).toMatch(expectedMessage);
});

it.each([
  [{ version: 3 }, 'saved by a newer version'],
  [{ version: 'one' }, 'its version number can’t be read'],
  [{ exportedAt: 'today' }, 'the date it was saved must have a time and a time zone'],
  [{ solutions: null }, 'its list of fixes is missing'],
  [{ presets: [7] }, 'preset 1 can’t be read.'],
])('names the cause for a document with %j', async (header, expectedMessage) => {
  expect(await readMessage(createPickedBackup(DATASET, header))).toMatch(expectedMessage);
});

it.each([
  [
    'occurrences',
    { minutes: 0 },
    'The file is damaged: event 2 can’t be read. Its minutes must be a whole number from 1 to 1,440.',
  ],
  ['occurrences', { minutes: '5' }, 'Its minutes must be a whole number'],
  ['occurrences', { note: 'x'.repeat(1001) }, 'Its note must be text of up to 1,000 characters'],
  ['occurrences', { id: 'printer-1' }, 'event 2 appears twice'],
  ['occurrences', { problemId: 'gone' }, 'event 2 belongs to a problem that isn’t in the file'],
  ['occurrences', { categoryId: 'gone' }, 'event 2 belongs to a category that isn’t in the file'],
  ['problems', { title: ' ' }, 'problem 2 can’t be read. Its title must be text of 1 to 80'],
  ['problems', { status: 'done' }, 'Its status must be “open” or “solved”'],
  ['solutions', { reopenedAt: null }, 'fix 2 belongs to an open problem'],
  ['presets', { problemId: 'gone' }, 'preset 2 belongs to a problem that isn’t in the file'],
])('names the record and the cause for %s, case %#', async (table, fields, expectedMessage) => {
  const dataset = createPopulatedDataset();
  Object.assign(dataset[table][1], fields);
  expect(await readMessage(createPickedBackup(dataset))).toMatch(expectedMessage);
});
