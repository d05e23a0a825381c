import { DAY_MS, RECORD_KINDS, RESTORABLE_DAYS, toInstant } from '@baby-log/core';
import { inBatches } from '../domain/import/steps.js';
import { bringCopy, bringMeasurement } from '../domain/steps/copies.js';
import { readChildren } from './children.js';
import { noteClashes } from './clashes.js';
import { readMeasured } from './matching.js';
import { bringChildren, readTargets, targetOf } from './mergedChildren.js';
import { readServerTime } from './account/phone.js';
import { adoptRowIds, HAS_ROW_ID } from './rowIds.js';
import { CURRENT_LOG, findRecords, LOGGED_KINDS, selectRecords } from './rows.js';
import { dropLog, PLAN, planLog } from './account/setAside.js';
import { finishStep, newStepId, storeBringings } from './steps.js';

// A merge only adds: nothing deleted elsewhere is deleted in this log. All of this compares with the
// current log, which must therefore be whole.

const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';
const inCurrentLog = (kind) =>
  `SELECT 1 FROM ${kind} AS stored WHERE (stored.log_id, stored.id) = (${CURRENT_LOG}, copy.id)`;

// A deletion is brought for Recently deleted's sake alone, while it is listed there.
const LISTED = '(deleted = 0 OR (undone IS NOT 1 AND updated_at >= ?))';
const listedSince = (now) => toInstant(now - RESTORABLE_DAYS * DAY_MS);

async function idsWhere(sql, from, params) {
  const { ids } = await sql.first(`SELECT json_group_array(id) AS ids FROM ${from}`, params);
  return JSON.parse(ids);
}

export const findCopies = (sql, kind, logId, ids) =>
  selectRecords(sql, `SELECT * FROM ${kind} WHERE log_id = ? AND ${AMONG_IDS}`, [
    logId,
    JSON.stringify(ids),
  ]);

/** As `findCopies`, each under the id that its child has in this log. */
async function findToBring(sql, kind, logId, ids) {
  const targets = await readTargets(sql, logId);
  const [first] = Object.values(targets);
  const copies = await findCopies(sql, kind, logId, ids);
  return copies.map((copy) => Object.assign(copy, { baby_id: targets[copy.baby_id] ?? first }));
}

/**
 * Calls `bring(bringings)`, a batch at a time, with what the copies do to the records of their ids
 * that meet the SQL `condition`. An old copy of a long log is mostly the same as it, and only the
 * rest is read.
 */
async function compareCopies(sql, kind, logId, now, bring, condition = 'TRUE') {
  const nowMs = await readServerTime(sql, now);
  const contentOf = (row) =>
    [...RECORD_KINDS[kind].fields, 'field_at', 'extra'].map((column) => `${row}.${column}`);
  const differing = await idsWhere(
    sql,
    `${kind} AS copy WHERE log_id = ? AND ${LISTED} AND EXISTS (${inCurrentLog(kind)}
       AND ${condition} AND (${contentOf('copy')}) IS NOT (${contentOf('stored')}))`,
    [logId, listedSince(now)],
  );
  async function compare(ids) {
    const copies = new Map(
      (await findToBring(sql, kind, logId, ids)).map((copy) => [copy.id, copy]),
    );
    const stored = await findRecords(sql, kind, ids);
    await bring(stored.flatMap((row) => bringCopy(kind, copies.get(row.id), row, nowMs) ?? []));
  }
  await inBatches(differing, () => {}, compare);
}

/** Brings those of the `absent` measurements that the log has under another id, and gives the rest. */
async function matchMeasurements(sql, logId, absent, now, bring) {
  if (absent.length === 0) return absent;
  const nowMs = await readServerTime(sql, now);
  const met = new Set(await idsWhere(sql, 'measurements WHERE log_id = ?', [logId]));
  const { ofDay, sameAs } = await readMeasured(sql, (id) => met.has(id));
  const [rest, bringings] = [[], []];
  for (const copy of await findToBring(sql, 'measurements', logId, absent)) {
    const stored = !copy.deleted && sameAs(copy);
    if (!stored || stored.deleted) rest.push(copy.id);
    else if (met.add(stored.id))
      bringings.push(bringMeasurement(copy, stored, ofDay(stored), nowMs));
  }
  await bring(bringings.filter(Boolean));
  return rest;
}

/**
 * Holds a set-aside log against the current one. What it does to the log's records goes to
 * `bring(kind, bringings)`. Gives what is `brought`, and by kind the ids that are `absent` here.
 */
async function compareLog(sql, logId, now, bring) {
  const brought = { changed: 0 };
  const absent = {};
  for (const kind of LOGGED_KINDS) {
    const revived = [];
    function count(bringings) {
      for (const { effect, before } of bringings) {
        if (effect === 'added') revived.push(before.id);
        if (effect === 'changed') brought.changed += 1;
      }
      return bring(kind, bringings);
    }
    await compareCopies(sql, kind, logId, now, count);
    const ids = await idsWhere(
      sql,
      `${kind} AS copy WHERE log_id = ? AND ${LISTED} AND NOT EXISTS (${inCurrentLog(kind)})`,
      [logId, listedSince(now)],
    );
    absent[kind] = kind === 'entries' ? ids : await matchMeasurements(sql, logId, ids, now, count);
    const span = kind === 'entries' ? ', min(started_at) AS "from", max(started_at) AS "to"' : '';
    const added = await sql.first(
      `SELECT count(*) AS ${kind} ${span} FROM ${kind}
       WHERE log_id = ? AND +deleted = 0 AND ${AMONG_IDS}`,
      [logId, JSON.stringify([...absent[kind], ...revived])],
    );
    Object.assign(brought, added);
  }
  return { brought, absent };
}

