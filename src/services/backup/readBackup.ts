import { z } from 'zod';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import type { PickedFile } from '@/types/backupFiles';
import type { Dataset } from '@/types/model';
import {
  parseRecord,
  RECORD_SCHEMAS,
  timestampSchema,
  ValidationError,
} from '@/utils/validation/recordSchemas';

import { BACKUP_FORMAT, BACKUP_VERSION, BackupError, type Backup } from './backupFormat';
import { validateRelations } from './validateRelations';

const VALIDATION_BATCH_SIZE = 2000;

const identitySchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});
const recordListSchema = z.custom<unknown[]>(Array.isArray, 'must be a list');
const documentSchema = z.object({
  version: z.literal(BACKUP_VERSION, `must be ${BACKUP_VERSION}`),
  exportedAt: timestampSchema,
  categories: recordListSchema,
  problems: recordListSchema,
  occurrences: recordListSchema,
  solutions: recordListSchema,
  presets: recordListSchema,
  aliases: recordListSchema,
  distinctions: recordListSchema,
});

function decodeText(bytes: Uint8Array): string {
  try {
    // `stream` tolerates a final character that was cut off, so that file is reported as incomplete.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError({ kind: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupError({ kind: 'empty' });
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({
      kind: text.trimStart().startsWith('{') ? 'malformedJson' : 'notBackup',
    });
  }
}

function upgradeDocument(document: Record<string, unknown>): Record<string, unknown> {
  if (document.version !== 1) return document;
  return { ...document, version: 2, aliases: [], distinctions: [] };
}

function parseDocument(json: unknown): z.infer<typeof documentSchema> {
  const identity = identitySchema.safeParse(json);
  if (!identity.success) throw new BackupError({ kind: 'notBackup' });
  const { version } = identity.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new BackupError({ kind: 'newerVersion' });
  }
  try {
    return parseRecord(documentSchema, upgradeDocument(identity.data));
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new BackupError({ kind: 'invalidHeader', reason: error.message });
  }
}

async function parseTable<Output>(
  table: keyof Dataset,
  records: unknown[],
  schema: z.ZodType<Output>,
  onProgress?: (fraction: number) => void,
): Promise<Output[]> {
  const parsedRecords: Output[] = [];
  for (const [index, record] of records.entries()) {
    try {
      parsedRecords.push(parseRecord(schema, record));
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      throw new BackupError({ kind: 'invalidRecord', table, index, reason: error.message });
    }
    if (parsedRecords.length % VALIDATION_BATCH_SIZE !== 0) continue;
    onProgress?.(parsedRecords.length / records.length);
    // Yields to the event loop, so that the progress bar can be drawn.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return parsedRecords;
}

/** Validates a whole backup file without touching the database. Rejects with a `BackupError`. */
export async function readBackup(
  file: Pick<PickedFile, 'byteCount' | 'readBytes'>,
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError({ kind: 'tooLarge' });
  const document = parseDocument(parseJson(decodeText(await file.readBytes())));
  const dataset: Dataset = {
    categories: await parseTable('categories', document.categories, RECORD_SCHEMAS.categories),
    problems: await parseTable('problems', document.problems, RECORD_SCHEMAS.problems),
    occurrences: await parseTable(
      'occurrences',
      document.occurrences,
      RECORD_SCHEMAS.occurrences,
      onProgress,
    ),
    solutions: await parseTable('solutions', document.solutions, RECORD_SCHEMAS.solutions),
    presets: await parseTable('presets', document.presets, RECORD_SCHEMAS.presets),
    aliases: await parseTable('aliases', document.aliases, RECORD_SCHEMAS.aliases),
    distinctions: await parseTable(
      'distinctions',
      document.distinctions,
      RECORD_SCHEMAS.distinctions,
    ),
  };
  validateRelations(dataset);
  return { exportedAt: document.exportedAt, dataset };
}
