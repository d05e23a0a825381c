import { pick } from '@baby-log/core';
import { createRecord } from './edits.js';
import { findRecord } from './rows.js';
import { editEntry } from './taps.js';

/** Stores a form's `changes` to its `entry`, adding that first if it `isNew`. Gives what is stored. */
export async function saveEntry(sql, { entry, changes, edited, timerEnd, isNew }, now) {
  // Two saves can be under way at once: leaving, and the app going to the background.
  if (isNew && !(await findRecord(sql, 'entries', entry.id))) {
    // A draft's own time of writing is only a stand-in, and may be days ago.
    const { updated_at, ...draft } = entry;
    return createRecord(sql, 'entries', { ...draft, ...changes }, now);
  }
  // A merge knows a typed side from a timed one by its being the later edit.
  if (timerEnd) await editEntry(sql, entry.id, timerEnd, now);
  const afterTimer = timerEnd && pick(edited, Object.keys(timerEnd));
  // Editing what the partner has just deleted brings it back: the last writer wins.
  return editEntry(sql, entry.id, { ...afterTimer, ...changes, deleted: false }, now);
}
