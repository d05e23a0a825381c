import { KINDS, LIMITS, toInstant } from '#core';
import { findSeat } from '../models/members.js';
import { countChanges, listChanges, listLatest } from '../models/records.js';
import { findCaller } from '../models/tokens.js';
import { Refusal } from '../refusal.js';
import { requireSameHistory, requireSeat } from './access.js';
import { describeHead } from './head.js';
import { describeMembers } from './members.js';

// About a week of the busiest lane, and little enough to cross a weak signal in a second or two.
const LATEST = { aLane: 100, bytes: 250_000 };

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

/** The first rows that fit in `bytes`, and always one. */
function within(rows, bytes) {
  let left = bytes;
  return rows.filter((row, at) => (left -= Buffer.byteLength(row.body)) >= 0 || at === 0);
}

/** The lists of a page as JSON. Records go out as they are stored, without being parsed. */
function listsOf(rows) {
  const lists = KINDS.map((kind) => {
    const bodies = rows.filter((row) => row.kind === kind).map((row) => row.body);
    return `"${kind}":[${bodies.join(',')}]`;
  });
  return lists.join(',');
}

async function readLatest(db, { household_id, clock }, since) {
  const rows = since < clock ? await listLatest(db, household_id, LATEST.aLane) : [];
  const changed = rows.filter((row) => row.changed_at > since && row.changed_at <= clock);
  return within(changed, LATEST.bytes);
}

/** Resolves to the page's JSON. */
async function readPage({ db, now }, seat, { since = 0, count, latest_since }) {
  const { household_id, clock } = seat;
  const found =
    since < clock ? await listChanges(db, household_id, since, LIMITS.pageRecords + 1) : [];
  // The page ends at the clock that was read with the membership. Later writes wait for the next
  // page, and its check, so nobody reads what was written after their removal.
  const due = found.filter((row) => row.changed_at <= clock);
  let rows = within(due.slice(0, LIMITS.pageRecords), LIMITS.pageBytes);
  const isCut = rows.length < due.length;
  const wantsLatest = latest_since !== undefined;
  const latest = isCut && wantsLatest && (await readLatest(db, seat, latest_since));
  // The page that first brings the latest records is kept short, so that they arrive at once.
  if (latest && latest_since <= since) rows = rows.slice(0, 1);

  const has_more = rows.length < found.length;
  const next = isCut ? rows.at(-1).changed_at : clock;
  const members = since < seat.members_changed_at ? await describeMembers(db, household_id) : [];
  const rest = JSON.stringify({
    members,
    next_since: toInstant(next),
    has_more,
    remaining: count && has_more ? await countChanges(db, household_id, next) : undefined,
    head: wantsLatest ? describeHead(seat) : undefined,
    server_time: toInstant(now()),
  });
  return `{${listsOf(rows)},${latest ? `"latest":{${listsOf(latest)}},` : ''}${rest.slice(1)}`;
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
