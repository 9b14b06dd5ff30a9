import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEXT_LENGTHS } from '@/constants/limits';
import { createBackup } from '@/services/backup/createBackup';
import { readBackup } from '@/services/backup/readBackup';
import { replaceDataset } from '@/services/dataset';

import { createBackupDocument, createPickedFile } from '../../support/backupFile';
import { openSqliteContext, readDataset } from '../../support/dataContext';
import {
  createCategory,
  createDataset,
  createOccurrence,
  createPopulatedDataset,
  createPreset,
  createProblem,
  createSolution,
  createEmptyDataset,
} from '../../support/factories';

const CHARACTERS = [...'aZ ß\n\r\t"\'\\%_{}😀👩\u200Dשלוםمرحبا\u202E会議\u2028\u0301'];

/** Text without outer whitespace, as the forms store it, and often of the maximum length. */
function createTextArbitrary({ max }) {
  const unit = fc.constantFrom(...CHARACTERS);
  return fc
    .oneof(
      fc.string({ unit, maxLength: max - 2 }),
      fc.string({ unit, minLength: max - 2, maxLength: max - 2 }),
    )
    .map((text) => `"${text}😀`);
}

const textsArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(TEXT_LENGTHS).map(([field, bounds]) => [field, createTextArbitrary(bounds)]),
  ),
);

async function restoreBytes(context, bytes) {
  await replaceDataset(context, (await readBackup(createPickedFile(bytes))).dataset);
}

it('restores identical records after a save and a deletion of all data', async () => {
  const property = fc.asyncProperty(
    textsArbitrary,
    fc.integer({ min: 1, max: 1440 }),
    async (texts, minutes) => {
      const dataset = {
        categories: [createCategory({ name: texts.categoryName })],
        problems: [createProblem({ title: texts.problemTitle, status: 'solved' })],
        occurrences: [
          createOccurrence({ minutes, context: texts.context, note: texts.occurrenceNote }),
        ],
        solutions: [createSolution({ intervention: texts.intervention, note: texts.solutionNote })],
        presets: [createPreset({ minutes, label: texts.presetLabel, context: texts.context })],
        aliases: [],
        distinctions: [],
      };
      const context = await openSqliteContext(dataset);
      const { bytes } = await createBackup(context);
      await replaceDataset(context, createEmptyDataset());
      await restoreBytes(context, bytes);
      expect(await readDataset(context)).toEqual(dataset);
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 40 });
});

it('writes the documented format', async () => {
  const { bytes } = await createBackup(await openSqliteContext(createPopulatedDataset()));
  expect(JSON.parse(Buffer.from(bytes).toString())).toEqual(
    createBackupDocument(createPopulatedDataset()),
  );
});

it('writes every record of a table that spans several batches', async () => {
  const dataset = createDataset({
    occurrences: Array.from({ length: 2001 }, () => createOccurrence()),
  });
  const { bytes } = await createBackup(await openSqliteContext(dataset));
  expect((await readBackup(createPickedFile(bytes))).dataset).toEqual(dataset);
});

it('names the file after the local date', async () => {
  setTimeZone('Pacific/Kiritimati');
  expect((await createBackup(await openSqliteContext())).fileName).toBe(
    'unsnag-backup-2026-06-16.json',
  );
});

it('restores the version 1 fixture whole', async () => {
  const bytes = readFileSync(join(__dirname, '../../fixtures/backupV1.json'));
  const context = await openSqliteContext();
  await restoreBytes(context, bytes);
  const { exportedAt, ...expected } = JSON.parse(bytes.toString());
  expect(createBackupDocument(await readDataset(context), { exportedAt })).toEqual({
    exportedAt,
    ...expected,
    version: 2,
    aliases: [],
    distinctions: [],
  });
});

it('reports rising progress that ends at 1', async () => {
  const onProgress = jest.fn();
  const occurrences = Array.from({ length: 12_500 }, () => createOccurrence());
  await replaceDataset(await openSqliteContext(), createDataset({ occurrences }), onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});
