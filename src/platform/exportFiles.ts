/** A file that is being written under a temporary name. */
export interface ExportFile {
  append(text: string): void;
  /** Gives the file its final name and returns its URI. */
  commit(): string;
  /** Deletes the file, committed or not. */
  discard(): void;
}

export interface ShareType {
  mimeType: string;
  uniformTypeIdentifier: string;
}

export interface ExportFiles {
  createFile(fileName: string): ExportFile;
  /** Whether a write threw `error` for lack of space. Call it before discarding the file. */
  isStorageFull(error: unknown): boolean;
  /** Resolves alike when the user shares and when they cancel. */
  shareFile(uri: string, type: ShareType): Promise<void>;
  deleteAllFiles(): void;
}
