import { applyEdit, DAY_MS, effectOfCopy, mergeRecords, RECORD_KINDS } from '@baby-log/core';
import { RESTORABLE_DAYS, takeBack } from './deleted.js';
import { RuleError } from './edits.js';
import { addNotice, dropNotice } from './notices.js';
import { readServerTime } from './phone.js';
import { tellPartner } from './profile.js';
import { CURRENT_LOG, findRecords, LOGGED_KINDS, selectRecords, storeRecords } from './rows.js';
import { dropLog, PLAN, planLog } from './setAside.js';

// A merge only adds: no tombstone is brought, so nothing deleted elsewhere is deleted in this log.
// All of this compares with the current log, which must therefore be whole.

/**
 * What a merge or an import brings to a log.
 *
 * @typedef {object} Brought
 * @property {number} entries Those that are new to the log.
 * @property {number} measurements
 * @property {number} [changed] Records of the log that take an edit.
 * @property {?string} [from] When the first new entry started.
 * @property {?string} [to] When the last one started.
 */

export const bringsAnything = ({ entries, measurements, changed }) =>
  entries + measurements + changed > 0;

const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';
const inCurrentLog = (kind) =>
  `SELECT 1 FROM ${kind} AS stored WHERE (stored.log_id, stored.id) = (${CURRENT_LOG}, copy.id)`;
const idsOf = (pairs) => pairs.map(({ copy }) => copy.id);

/**
 * Sorts the live records of a set-aside log. `absent` has the ids of those that the current log has
 * never had. Each of `revived` and `changed` is `{ copy, stored }`, and the rest bring nothing.
 */
async function sortCopies(sql, kind, logId) {
  const copies = `${kind} AS copy WHERE log_id = ? AND deleted = 0`;
  const { ids } = await sql.first(
    `SELECT json_group_array(id) AS ids FROM ${copies} AND NOT EXISTS (${inCurrentLog(kind)})`,
    [logId],
  );
  // An old copy of a long log is mostly the same as it, and only the rest is read.
  const contentOf = (row) =>
    [...RECORD_KINDS[kind].fields, 'field_at', 'extra'].map((column) => `${row}.${column}`);
  const differing = await selectRecords(
    sql,
    `SELECT * FROM ${copies}
       AND EXISTS (${inCurrentLog(kind)} AND (${contentOf('copy')}) IS NOT (${contentOf('stored')}))`,
    [logId],
  );
  const copyOf = new Map(differing.map((copy) => [copy.id, copy]));
  const sorted = { absent: JSON.parse(ids), revived: [], changed: [] };
  for (const stored of await findRecords(sql, kind, [...copyOf.keys()])) {
    const copy = copyOf.get(stored.id);
    const effect = effectOfCopy(copy, stored);
    if (effect) sorted[effect === 'added' ? 'revived' : 'changed'].push({ copy, stored });
  }
  return { ...sorted, added: [...sorted.absent, ...idsOf(sorted.revived)] };
}

async function sortLog(sql, logId) {
  const entries = await sortCopies(sql, 'entries', logId);
  const measurements = await sortCopies(sql, 'measurements', logId);
  const span = await sql.first(
    `SELECT min(started_at) AS "from", max(started_at) AS "to" FROM entries
     WHERE log_id = ? AND ${AMONG_IDS}`,
    [logId, JSON.stringify(entries.added)],
  );
  const brought = {
    entries: entries.added.length,
    measurements: measurements.added.length,
    changed: entries.changed.length + measurements.changed.length,
    ...span,
  };
  return { entries, measurements, brought };
}

/**
 * What merging a set-aside log would bring to the current one.
 *
 * @returns {Promise<Brought>}
 */
export const previewMerge = async (sql, logId) => (await sortLog(sql, logId)).brought;

/** Takes out of a set-aside log the records that the current one holds just as well. */
export async function dropCopies(sql, logId) {
  for (const kind of LOGGED_KINDS) {
    const { changed } = await sortCopies(sql, kind, logId);
    await sql.run(
      `DELETE FROM ${kind} AS copy
       WHERE log_id = ? AND NOT ${AMONG_IDS} AND EXISTS (${inCurrentLog(kind)} AND deleted = 0)`,
      [logId, JSON.stringify(idsOf(changed))],
    );
  }
}

