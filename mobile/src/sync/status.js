import { MINUTE_MS } from '@baby-log/core';
import { createStore } from 'zustand/vanilla';
import { ApiError, isPassing } from '../api/errors.js';
import { updateLog } from '../db/logs.js';
import { updatePhone } from '../db/account/phone.js';

const OFFSET_TOLERANCE_MS = 1000;
const SKEW_NOTICE_MS = 5 * MINUTE_MS;

const noticeableSkew = (offsetMs) => (Math.abs(offsetMs) > SKEW_NOTICE_MS ? -offsetMs : 0);

/**
 * What a parent can read about sync. How many records wait, and which are parked, are in
 * db/waiting.js, and a download's progress is in db/account/download.js.
 *
 * @typedef {object} SyncStatus
 * @property {boolean} offline Show "offline — saved on this phone".
 * @property {boolean} signedOut The server wants this parent to sign in by email. Logging goes on.
 * @property {?string} problem The error code of any other failure that holds sync up.
 * @property {number} [retryAfterMs] How long the server said that the `problem` would last.
 * @property {?number} lastSyncedAt Device time in milliseconds, right to the minute.
 * @property {number} clockSkewMs How far this phone is ahead (+) or behind (-); 0 within 5 minutes.
 */

export const HEALTHY = { offline: false, signedOut: false, problem: null };

/** The part of the status that says why a sync failed. */
export function describeFailure(error, isConnected) {
  const { code, retryAfterMs } = error;
  if (isPassing(error) && code !== 'too_many_tries') return { offline: true, problem: null };
  const known = { ...HEALTHY, offline: !isConnected };
  if (code === 'signed_out') return { ...known, signedOut: true };
  if (error instanceof ApiError) return { ...known, problem: code, retryAfterMs };
  console.error('Sync failed on this phone', error);
  return { ...known, problem: 'sync_failed' };
}

/** The part of the status that outlives a restart. */
export const storedStatus = (standing) => ({
  lastSyncedAt: standing.synced_at,
  clockSkewMs: noticeableSkew(standing.server_offset_ms),
});

export const createStatus = (standing) =>
  createStore(() => ({ ...HEALTHY, ...storedStatus(standing) }));

/** Tells the subscribers only if something differs, so that an idle poll redraws nothing. */
export function updateStatus(status, values) {
  const before = status.getState();
  if (Object.keys(values).some((key) => values[key] !== before[key])) status.setState(values);
}

/** The server read its clock between the request and the reply: any offset in that span stands. */
function correctOffset(offsetMs, { sentAt, receivedAt, serverTime }) {
  const middle = Date.parse(serverTime) - (sentAt + receivedAt) / 2;
  const isWrong = Math.abs(offsetMs - middle) > (receivedAt - sentAt) / 2 + OFFSET_TOLERANCE_MS;
  return isWrong ? Math.round(middle) : offsetMs;
}

/** Records a finished sync. It reaches the disk once a minute, or when the clock has moved. */
export async function noteContact({ db, status, now }, standing, contact) {
  const server_offset_ms = contact
    ? correctOffset(standing.server_offset_ms, contact)
    : standing.server_offset_ms;
  const synced_at = now();
  const isFresh =
    standing.synced_at !== null && Math.abs(synced_at - standing.synced_at) < MINUTE_MS;
  if (isFresh && server_offset_ms === standing.server_offset_ms) return;
  await db.write(async (sql) => {
    await updatePhone(sql, { server_offset_ms });
    await updateLog(sql, { synced_at });
  }, null);
  updateStatus(status, storedStatus({ synced_at, server_offset_ms }));
}
