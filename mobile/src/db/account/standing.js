import { KINDS } from '@baby-log/core';
import { stateOf } from '../../domain/standing.js';
import { CURRENT_LOG } from '../rows.js';
import { PLANNED } from './setAside.js';
import { WAITING } from '../waiting.js';

/**
 * Where this phone stands, in one statement: its `state`, and all that a sync needs to choose its
 * next step. The log's columns are `null` before onboarding. `waiting` lists the kinds that have
 * something to push.
 */
export async function readStanding(sql) {
  const hasWaiting = KINDS.map((kind) => `EXISTS (SELECT 1 FROM ${kind} WHERE ${WAITING})`);
  const row = await sql.first(
    `SELECT phone.*, household_id, baby_id, phase, cursor, seen, part_of, was_cut_short, synced_at,
       role, display_name, colour, joined_at, to_send,
       EXISTS (SELECT 1 FROM ${PLANNED}) AS has_plan, json_array(${hasWaiting}) AS waiting,
       (SELECT max(at) FROM shut_outs) AS last_shut_out,
       (SELECT user_id FROM members WHERE log_id = ${CURRENT_LOG} AND to_remove) AS to_remove
     FROM phone
     LEFT JOIN logs ON logs.id = phone.log_id
     LEFT JOIN members USING (log_id, user_id)`,
  );
  if (!row) return null;
  const intent = JSON.parse(row.intent);
  const waiting = JSON.parse(row.waiting);
  return {
    ...row,
    intent,
    to_fetch: JSON.parse(row.to_fetch),
    state: stateOf({ intent, phase: row.phase }),
    waiting: KINDS.filter((_, at) => waiting[at]),
  };
}
