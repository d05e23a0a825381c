import { fieldsOf, isBlank, isWritten } from './fields.js';
import { stampOf } from './stamps.js';

/**
 * What a live record of a private copy does when it is merged into a log: 'added', 'changed' or
 * `null`. `stored` is the log's record of that id, if it has one. The copy's stamps show every edit,
 * so a server can count for a parent who has not yet agreed to send it anything else.
 */
export function effectOfCopy(kind, copy, stored) {
  if (!stored || (stored.deleted && stored.undone)) return 'added';
  const isLater = (field) => stampOf(copy, field) > stampOf(stored, field);
  if (stored.deleted) return copy.field_at && isLater('deleted') ? 'added' : null;
  // Every edit stamps `deleted`, and `rest` stands for the fields that none has touched.
  const { deleted, rest, ...edited } = copy.field_at ?? {};
  // What a server of 1.0 dropped is as old as the record, and is in the copy alone.
  const wasDropped = (field) => !isBlank(copy[field]) && !isWritten(stored, field);
  const isAhead = Object.keys(edited).some(isLater) || fieldsOf(kind, copy).some(wasDropped);
  return isAhead ? 'changed' : null;
}
