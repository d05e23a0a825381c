import { allowing, ApiError, isRefusal } from '../../api/errors.js';
import { routes } from '../../api/routes.js';
import { checkDisplayName } from '../../db/account/profile.js';
import { describeMerge, listStamps } from '../../db/account/question.js';
import { newId } from '../../db/edits.js';
import { detachLog, enterLog, loseLog } from '../../db/account/moves.js';
import { addNotice } from '../../db/account/notices.js';
import { savePairing } from '../../db/account/pairing.js';
import { adoptAccount, saveIntent } from '../../db/account/phone.js';
import { LOGGED_KINDS } from '../../db/rows.js';
import { PLAN } from '../../db/account/setAside.js';
import { readStanding } from '../../db/account/standing.js';
import { findMember } from '../../domain/members.js';
import { isOnServer, STATE } from '../../domain/standing.js';
import { cancelQuestion } from './question.js';

/** Redeems the saved code, which can be repeated, and then moves in with one transaction. */
async function finishJoin({ db, call, now }, standing) {
  const { code, key, display_name, merge, pairing } = standing.intent;
  const log = await call(standing, routes.redeem({ code, key, display_name }));
  await db.write(async (sql) => {
    await savePairing(sql, standing.log_id, pairing);
    await enterLog(sql, log, merge ? PLAN.merge : PLAN.keep, now());
    await saveIntent(sql, null);
    await addNotice(sql, 'joined');
  }, 'sync');
}

/** Finishes a join that was cut short. No one waits for it, so a refusal is left as a notice. */
export async function resumeJoin(context, standing) {
  try {
    await finishJoin(context, standing);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await context.db.write(async (sql) => {
      await saveIntent(sql, null);
      await addNotice(sql, 'join_failed', { code: error.code });
    }, 'sync');
  }
}

/** For an anonymous parent whose secret is gone, as on a phone that was set up from a backup. */
async function becomeNewUser(sql) {
  const { phase } = await readStanding(sql);
  // The code may turn out to be no good, and the phone is then out of its log all the same.
  await (isOnServer(phase) ? loseLog(sql, 'moved') : detachLog(sql));
  await adoptAccount(sql, { user_id: newId(), email: null });
}

/** Both steps take the bare code, six characters of `INVITE_ALPHABET`, and the `key` of its link. */
export function joiningSteps(context) {
  const { db, call, exclusive, syncFully } = context;

  async function fetchPreview(invite) {
    // A lost seat is just what a new code is for.
    await syncFully().catch(allowing('unknown_household'));
    const standing = await db.read(readStanding);
    if (standing.state === STATE.asking) {
      // The account's own log may not be on this phone yet, and a join would leave it behind.
      if (standing.log_id) throw new ApiError('log_changed');
      // On a new phone, a code answers "Whose email is this?"
      await cancelQuestion(context, standing);
    }
    return call(standing, routes.redeem({ ...invite, preview: true }));
  }

  /** Has the server count what this phone's records would bring. It is sent only ids and stamps. */
  async function compare(standing, invite) {
    const brings = { entries: 0, measurements: 0, changed: 0 };
    for (const kind of LOGGED_KINDS) {
      for (const stamps of await db.read((sql) => listStamps(sql, kind))) {
        const counts = await call(standing, routes.compare(invite, kind, stamps));
        for (const name of Object.keys(brings)) brings[name] += counts[name];
      }
    }
    return brings;
  }

  return {
    /**
     * Looks a code up without using it. Fails with `code_not_valid`, `own_code`, `has_partner`,
     * `too_many_tries`, or `log_changed` while a question is open. Ask about merging if `own` is
     * not `null`.
     *
     * @returns {Promise<import('../../db/account/question.js').MergeChoice>}
     */
    previewInvite: (code, { key } = {}) =>
      exclusive(async ({ email }) => {
        const log = await fetchPreview({ code, key }).catch(async (error) => {
          if (error.code !== 'signed_out' || email) throw error;
          await db.write(becomeNewUser, 'sync');
          return fetchPreview({ code, key });
        });
        const standing = await db.read(readStanding);
        const ownLogId = standing.household_id === log.household_id ? null : standing.log_id;
        const choice = await db.read((sql) => describeMerge(sql, log, ownLogId));
        // A parent who has been in the log may have some of its records, or it some of theirs.
        if (choice.isRejoin || (choice.own && findMember(log.members, standing.user_id))) {
          choice.brings = await compare(standing, { code, key });
        }
        return choice;
      }),

    /**
     * Joins, after a preview. Without `merge`, this phone's records are set aside. `pairing` says
     * whose they are, and `displayName` defaults to the one in use.
     * Once this resolves the phone shows the shared log. Its own records
     * are merged in the background, when that log has come down.
     *
     * Fails as the preview does, or with `join_waiting`: the server's answer did not arrive. The
     * join is then saved and finishes by itself; the state is `joining` until then.
     */
    join: (code, { key, merge = true, pairing, displayName } = {}) =>
      exclusive(async (standing) => {
        const display_name = checkDisplayName(displayName ?? standing.display_name ?? '');
        const intent = { type: 'join', code, key, merge, pairing, display_name };
        await db.write((sql) => saveIntent(sql, intent), 'sync');
        try {
          await finishJoin(context, { ...standing, intent });
        } catch (error) {
          const mayHaveJoined = !isRefusal(error) && error.code !== 'too_many_tries';
          if (mayHaveJoined) throw new ApiError('join_waiting', { cause: error });
          await db.write((sql) => saveIntent(sql, standing.intent), 'sync');
          throw error;
        }
      }),
  };
}
