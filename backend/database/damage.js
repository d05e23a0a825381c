/** A database that no server may start on. Its message says what is wrong with it. */
export class Damage extends Error {}

export const isDamage = (error) =>
  error instanceof Damage || /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

// A full disk, a quota or a limit on a file's size, as Node, SQLite and PostgreSQL's programs say it.
const NO_ROOM =
  /ENOSPC|EDQUOT|EFBIG|SIGXFSZ|SQLITE_FULL|SQLITE_IOERR_WRITE|No space left|quota exceeded|File too large/;

/** Why a backup or a restore failed, in the operator's terms. */
export function reasonOf({ code, message }, signal) {
  if (signal?.aborted) return 'it was interrupted, and has changed nothing';
  if (NO_ROOM.test(`${code} ${message}`)) return 'the disk is full, or takes no more of the file';
  return message || code;
}