/**
 * What merging a set-aside log would bring to the current one.
 *
 * @returns {Promise<import('./steps.js').Brought>}
 */
export const previewMerge = async (sql, logId, now) =>
  (await compareLog(sql, logId, now, () => {})).brought;

/** Hands this log the earlier versions of its records that a set-aside log has, where `condition` holds. */
const bringVersions = (sql, kind, logId, condition = 'TRUE') =>
  sql.run(
    `UPDATE earlier_versions AS copy SET log_id = ${CURRENT_LOG}
     WHERE log_id = ? AND kind = ? AND EXISTS (${inCurrentLog(kind)}) AND ${condition}`,
    [logId, kind],
  );

/**
 * Takes out of a set-aside log the records that the current one holds just as well. One that an Undo
 * could still take from the log stays.
 */
export async function dropCopies(sql, logId, targets, now) {
  // An imported row can have the id of a twin's, until a merge gives it another.
  const target = targetOf(targets, 'copy.baby_id');
  const isSame = `deleted = 0 AND (baby_id = ${target} OR field_at -> 'baby_id' IS NOT NULL OR NOT ${HAS_ROW_ID})`;
  for (const kind of LOGGED_KINDS) {
    const needed = [];
    const keep = (bringings) => needed.push(...bringings.map(({ before }) => before.id));
    await compareCopies(sql, kind, logId, now, keep, 'stored.deleted = 0');
    await sql.run(
      `DELETE FROM ${kind} AS copy
       WHERE log_id = ? AND NOT ${AMONG_IDS} AND EXISTS (${inCurrentLog(kind)} AND ${isSame})`,
      [logId, JSON.stringify(needed)],
    );
    await bringVersions(
      sql,
      kind,
      logId,
      `NOT EXISTS (SELECT 1 FROM ${kind} WHERE (log_id, id) = (copy.log_id, copy.id))`,
    );
  }
}

/** Makes former members of the current log of those whom only the set-aside one can name. */
const bringAuthors = (sql, logId) =>
  sql.run(
    `INSERT INTO members (log_id, user_id, account_id, display_name, colour, role, joined_at, left_at)
     SELECT ${CURRENT_LOG}, user_id, account_id, display_name, colour, 'member', joined_at, joined_at
     FROM members AS author
     WHERE log_id = ? AND user_id NOT IN (SELECT user_id FROM members WHERE log_id = ${CURRENT_LOG})
       AND (EXISTS (SELECT 1 FROM entries WHERE log_id = author.log_id
                    AND author.user_id IN (recorded_by, ended_by))
         OR EXISTS (SELECT 1 FROM measurements WHERE log_id = author.log_id
                    AND recorded_by = author.user_id))`,
    [logId],
  );

/** Moves a set-aside log's records into the current log, with their ids, stamps and authors. */
export async function mergeLog(sql, logId, now) {
  const step = await newStepId(sql, now);
  const targets = await readTargets(sql, logId);
  await bringAuthors(sql, logId);
  await adoptRowIds(sql, logId, targets);
  await dropCopies(sql, logId, targets, now);
  let written = 0;
  const { brought, absent } = await compareLog(sql, logId, now, async (kind, bringings) => {
    const writes = bringings.filter(({ effect }) => effect !== 'overruled');
    written += writes.length;
    await storeBringings(sql, step, kind, writes);
    const clashes = bringings.flatMap((bringing) => bringing.clashes ?? []);
    await noteClashes(sql, kind, clashes);
  });
  for (const kind of LOGGED_KINDS) {
    // As `holdRecord` would mark them. No step of the other log holds anything in this one.
    const { changes } = await sql.run(
      `UPDATE ${kind} SET sync_state = 'pending', sync_error = NULL, goes_first = NULL,
         steps = ? || ' @' || updated_at,
         log_id = ${CURRENT_LOG}, baby_id = ${targetOf(targets)}
       WHERE log_id = ? AND ${AMONG_IDS} AND (deleted = 0 OR instr(?, baby_id))`,
      [step, logId, JSON.stringify(absent[kind]), Object.keys(targets).join()],
    );
    written += changes;
    await bringVersions(sql, kind, logId);
  }
  const added = await bringChildren(sql, logId, targets, now);
  if (written + added.length === 0) return dropLog(sql, logId);

  await planLog(sql, logId, PLAN.merged);
  const name = (await readChildren(sql, logId)).map((child) => child.name).join(', ');
  const own = Object.fromEntries(Object.entries(targets).map((pair) => pair.reverse()));
  const children = { added, own };
  return finishStep(
    sql,
    { id: step, how: 'merged', brought, name, from_log: logId, children },
    now,
  );
}
