import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

// A database and its log are only ever moved as a directory, which is one atomic rename.

const DATABASE_NAME = 'unsnag.db';

/** Each directory is named after expo-sqlite's default one, `SQLite` in the document directory. */
const DIRECTORY_SUFFIXES = {
  current: '',
  /** A new database while it is being filled. */
  replacement: '-replacement',
  /** One subdirectory for each database that was set aside. */
  damaged: '-damaged',
  /** The former current directory, between its rename and its removal. */
  deleted: '-deleted',
};

type DirectoryRole = keyof typeof DIRECTORY_SUFFIXES;

function getDirectory(role: DirectoryRole): Directory {
  return new Directory(Paths.document, `SQLite${DIRECTORY_SUFFIXES[role]}`);
}

export function openDatabaseFile(role: 'current' | 'replacement'): Promise<SQLiteDatabase> {
  return openDatabaseAsync(DATABASE_NAME, {}, defaultDatabaseDirectory + DIRECTORY_SUFFIXES[role]);
}

export function deleteDirectory(role: Exclude<DirectoryRole, 'current'>): void {
  const directory = getDirectory(role);
  if (directory.exists) directory.delete();
}

export function setCurrentDirectoryAside(): void {
  const damagedDirectory = getDirectory('damaged');
  damagedDirectory.create({ idempotent: true });
  getDirectory('current').moveSync(new Directory(damagedDirectory, randomUUID()));
}

export function markCurrentDirectoryDeleted(): void {
  deleteDirectory('deleted');
  getDirectory('current').moveSync(getDirectory('deleted'));
}

/** The current directory is set aside only for a complete replacement, which then takes its name. */
export function promoteReplacementDirectory(): void {
  const currentDirectory = getDirectory('current');
  const replacementDirectory = getDirectory('replacement');
  if (!currentDirectory.exists && replacementDirectory.exists) {
    replacementDirectory.moveSync(currentDirectory);
  }
}
