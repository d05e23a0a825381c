import { EMAIL_CODE_LENGTH, emailRule, LONG_EMAIL_CODE_LENGTH } from '@baby-log/core';
import { ApiError } from '../../api/errors.js';
import { routes } from '../../api/routes.js';
import { updateLog } from '../../db/logs.js';
import { readMembers } from '../../db/account/members.js';
import { loseLog } from '../../db/account/moves.js';
import { addNotice } from '../../db/account/notices.js';
import { followMembers } from '../../db/account/partner.js';
import { adoptAccount, hasShared, saveIntent } from '../../db/account/phone.js';
import { PLAN, summariseCurrent } from '../../db/account/setAside.js';
import { readStanding } from '../../db/account/standing.js';
import { isShared } from '../../domain/members.js';
import { isOnServer, PHASE, STATE } from '../../domain/standing.js';
import { decideSignIn } from '../../domain/transitions.js';
import { HEALTHY, updateStatus } from '../status.js';
import { forgetAccount } from './clearing.js';
import { ignoreServerFailure } from './failures.js';
import { followAccount, saveQuestion } from './question.js';

function cleanEmail(typed) {
  const { data } = emailRule.safeParse(typed);
  if (!data) throw new ApiError('email_invalid');
  return data;
}

/** The server refuses this too, but only if the phone still has a token to show it. */
async function refuseTwoSharedLogs(sql, standing, account) {
  const isElsewhere =
    account.user_id !== standing.user_id && account.household_id !== standing.household_id;
  if (!isElsewhere || !isOnServer(standing.phase) || !isShared(account.members)) return;
  if (isShared(await readMembers(sql))) throw new ApiError('different_logs');
}

/** Carries out what a verified email means for this phone, and gives the outcome. */
async function settleSignIn(sql, account, { asOwner }, now) {
  const standing = await readStanding(sql);
  const hasPast = (await hasShared(sql)) || (await summariseCurrent(sql)).records > 0;
  const plan = decideSignIn(standing, account, { hasPast, asOwner });
  if (plan.question) {
    await saveQuestion(sql, plan.question, account);
    return 'question';
  }
  if (plan.entersLog) {
    await followAccount(sql, account, PLAN.moved, now);
    return 'signed_in';
  }

  if (plan.losesSeat) await loseLog(sql, 'moved');
  await adoptAccount(sql, account);
  if (plan.dropsIntent) await saveIntent(sql, null);
  if (standing.log_id && account.household_id === standing.household_id) {
    await followMembers(sql, standing, account.members);
  }
  if (plan.fetchesEarlier) {
    await saveIntent(sql, { type: 'fetch_previous', householdId: account.previous_household_id });
  }
  if (plan.uploads) await updateLog(sql, { phase: PHASE.toUpload });
  if (plan.notice) await addNotice(sql, plan.notice);
  return plan.outcome;
}

/** Linking an email, signing in on a new phone and signing in again are the same two steps. */
export function emailSteps(context) {
  const { db, session, status, exclusive, syncFully, now } = context;

  /**
   * Shows the server who this phone has been, so that the email can take over its id or its seat.
   * The secret is asked afresh: a dead token would be ignored, and a restore can lose the id.
   */
  async function bearerFor(standing, email) {
    const isOtherAccount = standing.email && standing.email !== email;
    if (!standing.log_id || isOtherAccount) return undefined;
    try {
      // Failing that, the token that it has saves the account from counting this phone twice.
      return (await session.signInWithSecret(standing)) ?? (await session.tokenOf(standing));
    } catch (error) {
      if (error.code !== 'account_deleted') throw error;
      // This phone's own deletion got through, which is no news to its parent.
      if (standing.state === STATE.deleting) return undefined;
      // Going on would make the account anew, and the parent is told before that.
      await forgetAccount(context);
      throw error;
    }
  }

  return {
    /**
     * Mails a code that works on this phone only, and resolves to its length. Fails with
     * `email_invalid`, `too_many_tries` or `mail_failed`.
     */
    async startEmail(email, language) {
      const request = { email: cleanEmail(email), language, secret: await session.deviceSecret() };
      try {
        await session.send(routes.startEmail(request));
        return EMAIL_CODE_LENGTH;
      } catch (error) {
        if (error.code !== 'long_code_needed') throw error;
        await session.send(routes.startEmail({ ...request, long_code: true }));
        return LONG_EMAIL_CODE_LENGTH;
      }
    },

    /**
     * Fails with `code_wrong`, `code_expired`, `too_many_tries`, or `different_logs` (this phone and
     * the account are in two shared logs: leave one first). Records then move in the background.
     * A partner who gives the owner's email gets `owners_email`, until `asOwner` says that they are.
     *
     * @returns {Promise<'linked' | 'signed_in' | 'no_log' | 'question' | string>}
     *   `linked`: this phone's log now has an email. `signed_in`: the phone shows the account's log.
     *   `no_log`: neither has one, so go on to onboarding. `question`: see `readQuestion`.
     *   `was_removed` and `log_was_deleted`: as `no_log`, for an account that had one.
     */
    verifyEmail: (typedEmail, code, { asOwner = false } = {}) =>
      exclusive(async (standing) => {
        const email = cleanEmail(typedEmail);
        const token = await bearerFor(standing, email);
        const secret = await session.deviceSecret();
        const request = routes.verifyEmail({ email, code, secret, keep_seat: !asOwner });
        const account = await session.send(request, { token });
        await db.read((sql) => refuseTwoSharedLogs(sql, standing, account));
        await session.keepToken(account);
        const outcome = await db.write(
          (sql) => settleSignIn(sql, account, { asOwner }, now()),
          'sync',
        );
        updateStatus(status, HEALTHY);
        if ((await db.read(readStanding)).state !== STATE.fetchingEarlier) return outcome;
        // The earlier log's question pauses sync, so it is asked while the parent is still here.
        await syncFully().catch(ignoreServerFailure);
        return (await db.read(readStanding)).state === STATE.asking ? 'question' : outcome;
      }),
  };
}
