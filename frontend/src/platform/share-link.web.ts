import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../feedback/toast';

export async function shareLink(text: string, url: string): Promise<void> {
  if (navigator.share) {
    // It rejects when the user closes the share sheet.
    await navigator.share({ text, url }).catch(() => undefined);
  } else {
    await setStringAsync(url);
    showToast('Invite link copied');
  }
}
