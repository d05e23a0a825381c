import { AUTHOR_CHARACTERS, normalise } from '@baby-log/core';

/** The `recorded_by` or `ended_by` of someone whom a file names, and who has no account here. */
const FROM_FILE = 'import';

const shortened = (name) =>
  [...normalise(name, 'NFC').replace(/[\0\ud800-\udfff]/gu, '')]
    .slice(0, AUTHOR_CHARACTERS)
    .join('');

/** The fields that name a file's `author` of a record, and its `ender` if it has one. */
export const namesFromFile = (author, ender) => ({
  recorded_by: FROM_FILE,
  author_name: shortened(author),
  ...(ender && { ended_by: FROM_FILE, ender_name: shortened(ender) }),
});

/** How version 1.1 spelled a name as an id. The rows of one minute are still ordered by it. */
export function authorIdOf(name) {
  const units = name.slice(0, 22).split('');
  const bytes = units.flatMap((unit) => [unit.charCodeAt(0) >> 8, unit.charCodeAt(0) & 255]);
  const base64 = btoa(String.fromCharCode(...bytes));
  return `name-${base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')}`;
}

// Whole groups of three units, then one or two more: any other id is nobody's name.
const SPELLING = /^name-((?:[\w-]{8})*(?:[\w-]{3}){0,2})$/;

/** The name that an id spells, or `undefined` for a parent's own id. */
export function nameInId(userId) {
  const [, base64] = SPELLING.exec(userId) ?? [];
  if (!base64) return undefined;
  const padded = base64.padEnd(Math.ceil(base64.length / 4) * 4, '=');
  return atob(padded.replaceAll('-', '+').replaceAll('_', '/')).replace(/[^]{2}/g, (pair) =>
    String.fromCharCode((pair.charCodeAt(0) << 8) | pair.charCodeAt(1)),
  );
}

const nameOf = (userId, name) => (userId === FROM_FILE ? name : nameInId(userId));

/** Whom a file named as a record's author, or `undefined` for a parent's own. */
export const authorNameOf = (record) => nameOf(record.recorded_by, record.author_name);

export const enderNameOf = (entry) => nameOf(entry.ended_by, entry.ender_name);

export const isImported = (record) => Boolean(authorNameOf(record));
