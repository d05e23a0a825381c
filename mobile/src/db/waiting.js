import { KINDS, LIMITS, WHAT_FIELDS } from '@baby-log/core';
import { CURRENT_LOG, selectRecords } from './rows.js';

const PENDING = `log_id = ${CURRENT_LOG} AND sync_state = 'pending'`;
export const WAITING = `${PENDING} AND sync_error IS NULL`;

/** The `sync_error` of a record that holds more than the server can. It is nothing to fix. */
export const SERVER_TOO_OLD = 'server_too_old';

// Within the server's limit in any script, and short enough for a weak signal.
const CHARACTERS_A_PUSH = 600_000;

// A record's child goes before it.
const IN_ORDER = [...new Set(['babies', ...KINDS])];

async function countWhere(sql, condition) {
  const counts = KINDS.map((kind) => `(SELECT count(*) FROM ${kind} WHERE ${condition})`);
  return (await sql.first(`SELECT ${counts.join(' + ')} AS total`)).total;
}

/** How many records of the current log wait to be pushed. Parked ones are not among them. */
export const countWaiting = (sql) => countWhere(sql, WAITING);

async function listWhere(sql, condition) {
  const found = [];
  for (const kind of KINDS) {
    const statement = `SELECT * FROM ${kind} WHERE ${PENDING} AND ${condition}`;
    for (const record of await selectRecords(sql, statement)) found.push({ kind, record });
  }
  return found;
}

/**
 * The records that the server has not taken whole, as `{ kind, record }`. `record.sync_error` is a key
 * under `errors`. Editing or deleting one sends it again, and so does an update of the server.
 */
export const listParked = (sql) => listWhere(sql, 'sync_error IS NOT NULL');

/** The rejected records that the parent can open and put right. */
export const listToFix = async (sql) =>
  (await listWhere(sql, `sync_error > '' AND sync_error != '${SERVER_TOO_OLD}'`)).filter(
    ({ record }) => !record.deleted,
  );

export const hasParked = async (sql) =>
  (await countWhere(sql, `${PENDING} AND sync_error IS NOT NULL`)) > 0;

/** How many records wait for an update of the server. */
export const countHeld = (sql) =>
  countWhere(sql, `${PENDING} AND sync_error = '${SERVER_TOO_OLD}'`);

/**
 * An empty field is left out, but for an edited record's details. The server would fill those from the
 * row that it replaces, which the partner may just have given another kind.
 */
function forWire(row) {
  const record = {};
  for (const field in row) {
    if (field === 'sync_state' || field === 'sync_error') continue;
    const isNeeded = row.field_at && (row.field_at[field] || WHAT_FIELDS.includes(field));
    if (row[field] !== null || isNeeded) record[field] = row[field];
  }
  return record;
}

/** The records of a query as they go on the wire, as many as suit one push. */
async function selectBatch(sql, statement) {
  const batch = [];
  let room = CHARACTERS_A_PUSH;
  for (const row of await selectRecords(sql, statement)) {
    const record = forWire(row);
    batch.push(record);
    room -= JSON.stringify(record).length;
    if (room < 0) break;
  }
  return batch;
}

/** The latest of what a parent has written by hand, and any child, in the order of their writing. */
async function readOwn(sql, kind, limit) {
  const from =
    kind === 'babies'
      ? `babies WHERE ${WAITING}`
      : `${kind} INDEXED BY ${kind}_going_first WHERE ${WAITING} AND goes_first`;
  return (
    await selectBatch(sql, `SELECT * FROM ${from} ORDER BY rowid DESC LIMIT ${limit}`)
  ).reverse();
}

/**
 * The next push, as `{ kind, batch }`, out of the kinds that have something `waiting`. A parent's own
 * writes go before bulk, such as an import. With `onlyFew`, bulk stays, and so `batch` may be empty.
 */
export async function readBatch(sql, waiting, { onlyFew }) {
  const kinds = IN_ORDER.filter((kind) => waiting.includes(kind));
  for (const kind of kinds) {
    const batch = await readOwn(sql, kind, onlyFew ? LIMITS.fewRecords : LIMITS.pushRecords);
    if (batch.length > 0) return { kind, batch };
  }
  const [kind] = kinds;
  if (!kind || onlyFew) return { batch: [] };
  const statement = `SELECT * FROM ${kind} WHERE ${WAITING} LIMIT ${LIMITS.pushRecords}`;
  return { kind, batch: await selectBatch(sql, statement) };
}

/** Sets `changes` on the rows of pushed records, but for any that has been edited since. */
function updatePushed(sql, kind, records, changes, values = []) {
  const versions = JSON.stringify(records.map(({ id, updated_at }) => [id, updated_at]));
  // The plus keeps SQLite from going through every pending row.
  return sql.run(
    `UPDATE ${kind} SET ${changes}
     WHERE log_id = ${CURRENT_LOG} AND +sync_state = 'pending'
       AND (id, updated_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [...values, versions],
  );
}

/** For records that the server holds just as they were sent. */
export const markSent = (sql, kind, records) =>
  updatePushed(sql, kind, records, "sync_state = 'synced', sync_error = NULL, goes_first = NULL");

/** Parks records that the server will not take. */
export const parkRecords = (sql, kind, records, error) =>
  updatePushed(sql, kind, records, 'sync_error = ?', [error]);

/** Gives all that is parked another try. */
export async function unparkRecords(sql) {
  for (const kind of KINDS) {
    await sql.run(
      `UPDATE ${kind} SET sync_error = NULL WHERE sync_state = 'pending' AND sync_error IS NOT NULL`,
    );
  }
}
