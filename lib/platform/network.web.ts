// In Chromium, netinfo listens only for a change of connection type, and so misses these two events.
export function watchNetwork(_serverUrl: string, listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
