import { isBlank } from './fields.js';
import { isFromFile, stampOf } from './stamps.js';
import { isSame, STATED_FIELDS } from './stated.js';

// Stamps say which of two values is later, but not whether its writer had the other in front of them.
// So an edit lists, in the record's `replaced`, a short token for each edited value that it replaces.
// A record's first values need none, since every version of it began with them.

const MOST_TOKENS = 64;

/** Goes before the token of a value that lost to one whose writer never saw it. */
const OVERRULED = '!';

/** FNV-1a, as 8 hexadecimal digits. */
export function hashOf(text) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash ^ text.charCodeAt(at), 16777619);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

const tokenOf = (record, field) =>
  hashOf(`${field} ${stampOf(record, field)} ${record[field]}`).slice(2);

const tokensIn = (record) => record.replaced?.split(' ') ?? [];

const isEdited = (record, field) =>
  !isFromFile(record.field_at?.[field] ?? '') && !isBlank(record[field]);

/** The tokens of the values of `record` that `successor` does not hold under the same `stamps`. */
export const tokensGone = (kind, record, successor, stamps, overruled = []) =>
  STATED_FIELDS[kind]
    .filter((field) => isEdited(record, field))
    .filter(
      (field) => stamps[field] !== stampOf(record, field) || successor[field] !== record[field],
    )
    .map((field) => (overruled.includes(field) ? OVERRULED : '') + tokenOf(record, field));

/** The `replaced` of what follows `records`, the latest last, and replaces `tokens` too. */
export const listReplaced = (records, tokens) =>
  [...new Set([...records.flatMap(tokensIn), ...tokens])].slice(-MOST_TOKENS).join(' ') || null;

/** Every edit by a writer that lists tokens stamps `replaced`. Others leave that stamp behind. */
const listedAt = (record) => record.field_at?.replaced ?? '';
const isListing = (record, field) =>
  Boolean(record.field_at?.rest) && stampOf(record, field) <= listedAt(record);

/** Whether `record` states a value in `field` that no writer of `other` has had in front of them. */
export function isUnseenBy(other, record, field) {
  if (!isEdited(record, field) || isSame(record[field], other[field])) return false;
  const stamp = stampOf(record, field);
  if (stamp >= stampOf(other, field)) return true;
  if (tokensIn(other).includes(tokenOf(record, field))) return false;
  if (isListing(other, field)) return true;
  // All that is known of a writer who lists nothing is which edit of ours it had last.
  const keepsStamps = Boolean(other.field_at?.rest || listedAt(other));
  return keepsStamps && isListing(record, field) && stamp > listedAt(other);
}

/** As `isUnseenBy`, and no phone has weighed the two values yet. */
export const isUnsettled = (other, record, field) =>
  isUnseenBy(other, record, field) && !tokensIn(other).includes(OVERRULED + tokenOf(record, field));
