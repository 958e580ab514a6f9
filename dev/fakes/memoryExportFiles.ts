import type { ExportFiles, ShareType } from '../../src/platform/exportFiles';

const STORAGE_FULL_ERROR = new Error('ENOSPC: no space left on device');

export interface MemoryExportFiles extends ExportFiles {
  /** The chunks of every existing file, committed or not, by file name. */
  chunksByFileName: Map<string, string[]>;
  sharedFiles: { fileName: string; text: string; type: ShareType }[];
  /** Makes `append` fail, as on a full disk, once a file has `chunkCount` chunks. */
  limitChunkCount(chunkCount: number): void;
}

export function createMemoryExportFiles(): MemoryExportFiles {
  const chunksByFileName = new Map<string, string[]>();
  const sharedFiles: MemoryExportFiles['sharedFiles'] = [];
  let maxChunkCount = Infinity;
  return {
    chunksByFileName,
    sharedFiles,
    limitChunkCount(chunkCount) {
      maxChunkCount = chunkCount;
    },
    createFile(fileName) {
      const chunks: string[] = [];
      chunksByFileName.set(fileName, chunks);
      return {
        append(text) {
          if (chunks.length >= maxChunkCount) throw STORAGE_FULL_ERROR;
          chunks.push(text);
        },
        commit: () => fileName,
        discard: () => void chunksByFileName.delete(fileName),
      };
    },
    isStorageFull: (error) => error === STORAGE_FULL_ERROR,
    async shareFile(fileName, type) {
      const chunks = chunksByFileName.get(fileName);
      if (!chunks) throw new Error(`No export file is named ${fileName}`);
      sharedFiles.push({ fileName, text: chunks.join(''), type });
    },
    deleteAllFiles: () => chunksByFileName.clear(),
  };
}
