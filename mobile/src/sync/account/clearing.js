import { allowing, ApiError } from '../../api/errors.js';
import { routes } from '../../api/routes.js';
import { isAllOnServer } from '../../db/account/earlierLogs.js';
import { newId } from '../../db/edits.js';
import { loseLog } from '../../db/account/moves.js';
import {
  adoptAccount,
  clearPhone,
  hasShared,
  purgeErased,
  saveIntent,
} from '../../db/account/phone.js';
import { listSetAside, summariseLog } from '../../db/account/setAside.js';
import { readStanding } from '../../db/account/standing.js';
import { countWaiting, listParked } from '../../db/waiting.js';
import { partnerOf } from '../../domain/members.js';
import { childrenIn } from '../../domain/pairing.js';
import { isOnServer, STATE } from '../../domain/standing.js';
import { effectsOfDeletion } from '../../domain/transitions.js';
import { HEALTHY, storedStatus, updateStatus } from '../status.js';
import { ignoreRefusal, ignoreServerFailure, refuseIfBulkWaits } from './failures.js';
import { finishSignOut, retireToken } from './phones.js';

/**
 * What exists only on this phone. Widget taps count once they have been imported.
 *
 * @typedef {object} AtRisk
 * @property {number} records Of the current log: pending, parked, or all if it is not on the server.
 * @property {import('../../db/account/setAside.js').LogSummary[]} setAside Those that signing in does not bring back.
 * @property {number} total The two together.
 * @property {boolean} isUnchecked The server has refused this phone, so it cannot be asked whether it
 *   still has the rest. A restore may have lost both the token and the log.
 *
 * @returns {Promise<AtRisk>}
 */
async function readAtRisk(sql, token) {
  const { log_id, phase } = await readStanding(sql);
  const records = isOnServer(phase)
    ? (await countWaiting(sql)) + (await listParked(sql)).length
    : (await summariseLog(sql, log_id)).records;
  const setAside = [];
  for (const log of await listSetAside(sql))
    if (!token || !(await isAllOnServer(sql, log.id))) setAside.push(log);
  const total = setAside.reduce((sum, log) => sum + log.records, records);
  return { records, setAside, total, isUnchecked: isOnServer(phase) && !token };
}

/** The keychain goes first: a kill between the two must not leave a token behind on a clear phone. */
async function startAfresh({ db, session, status }, check) {
  await session.forgetSignIn();
  const standing = await db.write(async (sql) => {
    await check?.(sql);
    await clearPhone(sql);
    return readStanding(sql);
  }, 'sync');
  updateStatus(status, { ...HEALTHY, ...storedStatus(standing) });
  await purgeErased(db);
}

/**
 * Deletes the account, which can be repeated, and clears the phone. The token was good when the
 * deletion was saved, so a dead one means that an earlier try got through.
 */
export async function finishDeletion(context, standing) {
  await context
    .call(standing, routes.deleteAccount())
    .catch(allowing('signed_out', 'account_deleted'));
  await startAfresh(context);
}

/** For a phone whose account was deleted on another. It keeps its log, and has no email. */
export function forgetAccount({ db }) {
  return db.write(async (sql) => {
    const { log_id } = await readStanding(sql);
    if (log_id) await loseLog(sql, 'account_deleted');
    await adoptAccount(sql, { user_id: newId(), email: null });
    await saveIntent(sql, null);
  }, 'sync');
}

/** The two ways to clear the phone: signing out, and deleting the account. */
export function clearingSteps(context) {
  const { db, session, call, exclusive, syncFully } = context;

  /** An id that was registered to try a code, and got no seat, holds nothing and ends by itself. */
  async function isKnownToServer(standing) {
    if (standing.email || isOnServer(standing.phase)) return true;
    const mayHaveJoined = standing.state === STATE.joining || (await db.read(hasShared));
    return mayHaveJoined && Boolean(await session.tokenOf(standing));
  }

  return {
    /**
     * Pushes what it can, and says what signing out would still lose. It works offline.
     *
     * @returns {Promise<AtRisk>}
     */
    prepareSignOut: () =>
      exclusive(async (standing) => {
        await syncFully().catch(ignoreServerFailure);
        const token = await session.tokenOf(standing);
        return db.read((sql) => readAtRisk(sql, token));
      }),

    /**
     * Clears the phone, after `prepareSignOut`; offline too. Fails with `email_required` for an
     * anonymous parent, and with `unsent_records` if anything could be lost and `discard` is not set.
     */
    signOut: ({ discard = false } = {}) =>
      exclusive(async (standing) => {
        if (!standing.email) throw new ApiError('email_required');
        const token = await session.tokenOf(standing);
        async function check(sql) {
          const { total, isUnchecked } = await readAtRisk(sql, token);
          if (!discard && (total > 0 || isUnchecked)) throw new ApiError('unsent_records');
        }
        // Once for the token's sake, and again with the clearing, for a tap that came between.
        await db.read(check);
        await retireToken(context, standing);
        await startAfresh(context, check);
        await finishSignOut(context);
      }),

    /**
     * Says what deleting the account would do now, which only the server knows for sure.
     *
     * @returns {Promise<{ effects: string[], children?: object[], partner?: object }>} See
     *   `effectsOfDeletion`. `children` and `partner` are those of the account's log on the server.
     */
    prepareDeletion: () =>
      exclusive(async (standing) => {
        if (!(await isKnownToServer(standing))) return { effects: effectsOfDeletion(null) };
        const account = await call(standing, routes.account());
        const partner = partnerOf(account.members, account.user_id);
        return { effects: effectsOfDeletion(account), children: childrenIn(account), partner };
      }),

    /**
     * Erases the account, and an owner's household, on the server; then clears the phone. A parent
     * whose records never left the phone needs no network.
     *
     * Fails with `deletion_waiting` if the server's answer did not arrive. The deletion is then
     * saved, and finishes by itself. Any other failure leaves everything as it was.
     */
    deleteAccount: () =>
      exclusive(async (standing) => {
        if (standing.state !== STATE.deleting) {
          if (!(await isKnownToServer(standing))) return startAfresh(context);
          // The other parent keeps the log, so it should have all of this one's entries.
          if (isOnServer(standing.phase)) refuseIfBulkWaits(await syncFully().catch(ignoreRefusal));
          // Only a phone that reaches the server now may go on to delete later, unwatched.
          await call(standing, routes.account());
          await db.write((sql) => saveIntent(sql, { type: 'delete_account' }), 'sync');
        }
        await finishDeletion(context, standing).catch((cause) => {
          throw cause instanceof ApiError ? new ApiError('deletion_waiting', { cause }) : cause;
        });
      }),
  };
}
