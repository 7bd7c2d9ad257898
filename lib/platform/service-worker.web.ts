const CHECK_EVERY_MS = 30 * 60_000;

/**
 * Registers the service worker, so that the app starts with no network. A new version is fetched in the
 * background and runs from the next load; the page is never reloaded under someone's hands.
 */
export function storeAppOnDevice(onNewVersion: (reload: () => void) => void): void {
  // Browsers offer service workers on HTTPS and localhost only, and the development server has none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  let wasStored = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (wasStored) onNewVersion(() => location.reload());
    wasStored = true;
  });

  function check(): void {
    if (document.hidden) return;
    serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      // With no network it fails, and the next check tries again.
      .catch(() => {});
  }
  check();
  setInterval(check, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
}
