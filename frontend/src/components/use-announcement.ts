import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver ignores `aria-live`, which serves Android and browsers. Queued, so that several errors are all heard. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text === undefined || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  }, [text]);
}
