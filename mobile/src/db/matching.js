import { isTakenBack, toInstant } from '@baby-log/core';
import { isImported } from '../domain/authors.js';
import { stableId } from '../domain/import/ids.js';
import { dealIds, groupBy } from '../domain/steps/crowds.js';
import { findSame } from '../domain/steps/measurements.js';
import { MOVED_PAST_END_MS } from '../domain/steps/moved.js';
import { recordOf, stampOfFile } from '../domain/steps/planned.js';
import { LIVE_ENTRIES } from './entries.js';
import { CURRENT_LOG, findRecords, selectRecords } from './rows.js';

// Which record of the log a step's record stands for.

// How many rows an event may have lost since an earlier export.
const LOST_ROWS = 8;

const findById = async (sql, kind, ids) =>
  new Map((await findRecords(sql, kind, ids)).map((record) => [record.id, record]));

/** Deals out the ids of each of the `crowds` again, and adds the records that they name to `stored`. */
async function dealCrowds(sql, kind, crowds, stored) {
  const idsOf = crowds.map((rows) =>
    Array.from({ length: rows.length + LOST_ROWS }, (_, at) => stableId(rows[0].item.event, at)),
  );
  for (const record of await findRecords(sql, kind, idsOf.flat())) stored.set(record.id, record);
  crowds.forEach((rows, at) => {
    const records = rows.map(({ record }) => record);
    const held = idsOf[at].flatMap((id) => stored.get(id) ?? []);
    dealIds(kind, records, held, idsOf[at]).forEach((id, place) => (records[place].id = id));
  });
}

/**
 * The rows of a plan's `events` of one kind, each as `{ item, record, stamp, stored }`. `stored` is
 * the log's record of that id, if it has one.
 */
export async function matchEvents(sql, kind, events) {
  const crowds = events.map((items) =>
    items.map((item) => ({
      item,
      record: recordOf(item),
      stamp: stampOfFile(item.file, items.length),
    })),
  );
  const rows = crowds.flat();
  const ids = rows.map(({ record }) => record.id);
  const stored = await findById(sql, kind, ids);
  const isAnother = ({ item, record }) =>
    item.event && stored.has(record.id) && stored.get(record.id).origin !== record.origin;
  const inDoubt = crowds.filter((crowd) => crowd.some(isAnother));
  if (inDoubt.length > 0) await dealCrowds(sql, kind, inDoubt, stored);
  for (const row of rows) row.stored = stored.get(row.record.id);
  return rows;
}

/**
 * The log's measurements: `ofDay(record)` gives those of its date, and `sameAs(record)` the one that
 * it tells of under another id. `isBrought(id)` says which the step has under their own.
 */
export async function readMeasured(sql, isBrought) {
  const all = await selectRecords(sql, `SELECT * FROM measurements WHERE log_id = ${CURRENT_LOG}`);
  const standing = all.filter((record) => !isTakenBack(record));
  const byDay = groupBy(standing, ({ measured_on }) => measured_on);
  const ofDay = ({ measured_on }) => byDay.get(measured_on) ?? [];
  const isOther = ({ id }) => !isBrought(id);
  return { ofDay, sameAs: (record) => findSame(record, ofDay(record).filter(isOther)) };
}

/** The imported entries of the days that `files` cover, but for those with these `ids`. */
export async function findMissing(sql, files, ids) {
  const spans = files.filter(({ sorts }) => sorts.size > 0);
  if (spans.length === 0) return [];
  const from = Math.min(...spans.map((file) => Date.parse(file.from))) - MOVED_PAST_END_MS;
  const to = Math.max(...spans.map((file) => Date.parse(file.to))) + MOVED_PAST_END_MS;
  const { found } = await sql.first(
    `SELECT json_group_array(id) AS found FROM ${LIVE_ENTRIES} AND started_at BETWEEN ? AND ?
       AND (origin IS NOT NULL OR recorded_by LIKE 'name-%')`,
    [toInstant(from), toInstant(to)],
  );
  const missing = JSON.parse(found).filter((id) => !ids.has(id));
  return (await findRecords(sql, 'entries', missing)).filter(isImported);
}
