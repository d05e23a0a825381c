import { findSeat } from '../models/members.js';
import { findCaller } from '../models/tokens.js';
import { Refusal } from '../refusal.js';
import { requireSameHistory, requireSeat } from './access.js';
import { noteReader } from './children.js';
import { readerOf, readPage } from './page.js';

async function seatToRead(db, caller, query) {
  const { household_id = caller.household_id, previous } = query;
  // The caller comes with their usual seat, so an idle poll asks the database nothing more.
  const seat =
    household_id === caller.household_id
      ? caller
      : await findSeat(db, household_id, caller.user_id);
  const isOwnEarlierLog = previous && seat?.role === 'owner';
  if (!isOwnEarlierLog) await requireSeat(db, caller.user_id, seat);
  await requireSameHistory(db, seat, query);
  return seat;
}

/** Resolves to the page's JSON. */
export async function pull(context, caller, query) {
  const seat = await seatToRead(context.db, caller, query);
  await noteReader(context, seat, caller.user_id, query.children);
  return readPage(context, readerOf(seat, caller, query), query);
}

/** Resolves to the next page once there is one, or to an empty page when the watch ends. */
export async function pullWhenChanged(context, { token_hash, user_id }, query, waiter) {
  // Checked afresh each time: the parent may have signed out or been removed while waiting.
  const readSeat = async () => {
    const caller = await findCaller(context.db, token_hash);
    if (!caller) throw new Refusal('unauthorized');
    return seatToRead(context.db, caller, query);
  };
  let seat = await readSeat();
  while (seat.clock <= (query.since ?? 0) && (await waiter.next())) seat = await readSeat();
  return readPage(context, readerOf(seat, { user_id }, query), query);
}
