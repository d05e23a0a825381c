import { KINDS, LIMITS, toInstant } from '#core';
import {
  countChanges,
  listChanges,
  listChildren,
  listLatest,
  recordOf,
} from '../models/records.js';
import { isSound } from '../models/soundness.js';
import { asFirstChilds } from './children.js';
import { describeHead } from './head.js';
import { describeMembers } from './members.js';

// About a week of the busiest lane, and little enough to cross a weak signal in a second or two.
const LATEST = { aLane: 100, bytes: 250_000 };

/** A seat, with who reads from it and whether that leaves any of its children out. */
export const readerOf = (seat, { user_id }, { children }) => ({
  ...seat,
  user_id,
  knowsChildren: Boolean(children),
  firstChildOnly: !children && seat.children > 1,
});

/** The first rows that fit in `bytes`, and always one. */
function within(rows, bytes) {
  let left = bytes;
  return rows.filter((row, at) => (left -= Buffer.byteLength(row.body)) >= 0 || at === 0);
}

/** Whoever asks for every child gets a record as it is stored, without its being parsed. */
function jsonOf(row, { knowsChildren, baby_id }) {
  if (knowsChildren) return row.body;
  if (row.one_child_view === 'hidden') return undefined;
  return JSON.stringify(asFirstChilds(recordOf(row), baby_id));
}

/** The lists of a page as JSON. */
function listsOf({ health }, reader, rows) {
  const bodies = Object.fromEntries(KINDS.map((kind) => [kind, []]));
  for (const row of rows) {
    if (!(row.kind in bodies && isSound(row))) {
      health.noteDamage(reader.household_id, row);
      continue;
    }
    const json = jsonOf(row, reader);
    if (json) bodies[row.kind].push(json);
  }
  return KINDS.map((kind) => `"${kind}":[${bodies[kind].join(',')}]`).join(',');
}

async function readLatest(db, reader, since) {
  const { household_id, baby_id, clock } = reader;
  if (since >= clock) return [];
  const children = reader.firstChildOnly ? [] : await listChildren(db, reader);
  const further = children.filter(({ id, deleted }) => id !== baby_id && !deleted);
  const childIds = [baby_id, ...further.map(({ id }) => id)];
  const rows = await listLatest(db, household_id, childIds, LATEST.aLane);
  const changed = rows.filter((row) => row.changed_at > since && row.changed_at <= clock);
  return within(changed, LATEST.bytes);
}

/** Resolves to the JSON of the page after `since`, of `most` records or fewer. */
export async function readPage(context, reader, query, most = LIMITS.pageRecords) {
  const { db, now } = context;
  const { since = 0, count, latest_since, children } = query;
  const { household_id, clock } = reader;
  const found = since < clock ? await listChanges(db, reader, since, most + 1) : [];
  // The page ends at the clock that was read with the membership. Later writes wait for the next
  // page, and its check, so nobody reads what was written after their removal.
  const due = found.filter((row) => row.changed_at <= clock);
  let rows = within(due.slice(0, most), LIMITS.pageBytes);
  const isCut = rows.length < due.length;
  const wantsLatest = latest_since !== undefined;
  const latest = isCut && wantsLatest && (await readLatest(db, reader, latest_since));
  // The page that first brings the latest records is kept short, so that they arrive at once.
  if (latest && latest_since <= since) rows = rows.slice(0, 1);

  const has_more = rows.length < found.length;
  const next = isCut ? rows.at(-1).changed_at : clock;
  const members = since < reader.members_changed_at ? await describeMembers(db, household_id) : [];
  const rest = JSON.stringify({
    members,
    next_since: toInstant(next),
    has_more,
    remaining: count && has_more ? await countChanges(db, reader, next) : undefined,
    head: wantsLatest || children ? await describeHead(db, reader, query) : undefined,
    server_time: toInstant(now()),
  });
  const latestLists = latest ? `"latest":{${listsOf(context, reader, latest)}},` : '';
  return `{${listsOf(context, reader, rows)},${latestLists}${rest.slice(1)}`;
}
