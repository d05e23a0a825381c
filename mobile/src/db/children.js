import { justAfter, later, LIMITS, rewrite, toInstant, writtenAt } from '@baby-log/core';
import { createRecord, editRecord, RuleError } from './edits.js';
import { uniteRowIds } from './rowIds.js';
import {
  CURRENT_LOG,
  findRecords,
  forChild,
  LOGGED_KINDS,
  OF_CHILD,
  selectRecords,
  SHOWN_CHILD,
  storeRecords,
  updateRows,
} from './rows.js';

const BATCH = 2500;

async function hasRecords(sql, babyId, logId = null) {
  const inEach = LOGGED_KINDS.map(
    (kind) => `EXISTS (SELECT 1 FROM ${kind}
      WHERE log_id = given.log_id AND baby_id = given.baby_id AND deleted = 0)`,
  );
  const statement = `SELECT 1 FROM (SELECT coalesce(?, ${CURRENT_LOG}) AS log_id, ? AS baby_id) AS given
    WHERE ${inEach.join(' OR ')}`;
  return Boolean(await sql.first(statement, [logId, babyId]));
}

/**
 * A log's children in the order that they were added: the current log's, unless `logId` names another.
 * A deleted child is still listed while it is on screen, or has a record that the partner logged meanwhile.
 */
export async function readChildren(sql, logId = null) {
  const rows = await selectRecords(
    sql,
    `SELECT babies.*, babies.id = ${SHOWN_CHILD} AND log_id = ${CURRENT_LOG} AS is_shown
     FROM babies JOIN logs ON logs.id = log_id WHERE log_id = coalesce(?, ${CURRENT_LOG})
     ORDER BY babies.id != logs.baby_id, babies.id`,
    [logId],
  );
  const children = [];
  for (const { is_shown, ...child } of rows) {
    if (!child.deleted || is_shown || (await hasRecords(sql, child.id, logId)))
      children.push(child);
  }
  return children;
}

/** Which child is on screen belongs to this phone, and is never synced. */
export const showChild = (sql, babyId) => updateRows(sql, 'phone', { shown_baby_id: babyId });

/** Adds a child with this profile, and gives it. The child on screen stays. */
export async function addChild(sql, profile, now) {
  const isFull = (await readChildren(sql)).length >= LIMITS.children;
  if (isFull) throw new RuleError({ error: 'children_full' });
  return createRecord(sql, 'babies', profile, now);
}

/** Takes a child off Home. If that one is on screen, the first of the others follows. */
async function takeOffHome(sql, id, changes, now) {
  const next = (await readChildren(sql)).find((child) => child.id !== id && !child.put_away);
  if (!next) throw new RuleError({ error: 'last_child' });
  await editRecord(sql, 'babies', id, changes, now);
  await sql.run('UPDATE phone SET shown_baby_id = ? WHERE shown_baby_id = ?', [next.id, id]);
}

export const putAway = (sql, id, now) => takeOffHome(sql, id, { put_away: true }, now);

export const bringBack = (sql, id, now) =>
  editRecord(sql, 'babies', id, { put_away: null, deleted: null }, now);

/** Why a child cannot be deleted, as an error's code, if it cannot. Older versions know only the first. */
export async function whyUndeletable(sql, id) {
  if (await hasRecords(sql, id)) return 'child_has_records';
  return (await readChildren(sql))[0].id === id ? 'first_child' : undefined;
}

export async function deleteChild(sql, id, now) {
  const error = await whyUndeletable(sql, id);
  if (error) throw new RuleError({ error });
  await takeOffHome(sql, id, { deleted: true }, now);
}

/** The one way in which a record changes child. It is no edit, so it undoes no deletion made apart. */
export async function moveRecords(sql, kind, ids, baby_id, now) {
  const { server_offset_ms } = await sql.first('SELECT server_offset_ms FROM phone');
  const at = toInstant(now + server_offset_ms);
  const moved = (await findRecords(sql, kind, ids))
    .filter((record) => record.baby_id !== baby_id)
    .map((record) => rewrite(record, { baby_id }, later(at, justAfter(writtenAt(record)))));
  await storeRecords(sql, kind, moved, 'pending');
}

/** Makes the two profiles of `childAddedTwice` one child, with the records of both. */
export async function makeOneChild(sql, [first, second], now) {
  await uniteRowIds(sql, first.id, second.id);
  for (const kind of LOGGED_KINDS) {
    const rows = await forChild(sql, second.id).all(
      `SELECT id FROM ${kind} WHERE ${OF_CHILD} AND NOT (deleted AND undone IS 1)`,
    );
    for (let start = 0; start < rows.length; start += BATCH) {
      const ids = rows.slice(start, start + BATCH).map(({ id }) => id);
      await moveRecords(sql, kind, ids, first.id, now);
    }
  }
  const put_away = (first.put_away && second.put_away) || null;
  await editRecord(
    sql,
    'babies',
    first.id,
    { due_date: first.due_date ?? second.due_date, put_away, deleted: null },
    now,
  );
  await editRecord(sql, 'babies', second.id, { deleted: true }, now);
  await sql.run('UPDATE phone SET shown_baby_id = ? WHERE shown_baby_id = ?', [
    first.id,
    second.id,
  ]);
}
