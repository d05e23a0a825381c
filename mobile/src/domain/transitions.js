// What an event leads to, from each standing. These only decide: sync/account/ carries it out.
import { findMember, partnerOf } from './members.js';
import { PHASE, STATE } from './standing.js';

/** Couples share addresses, so an email does not show that this phone's parent is its `holder`. */
export function mayBeSomeoneElse({ user_id, display_name }, holder) {
  if (!holder || holder.user_id === user_id) return false;
  return !display_name || display_name !== holder.display_name;
}

const WORD_OF_SEAT = { removed: 'was_removed', household_deleted: 'log_was_deleted' };

/**
 * What a verified email means for this phone. `account` is the server's, and `hasPast` says that the
 * phone has records, or has shared a log. With `asOwner` the parent has said that they own this log.
 * The phone does one of three things:
 * - asks a `question` and changes nothing yet;
 * - `entersLog`: goes into the account's log;
 * - keeps the log that it has, if any, with the `outcome` and whatever else is set.
 *
 * @returns {{ question: string } | { entersLog: true } | {
 *   outcome: 'linked' | 'signed_in' | 'no_log' | 'was_removed' | 'log_was_deleted',
 *   losesSeat: boolean,
 *   dropsIntent: boolean,
 *   fetchesEarlier: boolean,
 *   uploads: boolean,
 *   notice?: string,
 * }}
 */
export function decideSignIn(standing, account, { hasPast, asOwner }) {
  const { state, log_id, email, role, phase } = standing;
  const isSameUser = account.user_id === standing.user_id;
  if (log_id && email && email !== account.email) return { question: 'other_account' };

  const holder = findMember(account.members, account.user_id);
  const isElsewhere = account.household_id && account.household_id !== standing.household_id;
  // A join that a 401 interrupted has had its question already, and goes on by itself.
  if (isElsewhere && !(state === STATE.joining && isSameUser)) {
    const asks = !isSameUser && (hasPast || mayBeSomeoneElse(standing, holder));
    return asks ? { question: 'signed_in' } : { entersLog: true };
  }

  // The server asks this itself of a partner whom it still knows.
  if (role === 'member' && holder?.role === 'owner' && !isSameUser && !asOwner) {
    return { question: 'signed_in' };
  }

  const isLinking = Boolean(log_id) && !email;
  // The account could not take the seat: the partner has been removed, or has lost their secret.
  const losesSeat = role === 'member' && !account.household_id && !isSameUser;
  const lastSeat = WORD_OF_SEAT[account.why_no_log];
  return {
    outcome: log_id ? (isLinking ? 'linked' : 'signed_in') : (lastSeat ?? 'no_log'),
    losesSeat,
    // A waiting deletion must not take with it the account that has just been signed in to.
    dropsIntent: state === STATE.asking || state === STATE.deleting,
    fetchesEarlier: isLinking && Boolean(account.previous_household_id && account.household_id),
    uploads: isLinking && phase === PHASE.deviceOnly,
    // A phone that was in that log itself hears of it from its own sync.
    notice: log_id && !isSameUser ? lastSeat : undefined,
  };
}

/**
 * Whether a phone that is in no log on the server goes into the one that its account is in. It does
 * not go back to the very seat that it saw end, which only a restore can have brought back.
 */
export function followsAccount(standing, account) {
  const seat = findMember(account.members, account.user_id);
  return Boolean(seat) && seat.joined_at !== standing.joined_at;
}

/**
 * What deleting the account does, as keys under `deleteAccount.effects`. `account` is the server's,
 * or `null` for a parent whose records never left the phone.
 */
export function effectsOfDeletion(account) {
  if (!account) return ['phoneOnly'];
  const role = findMember(account.members, account.user_id)?.role;
  const hasPartner = Boolean(partnerOf(account.members, account.user_id));
  const partnersFate = account.partner_phones === 0 ? 'partnerLoses' : 'partnerKeepsCopy';
  return [
    account.email ? 'emailAndPhone' : 'phone',
    role === 'owner' && 'log',
    role === 'owner' && hasPartner && partnersFate,
    role === 'member' && 'ownerKeeps',
    account.named_elsewhere && 'earlierShared',
    account.email && account.phones > 1 && 'otherPhones',
    'final',
  ].filter(Boolean);
}

const UPKEEP_OF_INTENT = {
  [STATE.joining]: 'resumeJoin',
  [STATE.fetchingEarlier]: 'fetchEarlierLog',
  [STATE.deleting]: 'finishDeletion',
};

/** What a phone owes the server before any record moves. */
function chooseFirst(standing, taken) {
  const { state, role, cursor, last_shut_out, to_remove, to_end_others, to_claim } = standing;
  // Once the cursor is past a shut-out, a server that has lost it refuses this phone's history.
  if (last_shut_out > (cursor ?? '') && !taken.has('repeatShutOuts')) return 'repeatShutOuts';
  if (to_end_others) return 'endOthersAgain';
  if (state === STATE.toUpload) return 'createHousehold';
  if (to_remove && role === 'owner') return 'repeatRemoval';
  return to_claim ? 'claimEarlierId' : undefined;
}

/**
 * What a sync is to do for the account next, as a key of `UPKEEP`, or nothing. `taken` has the names
 * of the steps that it has finished.
 */
export function chooseUpkeep(standing, { wantsPull, taken }) {
  const { state, email, has_plan, to_send, to_purge, to_sign_out, to_fetch, waiting } = standing;
  const isDue = (step) => wantsPull && !taken.has(step);
  if (standing.intent?.setAsideId) return isDue('checkQuestion') ? 'checkQuestion' : undefined;
  if (standing.intent) return UPKEEP_OF_INTENT[state];
  if (to_sign_out && isDue('finishSignOut')) return 'finishSignOut';

  if (state === STATE.noLog || state === STATE.deviceOnly) {
    if (has_plan && state === STATE.deviceOnly) return 'settlePlan';
    if (to_purge) return 'purgeErased';
    return email && isDue('checkAccount') ? 'checkAccount' : undefined;
  }

  const first = chooseFirst(standing, taken);
  if (first || state !== STATE.live) return first;
  if (has_plan && taken.has('pull')) return 'settlePlan';
  // The partner is told of a merge once its records are there.
  if (waiting.length > 0) return undefined;
  // A full log refuses this too, and must still be read.
  if (to_send && (taken.has('pull') || !wantsPull)) return 'sendProfile';
  if (to_fetch.length > 0 && taken.has('pull')) return 'offerEarlierLog';
  return to_purge && taken.has('pull') ? 'purgeErased' : undefined;
}
