import { useCallback, useMemo } from 'react';
import { readHome } from '../db/home';
import { dayOf } from '../domain/calendar';
import { buildHome } from '../domain/home';
import { homeAhead } from '../stores/homeAhead';
import useStanding from './account/useStanding';
import useLog from './useLog';
import useLogQuery from './useLogQuery';
import useNow from './useNow';

// A log that cannot be read may still take a tap, so Home keeps its buttons.
const UNREAD = { entries: [], earlier: [] };

/** What Home shows, or `undefined` until the log has been read. If that failed, it `isUnread`. */
export default function useHome() {
  const now = useNow();
  const today = dayOf(now);
  const log = useLog();
  const { isWhole } = useStanding();
  const query = useCallback((sql) => readHome(sql, today), [today]);
  const read = useLogQuery(query, { goesFirst: true, ahead: homeAhead(), fallback: UNREAD });

  return useMemo(
    () => read && log && { ...buildHome(read, { now, log, isWhole }), isUnread: read === UNREAD },
    [read, now, log, isWhole],
  );
}
