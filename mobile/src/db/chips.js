import { DAY_MS } from '@baby-log/core';
import {
  canShare,
  changesOfChip,
  chipsFor,
  hasSameDetails,
  isSameChip,
  takesSeveral,
} from '../domain/chips.js';
import { isNursing, timedNursingOf } from '../domain/nursing.js';
import { editRecord } from './edits.js';
import { END_OF_TIME, entriesBetween, findEntry } from './entries.js';
import { stepTimer } from './nursing.js';
import { forChild } from './rows.js';
import { isChangedSince, logEntry, tapOf, undoTap } from './taps.js';
import { withTimerOnServerClock } from './timerClock.js';

// A chip adds, and takes away only what a chip of the same tap gave. Each press gives the tap anew (see
// taps.js), with a pick for each chip that holds: `{ chip, entry, undo }`, the entry as the chip left it
// and the changes that take the chip back.

/** The chips to offer with a tap. Only one that made a bare entry has any. */
export function chipsOf({ bare, picks = [], also = {} }, habits) {
  const chosen = picks.map((pick) => pick.chip);
  const chips = bare ? chipsFor(bare, habits, chosen) : [];
  const siblings = Object.keys(also).length;
  return chips.filter((chip) => siblings === 0 || canShare(chip, siblings));
}

/** Edits one of a tap's entries, and keeps the changes on the tap, so that Undo knows them for its own. */
async function edit(sql, tap, id, changes, now) {
  const edited = await editRecord(sql, 'entries', id, changes, now);
  const entries = tap.entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry));
  return { edited, tap: { ...tap, entries } };
}

/** Removes one of the tap's entries and gives the tap without it, unless someone has added to it. */
async function withoutEntry(sql, tap, entry, now) {
  if (await isChangedSince(sql, tapOf(entry))) return undefined;
  await undoTap(sql, tapOf(entry), now);
  return { ...tap, entries: tap.entries.filter(({ id }) => id !== entry.id) };
}

const bareEntryOf = ({ entries, picks }) =>
  entries.find(({ id }) => !picks.some((pick) => pick.id === id));

/** Gives the tap without a pick, or `undefined` if someone has built on that since. */
async function takeBack(sql, tap, pick, now) {
  if (!hasSameDetails(await findEntry(sql, pick.id), pick.entry)) return undefined;
  const rest = { ...tap, picks: tap.picks.filter((each) => each !== pick) };
  const entry = tap.entries.find(({ id }) => id === pick.id);
  const fewer = tap.entries.length > 1 && (await withoutEntry(sql, rest, entry, now));
  return fewer || (await edit(sql, rest, pick.id, pick.undo, now)).tap;
}

/** Gives a chip to the tap's bare entry, or to one of its own where it does not fit that. */
async function add(sql, tap, chip, now) {
  const bare = bareEntryOf(tap);
  const stored = bare && (await findEntry(sql, bare.id));
  const made =
    stored?.baby_id === tap.bare.baby_id && !stored.deleted && changesOfChip(stored, chip);
  if (!made) {
    const { type, started_at } = tap.bare;
    const { entries } = await logEntry(sql, type, now, Date.parse(started_at));
    return add(sql, { ...tap, entries: [...entries, ...tap.entries] }, chip, now);
  }
  const changes = await withTimerOnServerClock(sql, made);
  const undo = Object.fromEntries(Object.keys(changes).map((field) => [field, stored[field]]));
  const { edited, tap: filled } = await edit(sql, tap, bare.id, changes, now);
  return { ...filled, picks: [{ chip, id: bare.id, entry: edited, undo }, ...tap.picks] };
}

/** A side that is chosen while a timer runs goes on with that feed, in place of the tap's new one. */
async function carryOn(sql, tap, chip, now) {
  if (!isNursing({ type: tap.bare.type, feed_kind: chip.kind })) return undefined;
  const feeds = await entriesBetween(sql, now - DAY_MS, END_OF_TIME, ['feed']);
  const timed = timedNursingOf(feeds, now);
  if (!timed) return undefined;
  const bare = bareEntryOf(tap);
  if (bare) await withoutEntry(sql, tap, bare, now);
  const step = timed.feed_kind === chip.kind ? 'resume' : 'switch';
  return { ...(await stepTimer(sql, timed.id, step, now)), isCarriedOn: true };
}

/**
 * Presses one of a tap's chips, and gives the tap as it then stands.
 *
 * - Of Feed's and Diaper's chips one holds, so each takes the place of the last.
 * - Of Other's, the first fills the entry, each further one makes its own, and a second press takes
 *   one back. If its entry has been changed meanwhile that stays, and the tap says `isKept`.
 * - If the tap `isCarriedOn`, it has become a step of the running timer.
 */
export async function pressChip(ofAnyChild, { picks = [], isKept, ...rest }, chip, now) {
  const sql = forChild(ofAnyChild, rest.bare.baby_id);
  let tap = { ...rest, picks };
  if (takesSeveral(tap.bare)) {
    const pick = picks.find((each) => isSameChip(each.chip, chip));
    if (pick) return (await takeBack(sql, tap, pick, now)) ?? { ...tap, isKept: true };
  } else if (picks.length > 0) {
    if (chip.isChosen && !chip.food) return tap;
    tap = (await takeBack(sql, tap, picks[0], now)) ?? { ...tap, picks: [] };
  }
  return (await carryOn(sql, tap, chip, now)) ?? add(sql, tap, chip, now);
}