/** The fields in which `after` differs from `before`, with the values of each. */
function differenceOf(kind, before, after) {
  const fields = RECORD_KINDS[kind].fields.filter((field) => before[field] !== after[field]);
  const valuesIn = (record) => Object.fromEntries(fields.map((field) => [field, record[field]]));
  return { id: before.id, before: valuesIn(before), after: valuesIn(after) };
}

/** Brings in one kind of record, and gives what Undo needs. */
async function bringIn(sql, kind, logId, { absent, revived, changed, added }, at) {
  await sql.run(
    `UPDATE ${kind} SET sync_state = 'pending', sync_error = NULL,
       (log_id, baby_id) = (SELECT id, baby_id FROM logs WHERE id = ${CURRENT_LOG})
     WHERE log_id = ? AND ${AMONG_IDS}`,
    [logId, JSON.stringify(absent)],
  );
  const fold = ({ copy, stored }) => mergeRecords(kind, copy, stored).record;
  const revive = (pair) => applyEdit(kind, fold(pair), { deleted: false, undone: null }, at);
  await storeRecords(sql, kind, [...revived.map(revive), ...changed.map(fold)], 'pending');
  await sql.run(`DELETE FROM ${kind} WHERE log_id = ?`, [logId]);
  return { added, changed: changed.map((pair) => differenceOf(kind, pair.stored, fold(pair))) };
}

/** Makes the last merge final. Its emptied log was kept only for Undo. */
export async function forgetMerge(sql) {
  const merge = await sql.first('SELECT log_id FROM last_merge');
  if (!merge) return;
  await sql.run('DELETE FROM last_merge');
  await dropLog(sql, merge.log_id);
}

/** Moves a set-aside log's records into the current log, with their ids, stamps and authors. */
export async function mergeLog(sql, logId, now) {
  const { brought, ...sorted } = await sortLog(sql, logId);
  if (!bringsAnything(brought)) return dropLog(sql, logId);

  const at = await readServerTime(sql, now);
  const undo = {};
  for (const kind of LOGGED_KINDS) undo[kind] = await bringIn(sql, kind, logId, sorted[kind], at);
  await forgetMerge(sql);
  await planLog(sql, logId, PLAN.merged);
  await sql.run('INSERT INTO last_merge VALUES (?, ?, ?, ?)', [
    logId,
    now,
    JSON.stringify(brought),
    JSON.stringify(undo),
  ]);
  await addNotice(sql, 'merged', brought);
  return tellPartner(sql, 'merged', brought, now);
}

/**
 * What the last merge brought, while it can be undone, or `null`.
 *
 * @returns {Promise<?Brought>}
 */
export async function readLastMerge(sql, now) {
  const merge = await sql.first('SELECT brought FROM last_merge WHERE merged_at > ?', [
    now - RESTORABLE_DAYS * DAY_MS,
  ]);
  return merge && JSON.parse(merge.brought);
}

/** Puts back the values that a merge changed, unless a parent has changed them again since. */
async function revertChanges(sql, kind, logId, changes, at) {
  const changeOf = new Map(changes.map((change) => [change.id, change]));
  for (const record of await findRecords(sql, kind, [...changeOf.keys()])) {
    const { before, after } = changeOf.get(record.id);
    const isAsMerged = Object.keys(after).every((field) => record[field] === after[field]);
    const reverted = applyEdit(kind, record, before, at);
    if (record.deleted || !isAsMerged || RECORD_KINDS[kind].together(reverted)) continue;
    await storeRecords(sql, kind, [reverted], 'pending');
    // Stamped later still, so that merging once more brings the edit once more.
    await storeRecords(sql, kind, [applyEdit(kind, reverted, after, at)], 'pending', logId);
  }
}

/** Takes what the last merge brought out of the current log, and sets it aside again. */
export async function undoMerge(sql, now) {
  const merge = await sql.first('SELECT * FROM last_merge');
  if (!merge) throw new RuleError({ error: 'record_gone' });
  const at = await readServerTime(sql, now);
  for (const [kind, { added, changed }] of Object.entries(JSON.parse(merge.undo))) {
    const live = (await findRecords(sql, kind, added)).filter((record) => !record.deleted);
    await storeRecords(sql, kind, live, 'pending', merge.log_id);
    await takeBack(sql, kind, added, now);
    await revertChanges(sql, kind, merge.log_id, changed, at);
  }
  await sql.run('DELETE FROM last_merge');
  await planLog(sql, merge.log_id, null);
  await dropNotice(sql, 'merged');
  await addNotice(sql, 'set_aside');
  await tellPartner(sql, 'undone', JSON.parse(merge.brought), now);
}
