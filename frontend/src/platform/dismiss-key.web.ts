export function onDismissKey(dismiss: () => void): () => void {
  const listener = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') dismiss();
  };
  // Captured, because text inputs stop their key events.
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}
