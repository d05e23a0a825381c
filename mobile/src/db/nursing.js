import { isTiming, TIMER_STEPS } from '../domain/nursing.js';
import { editRecord } from './edits.js';
import { findEntry } from './entries.js';

/**
 * Takes one of the `TIMER_STEPS` from the timer as it is stored, which the partner may just have
 * changed, and makes any `further` changes. Gives a tap (see taps.js), empty if the timer is off.
 */
export async function stepTimer(sql, id, step, now, further) {
  const entry = await findEntry(sql, id);
  if (!entry || entry.deleted || !isTiming(entry, now)) return { entries: [] };
  const changes = { ...TIMER_STEPS[step](entry, now), ...further };
  return {
    entries: [await editRecord(sql, 'entries', id, changes, now)],
    undo: Object.fromEntries(Object.keys(changes).map((field) => [field, entry[field]])),
  };
}
