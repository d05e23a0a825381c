import {
  descriptionOf,
  ENTRY_TYPES,
  KINDS,
  RESTORABLE_DAYS,
  SIDES,
  STATED_FIELDS,
} from '@baby-log/core';

// Triggers keep what a write replaces, so that no write can go round them. They are made from the
// records' own descriptions, so that a new field needs nothing here.

export const SQL_NOW = "strftime('%Y-%m-%dT%H:%M:%fZ', 'now')";
const OLDEST = `strftime('%Y-%m-%dT%H:%M:%fZ', 'now', '-${RESTORABLE_DAYS} days')`;

// A change here needs a migration that empties `understood`, for replay.js to make them anew.

/** What a version holds of its record. */
export const keptFields = (kind) => [
  ...STATED_FIELDS[kind],
  ...(kind === 'entries' ? ['type'] : []),
];

const inQuotes = (texts) => texts.map((text) => `'${text}'`);
const lengthIn = (row) =>
  `round(1000 * (unixepoch(${row}.ended_at, 'subsec') - unixepoch(${row}.started_at, 'subsec')))`;

/** The changes of a field that take nothing away, as SQL on the rows `was` and `new`. */
function harmlessChanges(was) {
  const withLength = ENTRY_TYPES.filter((type) => descriptionOf({ type }).endIsLength);
  const breasts = descriptionOf({ type: 'feed' }).choices.filter(
    (feed_kind) => descriptionOf({ type: 'feed', feed_kind }).side,
  );
  const isTimed = `${was}.timer IS NOT NULL AND ${was}.ended_at IS NULL`;
  return {
    note: `instr(char(10) || new.note || char(10), char(10) || ${was}.note || char(10))`,
    ended_at: `new.type IN (${inQuotes(withLength)}) AND ${lengthIn('new')} = ${lengthIn(was)}`,
    feed_kind: `${isTimed} AND new.feed_kind IN (${inQuotes(breasts)})`,
    // A timer's taps can move a few seconds from one turn to the next.
    ...Object.fromEntries(
      SIDES.map((side) => [side, `${isTimed} AND coalesce(new.${side}, 0) > ${was}.${side} - 60`]),
    ),
  };
}

/** The statements that keep the row `was`, found by the clause `from`, if `new` takes from it. */
function keep(kind, was, from) {
  const harmless = harmlessChanges(was);
  const lost = STATED_FIELDS[kind].map(
    (field) => `iif(${was}.${field} IS NOT NULL AND ${was}.${field} IS NOT new.${field}
      AND (${harmless[field] ?? 'FALSE'}) IS NOT TRUE, '${field}', NULL)`,
  );
  const values = keptFields(kind).map((field) => `'${field}', ${was}.${field}`);
  return `
    INSERT INTO earlier_versions (log_id, kind, id, was, fields, replaced_at)
    SELECT new.log_id, '${kind}', new.id, json_object(${values}), concat_ws(',', ${lost}) AS lost,
      max(new.updated_at, ${SQL_NOW})
    ${from} lost != '';
    DELETE FROM earlier_versions WHERE replaced_at < ${OLDEST};`;
}

function triggersOf(kind) {
  const stored = `FROM ${kind} AS was WHERE (was.log_id, was.id) = (new.log_id, new.id)`;
  return {
    // A record is stored by replacing its row.
    stored: `BEFORE INSERT ON ${kind} WHEN EXISTS (SELECT 1 ${stored})
      BEGIN ${keep(kind, 'was', `${stored} AND`)} END`,
    updated: `AFTER UPDATE OF ${STATED_FIELDS[kind]} ON ${kind} BEGIN ${keep(kind, 'old', 'WHERE')} END`,
    moved: `AFTER UPDATE OF log_id ON ${kind} BEGIN
      UPDATE earlier_versions SET log_id = new.log_id WHERE id = old.id AND log_id = old.log_id;
    END`,
  };
}

export async function makeKeepers(sql) {
  for (const kind of KINDS) {
    for (const [event, trigger] of Object.entries(triggersOf(kind))) {
      await sql.run(`DROP TRIGGER IF EXISTS keep_${event}_${kind}`);
      await sql.run(`CREATE TRIGGER keep_${event}_${kind} ${trigger}`);
    }
  }
}
