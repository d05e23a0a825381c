import { checkField, descriptionOf, displacedBy, joinNotes, spelling } from '@baby-log/core';
import { inputsOf, shownBy } from './entryInputs.js';

// The partner can change an entry while it is open here. `touched.seen` holds, for each input, the
// entry as it stood when the parent first touched that input, so that what came later is known.
// That of the `kind` is renewed by a touch of any detail.

const TIMES = ['started_at', 'ended_at'];

/** Wet and dirty are one diaper, and left and right one nursing. */
const isSameThing = (a, b) =>
  a.kind === b.kind || (a.isNursing && b.isNursing) || a.kindField === 'diaper_kind';

function namesAnotherMedicine(entry, { medicine_name: typed, seen }) {
  const theirs = entry.medicine_name;
  if (!typed?.trim() || !theirs || theirs === seen.kind.medicine_name) return false;
  return spelling(typed) !== spelling(theirs);
}

/** Whether the entry has become something that what the parent chose or typed does not fit. */
export function hasBecomeAnother(entry, touched) {
  const seen = touched.seen?.kind;
  if (!seen) return false;
  const [before, theirs] = [seen, entry].map(descriptionOf);
  if (!touched.kind) {
    const typed = inputsOf(seen).filter(({ name }) => touched[name] !== undefined);
    const mine = { type: seen.type, [before.kindField]: before.kind, at_breast: seen.at_breast };
    for (const { field, name } of typed) mine[field] = touched[name];
    const isDisplaced = before.kind !== theirs.kind && displacedBy(mine, theirs.kind).length > 0;
    return isDisplaced || namesAnotherMedicine(entry, touched);
  }
  const mine = descriptionOf({ type: seen.type, [before.kindField]: touched.kind });
  if (isSameThing(mine, theirs)) return namesAnotherMedicine(entry, touched);
  const isRenamed = (theirs.kind !== null || theirs.isNursing) && !isSameThing(before, theirs);
  return (
    isRenamed || displacedBy(entry, touched.kind).some((field) => entry[field] !== seen[field])
  );
}

/** The note to store, with the partner's after the parent's own, if one came while they typed. */
export function noteOfBoth(entry, touched, changes) {
  const seen = touched.seen?.note;
  if (!seen || !entry.note || entry.note === seen.note || !('note' in changes)) return {};
  const { value, error } = checkField('entries', 'note', joinNotes(changes.note, entry.note));
  return error ? {} : { note: value };
}

/**
 * The values that came after the parent had begun to state their own, and that `changes` would
 * replace. Each is `{ name, field, control, value }`, with the value as its input would show it.
 */
export function rivalsOf(entry, touched, { inputs, changes }, units) {
  const { kindField } = descriptionOf(entry);
  const plain = (name, field) => ({ name, field, show: (each) => each[field] });
  const boxes = [
    plain('kind', kindField),
    ...inputs.map((input) => ({ ...input, show: (each) => shownBy(input, each, units) })),
    ...TIMES.map((time) => plain(time, time)),
  ];
  return boxes.flatMap(({ name, field, control, show }) => {
    const seen = touched[name] !== undefined && touched.seen?.[name];
    const value = seen && field in changes && show(entry);
    const isKept = field === 'note' && changes.note?.includes(value);
    return value && value !== show(seen) && !isKept ? [{ name, field, control, value }] : [];
  });
}
