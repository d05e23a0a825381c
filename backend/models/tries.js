import { sql } from 'kysely';

/** Counts tries and locks the counter. A period starts with the first try that stays counted. */
export async function addTries(db, subjectHash, count, now, periodMs) {
  const isRunning = sql`tries.used > 0 and tries.expires_at > ${now}`;
  const { rows } = await sql`
    insert into tries (subject_hash, used, expires_at)
    values (${subjectHash}, ${count}, ${now + periodMs})
    on conflict (subject_hash) do update set
      used = excluded.used + case when ${isRunning} then tries.used else 0 end,
      expires_at = case when ${isRunning} then tries.expires_at else excluded.expires_at end
    returning used, expires_at`.execute(db);
  return rows[0];
}

export async function countTries(db, subjectHash, now) {
  const { rows } = await sql`
    select used from tries where subject_hash = ${subjectHash} and expires_at > ${now}`.execute(db);
  return rows[0]?.used ?? 0;
}

export const takeBackTry = (db, subjectHash) =>
  sql`update tries set used = used - 1 where subject_hash = ${subjectHash}`.execute(db);
