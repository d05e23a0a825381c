import { DAY_MS, holdRecord, RESTORABLE_DAYS, stepIdAt, timeOfStep } from '@baby-log/core';
import { differenceOf } from '../domain/steps/changes.js';
import { newId } from './edits.js';
import { addNotice } from './account/notices.js';
import { readServerTime } from './account/phone.js';
import { tellPartner } from './account/profile.js';
import { CURRENT_LOG, storeRecords } from './rows.js';
import { dropLog, PLAN } from './account/setAside.js';

// The merges and imports that this phone has made, while they can be undone. See docs/steps.md.

/**
 * What a merge or an import brings to a log.
 *
 * @typedef {object} Brought
 * @property {number} entries Those that are new to the log.
 * @property {number} measurements
 * @property {number} [changed] Records of the log that take an edit.
 * @property {?string} [from] When the first new entry started.
 * @property {?string} [to] When the last one started.
 *
 * @typedef {object} Step
 * @property {string} id
 * @property {'merged' | 'imported'} how
 * @property {number} taken_at By the phone's clock.
 * @property {Brought} brought
 * @property {string} name The app that the files were from, or the children of the merged log.
 * @property {?number} from_log The log that was merged. It stays out of sight, for Undo to fill again.
 * @property {{ added: string[], own?: object }} children The ids of those that the step added. `own`
 *   has, by the id of each child of this log, that of the merged log's child who was paired with it.
 */

export const bringsAnything = ({ entries, measurements, changed }) =>
  entries + measurements + changed > 0;

/** An id that follows those of this phone's other steps, whatever the clock says. */
export async function newStepId(sql, now) {
  const { last } = await sql.first('SELECT max(id) AS last FROM steps');
  const after = last ? timeOfStep(last) + 1 : 0;
  return stepIdAt(newId(), Math.max(await readServerTime(sql, now), after));
}

const oldestAt = (now) => now - RESTORABLE_DAYS * DAY_MS;

/** @returns {Promise<Step[]>} Those that can be undone, the latest first. */
export async function listSteps(sql, now) {
  const rows = await sql.all(
    `SELECT * FROM steps WHERE log_id = ${CURRENT_LOG} AND taken_at > ? AND NOT is_undone
     ORDER BY id DESC`,
    [oldestAt(now)],
  );
  return rows.map((row) => ({
    ...row,
    brought: JSON.parse(row.brought),
    children: JSON.parse(row.children),
  }));
}

/** Makes the steps that were taken `until` then final, and lets go of what their Undo needed. */
export async function forgetSteps(sql, until = Number.MAX_SAFE_INTEGER) {
  await sql.run('DELETE FROM steps WHERE taken_at <= ?', [until]);
  const emptied = await sql.all(
    'SELECT id FROM logs WHERE plan = ? AND NOT EXISTS (SELECT 1 FROM steps WHERE from_log = logs.id)',
    [PLAN.merged],
  );
  for (const { id } of emptied) await dropLog(sql, id);
}

/** Stores each `Bringing` of the step `id`, and keeps what Undo needs of those that change a value. */
export async function storeBringings(sql, id, kind, bringings) {
  const records = bringings.map(({ before, after }) => holdRecord(id, before, after));
  await storeRecords(sql, kind, records, 'pending');
  const changes = bringings.flatMap(({ effect, before, isAlias }, at) => {
    if (effect !== 'changed' && !isAlias) return [];
    const record = records[at];
    return { id: record.id, ...differenceOf(kind, before, record), stamp: record.updated_at };
  });
  if (changes.length === 0) return;
  await sql.run("INSERT INTO step_changes SELECT ?, ?, value ->> 'id', value FROM json_each(?)", [
    id,
    kind,
    JSON.stringify(changes),
  ]);
}

/** Lists a step that has been taken, and tells both parents of it. */
export async function finishStep(sql, { id, how, brought, name, from_log = null, children }, now) {
  await sql.run(`INSERT INTO steps VALUES (?, ${CURRENT_LOG}, ?, ?, ?, ?, ?, ?, 0)`, [
    id,
    how,
    now,
    JSON.stringify(brought),
    name,
    from_log,
    JSON.stringify(children),
  ]);
  await forgetSteps(sql, oldestAt(now));
  const news = { ...brought, ...(children.added.length > 0 && { children: children.added }) };
  // A parent who has joined waits for word of their records, even if none was new.
  if (bringsAnything(brought) || from_log) await addNotice(sql, how, { ...news, step: id });
  if (bringsAnything(brought) || news.children) await tellPartner(sql, how, news, now);
}
