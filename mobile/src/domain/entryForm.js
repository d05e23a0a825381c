import { checkRecord, descriptionOf, toInstant } from '@baby-log/core';
import { readDetails } from './entryDetails.js';
import { readTimes } from './entryTimes.js';

/** The entry that the editor opens on when a parent adds one. It is not in the log yet. */
export function draftEntry(id, type, now) {
  const at = toInstant(now);
  return checkRecord('entries', { id, type, started_at: at, updated_at: at }).record;
}

/**
 * Lays what a parent has `touched` over an entry. Gives what to show (`description`, `inputs`,
 * `times`, `hasTimer`), the `changes` to store, the entry as `edited` by them, and an error code for
 * each input or time that can't be stored. A new entry `isHeldBack` until its times are right, so
 * that it never appears at a false one.
 */
export function readEntryForm(entry, touched, context) {
  const { inputs, hasTimer, ...details } = readDetails(entry, touched, context);
  const detailed = { ...entry, ...details.changes };
  const { times, ...timing } = readTimes(detailed, touched, context);
  const changes = Object.entries({ ...details.changes, ...timing.changes });
  const refused = inputs.filter(({ error }) => error).map(({ name, error }) => [name, error]);
  return {
    description: descriptionOf(detailed),
    edited: { ...detailed, ...timing.changes },
    inputs,
    times,
    hasTimer,
    changes: Object.fromEntries(changes.filter(([field, value]) => entry[field] !== value)),
    errors: { ...Object.fromEntries(refused), ...timing.errors },
    isHeldBack: Boolean(context.isNew) && Object.keys(timing.errors).length > 0,
  };
}
