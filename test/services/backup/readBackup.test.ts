import { describeBackupError } from '@/services/backup/describeBackupError';
import { readBackup } from '@/services/backup/readBackup';

import { createBackupDocument, createPickedFile } from '../../support/backupFile';
import {
  createDataset,
  createOccurrence,
  createPopulatedDataset,
  createProblem,
  getDaysAgo,
} from '../../support/factories';

const DATASET = createDataset({
  problems: [createProblem({ title: 'Café 会議' })],
  occurrences: [createOccurrence({ note: 'a\nb' })],
});
const DOCUMENT = createBackupDocument(DATASET);
const TEXT = JSON.stringify(DOCUMENT);

function reverseKeys(_key, value) {
  const isRecord = value && typeof value === 'object' && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function readMessage(file) {
  return readBackup(file).catch((error) => describeBackupError(error.rejection));
}

it.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['indentation and CRLF', `${JSON.stringify(DOCUMENT, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
  ['another key order', JSON.stringify(DOCUMENT, reverseKeys)],
  ['escaped characters', TEXT.replace('é', '\\u00e9')],
])('reads a file with %s the same', async (_case, content) => {
  expect((await readBackup(createPickedFile(content))).dataset).toEqual(DATASET);
});

it('accepts times in the future', async () => {
  const dataset = createDataset({
    occurrences: [createOccurrence({ occurredAt: getDaysAgo(-9000) })],
  });
  expect(
    (await readBackup(createPickedFile(JSON.stringify(createBackupDocument(dataset))))).dataset,
  ).toEqual(dataset);
});

it('refuses a file over 100 MB without reading it', async () => {
  const file = { ...createPickedFile(TEXT), byteCount: 100_000_001 };
  expect(await readMessage(file)).toBe('The file is over the limit of 100 MB.');
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('reports a file that is truncated at any byte as incomplete', async () => {
  const bytes = Buffer.from(TEXT);
  for (let length = 1; length < bytes.length; length += 1) {
    expect(await readMessage(createPickedFile(bytes.subarray(0, length)))).toMatch('incomplete');
  }
});

it.each([
  ['an empty file', '', 'is empty'],
  ['plain text', 'date,minutes\n', 'isn’t an Unsnag backup'],
  ['other JSON', '{"name": "unsnag"}', 'isn’t an Unsnag backup'],
  ['JSON null', 'null', 'isn’t an Unsnag backup'],
  ['Latin-1 text', Buffer.from(TEXT, 'latin1'), 'other than UTF-8'],
  ['UTF-16 text', Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'other than UTF-8'],
  ['a newer version', JSON.stringify({ format: 'unsnag-backup', version: 3 }), 'newer version'],
  [
    'a version as text',
    JSON.stringify({ ...DOCUMENT, version: '1' }),
    'version must be 2, received "1"',
  ],
  [
    'a missing table',
    JSON.stringify({ ...DOCUMENT, presets: undefined }),
    'presets must be a list, received nothing',
  ],
  [
    'a record that is not an object',
    JSON.stringify({ ...DOCUMENT, presets: [7] }),
    'Preset 1 in the file is invalid: record must be an object',
  ],
])('names the cause for %s', async (_case, content, expectedMessage) => {
  expect(await readMessage(createPickedFile(content))).toMatch(expectedMessage);
});

it.each([
  [
    'occurrences',
    { minutes: 0 },
    'Event 2 in the file is invalid: minutes must be an integer from 1 to 1440, received 0.',
  ],
  ['occurrences', { minutes: '5' }, 'minutes must be an integer from 1 to 1440, received "5"'],
  [
    'occurrences',
    { note: undefined },
    'note must be text of 0 to 1000 characters, received nothing',
  ],
  ['occurrences', { note: 'a\u0000b' }, 'note must not contain NUL'],
  ['occurrences', { occurredAt: '2026-02-30T10:00:00.000Z' }, 'occurredAt must be a UTC time'],
  ['occurrences', { mood: 'bad' }, '"mood" is not a known field'],
  ['occurrences', { id: 'printer-1' }, 'id "printer-1" is used twice'],
  ['occurrences', { problemId: 'missing' }, 'problemId "missing" is not in the file'],
  ['occurrences', { categoryId: 'missing' }, 'categoryId "missing" is not in the file'],
  [
    'categories',
    { name: 'COMMUTE' },
    'Category 2 in the file is invalid: name "COMMUTE" is used twice',
  ],
  ['categories', { color: 'red' }, 'color must be a hex color'],
  [
    'problems',
    { title: ' ' },
    'Problem 2 in the file is invalid: title must be text of 1 to 80 characters',
  ],
  ['problems', { status: 'done' }, 'status must be "open" or "solved"'],
  ['solutions', { reopenedAt: null }, 'Solution 2 in the file is invalid: reopenedAt must be set'],
  ['presets', { problemId: 'missing' }, 'Preset 2 in the file is invalid: problemId'],
])('names the record and field for %s with %j', async (table, fields, expectedMessage) => {
  const dataset = createPopulatedDataset();
  Object.assign(dataset[table][1], fields);
  expect(
    await readMessage(createPickedFile(JSON.stringify(createBackupDocument(dataset)))),
  ).toMatch(expectedMessage);
});

it('rejects two open problems with one title key', async () => {
  const problems = [
    createProblem({ title: 'Straße' }),
    createProblem({ id: 'copy', title: 'STRASSE' }),
  ];
  const content = JSON.stringify(createBackupDocument(createDataset({ problems })));
  expect(await readMessage(createPickedFile(content))).toMatch('title "STRASSE" is used twice');
});
