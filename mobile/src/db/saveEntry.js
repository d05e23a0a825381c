import { createRecord } from './edits.js';
import { findRecord } from './rows.js';
import { editEntry } from './taps.js';

/** Stores the editor's `changes` to an entry, adding it first if it `isNew`. */
export async function saveEntry(sql, entry, changes, { isNew, now }) {
  // Two saves can be under way at once: leaving, and the app going to the background.
  if (isNew && !(await findRecord(sql, 'entries', entry.id))) {
    return createRecord(sql, 'entries', { ...entry, ...changes }, now);
  }
  // Editing what the partner has just deleted brings it back: the last writer wins.
  return editEntry(sql, entry.id, { ...changes, deleted: false }, now);
}
