import { randomBytes } from 'node:crypto';
import { LIMITS } from '#core';
import { probeRead, probeWrite } from '../models/probes.js';

const LEAST_PROBE_BYTES = 64 * 1024;
const PROBE_EVERY_MS = 1000;

/**
 * A database on a full disk still answers reads, and often a small write. So once a write has
 * failed, `check` fails too, until the database has taken one of that size.
 */
export function createHealth(db) {
  let failedBytes = 0;
  let probe;

  async function probeNow() {
    const bytes = failedBytes;
    try {
      await probeWrite(db, randomBytes(bytes).toString('base64'));
      if (failedBytes === bytes) failedBytes = 0;
      probe = undefined;
    } catch (error) {
      // Anyone may ask, so the answer stands for a while.
      setTimeout(() => (probe = undefined), PROBE_EVERY_MS).unref();
      throw error;
    }
  }

  return {
    noteFailedWrite(bodyBytes) {
      // A record takes about twice its JSON, with its indexes.
      const bytes = Math.min(2 * bodyBytes, LIMITS.pushBytes);
      failedBytes = Math.max(failedBytes, bytes, LEAST_PROBE_BYTES);
    },
    check: () => (failedBytes ? (probe ??= probeNow()) : probeRead(db)),
  };
}
