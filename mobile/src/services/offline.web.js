// Only a built app has a service worker, and only a secure page may register one.
export function keepAppOffline() {
  if (__DEV__) return;
  window.addEventListener('load', () => navigator.serviceWorker?.register('/serviceWorker.js'));
}
