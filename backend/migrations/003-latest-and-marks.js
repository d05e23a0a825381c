import { PostgresAdapter, sql } from 'kysely';

const statementsOver = (body) => `
  -- A random number for each write, which a restored database cannot issue again.
  alter table stamp_ranges add column mark bigint not null default 0;
  alter table households add column mark bigint not null default 0;

  -- A first sync begins with the latest records of each lane.
  alter table records add column lane text;
  alter table records add column happened_at text;
  update records set
    lane = case when cast(${body} -> 'deleted' as text) = 'true' then 'deleted'
      else coalesce(${body} ->> 'type', kind) end,
    happened_at = coalesce(${body} ->> 'started_at', ${body} ->> 'measured_on', '');
  create index records_by_lane on records (household_id, lane, happened_at)`;

export async function up(db) {
  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  for (const statement of statementsOver(isPostgres ? 'body::json' : 'body').split(';'))
    await sql.raw(statement).execute(db);
}
