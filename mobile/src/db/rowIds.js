import { holdersOf, holdRecord, isParents, isTakenBack, releaseRecord } from '@baby-log/core';
import { inBatches } from '../domain/import/steps.js';
import { withChild } from '../domain/steps/planned.js';
import { IMPORTED } from './matching.js';
import { CURRENT_LOG, findRecords, LOGGED_KINDS, storeRecords } from './rows.js';

// An imported row's id says which child it is for, so it follows when that child becomes another.

/** Whether a row's id was made of another app's row. */
export const HAS_ROW_ID = `(${IMPORTED} AND id LIKE '%-7000-8%')`;

const readFirstChild = async (sql) =>
  (await sql.first(`SELECT baby_id FROM logs WHERE id = ${CURRENT_LOG}`)).baby_id;

async function renameRows(sql, kind, logId, pairs) {
  const rename = (table, column, also = '') =>
    sql.run(
      `UPDATE OR IGNORE ${table} SET ${column} = pair.value FROM json_each(?) AS pair
       WHERE ${table}.log_id = ? AND ${table}.${column} = pair.key ${also}`,
      [JSON.stringify(Object.fromEntries(pairs)), logId],
    );
  await rename(kind, 'id');
  await rename('earlier_versions', 'id');
  if (kind !== 'entries') return;
  for (const link of ['combined_with', 'moved_from'])
    await rename(kind, link, `AND ${link} IS NOT NULL`);
}

/** Puts the marks of `targets` on the ids of a set-aside log's imported rows, or takes them off again. */
async function toggleMarks(sql, logId, targets, conditionFor) {
  const [ownFirst] = Object.keys(targets);
  const first = await readFirstChild(sql);
  for (const [own, target] of Object.entries(targets)) {
    const marks = [own !== ownFirst && own, target !== first && target].filter(Boolean);
    if (marks.length === 0 || marks[0] === marks[1]) continue;
    for (const kind of LOGGED_KINDS) {
      const isInLog = `EXISTS (SELECT 1 FROM ${kind} WHERE (log_id, id, baby_id) = (${CURRENT_LOG}, copy.id, ?))`;
      const rows = await sql.all(
        `SELECT id FROM ${kind} AS copy
         WHERE log_id = ? AND baby_id = ? AND ${HAS_ROW_ID} AND ${conditionFor(isInLog)}`,
        [logId, own, target],
      );
      const toggled = (id) => marks.reduce((sofar, child) => withChild(sofar, child), id);
      await renameRows(
        sql,
        kind,
        logId,
        rows.map(({ id }) => [id, toggled(id)]),
      );
    }
  }
}

/**
 * Gives a set-aside log's imported rows the ids that an import into this log would have. Otherwise
 * they would double that import's, or be taken for a twin's of the same minutes.
 */
export const adoptRowIds = (sql, logId, targets) =>
  toggleMarks(sql, logId, targets, (isInLog) => `NOT ${isInLog}`);

/** After an Undo, gives them their own ids again, for another pairing. `own` is that of the step. */
export function returnRowIds(sql, logId, own) {
  const targets = Object.fromEntries(Object.entries(own).map((pair) => pair.reverse()));
  return toggleMarks(sql, logId, targets, (isInLog) => isInLog);
}

/** Whether a set-aside log has imported rows of a child who is none of this log's, whatever their ids. */
export async function hasRowsOfUnpaired(sql, logId, targets) {
  return Boolean(
    await sql.first(
      `SELECT 1 FROM entries WHERE log_id = ? AND deleted = 0 AND ${HAS_ROW_ID} AND baby_id IN (
       SELECT key FROM json_each(?) WHERE value NOT IN (SELECT id FROM babies WHERE log_id = ${CURRENT_LOG}))`,
      [logId, JSON.stringify(targets)],
    ),
  );
}

/**
 * For a child who was added twice: puts each row that was imported for `second`, and that no parent
 * has touched, under the id that it has for `first`. One that both have is then there once.
 */
export async function uniteRowIds(sql, first, second) {
  const isLogsFirst = first === (await readFirstChild(sql));
  const idForFirst = ({ id }) => withChild(isLogsFirst ? id : withChild(id, first), second);
  for (const kind of LOGGED_KINDS) {
    const found = await sql.all(
      `SELECT id FROM ${kind} WHERE log_id = ${CURRENT_LOG} AND baby_id = ? AND deleted = 0 AND ${HAS_ROW_ID}`,
      [second],
    );
    async function unite(batch) {
      const all = await findRecords(
        sql,
        kind,
        batch.map(({ id }) => id),
      );
      const rows = all.filter((row) => !isParents(row) && !row.combined_with);
      const theirs = await findRecords(sql, kind, rows.map(idForFirst));
      const byId = new Map(theirs.map((row) => [row.id, row]));
      const records = rows.flatMap((row) => {
        const holders = holdersOf(row);
        const released = holders.reduce((record, step) => releaseRecord(step, record), row);
        const stored = byId.get(idForFirst(row));
        if (!stored) return [released, { ...row, id: idForFirst(row), baby_id: first }];
        if (stored.deleted && !isTakenBack(stored)) return released;
        return [released, holders.reduce((record, step) => holdRecord(step, record), stored)];
      });
      await storeRecords(sql, kind, records, 'pending');
    }
    await inBatches(found, () => {}, unite);
  }
}
