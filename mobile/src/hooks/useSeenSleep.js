import { useLayoutEffect, useRef } from 'react';

// A parent who is about to tap has not read the button again for this long.
const STALE_BUTTON_MS = 5000;

/**
 * Gives a function that returns the id of the sleep that the parent takes to be running: the one on
 * screen or, once, the one that the partner has only just taken off it.
 */
export default function useSeenSleep({ runningSleep, entries }, userId) {
  const shownId = useRef();
  const gone = useRef();

  useLayoutEffect(() => {
    const sleep = entries.find(({ id }) => id === shownId.current);
    if (sleep?.ended_at && sleep.ended_by !== userId) {
      gone.current = { id: sleep.id, at: performance.now() };
    }
    shownId.current = runningSleep?.id;
  }, [runningSleep, entries, userId]);

  return function takeSeenId() {
    const { id, at } = gone.current ?? {};
    gone.current = undefined;
    return shownId.current ?? (performance.now() - at < STALE_BUTTON_MS ? id : undefined);
  };
}
