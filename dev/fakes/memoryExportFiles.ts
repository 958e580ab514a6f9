import type { ExportFiles, ShareType } from '../../src/platform/exportFiles';

export interface MemoryExportFiles extends ExportFiles {
  /** The chunks of every existing file, committed or not, by file name. */
  chunksByFileName: Map<string, string[]>;
  sharedFiles: { fileName: string; text: string; type: ShareType }[];
}

export function createMemoryExportFiles(): MemoryExportFiles {
  const chunksByFileName = new Map<string, string[]>();
  const sharedFiles: MemoryExportFiles['sharedFiles'] = [];
  return {
    chunksByFileName,
    sharedFiles,
    createFile(fileName) {
      const chunks: string[] = [];
      chunksByFileName.set(fileName, chunks);
      return {
        append: (text) => void chunks.push(text),
        commit: async () => fileName,
        discard: () => void chunksByFileName.delete(fileName),
      };
    },
    async shareFile(fileName, type) {
      const chunks = chunksByFileName.get(fileName);
      if (!chunks) throw new Error(`No export file is named ${fileName}`);
      sharedFiles.push({ fileName, text: chunks.join(''), type });
    },
    deleteAllFiles: () => chunksByFileName.clear(),
  };
}
