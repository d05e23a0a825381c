import { useCallback, useMemo } from 'react';
import { readHome } from '../db/timeline';
import { dayOf } from '../domain/calendar';
import { isStaleSleep, runningSleeps } from '../domain/sleep';
import { buildTimeline, homeBegins } from '../domain/timeline';
import useLogQuery from './useLogQuery';
import useNow from './useNow';

const BREASTS = ['breast_left', 'breast_right'];

/** What Home shows, or `undefined` until the log has been read. */
export default function useHome() {
  const now = useNow();
  const today = dayOf(now);
  const query = useCallback((sql) => readHome(sql, today), [today]);
  const home = useLogQuery(query, { goesFirst: true });

  return useMemo(() => {
    if (!home) return undefined;
    const { entries, openSleeps, ...latest } = home;
    const items = buildTimeline(entries, { from: homeBegins(now), now, isOnce: true });
    return {
      ...latest,
      items,
      feedsToday: items.find((item) => item.day === today)?.totals.feeds ?? 0,
      lastBreast: entries.find((entry) => BREASTS.includes(entry.feed_kind))?.feed_kind,
      endedSleeps: entries.filter((entry) => entry.type === 'sleep' && entry.ended_at),
      runningSleep: runningSleeps(entries, now)[0],
      staleSleep: openSleeps.find((sleep) => isStaleSleep(sleep, entries, now)),
    };
  }, [home, now, today]);
}
