import { opensSecondSleep } from '../domain/sleep.js';
import { moveRecords } from './children.js';
import { RuleError } from './edits.js';
import { findEntry } from './entries.js';
import { forChild } from './rows.js';
import { otherSleeps } from './taps.js';

/** Gives an entry to another child, but never as a second open sleep. Gives it as it then stands. */
export async function moveEntry(sql, id, babyId, now) {
  const entry = await findEntry(sql, id);
  if (!entry) throw new RuleError({ error: 'record_gone' });
  const theirs = await otherSleeps(forChild(sql, babyId), entry.id, now);
  if (opensSecondSleep({ ...entry, deleted: true }, entry, theirs, now))
    throw new RuleError({ error: 'sleep_already_open' });
  await moveRecords(sql, 'entries', [entry.id, entry.otherHalf?.id], babyId, now);
  return findEntry(sql, id);
}
