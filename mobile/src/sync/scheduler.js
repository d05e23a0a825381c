import { HOUR_MS } from '@baby-log/core';
import { ApiError, isPassing } from '../api/errors.js';
import { createQueue } from '../db/queue.js';
import { readStanding } from '../db/standing.js';
import { exchange } from './exchange.js';
import { createLongPoll } from './notifiers.js';
import { HEALTHY, storedStatus, updateStatus } from './status.js';

const POLL_MS = 5000;
const MAX_BACKOFF_MS = 30_000;

/** From 1 s up, less a random fifth, so that phones do not come back to a server in step. */
const backoffMs = (failures) =>
  Math.min(1000 * 1.5 ** (failures - 1), MAX_BACKOFF_MS) * (1 - Math.random() / 5);

function describeFailure(error) {
  if (error.code === 'signed_out') return { ...HEALTHY, signedOut: true };
  if (isPassing(error)) return { offline: true, problem: null };
  if (error instanceof ApiError) return { ...HEALTHY, problem: error.code };
  console.error('Sync failed on this standing', error);
  return { ...HEALTHY, problem: 'sync_failed' };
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

  async function attempt(run) {
    if (heldMs() > 0) return schedule(heldMs());
    const wantsPull = run.wantsPull || failures > 0;
    try {
      const standing = await exchange(parts, { ...run, wantsPull });
      failures = 0;
      // Without a pull, there may have been no request at all to say that the network is back.
      const offline = standing ? !wantsPull && status.getState().offline : !isConnected;
      updateStatus(status, { ...HEALTHY, offline });
      if (wantsPull) schedule(POLL_MS);
      if (standing && stoppers && !run.signal.aborted) longPoll.listenFrom(standing);
    } catch (error) {
      if (run.signal.aborted) return;
      failures += 1;
      if (error.retryAfterMs) {
        hold = { from: now(), until: now() + Math.min(error.retryAfterMs, HOUR_MS) };
      }
      updateStatus(status, describeFailure(error));
      schedule(Math.max(backoffMs(failures), heldMs()));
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
    longPoll.hangUp();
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
    syncNow: () => request(),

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
