import { shareAsync } from 'expo-sharing';
import { expoExportFiles } from '../../src/platform/expo/expoExportFiles';

const mockDisk = { bytesByUri: new Map<string, number[]>(), freeByteCount: 0, openHandleCount: 0 };

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Follows the native modules: `delete` throws for a missing path, and `rename` for an existing one.
jest.mock('expo-file-system', () => {
  class Directory {
    uri: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }
    listUris() {
      return [...mockDisk.bytesByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error('path does not exist');
      this.listUris().forEach((uri) => mockDisk.bytesByUri.delete(uri));
    }
  }
  class File extends Directory {
    create() {
      mockDisk.bytesByUri.set(this.uri, []);
    }
    open() {
      mockDisk.openHandleCount++;
      return {
        writeBytes: (bytes: Uint8Array) => mockDisk.bytesByUri.get(this.uri)!.push(...bytes),
        close: () => mockDisk.openHandleCount--,
      };
    }
    rename(name: string) {
      const uri = this.uri.replace(/[^/]+$/, encodeURIComponent(name));
      if (mockDisk.bytesByUri.has(uri)) throw new Error('destination already exists');
      mockDisk.bytesByUri.set(uri, mockDisk.bytesByUri.get(this.uri)!);
      mockDisk.bytesByUri.delete(this.uri);
      this.uri = uri;
    }
  }
  const Paths = {
    cache: { uri: 'file:///cache' },
    get availableDiskSpace() {
      return mockDisk.freeByteCount;
    },
  };
  return { Directory, File, Paths };
});

beforeEach(() =>
  Object.assign(mockDisk, { bytesByUri: new Map(), freeByteCount: 1e9, openHandleCount: 0 }),
);

function writeFile(fileName: string, ...chunks: string[]) {
  const file = expoExportFiles.createFile(fileName);
  chunks.forEach(file.append);
  return file;
}

const readFile = (uri: string) => Buffer.from(mockDisk.bytesByUri.get(uri)!).toString();

test('a committed file holds its chunks as UTF-8', () => {
  expect(readFile(writeFile('a.gpx', 'Alvão ', '🏁').commit())).toBe('Alvão 🏁');
});

test('a file has its final name only after the commit', () => {
  const file = writeFile('Stage [1].gpx', 'text');
  expect([...mockDisk.bytesByUri.keys()]).toEqual([expect.stringMatching(/\.partial$/)]);
  expect(file.commit()).toMatch(/\/Stage%20%5B1%5D\.gpx$/);
});

test('a second export of the same name keeps the first', () => {
  const firstUri = writeFile('a.gpx', 'first').commit();
  writeFile('a.gpx', 'second').commit();
  expect(readFile(firstUri)).toBe('first');
});

test.each([false, true])(
  'discard closes the file once and deletes it (committed: %s)',
  (isCommitted) => {
    const file = writeFile('a.gpx', 'text');
    if (isCommitted) file.commit();
    file.discard();
    expect(mockDisk).toMatchObject({ bytesByUri: new Map(), openHandleCount: 0 });
  },
);

test('deleteAllFiles deletes every export', () => {
  writeFile('a.gpx').commit();
  writeFile('b.kml');
  expoExportFiles.deleteAllFiles();
  expect(mockDisk.bytesByUri.size).toBe(0);
});

test('deleteAllFiles accepts a missing directory', () => {
  expect(expoExportFiles.deleteAllFiles).not.toThrow();
});

test.each([
  ['Unable to write to a file handle: No space left on device', 1e8, true],
  ['Die Datei konnte nicht gesichert werden', 4096, true],
  ['Permission denied', 1e9, false],
])('the error %j with %d free bytes means a full disk: %s', (message, freeByteCount, expected) => {
  mockDisk.freeByteCount = freeByteCount;
  expect(expoExportFiles.isStorageFull(new Error(message))).toBe(expected);
});

test('the share sheet gets the type for both platforms', async () => {
  await expoExportFiles.shareFile('file:///a.gpx', {
    mimeType: 'mime',
    uniformTypeIdentifier: 'uti',
  });
  expect(shareAsync).toHaveBeenCalledWith('file:///a.gpx', { mimeType: 'mime', UTI: 'uti' });
});
