import { editsOf, stampOf, timeOfStep } from '@baby-log/core';
import { pairChildren } from '../domain/pairing.js';
import { bringBack, deleteChild, readChildren, whyUndeletable } from './children.js';
import { RuleError } from './edits.js';
import { readPairing } from './account/pairing.js';
import { CURRENT_LOG, findRecord, storeRecords } from './rows.js';

// The children of a step: whose a merged record becomes, and the children that come and go with it.

/** By the id of each child of a set-aside log, its first one first, that child's id in this log. */
export async function readTargets(sql, logId) {
  const pairing = await readPairing(sql, logId);
  const children = await readChildren(sql, logId);
  return Object.fromEntries(children.map(({ id }) => [id, pairing[id] ?? id]));
}

/** As `readTargets`, before any merge was agreed to: a child is another's only if that is plain. */
export async function readSureTargets(sql, logId) {
  const own = await readChildren(sql, logId);
  const { pairing, unsure } = pairChildren(own, await readChildren(sql));
  return Object.fromEntries(
    own.map((child) => [child.id, unsure.includes(child) ? child.id : pairing[child.id]]),
  );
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
