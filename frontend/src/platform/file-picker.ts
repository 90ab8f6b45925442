import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { bytesOf } from './files';

export interface PickedFile {
  name: string;
  /** Not every file provider tells. */
  size?: number;
  read: () => Promise<ArrayBuffer>;
}

/** Null when the user closes the picker. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Mail and cloud apps give CSV files all sorts of types, and a filter would grey them out.
    type: '*/*',
    // On Android the copy lies outside the folders that Expo Go lets an app read. On iOS it lies inside them.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const asset = assets?.[0];
  return asset
    ? { name: asset.name, size: asset.size, read: () => bytesOf(asset) }
    : null;
}
