// Only one page can have the database's files open. This runs while the app's code still loads, and
// src/platform/storage.web.js waits for it.
(() => {
  const forever = new Promise(() => {});

  /** Resolves once this page has the lock, which it holds until it is gone. */
  const lock = () =>
    new Promise((resolve, reject) => {
      navigator.locks.request('baby-log', () => (resolve(), forever)).catch(reject);
    });

  /** A page's worker outlives its lock, and expo-sqlite cannot try twice to open a file. */
  function waitForFiles() {
    const worker = new Worker('/wait-for-files.js');
    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data: failure }) => (failure ? reject(new Error(failure)) : resolve());
      worker.onerror = () => reject(new Error('wait-for-files.js did not load'));
    }).finally(() => worker.terminate());
  }

  let claim;
  window.claimLog = () => {
    if (!claim) {
      const locked = lock();
      claim = { locked, free: locked.then(waitForFiles) };
      // The app hears of a failure when it asks.
      claim.free.catch(() => {});
    }
    return claim;
  };

  // An invite's link opens no log until the parent has chosen the browser.
  if (window.isSecureContext && !window.location.pathname.startsWith('/join/')) window.claimLog();
})();
