import {
  DAY_MS,
  DUPLICATE_WINDOW_MS,
  ENTRY_TYPES,
  inOrder,
  toInstant,
  yieldsFor,
} from '@baby-log/core';
import { isOpenPair, pairDuplicates } from '../domain/duplicates.js';
import { readChildren } from './children.js';
import { editRow } from './edits.js';
import {
  entriesAround,
  findEntries,
  findEntry,
  LIVE_ENTRIES,
  OF_TYPES,
  selectEntries,
} from './entries.js';
import { readMembers } from './account/members.js';
import { CURRENT_LOG, findRecords, forChild, SHOWN_CHILD } from './rows.js';

const WINDOW_SECONDS = DUPLICATE_WINDOW_MS / 1000;

export const idsOf = (pair) => pair.map((entry) => entry.id);

/** One child's likely duplicates around the entries that start `from` one instant `to` another. */
async function pairsAround(sql, { from, to }) {
  // Only an entry with a neighbour of its type within minutes can be one, and few have.
  const candidates = await selectEntries(
    sql,
    `SELECT * FROM entries WHERE rowid IN (
       SELECT position FROM (
         SELECT rowid AS position, min(
           coalesce(unixepoch(started_at) - unixepoch(lag(started_at) OVER ofType), 1e9),
           coalesce(unixepoch(lead(started_at) OVER ofType) - unixepoch(started_at), 1e9)
         ) AS gap
         FROM ${LIVE_ENTRIES} AND ${OF_TYPES} AND started_at BETWEEN ? AND ?
         WINDOW ofType AS (PARTITION BY type ORDER BY started_at)
       ) WHERE gap <= ${WINDOW_SECONDS}
       UNION SELECT pair.rowid FROM entries AS moved INDEXED BY entries_moved
         CROSS JOIN entries AS pair
           ON pair.log_id = moved.log_id AND pair.id IN (moved.id, moved.moved_from)
         WHERE moved.log_id = ${CURRENT_LOG} AND moved.moved_from IS NOT NULL
           AND moved.baby_id = ${SHOWN_CHILD} AND moved.deleted = 0 AND pair.deleted = 0
     ) ORDER BY started_at DESC, id`,
    [
      JSON.stringify(ENTRY_TYPES),
      toInstant(Date.parse(from) - DUPLICATE_WINDOW_MS),
      toInstant(Date.parse(to) + DUPLICATE_WINDOW_MS),
    ],
  );
  return pairDuplicates(candidates, await readMembers(sql));
}

// A merge or an import leaves a notice of its `topic`, whose detail has the `from` and `to` of the
// entries that it brought.
const UNSEARCHED = "notices WHERE topic = ? AND detail -> 'pairs' IS NULL";

/** Searches the days that a merge brought, once, and keeps the pairs with its notice. */
export async function findMergePairs(sql, topic = 'merged') {
  const notice = await sql.first(`SELECT detail FROM ${UNSEARCHED}`, [topic]);
  if (!notice) return;
  const span = JSON.parse(notice.detail);
  const found = [];
  for (const child of span.from ? await readChildren(sql) : [])
    found.push(...(await pairsAround(forChild(sql, child.id), span)));
  const pairs = found.map(([a, b]) => [a.id, b.id, a.updated_at + b.updated_at]);
  await sql.run('UPDATE notices SET detail = ? WHERE topic = ?', [
    JSON.stringify({ ...span, pairs }),
    topic,
  ]);
}

/** Those of the pairs of ids that are still open, as pairs of entries. */
export async function readPairs(sql, pairsOfIds) {
  const entries = await findEntries(sql, pairsOfIds.flat());
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return pairsOfIds
    .map((ids) => ids.map((id) => byId.get(id)))
    .filter(([a, b]) => a && b && isOpenPair(a, b));
}

