import { useCallback, useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { dayOf } from '../domain/calendar';

const EVERYTHING = { type: null, kind: null, day: null, search: null };

/** Today is no day to open on: History then begins with the latest, as it does by itself. */
const pastDay = (instant) => (dayOf(instant) < dayOf(Date.now()) ? dayOf(instant) : null);

const viewOn = (day) => ({ ...EVERYTHING, day: day ? pastDay(Number(day)) : null });

/**
 * History's `view` (see useHistory), and `show(changes)`, which stays on the day in view unless it is
 * given another. A `turn` tells each view from the last. `topDay` is a store of the `day` that has been
 * scrolled to in a `turn`. The route's `params` may name a `day` to open on, by any instant in it.
 */
export default function useHistoryView(navigation, params) {
  const [topDay] = useState(() => createStore(() => ({ turn: 0, day: null })));
  const [view, setView] = useState({ ...viewOn(params?.day), params, turn: 0 });
  if (params?.day && params !== view.params) {
    setView({ ...viewOn(params.day), params, turn: view.turn + 1 });
  }

  // A link has done its job once it is followed.
  useEffect(() => {
    if (params?.day) navigation.setParams({ day: undefined });
  }, [navigation, params]);

  const show = useCallback(
    (changes) =>
      setView((last) => {
        const { day = dayInView(last, topDay.getState()) } = changes;
        return { ...last, ...changes, day: day && pastDay(day), turn: last.turn + 1 };
      }),
    [topDay],
  );

  return { view, topDay, show };
}

/** The day that has been scrolled to in this `view`, or else the one that it opened on. */
export const dayInView = (view, top) => (top.turn === view.turn && top.day) || view.day;
