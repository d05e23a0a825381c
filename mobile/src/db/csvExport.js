import { withPairsCombined } from '@baby-log/core';
import { csvFields, csvHeader, csvLines, oldestFirst } from '../domain/csv.js';
import { readChildren } from './children.js';
import { selectRecords } from './rows.js';

// Small enough that a tap waits for one batch at most, in the database's queue or on the thread.
const BATCH = 2500;

const letTapsThrough = () => new Promise((resolve) => setTimeout(resolve));

/** Puts one row in the place of each combined pair's two. */
async function combinePairs(sql, rowsById, logId) {
  const linked = await selectRecords(
    sql,
    `SELECT * FROM entries INDEXED BY entries_linked
     WHERE log_id = ? AND combined_with IS NOT NULL AND deleted = 0`,
    [logId],
  );
  const fields = csvFields('entries');
  for (const entry of withPairsCombined(linked).filter(({ otherHalf }) => otherHalf)) {
    rowsById.set(
      entry.id,
      fields.map((field) => entry[field]),
    );
    rowsById.delete(entry.otherHalf.id);
  }
}

/**
 * Reads the table in the order it lies on disk (the + keeps SQLite off the indexes), each batch as
 * one JSON text, which crosses to JavaScript many times faster than its rows would.
 */
async function readRows(db, kind, logId) {
  const fields = csvFields(kind);
  // A record edited meanwhile moves to the table's end, and is met a second time.
  const rowsById = new Map();
  let batch = { last: 0 };
  while (batch.last !== null) {
    batch = await db.read((sql) =>
      sql.first(
        `SELECT max(position) AS last, json_group_array(json_array(${fields})) AS rows
         FROM (SELECT rowid AS position, ${fields} FROM ${kind}
               WHERE rowid > ? AND +log_id = ? AND +deleted = 0 ORDER BY rowid LIMIT ${BATCH})`,
        [batch.last, logId],
      ),
    );
    for (const row of JSON.parse(batch.rows)) rowsById.set(row[0], row);
  }
  if (kind === 'entries') await db.read((sql) => combinePairs(sql, rowsById, logId));
  return [...rowsById.values()].sort(oldestFirst);
}

async function readFamily(sql, logId) {
  const id = logId ?? (await sql.first('SELECT log_id FROM phone')).log_id;
  const members = await sql.all('SELECT * FROM members WHERE log_id = ?', [id]);
  return { id, members, children: await readChildren(sql, id) };
}

/**
 * Every child's entries or measurements as CSV, in parts to be written one after another. It is the
 * current log, unless `logId` names another. `format` gives the parent's units and members' names.
 */
export async function buildCsv(db, kind, { logId, format }) {
  const { id, members, children } = await db.read((sql) => readFamily(sql, logId));
  const names = new Map();
  function memberName(member) {
    const key = `${member?.user_id} ${member?.role} ${member?.display_name}`;
    if (!names.has(key)) names.set(key, format.memberName(member));
    return names.get(key);
  }
  const reader = { units: format.units, children, members, memberName };

  const rows = await readRows(db, kind, id);
  const parts = [csvHeader(kind)];
  for (let start = 0; start < rows.length; start += BATCH) {
    if (start > 0) await letTapsThrough();
    parts.push(csvLines(kind, rows.slice(start, start + BATCH), reader));
  }
  return parts;
}
