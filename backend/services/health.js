import { randomBytes } from 'node:crypto';
import { LIMITS } from '#core';
import { probeRead, probeWrite } from '../models/probes.js';

const PROBE_EVERY_MS = 1000;
const DAMAGE_ADVICE =
  'A record is damaged, and is left out of pulls. Check the disk, and restore an earlier backup';

/**
 * A database on a full disk still answers reads, and often a small write. So once a write has
 * failed, `check` fails too, until the database has taken one as large as the largest push.
 */
export function createHealth(db, log) {
  const damaged = new Set();
  let isInDoubt = false;
  let probe;

  async function probeNow() {
    try {
      // Random, so that compression cannot make it small.
      await probeWrite(db, randomBytes(LIMITS.pushBytes / 2).toString('hex'));
      [isInDoubt, probe] = [false, undefined];
    } catch (error) {
      // Anyone may ask, so the answer stands for a while.
      setTimeout(() => (probe = undefined), PROBE_EVERY_MS).unref();
      throw error;
    }
  }

  return {
    noteFailedWrite() {
      isInDoubt = true;
    },

    /** Takes a stored row that is not as it was written, and tells the operator of it once. */
    noteDamage(household_id, { kind, id, changed_at }) {
      const key = `${household_id} ${changed_at}`;
      if (!damaged.has(key)) log.error({ household_id, kind, id }, DAMAGE_ADVICE);
      damaged.add(key);
    },
    countDamaged: () => damaged.size,

    check: () => (isInDoubt ? (probe ??= probeNow()) : probeRead(db)),
  };
}
