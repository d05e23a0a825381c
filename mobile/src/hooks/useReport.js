import { useCallback, useMemo, useState } from 'react';
import { readReportSource } from '../db/reports';
import { dayOf, fromDateText, shiftDay, toDateText } from '../domain/calendar';
import { reportOf } from '../domain/report';
import useLogQuery from './useLogQuery';
import useNow from './useNow';

/**
 * The `report` (see `reportOf`) on `length` days: `undefined` while it loads, `null` with no entries.
 * It ends today, until `step(-1)` and `step(1)` move it by its length.
 */
export default function useReport(length) {
  const now = useNow();
  const today = dayOf(now);
  // A date, since a day's first instant changes with the time zone. With none, it follows today.
  const [lastDate, setLastDate] = useState(null);
  const lastDay = lastDate ? Math.min(fromDateText(lastDate), today) : today;

  const source = useLogQuery(
    useCallback((sql) => readReportSource(sql, lastDay, length), [lastDay, length]),
  );
  const report = useMemo(() => source && reportOf(source, now), [source, now]);

  function step(direction) {
    const day = shiftDay(lastDay, direction * length);
    setLastDate(day < today ? toDateText(day) : null);
  }

  return { report, step, hasLater: lastDay < today };
}
