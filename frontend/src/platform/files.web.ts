import { required, t } from '@flatmate/core';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { confirm } from '../feedback/confirm';
import { showError, showToast } from '../feedback/toast';

const DOWNLOAD_START_MS = 60_000;

export function bytesOf({
  file,
  uri,
}: DocumentPickerAsset): Promise<ArrayBuffer> {
  URL.revokeObjectURL(uri);
  return required(file).arrayBuffer();
}

/** The share sheet opens only just after a tap, and fetching the file may have taken longer. */
async function shareFromTap(file: File): Promise<void> {
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const { name } = error as Error;
    if (name === 'NotAllowedError') {
      const isWanted = await confirm({
        title: t('Your file is ready'),
        message: file.name,
        confirmLabel: t('Save or share'),
      });
      if (isWanted) await shareFromTap(file);
    } else if (name !== 'AbortError') {
      showError(
        t('The file cannot be saved from here. Open Flatmate in Safari.'),
      );
    }
  }
}

export async function shareCsv(name: string, content: string): Promise<void> {
  const file = new File([content], name, { type: 'text/csv' });
  // An app on an iPhone's home screen has no downloads.
  if ('standalone' in navigator && navigator.standalone) {
    return shareFromTap(file);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  showToast(t('Downloaded {name}', { name }));
}
