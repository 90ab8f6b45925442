import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** On Android this is the user's own file, so it is never deleted. */
export function bytesOf({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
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
