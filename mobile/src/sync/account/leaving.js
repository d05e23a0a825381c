import { allowing, ApiError } from '../../api/errors.js';
import { routes } from '../../api/routes.js';
import { isOnServer, PHASE } from '../../db/logs.js';
import { detachLog } from '../../db/moves.js';
import { dropNotice } from '../../db/notices.js';
import { clearPhone, readPhone } from '../../db/phone.js';
import { listSetAside, summariseLog } from '../../db/setAside.js';
import { countWaiting, listParked } from '../../db/waiting.js';
import { HEALTHY, updateStatus } from '../status.js';

/**
 * What exists only on this phone. Widget taps count once they have been imported.
 *
 * @typedef {object} Unsent
 * @property {number} records Of the current log: pending, parked, or all if the server lacks it.
 * @property {import('../../db/setAside.js').LogSummary[]} setAside
 * @property {number} total The two together.
 *
 * @returns {Promise<Unsent>}
 */
async function readUnsent(sql) {
  const { log_id, phase } = await readPhone(sql);
  const records = isOnServer(phase)
    ? (await countWaiting(sql)) + (await listParked(sql)).length
    : (await summariseLog(sql, log_id)).records;
  const setAside = await listSetAside(sql);
  return { records, setAside, total: setAside.reduce((sum, log) => sum + log.records, records) };
}

/** For a request that is worth one try, and that must not keep a parent from signing out. */
function ignoreServerFailure(error) {
  if (!(error instanceof ApiError)) throw error;
}

/** The steps that end something. */
export function leavingSteps({ db, session, status, ask, exclusive, syncFully }) {
  async function startAfresh(check) {
    await db.write(async (sql) => {
      await check?.(sql);
      await clearPhone(sql);
    }, 'sync');
    await session.forgetAll();
    updateStatus(status, HEALTHY);
  }

  async function refuseIfUnsent(sql) {
    if ((await readUnsent(sql)).total > 0) throw new ApiError('unsent_records');
  }

  return {
    /**
     * The partner pushes what waits, and leaves. The phone keeps its copy as a device-only log.
     * Fails with `owner_cannot_leave`.
     */
    leave: () =>
      exclusive(async ({ email }) => {
        // With the seat or the secret lost, there is no one to tell.
        const lost = email ? ['unknown_household'] : ['unknown_household', 'signed_out'];
        const phone = await syncFully().catch(allowing(...lost));
        if (phone) await ask(phone, routes.removeMember(phone, phone.user_id));
        await db.write(async (sql) => {
          if ((await readPhone(sql)).phase !== PHASE.deviceOnly) await detachLog(sql);
          // An earlier try may have got through, and come back as news.
          await dropNotice(sql, 'left');
        }, 'sync');
      }),

    /**
     * Pushes what it can, and says what signing out would still lose. It works offline.
     *
     * @returns {Promise<Unsent>}
     */
    prepareSignOut: () =>
      exclusive(async () => {
        await syncFully().catch(ignoreServerFailure);
        return db.read(readUnsent);
      }),

    /**
     * Clears the phone, after `prepareSignOut`; offline too. Fails with `email_required` for an
     * anonymous parent, and with `unsent_records` if anything would be lost and `discard` is not set.
     */
    signOut: ({ discard = false } = {}) =>
      exclusive(async (phone) => {
        if (!phone.email) throw new ApiError('email_required');
        const token = await session.tokenOf(phone);
        await startAfresh(discard ? null : refuseIfUnsent);
        if (token) await session.send(routes.signOut(), { token }).catch(ignoreServerFailure);
      }),

    /**
     * Erases the account, and an owner's household, on the server; then clears the phone. A parent
     * whom the server never knew needs no network.
     */
    deleteAccount: () =>
      exclusive(async (phone) => {
        const isKnown = phone.email || isOnServer(phone.phase) || (await session.tokenOf(phone));
        if (isKnown) await ask(phone, routes.deleteAccount());
        await startAfresh();
      }),
  };
}
