import { useSyncExternalStore } from 'react';

export type InstallWay = 'prompt' | 'shareMenu';

interface InstallPrompt extends Event {
  prompt: () => Promise<unknown>;
}

const EVENTS = ['beforeinstallprompt', 'appinstalled'];

// Chromium offers it early and only once.
let offered: InstallPrompt | null = null;
window.addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  offered = event as InstallPrompt;
});
window.addEventListener('appinstalled', () => (offered = null));

function subscribe(listener: () => void): () => void {
  EVENTS.forEach((name) => window.addEventListener(name, listener));
  return () =>
    EVENTS.forEach((name) => window.removeEventListener(name, listener));
}

// An iPad calls itself a Mac.
const isApplePhone =
  /iPhone|iPad/.test(navigator.userAgent) ||
  (navigator.userAgent.includes('Macintosh') && navigator.maxTouchPoints > 1);
const isInstalled = matchMedia('(display-mode: standalone)').matches;

function currentWay(): InstallWay | null {
  if (isInstalled) return null;
  if (isApplePhone) return 'shareMenu';
  return offered && 'prompt';
}

export function useInstallWay(): InstallWay | null {
  return useSyncExternalStore(subscribe, currentWay);
}

export async function promptToInstall(): Promise<void> {
  await offered?.prompt();
}
