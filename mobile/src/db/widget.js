import { BOUNCE_MS, entriesOfTaps, FUTURE_ALLOWANCE_MS, TAP_TYPES } from '@baby-log/core';
import { createRecord } from './edits.js';
import { entriesBetween, latestEntry } from './entries.js';
import { readLog } from './logs.js';
import { findRecord, forChild } from './rows.js';

/** What the widget shows: the `log`, and in `latest` the shown child's last entry of each tap type that has one. */
export async function readWidgetFacts(sql, now) {
  const latest = [];
  for (const type of TAP_TYPES)
    latest.push(await latestEntry(sql, type, now + FUTURE_ALLOWANCE_MS));
  return { log: await readLog(sql), latest: latest.filter(Boolean) };
}

/** On Android a tap can be in the log, and out of the queue, before its bounce has arrived. */
async function isBounce(sql, { type, started_at }, userId) {
  const at = Date.parse(started_at);
  const nearby = await entriesBetween(sql, at - BOUNCE_MS + 1, at + BOUNCE_MS, [type]);
  return nearby.some((entry) => entry.recorded_by === userId);
}

/**
 * Logs each tap at its own time, under its own id and for its own child. One that the log has
 * already, edited or deleted too, is left alone: an import that a crash cut short is simply run again.
 */
export async function storeTaps(sql, taps) {
  const log = await readLog(sql);
  if (!log) return;
  for (const entry of entriesOfTaps(taps)) {
    if (await findRecord(sql, 'entries', entry.id)) continue;
    const named = entry.baby_id && (await findRecord(sql, 'babies', entry.baby_id));
    const baby_id = (named || log.children[0]).id;
    if (await isBounce(forChild(sql, baby_id), entry, log.userId)) continue;
    await createRecord(sql, 'entries', { ...entry, baby_id }, Date.parse(entry.started_at));
  }
}
