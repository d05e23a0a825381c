import { idRule } from '@baby-log/core';
import { z } from 'zod';
import { BOUNCE_MS } from './bounce.js';

/** The entry types that the widget has buttons for. */
export const TAP_TYPES = ['feed', 'diaper'];

// Whatever passes this also passes the record rules, so no tap can fail the import of the others.
const tapRule = z.object({
  // Swift spells a UUID in capitals.
  id: idRule.toLowerCase(),
  type: z.enum(TAP_TYPES),
  tappedAt: z.int().min(0).max(Date.UTC(9999)),
});

/** Returns a queued tap, cleaned, or throws. */
export const checkTap = (value) => tapRule.parse(value);

/** As on Home, a finger that bounces on a button logs once. `taps` are oldest first. */
export function withoutBounces(taps) {
  const previous = {};
  return taps.filter(({ type, tappedAt }) => {
    const isBounce = tappedAt - previous[type] < BOUNCE_MS;
    previous[type] = tappedAt;
    return !isBounce;
  });
}

/** When the newest entry of a type was, in the log or still in the queue; `null` if never. */
export function latestTime(type, snapshot, taps) {
  const queued = taps.filter((tap) => tap.type === type).map((tap) => tap.tappedAt);
  const newest = Math.max(snapshot.latest[type] ?? -Infinity, ...queued);
  return Number.isFinite(newest) ? newest : null;
}

/**
 * All that a widget needs while the app is closed, in the app's language. It cannot hear of the
 * partner's newer feeds then, so in a shared log it says when the phone last synced.
 */
export function makeSnapshot({ hasLog, isShared, latest }, { t, language, format, lastSyncedAt }) {
  const synced = lastSyncedAt
    ? t('widget.synced', { day: format.monthAndDay(lastSyncedAt), time: format.time(lastSyncedAt) })
    : t('widget.notSynced');
  return {
    hasLog,
    language,
    uses24HourClock: format.uses24HourClock,
    latest,
    labels: {
      lastFeed: t('widget.lastFeed'),
      noFeed: t('widget.noFeed'),
      ago: t('time.ago', { duration: '%@' }),
      feed: t('widget.feed'),
      diaper: t('widget.diaper'),
      openApp: t('widget.openApp'),
      synced: isShared ? synced : null,
    },
  };
}
