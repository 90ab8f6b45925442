import { AccessibilityInfo } from 'react-native';
import { createStore, type Store } from '../offline/store';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: ToastAction;
}

export const toast: Store<ToastContent | null> =
  createStore<ToastContent | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  toast.set(null);
}

function show(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  clearTimeout(timer);
  timer = setTimeout(
    hideToast,
    content.action || content.isError ? 7_000 : 3_500,
  );
  toast.set(content);
}

/** Replaces any toast that is showing. */
export function showToast(message: string, action?: ToastAction): void {
  show({ message, action });
}

export function showError(message: string): void {
  show({ message, isError: true });
}
