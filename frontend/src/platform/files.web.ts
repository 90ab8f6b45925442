import { required } from '@flatmate/core';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { showToast } from '../feedback/toast';

const DOWNLOAD_START_MS = 60_000;

export function bytesOf({
  file,
  uri,
}: DocumentPickerAsset): Promise<ArrayBuffer> {
  URL.revokeObjectURL(uri);
  return required(file).arrayBuffer();
}

export async function shareCsv(name: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  showToast(`Downloaded ${name}`);
}
