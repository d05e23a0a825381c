import { setTimeout as sleep } from 'node:timers/promises';
import { deleteErasedRows } from '../models/erasures.js';

// Long enough for every request that arrived during a batch to be answered.
const PAUSE_MS = 5;
const BUSY_PAUSE_MS = 1000;
const CALLER_WAITS_MS = 5000;

/**
 * Deletes the records of erased households a batch at a time, so that no other request waits for
 * more than one batch, and then clears what is left of them on disk.
 */
export function createEraser({ db, purge }, log) {
  const closing = new AbortController();
  const pause = (ms) => sleep(ms, null, { signal: closing.signal });
  let queue = Promise.resolve();

  async function eraseAll() {
    for (;;) {
      closing.signal.throwIfAborted();
      const hasMore = await deleteErasedRows(db);
      // While a backup is reading, whatever is deleted piles up, to be cleared in one go later.
      const isClear = await purge();
      if (isClear && !hasMore) return;
      await pause(isClear ? PAUSE_MS : BUSY_PAUSE_MS);
    }
  }

  return {
    /** Resolves when all is erased, or after a few seconds if not. The work then goes on. */
    run() {
      queue = queue.then(eraseAll).catch((err) => {
        if (!closing.signal.aborted) log.error({ err }, 'Erasing failed, until the next sweep');
      });
      return Promise.race([queue, sleep(CALLER_WAITS_MS, null, { ref: false })]);
    },

    close() {
      closing.abort();
      return queue;
    },
  };
}
