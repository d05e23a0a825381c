import { DAY_MS, STATED_FIELDS, toInstant } from '@baby-log/core';
import { isFuture } from '../domain/calendar.js';
import {
  hasJustBegun,
  hasJustEnded,
  isOpenSleep,
  opensSecondSleep,
  runningSleeps,
} from '../domain/sleep.js';
import { createRecord, editAlone, editRecord, RuleError } from './edits.js';
import { END_OF_TIME, entriesAround, findEntries, findEntry, selectEntries } from './entries.js';
import { CURRENT_LOG, findRecord, forChild } from './rows.js';

// A tap gives `{ entries, undo }`: what it wrote, and the changes that take it back. One of the four
// buttons also gives the `bare` entry that it made, for its chips to fill (see chips.js). What it
// did for other children is under `also` (see siblings.js).

const recentSleeps = (sql, now) => entriesAround(sql, now - DAY_MS, END_OF_TIME, ['sleep']);

/** The sleeps that the rules compare the entry `id` with. */
export const otherSleeps = async (sql, id, now) =>
  (await recentSleeps(sql, now)).filter((sleep) => sleep.id !== id);

const secondSleep = () => new RuleError({ error: 'sleep_already_open' });

function refuseSecondSleep(sleeps, now) {
  if (runningSleeps(sleeps, now).length > 0) throw secondSleep();
}

/** The tap that made `entry`. */
export const tapOf = (entry) => ({ entries: [entry], undo: { deleted: true } });

export async function logEntry(sql, type, now, startedAt = now) {
  const entry = await createRecord(sql, 'entries', { type, started_at: toInstant(startedAt) }, now);
  return { ...tapOf(entry), bare: entry };
}

export async function startSleep(sql, now) {
  const sleeps = await recentSleeps(sql, now);
  refuseSecondSleep(sleeps, now);
  // The partner's clock may be a little ahead, and a sleep begun before the last one's end is stale.
  const ends = sleeps.filter((sleep) => sleep.ended_at).map((sleep) => Date.parse(sleep.ended_at));
  const start = Math.max(now, ...ends.filter((end) => !isFuture(end, now)));
  return logEntry(sql, 'sleep', now, start);
}

/** Ends every running sleep, now or `at` an earlier time. `entries` is empty if there was none. */
export async function endSleep(sql, userId, now, at = now) {
  const entries = [];
  for (const { id, started_at } of runningSleeps(await recentSleeps(sql, now), now)) {
    const ended_at = toInstant(Math.max(at, Date.parse(started_at) + 1));
    entries.push(await editRecord(sql, 'entries', id, { ended_at, ended_by: userId }, now));
  }
  return { entries, undo: { ended_at: null, ended_by: null } };
}

/**
 * A tap on Sleep does what its button said, so it ends only if the parent saw a sleep running, the
 * one with `seenId`. Where the partner has done the same a moment ago, the tap writes nothing and
 * gives that sleep as `begun` or `ended`.
 */
export async function tapSleep(sql, seenId, userId, now) {
  if (!seenId) {
    const [begun] = runningSleeps(await recentSleeps(sql, now), now);
    return begun && hasJustBegun(begun, now) ? { entries: [], begun } : startSleep(sql, now);
  }
  const tap = await endSleep(sql, userId, now);
  if (tap.entries.length > 0) return tap;
  const seen = await findEntry(sql, seenId);
  return seen && hasJustEnded(seen, now) ? { ...tap, ended: seen } : startSleep(sql, now);
}

/** The open sleeps that went in the same write as this deleted one. */
const deletedWith = (sql, { id, baby_id, updated_at }) =>
  selectEntries(
    sql,
    `SELECT * FROM entries WHERE log_id = ${CURRENT_LOG} AND deleted = 1 AND undone IS NOT 1
     AND updated_at = ? AND id <> ? AND baby_id = ? AND type = 'sleep' AND ended_at IS NULL`,
    [updated_at, id, baby_id],
  );

/**
 * Sleeps that run side by side show as one, so its end, its deletion and its return are theirs too,
 * and none begins before it. Gives `[sleep, changes]` for each of the others.
 */
async function changesAlongside(sql, stored, edited, others, now) {
  const { deleted, started_at, ended_at, ended_by } = edited;
  if (stored.deleted) {
    const gone = isOpenSleep(stored) ? await deletedWith(sql, stored) : [];
    return gone.map((sleep) => [sleep, { deleted }]);
  }
  const [shown, ...alongside] = runningSleeps([stored, ...others], now);
  if (shown !== stored) return [];
  if (deleted) return alongside.map((sleep) => [sleep, { deleted }]);
  return alongside.map((sleep) => [
    sleep,
    {
      ...(sleep.started_at < started_at && { started_at }),
      ...(sleep.started_at < ended_at && { ended_at, ended_by }),
    },
  ]);
}

/** Edits an entry, but never into a second open sleep. */
export async function editEntry(sql, id, changes, now) {
  const stored = await findEntry(sql, id);
  if (stored?.type === 'sleep') {
    const edited = { ...stored, ...changes };
    const others = await otherSleeps(forChild(sql, stored.baby_id), stored.id, now);
    if (opensSecondSleep(stored, edited, others, now)) throw secondSleep();
    for (const [sleep, shared] of await changesAlongside(sql, stored, edited, others, now)) {
      await editRecord(sql, 'entries', sleep.id, shared, now);
    }
  }
  return editRecord(sql, 'entries', id, changes, now);
}

/** Whether anything that a tap wrote has been changed since. */
export async function isChangedSince(sql, tap) {
  const entries = [tap, ...Object.values(tap.also ?? {})].flatMap((each) => each.entries);
  const stored = await findEntries(
    sql,
    entries.map((entry) => entry.id),
  );
  const isAsWritten = (entry) =>
    stored.some(
      (now) =>
        now.deleted === entry.deleted &&
        now.baby_id === entry.baby_id &&
        STATED_FIELDS.entries.every((field) => now[field] === entry[field]),
    );
  return !entries.every(isAsWritten);
}

/** Whether an entry has never said more than its type and its time. */
const isBare = (entry) =>
  !entry.field_at &&
  STATED_FIELDS.entries.every((field) => !entry[field] || ['type', 'started_at'].includes(field));

/** Takes a tap back. An entry that it made goes to Recently deleted, unless it was bare. */
export async function undoTap(sql, { entries, undo, also = {} }, now) {
  for (const theirs of Object.values(also)) await undoTap(sql, theirs, now);
  const reopensSleep = entries[0].type === 'sleep' && undo.ended_at === null;
  if (reopensSleep) {
    const { baby_id } = await findEntry(sql, entries[0].id);
    refuseSecondSleep(await recentSleeps(forChild(sql, baby_id), now), now);
  }
  // A tap made one row. The partner's, should the two have been combined since, is not its to take.
  const edit = undo.deleted ? editAlone : editRecord;
  for (const { id } of entries) {
    const undone = undo.deleted && isBare(await findRecord(sql, 'entries', id));
    await edit(sql, 'entries', id, { ...undo, ...(undone && { undone }) }, now);
  }
}
