import { sql } from 'kysely';
import { ENTRY_TYPES } from '#core';

// Records are also filed by what they are and when they happened, so that the latest of each lane
// can go first. However many feeds there are, the last sleep and the last weight are among them.
const LANES = ['babies', ...ENTRY_TYPES, 'measurements', 'deleted'];
const laneOf = (kind, { deleted, type }) =>
  deleted ? 'deleted' : kind === 'entries' ? type : kind;
const timeOf = (kind, record) =>
  (kind === 'entries' ? record.started_at : record.measured_on) ?? '';

// Both databases turn one JSON object into rows of `key` and `value`, so that a thousand records
// take one statement, and always the same one.
function rowsOf(pairs) {
  // Written as text: building an object with a thousand new keys first is several times slower.
  const fields = pairs.map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`);
  return sql`json_each(${`{${fields.join(',')}}`})`;
}

/** Resolves to a map from each id, as given, to the record that is stored under it in any case. */
export async function findRecords(db, householdId, kind, ids) {
  const bodyOf = (id) => sql`(
    select body from records where household_id = ${householdId} and kind = ${kind} and id = ${id})`;
  const spellings = [sql`wanted.key`, sql`lower(wanted.key)`, sql`upper(wanted.key)`];
  const { rows } = await sql`
    select wanted.key as id, coalesce(${sql.join(spellings.map(bodyOf))}) as body
    from ${rowsOf(ids.map((id) => [id, 0]))} as wanted`.execute(db);
  return new Map(rows.filter((row) => row.body).map((row) => [row.id, JSON.parse(row.body)]));
}

/** Stores the records under consecutive stamps. */
export function saveRecords(trx, householdId, kind, records, firstStamp) {
  const pairs = records.map((record, at) => [
    record.id,
    [firstStamp + at, laneOf(kind, record), timeOf(kind, record), record],
  ]);
  // SQLite needs the `where` to tell an upsert from a join.
  return sql`
    insert into records (household_id, kind, id, changed_at, lane, happened_at, body)
    select ${householdId}, ${kind}, key, cast(value ->> 0 as bigint), value ->> 1, value ->> 2,
      value ->> 3
    from ${rowsOf(pairs)} where true
    on conflict (household_id, kind, id) do update set
      changed_at = excluded.changed_at, lane = excluded.lane, happened_at = excluded.happened_at,
      body = excluded.body`.execute(trx);
}

/** The `limit` latest rows of each lane: first the very latest of each, then the second, and so on. */
export async function listLatest(db, householdId, limit) {
  const lanes = LANES.map(
    (lane) => sql`
      select *, row_number() over (order by happened_at desc) as place from (
        select kind, changed_at, happened_at, body from records
        where household_id = ${householdId} and lane = ${lane}
        order by happened_at desc limit ${limit}
      ) as latest`,
  );
  const { rows } = await sql`${sql.join(lanes, sql` union all `)} order by place`.execute(db);
  return rows;
}

/** Rows of every kind in stamp order, each `body` still as text. */
export async function listChanges(db, householdId, since, limit) {
  const { rows } = await sql`
    select kind, changed_at, body from records
    where household_id = ${householdId} and changed_at > ${since}
    order by changed_at limit ${limit}`.execute(db);
  return rows;
}

export async function countChanges(db, householdId, since) {
  const { rows } = await sql`
    select count(*) as count from records
    where household_id = ${householdId} and changed_at > ${since}`.execute(db);
  return rows[0].count;
}
