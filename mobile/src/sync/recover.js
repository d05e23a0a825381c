import { ApiError } from '../api/errors.js';
import { routes } from '../api/routes.js';
import { updateLog } from '../db/logs.js';
import { detachLog, loseLog, restartSync } from '../db/account/moves.js';
import { addNotice, dropLogNotices } from '../db/account/notices.js';
import { PLAN } from '../db/account/setAside.js';
import { PHASE } from '../domain/standing.js';
import { forgetAccount } from './account/clearing.js';
import { followAccount } from './account/question.js';
import { pull } from './pull.js';

const outOfLog = ({ db }, standing, error) => db.write((sql) => loseLog(sql, error.code), 'sync');

/** A restore lost the log or the seat. The owner puts the log back; a partner waits for a code. */
async function forgotten({ db }, standing, { status }) {
  if (standing.phase === PHASE.seatLost) throw new ApiError('unknown_household', { status });
  await db.write(async (sql) => {
    if (standing.role === 'owner') {
      await restartSync(sql, PHASE.toUpload);
    } else {
      await updateLog(sql, { phase: PHASE.seatLost });
      await dropLogNotices(sql);
    }
    await addNotice(sql, 'server_restored');
  }, 'sync');
}

/** A restored server may speak of an earlier seat, after whose end this parent was invited again. */
async function seatEnded(context, standing, error) {
  const { last_joined_at } = await context.call(standing, routes.account());
  const isEarlierSeat = last_joined_at && last_joined_at < standing.joined_at;
  return (isEarlierSeat ? forgotten : outOfLog)(context, standing, error);
}

/** New entries go up before any pull, so those that a quota refuses would stop the log being read. */
async function readAnyway(context, standing, error) {
  if (standing.phase === PHASE.live && standing.waiting.length > 0) await pull(context, standing);
  throw error;
}

/** What a phone does about each refusal that concerns its whole log. None of them loses a record. */
export const RECOVERIES = {
  removed: seatEnded,
  left: seatEnded,
  household_deleted: outOfLog,
  account_deleted: forgetAccount,

  reset: ({ db }) =>
    db.write(async (sql) => {
      await restartSync(sql, PHASE.catchingUp);
      await addNotice(sql, 'server_restored');
    }, 'sync'),

  unknown_household: forgotten,

  /** A restore went back to before the email was linked: signing in links it again. */
  async email_required({ session }, { user_id }) {
    await session.keepToken({ user_id });
    throw new ApiError('signed_out');
  },

  /** The household's id belongs to an account that this parent no longer has. */
  not_member: ({ db }) => db.write((sql) => detachLog(sql, PHASE.toUpload), 'sync'),

  log_full: readAnyway,
  too_many_tries: readAnyway,

  /** Another phone of this account has gone into a different log. */
  async moved({ db, call, now }, standing) {
    const account = await call(standing, routes.account());
    await db.write(
      (sql) =>
        account.household_id
          ? followAccount(sql, account, PLAN.moved, now())
          : loseLog(sql, 'moved'),
      'sync',
    );
  },
};
