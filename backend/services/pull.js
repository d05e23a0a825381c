import { KINDS, LIMITS, toInstant } from '#core';
import { findSeat, listMembers } from '../models/members.js';
import { countChanges, listChanges } from '../models/records.js';
import { findCaller } from '../models/tokens.js';
import { Refusal } from '../refusal.js';
import { requireSameHistory, requireSeat } from './access.js';
import { describeMember } from './members.js';

async function seatToRead(db, caller, { household_id = caller.household_id, seen, previous }) {
  // The caller comes with their usual seat, so an idle poll asks the database nothing more.
  const seat =
    household_id === caller.household_id
      ? caller
      : await findSeat(db, household_id, caller.user_id);
  const isOwnEarlierLog = previous && seat?.role === 'owner';
  if (!isOwnEarlierLog) await requireSeat(db, caller.user_id, seat);
  await requireSameHistory(db, seat, seen);
  return seat;
}

/** Resolves to the page's JSON. Records go out as they are stored, without being parsed. */
async function readPage({ db, now }, seat, { since = 0, count }) {
  const { household_id, clock } = seat;
  const found =
    since < clock ? await listChanges(db, household_id, since, LIMITS.pageRecords + 1) : [];
  // The page ends at the clock that was read with the membership. Later writes wait for the next
  // page, and its check, so nobody reads what was written after their removal.
  const rows = found.slice(0, LIMITS.pageRecords).filter((row) => row.changed_at <= clock);
  const has_more = rows.length < found.length;
  const next = has_more && rows.length === LIMITS.pageRecords ? rows.at(-1).changed_at : clock;
  const members = since < seat.members_changed_at ? await listMembers(db, household_id) : [];

  const lists = KINDS.map((kind) => {
    const bodies = rows.filter((row) => row.kind === kind).map((row) => row.body);
    return `"${kind}":[${bodies.join(',')}]`;
  });
  const rest = JSON.stringify({
    members: members.map(describeMember),
    next_since: toInstant(next),
    has_more,
    remaining: count && has_more ? await countChanges(db, household_id, next) : undefined,
    server_time: toInstant(now()),
  });
  return `{${lists.join(',')},${rest.slice(1)}`;
}

export async function pull(context, caller, query) {
  return readPage(context, await seatToRead(context.db, caller, query), query);
}

/** Resolves to the next page once there is one, or to an empty page when the watch ends. */
export async function pullWhenChanged(context, { token_hash }, query, waiter) {
  // Checked afresh each time: the parent may have signed out or been removed while waiting.
  const readSeat = async () => {
    const caller = await findCaller(context.db, token_hash);
    if (!caller) throw new Refusal('unauthorized');
    return seatToRead(context.db, caller, query);
  };
  let seat = await readSeat();
  while (seat.clock <= (query.since ?? 0) && (await waiter.next())) seat = await readSeat();
  return readPage(context, seat, query);
}
