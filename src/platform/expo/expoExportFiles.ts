import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile, ExportFiles } from '../exportFiles';

/** iOS refuses writes some megabytes before the free space reaches 0. */
const MIN_FREE_BYTE_COUNT = 20_000_000;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Writes through a file handle, because an appending `File.write` can crash iOS on a full disk. */
function createFile(fileName: string): ExportFile {
  // A directory per export: the receiver of an earlier one with this name may still be reading it.
  const directory = new Directory(getExportDirectory(), randomUUID());
  const file = new File(directory, 'export.partial');
  file.create({ intermediates: true });
  const handle = file.open();
  const encoder = new TextEncoder();
  let isOpen = true;

  function closeHandle(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }

  return {
    append: (text) => handle.writeBytes(encoder.encode(text)),
    commit() {
      closeHandle();
      // `move` takes a URI in which `[` and `]` stay unescaped, and Android rejects that URI.
      file.rename(fileName);
      return file.uri;
    },
    discard() {
      try {
        closeHandle();
      } finally {
        if (directory.exists) directory.delete();
      }
    },
  };
}

/**
 * The errors have no code for a full disk. Android's message names it, while its free space
 * includes blocks reserved for the system. The message of iOS is localized.
 */
function isStorageFull(error: unknown): boolean {
  return (
    /ENOSPC|No space left/.test(String(error)) || Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT
  );
}

export const expoExportFiles: ExportFiles = {
  createFile,
  isStorageFull,
  shareFile: (uri, { mimeType, uniformTypeIdentifier }) =>
    shareAsync(uri, { mimeType, UTI: uniformTypeIdentifier }),
  deleteAllFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
