import { KINDS, LIMITS } from '@baby-log/core';
import { CURRENT_LOG, selectRecords } from './rows.js';

const PENDING = `log_id = ${CURRENT_LOG} AND sync_state = 'pending'`;
export const WAITING = `${PENDING} AND sync_error IS NULL`;

// Keeps a push of long notes far below the server's limit, and short enough for a weak signal.
const NOTE_CHARACTERS_A_PUSH = 100_000;

/** How many records of the current log wait to be pushed. Parked ones are not among them. */
export async function countWaiting(sql) {
  const counts = KINDS.map((kind) => `(SELECT count(*) FROM ${kind} WHERE ${WAITING})`);
  return (await sql.first(`SELECT ${counts.join(' + ')} AS total`)).total;
}

/**
 * The records that the server rejected, as `{ kind, record }`. `record.sync_error` is a key under
 * `errors`. Editing or deleting one sends it again.
 */
export async function listParked(sql) {
  const parked = [];
  for (const kind of KINDS) {
    const statement = `SELECT * FROM ${kind} WHERE ${PENDING} AND sync_error IS NOT NULL`;
    for (const record of await selectRecords(sql, statement)) parked.push({ kind, record });
  }
  return parked;
}

/** The rejected records that the parent can open, which a deleted one is not. */
export const listToFix = async (sql) =>
  (await listParked(sql)).filter(({ record }) => !record.deleted);

/** The records of a query as they go on the wire, as many as suit one push. */
async function selectBatch(sql, statement) {
  const batch = [];
  let room = NOTE_CHARACTERS_A_PUSH;
  for (const { sync_state, sync_error, ...record } of await selectRecords(sql, statement)) {
    batch.push(record);
    room -= record.note?.length ?? 0;
    if (room < 0) break;
  }
  return batch;
}

/** The next records of one kind to push. */
export const readBatch = (sql, kind) =>
  selectBatch(sql, `SELECT * FROM ${kind} WHERE ${WAITING} LIMIT ${LIMITS.pushRecords}`);

/** Of the last few entries that wait, those that were never edited, and so need no pull first. */
export const readLatestTaps = (sql) =>
  selectBatch(
    sql,
    `SELECT * FROM (SELECT * FROM entries WHERE ${WAITING} ORDER BY rowid DESC LIMIT 20)
     WHERE field_at IS NULL`,
  );

/** Parks a record that the server rejected, unless the parent has edited it since it was sent. */
export const parkRecord = (sql, kind, { id, updated_at }, error) =>
  sql.run(`UPDATE ${kind} SET sync_error = ? WHERE ${PENDING} AND id = ? AND updated_at = ?`, [
    error,
    id,
    updated_at,
  ]);
