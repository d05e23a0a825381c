import { routes } from '../api/routes.js';
import { PHASE, readBaby, updateLog } from '../db/logs.js';
import { markRemoved, storeMembers } from '../db/members.js';
import { readPhone } from '../db/phone.js';
import { readBatch } from '../db/waiting.js';
import { RESUMABLE } from './account/resume.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { RECOVERIES } from './recover.js';
import { noteContact } from './status.js';

// A restore takes two. Past this, the server is contradicting itself, and backoff takes over.
const MAX_RECOVERIES = 4;

async function readWork(sql) {
  const phone = await readPhone(sql);
  const [kind] = phone.phase === PHASE.live ? phone.waiting : [];
  return { phone, kind, batch: kind ? await readBatch(sql, kind) : [] };
}

async function createHousehold({ db, ask }, phone) {
  const baby = await db.read((sql) => readBaby(sql, phone.log_id));
  const { members } = await ask(phone, routes.createHousehold(phone, baby));
  await db.write(async (sql) => {
    await storeMembers(sql, members);
    await updateLog(sql, { phase: PHASE.catchingUp });
  }, 'sync');
}

async function repeatRemoval({ db, ask }, phone) {
  await ask(phone, routes.removeMember(phone, phone.to_remove));
  await db.write((sql) => markRemoved(sql, phone.to_remove), null);
}

/**
 * One sync: takes the next step that the database calls for, until none is left. Every step commits
 * on its own, so the app can be killed between any two. `wantsPull` is false after a parent's write,
 * when a push is enough; `offer` is a long poll's message.
 *
 * Gives the phone as it ends, or `null` if its log does not sync.
 */
export async function exchange(parts, { wantsPull = true, offer, signal } = {}) {
  const { db, session, now } = parts;
  let contact = null;
  let hasPulled = false;

  async function ask(phone, request) {
    const sentAt = now();
    const reply = await session.call(phone, request, signal);
    if (reply.server_time) contact = { sentAt, receivedAt: now(), serverTime: reply.server_time };
    return reply;
  }
  const context = { ...parts, ask };

  function chooseStep({ phone, kind, batch }) {
    if (phone.intent) return RESUMABLE[phone.intent.type];
    if (phone.phase === PHASE.toUpload) return createHousehold;
    if (phone.to_remove && phone.role === 'owner') return repeatRemoval;
    // A new record cannot conflict and goes at once. An edit folds in the partner's first.
    const isPullDue = kind ? batch.some((record) => record.field_at) : wantsPull;
    if (phone.phase !== PHASE.live || (isPullDue && !hasPulled)) {
      return async () => {
        await pull(context, phone, offer);
        hasPulled = true;
      };
    }
    return kind && (() => push(context, phone, kind, batch));
  }

  for (let recoveries = 0; ;) {
    const work = await db.read(readWork);
    const { phone } = work;
    const isIdle = !phone.intent && (!phone.log_id || phone.phase === PHASE.deviceOnly);
    const step = !isIdle && chooseStep(work);
    if (!step) {
      if (isIdle || phone.intent) return null;
      if (contact || hasPulled) await noteContact(parts, phone, contact);
      return phone;
    }
    try {
      await step(context, phone);
    } catch (error) {
      const recover = error.status && !phone.intent && RECOVERIES[error.code];
      if (!recover || recoveries++ === MAX_RECOVERIES) throw error;
      await recover(context, phone, error);
    }
  }
}
