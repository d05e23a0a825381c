import { RECORD_KINDS } from '@baby-log/core';

/** The log that the phone shows, looked up inside the statement so that a join cannot outrun it. */
export const CURRENT_LOG = '(SELECT log_id FROM phone)';

/** The kinds that move from log to log. A baby belongs to its own. */
export const LOGGED_KINDS = ['entries', 'measurements'];

/** Sets columns of the rows that meet the SQL `condition`. */
export function updateRows(sql, table, values, condition = 'TRUE') {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  return sql.run(`UPDATE ${table} SET ${assignments} WHERE ${condition}`, Object.values(values));
}

const FLAGS = ['deleted', 'kept_both', 'undone'];

function toRecord({ log_id, ...record }) {
  record.field_at &&= JSON.parse(record.field_at);
  for (const flag of FLAGS) if (typeof record[flag] === 'number') record[flag] = record[flag] === 1;
  return record;
}

/** Runs a query over whole rows of a record table. Each keeps its `sync_state` and `sync_error`. */
export async function selectRecords(sql, statement, params) {
  return (await sql.all(statement, params)).map(toRecord);
}

export function findRecords(sql, kind, ids) {
  return selectRecords(
    sql,
    `SELECT * FROM ${kind}
     WHERE log_id = ${CURRENT_LOG} AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

export const findRecord = async (sql, kind, id) => (await findRecords(sql, kind, [id]))[0];

/**
 * Stores records, in the current log unless told otherwise, with one statement, which is many
 * times faster than one each.
 */
export async function storeRecords(sql, kind, records, syncState, logId = null) {
  if (records.length === 0) return;
  const { columns } = RECORD_KINDS[kind];
  const rows = records.map((record) => columns.map((column) => record[column]));
  // Without MATERIALIZED, SQLite would write each row out as text and parse it for every column.
  await sql.run(
    `WITH given AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
     INSERT OR REPLACE INTO ${kind} (log_id, sync_state, ${columns})
     SELECT coalesce(?, ${CURRENT_LOG}), ?, ${columns.map((_, at) => `cells ->> '$[${at}]'`)}
     FROM given`,
    [JSON.stringify(rows), logId, syncState],
  );
}
