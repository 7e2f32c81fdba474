import { saveQueries } from './query-cache';

export function keepAppOffline() {
  addEventListener('pagehide', saveQueries);
  // Browsers offer service workers only over HTTPS and on loopback.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  addEventListener('load', () =>
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn),
  );
}
