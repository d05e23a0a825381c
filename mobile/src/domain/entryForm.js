import {
  checkRecord,
  descriptionOf,
  displacedBy,
  pick,
  STATED_FIELDS,
  toInstant,
} from '@baby-log/core';
import { readDetails } from './entryDetails.js';
import { inputsOf } from './entryInputs.js';
import { hasBecomeAnother, noteOfBoth, rivalsOf } from './entryMeanwhile.js';
import { readTimes } from './entryTimes.js';
import { hasTimer, moveStart } from './nursing.js';

const TIMES_AND_NOTE = ['started_at', 'ended_at', 'note'];

/** The entry that the editor opens on when a parent adds one. It is not in the log yet. */
export function draftEntry(id, type, start) {
  const at = toInstant(start);
  return checkRecord('entries', { id, type, started_at: at, updated_at: at }).record;
}

/** A draft that says all that `entry` does. */
export const copyAsDraft = (id, entry) => ({
  ...draftEntry(id, 'other', entry.started_at),
  ...pick(entry, ['type', 'baby_id', ...STATED_FIELDS.entries]),
});

function readOver(entry, touched, context) {
  const { started_at: start } = readTimes(entry, touched, context).changes;
  const ofMove = start && moveStart(entry, start, context.now);
  const details = readDetails({ ...entry, ...ofMove }, touched, context);
  const detailed = { ...entry, ...ofMove, ...details.changes };
  const { times, ...timing } = readTimes(detailed, touched, context);
  const refused = details.inputs
    .filter(({ error }) => error)
    .map(({ name, error }) => [name, error]);
  return {
    ...details,
    times,
    changes: { ...ofMove, ...details.changes, ...timing.changes },
    errors: { ...Object.fromEntries(refused), ...timing.errors },
    isHeldBack: context.isNew && Object.keys(timing.errors).length > 0,
  };
}

/**
 * Lays what a parent has `touched` over the `live` entry. Gives what to show (`description`,
 * `inputs`, `times`, `hasTimer`, `rivals`), the `changes` to store to its `entry`, that entry as
 * `edited` by them, and an error code for each input or time that can't be stored. An entry that
 * `isNew` `isHeldBack` until its times are right, so that it never appears at a false one.
 *
 * If the partner makes the live entry into something else, the form stays as it was, and
 * `isSecond`: its `entry` is then a new one, with the context's `spareId`.
 */
export function readEntryForm(live, touched, context) {
  const isSecond = hasBecomeAnother(live, touched);
  const entry = isSecond ? copyAsDraft(context.spareId, touched.seen.kind) : live;
  const isNew = isSecond || Boolean(context.isNew);
  const read = readOver(entry, touched, { ...context, isNew });
  const own = { ...read.changes, ...(!isSecond && noteOfBoth(live, touched, read.changes)) };
  const changes = Object.fromEntries(
    Object.entries(own).filter(([field, value]) => entry[field] !== value),
  );
  const edited = { ...entry, ...changes };
  const form = { ...read, entry, isNew, isSecond, changes, edited };
  const rivals = isSecond ? [] : rivalsOf(live, touched, form, context.units);
  return { ...form, rivals, description: descriptionOf(edited) };
}

/** What to add to `touched` when a parent gives the input `name` of their `form` a value. */
export function touch(form, touched, name, value) {
  const values = { ...form.inputs.find((input) => input.name === name)?.pins, [name]: value };
  if (form.isSecond) return values;
  const seen = { ...touched.seen };
  seen[name] ??= form.entry;
  // A detail is typed for the kind that is on screen, and a kind is chosen over all that is.
  if (!TIMES_AND_NOTE.includes(name)) seen.kind = form.entry;
  return { ...values, seen };
}

/**
 * Whether choosing `kind` would take away something that was typed, chosen or timed. The editor
 * then asks whether it is a second entry.
 */
export function wouldDisplace(live, touched, context, kind) {
  // The usual bottle was only offered.
  const form = readEntryForm(live, touched, { ...context, usualBottle: undefined });
  const { kindField } = form.description;
  const chosen = { ...form.edited, [kindField]: kind, at_breast: null };
  if (hasTimer(form.edited) && !descriptionOf(chosen).isNursing) return true;
  // What is typed in an input that both kinds have stays on screen.
  const { details } = descriptionOf(chosen);
  const names = inputsOf(chosen).flatMap(({ field, name }) =>
    details.includes(field) ? name : [],
  );
  const staysTyped = (field) =>
    form.entry[field] === null &&
    names.includes(form.inputs.find((input) => input.field === field)?.name);
  return displacedBy(form.edited, kind).some((field) => !staysTyped(field));
}
