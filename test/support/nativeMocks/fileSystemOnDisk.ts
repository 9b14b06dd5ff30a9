import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

// The directories of expo-file-system on the real disk, where SQLite can reach them. It follows
// FileSystemPath.swift and CopyMoveStrategy.kt.

const rootPath = mkdtempSync(join(tmpdir(), 'unsnag-phone-'));

afterAll(() => rmSync(rootPath, { recursive: true }));

/** `onOperation` is called before each change to the disk. Throwing from it fails that change. */
export const disk = {
  rootPath,
  documentPath: join(rootPath, 'documents'),
  cachePath: join(rootPath, 'cache'),
  onOperation: undefined,
};

export function resetDisk() {
  disk.onOperation = undefined;
  for (const path of [disk.documentPath, disk.cachePath]) {
    rmSync(path, { recursive: true, force: true });
    mkdirSync(path);
  }
}

export class Directory {
  constructor(...segments) {
    this.path = join(...segments.map((segment) => segment.path ?? segment));
  }

  get exists() {
    return existsSync(this.path);
  }

  create({ idempotent } = {}) {
    disk.onOperation?.();
    if (!(idempotent && this.exists)) mkdirSync(this.path);
  }

  delete() {
    disk.onOperation?.();
    rmSync(this.path, { recursive: true });
  }

  /** Like `mv`, it moves into a destination that exists. */
  moveSync(destination) {
    disk.onOperation?.();
    const path = destination.exists
      ? join(destination.path, basename(this.path))
      : destination.path;
    if (existsSync(path)) throw new Error('Destination already exists');
    renameSync(this.path, path);
    this.path = path;
  }
}

export const Paths = {
  document: new Directory(disk.documentPath),
  cache: new Directory(disk.cachePath),
};
