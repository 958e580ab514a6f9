import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile, ExportFiles } from '../exportFiles';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Writes through a file handle, because an appending `File.write` can crash iOS on a full disk. */
function createFile(fileName: string): ExportFile {
  const file = new File(getExportDirectory(), 'export.partial');
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  const encoder = new TextEncoder();
  return {
    append: (text) => handle.writeBytes(encoder.encode(text)),
    async commit() {
      handle.close();
      await file.move(new File(getExportDirectory(), fileName), { overwrite: true });
      return file.uri;
    },
    discard() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

export const expoExportFiles: ExportFiles = {
  createFile,
  shareFile: (uri, { mimeType, uniformTypeIdentifier }) =>
    shareAsync(uri, { mimeType, UTI: uniformTypeIdentifier }),
  deleteAllFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
