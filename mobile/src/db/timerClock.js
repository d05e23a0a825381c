import { toInstant } from '@baby-log/core';
import { CURRENT_LOG } from './rows.js';

// Two phones' clocks can be minutes apart, so a nursing timer's `timer_at` is stored on the server's.
// A phone also keeps the time of its own last tap, which no later estimate of that clock should move.

/** Gives each entry with a timer its `tappedAt`: `timer_at` on this phone's clock, in milliseconds. */
export async function withTimersOnOwnClock(sql, entries) {
  const isTimed = (entry) => entry.timer_at && !entry.ended_at;
  if (!entries.some(isTimed)) return entries;
  const own = await sql.first(
    `SELECT server_offset_ms, timer_at, timer_tapped_at
     FROM phone JOIN logs ON logs.id = phone.log_id`,
  );
  const onOwnClock = ({ timer_at }) =>
    timer_at === own.timer_at ? own.timer_tapped_at : Date.parse(timer_at) - own.server_offset_ms;
  return entries.map((entry) =>
    isTimed(entry) ? { ...entry, tappedAt: onOwnClock(entry) } : entry,
  );
}

/** A tap's `changes` as they are to be stored: any `timer_at` goes from this phone's clock to the server's. */
export async function withTimerOnServerClock(sql, changes) {
  if (!changes.timer_at) return changes;
  const tappedAt = Date.parse(changes.timer_at);
  const { server_offset_ms } = await sql.first('SELECT server_offset_ms FROM phone');
  const timer_at = toInstant(tappedAt + server_offset_ms);
  await sql.run(`UPDATE logs SET timer_at = ?, timer_tapped_at = ? WHERE id = ${CURRENT_LOG}`, [
    timer_at,
    tappedAt,
  ]);
  return { ...changes, timer_at };
}
