// What an event leads to, from each standing. These only decide: sync/account/ carries it out.
import { PHASE, STATE } from './standing.js';

/**
 * What a verified email means for this phone. `account` is the server's.
 *
 * @returns {{ question: string } | { entersLog: true } | {
 *   outcome: 'linked' | 'signed_in' | 'no_log',
 *   losesSeat: boolean,
 *   dropsIntent: boolean,
 *   fetchesEarlier: boolean,
 *   uploads: boolean,
 * }}
 */
export function decideSignIn(standing, account) {
  const { state, log_id, email, role, phase } = standing;
  const isSameUser = account.user_id === standing.user_id;
  if (log_id && email && email !== account.email) return { question: 'other_account' };

  const isElsewhere = account.household_id && account.household_id !== standing.household_id;
  // A join that a 401 interrupted has had its question already, and goes on by itself.
  if (isElsewhere && !(state === STATE.joining && isSameUser)) return { entersLog: true };

  const isLinking = Boolean(log_id) && !email;
  return {
    outcome: isLinking ? 'linked' : log_id ? 'signed_in' : 'no_log',
    // The account could not take the seat: the partner has been removed, or has lost their secret.
    losesSeat: role === 'member' && !account.household_id && !isSameUser,
    // A waiting deletion must not take with it the account that has just been signed in to.
    dropsIntent: state === STATE.asking || state === STATE.deleting,
    fetchesEarlier: isLinking && Boolean(account.previous_household_id && account.household_id),
    uploads: isLinking && phase === PHASE.deviceOnly,
  };
}

const UPKEEP_OF_STATE = {
  [STATE.joining]: 'resumeJoin',
  [STATE.fetchingEarlier]: 'fetchEarlierLog',
  [STATE.deleting]: 'finishDeletion',
  [STATE.toUpload]: 'createHousehold',
};

/** What a sync owes the account before any record moves, as a key of `UPKEEP`, or nothing. */
export function chooseUpkeep(standing) {
  const { state, role, to_remove } = standing;
  if (state in UPKEEP_OF_STATE) return UPKEEP_OF_STATE[state];
  if (standing.intent) return undefined;
  if (to_remove && role === 'owner') return 'repeatRemoval';
  return undefined;
}
