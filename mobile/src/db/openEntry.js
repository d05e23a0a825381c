import { findEntry } from './entries.js';
import { readHabits } from './habits.js';
import { CURRENT_LOG, forChild, SHOWN_CHILD } from './rows.js';
import { otherSleeps } from './taps.js';

/** A draft is for the child on screen, unless it names another of this log's. */
async function withChild(sql, draft) {
  const child = await sql.first(
    `SELECT coalesce((SELECT id FROM babies WHERE log_id = ${CURRENT_LOG} AND id = ?), ${SHOWN_CHILD}) AS baby_id`,
    [draft.baby_id],
  );
  return { ...draft, ...child };
}

/**
 * What the editor needs to know of the entry with an `id`, and of its child's other entries. Until
 * it is stored it is the `draft`, and `isNew`. Once the editor has stored a second entry, under its
 * `spareId`, it goes on with that one.
 */
export async function openEntry(sql, { id, spareId, draft }, now) {
  const stored = (await findEntry(sql, spareId)) ?? (await findEntry(sql, id));
  const entry = stored ?? (draft && (await withChild(sql, draft)));
  if (!entry) return {};
  const ofChild = forChild(sql, entry.baby_id);
  const habits = await readHabits(ofChild, entry.type, now);
  return {
    entry,
    isNew: !stored,
    spareId,
    otherSleeps: entry.type === 'sleep' ? await otherSleeps(ofChild, entry.id, now) : [],
    habits: { ...habits, others: habits.others?.filter((other) => other.id !== entry.id) },
  };
}
