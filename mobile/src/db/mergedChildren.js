import { editsOf, stampOf, timeOfStep } from '@baby-log/core';
import { withChild } from '../domain/steps/planned.js';
import { bringBack, deleteChild, readChildren, whyUndeletable } from './children.js';
import { RuleError } from './edits.js';
import { IMPORTED } from './matching.js';
import { readPairing } from './pairing.js';
import { CURRENT_LOG, findRecord, LOGGED_KINDS, storeRecords } from './rows.js';

// The children of a step: whose a merged record becomes, and the children that come and go with it.

/** By the id of each child of a set-aside log, its first one first, that child's id in this log. */
export async function readTargets(sql, logId) {
  const pairing = await readPairing(sql, logId);
  const children = await readChildren(sql, logId);
  return Object.fromEntries(children.map(({ id }) => [id, pairing[id] ?? id]));
}

/** SQL for the child that `targets` give for the one in `column`. Any other is their first one's. */
export function targetOf(targets, column = 'baby_id') {
  const cases = Object.entries(targets).map(([from, to]) => `WHEN '${from}' THEN '${to}'`);
  return `CASE ${column} ${cases.join(' ')} ELSE '${Object.values(targets)[0]}' END`;
}

/** Adds the children of a set-aside log who are none of this one's, and gives their ids. */
export async function bringChildren(sql, logId, targets, now) {
  const here = new Set((await readChildren(sql)).map(({ id }) => id));
  const added = (await readChildren(sql, logId)).filter(({ id }) => !here.has(targets[id]));
  for (const child of added) {
    if (await findRecord(sql, 'babies', child.id)) await bringBack(sql, child.id, now);
    else await storeRecords(sql, 'babies', [child], 'pending');
  }
  return added.map(({ id }) => id);
}

/**
 * Deletes the children that undone steps added, who have no record left and whose profile no parent
 * has edited since. One of an earlier step may have stayed only for the records of this one.
 */
export async function takeChildrenBack(sql, now) {
  const added = await sql.all(
    `SELECT value AS id, max(steps.id) AS step FROM steps, json_each(children, '$.added')
     WHERE log_id = ${CURRENT_LOG} GROUP BY value HAVING min(is_undone)`,
  );
  for (const { id, step } of added) {
    const child = await findRecord(sql, 'babies', id);
    const isEdited = editsOf(child).some(
      (field) => Date.parse(stampOf(child, field)) > timeOfStep(step),
    );
    if (child.deleted || isEdited || (await whyUndeletable(sql, id))) continue;
    await deleteChild(sql, id, now).catch((error) => {
      // The only child who is not put away stays.
      if (!(error instanceof RuleError)) throw error;
    });
  }
}

/** Whether a row's id was made of another app's row, and so of its child's place in the log. */
export const HAS_ROW_ID = `(${IMPORTED} AND id LIKE '%-7000-8%')`;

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

/**
 * Gives a set-aside log's imported rows the ids that an import into this log would have. Otherwise
 * they would double that import's, or be taken for a twin's of the same minutes.
 */
export async function adoptRowIds(sql, logId, targets) {
  const [ownFirst] = Object.keys(targets);
  const [{ id: first }] = await readChildren(sql);
  for (const [own, target] of Object.entries(targets)) {
    const marks = [own !== ownFirst && own, target !== first && target].filter(Boolean);
    if (marks.length === 0 || marks[0] === marks[1]) continue;
    for (const kind of LOGGED_KINDS) {
      const rows = await sql.all(
        `SELECT id FROM ${kind} AS copy WHERE log_id = ? AND baby_id = ? AND ${HAS_ROW_ID}
           AND NOT EXISTS (SELECT 1 FROM ${kind} WHERE (log_id, id, baby_id) = (${CURRENT_LOG}, copy.id, ?))`,
        [logId, own, target],
      );
      await renameRows(
        sql,
        kind,
        logId,
        rows.map(({ id }) => [id, marks.reduce((sofar, child) => withChild(sofar, child), id)]),
      );
    }
  }
}
