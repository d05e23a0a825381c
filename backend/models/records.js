import { sql } from 'kysely';

// Both databases turn one JSON object into rows of `key` and `value`, so that a thousand records
// take one statement, and always the same one.
function rowsOf(pairs) {
  // Written as text: building an object with a thousand new keys first is several times slower.
  const fields = pairs.map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`);
  return sql`json_each(${`{${fields.join(',')}}`})`;
}

/** Resolves to a map from id to record, of those that are stored. */
export async function findRecords(db, householdId, kind, ids) {
  const { rows } = await sql`
    select (
      select body from records
      where household_id = ${householdId} and kind = ${kind} and records.id = wanted.key
    ) as body
    from ${rowsOf(ids.map((id) => [id, 0]))} as wanted`.execute(db);
  const found = rows.filter((row) => row.body).map((row) => JSON.parse(row.body));
  return new Map(found.map((record) => [record.id, record]));
}

/** Stores the records under consecutive stamps. */
export function saveRecords(trx, householdId, kind, records, firstStamp) {
  const pairs = records.map((record, at) => [record.id, [firstStamp + at, record]]);
  // SQLite needs the `where` to tell an upsert from a join.
  return sql`
    insert into records (household_id, kind, id, changed_at, body)
    select ${householdId}, ${kind}, key, cast(value ->> 0 as bigint), value ->> 1
    from ${rowsOf(pairs)} where true
    on conflict (household_id, kind, id)
    do update set changed_at = excluded.changed_at, body = excluded.body`.execute(trx);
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
