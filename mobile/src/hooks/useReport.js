import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { readReportSource } from '../db/reports';
import { dayOf, fromDateText, shiftDay } from '../domain/calendar';
import { patternOf } from '../domain/pattern';
import { PERIODS, reportOf } from '../domain/report';
import useChildQuery from './useChildQuery';
import useFormat from './useFormat';
import useNow from './useNow';

/**
 * The `report` (see `reportOf`) on a `period`, or its `pattern`, or neither while it loads or `isEmpty`.
 * It ends today, until `step(-1)` and `step(1)` move it by its length, or `jump` ends it on a date.
 */
export default function useReport() {
  const now = useNow();
  const today = dayOf(now);
  const [period, setPeriod] = useState('day');
  const length = PERIODS[period];
  const [chosen, setChosen] = useState(null);
  // Whoever comes back, on another day or from another screen, starts from today.
  const lastDay = chosen?.on === today ? Math.min(chosen.day, today) : today;
  useFocusEffect(useCallback(() => () => setChosen(null), []));
  const endOn = (day) => setChosen({ day, on: today });

  const source = useChildQuery(
    useCallback((sql) => readReportSource(sql, lastDay, length), [lastDay, length]),
  );
  const unit = useFormat().units.volume_unit;
  const { report, pattern } = useMemo(() => {
    if (!source) return {};
    return source.length === PERIODS.pattern
      ? { pattern: patternOf(source, now, unit) }
      : { report: reportOf(source, now, unit) };
  }, [source, now, unit]);

  function step(direction) {
    const day = shiftDay(lastDay, direction * length);
    // The arrow is disabled only once a report has loaded, and quick taps come before that.
    if (day >= report.firstDay) endOn(day);
  }

  function choosePeriod(name) {
    setPeriod(name);
    setChosen(null);
  }

  const jump = (date) => endOn(Math.max(fromDateText(date), report.firstDay));
  return { report, pattern, isEmpty: source === null, period, choosePeriod, step, jump };
}
