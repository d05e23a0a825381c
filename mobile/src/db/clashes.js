import {
  asEdited,
  hashOf,
  isUnseenBy,
  pick,
  STATED_FIELDS,
  valuesHidden,
  WHAT_FIELDS,
} from '@baby-log/core';
import { isOtherThing, withOutcome } from '../domain/earlierVersions.js';
import { createRecord } from './edits.js';
import { keptFields, SQL_NOW } from './keepers.js';
import { CURRENT_LOG, findRecord, findRecords } from './rows.js';
import { findShown, restoreVersion, selectVersions } from './earlierVersions.js';

// A clash is an earlier version that gave way to a parent who never saw it. Home tells of each once.

/** Keeps the `clashes` of `foldRecord`. The same two rows can meet more than once. */
export async function noteClashes(sql, kind, clashes) {
  for (const { was, fields } of clashes) {
    await sql.run(
      `INSERT INTO earlier_versions
       SELECT *, max(?, ${SQL_NOW}), 'to_tell'
       FROM (SELECT ${CURRENT_LOG} AS log_id, ? AS kind, ? AS id, ? AS was, ? AS fields) AS given
       WHERE NOT EXISTS (SELECT 1 FROM earlier_versions
         WHERE (id, was, fields) = (given.id, given.was, given.fields) AND clash IS NOT NULL)`,
      [was.updated_at, kind, was.id, keptOf(kind, was), fields.join()],
    );
  }
}

const keptOf = (kind, was) =>
  JSON.stringify({ ...pick(was, keptFields(kind)), updated_at: was.updated_at });

/**
 * A Combine answers only for the values that its parent saw. `crossed` has both versions of each
 * entry that one phone has combined and the other had not.
 */
export async function noteHidden(sql, crossed) {
  for (const [a, b] of crossed) {
    const [linked, alone] = (a.combined_with ? [a, b] : [b, a]).map(asEdited);
    const unseen = STATED_FIELDS.entries.filter((field) => isUnseenBy(linked, alone, field));
    if (unseen.length === 0) continue;
    const pair = await findRecords(sql, 'entries', [linked.id, linked.combined_with]);
    if (pair.length === 2) await noteClashes(sql, 'entries', valuesHidden(pair, unseen));
  }
}

/** The same on both phones, so that two parents who both keep both make one entry. */
const idBeside = ({ id, was }) =>
  id.slice(0, -8) + hashOf(id + JSON.stringify(pick(was, WHAT_FIELDS)));

/**
 * The next clash to tell of, or `null`: a version as `withOutcome` gives it, with its `record`. It
 * `canStandAlone` if it tells of another thing, which could have an entry of its own.
 */
export async function readClash(sql, now) {
  for (const version of await selectVersions(sql, "clash = 'to_tell'", [], now)) {
    const record = await findShown(sql, version.kind, version.id);
    if (!record) continue;
    const clash = { ...withOutcome(version.kind, record, version), record };
    if (!record.deleted && clash.differing.length === 0) continue;
    const isOther = !record.deleted && isOtherThing(version.kind, record, version);
    // The partner has answered Keep both.
    const beside = isOther && (await findRecord(sql, 'entries', idBeside(version)));
    const isKept = (field) => WHAT_FIELDS.includes(field) || beside[field] === version.was[field];
    if (beside && version.fields.every(isKept)) continue;
    // One change of a diaper is one entry, however it is remembered.
    return { ...clash, canStandAlone: isOther && !beside && record.type !== 'diaper' };
  }
  return null;
}

const markTold = (sql, { key }) =>
  sql.run("UPDATE earlier_versions SET clash = 'told' WHERE rowid = ?", [key]);

/** What a parent can answer to a clash. Whichever it is, the version stays listed in the editor. */
export const CLASH_ANSWERS = {
  dismiss: markTold,

  async restore(sql, clash, now) {
    await restoreVersion(sql, clash, now);
    await markTold(sql, clash);
  },

  async keepBoth(sql, clash, now) {
    const id = idBeside(clash);
    const values = pick(clash.restored, ['baby_id', 'type', 'started_at', ...WHAT_FIELDS]);
    if (!(await findRecord(sql, 'entries', id)))
      await createRecord(sql, 'entries', { ...values, id }, now);
    await markTold(sql, clash);
  },
};
