import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { join, parse } from 'node:path';
import type { ExportFile, ExportFiles } from '../../src/platform/exportFiles';

interface DirectoryExportFiles extends ExportFiles {
  sharedPaths: string[];
}

/** `fileName`, or the first of `name (2).gpx`, `name (3).gpx` and so on that does not exist. */
function findUnusedPath(outputDirectory: string, fileName: string): string {
  const { name, ext } = parse(fileName);
  let path = join(outputDirectory, fileName);
  for (let copyNumber = 2; existsSync(path); copyNumber++) {
    path = join(outputDirectory, `${name} (${copyNumber})${ext}`);
  }
  return path;
}

function createFile(outputDirectory: string, fileName: string): ExportFile {
  mkdirSync(outputDirectory, { recursive: true });
  let path = join(outputDirectory, `export-${process.pid}.partial`);
  const descriptor = openSync(path, 'w');
  let isOpen = true;

  function closeFile(): void {
    if (isOpen) closeSync(descriptor);
    isOpen = false;
  }

  return {
    append: (text) => appendFileSync(descriptor, text),
    commit() {
      closeFile();
      const finalPath = findUnusedPath(outputDirectory, fileName);
      renameSync(path, finalPath);
      path = finalPath;
      return path;
    },
    discard() {
      closeFile();
      rmSync(path, { force: true });
    },
  };
}

/** Writes exports to `outputDirectory`, and never replaces or deletes a file that was there. */
export function createDirectoryExportFiles(outputDirectory: string): DirectoryExportFiles {
  const sharedPaths: string[] = [];
  return {
    sharedPaths,
    createFile: (fileName) => createFile(outputDirectory, fileName),
    isStorageFull: (error) => String(error).includes('ENOSPC'),
    shareFile: async (path) => void sharedPaths.push(path),
    deleteAllFiles: () => undefined,
  };
}