/** The ids of a merge's pairs that neither parent has answered or put right, newest first. */
export async function listMergePairs(sql, topic = 'merged') {
  // CROSS JOIN keeps this order, so the cost follows the number of pairs and not the log's length.
  const rows = await sql.all(
    `SELECT a.id AS a, b.id AS b, a.updated_at || b.updated_at IS NOT pair.value ->> 2 AS isEdited
     FROM notices CROSS JOIN json_each(detail, '$.pairs') AS pair
       CROSS JOIN entries AS a ON (a.log_id, a.id) = (${CURRENT_LOG}, pair.value ->> 0)
       CROSS JOIN entries AS b ON (b.log_id, b.id) = (${CURRENT_LOG}, pair.value ->> 1)
     WHERE topic = ? AND NOT (a.deleted OR b.deleted) AND NOT (a.kept_both AND b.kept_both)
     ORDER BY pair.key`,
    [topic],
  );
  // Only a pair that was edited since the search has to be read and judged again.
  const toIds = ({ a, b }) => [a, b];
  const stillOpen = await readPairs(sql, rows.filter((row) => row.isEdited).map(toIds));
  const openIds = new Set(stillOpen.map(([a]) => a.id));
  return rows.filter((row) => !row.isEdited || openIds.has(row.a)).map(toIds);
}

/** How many those are, or `null` while they wait for `findMergePairs`. */
export async function countMergePairs(sql, topic = 'merged') {
  if (await sql.first(`SELECT 1 FROM ${UNSEARCHED}`, [topic])) return null;
  return (await listMergePairs(sql, topic)).length;
}

/** The ids of the pair that one entry stands in, as a list of one or none. */
export async function duplicatesOf(sql, id) {
  const entry = await findEntry(sql, id);
  if (!entry) return [];
  const start = Date.parse(entry.started_at);
  const around = await entriesAround(forChild(sql, entry.baby_id), start, start + DAY_MS, [
    entry.type,
  ]);
  const pairs = pairDuplicates(around, await readMembers(sql));
  return pairs.map(idsOf).filter((ids) => ids.includes(id));
}

// An answer gives `{ ids, undo }`: the entries that it changed, and for each what takes it back.
// A pair that the partner has answered or changed meanwhile is left as it is.

export async function keepBoth(sql, pairsOfIds, now) {
  const entries = (await readPairs(sql, pairsOfIds)).flat().filter((entry) => !entry.kept_both);
  for (const entry of entries) await editRow(sql, 'entries', entry, { kept_both: true }, now);
  return { ids: idsOf(entries), undo: { kept_both: false } };
}

/** Of a moved pair, deletes the entry that is not `keptId`. */
export async function keepOne(sql, ids, keptId, now) {
  const [pair = []] = await readPairs(sql, [ids]);
  const others = pair.filter(({ id }) => id !== keptId);
  for (const entry of others) await editRow(sql, 'entries', entry, { deleted: true }, now);
  return { ids: idsOf(others), undo: { deleted: false } };
}

const UNLINKED = { combined_with: null, yields: null };

/** `choices` has, for each of the pair's `disagreements`, the id of the entry whose value stays. */
export async function combine(sql, ids, choices, now) {
  const [pair] = await readPairs(sql, [ids]);
  if (!pair) return { ids: [], undo: UNLINKED };
  const [first, second] = inOrder(pair);
  const link = { combined_with: second.id, yields: yieldsFor(first, choices) };
  await editRow(sql, 'entries', first, link, now);
  await editRow(sql, 'entries', second, { combined_with: first.id }, now);
  return { ids, undo: UNLINKED };
}

export async function undoAnswer(sql, { ids, undo }, now) {
  for (const row of await findRecords(sql, 'entries', ids)) {
    await editRow(sql, 'entries', row, undo, now);
  }
}

/** Makes a combined entry two again, at any time after. */
export const separate = (sql, { id, otherHalf }, now) =>
  undoAnswer(sql, { ids: [id, otherHalf.id], undo: UNLINKED }, now);
