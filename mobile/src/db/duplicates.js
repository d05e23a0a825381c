import { DAY_MS, ENTRY_TYPES, toInstant } from '@baby-log/core';
import { combinePair, DUPLICATE_WINDOW_MS, pairDuplicates } from '../domain/duplicates.js';
import { editRecord } from './edits.js';
import { entriesAround, LIVE_ENTRIES, OF_TYPES } from './entries.js';
import { CURRENT_LOG, findRecord, findRecords } from './rows.js';

const WINDOW_SECONDS = DUPLICATE_WINDOW_MS / 1000;

export const idsOf = (pair) => pair.map((entry) => entry.id);

/** The likely duplicates around the entries that start `from` one instant `to` another. */
async function pairsAround(sql, { from, to }) {
  // Only an entry with a neighbour of its type within minutes can be one, and few have.
  const candidates = await sql.all(
    `SELECT id, type, started_at, recorded_by, kept_both FROM (
       SELECT id, type, started_at, recorded_by, kept_both, min(
         coalesce(unixepoch(started_at) - unixepoch(lag(started_at) OVER ofType), 1e9),
         coalesce(unixepoch(lead(started_at) OVER ofType) - unixepoch(started_at), 1e9)
       ) AS gap
       FROM ${LIVE_ENTRIES} AND ${OF_TYPES}
         AND started_at BETWEEN ? AND ?
       WINDOW ofType AS (PARTITION BY type ORDER BY started_at)
     ) WHERE gap <= ${WINDOW_SECONDS} ORDER BY started_at DESC, id`,
    [
      JSON.stringify(ENTRY_TYPES),
      toInstant(Date.parse(from) - DUPLICATE_WINDOW_MS),
      toInstant(Date.parse(to) + DUPLICATE_WINDOW_MS),
    ],
  );
  return pairDuplicates(candidates).map(idsOf);
}

const UNSEARCHED_MERGE = "notices WHERE kind = 'merged' AND detail -> 'pairs' IS NULL";

/** Searches the days that the last merge brought, once, and keeps the pairs with its notice. */
export async function findMergePairs(sql) {
  const notice = await sql.first(`SELECT detail FROM ${UNSEARCHED_MERGE}`);
  if (!notice) return;
  const span = JSON.parse(notice.detail);
  const pairs = span.from ? await pairsAround(sql, span) : [];
  await sql.run("UPDATE notices SET detail = ? WHERE kind = 'merged'", [
    JSON.stringify({ ...span, pairs }),
  ]);
}

// CROSS JOIN keeps this order, so the cost follows the number of pairs and not the log's length.
const OPEN_PAIRS = `notices CROSS JOIN json_each(detail, '$.pairs') AS pair
  CROSS JOIN entries AS a ON (a.log_id, a.id) = (${CURRENT_LOG}, pair.value ->> 0)
  CROSS JOIN entries AS b ON (b.log_id, b.id) = (${CURRENT_LOG}, pair.value ->> 1)
  WHERE kind = 'merged' AND NOT (a.deleted OR b.deleted) AND NOT (a.kept_both AND b.kept_both)
    AND abs(unixepoch(a.started_at) - unixepoch(b.started_at)) <= ${WINDOW_SECONDS}`;

/** The ids of the last merge's pairs that neither parent has answered or put right, newest first. */
export async function listMergePairs(sql) {
  const rows = await sql.all(`SELECT pair.value FROM ${OPEN_PAIRS} ORDER BY pair.key`);
  return rows.map((row) => JSON.parse(row.value));
}

/** How many those are, or `null` while they wait for `findMergePairs`. */
export async function countMergePairs(sql) {
  if (await sql.first(`SELECT 1 FROM ${UNSEARCHED_MERGE}`)) return null;
  return (await sql.first(`SELECT count(*) AS total FROM ${OPEN_PAIRS}`)).total;
}

/** The ids of the pair that one entry stands in, as a list of one or none. */
export async function duplicatesOf(sql, id) {
  const entry = await findRecord(sql, 'entries', id);
  if (!entry) return [];
  const start = Date.parse(entry.started_at);
  const pairs = pairDuplicates(await entriesAround(sql, start, start + DAY_MS, [entry.type]));
  return pairs.map(idsOf).filter((ids) => ids.includes(id));
}

/** A pair as it stands now, or `null` if the partner has deleted or combined either since. */
export async function readPair(sql, ids) {
  const found = await findRecords(sql, 'entries', ids);
  const pair = ids.map((id) => found.find((entry) => entry.id === id && !entry.deleted));
  return pair.every(Boolean) ? pair : null;
}

export async function keepBoth(sql, ids, now) {
  for (const { id } of (await readPair(sql, ids)) ?? []) {
    await editRecord(sql, 'entries', id, { kept_both: true }, now);
  }
}

export async function combine(sql, ids, now) {
  const pair = await readPair(sql, ids);
  if (!pair) return;
  const { kept, dropped, changes } = combinePair(pair);
  await editRecord(sql, 'entries', kept.id, changes, now);
  await editRecord(sql, 'entries', dropped.id, { deleted: true }, now);
}
