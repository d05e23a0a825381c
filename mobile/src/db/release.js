import { isParents, isTakenBack, RECORD_KINDS, releaseRecord } from '@baby-log/core';
import { inBatches } from '../domain/import/steps.js';
import { targetOf } from './mergedChildren.js';
import { CURRENT_LOG, findRecords, storeRecords } from './rows.js';
import { findStandIns } from './standIns.js';

// An undone step lets go of its records. Each leaves the log, unless something else keeps it there.

const BATCH = 2500;

const NOT_AMONG = 'id NOT IN (SELECT value FROM json_each(?))';

/** Gives a merged log the rows that meet the SQL `condition` back, unless it has kept a copy. */
function copyBack(sql, { from_log, children }, kind, condition, params) {
  // A merge by version 1.1 was of one child.
  const child = children.own
    ? targetOf(children.own)
    : `(SELECT baby_id FROM logs WHERE id = ${from_log})`;
  const columns = [...RECORD_KINDS[kind].columns, 'extra'].filter(
    (column) => column !== 'steps' && column !== 'baby_id',
  );
  return sql.run(
    `INSERT INTO ${kind} (log_id, baby_id, sync_state, ${columns})
     SELECT ?, ${child}, 'pending', ${columns} FROM ${kind}
     WHERE id NOT IN (SELECT id FROM ${kind} WHERE log_id = ?) AND ${condition}`,
    [from_log, from_log, ...params],
  );
}

// Nearly every record is as its step left it. These go by one statement, which does what
// `releaseRecord` would, many times faster.
const UNTOUCHED = `+log_id = ${CURRENT_LOG} AND NOT deleted AND ${NOT_AMONG}
  AND (steps = ? || ' @' || updated_at OR (steps = ? AND field_at IS NULL AND updated_at < '2000'))`;
const JUST_AFTER = "strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds')";

async function releaseUntouched(sql, step, kind, params, isWriting) {
  if (!isWriting)
    return (await sql.first(`SELECT count(*) AS n FROM ${kind} WHERE ${UNTOUCHED}`, params)).n;
  if (step.from_log) await copyBack(sql, step, kind, UNTOUCHED, params);
  const stamps = ['deleted', 'undone', 'steps'].map((field) => `'$.${field}', ${JUST_AFTER}`);
  const { changes } = await sql.run(
    `UPDATE ${kind} SET sync_state = 'pending', sync_error = NULL, goes_first = NULL,
       deleted = 1, undone = 1, steps = '-' || ? || ' ' || steps, updated_at = ${JUST_AFTER},
       field_at = json_set(json_insert(coalesce(field_at, '{}'), '$.rest', updated_at), ${stamps})
     WHERE ${UNTOUCHED}`,
    [step.id, ...params],
  );
  return changes;
}

/**
 * Releases the records of one kind that list a `step`, or only counts if not `isWriting`. Gives how
 * many are `going` and `staying`. Those that it had `changed` were here before, and count only if
 * they go: `changedGoing` has their ids.
 */
export async function releaseAll(sql, step, kind, changed, isWriting) {
  const standIns = await findStandIns(sql, kind, step.id);
  const params = [JSON.stringify([...standIns]), step.id, step.id];
  const { ids } = await sql.first(
    `SELECT json_group_array(id) AS ids FROM ${kind}
     WHERE +log_id = ${CURRENT_LOG} AND instr(steps, ?) AND NOT (${UNTOUCHED})`,
    [step.id, ...params],
  );
  const going = await releaseUntouched(sql, step, kind, params, isWriting);
  const counts = { going, staying: 0, changedGoing: [] };

  async function release(batch) {
    const [released, returned] = [[], []];
    for (const held of await findRecords(sql, kind, batch)) {
      const record = releaseRecord(step.id, held, standIns.has(held.id));
      const isChanged = changed.has(held.id);
      released.push(record);
      if (record.deleted && !held.deleted) counts.going += 1;
      if (record.deleted && isChanged) counts.changedGoing.push(held.id);
      if (!record.deleted && !isChanged) counts.staying += 1;
      // What only another step holds now could still go with that one's Undo.
      const isLoose = record.deleted ? isTakenBack(record) : !isParents(record);
      if (isLoose && !isChanged) returned.push(held.id);
    }
    if (!isWriting) return;
    const among = `log_id = ${CURRENT_LOG} AND id IN (SELECT value FROM json_each(?))`;
    if (step.from_log) await copyBack(sql, step, kind, among, [JSON.stringify(returned)]);
    await storeRecords(sql, kind, released, 'pending');
  }
  await inBatches(JSON.parse(ids), () => {}, release, BATCH);
  return counts;
}
