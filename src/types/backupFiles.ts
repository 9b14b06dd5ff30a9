export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, on platforms whose picker makes one. */
  release(): void;
}

export interface BackupFiles {
  shareFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteCachedFiles(): void;
}
