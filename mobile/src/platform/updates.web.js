/**
 * Has the browser keep the app for use with no network, and calls `onReady` when it holds a newer
 * version than the one that runs. It never reloads the page: the next launch is the new version.
 */
export function watchForUpdate(onReady) {
  // Only a build has sw.js, and only a secure address may use it.
  if (__DEV__ || !window.isSecureContext) return;
  const workers = navigator.serviceWorker;

  let current = workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (current) onReady();
    current = workers.controller;
  });
  // These fail with no network, and are tried again at the next launch or return to the tab.
  workers.register('/sw.js').catch(console.warn);
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    workers.ready.then((registration) => registration.update()).catch(console.warn);
  });
}
