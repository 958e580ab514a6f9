/** A file that is being written under a temporary name. */
export interface ExportFile {
  append(text: string): void;
  /** Gives the file its final name and returns its URI. */
  commit(): Promise<string>;
  /** Deletes the file, committed or not. */
  discard(): void;
}

export interface ShareType {
  mimeType: string;
  uniformTypeIdentifier: string;
}

export interface ExportFiles {
  createFile(fileName: string): ExportFile;
  shareFile(uri: string, type: ShareType): Promise<void>;
  deleteAllFiles(): void;
}
