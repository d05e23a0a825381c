// Where a phone stands. docs/accounts.md has the table of these states and of the events between.

/** Where a log stands with the server. It is stored with the log. */
export const PHASE = {
  deviceOnly: 'device_only',
  toUpload: 'to_upload',
  /** On the server, and not yet pulled to its end. */
  catchingUp: 'catching_up',
  live: 'live',
  /** A restored server has forgotten this member, who needs a new invite. */
  seatLost: 'seat_lost',
};

export const STATE = {
  noLog: 'no_log',
  ...PHASE,
  joining: 'joining',
  asking: 'asking',
  fetchingEarlier: 'fetching_earlier',
  deleting: 'deleting',
};

const STATE_OF_INTENT = {
  join: STATE.joining,
  question: STATE.asking,
  fetch_previous: STATE.fetchingEarlier,
  delete_account: STATE.deleting,
};

/** A saved intent comes first: the log's phase waits beneath it, and shows again when it ends. */
export const stateOf = ({ intent, phase }) =>
  intent ? STATE_OF_INTENT[intent.type] : (phase ?? STATE.noLog);

export const isOnServer = (phase) => phase === PHASE.catchingUp || phase === PHASE.live;

/** Whether a log has nothing more to come down. One that lost its seat half way still has. */
export const isWhole = ({ part_of, household_id }) => !part_of || part_of !== household_id;

/** Whether a log was cut loose from its household before all of it had come down. */
export const isCutShort = (log) => Boolean(log.was_cut_short || (log.part_of && isWhole(log)));

/** Whether records pass between phone and server in this state. A lost seat keeps trying. */
export const isSyncing = (state) => isOnServer(state) || state === STATE.seatLost;

/**
 * What holds sync up on the account's side, as a key under `account.notices`, or `null`.
 * `isSignedOut` says that the server has refused this phone's token, which can come in any state.
 */
export function blockerOf({ state, email }, isSignedOut) {
  if (state === STATE.deleting) return 'deleting';
  if (state === STATE.asking) return 'question';
  if (isSignedOut && email) return 'signed_out';
  if (state === STATE.joining) return 'joining';
  if (state === STATE.seatLost) return 'needs_invite';
  return isSignedOut ? 'secret_lost' : null;
}
