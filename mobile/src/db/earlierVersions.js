import { DAY_MS, RESTORABLE_DAYS, toInstant } from '@baby-log/core';
import { changesToRestore, fieldsDiffering, withOutcome } from '../domain/earlierVersions.js';
import { editRecord, RuleError } from './edits.js';
import { findEntry } from './entries.js';
import { CURRENT_LOG, findRecord, toRecord } from './rows.js';
import { editEntry } from './taps.js';

/** A record as a parent sees it, deleted or not. */
export const findShown = (sql, kind, id) =>
  kind === 'entries' ? findEntry(sql, id) : findRecord(sql, kind, id);

/** The current log's versions that meet an SQL `condition` and are still kept, the latest first. */
export async function selectVersions(sql, condition, params, now) {
  const rows = await sql.all(
    `SELECT rowid AS key, * FROM earlier_versions
     WHERE ${condition} AND +log_id = ${CURRENT_LOG} AND +replaced_at >= ? ORDER BY +rowid DESC`,
    [...params, toInstant(now - RESTORABLE_DAYS * DAY_MS)],
  );
  return rows.map((row) => ({
    ...row,
    was: toRecord(JSON.parse(row.was)),
    fields: row.fields.split(','),
  }));
}

/**
 * What a record has said before, the latest first, each as `withOutcome` gives it. One that reads as
 * the record does, or as a later one, is left out.
 */
export async function readVersions(sql, kind, id, now) {
  const record = await findShown(sql, kind, id);
  if (!record) return [];
  const ids = [record.id, record.otherHalf?.id ?? null];
  const listed = [];
  for (const stored of await selectVersions(sql, 'id IN (?, ?)', ids, now)) {
    const version = withOutcome(kind, record, stored);
    const isRepeat = ({ restored }) =>
      fieldsDiffering(kind, restored, version.restored).length === 0;
    if (version.differing.length > 0 && !listed.some(isRepeat)) listed.push(version);
  }
  return listed;
}

/** An ordinary edit, so that what it replaces becomes an earlier version in turn. */
export async function restoreVersion(sql, version, now) {
  const { kind, id } = version;
  const record = await findShown(sql, kind, id);
  if (!record) throw new RuleError({ error: 'record_gone' });
  const changes = { ...changesToRestore(kind, record, version), deleted: false };
  return kind === 'entries'
    ? editEntry(sql, id, changes, now)
    : editRecord(sql, kind, id, changes, now);
}
