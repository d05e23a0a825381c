import { FORGOTTEN_STEPS, hasTimer, isTiming, TIMER_STEPS } from '../domain/nursing.js';
import { editRecord } from './edits.js';
import { findEntry } from './entries.js';
import { withTimerOnServerClock } from './timerClock.js';

// Each of these works on the timer as it is stored, which the partner may just have changed. It gives
// a tap (see taps.js), which is empty if the timer has been ended.

async function changeTimer(sql, id, now, changesOf) {
  const entry = await findEntry(sql, id);
  const made = entry && !entry.deleted && hasTimer(entry) && changesOf(entry);
  if (!made) return { entries: [] };
  const changes = await withTimerOnServerClock(sql, made);
  return {
    entries: [await editRecord(sql, 'entries', id, changes, now)],
    undo: Object.fromEntries(Object.keys(changes).map((field) => [field, entry[field]])),
  };
}

/** Takes one of the `TIMER_STEPS`. */
export const stepTimer = (sql, id, step, now) =>
  changeTimer(sql, id, now, (entry) => isTiming(entry, now) && TIMER_STEPS[step](entry, now));

/** Answers "Still nursing?" with one of the `FORGOTTEN_STEPS`. */
export const answerTimer = (sql, id, step, now) =>
  changeTimer(sql, id, now, (entry) => FORGOTTEN_STEPS[step](entry, now));

/**
 * Pauses, since a bottle is no time at the breast, and adds the `usual` top-up of `readHabits` that
 * the button showed. If there is none, or the feed has a top-up already, the tap `asksFor` the amount.
 */
export async function topUp(sql, id, usual, now) {
  let isAdded = false;
  const tap = await changeTimer(sql, id, now, (entry) => {
    if (!isTiming(entry, now)) return undefined;
    isAdded = Boolean(usual) && entry.amount_ml === null;
    const added = isAdded && { amount_ml: usual.amount_ml, milk: entry.milk ?? usual.milk };
    return { ...TIMER_STEPS.pause(entry, now), ...added };
  });
  return isAdded ? tap : { ...tap, asksFor: 'amount_ml' };
}
