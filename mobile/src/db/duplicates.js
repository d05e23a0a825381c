import { DAY_MS } from '@baby-log/core';
import { combinePair, DUPLICATE_WINDOW_MS, pairDuplicates } from '../domain/duplicates.js';
import { editRecord } from './edits.js';
import { entriesAround, LIVE_ENTRIES } from './entries.js';
import { findRecord, findRecords } from './rows.js';

/** Every pair of likely duplicates in the log, newest first. The entries are not whole: see `readPair`. */
export async function likelyDuplicates(sql) {
  // Only an entry with a neighbour of its type within minutes can be one, and few have.
  const candidates = await sql.all(
    `SELECT id, type, started_at, recorded_by, kept_both FROM (
       SELECT *, min(
         coalesce(unixepoch(started_at) - unixepoch(lag(started_at) OVER ofType), 1e9),
         coalesce(unixepoch(lead(started_at) OVER ofType) - unixepoch(started_at), 1e9)
       ) AS gap
       FROM (SELECT id, type, started_at, recorded_by, kept_both FROM ${LIVE_ENTRIES})
       WINDOW ofType AS (PARTITION BY type ORDER BY started_at)
     ) WHERE gap <= ? ORDER BY started_at DESC, id`,
    [DUPLICATE_WINDOW_MS / 1000],
  );
  return pairDuplicates(candidates);
}

/** The pair that one entry stands in, as a list of one or none. */
export async function duplicatesOf(sql, id) {
  const entry = await findRecord(sql, 'entries', id);
  if (!entry) return [];
  const start = Date.parse(entry.started_at);
  const pairs = pairDuplicates(await entriesAround(sql, start, start + DAY_MS, [entry.type]));
  return pairs.filter((pair) => pair.some((member) => member.id === id));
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
