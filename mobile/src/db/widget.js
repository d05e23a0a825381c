import { toInstant } from '@baby-log/core';
import { isShared } from '../domain/members.js';
import { TAP_TYPES, withoutBounces } from '../domain/widget.js';
import { createRecord } from './edits.js';
import { latestEntry } from './entries.js';
import { readLog } from './logs.js';
import { findRecord } from './rows.js';

/** What the widget shows of the log. `latest` has the time of the newest entry of each tap type. */
export async function readWidgetFacts(sql) {
  const log = await readLog(sql);
  const latest = {};
  for (const type of TAP_TYPES) {
    const entry = await latestEntry(sql, type);
    if (entry) latest[type] = Date.parse(entry.started_at);
  }
  return { hasLog: log !== null, isShared: isShared(log?.members ?? []), latest };
}

/**
 * Logs each tap at its own time and under its own id. One that the log has already, edited or
 * deleted too, is left alone: an import that a crash cut short is simply run again.
 */
export async function storeTaps(sql, taps, now) {
  if (!(await readLog(sql))) return;
  for (const { id, type, tappedAt } of withoutBounces(taps)) {
    if (await findRecord(sql, 'entries', id)) continue;
    await createRecord(sql, 'entries', { id, type, started_at: toInstant(tappedAt) }, now);
  }
}
