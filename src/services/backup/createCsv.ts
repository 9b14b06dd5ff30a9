import Papa from 'papaparse';

import { readDataset } from '@/services/readDataset';
import type { ExportFile } from '@/types/backupFiles';
import type { Occurrence } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { compareText } from '@/utils/common/text';

import { createExportFile } from './exportFile';

const COLUMN_HEADINGS = [
  'Date',
  'Time',
  'UTC offset',
  'Problem',
  'Status',
  'Category',
  'Minutes',
  'Severity',
  'Context',
  'Note',
];

const BYTE_ORDER_MARK = '\uFEFF';
const BATCH_SIZE = 2000;

/** Also matches the full-width signs, and a sign after whitespace, which some spreadsheets run. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Returns the local date, time and offset. A spreadsheet would run a bare "+01:00" as a formula. */
function formatLocalTime(date: Date): string[] {
  const offset = -Math.round(date.getTimezoneOffset());
  const offsetMinutes = Math.abs(offset);
  return [
    `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`,
    `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}:${padNumber(date.getSeconds())}`,
    `UTC${offset < 0 ? '-' : '+'}${padNumber(Math.floor(offsetMinutes / 60))}:${padNumber(offsetMinutes % 60)}`,
  ];
}

function formatLines(rows: unknown[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** One row for each occurrence, oldest first. */
export async function createCsv({ repository, getNow }: DataContext): Promise<ExportFile> {
  const { categories, problems, occurrences } = await repository.read(readDataset);
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const problemsById = new Map(problems.map((problem) => [problem.id, problem]));

  function createRow(occurrence: Occurrence): unknown[] {
    const problem = problemsById.get(occurrence.problemId);
    return [
      ...formatLocalTime(new Date(occurrence.occurredAt)),
      problem?.title,
      problem?.status,
      categoriesById.get(occurrence.categoryId)?.name,
      occurrence.minutes,
      occurrence.severity,
      occurrence.context,
      occurrence.note,
    ];
  }

  occurrences.sort((left, right) => compareText(left.occurredAt, right.occurredAt));
  const encoder = new TextEncoder();
  const chunks = [encoder.encode(BYTE_ORDER_MARK + formatLines([COLUMN_HEADINGS]))];
  for (let start = 0; start < occurrences.length; start += BATCH_SIZE) {
    const rows = occurrences.slice(start, start + BATCH_SIZE).map(createRow);
    chunks.push(encoder.encode(formatLines(rows)));
  }
  return createExportFile('unsnag-events', 'csv', getNow(), chunks);
}
