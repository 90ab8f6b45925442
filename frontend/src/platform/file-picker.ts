import { getDocumentAsync } from 'expo-document-picker';
import { bytesOf } from './files';

export interface PickedFile {
  name: string;
  /** Not every file provider tells. */
  size?: number;
  read: () => Promise<ArrayBuffer>;
}

/** Null when the user closes the picker. */
export async function pickFile(): Promise<PickedFile | null> {
  // Mail and cloud apps give CSV files all sorts of types, and a filter would grey them out.
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  return asset
    ? { name: asset.name, size: asset.size, read: () => bytesOf(asset) }
    : null;
}
