// An imported record's author has no account here, so the id spells the name. It then travels as
// any author does, to every version of phone and server, and is the same on whichever phone imports.
const PREFIX = 'name-';

// What the 64 characters of an id have room for, at two bytes each in base 64.
const LONGEST_NAME = 22;

export function authorIdOf(name) {
  const kept = name.slice(0, LONGEST_NAME).replace(/[\ud800-\udbff]$/, '');
  const bytes = kept
    .split('')
    .flatMap((unit) => [unit.charCodeAt(0) >> 8, unit.charCodeAt(0) & 255]);
  const base64 = btoa(String.fromCharCode(...bytes));
  return PREFIX + base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

// Whole groups of three units, then one or two more: any other id is nobody's name.
const SPELLING = new RegExp(`^${PREFIX}((?:[\\w-]{8})*(?:[\\w-]{3}){0,2})$`);

/** The name that an id spells, or `undefined` for a parent's own id. */
export function nameInId(userId) {
  const [, base64] = SPELLING.exec(userId) ?? [];
  if (!base64) return undefined;
  const padded = base64.padEnd(Math.ceil(base64.length / 4) * 4, '=');
  return atob(padded.replaceAll('-', '+').replaceAll('_', '/')).replace(/[^]{2}/g, (pair) =>
    String.fromCharCode((pair.charCodeAt(0) << 8) | pair.charCodeAt(1)),
  );
}

/** The `recorded_by` or `ended_by` of someone whom a file names, and who has no account here. */
export const FROM_FILE = 'import';

const nameOf = (userId, name) => (userId === FROM_FILE ? name : nameInId(userId));

/** Whom a file named as a record's author, or `undefined` for a parent's own. */
export const authorNameOf = (record) => nameOf(record.recorded_by, record.author_name);

export const enderNameOf = (entry) => nameOf(entry.ended_by, entry.ender_name);

export const isImported = (record) => Boolean(authorNameOf(record));
