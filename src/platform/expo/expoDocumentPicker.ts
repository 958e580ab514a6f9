import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedDocument } from '../documentPicker';

export async function pickExpoDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
}
