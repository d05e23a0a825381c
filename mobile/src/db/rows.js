import { ENTRY_TYPES, idRule, LIMITS, RECORD_KINDS, unknownFields } from '@baby-log/core';

/** The log that the phone shows, looked up inside the statement so that a join cannot outrun it. */
export const CURRENT_LOG = '(SELECT log_id FROM phone)';

/** The child on screen. Every query for what is one child's goes by this. */
export const SHOWN_CHILD = '(SELECT shown_baby_id FROM phone)';

export const OF_CHILD = `log_id = ${CURRENT_LOG} AND baby_id = ${SHOWN_CHILD}`;

/** A job's `sql`, with which any query or tap is for this child in place of the one on screen. */
export function forChild(sql, babyId) {
  const { ofAnyChild = sql } = sql;
  const id = `'${idRule.parse(babyId)}'`;
  const asChild = (run) => (statement, params) =>
    run(statement.replaceAll(SHOWN_CHILD, id), params);
  const { all, first, run } = ofAnyChild;
  return { ofAnyChild, all: asChild(all), first: asChild(first), run: asChild(run) };
}

/** The kinds that move from log to log. A baby belongs to its own. */
export const LOGGED_KINDS = ['entries', 'measurements'];

/** Sets columns of the rows that meet the SQL `condition`. */
export function updateRows(sql, table, values, condition = 'TRUE') {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  return sql.run(`UPDATE ${table} SET ${assignments} WHERE ${condition}`, Object.values(values));
}

const LOCAL_COLUMNS = new Set(['log_id', 'goes_first', 'extra']);

// SQLite holds a flag as a number.
const FLAGS = Object.values(RECORD_KINDS).flatMap(({ fields, rules }) =>
  fields.filter((field) => rules[field].safeParse(true).success),
);

export function toRecord(row) {
  // A loop is several times faster than `...rest` on a row this wide.
  const record = {};
  for (const column in row) if (!LOCAL_COLUMNS.has(column)) record[column] = row[column];
  record.field_at &&= JSON.parse(record.field_at);
  for (const flag of FLAGS) if (typeof record[flag] === 'number') record[flag] = record[flag] === 1;
  return row.extra ? Object.assign(record, JSON.parse(row.extra)) : record;
}

/**
 * A record's columns, and last its `extra`: the fields of a newer version, which have no column yet.
 * A newer type goes there too, so that every query finds the entry as an "other".
 */
function toCells(kind, record, columns) {
  const { blanks } = RECORD_KINDS[kind];
  const unknown = unknownFields(kind, record);
  const isNewType = kind === 'entries' && !ENTRY_TYPES.includes(record.type);
  if (isNewType) unknown.push('type');
  const filed = isNewType ? { ...record, type: 'other' } : record;
  const cells = columns.map((column) => filed[column] ?? blanks[column]);
  cells.push(
    unknown.length ? Object.fromEntries(unknown.map((name) => [name, record[name]])) : null,
  );
  return cells;
}

/** Most columns are empty in a whole page of records, and leaving those out halves the work. */
function columnsInUse(kind, records) {
  const { columns, blanks } = RECORD_KINDS[kind];
  const isUsed = (column) =>
    records.some((record) => (record[column] ?? blanks[column] ?? null) !== null);
  return columns.filter(isUsed);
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
  const isFew = records.length <= LIMITS.fewRecords;
  const filled = isFew ? RECORD_KINDS[kind].columns : columnsInUse(kind, records);
  const columns = [...filled, 'extra'];
  const rows = records.map((record) => toCells(kind, record, filled));
  // Only an import or a merge stores many at once.
  const goesFirst = syncState === 'pending' && isFew;
  // Without MATERIALIZED, SQLite would write each row out as text and parse it for every column.
  await sql.run(
    `WITH given AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
     INSERT OR REPLACE INTO ${kind} (log_id, sync_state, goes_first, ${columns})
     SELECT coalesce(?, ${CURRENT_LOG}), ?, ?, ${columns.map((_, at) => `cells ->> '$[${at}]'`)}
     FROM given`,
    [JSON.stringify(rows), logId, syncState, goesFirst ? 1 : null],
  );
}
