import { emailRule } from '@baby-log/core';
import { ApiError } from '../../api/errors.js';
import { routes } from '../../api/routes.js';
import { isOnServer, PHASE, updateLog } from '../../db/logs.js';
import { readMembers } from '../../db/members.js';
import { loseLog } from '../../db/moves.js';
import { followMembers } from '../../db/partner.js';
import { adoptAccount, readPhone, saveIntent } from '../../db/phone.js';
import { isShared } from '../../domain/members.js';
import { HEALTHY, updateStatus } from '../status.js';
import { askQuestion, offerLog } from './question.js';

function cleanEmail(typed) {
  const { data } = emailRule.safeParse(typed);
  if (!data) throw new ApiError('email_invalid');
  return data;
}

/** The server refuses this too, but only if the phone still has a token to show it. */
async function refuseTwoSharedLogs(sql, phone, account) {
  const isElsewhere =
    account.user_id !== phone.user_id && account.household_id !== phone.household_id;
  if (!isElsewhere || !isOnServer(phone.phase) || !isShared(account.members)) return;
  if (isShared(await readMembers(sql))) throw new ApiError('different_logs');
}

/** Works out what a verified email means for this phone, and gives the outcome. */
async function settle(sql, account, now) {
  const phone = await readPhone(sql);
  const isElsewhere = account.household_id && account.household_id !== phone.household_id;

  if (phone.log_id && phone.email && phone.email !== account.email) {
    await askQuestion(sql, 'other_account', account);
    return 'question';
  }
  // A join that a 401 interrupted has had its question already, and goes on by itself.
  const isJoining = phone.intent?.type === 'join' && account.user_id === phone.user_id;
  if (isElsewhere && !isJoining) {
    return (await offerLog(sql, 'signed_in', account, now)) ? 'question' : 'signed_in';
  }

  // The account could not take the seat: the partner has been removed, or has lost their secret.
  const isSeatless = !account.household_id && account.user_id !== phone.user_id;
  if (isSeatless && phone.role === 'member') await loseLog(sql, 'moved');
  await adoptAccount(sql, account);
  // A waiting deletion must not take with it the account that has just been signed in to.
  if (['question', 'delete_account'].includes(phone.intent?.type)) await saveIntent(sql, null);
  if (!phone.log_id) return 'no_log';
  if (account.household_id === phone.household_id) await followMembers(sql, phone, account.members);
  if (phone.email) return 'signed_in';
  if (account.previous_household_id && account.household_id) {
    await saveIntent(sql, { type: 'fetch_previous', householdId: account.previous_household_id });
  }
  if (phone.phase === PHASE.deviceOnly) await updateLog(sql, { phase: PHASE.toUpload });
  return 'linked';
}

/** Linking an email, signing in on a new phone and signing in again are the same two steps. */
export function emailSteps({ db, session, status, exclusive, now }) {
  /**
   * Shows the server who this phone has been, so that the email can take over its id or its seat.
   * The secret is asked afresh: a dead token would be ignored, and a restore can lose the id.
   */
  async function bearerFor(phone, email) {
    const isOtherAccount = phone.email && phone.email !== email;
    if (!phone.log_id || isOtherAccount) return undefined;
    return session.signInWithSecret(phone);
  }

  return {
    /** Mails a code. Fails with `email_invalid`, `too_many_tries` or `mail_failed`. */
    async startEmail(email, language) {
      await session.send(routes.startEmail(cleanEmail(email), language));
    },

    /**
     * Fails with `code_wrong`, `code_expired`, `too_many_tries`, or `different_logs` (this phone and
     * the account are in two shared logs: leave one first). Records then move in the background.
     * A partner who gives the owner's email gets `owners_email`, until `asOwner` says that they are.
     *
     * @returns {Promise<'linked' | 'signed_in' | 'no_log' | 'question'>}
     *   `linked`: this phone's log now has an email. `signed_in`: the phone shows the account's log.
     *   `no_log`: neither has one, so go on to onboarding. `question`: see `readQuestion`.
     */
    verifyEmail: (typedEmail, code, { asOwner = false } = {}) =>
      exclusive(async (phone) => {
        const email = cleanEmail(typedEmail);
        const token = await bearerFor(phone, email);
        const request = routes.verifyEmail({ email, code, keep_seat: !asOwner });
        const account = await session.send(request, { token });
        await db.read((sql) => refuseTwoSharedLogs(sql, phone, account));
        await session.keepToken(account);
        const outcome = await db.write((sql) => settle(sql, account, now()), 'sync');
        updateStatus(status, HEALTHY);
        return outcome;
      }),
  };
}
