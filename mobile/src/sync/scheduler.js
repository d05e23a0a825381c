import { MINUTE_MS } from '@baby-log/core';
import { createQueue } from '../db/queue.js';
import { readStanding } from '../db/account/standing.js';
import { hasParked } from '../db/waiting.js';
import { exchange } from './exchange.js';
import { seenIn } from './head.js';
import { createLongPoll } from './notifiers.js';
import { describeFailure, HEALTHY, storedStatus, updateStatus } from './status.js';

const POLL_MS = 5000;
const RETRY_WAIT_MS = 9000;
// Nothing but a sign-in is likely to end that, and each try may count against a limit.
const SIGNED_OUT_POLL_MS = 30_000;
// A gateway asks for an hour when it cannot know, and the partner's entries should not wait that long.
const MAX_HOLD_MS = MINUTE_MS;

/** From 1 s up to the poll, less a random fifth, so that phones do not come back in step. */
const backoffMs = (failures) =>
  Math.min(1000 * 1.5 ** (failures - 1), POLL_MS) * (1 - Math.random() / 5);

/** What is left of a `{ from, until }`. A clock that is set back ends it. */
const msLeftOf = (span, now) => (span && now >= span.from ? span.until - now : 0);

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
  // A `Retry-After` holds every sync back, and a log's limit only bulk.
  let hold = null;
  let bulkHold = null;
  // Where the last sync ended, while the long poll may go on from there.
  let reached = null;
  let isConnected = true;

  function schedule(delayMs) {
    clearTimeout(timer);
    timer = stoppers && setTimeout(() => request(), delayMs);
  }

  const heldMs = () => msLeftOf(hold, now());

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
    reached = null;
    if (heldMs() > 0) return schedule(heldMs());
    const wantsPull = run.wantsPull || failures > 0;
    const startedAt = now();
    try {
      const bulkProblem = msLeftOf(bulkHold, startedAt) > 0 ? bulkHold.problem : undefined;
      const standing = await exchange(parts, { ...run, wantsPull, bulkProblem });
      failures = 0;
      const problem = standing?.bulkProblem ?? null;
      if (!problem) bulkHold = null;
      else if (!bulkProblem) bulkHold = { problem, from: now(), until: now() + MAX_HOLD_MS };
      // Without a pull, there may have been no request at all to say that the network is back.
      const offline = standing ? !wantsPull && status.getState().offline : !isConnected;
      updateStatus(status, { ...HEALTHY, offline, problem });
      if (wantsPull) schedule(POLL_MS);
      if (stoppers && !run.signal.aborted) reached = standing;
      if (reached) longPoll.listenFrom(reached);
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

  /** A long poll also brings back this phone's own push, which its reply has brought already. */
  async function hear(offer) {
    await enqueue(() => {});
    if (!stoppers) return;
    const isKnown =
      offer && offer.page.next_since === reached?.cursor && seenIn(offer.page) === reached.seen;
    if (isKnown) longPoll.listenFrom(reached);
    else request({ offer });
  }

  /** Gives up on the requests under way, which may hang on a network that is gone. */
  function interrupt() {
    interruption.abort();
    interruption = new AbortController();
    queued = null;
    failures = 0;
    hold = bulkHold = reached = null;
    longPoll.hangUp();
  }

  async function seeThrough() {
    interrupt();
    let isInStep;
    // Coming back to the app drops the sync under way for a new one.
    while (isInStep === undefined) isInStep = await syncNow();
    if (!isInStep) return 'failed';
    return status.getState().problem || (await db.read(hasParked)) ? 'partly' : 'synced';
  }

  function syncNow() {
    hold = bulkHold = null;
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
        longPoll.onMessage(hear),
        ...notifiers.map((notifier) => notifier.onMessage(() => request())),
        ...[longPoll, ...notifiers].map((notifier) => notifier.register()),
      ];
      interrupt();
      request();
    },

    /** On background. Resolves once whatever waits has had one more try. */
    stop() {
      stoppers?.forEach((stop) => stop());
      stoppers = reached = null;
      clearTimeout(timer);
      longPoll.hangUp();
      return request({ wantsPull: false });
    },

    /** Resolves when the sync has ended, and never rejects: `status` says how it went. */
    syncNow,

    /**
     * The parent's "Sync now", which waits for no request that hangs. Resolves within 10 s to
     * 'synced', 'partly' (some records stay behind), 'failed' or 'unfinished' (it goes on).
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
