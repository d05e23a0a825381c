import { hashOf, lengthOf, MINUTE_MS, RECORD_KINDS, toInstant } from '@baby-log/core';
import { authorIdOf, namesFromFile } from '../authors.js';
import { stableId } from '../import/ids.js';

/**
 * A file's row that is ready for the log. There can be 200,000, so its values are kept as one text.
 *
 * @typedef {object} Planned
 * @property {'entries' | 'measurements'} kind
 * @property {string} group
 * @property {string} packed Read it with `recordOf`.
 * @property {string} identity That of its event, or its id if it is from our own export.
 * @property {?number} minute That of its event, or `null` if it is from our own export.
 * @property {Span} file
 * @property {number} row
 * @property {{ reason, value }} [caveat]
 *
 * @typedef {object} Span What one file covers of one child.
 * @property {string} name
 * @property {string} app
 * @property {string} from When its first row started.
 * @property {string} to When its last one started or ended.
 * @property {Set<string>} sorts What its entries are, by `sortOf`.
 * @property {Set<string>} authors
 */

/** @returns {Planned} Of an item of `readItems`. */
export const packItem = ({ id, kind, group, record, author, ender, event, row, caveat }, file) => ({
  kind,
  group,
  packed: JSON.stringify([record, author, ender]),
  identity: id ?? event.identity,
  minute: id ? null : event.minute,
  file,
  row,
  caveat,
});

export const isOwnExport = ({ minute }) => minute === null;

/** Whether a row is known by an id of its own, so that its time is a value like any other. */
export const isKeyed = ({ minute }) => !minute;

/** The id of the row at a `place` among those of an `event`, for a child that `isFirst` or not. */
export function idOfRow(event, place, { id, isFirst }) {
  if (isOwnExport(event)) return event.identity;
  return isFirst ? stableId(event, place) : withChild(stableId(event, place), id);
}

/**
 * Twins are fed in the same minute, so a further child's rows have that child in their ids. Applied
 * to such an id once more, this gives the first child's again.
 */
export function withChild(id, babyId) {
  const mixed = (parseInt(id.slice(-8), 16) ^ parseInt(hashOf(babyId), 16)) >>> 0;
  return id.slice(0, -8) + mixed.toString(16).padStart(8, '0');
}

/** All that a row says but when it started. Rows of one minute take their ids in this order. */
export function contentOf({ kind, packed }) {
  const [{ started_at, ended_at, ...values }, author] = JSON.parse(packed);
  const said = RECORD_KINDS[kind].fields.map((field) => values[field] ?? null);
  const length = ended_at ? lengthOf({ started_at, ended_at }) : null;
  return JSON.stringify([authorIdOf(author), said, length]);
}

/** An item as a record, with only the fields that its row fills. */
export function recordOf(item, id) {
  const [record, author, ender] = JSON.parse(item.packed);
  const origin = `${item.file.app} ${hashOf(item.packed)}`;
  return Object.assign(record, namesFromFile(author, ender), { id, origin });
}

/** The app that a stored record was imported from. Version 1.1 did not say. */
export const appOf = ({ origin }) => origin?.slice(0, origin.lastIndexOf(' '));

// A file's values are stamped before 2000, where they lose to whatever a parent does, even on a
// phone that this one has not heard from.
const FIRST_FILE_STAMP = Date.UTC(1996, 0);

/**
 * The stamp of a `file`'s values. Of two exports, the one that goes on longer wins: a minute of it is
 * a second here. Within that second, the one with more rows in the same `crowd` does.
 */
export function stampOfFile(file, crowd = 1) {
  const minutes = Math.max(0, Math.floor(Date.parse(file.to) / MINUTE_MS));
  return toInstant(FIRST_FILE_STAMP + minutes * 1000 + Math.min(crowd, 9) * 100);
}

/** Whether the file of one stamp goes on at least as long as that of another. */
export const isAsRecent = (stamp, other) => stamp.slice(0, 19) >= other.slice(0, 19);
