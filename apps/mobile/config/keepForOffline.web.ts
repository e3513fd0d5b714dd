/** Starts web/serviceWorker.ts, once the first screen's own files have arrived. */
export function keepForOffline(): void {
  if (__DEV__) return;
  window.addEventListener('load', () => {
    // Offline or in a private window this fails, and the app works without it.
    navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  });
}
