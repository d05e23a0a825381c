import { LIMITS } from '@baby-log/core';
import { routes } from '../api/routes.js';
import { updatePhone } from '../db/account/phone.js';
import { readStanding } from '../db/account/standing.js';
import { readBatch } from '../db/waiting.js';
import { isSyncing, STATE } from '../domain/standing.js';
import { chooseSyncStep } from '../domain/syncStep.js';
import { UPKEEP } from './account/upkeep.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { RECOVERIES } from './recover.js';
import { HEALTHY, noteContact, updateStatus } from './status.js';

// A restore takes two. Past this, the server is contradicting itself, and backoff takes over.
const MAX_RECOVERIES = 4;

// With the next try due at once, a server that is back is noticed within 10 s.
const SILENCE_MS = 8000;

// These wait until a pull has shown that the server is new enough to keep what they send.
const SENDING_STEPS = ['push', 'sendProfile'];

// What the parent is told when one of the log's limits refuses bulk.
const BULK_PROBLEMS = { too_many_tries: 'bulk_waits', log_full: 'bulk_full' };

async function readWork(sql, options) {
  const standing = await readStanding(sql);
  const waiting = standing.state === STATE.live ? standing.waiting : [];
  return { standing, ...(await readBatch(sql, waiting, options)) };
}

/**
 * One sync: takes the next step that the database calls for, until none is left. Every step commits
 * on its own, so the app can be killed between any two. `wantsPull` is false after a parent's write,
 * when a push is enough; `offer` is a long poll's message. With a `bulkProblem`, whether given or met
 * on the way, only the parent's own writes are pushed.
 *
 * Gives the phone's standing as it ends, with any `bulkProblem` that still leaves records behind, or
 * `null` if its log does not sync.
 */
export async function exchange(parts, { wantsPull = true, offer, signal, bulkProblem } = {}) {
  const { db, session, status, now } = parts;
  const taken = new Set();
  let contact = null;

  async function call(standing, request) {
    const sentAt = now();
    const reply = await session.call(standing, { withinMs: SILENCE_MS, ...request }, signal);
    // A long sync does not wait for its end to say that the server is back.
    if (reply.has_more || reply.rejected)
      updateStatus(status, { ...HEALTHY, problem: bulkProblem ?? null });
    if (reply.server_time) contact = { sentAt, receivedAt: now(), serverTime: reply.server_time };
    return reply;
  }
  const context = { ...parts, call };

  async function take(step, { standing, kind, batch }) {
    if (step === 'pull') return pull(context, standing, offer);
    if (step === 'push') return push(context, standing, kind, batch);
    // There is no log to pull yet, so the account shows that the server is new enough.
    if (step === 'createHousehold' && !standing.server_rules)
      await call(standing, routes.account());
    return UPKEEP[step](context, standing);
  }

  for (let recoveries = 0; ;) {
    const work = await db.read((sql) => readWork(sql, { onlyFew: Boolean(bulkProblem) }));
    const { standing, batch } = work;
    const due = chooseSyncStep(standing, { batch, wantsPull, taken });
    const step = !standing.server_rules && SENDING_STEPS.includes(due) ? 'pull' : due;
    if (!step) {
      if (!isSyncing(standing.state)) return null;
      if (contact || taken.has('pull')) await noteContact(parts, standing, contact);
      return { ...standing, bulkProblem: standing.waiting.length > 0 ? bulkProblem : undefined };
    }
    try {
      await take(step, work);
      taken.add(step);
    } catch (error) {
      if (step === 'push' && batch.length > LIMITS.fewRecords && BULK_PROBLEMS[error.code]) {
        bulkProblem = BULK_PROBLEMS[error.code];
        continue;
      }
      if (error.code === 'server_outdated' && standing.server_rules)
        await db.write((sql) => updatePhone(sql, { server_rules: null }), null);
      const recover = error.status && !standing.intent && RECOVERIES[error.code];
      if (!recover || recoveries++ === MAX_RECOVERIES) throw error;
      await recover(context, standing, error);
    }
  }
}
