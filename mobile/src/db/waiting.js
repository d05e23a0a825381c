import { KINDS, LIMITS } from '@baby-log/core';
import { CURRENT_LOG, selectRecords } from './rows.js';

const PENDING = `log_id = ${CURRENT_LOG} AND sync_state = 'pending'`;
export const WAITING = `${PENDING} AND sync_error IS NULL`;

/** The `sync_error` of a record that holds more than the server can. It is nothing to fix. */
export const SERVER_TOO_OLD = 'server_too_old';

// Keeps a push of long notes far below the server's limit, and short enough for a weak signal.
const NOTE_CHARACTERS_A_PUSH = 100_000;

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

/** The last few records of one kind that wait: what the parent has just written. */
export const readLatest = (sql, kind) =>
  selectBatch(sql, `SELECT * FROM ${kind} WHERE ${WAITING} ORDER BY rowid DESC LIMIT 20`);

/** Parks records that the server will not take, unless the parent has edited them since. */
export async function parkRecords(sql, kind, records, error) {
  for (const { id, updated_at } of records) {
    await sql.run(
      `UPDATE ${kind} SET sync_error = ? WHERE ${PENDING} AND id = ? AND updated_at = ?`,
      [error, id, updated_at],
    );
  }
}

/** Notes the server's `rules`, and says if they are new. All that is parked then has another try. */
export async function followRules(sql, rules) {
  const statement = 'UPDATE phone SET server_rules = ? WHERE server_rules IS NOT ?';
  if ((await sql.run(statement, [rules, rules])).changes === 0) return false;
  for (const kind of KINDS) {
    await sql.run(
      `UPDATE ${kind} SET sync_error = NULL WHERE sync_state = 'pending' AND sync_error IS NOT NULL`,
    );
  }
  return true;
}
