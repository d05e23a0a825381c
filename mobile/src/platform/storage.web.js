import { openDatabaseAsync } from 'expo-sqlite';
import { preparedOnce } from './preparedOnce';

const OTHER_TAB_AFTER_MS = 1000;
const forever = new Promise(() => {});

/** Only one page can have the database's files open. This one holds the lock until it is gone. */
function becomeOnlyTab(onBlocked) {
  let wasBlocked = false;
  // On a reload the lock is still the previous page's for a moment, which is no news.
  const timer = setTimeout(() => {
    wasBlocked = true;
    onBlocked();
  }, OTHER_TAB_AFTER_MS);

  return new Promise((resolve, reject) => {
    function hold() {
      clearTimeout(timer);
      // While this tab waited, the other may have changed the settings or updated the app.
      if (wasBlocked) window.location.reload();
      else resolve();
      return forever;
    }
    navigator.locks.request('baby-log', hold).catch(reject);
  });
}

/** A page's worker outlives its lock, and expo-sqlite cannot try twice to open a file. */
function waitForFiles() {
  const worker = new Worker('/wait-for-files.js');
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data: failure }) => (failure ? reject(new Error(failure)) : resolve());
    worker.onerror = () => reject(new Error('wait-for-files.js did not load'));
  }).finally(() => worker.terminate());
}

/** Calls `onBlocked` if it has to wait for another tab to close. */
export async function connectToLog(onBlocked) {
  if (!window.isSecureContext) throw new DOMException('Not HTTPS or localhost', 'InsecureError');
  await becomeOnlyTab(onBlocked);
  await waitForFiles();
  // Otherwise the browser may clear the log when the disk runs low. It may ask, so do not wait.
  navigator.storage.persist().catch(console.error);
  return preparedOnce(await openDatabaseAsync('baby-log.db'));
}
