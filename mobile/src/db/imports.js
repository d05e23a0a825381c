import { applyEdit, DAY_MS, later, stampOf, toInstant } from '@baby-log/core';
import { keepStoredIds, sleepsNotRunning } from '../domain/import/plan.js';
import { inBatches, partOf } from '../domain/import/steps.js';
import { summarise } from '../domain/import/summary.js';
import { END_OF_TIME, entriesAround } from './entries.js';
import { addNotice, dropNotice } from './notices.js';
import { tellPartner } from './profile.js';
import { CURRENT_LOG, findRecords, LOGGED_KINDS, storeRecords } from './rows.js';

// An import is stamped before this, and so is its Undo. Both then lose every merge against what a
// parent wrote, even against an edit that this phone has yet to hear of.
const BEFORE_ANY_EDIT = Date.UTC(2000, 0);
const EARLIEST_EDIT_STAMP = toInstant(BEFORE_ANY_EDIT);

const BATCH = 2500;

const isUntouched = ({ updated_at }) => updated_at < EARLIEST_EDIT_STAMP;
const isAsImported = (record, field) => stampOf(record, field) < EARLIEST_EDIT_STAMP;

/** The log's rows with these ids, by id: each one's stamp, and whether it was undone. */
async function findStored(sql, kind, ids) {
  // As one JSON text, which crosses to JavaScript many times faster than its rows would.
  const { rows } = await sql.first(
    `SELECT json_group_object(id, json_object('updated_at', updated_at, 'isUndone', deleted AND undone))
       AS rows
     FROM ${kind} WHERE log_id = ${CURRENT_LOG} AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return JSON.parse(rows);
}

const readOpenSleepIds = async (sql) => {
  const rows = await sql.all(
    `SELECT id FROM entries INDEXED BY entries_open_sleeps
     WHERE log_id = ${CURRENT_LOG} AND deleted = 0 AND type = 'sleep' AND ended_at IS NULL`,
  );
  return new Set(rows.map(({ id }) => id));
};

async function matchCrowds(sql, crowds) {
  for (const kind of LOGGED_KINDS) {
    const ofKind = crowds.filter(([item]) => item.kind === kind);
    const ids = ofKind.flat().map(({ record }) => record.id);
    const stored = new Map((await findRecords(sql, kind, ids)).map((row) => [row.id, row]));
    for (const crowd of ofKind) keepStoredIds(crowd, stored, isAsImported);
  }
}

/**
 * Sorts a plan's items by what the log holds. `fresh` ones are new to it. Each of `replacing` takes
 * the place of a row that was undone, or of a sleep that an earlier export caught running.
 */
async function sortOut(sql, { items, crowds }, now, pause) {
  await inBatches(crowds, partOf(pause, 0, 0), (batch) => matchCrowds(sql, batch));
  const sorted = { fresh: [], replacing: [], replacedAt: '', already_here: [], no_end: [] };
  const openSleeps = await readOpenSleepIds(sql);
  const recentSleeps = await entriesAround(sql, now - DAY_MS, END_OF_TIME, ['sleep']);
  const notRunning = sleepsNotRunning(items, recentSleeps, now);

  await inBatches(items, pause, sortBatch, BATCH);
  return sorted;

  async function sortBatch(batch) {
    for (const kind of LOGGED_KINDS) {
      const ofKind = batch.filter((item) => item.kind === kind);
      const stored = await findStored(
        sql,
        kind,
        ofKind.map(({ record }) => record.id),
      );
      for (const item of ofKind) {
        const { id, ended_at } = item.record;
        const row = stored[id];
        const isReplaced =
          row && (row.isUndone || (ended_at && openSleeps.has(id) && isUntouched(row)));
        if (row && !isReplaced) sorted.already_here.push(item);
        else if (notRunning.has(item)) sorted.no_end.push(item);
        else if (!row) sorted.fresh.push(item);
        else {
          sorted.replacing.push(item);
          sorted.replacedAt = later(sorted.replacedAt, row.updated_at);
        }
      }
    }
  }
}

const summaryOf = (plan, { fresh, replacing, already_here, no_end }) =>
  summarise(plan, [...fresh, ...replacing], { already_here, no_end });

/** What `importPlan` would do now, as an `ImportSummary`. It works before there is a log too. */
export const previewPlan = async (sql, plan, now, pause) =>
  summaryOf(plan, await sortOut(sql, plan, now, pause));

/**
 * Two stamps that no other row has, by which Undo finds this import. The one for fresh rows falls as
 * time goes on: of two phones that import a row, the first one's stands, and outlives the other's Undo.
 */
async function chooseStamps(sql, replacedAt, now) {
  const imported = LOGGED_KINDS.map(
    (kind) => `SELECT updated_at FROM ${kind} WHERE log_id = ${CURRENT_LOG} AND updated_at < ?`,
  );
  const { lowest, highest } = await sql.first(
    `SELECT min(updated_at) AS lowest, max(updated_at) AS highest
     FROM (${imported.join(' UNION ALL ')})`,
    LOGGED_KINDS.map(() => EARLIEST_EDIT_STAMP),
  );
  // The gap leaves room for the stamps that a merge and an Undo add.
  const belowOthers = lowest ? Date.parse(lowest) - 1000 : Infinity;
  return {
    fresh: toInstant(Math.min(BEFORE_ANY_EDIT - Math.floor(now / 10), belowOthers)),
    replacing: replacedAt && toInstant(Date.parse(later(replacedAt, highest ?? '')) + 1),
  };
}

/** Adds what the current log lacks of a plan, and leaves a notice of it. Gives its `ImportSummary`. */
export async function importPlan(sql, plan, now, pause) {
  const sorted = await sortOut(sql, plan, now, partOf(pause, 0, 0.1));
  const summary = summaryOf(plan, sorted);
  if (summary.records === 0) return summary;

  const stamps = await chooseStamps(sql, sorted.replacedAt, now);
  const { baby_id } = await sql.first(`SELECT baby_id FROM logs WHERE id = ${CURRENT_LOG}`);
  const stamped = ['fresh', 'replacing'].flatMap((how) =>
    sorted[how].map((item) => ({ item, updated_at: stamps[how] })),
  );
  async function store(batch) {
    for (const kind of LOGGED_KINDS) {
      const records = batch
        .filter(({ item }) => item.kind === kind)
        .map(({ item, updated_at }) => ({ ...item.record, baby_id, updated_at }));
      await storeRecords(sql, kind, records, 'pending');
    }
  }
  await inBatches(stamped, partOf(pause, 0.1, 1), store, BATCH);

  const { records, from, to } = summary;
  await addNotice(sql, 'imported', {
    records,
    from,
    to,
    stamps: Object.values(stamps),
  });
  await tellPartner(sql, 'imported', summary, now);
  return summary;
}

// As `stampOf(record, 'deleted')`, which every edit moves on.
const LAST_EDITED = "coalesce(field_at ->> 'deleted', field_at ->> 'rest', updated_at)";

const noPause = () => {};

/** At time zero, an edit is stamped just after the row that it changes, and so before any other. */
async function deleteBeforeAnyEdit(sql, kind, ids) {
  const undo = (row) => applyEdit(kind, row, { deleted: true, undone: true }, 0);
  await storeRecords(sql, kind, (await findRecords(sql, kind, ids)).map(undo), 'pending');
}

/** Takes back the last import, but for the records that a parent has changed since. */
export async function undoImport(sql, now) {
  const notice = await sql.first(
    "SELECT detail -> 'stamps' AS stamps FROM notices WHERE topic = 'imported'",
  );
  if (!notice) return;
  for (const kind of LOGGED_KINDS) {
    const { ids } = await sql.first(
      `SELECT json_group_array(id) AS ids FROM ${kind}
       WHERE log_id = ${CURRENT_LOG} AND NOT deleted AND ${LAST_EDITED} IN (SELECT value FROM json_each(?))`,
      [notice.stamps],
    );
    await inBatches(JSON.parse(ids), noPause, (batch) => deleteBeforeAnyEdit(sql, kind, batch));
  }
  await dropNotice(sql, 'imported');
  await tellPartner(sql, 'undone', { entries: 0, measurements: 0 }, now);
}
