import { keepRunning, startPhone } from './phone';
import { isOutOfView, syncOnce } from './syncing';

// Android ends a widget's task after 30 s, and iOS can end its own as early.
const LONGEST_MS = 25_000;
const WITH_SOUND_EVERY_MS = 30_000;

/**
 * All that a closed app does when the system wakes it. It never rejects. Every step commits by
 * itself, so what the time does not allow is left for the next call.
 */
export function catchUp() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_MS);
    startPhone()
      .then((phone) => {
        keepRunning(phone);
        return syncOnce(phone);
      })
      .catch(console.error)
      .finally(() => {
        clearTimeout(timer);
        resolve();
      });
  });
}

let lastAt = 0;

/** For a playing sound's events, which keep coming with the screen off when no timer does. */
export function catchUpNowAndThen() {
  if (!isOutOfView() || Math.abs(Date.now() - lastAt) < WITH_SOUND_EVERY_MS) return;
  lastAt = Date.now();
  catchUp();
}
