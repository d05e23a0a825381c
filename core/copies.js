import { stampOf } from './stamps.js';
import { ANSWERS, editsOf, isTakenBack } from './steps.js';

/** Whether a copy has an edit that is later than what the `stored` record holds. */
const isAhead = (copy, stored) =>
  [...editsOf(copy), ...ANSWERS].some((field) => copy.field_at?.[field] > stampOf(stored, field));

/**
 * What a live record of a private copy does when it is merged into a log: 'added', 'changed' or
 * `null`. `stored` is the log's record of that id, if it has one. The copy's stamps show every edit,
 * so a server can count for a parent who has not yet agreed to send it anything else.
 */
export function effectOfCopy(copy, stored) {
  if (!stored || isTakenBack(stored)) return 'added';
  if (!stored.deleted) return isAhead(copy, stored) ? 'changed' : null;
  return copy.field_at?.deleted > stampOf(stored, 'deleted') ? 'added' : null;
}
