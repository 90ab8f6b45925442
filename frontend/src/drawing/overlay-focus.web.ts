import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Oldest first. A sheet opened from a menu gives the focus back to what opened the menu. */
let openers: HTMLElement[] = [];

function returnFocus(): void {
  openers = openers.filter(({ isConnected }) => isConnected);
  const opener = openers.at(-1);
  if (opener === undefined || opener.closest('[inert]')) return;
  openers.pop();
  if (document.activeElement === document.body) {
    opener.focus({ preventScroll: true });
  }
}

/** Moves the keyboard's focus into an overlay, and back when it closes. */
export function useOverlayFocus(overlay: RefObject<View | null>): void {
  // Read before the page behind turns inert, which takes the focus away.
  const [opener] = useState(() => document.activeElement as HTMLElement);
  useEffect(() => {
    const element = overlay.current as unknown as HTMLElement;
    openers.push(opener);
    if (!element.contains(document.activeElement)) {
      element.focus({ preventScroll: true });
    }
    return () => void requestAnimationFrame(returnFocus);
  }, [overlay, opener]);
}
