export interface PickedFile {
  /** 0 when an Android document provider does not report the size. */
  byteCount: number;
  /** Returns the first `byteCount` bytes, or all bytes of a shorter file. */
  readHead(byteCount: number): Promise<Uint8Array>;
  /** Decodes the file as UTF-8. Invalid bytes may become U+FFFD, and a byte order mark may remain. */
  readText(): Promise<string>;
  /** Deletes the app's temporary copy, on platforms whose picker makes one. */
  release(): void;
}

export interface ExportFile {
  fileName: string;
  format: 'json' | 'csv';
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedDirectory {
  /** Never overwrites a file: the system adds a number to a name that is taken. */
  writeFile(file: ExportFile): void;
}

/** Each picker resolves to null when the user cancels, and rejects when it fails. */
export interface BackupFiles {
  pickFile(): Promise<PickedFile | null>;
  /** Absent on iOS, whose share sheet has "Save to Files". */
  pickDirectory?: () => Promise<PickedDirectory | null>;
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes every file that `shareFile` has written. */
  deleteCachedFiles(): void;
}
