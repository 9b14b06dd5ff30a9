import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Returns a path in a new directory, which is removed after the test file. */
export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'unsnag-'));
  directories.push(directory);
  return join(directory, 'unsnag.db');
}
