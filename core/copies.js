import { stampOf } from './stamps.js';

/**
 * What a live record of a private copy does when it is merged into a log: 'added', 'changed' or
 * `null`. `stored` is the log's record of that id, if it has one. Only the copy's stamps are read, so
 * a server can count for a parent who has not yet agreed to send it anything.
 */
export function effectOfCopy(copy, stored) {
  if (!stored || (stored.deleted && stored.undone)) return 'added';
  if (!copy.field_at) return null;
  const isLater = (field) => stampOf(copy, field) > stampOf(stored, field);
  if (stored.deleted) return isLater('deleted') ? 'added' : null;
  // Every edit stamps `deleted`, and `rest` stands for the fields that none has touched.
  const { deleted, rest, ...edited } = copy.field_at;
  return Object.keys(edited).some(isLater) ? 'changed' : null;
}
