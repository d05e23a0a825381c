import { openDatabaseAsync } from 'expo-sqlite';
import { linkedInvite } from './invites';
import { preparedOnce } from './preparedOnce';

// On a reload the lock is still the previous page's for a moment, which is no news.
const OTHER_TAB_AFTER_MS = 1000;
const forever = new Promise(() => {});

let wasBlocked = false;
let connecting;

/** `claimLog` is in public/claim-log.js. */
async function connect() {
  const { locked, free } = window.claimLog();
  await locked;
  if (wasBlocked) {
    // While this tab waited, the other may have changed the settings or updated the app.
    window.location.reload();
    return forever;
  }
  await free;
  // Otherwise the browser may clear the log when the disk runs low. It may ask, so do not wait.
  navigator.storage.persist().catch(console.error);
  return preparedOnce(await openDatabaseAsync('baby-log.db'));
}

/** Has SQLite's worker start up while the rest of the app's code runs for the first time. */
export function connectAhead() {
  if (!window.isSecureContext || linkedInvite()) return;
  connecting = connect();
  // `connectToLog` tells of a failure.
  connecting.catch(() => {});
}

/** Calls `onBlocked` if it has to wait for another tab to close. */
export async function connectToLog(onBlocked) {
  if (!window.isSecureContext) throw new DOMException('Not HTTPS or localhost', 'InsecureError');
  const timer = setTimeout(() => {
    wasBlocked = true;
    onBlocked();
  }, OTHER_TAB_AFTER_MS);
  const stopWaiting = () => clearTimeout(timer);
  window.claimLog().locked.then(stopWaiting, stopWaiting);
  return (connecting ??= connect());
}
