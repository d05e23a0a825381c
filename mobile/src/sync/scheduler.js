import { MINUTE_MS } from '@baby-log/core';
import { ApiError, isPassing } from '../api/errors.js';
import { createQueue } from '../db/queue.js';
import { readStanding } from '../db/standing.js';
import { hasParked } from '../db/waiting.js';
import { exchange } from './exchange.js';
import { createLongPoll } from './notifiers.js';
import { HEALTHY, storedStatus, updateStatus } from './status.js';

const POLL_MS = 5000;
const RETRY_WAIT_MS = 9000;
// Nothing but a sign-in is likely to end that, and each try may count against a limit.
const SIGNED_OUT_POLL_MS = 30_000;
// A gateway asks for an hour when it cannot know, and the partner's entries should not wait that long.
const MAX_HOLD_MS = MINUTE_MS;

/** From 1 s up to the poll, less a random fifth, so that phones do not come back in step. */
const backoffMs = (failures) =>
  Math.min(1000 * 1.5 ** (failures - 1), POLL_MS) * (1 - Math.random() / 5);

function describeFailure(error, isConnected) {
  const { code, retryAfterMs } = error;
  if (isPassing(error) && code !== 'too_many_tries') return { offline: true, problem: null };
  const known = { ...HEALTHY, offline: !isConnected };
  if (code === 'signed_out') return { ...known, signedOut: true };
  if (error instanceof ApiError) return { ...known, problem: code, retryAfterMs };
  console.error('Sync failed on this phone', error);
  return { ...known, problem: 'sync_failed' };
}

/** Decides when to sync. One runs at a time: poll, write, reconnect and wake-up all share it. */
export function createScheduler(parts, notifiers) {
  const { db, status, now } = parts;
  const longPoll = createLongPoll(parts);
  const enqueue = createQueue();
  let interruption = new AbortController();
  let queued = null;
  let stoppers = null;
  let timer = null;
  let failures = 0;
  let hold = null;
  let isConnected = true;

  function schedule(delayMs) {
    clearTimeout(timer);
    timer = stoppers && setTimeout(() => request(), delayMs);
  }

  /** What is left of a `Retry-After`. A clock that is set back ends it. */
  const heldMs = () => (hold && now() >= hold.from ? hold.until - now() : 0);

  function noteFailure(error, startedAt) {
    failures += 1;
    if (error.retryAfterMs) {
      hold = { from: now(), until: now() + Math.min(error.retryAfterMs, MAX_HOLD_MS) };
    }
    updateStatus(status, describeFailure(error, isConnected));
    // A request that hung has done its waiting.
    const waited = Math.max(now() - startedAt, 0);
    const wait = error.code === 'signed_out' ? SIGNED_OUT_POLL_MS : backoffMs(failures) - waited;
    schedule(Math.max(wait, heldMs(), 0));
  }

  /** Says whether the log is now in step with the server, or nothing if it was not seen through. */
  async function attempt(run) {
    if (heldMs() > 0) return schedule(heldMs());
    const wantsPull = run.wantsPull || failures > 0;
    const startedAt = now();
    try {
      const standing = await exchange(parts, { ...run, wantsPull });
      failures = 0;
      // Without a pull, there may have been no request at all to say that the network is back.
      const offline = standing ? !wantsPull && status.getState().offline : !isConnected;
      updateStatus(status, { ...HEALTHY, offline });
      if (wantsPull) schedule(POLL_MS);
      if (standing && stoppers && !run.signal.aborted) longPoll.listenFrom(standing);
      return standing !== null;
    } catch (error) {
      if (run.signal.aborted) return undefined;
      noteFailure(error, startedAt);
      return false;
    }
  }

  /** Asks for a sync that begins after now. Callers that come while one waits share it. */
  function request({ wantsPull = true, offer } = {}) {
    if (!queued) {
      const run = { signal: interruption.signal };
      run.done = enqueue(() => {
        if (queued === run) queued = null;
        return run.signal.aborted ? undefined : attempt(run);
      });
      queued = run;
    }
    queued.wantsPull ||= wantsPull;
    queued.offer = offer ?? queued.offer;
    return queued.done;
  }

  /** Gives up on the requests under way, which may hang on a network that is gone. */
  function interrupt() {
    interruption.abort();
    interruption = new AbortController();
    queued = null;
    failures = 0;
    hold = null;
    longPoll.hangUp();
  }

  async function seeThrough() {
    interrupt();
    let isInStep;
    // Coming back to the app drops the sync under way for a new one.
    while (isInStep === undefined) isInStep = await syncNow();
    if (!isInStep) return 'failed';
    return (await db.read(hasParked)) ? 'partly' : 'synced';
  }

  function syncNow() {
    hold = null;
    return request();
  }

  const sync = {
    /** A `zustand/vanilla` store of `SyncStatus` (status.js). */
    status,

    /** On foreground: syncs now, every 5 s, after each of the parent's writes and on any message. */
    start() {
      if (stoppers) return;
      stoppers = [
        db.subscribe((source) => source === 'parent' && request({ wantsPull: false })),
        ...[longPoll, ...notifiers].flatMap((notifier) => [
          notifier.onMessage((message) => request({ offer: message?.page && message })),
          notifier.register(),
        ]),
      ];
      interrupt();
      request();
    },

    /** On background. Resolves once whatever waits has had one more try. */
    stop() {
      stoppers?.forEach((stop) => stop());
      stoppers = null;
      clearTimeout(timer);
      longPoll.hangUp();
      return request({ wantsPull: false });
    },

    /** Resolves when the sync has ended, and never rejects: `status` says how it went. */
    syncNow,

    /**
     * The parent's "Sync now", which waits for no request that hangs. Resolves within 10 s to
     * 'synced', 'partly' (some records are parked), 'failed' or 'unfinished' (it goes on).
     */
    retry() {
      let deadline;
      const waiting = new Promise((resolve) => {
        deadline = setTimeout(() => resolve('unfinished'), RETRY_WAIT_MS);
      });
      return Promise.race([seeThrough(), waiting]).finally(() => clearTimeout(deadline));
    },

    /** Takes netinfo's word. It is only a hint: the server's answers have the last one. */
    setConnected(connected) {
      if (connected === isConnected) return;
      isConnected = connected;
      if (!connected) updateStatus(status, { offline: true });
      if (!connected || !stoppers) return;
      interrupt();
      request();
    },
  };

  /**
   * Runs an account step with no sync under way, so that no reply can land in a log that the phone
   * has left. The step is given the phone's standing.
   */
  function exclusive(step) {
    interrupt();
    return enqueue(async () => {
      try {
        return await step(await db.read(readStanding));
      } catch (error) {
        if (error.code === 'signed_out') updateStatus(status, { signedOut: true });
        throw error;
      } finally {
        if (stoppers) request();
        updateStatus(status, storedStatus(await db.read(readStanding)));
      }
    });
  }

  return { sync, exclusive };
}
