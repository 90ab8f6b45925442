import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function bytesOf({
  uri,
}: DocumentPickerAsset): Promise<ArrayBuffer> {
  // The picker's copy in the cache, not the user's own file.
  const copy = new File(uri);
  const bytes = await copy.arrayBuffer();
  copy.delete();
  return bytes;
}

export async function shareCsv(name: string, content: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}
