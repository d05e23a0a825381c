// In Chromium netinfo listens for a change of connection type, and misses these two events.
export function watchNetwork(listener) {
  const tell = () => listener(navigator.onLine);
  window.addEventListener('online', tell);
  window.addEventListener('offline', tell);
  tell();
}
