import { findEntry } from './entries.js';
import { readHabits } from './habits.js';
import { otherSleeps } from './taps.js';

/**
 * What the editor needs to know of the entry with an `id`, and of the others. Until that is stored
 * it is the `draft`, and `isNew`. Once the editor has stored a second entry, under its `spareId`, it
 * goes on with that one.
 */
export async function openEntry(sql, { id, spareId, draft }, now) {
  const stored = (await findEntry(sql, spareId)) ?? (await findEntry(sql, id));
  const entry = stored ?? draft;
  if (!entry) return {};
  const habits = await readHabits(sql, entry.type, now);
  return {
    entry,
    isNew: !stored,
    spareId,
    otherSleeps: entry.type === 'sleep' ? await otherSleeps(sql, entry.id, now) : [],
    habits: { ...habits, others: habits.others?.filter((other) => other.id !== entry.id) },
  };
}
