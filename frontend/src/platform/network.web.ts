// NetInfo misses these events in browsers that have `navigator.connection`.
export function watchNetwork(
  onChange: (isConnected: boolean) => void,
): () => void {
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
