import { t } from '@flatmate/core';
import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../feedback/toast';

export async function shareText(text: string): Promise<void> {
  if (navigator.share) {
    // It rejects when the user closes the share sheet.
    await navigator.share({ text }).catch(() => undefined);
  } else {
    await setStringAsync(text);
    showToast(t('Copied. Paste it into a message'));
  }
}
