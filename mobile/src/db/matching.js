import { isTakenBack, toInstant } from '@baby-log/core';
import { itemsOf } from '../domain/import/plan.js';
import { dealIds, groupBy } from '../domain/steps/crowds.js';
import { findSame } from '../domain/steps/measurements.js';
import { MOVED_PAST_END_MS } from '../domain/steps/moved.js';
import { idOfRow, isOwnExport, recordOf, stampOfFile } from '../domain/steps/planned.js';
import { LIVE_ENTRIES } from './entries.js';
import { CURRENT_LOG, findRecords, selectRecords } from './rows.js';

// Which record of the log a step's record stands for.

// How many rows an event may have lost since an earlier export.
const LOST_ROWS = 8;

const findById = async (sql, kind, ids) =>
  new Map((await findRecords(sql, kind, ids)).map((record) => [record.id, record]));

/** Deals out the ids of each of the `crowds` again, and adds the records that they name to `stored`. */
async function dealCrowds(sql, kind, child, crowds, stored) {
  const idsOf = crowds.map((rows) =>
    Array.from({ length: rows.length + LOST_ROWS }, (_, at) => idOfRow(rows[0].item, at, child)),
  );
  for (const record of await findRecords(sql, kind, idsOf.flat())) stored.set(record.id, record);
  crowds.forEach((rows, at) => {
    const records = rows.map(({ record }) => record);
    const held = idsOf[at].flatMap((id) => stored.get(id) ?? []);
    dealIds(kind, records, held, idsOf[at]).forEach((id, place) => (records[place].id = id));
  });
}

/**
 * The rows of a `child`'s `events` of one kind, each as `{ item, record, stamp, stored }`. `stored` is
 * the log's record of that id, if it has one.
 */
export async function matchEvents(sql, kind, child, events) {
  const crowds = events.map(itemsOf).map((items) =>
    items.map((item, place) => ({
      item,
      record: recordOf(item, idOfRow(item, place, child)),
      stamp: stampOfFile(item.file, items.length),
    })),
  );
  const rows = crowds.flat();
  const ids = rows.map(({ record }) => record.id);
  const stored = await findById(sql, kind, ids);
  const isAnother = ({ item, record }) =>
    !isOwnExport(item) && stored.has(record.id) && stored.get(record.id).origin !== record.origin;
  const inDoubt = crowds.filter((crowd) => crowd.some(isAnother));
  if (inDoubt.length > 0) await dealCrowds(sql, kind, child, inDoubt, stored);
  for (const row of rows) row.stored = stored.get(row.record.id);
  return rows;
}

/**
 * The log's measurements: `ofDay(record)` gives those of its child and date, and `sameAs(record)` the one that
 * it tells of under another id. `isBrought(id)` says which the step has under their own.
 */
export async function readMeasured(sql, isBrought) {
  const all = await selectRecords(sql, `SELECT * FROM measurements WHERE log_id = ${CURRENT_LOG}`);
  const standing = all.filter((record) => !isTakenBack(record));
  const dayOf = ({ baby_id, measured_on }) => baby_id + measured_on;
  const byDay = groupBy(standing, dayOf);
  const ofDay = (record) => byDay.get(dayOf(record)) ?? [];
  const isOther = ({ id }) => !isBrought(id);
  return { ofDay, sameAs: (record) => findSame(record, ofDay(record).filter(isOther)) };
}

/** Whether an import wrote a row, in this version or in 1.1. */
export const IMPORTED = "(recorded_by IS 'import' OR substr(recorded_by, 1, 5) IS 'name-')";

/** The ids of the child's imported entries, in the days that `files` cover. */
export async function listImported(sql, files) {
  const spans = files.filter(({ sorts }) => sorts.size > 0);
  if (spans.length === 0) return [];
  const from = Math.min(...spans.map((file) => Date.parse(file.from))) - MOVED_PAST_END_MS;
  const to = Math.max(...spans.map((file) => Date.parse(file.to))) + MOVED_PAST_END_MS;
  const { ids } = await sql.first(
    `SELECT json_group_array(id) AS ids FROM ${LIVE_ENTRIES} AND started_at BETWEEN ? AND ?
       AND ${IMPORTED}`,
    [toInstant(from), toInstant(to)],
  );
  return JSON.parse(ids);
}
