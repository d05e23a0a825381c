import { DAY_MS, RECORD_KINDS, toInstant } from '@baby-log/core';
import { FUTURE_ALLOWANCE_MS } from '../domain/entryForm.js';
import { opensSecondSleep, runningSleeps } from '../domain/sleep.js';
import { createRecord, editRecord, RuleError } from './edits.js';
import { END_OF_TIME, entriesAround, findEntries, findEntry } from './entries.js';

// A tap gives `{ entries, undo }`: what it wrote, and the changes that take it back.

const recentSleeps = (sql, now) => entriesAround(sql, now - DAY_MS, END_OF_TIME, ['sleep']);

/** The sleeps that the rules compare the entry `id` with. */
export const otherSleeps = async (sql, id, now) =>
  (await recentSleeps(sql, now)).filter((sleep) => sleep.id !== id && sleep.twin?.id !== id);

const secondSleep = () => new RuleError({ error: 'sleep_already_open' });

function refuseSecondSleep(sleeps, now) {
  if (runningSleeps(sleeps, now).length > 0) throw secondSleep();
}

export async function logEntry(sql, type, now, startedAt = now) {
  const entry = await createRecord(sql, 'entries', { type, started_at: toInstant(startedAt) }, now);
  return { entries: [entry], undo: { deleted: true, undone: true } };
}

export async function startSleep(sql, now) {
  const sleeps = await recentSleeps(sql, now);
  refuseSecondSleep(sleeps, now);
  // The partner's clock may be a little ahead, and a sleep begun before the last one's end is stale.
  const ends = sleeps.filter((sleep) => sleep.ended_at).map((sleep) => Date.parse(sleep.ended_at));
  const start = Math.max(now, ...ends.filter((end) => end <= now + FUTURE_ALLOWANCE_MS));
  return logEntry(sql, 'sleep', now, start);
}

/** Ends every running sleep. `entries` is empty if there was none. */
export async function endSleep(sql, userId, now) {
  const entries = [];
  for (const { id, started_at } of runningSleeps(await recentSleeps(sql, now), now)) {
    const ended_at = toInstant(Math.max(now, Date.parse(started_at) + 1));
    entries.push(await editRecord(sql, 'entries', id, { ended_at, ended_by: userId }, now));
  }
  return { entries, undo: { ended_at: null, ended_by: null } };
}

/** Sleeps that run side by side show as one, so an end given to that one is theirs too. */
async function endAlongside(sql, sleeps, { ended_at, ended_by }, now) {
  for (const { id, started_at } of sleeps) {
    if (started_at < ended_at) await editRecord(sql, 'entries', id, { ended_at, ended_by }, now);
  }
}

/** Edits an entry, but never into a second open sleep. */
export async function editEntry(sql, id, changes, now) {
  const stored = await findEntry(sql, id);
  if (stored?.type === 'sleep') {
    const edited = { ...stored, ...changes };
    const others = await otherSleeps(sql, id, now);
    if (opensSecondSleep(stored, edited, others, now)) throw secondSleep();
    const [shown, ...alongside] = runningSleeps([stored, ...others], now);
    if (shown === stored && edited.ended_at && !edited.deleted) {
      await endAlongside(sql, alongside, edited, now);
    }
  }
  return editRecord(sql, 'entries', id, changes, now);
}

/** Whether anything that a tap wrote has been changed since. */
export async function isChangedSince(sql, { entries }) {
  const stored = await findEntries(
    sql,
    entries.map((entry) => entry.id),
  );
  const differ = (a, b) =>
    a.id === b.id && RECORD_KINDS.entries.fields.some((field) => a[field] !== b[field]);
  return entries.some((entry) => stored.some((now) => differ(entry, now)));
}

export async function undoTap(sql, { entries, undo }, now) {
  if (undo.ended_at === null) refuseSecondSleep(await recentSleeps(sql, now), now);
  for (const { id } of entries) await editRecord(sql, 'entries', id, undo, now);
}
