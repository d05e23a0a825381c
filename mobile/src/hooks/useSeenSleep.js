import { useEffect, useRef } from 'react';
import { hasJustBegun } from '../domain/sleep';

// A parent who is about to tap has not read the button again for this long.
const STALE_BUTTON_MS = 5000;

/**
 * Gives a function that returns the id of the sleep that the parent takes to be running. That is the
 * one in Home's `store` or, once, what was there before the partner only just began or ended one.
 */
export default function useSeenSleep(store, userId) {
  const stale = useRef();

  useEffect(
    () =>
      store.subscribe(({ childId, runningSleep, entries }, before) => {
        if (childId !== before.childId) stale.current = undefined;
        const seenId = before.runningSleep?.id;
        if (childId !== before.childId || runningSleep?.id === seenId) return;
        const seen = entries.find(({ id }) => id === seenId);
        const isPartners = seenId
          ? seen?.ended_at && seen.ended_by !== userId
          : runningSleep.recorded_by !== userId && hasJustBegun(runningSleep, Date.now());
        stale.current = isPartners ? { seenId, at: performance.now() } : undefined;
      }),
    [store, userId],
  );

  return function takeSeenId() {
    const { seenId, at } = stale.current ?? {};
    stale.current = undefined;
    return performance.now() - at < STALE_BUTTON_MS ? seenId : store.getState().runningSleep?.id;
  };
}
