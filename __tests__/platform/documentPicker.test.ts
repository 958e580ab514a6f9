import { getDocumentAsync } from 'expo-document-picker';
import { pickExpoDocument } from '../../src/platform/expo/expoDocumentPicker';

/** "Até" in Windows-1252. */
const mockBytes = new Uint8Array([0x41, 0x74, 0xe9]);

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = mockBytes.length;
    bytes = async () => mockBytes;
  },
}));

test('a cancelled picker gives no document', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickExpoDocument()).toBeNull();
});

test('a byte that is not UTF-8 becomes a replacement character', async () => {
  const asset = { name: 'table.csv', uri: 'file:///cache/table.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const document = await pickExpoDocument();
  expect(await document?.readText()).toBe('At\ufffd');
});
