import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedDocument } from '../documentPicker';

/** Offers every file type, because providers label CSV files with many different MIME types. */
export async function pickExpoDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    // On iOS `File.text()` rejects bytes that it cannot decode, such as Excel's Windows-1252.
    readText: async () => new TextDecoder().decode(await file.bytes()),
  };
}
