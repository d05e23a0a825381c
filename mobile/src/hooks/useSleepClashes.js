import { DAY_MS } from '@baby-log/core';
import { useCallback } from 'react';
import { entriesAround } from '../db/entries';
import { forChild } from '../db/rows';
import { dayOf } from '../domain/calendar';
import { clashesOf } from '../domain/entryTimes';
import useLogQuery from './useLogQuery';
import useNow from './useNow';

/** What the sleep in the editor's `form` `stops` or `overlaps`, among its child's around its day. */
export default function useSleepClashes(form) {
  const { entry, isNew } = form;
  const now = useNow();
  const day = dayOf(form.times.started_at.instant);
  const sleeps = useLogQuery(
    useCallback(
      (sql) => entriesAround(forChild(sql, entry.baby_id), day, day + 3 * DAY_MS, ['sleep']),
      [entry.baby_id, day],
    ),
  );
  if (!sleeps || form.errors.started_at || form.errors.ended_at) return {};
  const others = sleeps.filter(({ id }) => id !== entry.id);
  return clashesOf(entry, form.changes, others, { isNew, now });
}
