import { getDocumentAsync } from 'expo-document-picker';
import { useEffect } from 'react';
import type { PickedDocument } from '../../src/platform/documentPicker';
import type { ExportFiles } from '../../src/platform/exportFiles';
import type { KeyPress, Platform } from '../../src/platform/platform';
import { createMemoryExportFiles } from '../fakes/memoryExportFiles';

function createDownloadFiles(): ExportFiles {
  const files = createMemoryExportFiles();
  return {
    ...files,
    async shareFile(fileName, { mimeType }) {
      const link = document.createElement('a');
      link.download = fileName;
      link.href = URL.createObjectURL(
        new Blob(files.chunksByFileName.get(fileName), { type: mimeType }),
      );
      link.click();
    },
  };
}

async function pickDocument(): Promise<PickedDocument | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
}

function useKeyPresses(listener: (press: KeyPress) => void): void {
  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      // Enter would also activate the button that was clicked last.
      if (event.code === 'Enter') {
        event.preventDefault();
        event.stopPropagation();
      }
      listener({ key: event.code, isRepeat: event.repeat });
    };
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [listener]);
}

/** Stand-ins for what a browser lacks. */
export function createBrowserAdapters(): Partial<Platform> {
  return {
    exportFiles: createDownloadFiles(),
    pickDocument,
    useKeyPresses,
    setKeepAwake: () => Promise.resolve(),
  };
}
