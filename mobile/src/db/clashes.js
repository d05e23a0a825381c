import { findRecord } from './rows.js';

/** Keeps word of each `{ kind, id }` in which one parent's edit gave way to the other's. */
export async function noteClashes(sql, clashes) {
  for (const { kind, id } of clashes)
    await sql.run('INSERT OR IGNORE INTO clashes VALUES (?, ?)', [kind, id]);
}

/** The next clash to tell of, as `{ kind, record }`, or `null`. One in a deleted record is no news. */
export async function readClash(sql) {
  for (const { kind, id } of await sql.all('SELECT * FROM clashes ORDER BY rowid')) {
    const record = await findRecord(sql, kind, id);
    if (record && !record.deleted) return { kind, record };
  }
  return null;
}

export const dropClash = (sql, kind, id) =>
  sql.run('DELETE FROM clashes WHERE kind = ? AND id = ?', [kind, id]);
