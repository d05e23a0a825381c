import { childToName } from './children.js';
import { isShared } from './members.js';

/** When the child's newest entry of a type was, in the log or still in the queue; `null` if never. */
export function latestTime(type, snapshot, taps) {
  const queued = taps
    .filter((tap) => tap.type === type && tap.babyId === snapshot.babyId)
    .map((tap) => tap.tappedAt);
  const newest = Math.max(snapshot.latest[type] ?? -Infinity, ...queued);
  return Number.isFinite(newest) ? newest : null;
}

const timesOf = (entries) =>
  Object.fromEntries(entries.map(({ type, started_at }) => [type, Date.parse(started_at)]));

/**
 * All that a widget needs while the app is closed, in the app's language. A widget can be behind the
 * partner, so in a shared log it says when the phone last synced. `server` lets the iOS widget sync
 * by itself: see targets/widget/SharedFolder.swift.
 */
export function makeSnapshot(
  { log, latest },
  { t, format, language, uses24HourClock, serverUrl, lastSyncedAt },
) {
  const ifShared = (label) => (isShared(log?.members ?? []) ? label : null);
  const synced = lastSyncedAt
    ? t('widget.synced', { day: format.monthAndDay(lastSyncedAt), time: format.time(lastSyncedAt) })
    : t('widget.notSynced');
  return {
    hasLog: log !== null,
    // As in a tap, the first child goes by no id.
    babyId: log?.baby.id === log?.children[0].id ? undefined : log.baby.id,
    language,
    uses24HourClock,
    latest: timesOf(latest),
    labels: {
      child: log ? childToName(log, { baby_id: log.baby.id })?.name : undefined,
      lastFeed: t('widget.lastFeed'),
      noFeed: t('widget.noFeed'),
      ago: t('time.ago', { duration: '%@' }),
      feed: t('widget.feed'),
      diaper: t('widget.diaper'),
      openApp: t('widget.openApp'),
      synced: ifShared(synced),
    },
    server: log?.onServer
      ? {
          url: serverUrl,
          householdId: log.householdId,
          unsent: timesOf(latest.filter((entry) => entry.sync_state === 'pending')),
          synced: ifShared(t('widget.synced', { day: '{day}', time: '{time}' })),
        }
      : null,
  };
}
