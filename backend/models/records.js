import { sql } from 'kysely';
import { ENTRY_TYPES, isWritten, RECORD_KINDS } from '#core';
import { checksumOf, isSound } from './soundness.js';

// Records are also filed by what they are, whose they are and when they happened, so that the latest
// of each lane can go first. However many feeds there are, each child's last sleep is among them.
const SORTS = [...ENTRY_TYPES, 'measurements', 'deleted'];

/** The lane of one child's records of one sort, such as 'feed'. */
export const laneOf = (sort, childId, firstChild) =>
  childId === firstChild ? sort : `${sort} ${childId}`;

/** A row's `lane`, `happened_at` and `one_child_view`. */
function filingOf(kind, record, firstChild) {
  if (kind === 'babies') return [kind, '', record.id === firstChild ? null : 'hidden'];
  const { deleted, type, baby_id, field_at } = record;
  const sort = deleted ? 'deleted' : kind === 'entries' ? type : kind;
  const firstChildsView = field_at?.baby_id ? 'moved' : null;
  return [
    laneOf(sort, baby_id, firstChild),
    kind === 'entries' ? record.started_at : record.measured_on,
    baby_id === firstChild ? firstChildsView : 'hidden',
  ];
}

/** A record as it is stored. Half of its text would be the later fields that were never set. */
function bodyOf(record) {
  const set = {};
  for (const field in record) {
    if (record[field] !== null || field === 'field_at' || isWritten(record, field))
      set[field] = record[field];
  }
  return JSON.stringify(set);
}

/** A stored record, with every field. */
export const recordOf = ({ kind, body }) => ({ ...RECORD_KINDS[kind].blanks, ...JSON.parse(body) });

const ROW = sql`kind, id, changed_at, one_child_view, checksum, body`;

// Both databases turn one JSON object into rows of `key` and `value`, so that a thousand records
// take one statement, and always the same one. Each value is given as JSON already.
function rowsOf(pairs) {
  const fields = pairs.map(([key, json]) => `${JSON.stringify(key)}:${json}`);
  return sql`json_each(${`{${fields.join(',')}}`})`;
}

/**
 * Resolves to a map from each id, as given, to the record that is stored under it in any case.
 * A damaged row counts as missing, so that the next push of its record replaces it.
 */
export async function findRecords(db, householdId, kind, ids) {
  // One value, so that each spelling takes one look-up.
  const rowOf = (id) => sql`(
    select coalesce(cast(checksum as text), '') || ' ' || body from records
    where household_id = ${householdId} and kind = ${kind} and id = ${id})`;
  const spellings = [sql`wanted.key`, sql`lower(wanted.key)`, sql`upper(wanted.key)`];
  const { rows } = await sql`
    select wanted.key as id, coalesce(${sql.join(spellings.map(rowOf))}) as found
    from ${rowsOf(ids.map((id) => [id, 0]))} as wanted`.execute(db);
  const records = new Map();
  for (const { id, found } of rows.filter((row) => row.found)) {
    const space = found.indexOf(' ');
    const [checksum, body] = [space ? Number(found.slice(0, space)) : null, found.slice(space + 1)];
    if (isSound({ kind, body, checksum })) records.set(id, recordOf({ kind, body }));
  }
  return records;
}

/** Stores the records under consecutive change times. With no `firstChild`, they are that child itself. */
export function saveRecords(trx, householdId, kind, records, firstChangeTime, firstChild) {
  const pairs = records.map((record, at) => {
    const body = bodyOf(record);
    const filing = filingOf(kind, record, firstChild ?? record.id);
    return [record.id, JSON.stringify([firstChangeTime + at, ...filing, checksumOf(body), body])];
  });
  // SQLite needs the `where` to tell an upsert from a join.
  return sql`
    insert into records
      (household_id, kind, id, changed_at, lane, happened_at, one_child_view, checksum, body)
    select ${householdId}, ${kind}, key, cast(value ->> 0 as bigint), value ->> 1, value ->> 2,
      value ->> 3, cast(value ->> 4 as bigint), value ->> 5
    from ${rowsOf(pairs)} where true
    on conflict (household_id, kind, id) do update set
      changed_at = excluded.changed_at, lane = excluded.lane, happened_at = excluded.happened_at,
      checksum = excluded.checksum, body = excluded.body,
      one_child_view = case
        when excluded.one_child_view = 'hidden' and records.one_child_view is distinct from 'hidden'
        then 'moved' else excluded.one_child_view end`.execute(trx);
}

/** Every child of a seat's log, deleted ones too: the first, and then in the order of their ids. */
export async function listChildren(db, { household_id, baby_id }) {
  const { rows } = await sql`
    select ${ROW} from records where household_id = ${household_id} and kind = 'babies'
    order by id = ${baby_id} desc, id`.execute(db);
  return rows.filter(isSound).map(recordOf);
}

/** Notes how many children the log has had, and resolves to that. */
export async function countChildren(trx, householdId) {
  const { rows } = await sql`
    update households set children = (
      select count(*) from records where household_id = ${householdId} and kind = 'babies')
    where id = ${householdId} returning children`.execute(trx);
  return rows[0].children;
}

/**
 * The `limit` latest rows of each lane of these children, the first child first. The very latest of
 * each lane comes first, then the second, and so on.
 */
export async function listLatest(db, householdId, childIds, limit) {
  const lanes = childIds.flatMap((id) => SORTS.map((sort) => laneOf(sort, id, childIds[0])));
  const lists = ['babies', ...lanes].map(
    (lane) => sql`
      select *, row_number() over (order by happened_at desc) as place from (
        select ${ROW}, happened_at from records
        where household_id = ${householdId} and lane = ${lane}
        order by happened_at desc limit ${limit}
      ) as latest`,
  );
  const { rows } = await sql`${sql.join(lists, sql` union all `)} order by place`.execute(db);
  return rows;
}

const changesAfter = ({ household_id, firstChildOnly }, since) => sql`
  from records where household_id = ${household_id} and changed_at > ${since}
  ${sql.raw(firstChildOnly ? "and one_child_view is distinct from 'hidden'" : '')}`;

/** Rows of every kind in the order of their changes, each `body` still as text. */
export async function listChanges(db, reader, since, limit) {
  const { rows } = await sql`
    select ${ROW} ${changesAfter(reader, since)} order by changed_at limit ${limit}`.execute(db);
  return rows;
}

export async function countChanges(db, reader, since) {
  const { rows } = await sql`select count(*) as count ${changesAfter(reader, since)}`.execute(db);
  return rows[0].count;
}
