import { holdersOf, revertRecord } from '@baby-log/core';
import { inBatches } from '../domain/import/steps.js';
import { revertedValues, withChanges, withOwnValues } from '../domain/steps/changes.js';
import { RuleError } from './edits.js';
import { readTargets, takeChildrenBack } from './mergedChildren.js';
import { dropCopies, findCopies } from './merges.js';
import { setAside } from './account/moves.js';
import { addNotice } from './account/notices.js';
import { tellPartner } from './account/profile.js';
import { releaseAll } from './release.js';
import { returnRowIds } from './rowIds.js';
import { CURRENT_LOG, findRecords, LOGGED_KINDS, storeRecords } from './rows.js';
import { findSetAside } from './account/setAside.js';
import { listSteps } from './steps.js';

// Undo of a merge or an import. It works the same out for its question and for its write.

const BATCH = 2500;

/**
 * What an Undo does to the live records of its step.
 *
 * @typedef {object} Undoing
 * @property {number} going
 * @property {number} staying A parent has made these their own, or another step has brought them too.
 * @property {number} reverted These were here before, and get their earlier values back.
 */

/** Those of a step's `changes` that are due, each with its `record`, and the `values` that go back. */
async function changesDue(sql, undoing, step, kind, changes) {
  const ids = changes.map(({ id }) => id);
  const records = new Map((await findRecords(sql, kind, ids)).map((row) => [row.id, row]));
  // A later export has brought these values too, and they wait for its Undo.
  const isHeld = (record) =>
    step.how === 'imported' && holdersOf(record).some((id) => id > step.id && id !== undoing.id);
  return changes
    .map((change) => ({ ...change, record: records.get(change.id) }))
    .filter(({ record }) => record && !isHeld(record))
    .map((due) => ({ ...due, values: revertedValues(kind, due.record, due) }));
}

const isAny = ({ values }) => Object.keys(values).length > 0;

async function storeReverted(sql, step, kind, due) {
  const reverts = due.filter(isAny);
  const records = reverts.map(({ record, values }) =>
    revertRecord(record, withChanges(kind, record, values)),
  );
  await storeRecords(sql, kind, records, 'pending');
  await sql.run(
    'DELETE FROM step_changes WHERE step_id = ? AND id IN (SELECT value FROM json_each(?))',
    [step.id, JSON.stringify(due.map(({ id }) => id))],
  );
  if (!step.from_log) return;

  // A copy's own edits are stamped later still, so that merging once more brings them once more.
  const placeOf = new Map(records.map(({ id }, at) => [id, at]));
  const copies = (await findCopies(sql, kind, step.from_log, [...placeOf.keys()])).map((copy) => {
    const at = placeOf.get(copy.id);
    return withOwnValues(kind, copy, Object.keys(reverts[at].values), records[at].updated_at);
  });
  await storeRecords(sql, kind, copies, 'pending', step.from_log);
}

/** Puts back what a step has changed, and what steps undone before it were waiting to. */
async function revertChanges(sql, undoing, kind, isWriting) {
  const changed = new Set();
  const reverted = new Set();
  const steps = await sql.all(
    `SELECT * FROM steps WHERE log_id = ${CURRENT_LOG} AND (id = ? OR is_undone) ORDER BY id DESC`,
    [undoing.id],
  );
  for (const step of steps) {
    const rows = await sql.all('SELECT change FROM step_changes WHERE step_id = ? AND kind = ?', [
      step.id,
      kind,
    ]);
    async function revert(batch) {
      const changes = batch.map(({ change }) => JSON.parse(change));
      if (step.id === undoing.id) for (const { id } of changes) changed.add(id);
      const due = await changesDue(sql, undoing, step, kind, changes);
      for (const { id } of due.filter(isAny)) reverted.add(id);
      if (isWriting) await storeReverted(sql, step, kind, due);
    }
    await inBatches(rows, () => {}, revert, BATCH);
  }
  return { changed, reverted };
}

/** @returns {Promise<Undoing>} */
async function takeBack(sql, step, isWriting) {
  const counts = { going: 0, staying: 0, reverted: 0 };
  for (const kind of LOGGED_KINDS) {
    const { changed, reverted } = await revertChanges(sql, step, kind, isWriting);
    const { going, staying, changedGoing } = await releaseAll(sql, step, kind, changed, isWriting);
    for (const id of changedGoing) reverted.delete(id);
    counts.going += going;
    counts.staying += staying;
    counts.reverted += reverted.size;
  }
  return counts;
}

async function findStep(sql, id, now) {
  const step = (await listSteps(sql, now)).find((each) => each.id === id);
  if (!step) throw new RuleError({ error: 'record_gone' });
  return step;
}

/** What `undoStep` would do now, as an `Undoing`. */
export const previewUndo = async (sql, id, now) =>
  takeBack(sql, await findStep(sql, id, now), false);

/** Takes a step back, and gives its `Undoing`. What a merge brought is set aside again. */
export async function undoStep(sql, id, now) {
  const step = await findStep(sql, id, now);
  const counts = await takeBack(sql, step, true);
  await sql.run('UPDATE steps SET is_undone = 1, from_log = NULL WHERE id = ?', [id]);
  await takeChildrenBack(sql, now);
  await sql.run("DELETE FROM notices WHERE detail ->> 'step' = ?", [id]);
  if (step.from_log) {
    const targets = await readTargets(sql, step.from_log);
    await dropCopies(sql, step.from_log, targets, now);
    await returnRowIds(sql, step.from_log, step.children.own ?? {});
    await sql.run('UPDATE logs SET was_merged = 1 WHERE id = ?', [step.from_log]);
    await setAside(sql, step.from_log, null);
    if (await findSetAside(sql, step.from_log)) await addNotice(sql, 'set_aside');
  }
  if (counts.going + counts.reverted > 0) await tellPartner(sql, 'undone', step.brought, now);
  return counts;
}
